import { defineEndpoint } from '@hiking/api/endpoint';
import { getProfileEndpoint } from '@hiking/api/users';
import * as v from 'valibot';
import { describe, expect, onTestFinished } from 'vitest';
import { DEFAULT_DATABASE_URL, loadConfig } from '../src/config';
import { registerAuthentication } from '../src/http/authentication';
import { createHttpServer } from '../src/http/http-server';
import { registerEndpoint } from '../src/http/register-endpoint';
import { startServer } from '../src/server';
import { test } from './support/fixtures';
import { createTestServer, TEST_ENVIRONMENT } from './support/test-server';
import { uploadPhoto } from './support/upload-photo';

const ENVIRONMENT = { ...TEST_ENVIRONMENT, DATABASE_URL: DEFAULT_DATABASE_URL };

const echoEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/echo/:name',
  summary: 'Return the body',
  isPublic: true,
  body: v.object({ text: v.string() }),
  response: v.object({ text: v.string() }),
});

async function createEchoServer(handler = ({ body }) => body, environment = {}) {
  const logLines = [];
  const config = loadConfig({ ...ENVIRONMENT, ...environment });
  const app = await createHttpServer(config, { write: (line) => logLines.push(line) });
  registerAuthentication(app, { verifySession: async () => null });
  registerEndpoint(app, echoEndpoint, handler);
  const sendRequest = (options = {}) =>
    app.inject({ method: 'POST', url: '/api/echo/a', body: { text: 'a' }, ...options });
  return { app, logLines, sendRequest };
}

describe('configuration', () => {
  test('names every missing required variable', () => {
    expect(() => loadConfig({})).toThrow(
      /DATABASE_URL.*PUBLIC_URL.*SECRET_KEY.*SMTP_URL.*MAIL_FROM/s,
    );
  });

  test('refuses a short SECRET_KEY without printing it', () => {
    expect(() => loadConfig({ ...ENVIRONMENT, SECRET_KEY: 'abc123' })).toThrow(
      /:\n {2}SECRET_KEY must have at least 32 characters$/,
    );
  });

  test.for([
    ['APNS_KEY_FILE', 'missing.p8', 'must be the path of an existing file'],
    ['DATABASE_POOL_SIZE', '0', 'must be at least 1'],
    ['PORT', '70000', 'must be at most 65535'],
  ])('refuses %s=%s', ([name, value, expectedReason]) => {
    expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
      `${name} ${expectedReason}`,
    );
  });

  test('names PORT when the port is in use', async () => {
    const [first, second] = [await createEchoServer(), await createEchoServer()];
    const { port } = new URL(await first.app.listen({ host: '127.0.0.1', port: 0 }));
    onTestFinished(() => first.app.close());

    const config = loadConfig({ ...ENVIRONMENT, PORT: port });

    await expect(startServer(second, { config })).rejects.toThrow('Set another PORT');
  });
});

describe('responses', () => {
  test('removes undeclared fields', async () => {
    const { sendRequest } = await createEchoServer(() => ({ text: 'a', codeHash: 'b' }));

    expect((await sendRequest()).json()).toEqual({ text: 'a' });
  });

  test('compresses a large body', async () => {
    const { sendRequest } = await createEchoServer(() => ({ text: 'a'.repeat(10_000) }));

    const response = await sendRequest({ headers: { 'accept-encoding': 'gzip' } });

    expect(response.headers['content-encoding']).toBe('gzip');
  });

  test.for([
    ['an unknown path', 'notFound', { url: '/api/unknown' }],
    ['a malformed URL', 'invalidRequest', { url: '/api/echo/%c0' }],
    ['a field of the wrong type', 'invalidRequest', { body: { text: 1 } }],
    [
      'malformed JSON',
      'invalidRequest',
      { body: '{', headers: { 'content-type': 'application/json' } },
    ],
    ['XML', 'unsupportedMediaType', { body: '<a/>', headers: { 'content-type': 'text/xml' } }],
    ['a 2 MB body', 'payloadTooLarge', { body: { text: 'a'.repeat(2e6) } }],
  ])('answers %s with the error code %s', async ([, expectedCode, options]) => {
    const { sendRequest } = await createEchoServer();

    expect((await sendRequest(options)).json().error.code).toBe(expectedCode);
  });

  test('writes the detail of an unexpected error only to the log', async () => {
    const { sendRequest, logLines } = await createEchoServer(() =>
      Promise.reject(new Error('detail')),
    );

    const response = await sendRequest();

    expect(response.json()).toEqual({
      error: { code: 'internal', message: 'Internal server error' },
    });
    expect(logLines.join()).toContain('detail');
  });
});

describe('logging', () => {
  test('logs the route pattern and no value from the request or the row', async () => {
    const error = Object.assign(new Error('duplicate key'), { detail: 'Key (lat)=(SECRET)' });
    const { sendRequest, logLines } = await createEchoServer(() => Promise.reject(error));

    await sendRequest({
      url: '/api/echo/SECRET?token=SECRET',
      headers: { authorization: 'Bearer SECRET' },
      body: { text: 'SECRET' },
    });

    expect(logLines.join()).toContain('/api/echo/:name');
    expect(logLines.join()).not.toContain('SECRET');
  });

  test("logs the code of an error's cause", async () => {
    const error = new TypeError('fetch failed', { cause: { code: 'ECONNRESET' } });
    const { sendRequest, logLines } = await createEchoServer(() => Promise.reject(error));

    await sendRequest();

    expect(logLines.join()).toContain('ECONNRESET');
  });
});

describe('access', () => {
  test('requires a session on a route that declares nothing', async () => {
    const { app } = await createEchoServer();
    app.get('/api/plain', async () => 'content');

    expect(await app.inject('/api/plain')).toHaveProperty('statusCode', 401);
  });

  test.for([
    { trustProxy: undefined, expectedAddress: '127.0.0.1' },
    { trustProxy: 'loopback', expectedAddress: '203.0.113.7' },
  ])(
    'sees client $expectedAddress when TRUST_PROXY is $trustProxy',
    async ({ trustProxy, expectedAddress }) => {
      const handler = ({ clientAddress }) => ({ text: clientAddress });
      const { sendRequest } = await createEchoServer(handler, { TRUST_PROXY: trustProxy });

      const response = await sendRequest({ headers: { 'x-forwarded-for': '203.0.113.7' } });

      expect(response.json().text).toBe(expectedAddress);
    },
  );

  test('applies the request limit to each user separately', async () => {
    const server = await createTestServer({ environment: { MAX_REQUESTS_PER_MINUTE: '1' } });
    onTestFinished(server.close);
    const [first, second] = [await server.signIn(), await server.signIn()];

    await first.api.request(getProfileEndpoint);

    await expect(first.api.request(getProfileEndpoint)).rejects.toMatchObject({
      code: 'rateLimited',
    });
    await expect(second.api.request(getProfileEndpoint)).resolves.toEqual(second.user);
  });

  test('does not limit the signed downloads of one address', async () => {
    const server = await createTestServer({ environment: { MAX_REQUESTS_PER_MINUTE: '2' } });
    onTestFinished(server.close);
    const { thumbnailUrl } = await uploadPhoto(server, (await server.signIn()).api);

    const responses = await Promise.all([1, 2, 3].map(() => server.app.inject(thumbnailUrl)));

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
  });
});

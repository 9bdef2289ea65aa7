import { once } from 'node:events';
import { Readable } from 'node:stream';
import { describe, expect, onTestFinished } from 'vitest';
import { DEFAULT_DATABASE_URL, loadConfig } from '../src/config';
import { createHttpServer } from '../src/http/http-server';
import { listLoggedErrors, test } from './support/fixtures';
import { listTemporaryFiles, startPartialUpload } from './support/partial-upload';
import { TEST_ENVIRONMENT } from './support/test-server';

const config = loadConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: DEFAULT_DATABASE_URL });

function waitForLogMessage({ logLines }, message) {
  return expect.poll(() => logLines.join()).toContain(message);
}

async function startRouteServer(handleRequest) {
  const logLines = [];
  const app = await createHttpServer(config, { write: (line) => logLines.push(line) });
  app.post('/', (_request, reply) => handleRequest(reply));
  onTestFinished(() => {
    app.server.closeAllConnections();
    return app.close();
  });
  return { logLines, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

/** Sends a request and disconnects; only then does the route call `createResponse`. */
async function disconnectBeforeResponse(createResponse) {
  const controller = new AbortController();
  const server = await startRouteServer(async (reply) => {
    controller.abort();
    await once(reply.raw, 'close');
    return createResponse();
  });
  await Promise.allSettled([
    fetch(server.url, { method: 'POST', body: 'text', signal: controller.signal }),
  ]);
  return server;
}

describe('during an upload', () => {
  async function disconnectDuringUpload(server) {
    server.logLines.length = 0;
    const upload = await startPartialUpload(server, (await server.signIn()).api);
    upload.disconnect();
    await waitForLogMessage(server, 'client disconnected');
  }

  test('logs no error', async ({ sharedServer }) => {
    await disconnectDuringUpload(sharedServer);

    expect(listLoggedErrors(sharedServer)).toEqual([]);
  });

  test('leaves no partial file', async ({ sharedServer }) => {
    await disconnectDuringUpload(sharedServer);

    expect(await listTemporaryFiles(sharedServer)).toEqual([]);
  });
});

describe('before the response', () => {
  test('logs no error for a compressed response', async () => {
    const server = await disconnectBeforeResponse(() => ({ text: 'a'.repeat(1e6) }));

    await waitForLogMessage(server, 'client disconnected');

    expect(listLoggedErrors(server)).toEqual([]);
  });

  test('logs an ECONNRESET of another connection as an error', async () => {
    const error = Object.assign(new Error('aborted'), { code: 'ECONNRESET' });

    const server = await disconnectBeforeResponse(() => Promise.reject(error));

    await expect
      .poll(() => listLoggedErrors(server))
      .toMatchObject([{ err: { code: 'ECONNRESET' } }]);
  });
});

test('logs a response stream that fails after its first chunk as an error', async () => {
  const stream = new Readable({ read() {} });
  stream.push('first chunk');
  const server = await startRouteServer((reply) => reply.type('video/mp4').send(stream));
  await fetch(server.url, { method: 'POST' });

  stream.destroy(Object.assign(new Error('Read failed'), { code: 'EIO' }));

  await expect.poll(() => listLoggedErrors(server)).toMatchObject([{ err: { code: 'EIO' } }]);
});

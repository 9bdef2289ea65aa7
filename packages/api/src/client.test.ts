import * as v from 'valibot';
import { expect, test, vi } from 'vitest';
import { createApiClient } from './client';
import { defineEndpoint } from './endpoint';
import { NetworkError } from './errors';

const getNoteEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/notes/:noteId',
  summary: 'Get a note',
  params: v.object({ noteId: v.string() }),
  response: v.object({ text: v.string() }),
});
const input = { params: { noteId: 'a/b' } };

function createClient(fetch, onUnauthorized = () => {}) {
  return createApiClient({
    baseUrl: 'http://127.0.0.1',
    fetch,
    getSessionToken: () => 'session-token',
    onUnauthorized,
  });
}

function buildErrorResponse(status, error) {
  return Response.json({ error: { message: 'Refused', ...error } }, { status });
}

test('percent-encodes path parameters', async () => {
  const client = createClient(async (url) => Response.json({ text: url }));

  expect(await client.request(getNoteEndpoint, input)).toEqual({
    text: 'http://127.0.0.1/api/notes/a%2Fb',
  });
});

test('sends the session token as a bearer token', async () => {
  const client = createClient(async (_url, init) =>
    Response.json({ text: init.headers.authorization }),
  );

  expect(await client.request(getNoteEndpoint, input)).toEqual({ text: 'Bearer session-token' });
});

test('rejects with the code and retryAfterSec of an error response', async () => {
  const error = { code: 'rateLimited', retryAfterSec: 30 };
  const client = createClient(async () => buildErrorResponse(429, error));

  await expect(client.request(getNoteEndpoint, input)).rejects.toMatchObject(error);
});

test('passes a refused session token to onUnauthorized', async () => {
  const onUnauthorized = vi.fn();
  const fetch = async () => buildErrorResponse(401, { code: 'unauthorized' });

  await Promise.allSettled([createClient(fetch, onUnauthorized).request(getNoteEndpoint, input)]);

  expect(onUnauthorized).toHaveBeenCalledWith('session-token');
});

test('rejects a captive portal page with NetworkError', async () => {
  const client = createClient(async () => new Response('<html>Log in to Wi-Fi</html>'));

  await expect(client.request(getNoteEndpoint, input)).rejects.toThrow(NetworkError);
});

test('rejects with NetworkError after timeoutMs', async () => {
  const client = createClient(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  await expect(client.request(getNoteEndpoint, input, { timeoutMs: 1 })).rejects.toThrow(
    NetworkError,
  );
});

import { NetworkError } from '@hiking/api/errors';
import { CLOSE_CODES, defineChannelKind, PING_INTERVAL_MS } from '@hiking/api/realtime';
import { POSITION_UPLOAD_INTERVAL_MS } from '@hiking/domain/crew';
import * as v from 'valibot';
import { addCleanup } from '../../../test/cleanup';
import { createTestServices } from '../../../test/test-services';
import { storeSession } from '../../../test/test-session';
import { waitForState } from '../../../test/wait-for-state';
import { loadSessionStore } from '../session/session-store';
import { MAX_BACKOFF_MS, RealtimeClient } from './realtime-client';
import { RESPONSE_TIMEOUT_MS } from './realtime-connection';

const CHANNEL_ID = '00000000-0000-4000-8000-000000000001';
const channel = `test:${CHANNEL_ID}`;
const testChannel = defineChannelKind({ name: 'test', eventSchema: v.string() });

async function connectClient() {
  const services = createTestServices();
  await storeSession(services);
  const session = await loadSessionStore(services.secureStorage);
  const client = new RealtimeClient({ ...services, session });
  addCleanup(client.start());
  const listener = { onEvent: jest.fn(), onSubscribed: jest.fn(), onDenied: jest.fn() };
  const unsubscribe = client.subscribe(testChannel, CHANNEL_ID, listener);
  const socket = services.sockets.latestSocket;
  socket.acceptConnection();

  function advanceTime(durationMs) {
    services.clock.advanceTime(durationMs);
    client.checkConnection();
  }
  return { ...services, advanceTime, client, listener, session, socket, unsubscribe };
}

test('sends the token in the first frame and not in the URL', async () => {
  const { socket } = await connectClient();

  expect(socket.url).toBe('wss://api.example.com/api/realtime');
  expect(socket.sentFrames[0]).toEqual({ type: 'authenticate', sessionToken: 'token-a' });
});

test('closes the socket only after the last listener unsubscribes', async () => {
  const { client, listener, socket, unsubscribe } = await connectClient();
  const unsubscribeOther = client.subscribe(testChannel, CHANNEL_ID, { ...listener });

  unsubscribe();
  expect(socket.isClosed).toBe(false);
  unsubscribeOther();
  expect(socket.isClosed).toBe(true);
});

test('reports only the events that match eventSchema', async () => {
  const { listener, socket } = await connectClient();

  for (const event of [1, 'valid']) socket.emitFrame({ type: 'event', channel, event });

  expect(listener.onEvent.mock.calls).toEqual([['valid']]);
});

test('reports revoked access', async () => {
  const { listener, socket } = await connectClient();

  socket.emitFrame({ type: 'denied', channel });

  expect(listener.onDenied).toHaveBeenCalledTimes(1);
});

test('signals a refetch after a reconnection', async () => {
  const { advanceTime, listener, socket, sockets } = await connectClient();

  socket.emitClose();
  advanceTime(MAX_BACKOFF_MS);
  sockets.latestSocket.acceptConnection();

  expect(listener.onSubscribed).toHaveBeenCalledTimes(2);
});

test('backs off to between half of MAX_BACKOFF_MS and all of it', async () => {
  const { advanceTime, sockets } = await connectClient();
  for (let index = 0; index < 10; index++) {
    advanceTime(MAX_BACKOFF_MS);
    sockets.latestSocket.emitClose();
  }

  advanceTime(MAX_BACKOFF_MS / 2 - 1);
  expect(sockets.latestSocket.isClosed).toBe(true);
  advanceTime(MAX_BACKOFF_MS / 2 + 1);
  expect(sockets.latestSocket.isClosed).toBe(false);
});

test('reconnects at once when the network returns', async () => {
  const { networkMonitor, sockets } = await connectClient();

  networkMonitor.setOnline(false);
  networkMonitor.setOnline(true);

  expect(sockets.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test.each([
  { responses: [], isClosed: true },
  { responses: [{ type: 'pong' }], isClosed: false },
])(
  'has isClosed $isClosed after a ping with responses $responses',
  async ({ responses, isClosed }) => {
    const { advanceTime, socket } = await connectClient();

    advanceTime(PING_INTERVAL_MS);
    for (const frame of responses) socket.emitFrame(frame);
    advanceTime(RESPONSE_TIMEOUT_MS);

    expect(socket.isClosed).toBe(isClosed);
  },
);

test('sends no ping between two position uploads', async () => {
  const { advanceTime, client, socket } = await connectClient();
  const result = client.sendCommand(testChannel, CHANNEL_ID, 'command');
  socket.emitFrame({ type: 'commandResult', commandId: 1 });
  await result;

  advanceTime(POSITION_UPLOAD_INTERVAL_MS);

  expect(socket.sentFrames).not.toContainEqual({ type: 'ping' });
});

test('stops reconnecting when the server refuses the session', async () => {
  const { advanceTime, session, socket, sockets } = await connectClient();

  socket.emitClose(CLOSE_CODES.unauthorized);
  await waitForState(session.store, (state) => state.session.isExpired);
  advanceTime(MAX_BACKOFF_MS);

  expect(sockets.sockets).toHaveLength(1);
});

test('rejects a command with the error of the server', async () => {
  const { client, socket } = await connectClient();

  const result = client.sendCommand(testChannel, CHANNEL_ID, 'command');
  socket.emitFrame({ type: 'commandResult', commandId: 1, error: { code: 'gone', message: '' } });

  await expect(result).rejects.toMatchObject({ code: 'gone' });
});

test('rejects a command with NetworkError when the socket closes', async () => {
  const { client, socket } = await connectClient();

  const result = client.sendCommand(testChannel, CHANNEL_ID, 'command');
  socket.emitClose();

  await expect(result).rejects.toBeInstanceOf(NetworkError);
});

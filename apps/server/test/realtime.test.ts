import { randomUUID } from 'node:crypto';
import { signOutEndpoint } from '@hiking/api/auth';
import { ApiError } from '@hiking/api/errors';
import {
  CLOSE_CODES,
  defineChannelKind,
  getChannelName,
  MAX_CLIENT_FRAME_BYTES,
  MAX_SUBSCRIPTIONS_PER_CONNECTION,
} from '@hiking/api/realtime';
import { sql } from 'kysely';
import * as v from 'valibot';
import { describe, expect } from 'vitest';
import {
  MAX_FRAMES_PER_HEARTBEAT,
  MAX_HEARTBEATS_BEFORE_FIRST_FRAME,
  MAX_SILENT_HEARTBEATS,
} from '../src/features/realtime/client-socket';
import { LISTENER_APPLICATION_NAME } from '../src/features/realtime/postgres-event-bus';
import { MAX_SOCKETS_PER_SESSION } from '../src/features/realtime/session-registry';
import { test } from './support/fixtures';
import { startSecondInstance } from './support/second-instance';
import { openTestSocket } from './support/test-socket';

const ABNORMAL_CLOSURE_CODE = 1006;
const MESSAGE_TOO_BIG_CODE = 1009;

const testChannel = defineChannelKind({
  name: 'test',
  eventSchema: v.string(),
  commandSchema: v.string(),
});

/** Connects a new user, and registers `policy` for the test channels of `server`. */
async function connectUser(server, policy = {}) {
  server.services.realtime.registerChannel(testChannel, {
    canSubscribe: async () => true,
    ...policy,
  });
  const account = await server.signIn();
  return { ...account, socket: await openTestSocket(server, account.sessionToken) };
}

async function subscribeUser(server, { channelId = randomUUID(), ...policy } = {}) {
  const client = await connectUser(server, policy);
  await client.socket.subscribe(testChannel, channelId);
  return { ...client, channelId };
}

/** Frames arrive in order, so every earlier frame precedes the pong. */
function sendPing(socket) {
  return socket.sendRequest({ type: 'ping' }, ({ type }) => type === 'pong');
}

function runHeartbeats({ services }, heartbeatCount) {
  for (let index = 0; index < heartbeatCount; index++) services.realtime.runHeartbeat();
}

describe('authentication', () => {
  test.for([
    ['an invalid token', { type: 'authenticate', sessionToken: 'invalid' }],
    ['a subscription without a token', { type: 'subscribe', channel: `test:${randomUUID()}` }],
  ])('closes the socket after %s', async ([, frame], { sharedServer }) => {
    const socket = await openTestSocket(sharedServer);

    socket.sendFrame(frame);

    expect(await socket.closed).toBe(CLOSE_CODES.unauthorized);
  });

  test('closes a socket on another instance when its session ends', async ({ sharedServer }) => {
    const { api, sessionToken } = await sharedServer.signIn();
    const socket = await openTestSocket(await startSecondInstance(sharedServer), sessionToken);

    await api.request(signOutEndpoint);

    expect(await socket.closed).toBe(CLOSE_CODES.unauthorized);
  });

  test('closes the oldest socket of a session that has too many', async ({ sharedServer }) => {
    const { socket, sessionToken } = await connectUser(sharedServer);

    for (let index = 0; index < MAX_SOCKETS_PER_SESSION; index++) {
      await openTestSocket(sharedServer, sessionToken);
    }

    expect(await socket.closed).toBe(CLOSE_CODES.rateLimited);
  });
});

describe('channels', () => {
  test('delivers an event to a subscriber on another instance', async ({ sharedServer }) => {
    const { socket, channelId } = await subscribeUser(await startSecondInstance(sharedServer));

    await sharedServer.services.realtime.publishEvent(testChannel, channelId, 'event');

    expect(await socket.waitForEvent()).toBe('event');
  });

  test('sends no event to another user whom the policy refuses', async ({ sharedServer }) => {
    const { socket, channelId } = await subscribeUser(sharedServer, {
      canSubscribe: async () => false,
    });

    sharedServer.services.realtime.sendLocalEvent(testChannel, channelId, 'event');
    await sendPing(socket);

    expect(socket.frames.map(({ type }) => type)).toEqual(['authenticated', 'denied', 'pong']);
  });

  test('denies a channel of an unknown kind', async ({ sharedServer }) => {
    const { socket } = await connectUser(sharedServer);

    expect(await socket.subscribe({ name: 'unknown' }, randomUUID())).toBe('denied');
  });

  test('stops the events of only the revoked user, on another instance', async ({
    sharedServer,
  }) => {
    const { database, services } = sharedServer;
    const secondInstance = await startSecondInstance(sharedServer);
    const { channelId, ...revoked } = await subscribeUser(secondInstance);
    const remaining = await subscribeUser(secondInstance, { channelId });

    await services.realtime.revokeAccess(database, testChannel, channelId, revoked.user.id);
    await services.realtime.publishEvent(testChannel, channelId, 'event');
    await remaining.socket.waitForEvent();
    await sendPing(revoked.socket);

    expect(revoked.socket.listEvents()).toEqual([]);
  });

  test('applies a revocation that arrives during the access check', async ({ sharedServer }) => {
    const { database, services } = sharedServer;
    const channelId = randomUUID();
    const { socket } = await connectUser(sharedServer, {
      async canSubscribe() {
        await services.realtime.revokeAccess(database, testChannel, channelId);
        await socket.waitForFrame(({ type }) => type === 'denied');
        return true;
      },
    });

    await socket.subscribe(testChannel, channelId);
    await sendPing(socket);

    expect(services.realtime.hasLocalSubscribers(testChannel, channelId)).toBe(false);
  });

  test('removes a channel when its last socket closes', async ({ sharedServer }) => {
    const { socket, channelId } = await subscribeUser(sharedServer);

    socket.webSocket.close();

    await expect
      .poll(() => sharedServer.services.realtime.hasLocalSubscribers(testChannel, channelId))
      .toBe(false);
  });
});

describe('commands', () => {
  test('passes a command to the policy with its sender', async ({ sharedServer }) => {
    const calls = [];
    const handleCommand = (...parameters) => calls.push(parameters);
    const { socket, user, channelId } = await subscribeUser(sharedServer, { handleCommand });

    await socket.sendCommand(testChannel, channelId, 'command');

    expect(calls).toEqual([[user.id, channelId, 'command']]);
  });

  test('returns the ApiError of the policy', async ({ sharedServer }) => {
    const handleCommand = () => Promise.reject(new ApiError('gone', 'The channel has ended'));
    const { socket, channelId } = await subscribeUser(sharedServer, { handleCommand });

    expect((await socket.sendCommand(testChannel, channelId, 'command')).error.code).toBe('gone');
  });

  test('refuses a command that fails commandSchema', async ({ sharedServer }) => {
    const { socket, channelId } = await subscribeUser(sharedServer);

    expect((await socket.sendCommand(testChannel, channelId, 1)).error.code).toBe('invalidRequest');
  });

  test('refuses a command without a subscription', async ({ sharedServer }) => {
    const { socket } = await connectUser(sharedServer);

    expect((await socket.sendCommand(testChannel, randomUUID(), 'command')).error.code).toBe(
      'forbidden',
    );
  });
});

describe('limits', () => {
  test.for([
    ['malformed JSON', '{', CLOSE_CODES.invalidFrame],
    [
      'a frame above MAX_CLIENT_FRAME_BYTES',
      'a'.repeat(MAX_CLIENT_FRAME_BYTES + 1),
      MESSAGE_TOO_BIG_CODE,
    ],
  ])('closes the socket after %s', async ([, text, expectedCode], { sharedServer }) => {
    const { socket } = await connectUser(sharedServer);

    socket.webSocket.send(text);

    expect(await socket.closed).toBe(expectedCode);
  });

  test('closes a socket that exceeds the frame rate', async ({ sharedServer }) => {
    const { socket } = await connectUser(sharedServer);

    // Twice the limit exceeds it even when a heartbeat falls within the burst.
    for (let index = 0; index <= 2 * MAX_FRAMES_PER_HEARTBEAT; index++) {
      socket.sendFrame({ type: 'ping' });
    }

    expect(await socket.closed).toBe(CLOSE_CODES.rateLimited);
  });

  test('closes a socket that has too many subscriptions', async ({ sharedServer }) => {
    const { socket } = await connectUser(sharedServer);

    for (let index = 0; index <= MAX_SUBSCRIPTIONS_PER_CONNECTION; index++) {
      socket.sendFrame({ type: 'subscribe', channel: getChannelName(testChannel, randomUUID()) });
    }

    expect(await socket.closed).toBe(CLOSE_CODES.rateLimited);
  });

  test('drops a socket that never authenticates', async ({ sharedServer }) => {
    const socket = await openTestSocket(sharedServer);

    runHeartbeats(sharedServer, MAX_HEARTBEATS_BEFORE_FIRST_FRAME);

    expect(await socket.closed).toBe(ABNORMAL_CLOSURE_CODE);
  });

  test('drops a socket that stops pinging', async ({ sharedServer }) => {
    const { socket } = await connectUser(sharedServer);

    runHeartbeats(sharedServer, MAX_SILENT_HEARTBEATS);

    expect(await socket.closed).toBe(ABNORMAL_CLOSURE_CODE);
  });

  test('keeps a socket that pings', async ({ sharedServer }) => {
    const { socket } = await connectUser(sharedServer);

    for (let index = 0; index < MAX_SILENT_HEARTBEATS; index++) {
      runHeartbeats(sharedServer, 3);
      await sendPing(socket);
    }

    expect(socket.webSocket.readyState).toBe(socket.webSocket.OPEN);
  });

  test('drops a socket that reads more slowly than events arrive', async ({ sharedServer }) => {
    const { socket, channelId } = await subscribeUser(sharedServer);
    const event = 'a'.repeat(1024 * 1024);

    for (let index = 0; index < 32; index++) {
      sharedServer.services.realtime.sendLocalEvent(testChannel, channelId, event);
    }

    expect(await socket.closed).toBe(ABNORMAL_CLOSURE_CODE);
  });
});

test('makes clients reconnect after losing its listener, then delivers again', async ({
  sharedServer,
}) => {
  const { socket: oldSocket } = await connectUser(sharedServer);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${LISTENER_APPLICATION_NAME}
  `.execute(sharedServer.database);
  expect(await oldSocket.closed).toBe(CLOSE_CODES.serviceRestart);

  const { socket, channelId } = await subscribeUser(sharedServer);
  await sharedServer.services.realtime.publishEvent(testChannel, channelId, 'event');
  expect(await socket.waitForEvent()).toBe('event');
});

import { randomUUID } from 'node:crypto';
import {
  acknowledgeAlertEndpoint,
  crewChannel,
  deletePositionEndpoint,
  reportPositionEndpoint,
  sendAlertEndpoint,
  withdrawSosEndpoint,
} from '@hiking/api/crew-events';
import { endCrewEndpoint, leaveCrewEndpoint } from '@hiking/api/crews';
import {
  listThreadChangesEndpoint,
  sendMessageEndpoint,
  threadChannel,
} from '@hiking/api/messages';
import { acceptContentTermsEndpoint } from '@hiking/api/moderation';
import { MINUTE_MS } from '@hiking/domain/time';
import { describe, expect } from 'vitest';
import { ALERT_LIMIT } from '../src/features/crews/alert-service';
import { SHARD_COUNT } from '../src/features/crews/position-broadcaster';
import { listChangedPositions, upsertPositions } from '../src/features/crews/position-repository';
import { createTestCrew, FIX_REPORT, signInHiker } from './support/crew-hiker';
import { test as serverTest } from './support/fixtures';
import { registerPushToken } from './support/register-push-token';
import { startSecondInstance } from './support/second-instance';
import { startServerProcess } from './support/server-process';
import { openTestSocket } from './support/test-socket';

const PROGRESS = {
  routeVersion: 1,
  alongM: 1200,
  offsetM: 4,
  isReversed: false,
  hasReachedEnd: false,
};
const POSITION_REPORT = { ...FIX_REPORT, batteryPercent: 80, progress: PROGRESS };

const test = serverTest.extend({
  group: async ({ sharedServer }, use) => use(await createTestCrew(sharedServer)),
});

async function subscribeHiker(server, { sessionToken }, crew) {
  const socket = await openTestSocket(server, sessionToken);
  await socket.subscribe(crewChannel, crew.id);
  return socket;
}

async function broadcastEveryShard({ services }) {
  for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex++) {
    await services.crews.positionBroadcaster.broadcastNextShard();
  }
}

describe('positions', () => {
  function reportPosition({ member, params }, report = {}) {
    return member.api.request(reportPositionEndpoint, {
      params,
      body: { ...POSITION_REPORT, ...report },
    });
  }

  test("dates a position by its age on the server's clock", async ({ sharedServer, group }) => {
    await reportPosition(group, { ageMs: 1234 });

    const { ageMs: _ageMs, ...fields } = POSITION_REPORT;
    expect((await group.leader.getSnapshot()).positions).toEqual([
      { ...fields, userId: group.member.user.id, t: sharedServer.clock.getTimeMs() - 1234 },
    ]);
  });

  test('keeps the later fix when an earlier one arrives last', async ({ group }) => {
    await reportPosition(group, { lat: 37.5 });
    await reportPosition(group, { lat: 37.4, ageMs: 4 * MINUTE_MS });

    expect((await group.leader.getSnapshot()).positions).toMatchObject([{ lat: 37.5 }]);
  });

  test('keeps the later of two fixes in one batch', async ({ group }) => {
    await Promise.all([
      reportPosition(group, { lat: 37.5 }),
      reportPosition(group, { lat: 37.4, ageMs: MINUTE_MS }),
    ]);

    expect((await group.leader.getSnapshot()).positions).toMatchObject([{ lat: 37.5 }]);
  });

  test.for([
    ['stops sharing', deletePositionEndpoint],
    ['leaves', leaveCrewEndpoint],
  ])('deletes the position of a member who %s', async ([_title, endpoint], { group }) => {
    await reportPosition(group);

    await group.member.api.request(endpoint, { params: group.params });

    expect((await group.leader.getSnapshot()).positions).toEqual([]);
  });

  test('stores no position that was in a batch when the crew ended', async ({
    sharedServer: { database },
    group,
  }) => {
    await group.leader.api.request(endCrewEndpoint, { params: group.params });

    await upsertPositions(database, [
      { ...POSITION_REPORT, ...group.params, userId: group.member.user.id, t: 0 },
    ]);

    expect((await listChangedPositions(database, [group.crew.id], null)).crews).toEqual([]);
  });

  test('lists a position as changed once, even when it commits late', async ({
    sharedServer: { database },
    group,
  }) => {
    const listChanges = (cursor) => listChangedPositions(database, [group.crew.id], cursor);
    const beforeCommit = await database.transaction().execute(async (transaction) => {
      await upsertPositions(transaction, [
        { ...POSITION_REPORT, ...group.params, userId: group.member.user.id, t: 0 },
      ]);
      return listChanges(null);
    });
    const afterCommit = await listChanges(beforeCommit.nextCursor);
    const later = await listChanges(afterCommit.nextCursor);

    expect([beforeCommit, afterCommit, later].map(({ crews }) => crews.length)).toEqual([0, 1, 0]);
  });

  test('broadcasts the positions of crews in different shards', async ({ sharedServer }) => {
    const sockets = await Promise.all(
      ['0', '1'].map(async (lastDigit) => {
        const hiker = await signInHiker(sharedServer);
        const crew = await hiker.createCrew(randomUUID().slice(0, -1) + lastDigit);
        const socket = await subscribeHiker(sharedServer, hiker, crew);
        await socket.sendCommand(crewChannel, crew.id, POSITION_REPORT);
        return socket;
      }),
    );

    await broadcastEveryShard(sharedServer);

    const events = sockets.map((socket) => socket.waitForEvent(({ type }) => type === 'positions'));
    expect((await Promise.all(events)).map(({ positions }) => positions.length)).toEqual([1, 1]);
  });
});

describe('alerts', () => {
  async function listLeaderPushes(server, { leader }, sendAlerts) {
    const token = await registerPushToken(leader.api);
    await sendAlerts();
    await server.runPendingJobs();
    return server.pushSender.listPushes(token);
  }

  function withdrawSos({ api }, crew, alertId) {
    return api.request(withdrawSosEndpoint, { params: { crewId: crew.id, alertId } });
  }

  test('pushes an SOS with its coordinates and the time of the fix', async ({
    sharedServer,
    group,
  }) => {
    const fix = { ...FIX_REPORT, ageMs: 55 * MINUTE_MS };

    const pushes = await listLeaderPushes(sharedServer, group, () =>
      group.member.sendAlert(group.crew, { fix }),
    );

    expect(pushes).toMatchObject([
      {
        category: 'sos',
        title: 'SOS from Hiker B',
        body: '37.46609, 126.96184 · 다사 5241 4090 · Position at 8:05',
      },
    ]);
  });

  test('pushes an SOS that has no fix', async ({ sharedServer, group }) => {
    const pushes = await listLeaderPushes(sharedServer, group, () =>
      group.member.sendAlert(group.crew, { fix: null }),
    );

    expect(pushes).toMatchObject([
      { category: 'sos', body: 'Their phone has no GPS position yet.' },
    ]);
  });

  test('pushes a repeated SOS once', async ({ sharedServer, group }) => {
    const alertId = randomUUID();
    const sendSos = () => group.member.sendAlert(group.crew, {}, alertId);

    expect(
      await listLeaderPushes(sharedServer, group, () => Promise.all([sendSos(), sendSos()])),
    ).toHaveLength(1);
  });

  test('pushes nothing to the sender', async ({ sharedServer, group }) => {
    expect(
      await listLeaderPushes(sharedServer, group, () => group.leader.sendAlert(group.crew)),
    ).toEqual([]);
  });

  test('pushes a position alert as an ordinary update', async ({ sharedServer, group }) => {
    const pushes = await listLeaderPushes(sharedServer, group, () =>
      group.member.sendAlert(group.crew, { type: 'position' }),
    );

    expect(pushes).toMatchObject([{ category: 'updates', title: 'Hiker B shared their position' }]);
  });

  test('pushes the withdrawal of an SOS', async ({ sharedServer, group }) => {
    const { id } = await group.member.sendAlert(group.crew);

    const pushes = await listLeaderPushes(sharedServer, group, () =>
      withdrawSos(group.member, group.crew, id),
    );

    expect(pushes).toMatchObject([{ title: 'Hiker B is OK' }]);
  });

  test('raises no alert when the withdrawal arrives before its SOS', async ({
    sharedServer,
    group,
  }) => {
    const alertId = randomUUID();

    const pushes = await listLeaderPushes(sharedServer, group, async () => {
      await withdrawSos(group.member, group.crew, alertId);
      await group.member.sendAlert(group.crew, {}, alertId);
    });

    expect(pushes).toEqual([]);
    expect((await group.leader.getSnapshot()).alerts).toMatchObject([
      { withdrawnAt: expect.any(Number) },
    ]);
  });

  test('lists a new SOS that was tapped before an earlier one was withdrawn', async ({
    group: { crew, leader, member },
  }) => {
    await withdrawSos(member, crew, randomUUID());

    const alert = await member.sendAlert(crew, { ageMs: 10 * MINUTE_MS });

    expect((await leader.getSnapshot()).alerts).toEqual([alert]);
  });

  test('does not let another user withdraw an SOS', async ({ group: { crew, leader, member } }) => {
    const { id } = await member.sendAlert(crew);

    await expect(withdrawSos(leader, crew, id)).rejects.toMatchObject({ code: 'conflict' });
  });

  test('tells the sender who has seen an SOS', async ({
    sharedServer,
    group: { crew, leader, member, params },
  }) => {
    const { id: alertId } = await member.sendAlert(crew);
    const socket = await subscribeHiker(sharedServer, member, crew);

    await leader.api.request(acknowledgeAlertEndpoint, { params: { ...params, alertId } });

    const { alert } = await socket.waitForEvent((event) => event.alert?.seenByUserIds.length > 0);
    expect(alert.seenByUserIds).toEqual([leader.user.id]);
  });

  test('accepts an SOS after position alerts have reached their limit', async ({
    group: { crew, member },
  }) => {
    const sendPosition = () => member.sendAlert(crew, { type: 'position' });
    await Promise.all(Array.from({ length: ALERT_LIMIT.maxAttempts }, sendPosition));

    await expect(sendPosition()).rejects.toMatchObject({ code: 'rateLimited' });
    await expect(member.sendAlert(crew)).resolves.toMatchObject({ type: 'sos' });
  });
});

describe('two instances', () => {
  test('relays a position between their sockets', async ({
    sharedServer,
    group: { crew, leader, member },
  }) => {
    const leaderSocket = await subscribeHiker(sharedServer, leader, crew);
    const memberSocket = await subscribeHiker(
      await startSecondInstance(sharedServer),
      member,
      crew,
    );

    await memberSocket.sendCommand(crewChannel, crew.id, POSITION_REPORT);
    await broadcastEveryShard(sharedServer);

    const { positions } = await leaderSocket.waitForEvent(({ type }) => type === 'positions');
    expect(positions).toMatchObject([{ userId: member.user.id, lat: POSITION_REPORT.lat }]);
  });

  test('loses no accepted SOS or message when one is killed', async ({ server }) => {
    // The other process has the real clock.
    server.clock.setTime(Date.now());
    const { crew, leader, member, params } = await createTestCrew(server);
    await member.api.request(acceptContentTermsEndpoint);
    const socket = await subscribeHiker(server, leader, crew);
    await socket.subscribe(threadChannel, crew.id);
    const { url, killProcess } = await startServerProcess(server);
    const api = server.createClient(member.sessionToken, url);
    const sendMessage = () =>
      api.request(sendMessageEndpoint, {
        params: { threadId: crew.id, messageId: randomUUID() },
        body: { text: 'Help', photoId: null },
      });

    const messageRequests = [await sendMessage(), ...Array.from({ length: 3 }, sendMessage)];
    const sosRequest = api.request(sendAlertEndpoint, {
      params: { ...params, alertId: randomUUID() },
      body: { type: 'sos', ageMs: 0, fix: FIX_REPORT },
    });
    messageRequests.push(...Array.from({ length: 20 }, sendMessage));
    const messageResults = Promise.allSettled(messageRequests);
    const sos = await sosRequest;
    await killProcess();

    const acceptedIds = (await messageResults).flatMap(({ value }) => value?.id ?? []);
    const { messages } = await leader.api.request(listThreadChangesEndpoint, {
      params: { threadId: crew.id },
      query: {},
    });
    expect(messages.map(({ id }) => id)).toEqual(expect.arrayContaining(acceptedIds));
    expect((await leader.getSnapshot()).alerts).toEqual([sos]);
    await expect
      .poll(() => socket.listEvents().map((event) => event.alert?.id ?? event.id))
      .toEqual(expect.arrayContaining([sos.id, ...acceptedIds]));
  });
});

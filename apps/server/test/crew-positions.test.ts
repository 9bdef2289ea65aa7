import { randomUUID } from 'node:crypto';
import {
  crewChannel,
  deletePositionEndpoint,
  reportPositionEndpoint,
} from '@hiking/api/crew-events';
import { endCrewEndpoint, leaveCrewEndpoint } from '@hiking/api/crews';
import { MINUTE_MS } from '@hiking/domain/time';
import { describe, expect } from 'vitest';
import { SHARD_COUNT } from '../src/features/crews/position-broadcaster';
import { listChangedPositions, upsertPositions } from '../src/features/crews/position-repository';
import { subscribeHiker, test } from './support/crew-fixtures';
import { FIX_REPORT, signInHiker } from './support/crew-hiker';
import { startSecondInstance } from './support/second-instance';

const PROGRESS = {
  routeVersion: 1,
  alongM: 1200,
  offsetM: 4,
  isReversed: false,
  hasReachedEnd: false,
};
const POSITION_REPORT = { ...FIX_REPORT, batteryPercent: 80, progress: PROGRESS };

async function broadcastEveryShard({ services }) {
  for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex++) {
    await services.crews.positionBroadcaster.broadcastNextShard();
  }
}

describe('storage', () => {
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
});

describe('broadcast', () => {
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

  test('relays a position between the sockets of two instances', async ({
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
});

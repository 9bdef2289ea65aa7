import { albumChannel } from '@hiking/api/albums';
import * as eventEndpoints from '@hiking/api/crew-events';
import * as endpoints from '@hiking/api/crews';
import { listThreadChangesEndpoint, threadChannel } from '@hiking/api/messages';
import { CREW_IDLE_TIMEOUT_MS } from '@hiking/domain/crew';
import { buildPolyline } from '@hiking/domain/test/track-builder';
import { HOUR_MS } from '@hiking/domain/time';
import { describe, expect } from 'vitest';
import { endIdleCrewsJob } from '../src/features/crews/crew-services';
import { enqueueJob } from '../src/jobs/job';
import { listErrorCodes, listSystemEvents, test } from './support/crew-fixtures';
import { FIX_REPORT } from './support/crew-hiker';
import { openTestSocket } from './support/test-socket';

const { crewChannel, reportPositionEndpoint } = eventEndpoints;
const POSITION_REPORT = { ...FIX_REPORT, batteryPercent: 80, progress: null };
const TRACK_SOURCE = {
  type: 'track',
  name: 'Ridge',
  polyline: buildPolyline([
    [0, 0],
    [0, 1000],
  ]),
};

describe('access', () => {
  const LEADER_ENDPOINTS = [
    endpoints.endCrewEndpoint,
    endpoints.removeCrewMemberEndpoint,
    endpoints.renewCrewPinEndpoint,
    endpoints.setCrewLeaderEndpoint,
    endpoints.setCrewRouteEndpoint,
  ];
  const MEMBER_ENDPOINTS = [
    endpoints.acceptCrewInvitationEndpoint,
    endpoints.getCrewEndpoint,
    endpoints.getCrewRouteEndpoint,
    endpoints.leaveCrewEndpoint,
    eventEndpoints.acknowledgeAlertEndpoint,
    eventEndpoints.deletePositionEndpoint,
    eventEndpoints.reportPositionEndpoint,
    eventEndpoints.sendAlertEndpoint,
    eventEndpoints.withdrawSosEndpoint,
    listThreadChangesEndpoint,
  ];

  /** Returns one input that is valid for every endpoint of the crew. */
  async function buildInput({ crew, leader, member, params }) {
    const memberId = member.user.id;
    const body = { ...POSITION_REPORT, memberId, source: TRACK_SOURCE, type: 'sos', fix: null };
    await leader.api.request(endpoints.setCrewRouteEndpoint, { params, body });
    const { id: alertId } = await leader.sendAlert(crew);
    return { params: { ...params, alertId, memberId, threadId: crew.id }, body };
  }

  function sendRequests({ api }, endpointList, { params, body }) {
    return endpointList.map((endpoint) =>
      api.request(endpoint, { params, body: endpoint.body && body }),
    );
  }

  test('returns notFound to another user', async ({ group, nonMember }) => {
    const endpointList = [...LEADER_ENDPOINTS, ...MEMBER_ENDPOINTS];

    const errorCodes = await listErrorCodes(
      sendRequests(nonMember, endpointList, await buildInput(group)),
    );

    expect(errorCodes).toEqual(endpointList.map(() => 'notFound'));
  });

  test("refuses the leader's endpoints to a member", async ({ group }) => {
    const errorCodes = await listErrorCodes(
      sendRequests(group.member, LEADER_ENDPOINTS, await buildInput(group)),
    );

    expect(errorCodes).toEqual(LEADER_ENDPOINTS.map(() => 'forbidden'));
  });

  test('does not return a crew to another user who creates one with its id', async ({
    group,
    nonMember,
  }) => {
    await expect(nonMember.createCrew(group.crew.id)).rejects.toMatchObject({ code: 'gone' });
  });

  test('denies the channel to another user', async ({ sharedServer, group, nonMember }) => {
    const socket = await openTestSocket(sharedServer, nonMember.sessionToken);

    expect(await socket.subscribe(crewChannel, group.crew.id)).toBe('denied');
  });
});

describe('leading', () => {
  function removeMember({ leader, member, params }) {
    return leader.api.request(endpoints.removeCrewMemberEndpoint, {
      params: { ...params, memberId: member.user.id },
    });
  }

  test('serves the route to a member under the version in the crew', async ({
    group: { leader, member, params },
  }) => {
    await leader.api.request(endpoints.setCrewRouteEndpoint, {
      params,
      body: { source: TRACK_SOURCE },
    });

    const { version } = (await member.getSnapshot()).crew.route;
    expect(await member.api.request(endpoints.getCrewRouteEndpoint, { params })).toMatchObject({
      version,
      polyline: TRACK_SOURCE.polyline,
    });
  });

  test('keeps the route when the new trail does not exist', async ({
    group: { leader, params },
  }) => {
    const setRoute = (source) =>
      leader.api.request(endpoints.setCrewRouteEndpoint, { params, body: { source } });
    await setRoute(TRACK_SOURCE);

    await expect(setRoute({ type: 'trail', trailId: 'missing' })).rejects.toMatchObject({
      code: 'notFound',
    });

    expect((await leader.getSnapshot()).crew.route.name).toBe('Ridge');
  });

  test('transfers the leadership to a member', async ({ group: { leader, member, params } }) => {
    await leader.api.request(endpoints.setCrewLeaderEndpoint, {
      params,
      body: { memberId: member.user.id },
    });

    expect((await leader.getSnapshot()).crew.ownerId).toBe(member.user.id);
  });

  test('makes the next member the leader when the leader leaves', async ({
    group: { crew, leader, member, params },
  }) => {
    await leader.api.request(endpoints.leaveCrewEndpoint, { params });

    expect((await member.getSnapshot()).crew.ownerId).toBe(member.user.id);
    expect((await listSystemEvents(member, crew)).slice(1)).toEqual([
      'Hiker A left',
      'Hiker B becameLeader',
    ]);
  });

  test('does not let a removed member rejoin with the old PIN', async ({ group }) => {
    await removeMember(group);

    await expect(group.member.joinCrew(group.crew)).rejects.toMatchObject({ code: 'notFound' });
  });

  test.for([crewChannel, threadChannel])(
    'sends no $name event to the open socket of a removed member',
    async (channel, { sharedServer, group }) => {
      const socket = await openTestSocket(sharedServer, group.member.sessionToken);
      const leaderSocket = await openTestSocket(sharedServer, group.leader.sessionToken);
      await socket.subscribe(channel, group.crew.id);
      await leaderSocket.subscribe(channel, group.crew.id);

      await removeMember(group);
      await leaderSocket.waitForEvent();
      await socket.sendRequest({ type: 'ping' }, ({ type }) => type === 'pong');

      expect(socket.frames.slice(-2).map(({ type }) => type)).toEqual(['denied', 'pong']);
    },
  );

  test("ends a removed member's subscription to the album", async ({ sharedServer, group }) => {
    const socket = await openTestSocket(sharedServer, group.member.sessionToken);
    await socket.subscribe(albumChannel, group.crew.id);

    await removeMember(group);

    await expect.poll(() => socket.frames.at(-1).type).toBe('denied');
  });

  test('deletes a crew once all of its members have left', async ({
    sharedServer,
    group: { crew, leader, member },
  }) => {
    for (const { user } of [leader, member]) {
      await sharedServer.services.crews.membership.leaveAllCrews(user.id);
    }

    for (const table of ['crews', 'threads']) {
      expect(
        await sharedServer.database
          .selectFrom(table)
          .select('id')
          .where('id', '=', crew.id)
          .execute(),
      ).toEqual([]);
    }
  });
});

describe('ending', () => {
  async function runIdleCheck(server) {
    await enqueueJob(server.database, endIdleCrewsJob, {});
    await server.runPendingJobs();
  }

  test('deletes the positions and alerts', async ({
    sharedServer,
    group: { crew, leader, params },
  }) => {
    await leader.api.request(reportPositionEndpoint, { params, body: POSITION_REPORT });
    await leader.sendAlert(crew);

    await leader.api.request(endpoints.endCrewEndpoint, { params });

    for (const table of ['crewPositions', 'alerts']) {
      expect(
        await sharedServer.database
          .selectFrom(table)
          .select('lat')
          .where('crewId', '=', crew.id)
          .execute(),
      ).toEqual([]);
    }
  });

  test('keeps the crew and its chat as a memory', async ({
    group: { crew, leader, member, params },
  }) => {
    await leader.api.request(endpoints.endCrewEndpoint, { params });

    expect((await member.api.request(endpoints.listCrewsEndpoint)).endedCrews).toMatchObject([
      { id: crew.id, memberCount: 2 },
    ]);
    expect(await listSystemEvents(member, crew)).toEqual(['Hiker B joined', 'Hiker A crewEnded']);
  });

  test('lets the members start another crew', async ({ group: { leader, member, params } }) => {
    await leader.api.request(endpoints.endCrewEndpoint, { params });

    expect(await member.createCrew()).toMatchObject({ active: true });
  });

  test('ends a crew that has had no position for 24 hours', async ({
    sharedServer,
    group: { member, params },
  }) => {
    await member.api.request(reportPositionEndpoint, { params, body: POSITION_REPORT });
    sharedServer.clock.advanceTime(CREW_IDLE_TIMEOUT_MS);

    await runIdleCheck(sharedServer);

    expect(await member.getSnapshot()).toBeNull();
  });

  test('keeps a crew with a recent position after its PIN has expired', async ({
    sharedServer,
    group: { member, params },
  }) => {
    sharedServer.clock.advanceTime(20 * HOUR_MS);
    await member.api.request(reportPositionEndpoint, { params, body: POSITION_REPORT });
    sharedServer.clock.advanceTime(20 * HOUR_MS);

    await runIdleCheck(sharedServer);

    expect((await member.getSnapshot()).positions).toHaveLength(1);
  });
});

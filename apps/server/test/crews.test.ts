import { randomUUID } from 'node:crypto';
import * as eventEndpoints from '@hiking/api/crew-events';
import * as endpoints from '@hiking/api/crews';
import { listThreadChangesEndpoint, threadChannel } from '@hiking/api/messages';
import { CREW_IDLE_TIMEOUT_MS, MAX_CREW_SIZE, PIN_TTL_MS } from '@hiking/domain/crew';
import { buildMountain, buildTrail } from '@hiking/domain/test/catalog';
import { buildPolyline } from '@hiking/domain/test/track-builder';
import { HOUR_MS } from '@hiking/domain/time';
import { describe, expect } from 'vitest';
import { endIdleCrewsJob } from '../src/features/crews/crew-services';
import { ADDRESS_PIN_LIMIT, USER_PIN_LIMIT } from '../src/features/crews/membership-service';
import { enqueueJob } from '../src/jobs/job';
import { createTestCrew, FIX_REPORT, signInHiker } from './support/crew-hiker';
import { test as serverTest } from './support/fixtures';
import { insertCatalog } from './support/insert-catalog';
import { registerPushToken } from './support/register-push-token';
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

const test = serverTest.extend({
  group: async ({ sharedServer }, use) => use(await createTestCrew(sharedServer)),
  outsider: async ({ sharedServer }, use) => use(await signInHiker(sharedServer)),
});

async function listSystemEvents({ api }, { id: threadId }) {
  const { messages } = await api.request(listThreadChangesEndpoint, {
    params: { threadId },
    query: {},
  });
  return messages.map(({ displayName, systemEvent }) => `${displayName} ${systemEvent}`);
}

async function findUnusedPin({ database }) {
  const crews = await database.selectFrom('crews').select('pin').execute();
  return ['000000', '000001', '000002'].find((pin) => crews.every((crew) => crew.pin !== pin));
}

async function listErrorCodes(requests) {
  return (await Promise.allSettled(requests)).flatMap(({ reason }) => reason?.code ?? []);
}

describe('joining', () => {
  test('lists the leader and then the member who entered the PIN', async ({ group }) => {
    const { crew } = await group.member.getSnapshot();

    expect(crew).toMatchObject({
      pin: expect.stringMatching(/^\d{6}$/),
      ownerId: group.leader.user.id,
      members: [{ displayName: 'Hiker A' }, { displayName: 'Hiker B' }],
    });
  });

  test('announces a repeated join once', async ({ group: { crew, member } }) => {
    await member.joinCrew(crew);

    expect(await listSystemEvents(member, crew)).toEqual(['Hiker B joined']);
  });

  test('returns the same crew for a repeated creation', async ({ group: { crew, leader } }) => {
    expect((await leader.createCrew(crew.id)).pin).toBe(crew.pin);
  });

  test('gives the same error for an expired PIN as for a wrong one', async ({
    sharedServer,
    group,
    outsider,
  }) => {
    const wrongPinError = await outsider
      .joinCrew({ pin: await findUnusedPin(sharedServer) })
      .catch((error) => error);
    sharedServer.clock.advanceTime(PIN_TTL_MS);

    await expect(outsider.joinCrew(group.crew)).rejects.toMatchObject({
      code: 'notFound',
      message: wrongPinError.message,
    });
  });

  test('admits hikers with a renewed PIN after the first has expired', async ({
    sharedServer,
    group,
    outsider,
  }) => {
    sharedServer.clock.advanceTime(PIN_TTL_MS);
    await group.leader.api.request(endpoints.renewCrewPinEndpoint, { params: group.params });

    const { crew } = await outsider.joinCrew((await group.leader.getSnapshot()).crew);

    expect(crew.members).toHaveLength(3);
  });

  test('holds MAX_CREW_SIZE under concurrent joins', async ({
    sharedServer,
    group: { crew, leader },
  }) => {
    const hikers = await Promise.all(
      Array.from({ length: MAX_CREW_SIZE }, () => signInHiker(sharedServer)),
    );

    const errorCodes = await listErrorCodes(hikers.map((hiker) => hiker.joinCrew(crew)));

    expect(errorCodes).toEqual(['crewFull', 'crewFull']);
    expect((await leader.getSnapshot()).crew.members).toHaveLength(MAX_CREW_SIZE);
  });

  test('keeps a user in one active crew under concurrent requests', async ({ group, outsider }) => {
    const errorCodes = await listErrorCodes([outsider.joinCrew(group.crew), outsider.createCrew()]);

    expect(errorCodes).toEqual(['alreadyInCrew']);
  });

  test('refuses even the right PIN after too many failures of a user', async ({
    sharedServer,
    group,
    outsider,
  }) => {
    const pin = await findUnusedPin(sharedServer);
    await listErrorCodes(
      Array.from({ length: USER_PIN_LIMIT.maxAttempts }, () => outsider.joinCrew({ pin })),
    );

    await expect(outsider.joinCrew(group.crew)).rejects.toMatchObject({ code: 'rateLimited' });
  });

  test('limits the failures of many users at one address', async ({ sharedServer }) => {
    const { membership } = sharedServer.services.crews;
    const pin = await findUnusedPin(sharedServer);

    const errorCodes = await listErrorCodes(
      Array.from({ length: ADDRESS_PIN_LIMIT.maxAttempts + 1 }, () =>
        membership.joinWithPin(randomUUID(), pin, 'shared address'),
      ),
    );

    expect(errorCodes.filter((code) => code !== 'notFound')).toEqual(['rateLimited']);
  });
});

describe('invitations', () => {
  async function inviteHiker(server, invitee, options = {}) {
    const { user } = await server.signIn();
    const newCrew = { name: 'Autumn meetup', invitedUserIds: [invitee.user.id], ...options };
    const { crew } = await server.services.crews.lifecycle.createCrew(
      user.id,
      randomUUID(),
      newCrew,
    );
    return { params: { crewId: crew.id } };
  }

  test('admits an invited hiker to a crew on a trail', async ({ sharedServer, outsider }) => {
    const trail = buildTrail();
    await insertCatalog(sharedServer.database, { mountains: [buildMountain()], trails: [trail] });
    const input = await inviteHiker(sharedServer, outsider, { trailId: trail.id });

    const { crew } = await outsider.api.request(endpoints.acceptCrewInvitationEndpoint, input);

    expect(crew.route).toMatchObject({ name: trail.name, distanceM: trail.distanceM });
  });

  test('notifies an invited hiker', async ({ sharedServer, outsider }) => {
    const token = await registerPushToken(outsider.api);

    await inviteHiker(sharedServer, outsider);
    await sharedServer.runPendingJobs();

    expect(sharedServer.pushSender.listPushes(token)).toMatchObject([{ title: 'Autumn meetup' }]);
    expect((await outsider.api.request(endpoints.listCrewsEndpoint)).invitingCrews).toHaveLength(1);
  });

  test('no longer lists a declined invitation', async ({ sharedServer, outsider }) => {
    await outsider.api.request(
      endpoints.declineCrewInvitationEndpoint,
      await inviteHiker(sharedServer, outsider),
    );

    expect((await outsider.api.request(endpoints.listCrewsEndpoint)).invitingCrews).toEqual([]);
  });
});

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

  test('answers notFound to another user', async ({ group, outsider }) => {
    const endpointList = [...LEADER_ENDPOINTS, ...MEMBER_ENDPOINTS];

    const errorCodes = await listErrorCodes(
      sendRequests(outsider, endpointList, await buildInput(group)),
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
    outsider,
  }) => {
    await expect(outsider.createCrew(group.crew.id)).rejects.toMatchObject({ code: 'gone' });
  });

  test('denies the channel to another user', async ({ sharedServer, group, outsider }) => {
    const socket = await openTestSocket(sharedServer, outsider.sessionToken);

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

  test('hands the leadership to a member', async ({ group: { leader, member, params } }) => {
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

  test('deletes a crew once all of its members have left', async ({
    sharedServer,
    group: { crew, leader, member },
  }) => {
    for (const { user } of [leader, member])
      await sharedServer.services.crews.membership.leaveAllCrews(user.id);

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

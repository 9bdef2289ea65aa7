import { randomUUID } from 'node:crypto';
import * as endpoints from '@hiking/api/crews';
import { MAX_CREW_SIZE, PIN_TTL_MS } from '@hiking/domain/crew';
import { buildMountain, buildTrail } from '@hiking/domain/test/catalog';
import { describe, expect } from 'vitest';
import { updateCrew } from '../src/features/crews/crew-repository';
import { ADDRESS_PIN_LIMIT, USER_PIN_LIMIT } from '../src/features/crews/membership-service';
import { listErrorCodes, listSystemEvents, test } from './support/crew-fixtures';
import { signInHiker } from './support/crew-hiker';
import { insertCatalog } from './support/insert-catalog';
import { registerPushToken } from './support/register-push-token';

async function findUnusedPin({ database }) {
  const crews = await database.selectFrom('crews').select('pin').execute();
  return ['000000', '000001', '000002'].find((pin) => crews.every((crew) => crew.pin !== pin));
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
    nonMember,
  }) => {
    const wrongPinError = await nonMember
      .joinCrew({ pin: await findUnusedPin(sharedServer) })
      .catch((error) => error);
    sharedServer.clock.advanceTime(PIN_TTL_MS);

    await expect(nonMember.joinCrew(group.crew)).rejects.toMatchObject({
      code: 'notFound',
      message: wrongPinError.message,
    });
  });

  test('admits hikers with a renewed PIN after the first has expired', async ({
    sharedServer,
    group,
    nonMember,
  }) => {
    sharedServer.clock.advanceTime(PIN_TTL_MS);
    await group.leader.api.request(endpoints.renewCrewPinEndpoint, { params: group.params });

    const { crew } = await nonMember.joinCrew((await group.leader.getSnapshot()).crew);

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

  test('keeps a user in one active crew under concurrent requests', async ({
    group,
    nonMember,
  }) => {
    const errorCodes = await listErrorCodes([
      nonMember.joinCrew(group.crew),
      nonMember.createCrew(),
    ]);

    expect(errorCodes).toEqual(['alreadyInCrew']);
  });

  test('refuses even the right PIN after too many failures of a user', async ({
    sharedServer,
    group,
    nonMember,
  }) => {
    const pin = await findUnusedPin(sharedServer);
    await listErrorCodes(
      Array.from({ length: USER_PIN_LIMIT.maxAttempts }, () => nonMember.joinCrew({ pin })),
    );

    await expect(nonMember.joinCrew(group.crew)).rejects.toMatchObject({ code: 'rateLimited' });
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

  test('admits an invited hiker to a crew on a trail', async ({ sharedServer, nonMember }) => {
    const trail = buildTrail();
    await insertCatalog(sharedServer.database, { mountains: [buildMountain()], trails: [trail] });
    const input = await inviteHiker(sharedServer, nonMember, { trailId: trail.id });

    const { crew } = await nonMember.api.request(endpoints.acceptCrewInvitationEndpoint, input);

    expect(crew.route).toMatchObject({ name: trail.name, distanceM: trail.distanceM });
  });

  test('notifies an invited hiker', async ({ sharedServer, nonMember }) => {
    const token = await registerPushToken(nonMember.api);

    await inviteHiker(sharedServer, nonMember);
    await sharedServer.runPendingJobs();

    expect(sharedServer.pushSender.listPushes(token)).toMatchObject([{ title: 'Autumn meetup' }]);
    expect((await nonMember.api.request(endpoints.listCrewsEndpoint)).invitingCrews).toHaveLength(
      1,
    );
  });

  test('admits nobody through an invitation that outlasted its crew', async ({
    sharedServer,
    nonMember,
  }) => {
    const input = await inviteHiker(sharedServer, nonMember);
    await updateCrew(sharedServer.database, input.params.crewId, { active: false });

    await expect(
      nonMember.api.request(endpoints.acceptCrewInvitationEndpoint, input),
    ).rejects.toMatchObject({ code: 'notFound' });
  });

  test('no longer lists a declined invitation', async ({ sharedServer, nonMember }) => {
    await nonMember.api.request(
      endpoints.declineCrewInvitationEndpoint,
      await inviteHiker(sharedServer, nonMember),
    );

    expect((await nonMember.api.request(endpoints.listCrewsEndpoint)).invitingCrews).toEqual([]);
  });
});

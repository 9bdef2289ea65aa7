import { randomUUID } from 'node:crypto';
import { acceptCrewInvitationEndpoint, endCrewEndpoint, getCrewEndpoint } from '@hiking/api/crews';
import {
  listThreadChangesEndpoint,
  sendMessageEndpoint,
  threadChannel,
} from '@hiking/api/messages';
import { reportContentEndpoint, setUserBlockEndpoint } from '@hiking/api/moderation';
import { listSharedRecordsEndpoint, shareRecordEndpoint } from '@hiking/api/shared-records';
import { DAY_MS, HOUR_MS } from '@hiking/domain/time';
import { describe, expect } from 'vitest';
import { seedSampleMeetups } from '../dev/sample-meetups';
import { listReports } from '../src/features/moderation/repository';
import { expectError, test } from './support/meetup-fixtures';
import { START_MS } from './support/meetup-hiker';
import { saveRecord } from './support/populate-account';
import { openTestSocket } from './support/test-socket';

const blockUser = (hiker, { user }) =>
  hiker.api.request(setUserBlockEndpoint, {
    params: { userId: user.id },
    body: { isBlocked: true },
  });

async function deleteAccount(server, { user }) {
  await server.services.accountDeletion.requestDeletion(user.id);
  await server.runPendingJobs();
}

describe('starting a crew', () => {
  function startCrewOnTheDay(server, host) {
    server.clock.setTime(START_MS - HOUR_MS);
    return host.startCrew();
  }
  const acceptInvitation = (hiker, crewId) =>
    hiker.api.request(acceptCrewInvitationEndpoint, { params: { crewId } });

  test("uses the meetup's title and trail", async ({ server, host }) => {
    const { crewId } = await startCrewOnTheDay(server, host);

    expect(await host.api.request(getCrewEndpoint, { params: { crewId } })).toMatchObject({
      name: 'Autumn ridge',
      route: { name: 'From Test Village' },
    });
  });

  test('invites only the approved hikers', async ({ server, host, participant, applicant }) => {
    const { crewId } = await startCrewOnTheDay(server, host);

    expect((await acceptInvitation(participant, crewId)).crew.members).toHaveLength(2);
    await expectError(acceptInvitation(applicant, crewId), 'notFound');
  });

  test('invites a hiker who is approved afterwards', async ({ server, host, applicant }) => {
    const { crewId } = await startCrewOnTheDay(server, host);

    await host.decideRequest(applicant, 'approved');

    expect((await acceptInvitation(applicant, crewId)).crew.members).toHaveLength(2);
  });

  test('revokes the invitation of a removed hiker', async ({ server, host, participant }) => {
    const { crewId } = await startCrewOnTheDay(server, host);

    await host.decideRequest(participant, 'rejected');

    await expectError(acceptInvitation(participant, crewId), 'notFound');
  });

  test('invites a hiker who is approved concurrently', async ({ server, host, applicant }) => {
    const [{ crewId }] = await Promise.all([
      startCrewOnTheDay(server, host),
      host.decideRequest(applicant, 'approved'),
    ]);

    expect((await acceptInvitation(applicant, crewId)).crew.members).toHaveLength(2);
  });

  test('returns the same crew for concurrent repeats', async ({ server, host }) => {
    const [first, second] = await Promise.all([startCrewOnTheDay(server, host), host.startCrew()]);

    expect(second.crewId).toBe(first.crewId);
  });

  test('reports no crew after that crew has ended', async ({ server, host }) => {
    const { crewId } = await startCrewOnTheDay(server, host);

    await host.api.request(endCrewEndpoint, { params: { crewId } });

    expect((await host.getMeetup()).crewId).toBeNull();
  });

  test('is refused before the day', async ({ host }) => {
    await expectError(host.startCrew(), 'conflict');
  });

  test('is refused for another user', async ({ server, participant }) => {
    await expectError(startCrewOnTheDay(server, participant), 'forbidden');
  });
});

describe('comments and records', () => {
  test("titles a comment's push with the mountain in the recipient's language", async ({
    host,
    createHiker,
    meetupId,
  }) => {
    await host.saveMeetup({ title: '' });
    const hiker = await createHiker({ lang: 'ko' });
    await hiker.sendRequest();
    await host.decideRequest(hiker, 'approved');

    await host.api.request(sendMessageEndpoint, {
      params: { threadId: meetupId, messageId: randomUUID() },
      body: { text: 'Welcome', photoId: null },
    });

    expect((await hiker.listPushes()).at(-1)).toMatchObject({
      title: '시험산',
      body: 'Hiker A: Welcome',
    });
  });

  test('delivers a comment to a participant live', async ({
    server,
    host,
    participant,
    meetupId,
  }) => {
    const socket = await openTestSocket(server, participant.sessionToken);
    await socket.subscribe(threadChannel, meetupId);

    await host.api.request(sendMessageEndpoint, {
      params: { threadId: meetupId, messageId: randomUUID() },
      body: { text: 'Welcome', photoId: null },
    });

    expect((await socket.waitForEvent()).text).toBe('Welcome');
  });

  test.for([
    ['comments', listThreadChangesEndpoint],
    ['records', listSharedRecordsEndpoint],
  ])('hides the %s from another user', async ([, endpoint], { applicant, meetupId }) => {
    await expectError(
      applicant.api.request(endpoint, { params: { threadId: meetupId }, query: {} }),
      'notFound',
    );
  });

  test('ends the subscription of a removed hiker', async ({
    server,
    host,
    participant,
    meetupId,
  }) => {
    const socket = await openTestSocket(server, participant.sessionToken);
    await socket.subscribe(threadChannel, meetupId);

    await host.decideRequest(participant, 'rejected');

    expect(await socket.waitForFrame(({ type }) => type === 'denied')).toMatchObject({
      channel: `thread:${meetupId}`,
    });
  });

  test('stops sharing the records of a hiker who leaves', async ({
    server,
    host,
    participant,
    meetupId,
  }) => {
    const params = { threadId: meetupId, recordId: await saveRecord(server, participant.api) };
    await participant.api.request(shareRecordEndpoint, { params });

    await participant.withdrawRequest();

    expect(await host.api.request(listSharedRecordsEndpoint, { params })).toEqual({ records: [] });
  });
});

describe('moderation', () => {
  test('requires the content terms', async ({ createHiker }) => {
    await expectError(
      (await createHiker({ hasAcceptedTerms: false })).saveMeetup(),
      'termsNotAccepted',
    );
  });

  test.for(['title', 'description', 'meetingPoint'])(
    'filters the %s',
    async (fieldName, { host }) => {
      await expectError(host.saveMeetup({ [fieldName]: 'Free porn' }), 'contentRejected');
    },
  );

  test('omits the meetups of a blocked host', async ({ host, visitor }) => {
    await blockUser(visitor, host);

    expect(await visitor.listTitles({ scope: 'upcoming' })).toEqual([]);
  });

  test('keeps the request of a blocked hiker from the host', async ({ host, visitor }) => {
    await blockUser(host, visitor);

    await visitor.sendRequest();

    expect((await host.getMeetup()).requests).toEqual([]);
    expect(await host.listPushes()).toEqual([]);
  });

  test('erases and cancels a reported meetup on removal', async ({
    server,
    applicant,
    meetupId,
  }) => {
    await applicant.api.request(reportContentEndpoint, {
      body: { contentType: 'meetup', contentId: meetupId, reason: 'spam' },
    });
    const [report] = await listReports(server.database);

    await server.services.moderation.resolveReport(report.id, 'remove');

    expect(await applicant.getMeetup()).toMatchObject({
      phase: 'canceled',
      title: '',
      description: '',
    });
  });
});

describe('account deletion', () => {
  test("cancels the user's meetups and erases their content", async ({
    server,
    host,
    participant,
  }) => {
    await deleteAccount(server, host);

    expect(await participant.getMeetup()).toMatchObject({
      phase: 'canceled',
      hostId: null,
      hostName: '',
      title: '',
      description: '',
      meetingPoint: '',
      meetingPosition: null,
    });
  });

  test('pushes the cancellation without the erased title', async ({ server, host, applicant }) => {
    await deleteAccount(server, host);

    expect(await applicant.listPushes()).toMatchObject([
      { title: 'Test Mountain', body: expect.stringContaining('canceled') },
    ]);
  });

  test("keeps only the other hikers' photos of a past meetup", async ({
    server,
    host,
    participant,
  }) => {
    await host.addPhoto();
    const { id } = await participant.addPhoto();
    server.clock.setTime(START_MS + DAY_MS);

    await deleteAccount(server, host);

    expect(await participant.listPhotos()).toMatchObject([{ id }]);
  });

  test('releases the capacity that a participant used', async ({ server, host, participant }) => {
    await deleteAccount(server, participant);

    expect((await host.getMeetup()).participantCount).toBe(1);
  });

  test('deletes the meetup with its last user', async ({ server, host, participant, meetupId }) => {
    await deleteAccount(server, host);
    await deleteAccount(server, participant);

    expect(await server.services.meetups.reader.findState(meetupId)).toBeUndefined();
  });
});

test('seeding the samples twice creates them once', async ({ server, createHiker }) => {
  await seedSampleMeetups(server);
  await seedSampleMeetups(server);

  const { meetups } = await (await createHiker()).listMeetups({ scope: 'upcoming' });
  expect(meetups.map(({ hostName }) => hostName)).toEqual([
    'Sample hiker 1',
    'Sample hiker 2',
    'Sample hiker 3',
  ]);
});

import { randomUUID } from 'node:crypto';
import {
  acceptCrewInvitationEndpoint,
  createCrewEndpoint,
  endCrewEndpoint,
  getCrewEndpoint,
} from '@hiking/api/crews';
import { MEETUP_PAGE_SIZE, meetupChannel } from '@hiking/api/meetups';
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
import { JOIN_REQUEST_LIMIT } from '../src/features/meetups/request-service';
import { listReports } from '../src/features/moderation/repository';
import { test } from './support/meetup-fixtures';
import { saveRecord } from './support/populate-account';
import { openTestSocket } from './support/test-socket';

const START_MS = Date.parse('2026-10-24T07:30+09:00');

const expectError = (request, code) => expect(request).rejects.toMatchObject({ code });
const listBodies = async (hiker) => (await hiker.listPushes()).map(({ body }) => body);
const listTitles = async (hiker, query) =>
  (await hiker.listMeetups(query)).meetups.map(({ title }) => title);
const blockUser = (hiker, { user }) =>
  hiker.api.request(setUserBlockEndpoint, {
    params: { userId: user.id },
    body: { isBlocked: true },
  });

async function deleteAccount(server, { user }) {
  await server.services.accountDeletion.requestDeletion(user.id);
  await server.runPendingJobs();
}

describe('creating', () => {
  test("resolves localStart in the mountain's time zone", async ({ host }) => {
    const meetup = await host.createOtherMeetup({
      mountainId: 'alpine-mountain',
      trailId: null,
      localStart: '2026-10-25T07:30',
    });

    expect(meetup).toMatchObject({
      date: Date.parse('2026-10-25T07:30+01:00'),
      timeZone: 'Europe/Zurich',
    });
  });

  test('stores one meetup for concurrent repeats', async ({ createHiker }) => {
    const host = await createHiker();

    await Promise.all([host.saveMeetup(), host.saveMeetup(), host.saveMeetup()]);

    expect((await host.listMeetups({ scope: 'mine' })).meetups).toMatchObject([
      { revision: 0, role: 'host', participantCount: 1 },
    ]);
  });

  test.for([
    ['a past start', { localStart: '2026-10-17T08:59' }],
    ['a start beyond a year', { localStart: '2028-01-01T09:00' }],
    ['an impossible date', { localStart: '2027-02-30T09:00' }],
    [
      'a skipped time',
      { mountainId: 'alpine-mountain', trailId: null, localStart: '2027-03-28T02:30' },
    ],
    ['an unknown mountain', { mountainId: 'unknown' }],
    ['a trail of another mountain', { mountainId: 'alpine-mountain' }],
    ['a capacity of 1', { capacity: 1 }],
    ['a capacity above that of a crew', { capacity: 31 }],
  ])('refuses %s', async ([, overrides], { createHiker }) => {
    await expectError((await createHiker()).saveMeetup(overrides), 'invalidRequest');
  });

  test("refuses the id of another user's crew", async ({ createHiker, meetupId }) => {
    const leader = await createHiker();
    await leader.api.request(createCrewEndpoint, {
      params: { crewId: meetupId },
      body: { name: 'Crew A' },
    });

    await expectError((await createHiker()).saveMeetup(), 'conflict');
  });
});

describe('editing and canceling', () => {
  test('refuses an edit by another user', async ({ participant }) => {
    await expectError(participant.saveMeetup({ title: 'Changed' }), 'forbidden');
  });

  test('refuses a cancellation by another user', async ({ participant }) => {
    await expectError(participant.cancelMeetup(), 'forbidden');
  });

  test('pushes a new start to the hikers', async ({ host, participant }) => {
    await host.saveMeetup({ localStart: '2026-10-25T08:00' });

    expect(await listBodies(participant)).toContainEqual(
      expect.stringMatching(/moved to Sun, Oct 25, 8:00\sAM/),
    );
  });

  test('pushes a repeated edit once', async ({ host, applicant }) => {
    await host.saveMeetup({ meetingPoint: 'Bus stop' });
    await host.saveMeetup({ meetingPoint: 'Bus stop' });

    expect(await listBodies(applicant)).toEqual(['The host changed the details. Take a look.']);
  });

  test('allows an edit after the start', async ({ server, host }) => {
    server.clock.setTime(START_MS + HOUR_MS);

    expect(await host.saveMeetup({ capacity: 5 })).toMatchObject({ capacity: 5, revision: 1 });
  });

  test('pushes a repeated cancellation once', async ({ host, applicant }) => {
    await host.cancelMeetup();
    await host.cancelMeetup();

    expect(await listBodies(applicant)).toEqual([expect.stringContaining('was canceled')]);
  });

  test('refuses an edit of a canceled meetup', async ({ host }) => {
    await host.cancelMeetup();

    await expectError(host.saveMeetup({ title: 'Changed' }), 'gone');
  });
});

describe('requests', () => {
  test('pushes a repeated request to the host once, with a link', async ({
    host,
    applicant,
    meetupId,
  }) => {
    await applicant.sendRequest();

    expect(await host.listPushes()).toMatchObject([
      {
        title: 'Autumn ridge',
        body: 'Hiker C asked to join.',
        link: { type: 'meetup', id: meetupId },
      },
    ]);
  });

  test("names an untitled meetup in the recipient's language", async ({ host, createHiker }) => {
    await host.saveMeetup({ title: '' });
    const hiker = await createHiker({ lang: 'ko' });
    await hiker.sendRequest();

    await host.decideRequest(hiker, 'approved');

    expect(await hiker.listPushes()).toMatchObject([
      { title: '시험산', body: expect.stringContaining('10월 24일') },
    ]);
  });

  test('pushes a rejection', async ({ host, applicant }) => {
    await host.decideRequest(applicant, 'rejected');

    expect(await listBodies(applicant)).toEqual(['The host couldn’t include you this time.']);
  });

  test('pushes a withdrawal to the host', async ({ host, participant }) => {
    await participant.withdrawRequest();

    expect(await listBodies(host)).toContain('Hiker D is no longer coming.');
  });

  test('keeps a rejection after a withdrawal and a new request', async ({ host, applicant }) => {
    await host.decideRequest(applicant, 'rejected');

    await applicant.withdrawRequest();

    expect((await applicant.sendRequest()).role).toBe('rejected');
  });

  test('refuses a decision by another user', async ({ applicant }) => {
    await expectError(applicant.decideRequest(applicant, 'approved'), 'forbidden');
  });

  test('refuses to approve a withdrawn request', async ({ host, applicant }) => {
    await applicant.withdrawRequest();

    await expectError(host.decideRequest(applicant, 'approved'), 'notFound');
  });

  test('refuses a request after the start', async ({ server, visitor }) => {
    server.clock.setTime(START_MS);

    await expectError(visitor.sendRequest(), 'gone');
  });

  test('limits the rate of requests', async ({ visitor }) => {
    await Promise.all(Array.from({ length: JOIN_REQUEST_LIMIT.maxAttempts }, visitor.sendRequest));

    await expectError(visitor.sendRequest(), 'rateLimited');
  });

  test('announces a request on the channel', async ({ server, host, visitor, meetupId }) => {
    const socket = await openTestSocket(server, host.sessionToken);
    await socket.subscribe(meetupChannel, meetupId);

    await visitor.sendRequest();

    expect(await socket.waitForEvent()).toBe('changed');
  });
});

describe('capacity', () => {
  async function createApplicants(createHiker, count) {
    const hikers = await Promise.all(Array.from({ length: count }, () => createHiker()));
    await Promise.all(hikers.map((hiker) => hiker.sendRequest()));
    return hikers;
  }

  test('holds under concurrent approvals', async ({ host, createHiker }) => {
    const hikers = await createApplicants(createHiker, 15);

    const results = await Promise.allSettled(
      hikers.map((hiker) => host.decideRequest(hiker, 'approved')),
    );

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
      Array(12).fill('meetupFull'),
    );
    expect((await host.getMeetup()).participantCount).toBe(4);
  });

  test('holds when an edit lowers it during approvals', async ({ host, createHiker }) => {
    const hikers = await createApplicants(createHiker, 3);

    await Promise.allSettled([
      host.saveMeetup({ capacity: 2 }),
      ...hikers.map((hiker) => host.decideRequest(hiker, 'approved')),
    ]);

    const { participantCount, capacity } = await host.getMeetup();
    expect(participantCount).toBe(capacity);
  });

  test('cannot fall below the participant count', async ({ host, createHiker }) => {
    for (const hiker of await createApplicants(createHiker, 2))
      await host.decideRequest(hiker, 'approved');

    await expectError(host.saveMeetup({ capacity: 2 }), 'meetupFull');
  });

  test('refuses a request to a full meetup', async ({ host, applicant, visitor }) => {
    await host.saveMeetup({ capacity: 2 });
    await host.decideRequest(applicant, 'approved');

    await expectError(visitor.sendRequest(), 'meetupFull');
  });

  test('is freed by a withdrawal', async ({ host, participant, applicant }) => {
    await host.saveMeetup({ capacity: 2 });

    await participant.withdrawRequest();

    expect((await host.decideRequest(applicant, 'approved')).participantCount).toBe(2);
  });
});

describe('visibility', () => {
  test('shows names according to the role', async ({ host, participant, applicant }) => {
    const listNames = async (hiker) =>
      (await hiker.getMeetup()).requests.map(({ displayName }) => displayName).sort();

    expect(await listNames(host)).toEqual(['Hiker C', 'Hiker D']);
    expect(await listNames(participant)).toEqual(['Hiker D']);
    expect(await listNames(applicant)).toEqual([]);
  });

  test('hides a past meetup from another user', async ({ server, visitor }) => {
    server.clock.setTime(START_MS + DAY_MS);

    await expectError(visitor.getMeetup(), 'notFound');
  });
});

describe('lists', () => {
  test('pages through meetups with equal dates', async ({ host }) => {
    await Promise.all(Array.from({ length: MEETUP_PAGE_SIZE + 1 }, () => host.createOtherMeetup()));

    const firstPage = await host.listMeetups({ scope: 'upcoming' });
    const { date: afterDate, id: afterId } = firstPage.meetups.at(-1);
    const lastPage = await host.listMeetups({ scope: 'upcoming', afterDate, afterId });

    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
    expect(new Set([...firstPage.meetups, ...lastPage.meetups].map(({ id }) => id)).size).toBe(
      MEETUP_PAGE_SIZE + 2,
    );
  });

  test('omits a canceled meetup from the upcoming ones', async ({ host }) => {
    await host.cancelMeetup();

    expect(await listTitles(host, { scope: 'upcoming' })).toEqual([]);
  });

  test.for([
    ['a mountain', { mountainId: 'pacific-mountain' }, ['Island peak']],
    ['a position 89 km away', { lat: 36.86, lon: 126.98 }, ['Autumn ridge']],
    ['a position 113 km away', { lat: 36.94, lon: 127.88 }, []],
    ['a position across the antimeridian', { lat: -16.8, lon: 179.9 }, ['Island peak']],
  ])('filters by %s', async ([, filter, expectedTitles], { host }) => {
    await host.createOtherMeetup({
      mountainId: 'pacific-mountain',
      trailId: null,
      title: 'Island peak',
    });

    expect(await listTitles(host, { scope: 'upcoming', ...filter })).toEqual(expectedTitles);
  });

  test('lists as mine only what the user hosts or requested', async ({ host, applicant }) => {
    await host.createOtherMeetup({ title: 'Unrelated' });
    await applicant.createOtherMeetup({ title: 'Hosted', localStart: '2026-10-20T09:00' });

    expect(await listTitles(applicant, { scope: 'mine' })).toEqual(['Hosted', 'Autumn ridge']);
  });

  test('lists past meetups newest first', async ({ server, participant }) => {
    await participant.createOtherMeetup({ title: 'Earlier', localStart: '2026-10-20T09:00' });
    server.clock.setTime(START_MS + DAY_MS);

    expect(await listTitles(participant, { scope: 'past' })).toEqual(['Autumn ridge', 'Earlier']);
  });
});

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

  test('returns the same crew on a repeat', async ({ server, host }) => {
    const { crewId } = await startCrewOnTheDay(server, host);

    expect((await host.startCrew()).crewId).toBe(crewId);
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

    expect(await listTitles(visitor, { scope: 'upcoming' })).toEqual([]);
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

  test('frees the spot of a participant', async ({ server, host, participant }) => {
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

import { createCrewEndpoint } from '@hiking/api/crews';
import { MEETUP_PAGE_SIZE, meetupChannel } from '@hiking/api/meetups';
import { DAY_MS, HOUR_MS } from '@hiking/domain/time';
import { describe, expect } from 'vitest';
import { JOIN_REQUEST_LIMIT } from '../src/features/meetups/request-service';
import { expectError, test } from './support/meetup-fixtures';
import { START_MS } from './support/meetup-hiker';
import { openTestSocket } from './support/test-socket';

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

    expect(await participant.listPushBodies()).toContainEqual(
      expect.stringMatching(/moved to Sun, Oct 25, 8:00\sAM/),
    );
  });

  test('pushes a repeated edit once', async ({ host, applicant }) => {
    await host.saveMeetup({ meetingPoint: 'Bus stop' });
    await host.saveMeetup({ meetingPoint: 'Bus stop' });

    expect(await applicant.listPushBodies()).toEqual([
      'The host changed the details. Take a look.',
    ]);
  });

  test('allows an edit after the start', async ({ server, host }) => {
    server.clock.setTime(START_MS + HOUR_MS);

    expect(await host.saveMeetup({ capacity: 5 })).toMatchObject({ capacity: 5, revision: 1 });
  });

  test('pushes a repeated cancellation once', async ({ host, applicant }) => {
    await host.cancelMeetup();
    await host.cancelMeetup();

    expect(await applicant.listPushBodies()).toEqual([expect.stringContaining('was canceled')]);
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

    expect(await applicant.listPushBodies()).toEqual(['The host couldn’t include you this time.']);
  });

  test('pushes a withdrawal to the host', async ({ host, participant }) => {
    await participant.withdrawRequest();

    expect(await host.listPushBodies()).toContain('Hiker D is no longer coming.');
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
    for (const hiker of await createApplicants(createHiker, 2)) {
      await host.decideRequest(hiker, 'approved');
    }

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

    expect(await host.listTitles({ scope: 'upcoming' })).toEqual([]);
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

    expect(await host.listTitles({ scope: 'upcoming', ...filter })).toEqual(expectedTitles);
  });

  test('lists as mine only what the user hosts or requested', async ({ host, applicant }) => {
    await host.createOtherMeetup({ title: 'Unrelated' });
    await applicant.createOtherMeetup({ title: 'Hosted', localStart: '2026-10-20T09:00' });

    expect(await applicant.listTitles({ scope: 'mine' })).toEqual(['Hosted', 'Autumn ridge']);
  });

  test('lists past meetups newest first', async ({ server, participant }) => {
    await participant.createOtherMeetup({ title: 'Earlier', localStart: '2026-10-20T09:00' });
    server.clock.setTime(START_MS + DAY_MS);

    expect(await participant.listTitles({ scope: 'past' })).toEqual(['Autumn ridge', 'Earlier']);
  });
});

import { setUserBlockEndpoint, reportContentEndpoint } from '@hiking/api/moderation';
import { getRankingEndpoint, MAX_RANKING_ENTRY_COUNT } from '@hiking/api/rankings';
import { deleteAccountEndpoint, updateProfileEndpoint } from '@hiking/api/users';
import fc from 'fast-check';
import { expect } from 'vitest';
import { listReports, setSuspension } from '../src/features/moderation/repository';
import { countHigherScores, replaceScores } from '../src/features/rankings/repository';
import { test as serverTest } from './support/fixtures';

const KEY = { periodKey: 'allTime', metric: 'distance' };

const test = serverTest.extend({
  async server({ sharedServer }, use) {
    await use(sharedServer);
    await sharedServer.database.deleteFrom('rankingScores').execute();
  },
});

function setScore({ database }, { user }, score) {
  return database
    .transaction()
    .execute((transaction) => replaceScores(transaction, user.id, [{ ...KEY, score }]));
}

/** The hikers are named Hiker 0, Hiker 1 and so on. */
function createHikers(server, scores, profile = {}) {
  return Promise.all(
    scores.map(async (score, index) => {
      const hiker = await server.signIn({
        displayName: `Hiker ${index}`,
        isRankingVisible: true,
        ...profile,
      });
      await setScore(server, hiker, score);
      return hiker;
    }),
  );
}

function getRanking({ api }) {
  return api.request(getRankingEndpoint, { query: { period: 'allTime', metric: 'distance' } });
}

async function listNames(hiker) {
  return (await getRanking(hiker)).entries.map(({ displayName }) => displayName);
}

function setVisibility({ api }, isRankingVisible) {
  return api.request(updateProfileEndpoint, { body: { isRankingVisible } });
}

test('gives equal scores one position', async ({ server }) => {
  const [hiker] = await createHikers(server, [200, 300, 200, 100]);

  const { entries, own } = await getRanking(hiker);

  expect(entries.map(({ position }) => position)).toEqual([1, 2, 2, 4]);
  expect(own.position).toBe(2);
});

test('hides a hiker who has not opted in from another user', async ({ server }) => {
  await createHikers(server, [900], { isRankingVisible: false });
  const [viewer] = await createHikers(server, [100]);

  expect(await getRanking(viewer)).toMatchObject({
    entries: [{ userId: viewer.user.id }],
    hikerCount: 1,
    own: { position: 1 },
  });
});

test('tells a hiker who has not opted in the position that they would have', async ({ server }) => {
  await createHikers(server, [300, 100]);
  const [hiker] = await createHikers(server, [200], { isRankingVisible: false });

  expect((await getRanking(hiker)).own).toEqual({ position: 2, score: 200, isVisible: false });
});

test.for([true, false])('applies isRankingVisible %s at once', async (isVisible, { server }) => {
  const [hiker] = await createHikers(server, [100], { isRankingVisible: !isVisible });

  await setVisibility(hiker, isVisible);

  expect(await listNames(hiker)).toEqual(isVisible ? ['Hiker 0'] : []);
});

test('gives the own position below the listed entries', async ({ server }) => {
  const scores = Array.from(
    { length: MAX_RANKING_ENTRY_COUNT + 2 },
    (_, index) => (index + 1) * 100,
  );
  const [lastHiker] = await createHikers(server, scores);

  const { entries, own } = await getRanking(lastHiker);

  expect(entries).toHaveLength(MAX_RANKING_ENTRY_COUNT);
  expect(own.position).toBe(scores.length);
});

test('counts exactly after concurrent changes of scores and visibility', async ({ server }) => {
  const hikers = await createHikers(server, [1, 1, 1, 1]);
  const scoreArbitrary = fc.oneof(
    ...[600, 70_000, 2 ** 31 - 1].map((max) => fc.integer({ min: 1, max })),
  );
  const changeArbitrary = fc.record({ score: scoreArbitrary, isVisible: fc.boolean() });

  await fc.assert(
    fc.asyncProperty(fc.tuple(...hikers.map(() => changeArbitrary)), async (changes) => {
      await Promise.all(
        changes.flatMap(({ score, isVisible }, index) => [
          setScore(server, hikers[index], score),
          setVisibility(hikers[index], isVisible),
        ]),
      );

      for (const threshold of changes.flatMap(({ score }) => [score, score - 1])) {
        const higherChanges = changes.filter(
          ({ score, isVisible }) => isVisible && score > threshold,
        );
        expect(await countHigherScores(server.database, KEY, threshold)).toBe(higherChanges.length);
      }
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('hides a blocked hiker and their blocker from each other', async ({ server }) => {
  const [blocker, blockedHiker] = await createHikers(server, [100, 200]);

  await blocker.api.request(setUserBlockEndpoint, {
    params: { userId: blockedHiker.user.id },
    body: { isBlocked: true },
  });

  expect([await listNames(blocker), await listNames(blockedHiker)]).toEqual([
    ['Hiker 0'],
    ['Hiker 1'],
  ]);
});

test('removes a reported entry when the operator decides so', async ({ server }) => {
  const [reporter, { user }] = await createHikers(server, [100, 200]);
  await reporter.api.request(reportContentEndpoint, {
    body: { contentType: 'rankingEntry', contentId: user.id, reason: 'spam' },
  });
  const [report] = await listReports(server.database);

  await server.services.moderation.resolveReport(report.id, 'remove');

  expect(await listNames(reporter)).toEqual(['Hiker 0']);
});

test('does not list a suspended hiker', async ({ server }) => {
  const [viewer, { user }] = await createHikers(server, [100, 200]);
  await server.services.moderation.acceptTerms(user.id);

  await setSuspension(server.database, user.id, true);

  expect(await listNames(viewer)).toEqual(['Hiker 0']);
});

test('drops a hiker as soon as they request account deletion', async ({ server }) => {
  const [viewer, leader] = await createHikers(server, [100, 200]);

  await leader.api.request(deleteAccountEndpoint);

  expect(await getRanking(viewer)).toMatchObject({ hikerCount: 1, own: { position: 1 } });
});

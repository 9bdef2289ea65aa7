import { rename } from 'node:fs/promises';
import { getMissionsEndpoint } from '@hiking/api/missions';
import { getRankingEndpoint } from '@hiking/api/rankings';
import { deleteRecordEndpoint, updateRecordEndpoint } from '@hiking/api/records';
import { offsetPosition } from '@hiking/domain/geo';
import { buildMountain, buildTrail } from '@hiking/domain/test/catalog';
import {
  buildPolyline,
  buildTrackPoints,
  TRACK_ORIGIN,
  TRACK_STARTED_AT,
} from '@hiking/domain/test/track-builder';
import { DAY_MS } from '@hiking/domain/time';
import { describe, expect, onTestFinished } from 'vitest';
import { MAX_BATCH_SIZE } from '../src/features/missions/hike-measurer';
import { findRecord } from '../src/features/records/repository';
import { test as serverTest } from './support/fixtures';
import { insertCatalog } from './support/insert-catalog';
import { createTestServer } from './support/test-server';
import { uploadRecord } from './support/upload-record';

const WALK = { durationSec: 1200, speedMps: 1 };
const RIDE = { durationSec: 200, speedMps: 10 };
const ON_FOOT_RANGE = { startedAt: TRACK_STARTED_AT, endedAt: TRACK_STARTED_AT + DAY_MS };

/** WALK reaches the summit, and covers the first half of the section. */
const MOUNTAIN = buildMountain({ ...offsetPosition(TRACK_ORIGIN, 0, 1200), tags: ['top100'] });
const SECTION = buildTrail({
  forestTrailId: 'forest',
  polyline: buildPolyline([
    [0, 0],
    [0, 2400],
  ]),
});
const CATALOG = { mountains: [MOUNTAIN], trails: [SECTION] };

function buildPoints({ legs = [WALK], dayOffset = 0, origin = TRACK_ORIGIN } = {}) {
  return buildTrackPoints(legs, {
    origin,
    intervalSec: 10,
    startedAt: TRACK_STARTED_AT + dayOffset * DAY_MS,
  });
}

async function signInHiker(server) {
  const { api, user } = await server.signIn();
  async function requestAfterJobs(endpoint, input) {
    await server.runPendingJobs();
    return api.request(endpoint, input);
  }
  const getOverview = () => requestAfterJobs(getMissionsEndpoint);
  return {
    api,
    user,
    getOverview,
    getMission: async (missionId) =>
      (await getOverview()).missions.find(({ id }) => id === missionId),
    getRankedDistanceM: async (period = 'thisMonth') =>
      (await requestAfterJobs(getRankingEndpoint, { query: { period, metric: 'distance' } })).own
        ?.score,
    uploadHike: (points = buildPoints(), input = {}) => uploadRecord(server, api, points, input),
    deleteHike: (recordId) => api.request(deleteRecordEndpoint, { params: { recordId } }),
    recalculateHike: async (recordId) =>
      server.services.records.recalculateRecord(
        await findRecord(server.database, user.id, recordId),
      ),
  };
}

async function replaceCatalog({ database }, changes) {
  await insertCatalog(database, { ...CATALOG, ...changes });
  onTestFinished(() => insertCatalog(database, CATALOG));
}

const test = serverTest.extend({
  catalogServer: [
    async ({ fileServer }, use) => {
      await insertCatalog(fileServer.database, CATALOG);
      await use(fileServer);
    },
    { scope: 'file' },
  ],
  hiker: async ({ catalogServer }, use) => use(await signInHiker(catalogServer)),
});

describe('progress', () => {
  test('derives summits, countries and sections from an imported track', async ({ hiker }) => {
    const recordId = await hiker.uploadHike(buildPoints(), { source: 'imported' });

    expect(await hiker.getOverview()).toMatchObject({
      summits: [{ mountainId: MOUNTAIN.id, recordId }],
      countries: [{ countryCode: 'KR', names: { en: 'South Korea', ko: '대한민국' } }],
      sections: [{ trailId: SECTION.id, share: expect.closeTo(0.5, 1) }],
      isUpdating: false,
    });
  });

  test('reports an update until the job has run', async ({ hiker }) => {
    await hiker.uploadHike();

    expect((await hiker.api.request(getMissionsEndpoint)).isUpdating).toBe(true);
  });

  test('returns nothing of another user', async ({ hiker, catalogServer }) => {
    await hiker.uploadHike();

    const { missions, summits } = await (await signInHiker(catalogServer)).getOverview();

    expect([...summits, ...missions.filter(({ value }) => value > 0)]).toEqual([]);
  });

  test('ignores a route', async ({ hiker }) => {
    await hiker.uploadHike(
      buildPoints().map((point) => ({ ...point, t: null })),
      { source: 'imported' },
    );

    expect((await hiker.getMission('distance-green')).value).toBe(0);
  });

  test('counts a hike that was recorded and also imported once', async ({ hiker }) => {
    await hiker.uploadHike();
    await hiker.uploadHike(buildPoints().slice(1), { source: 'imported' });

    expect((await hiker.getMission('distance-green')).value).toBeCloseTo(1200, -2);
  });

  test('completes a section over two hikes', async ({ hiker }) => {
    await hiker.uploadHike(buildPoints({ dayOffset: -1 }));
    const recordId = await hiker.uploadHike(buildPoints({ origin: MOUNTAIN }));

    expect(await hiker.getMission('forestTrail-green')).toMatchObject({ value: 1, recordId });
  });

  test('measures old tracks against a section added later', async ({ hiker, catalogServer }) => {
    await hiker.uploadHike();
    await hiker.getOverview();
    const polyline = buildPolyline([
      [0, 0],
      [0, 1000],
    ]);
    await replaceCatalog(catalogServer, {
      trails: [SECTION, { ...SECTION, id: 'overlapping', polyline }],
    });

    await hiker.api.request(getMissionsEndpoint);

    expect((await hiker.getMission('forestTrail-green')).value).toBe(1);
  });

  test('counts more concurrent uploads than one batch holds, under concurrent jobs', async ({
    hiker,
    catalogServer,
  }) => {
    const hikeCount = MAX_BATCH_SIZE + 2;
    const runJob = () =>
      catalogServer.services.missionUpdater.jobHandler.runJob({ userId: hiker.user.id });

    await Promise.all(
      Array.from({ length: hikeCount }, (_, index) =>
        hiker.uploadHike(buildPoints({ dayOffset: -index - 1 })),
      ),
    );
    await Promise.all([runJob(), runJob(), hiker.uploadHike()]);

    expect((await hiker.getMission('distance-green')).value).toBeCloseTo(
      (hikeCount + 1) * 1200,
      -3,
    );
  });

  test('counts the other hikes while a track is unreadable, and that one on a retry', async ({
    hiker,
    catalogServer,
  }) => {
    const recordId = await hiker.uploadHike(buildPoints({ dayOffset: -1 }));
    await hiker.uploadHike();
    const { filePath } = await catalogServer.services.mediaStore.getMedia(hiker.user.id, recordId);

    await rename(filePath, `${filePath}.moved`);
    expect((await hiker.getMission('distance-green')).value).toBeCloseTo(1200, -2);

    await rename(`${filePath}.moved`, filePath);
    expect((await hiker.getMission('distance-green')).value).toBeCloseTo(2400, -2);
  });
});

describe('badges', () => {
  test('awards a badge to the hike that reaches its target', async ({ hiker }) => {
    const recordId = await hiker.uploadHike();

    expect(await hiker.getMission('summit-green')).toMatchObject({
      value: 1,
      badgeAt: TRACK_STARTED_AT,
      recordId,
    });
  });

  test('removes a badge with the only hike that supports it', async ({ hiker }) => {
    const recordId = await hiker.uploadHike();
    await hiker.getOverview();

    await hiker.deleteHike(recordId);

    expect(await hiker.getMission('summit-green')).toMatchObject({ value: 0, badgeAt: null });
  });

  test('removes a badge with the on-foot mark that supports it', async ({ hiker }) => {
    const points = buildPoints({ legs: [WALK, { ...RIDE, durationSec: 1000 }] });
    const recordId = await hiker.uploadHike(points, { onFootRanges: [ON_FOOT_RANGE] });
    expect(await hiker.getMission('distance-green')).toMatchObject({ recordId });

    await hiker.api.request(updateRecordEndpoint, {
      params: { recordId },
      body: { onFootRanges: [] },
    });

    expect((await hiker.getMission('distance-green')).badgeAt).toBeNull();
  });

  test('keeps a badge after a recalculation, even with an unrelated deletion', async ({
    hiker,
    catalogServer,
  }) => {
    const recordId = await hiker.uploadHike();
    const otherId = await hiker.uploadHike(
      buildPoints({ legs: [{ ...WALK, bearingDeg: 180 }], dayOffset: -1 }),
    );
    await hiker.getOverview();
    const movedMountain = { ...MOUNTAIN, ...offsetPosition(MOUNTAIN, 1000, 0) };
    await replaceCatalog(catalogServer, { mountains: [movedMountain] });

    await hiker.recalculateHike(recordId);
    await hiker.deleteHike(otherId);

    expect(await hiker.getMission('summit-green')).toMatchObject({
      value: 0,
      badgeAt: TRACK_STARTED_AT,
    });
  });
});

describe('ranked figures', () => {
  test('leaves out an imported record', async ({ hiker }) => {
    await hiker.uploadHike(buildPoints(), { source: 'imported' });

    expect(await hiker.getRankedDistanceM()).toBeUndefined();
  });

  test('leaves out a part marked as on foot, which missions count', async ({ hiker }) => {
    const recordId = await hiker.uploadHike(buildPoints({ legs: [WALK, RIDE] }));
    await hiker.getOverview();

    await hiker.api.request(updateRecordEndpoint, {
      params: { recordId },
      body: { onFootRanges: [ON_FOOT_RANGE] },
    });

    expect((await hiker.getMission('distance-green')).value).toBeCloseTo(3200, -2);
    expect(await hiker.getRankedDistanceM()).toBeCloseTo(1200, -2);
  });

  test('drops a deleted record', async ({ hiker }) => {
    const recordId = await hiker.uploadHike();
    await hiker.getOverview();

    await hiker.deleteHike(recordId);

    expect(await hiker.getRankedDistanceM('allTime')).toBeUndefined();
  });

  test('keeps a record dated in the future in the month of its upload', async ({
    hiker,
    catalogServer: { clock },
  }) => {
    const recordId = await hiker.uploadHike(buildPoints({ dayOffset: 18 }));
    await hiker.getOverview();
    clock.advanceTime(20 * DAY_MS);
    onTestFinished(() => clock.setTime(TRACK_STARTED_AT));

    await hiker.recalculateHike(recordId);

    expect(await hiker.getRankedDistanceM('thisMonth')).toBeUndefined();
    expect(await hiker.getRankedDistanceM('lastMonth')).toBeCloseTo(1200, -2);
  });
});

test('updates missions with a single database connection', async () => {
  const server = await createTestServer({ poolSize: 1 });
  onTestFinished(server.close);
  const hiker = await signInHiker(server);

  await hiker.uploadHike();

  expect(await hiker.getRankedDistanceM()).toBeGreaterThan(0);
});

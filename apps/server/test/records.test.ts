import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { getMediaEndpoint } from '@hiking/api/media';
import {
  deleteRecordEndpoint,
  listRecordChangesEndpoint,
  listRecordIdsEndpoint,
  saveRecordEndpoint,
  updateRecordEndpoint,
} from '@hiking/api/records';
import { computeIdChecksum, encodeTrackFile } from '@hiking/domain/record';
import { buildMountain, buildTrail } from '@hiking/domain/test/catalog';
import { addNoise, buildTrackPoints, TRACK_STARTED_AT } from '@hiking/domain/test/track-builder';
import { analyzeTrack } from '@hiking/domain/track';
import { expect } from 'vitest';
import { findTrail } from '../src/features/catalog/repository';
import { MAX_CHANGES_PER_PAGE } from '../src/features/records/change-repository';
import { recalculateRecordsJob } from '../src/features/records/recalculation-job';
import { findRecord } from '../src/features/records/repository';
import { enqueueJob } from '../src/jobs/job';
import { test as serverTest } from './support/fixtures';
import { insertCatalog } from './support/insert-catalog';
import { uploadMedia } from './support/upload-media';

const WALK = { durationSec: 600, speedMps: 1, climbM: 100 };
const POINTS = addNoise(buildTrackPoints([WALK], { intervalSec: 5 }), {
  seed: 1,
  horizontalM: 3,
  verticalM: 4,
});
const INPUT = {
  title: 'Ridge walk',
  onFootRanges: [],
  source: 'recorded',
  trailId: null,
  startedAt: TRACK_STARTED_AT,
  endedAt: POINTS.at(-1).t,
  timeZone: 'Asia/Seoul',
  createdAt: TRACK_STARTED_AT,
};

async function signInHiker(server) {
  const { api, user } = await server.signIn();
  const uploadTrack = async (points = POINTS) =>
    uploadMedia(server, api, await encodeTrackFile(points));
  const saveRecord = (recordId, input = {}) =>
    api.request(saveRecordEndpoint, { params: { recordId }, body: { ...INPUT, ...input } });
  return {
    api,
    user,
    uploadTrack,
    saveRecord,
    updateRecord: (recordId, body) =>
      api.request(updateRecordEndpoint, { params: { recordId }, body }),
    deleteRecord: (recordId) => api.request(deleteRecordEndpoint, { params: { recordId } }),
    listChanges: (cursor = 0) => api.request(listRecordChangesEndpoint, { query: { cursor } }),
    listIds: (knownIds) =>
      api.request(listRecordIdsEndpoint, { query: { checksum: computeIdChecksum(knownIds) } }),
    getTrack: (mediaId) => api.request(getMediaEndpoint, { params: { mediaId } }),
    async createRecord(input = {}, points = POINTS) {
      const recordId = await uploadTrack(points);
      await saveRecord(recordId, input);
      return recordId;
    },
  };
}

const test = serverTest.extend({
  hiker: async ({ sharedServer }, use) => use(await signInHiker(sharedServer)),
  trail: [
    async ({ fileServer }, use) => {
      const { lat, lon } = POINTS.at(-1);
      const trail = buildTrail({ distanceM: 600 });
      await insertCatalog(fileServer.database, {
        mountains: [buildMountain({ lat, lon })],
        trails: [trail],
      });
      await use(trail);
    },
    { scope: 'file' },
  ],
});

test('derives the figures and summits from the track, ignoring those in the request', async ({
  hiker,
  trail,
}) => {
  await hiker.createRecord({ distanceM: 99_000, summitIds: ['everest'] });

  expect((await hiker.listChanges()).records).toMatchObject([
    {
      ...INPUT,
      ...analyzeTrack(POINTS).stats,
      summitIds: [trail.mountainId],
      startDate: '2026-10-17',
    },
  ]);
});

test('stores an import without times as a route', async ({ hiker }) => {
  await hiker.createRecord(
    { source: 'imported' },
    POINTS.map((point) => ({ ...point, t: null })),
  );

  expect((await hiker.listChanges()).records).toMatchObject([
    { startedAt: null, startDate: null, summitIds: [] },
  ]);
});

test('accepts a time zone that the server does not support', async ({ hiker }) => {
  await hiker.createRecord({ timeZone: 'Asia/Nowhere' });

  expect((await hiker.listChanges()).records).toMatchObject([{ timeZone: 'Asia/Seoul' }]);
});

test('stores one record for concurrent and repeated requests', async ({ hiker }) => {
  const recordId = await hiker.uploadTrack();
  const saveImport = () => hiker.saveRecord(recordId, { source: 'imported' });

  await Promise.all([saveImport(), saveImport()]);
  await saveImport();

  expect((await hiker.listChanges()).records).toHaveLength(1);
});

test('replaces an import that another phone already stored with a tombstone', async ({ hiker }) => {
  const firstId = await hiker.createRecord({ source: 'imported' });
  const secondId = await hiker.uploadTrack();

  await expect(hiker.saveRecord(secondId, { source: 'imported' })).rejects.toMatchObject({
    code: 'gone',
  });

  expect(await hiker.listChanges()).toMatchObject({
    records: [{ id: firstId }],
    deletedRecordIds: [secondId],
  });
});

test('refuses a record whose track was not uploaded', async ({ hiker }) => {
  await expect(hiker.saveRecord(randomUUID())).rejects.toMatchObject({ code: 'notFound' });
});

test('refuses a file that is not a track', async ({ hiker, sharedServer }) => {
  const recordId = await uploadMedia(sharedServer, hiker.api, Buffer.from('not gzip'));

  await expect(hiker.saveRecord(recordId)).rejects.toMatchObject({ code: 'invalidRequest' });
});

test('refuses a track whose times cannot be listed', async ({ hiker }) => {
  const points = buildTrackPoints([WALK], { startedAt: Date.UTC(10_500, 0, 1) });

  await expect(hiker.createRecord({ source: 'imported' }, points)).rejects.toMatchObject({
    code: 'invalidRequest',
  });
});

test('lists only the changes after the cursor', async ({ hiker }) => {
  const recordId = await hiker.createRecord();
  await hiker.createRecord();
  const { cursor } = await hiker.listChanges();

  await hiker.updateRecord(recordId, { title: "'; --" });

  expect((await hiker.listChanges(cursor)).records).toMatchObject([
    { id: recordId, title: "'; --" },
  ]);
});

test('lists a new change to a cursor from before a database restore', async ({
  hiker,
  sharedServer,
}) => {
  await hiker.createRecord();
  const { cursor } = await hiker.listChanges();
  for (const tableName of ['records', 'recordCursors']) {
    await sharedServer.database.deleteFrom(tableName).where('userId', '=', hiker.user.id).execute();
  }

  const recordId = await hiker.createRecord();

  expect((await hiker.listChanges(cursor)).records).toMatchObject([{ id: recordId }]);
});

test('lists no ids when their checksum matches', async ({ hiker }) => {
  const recordIds = [await hiker.createRecord(), await hiker.createRecord()];

  expect(await hiker.listIds(recordIds.reverse())).toEqual({ recordIds: null });
});

test("lists only the user's own ids when their checksum differs", async ({
  hiker,
  sharedServer,
}) => {
  const recordId = await hiker.createRecord();
  const otherId = await (await signInHiker(sharedServer)).createRecord();

  expect(await hiker.listIds([otherId])).toEqual({ recordIds: [recordId] });
});

test('continues a full page on the next one', async ({ hiker, sharedServer }) => {
  for (let count = 0; count < MAX_CHANGES_PER_PAGE; count++) {
    await sharedServer.services.records.deleteRecord(hiker.user.id, randomUUID());
  }
  const recordId = await hiker.createRecord();

  const firstPage = await hiker.listChanges();

  expect(firstPage).toMatchObject({ records: [], hasMore: true });
  expect(await hiker.listChanges(firstPage.cursor)).toMatchObject({
    records: [{ id: recordId }],
    deletedRecordIds: [],
    hasMore: false,
  });
});

test('a deletion leaves a tombstone and removes the track', async ({ hiker }) => {
  const recordId = await hiker.createRecord();

  await hiker.deleteRecord(recordId);

  expect(await hiker.listChanges()).toMatchObject({ records: [], deletedRecordIds: [recordId] });
  await expect(hiker.getTrack(recordId)).rejects.toMatchObject({ code: 'notFound' });
});

test('a deletion with the id of a photo keeps the photo', async ({ hiker, sharedServer }) => {
  const mediaId = await uploadMedia(sharedServer, hiker.api, Buffer.from('JPEG'), 'image/jpeg');

  await hiker.deleteRecord(mediaId);

  expect(await hiker.api.request(getMediaEndpoint, { params: { mediaId } })).toMatchObject({
    contentType: 'image/jpeg',
  });
});

test('a deletion overrides writes that arrive after it', async ({ hiker }) => {
  const recordId = await hiker.uploadTrack();

  await hiker.deleteRecord(recordId);

  await expect(hiker.saveRecord(recordId)).rejects.toMatchObject({ code: 'gone' });
  await expect(hiker.updateRecord(recordId, { title: 'Renamed' })).rejects.toMatchObject({
    code: 'gone',
  });
});

test('another user cannot list, replace, rename or delete a record', async ({
  hiker,
  sharedServer,
}) => {
  const recordId = await hiker.createRecord();
  const otherHiker = await signInHiker(sharedServer);

  expect((await otherHiker.listChanges()).records).toEqual([]);
  await expect(otherHiker.saveRecord(recordId)).rejects.toMatchObject({ code: 'notFound' });
  await expect(otherHiker.updateRecord(recordId, { title: 'Renamed' })).rejects.toMatchObject({
    code: 'notFound',
  });
  await otherHiker.deleteRecord(recordId);

  expect(await hiker.listChanges()).toMatchObject({
    records: [{ title: INPUT.title }],
    deletedRecordIds: [],
  });
  expect(await hiker.getTrack(recordId)).toMatchObject({ contentType: 'application/gzip' });
});

test('counts a part marked as on foot, except in the ranked figures', async ({
  hiker,
  sharedServer,
}) => {
  const points = buildTrackPoints([WALK, { durationSec: 200, speedMps: 4 }, WALK], {
    intervalSec: 5,
  });
  const { stats, excludedParts } = analyzeTrack(points);
  const recordId = await hiker.createRecord({}, points);

  await hiker.updateRecord(recordId, { onFootRanges: excludedParts });

  const record = await findRecord(sharedServer.database, hiker.user.id, recordId);
  expect(record.distanceM).toBeCloseTo(2000, -2);
  expect(record.rankedDistanceM).toBe(stats.distanceM);
});

test('counts only recorded, completed and undeleted hikes towards popularity', async ({
  hiker,
  sharedServer,
  trail,
}) => {
  const input = { trailId: trail.id };

  await hiker.createRecord({ ...input, source: 'imported' });
  await hiker.createRecord(input);
  await hiker.createRecord(input, POINTS.slice(0, 10));
  await hiker.deleteRecord(await hiker.createRecord(input));

  expect((await findTrail(sharedServer.database, trail.id)).popularity).toBe(1);
});

test('recalculates records of an older rule version, skipping one whose track is lost', async ({
  hiker,
  sharedServer,
}) => {
  const { database, services } = sharedServer;
  await hiker.createRecord();
  const lostTrack = await services.mediaStore.getMedia(hiker.user.id, await hiker.createRecord());
  await rm(lostTrack.filePath);
  const { records, cursor } = await hiker.listChanges();
  await database
    .updateTable('records')
    .set({ ruleVersion: 0, distanceM: 1 })
    .where('userId', '=', hiker.user.id)
    .execute();

  await enqueueJob(database, recalculateRecordsJob, {});
  await sharedServer.runPendingJobs();

  expect((await hiker.listChanges(cursor)).records).toEqual([records[0]]);
});

test.for([{ isRetired: true }, { summitSupported: false }])(
  'keeps a reached summit in a recalculation after a catalog import sets %o',
  async (change, { server }) => {
    const { database, services } = server;
    const hiker = await signInHiker(server);
    const { lat, lon } = POINTS.at(-1);
    const summit = buildMountain({ lat, lon });
    await insertCatalog(database, { mountains: [summit] });
    const recordId = await hiker.createRecord();
    await database.updateTable('mountains').set(change).execute();

    await services.records.recalculateRecord(await findRecord(database, hiker.user.id, recordId));

    expect((await hiker.listChanges()).records).toMatchObject([{ summitIds: [summit.id] }]);
  },
);

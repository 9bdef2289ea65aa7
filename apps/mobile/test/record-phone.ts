import { createUploadEndpoint } from '@hiking/api/media';
import {
  deleteRecordEndpoint,
  listRecordChangesEndpoint,
  saveRecordEndpoint,
  updateRecordEndpoint,
} from '@hiking/api/records';
import { encodeCatalogBundle } from '@hiking/domain/catalog';
import { writeGpx } from '@hiking/domain/gpx';
import { encodeLocalityTable } from '@hiking/domain/locality';
import { buildEncodedMountainIndex, buildMountain } from '@hiking/domain/test/catalog';
import { buildTrackPoints, TRACK_STARTED_AT } from '@hiking/domain/test/track-builder';
import { createAppRuntime } from '../src/runtime/app-runtime';
import { addCleanup } from './cleanup';
import { buildPickedDocument } from './fakes';
import { FakeApiServer } from './fakes/api-server';
import { createTestServices } from './test-services';
import { storeSession } from './test-session';

/** 600 m due north to SUMMIT, from 09:00 KST on 17 October 2026. */
export const SUMMIT_POINTS = buildTrackPoints([{ durationSec: 600, speedMps: 1, climbM: 100 }], {
  intervalSec: 10,
});
export const SUMMIT = buildMountain({
  lat: SUMMIT_POINTS.at(-1).lat,
  lon: SUMMIT_POINTS.at(-1).lon,
  names: { ko: '시험산' },
});
export const LOCALITY = { name: 'Test Town', names: {}, countryCode: 'KR', lat: 37.7, lon: 127.05 };

export async function buildGpxFile(points = SUMMIT_POINTS, title = 'Ridge walk') {
  return buildPickedDocument(`${title}.gpx`, await writeGpx({ title, points }));
}

/** Returns services whose server accepts every record write, and is unreachable until `connect`. */
export function createRecordTestServices() {
  const server = new FakeApiServer();
  server.isReachable = false;
  server.setHandler(createUploadEndpoint, () => ({ uploadPath: null }));
  server.setHandler(listRecordChangesEndpoint, () => buildChanges());
  for (const endpoint of [saveRecordEndpoint, updateRecordEndpoint, deleteRecordEndpoint]) {
    server.setHandler(endpoint, () => undefined);
  }
  return createTestServices({
    server,
    fetch: server.fetch,
    loadCatalogBundle: () => encodeCatalogBundle(buildEncodedMountainIndex([SUMMIT]), [], []),
    loadLocalityTable: async () => encodeLocalityTable([LOCALITY]),
  });
}

export function buildChanges(overrides = {}) {
  return { records: [], deletedRecordIds: [], cursor: 1, hasMore: false, ...overrides };
}

/** Starts the app's runtime without a screen. */
export async function launchRecordPhone(services = createRecordTestServices(), session = {}) {
  await storeSession(services, session);
  const runtime = await createAppRuntime(services);
  addCleanup(runtime.stop);
  const { database, outbox, records } = runtime.accountStore.getState().account;
  const { gpxImporter } = records;

  async function importFiles(files) {
    await gpxImporter.importFiles(files);
    return gpxImporter.store.getState().results;
  }

  return {
    ...records,
    services,
    server: services.server,
    runtime,
    database,
    outbox,
    importFiles,
    async importTrack(points, title) {
      const [result] = await importFiles([await buildGpxFile(points, title)]);
      return result.record;
    },
    connect() {
      services.server.isReachable = true;
      return outbox.resume();
    },
  };
}

export async function startRecording({ recordingRepository }, points = SUMMIT_POINTS) {
  const recordId = await recordingRepository.createRecording({
    trailId: null,
    startedAt: TRACK_STARTED_AT,
  });
  await recordingRepository.appendPoints(recordId, points);
  return recordId;
}

export async function recordHike(phone, points = SUMMIT_POINTS) {
  const recordId = await startRecording(phone, points);
  await phone.recordingRepository.finishRecording(recordId, points.at(-1).t);
  return phone.recordRepository.findRecord(recordId);
}

export function recordHikeWithEmptyFile(phone) {
  const { fileSystem } = phone.services;
  jest
    .spyOn(fileSystem, 'writeBytes')
    .mockImplementationOnce((path) => fileSystem.writeBytes(path, new Uint8Array()));
  return recordHike(phone);
}

export function relaunchPhone({ runtime, services }, session) {
  runtime.stop();
  return launchRecordPhone(services, session);
}

export async function launchWithBackedUpHike() {
  const phone = await launchRecordPhone();
  const record = await recordHike(phone);
  await phone.connect();
  return { ...phone, record };
}

import { ApiError } from '@hiking/api/errors';
import { getMediaEndpoint } from '@hiking/api/media';
import {
  deleteRecordEndpoint,
  listRecordChangesEndpoint,
  saveRecordEndpoint,
  updateRecordEndpoint,
} from '@hiking/api/records';
import { encodeTrackFile } from '@hiking/domain/record';
import { buildTrackPoints, TRACK_STARTED_AT } from '@hiking/domain/test/track-builder';
import { analyzeTrack } from '@hiking/domain/track';
import {
  buildChanges,
  launchRecordPhone,
  LOCALITY,
  SUMMIT,
  SUMMIT_POINTS,
} from '../../../test/record-phone';
import { buildUser } from '../../../test/test-session';
import { countPendingUploads, getBackupState } from './backup-state';
import { getLocalityLabel } from './locality-label';
import { recordsTable, trackPointsTable } from './storage/tables';

async function startRecording({ recordingRepository }, points = SUMMIT_POINTS) {
  const recordId = await recordingRepository.createRecording({
    trailId: null,
    startedAt: TRACK_STARTED_AT,
  });
  await recordingRepository.appendPoints(recordId, points);
  return recordId;
}

async function recordHike(phone, points = SUMMIT_POINTS) {
  const recordId = await startRecording(phone, points);
  await phone.recordingRepository.finishRecording(recordId, points.at(-1).t);
  return phone.recordRepository.findRecord(recordId);
}

function recordHikeWithEmptyFile(phone) {
  const { fileSystem } = phone.services;
  jest
    .spyOn(fileSystem, 'writeBytes')
    .mockImplementationOnce((path) => fileSystem.writeBytes(path, new Uint8Array()));
  return recordHike(phone);
}

function relaunchPhone({ runtime, services }, session) {
  runtime.stop();
  return launchRecordPhone(services, session);
}

function pullChanges({ server, sync }, changes) {
  server.setHandler(listRecordChangesEndpoint, () => buildChanges(changes));
  return sync.synchronize();
}

async function launchWithBackedUpHike() {
  const phone = await launchRecordPhone();
  const record = await recordHike(phone);
  await phone.connect();
  return { ...phone, record };
}

describe('recording', () => {
  test('keeps the order of arrival across a restart', async () => {
    const firstPhone = await launchRecordPhone();
    const [first, second, third] = SUMMIT_POINTS;
    const recordId = await startRecording(firstPhone, [third, second]);

    const { recordingRepository } = await relaunchPhone(firstPhone);
    await recordingRepository.appendPoints(recordId, [first]);

    expect(await recordingRepository.getPoints(recordId)).toEqual([third, second, first]);
  });

  test('finishing derives the figures and the summit offline', async () => {
    const record = await recordHike(await launchRecordPhone());

    expect(record).toMatchObject({
      ...analyzeTrack(SUMMIT_POINTS).stats,
      state: 'finished',
      summitIds: [SUMMIT.id],
    });
  });

  test('finishing writes every point to the track file', async () => {
    const phone = await launchRecordPhone();

    const record = await recordHike(phone);

    expect(await phone.trackStore.loadTrack(record.id)).toEqual(SUMMIT_POINTS);
  });

  test('deletes the point rows after the backup', async () => {
    const { database } = await launchWithBackedUpHike();

    expect(await database.fetchRows(trackPointsTable)).toEqual([]);
  });

  test('deletes the point rows of an intact track file at the next launch', async () => {
    const firstPhone = await launchRecordPhone();
    await recordHike(firstPhone);

    const { database, pointRepository } = await relaunchPhone(firstPhone);
    await pointRepository.recoverTracks();

    expect(await database.fetchRows(trackPointsTable)).toEqual([]);
  });

  test('restores a track file that a power loss left empty', async () => {
    const firstPhone = await launchRecordPhone();
    const record = await recordHikeWithEmptyFile(firstPhone);
    expect(await firstPhone.trackStore.hasReadableTrack(record.id)).toBe(false);

    const { outbox, trackStore } = await relaunchPhone(firstPhone);
    await outbox.flush();

    expect(await trackStore.loadTrack(record.id)).toEqual(SUMMIT_POINTS);
  });

  test('keeps the unfinished record and its points when the track file cannot be written', async () => {
    const phone = await launchRecordPhone();
    const { recordingRepository } = phone;
    const recordId = await startRecording(phone);
    phone.services.fileSystem.writeBytes = () => Promise.reject(new Error('ENOSPC'));

    await expect(recordingRepository.finishRecording(recordId, TRACK_STARTED_AT)).rejects.toThrow(
      'ENOSPC',
    );
    await (await relaunchPhone(phone)).pointRepository.recoverTracks();

    expect(await recordingRepository.findUnfinishedRecord()).toMatchObject({ id: recordId });
    expect(await recordingRepository.getPoints(recordId)).toEqual(SUMMIT_POINTS);
  });

  test.each([
    ['its summit', 'en', undefined, 'Test Mountain morning hike'],
    ['its summit in Korean', 'ko', undefined, '시험산 오전 산행'],
    ['a locality when no mountain is near', 'en', LOCALITY, 'Test Town morning hike'],
    ['its local time when nothing is near', 'en', { lat: 40, lon: -3 }, 'Night hike'],
  ])('names a hike after %s', async (_description, language, origin, expectedTitle) => {
    const phone = await launchRecordPhone();
    await phone.runtime.i18n.changeLanguage(language);

    const record = await recordHike(
      phone,
      buildTrackPoints([{ durationSec: 600, speedMps: 1 }], { origin, intervalSec: 30 }),
    );

    expect(record.title).toBe(expectedTitle);
  });
});

describe('stored records', () => {
  test('are invisible to another account on the same phone', async () => {
    const firstPhone = await launchRecordPhone();
    await recordHike(firstPhone);

    const phone = await relaunchPhone(firstPhone, {
      token: 'token-b',
      user: buildUser({ id: '00000000-0000-4000-8000-00000000000b' }),
    });
    await phone.outbox.flush();

    expect(await phone.recordRepository.listRecords()).toEqual([]);
    expect(await phone.trackStore.listStoredRecordIds()).toEqual(new Set());
    expect(phone.outbox.store.getState().entries).toEqual([]);
  });

  test('are recalculated offline after a rule change', async () => {
    const firstPhone = await launchRecordPhone();
    const record = await recordHike(firstPhone);
    await firstPhone.database.write((transaction) =>
      transaction.updateRow(recordsTable, record.id, { ruleVersion: 0, distanceM: 1 }),
    );

    const { recordRepository } = await relaunchPhone(firstPhone);
    const recalculatedRecord = await new Promise((resolve, reject) => {
      recordRepository.observeRecord(record.id)({
        next: (row) => {
          if (row.ruleVersion > 0) resolve(row);
        },
        error: reject,
      });
    });

    expect(recalculatedRecord).toEqual(record);
  });

  test('count an excluded part only while it is marked as on foot', async () => {
    const phone = await launchRecordPhone();
    const { recordRepository } = phone;
    const walk = { durationSec: 200, speedMps: 1 };
    const points = buildTrackPoints([walk, { durationSec: 200, speedMps: 4 }, walk], {
      intervalSec: 5,
    });
    const record = await recordHike(phone, points);
    const [part] = analyzeTrack(points).excludedParts;

    await recordRepository.markExcludedPart(record, { ...part, isOnFoot: true });
    const markedRecord = await recordRepository.findRecord(record.id);
    await recordRepository.markExcludedPart(markedRecord, part);

    expect(markedRecord.distanceM).toBeCloseTo(record.distanceM + record.excludedDistanceM);
    expect(await recordRepository.findRecord(record.id)).toEqual(record);
  });

  test('are labeled with coordinates when no locality is near', () => {
    expect(getLocalityLabel({}, { lat: -45.12345, lon: 170.5 }, 'en')).toMatch(
      /^-45\.123\d, 170\.5000$/,
    );
  });
});

describe('sync', () => {
  test('backs up a hike that was finished offline', async () => {
    const phone = await launchRecordPhone();
    const record = await recordHike(phone);
    await phone.outbox.flush();
    expect(getBackupState(phone.outbox.store.getState(), record.id)).toBe('waiting');

    await phone.connect();

    expect(getBackupState(phone.outbox.store.getState(), record.id)).toBe('backedUp');
  });

  test.each([
    ['invalidRequest', 'failed'],
    ['unauthorized', 'signInRequired'],
  ])('shows the response %s as the backup state %s', async (errorCode, expectedState) => {
    const phone = await launchRecordPhone();
    phone.server.setHandler(saveRecordEndpoint, () => new ApiError(errorCode, 'refused'));
    const record = await recordHike(phone);

    await phone.connect();

    expect(getBackupState(phone.outbox.store.getState(), record.id)).toBe(expectedState);
  });

  test('counts the records that wait for their backup', async () => {
    const { importTrack, outbox } = await launchRecordPhone();

    await importTrack(SUMMIT_POINTS);
    await importTrack(SUMMIT_POINTS.slice(1));

    expect(countPendingUploads(outbox.store.getState())).toBe(2);
  });

  test('replaces a damaged track file with its backup', async () => {
    const phone = await launchRecordPhone();
    const { fileSystem } = phone.services;
    const record = await recordHikeWithEmptyFile(phone);
    const media = { contentType: '', byteCount: 1, downloadPath: '/track', expiresAt: 0 };
    phone.server.setHandler(getMediaEndpoint, () => media);
    phone.server.isReachable = true;
    fileSystem.downloadFile = async (_url, path) =>
      fileSystem.writeBytes(path, await encodeTrackFile(SUMMIT_POINTS));

    expect(await phone.trackStore.loadTrack(record.id)).toEqual(SUMMIT_POINTS);
  });

  test('retries a rejected backup at the next launch', async () => {
    const firstPhone = await launchRecordPhone();
    const { server } = firstPhone;
    server.setHandler(saveRecordEndpoint, () => new ApiError('invalidRequest', 'refused'));
    const record = await recordHike(firstPhone);
    await firstPhone.connect();
    const nextRequest = new Promise((resolve) => server.setHandler(saveRecordEndpoint, resolve));

    await relaunchPhone(firstPhone);

    expect(await nextRequest).toMatchObject({ body: { title: record.title } });
  });

  test('a new title replaces a rejected one', async () => {
    const { record, recordRepository, outbox, server } = await launchWithBackedUpHike();
    server.setHandler(updateRecordEndpoint, () => new ApiError('invalidRequest', 'refused'));
    await recordRepository.renameRecord(record.id, 'First');
    await outbox.flush();

    await recordRepository.renameRecord(record.id, 'Second');

    expect(await outbox.getEntries(record.id)).toMatchObject([
      { payload: { edits: { title: 'Second' } } },
    ]);
  });

  test('does not save a repeated import before the deletion of its first record', async () => {
    const { connect, importTrack, recordRepository, server } = await launchRecordPhone();
    server.setHandler(deleteRecordEndpoint, () => new ApiError('unavailable', 'server down'));
    await recordRepository.deleteRecord((await importTrack()).id);
    await importTrack();

    await connect();

    expect(server.getRequests(saveRecordEndpoint)).toEqual([]);
  });

  test('sends a rename with the upload that precedes it', async () => {
    const phone = await launchRecordPhone();
    const record = await recordHike(phone);

    await phone.recordRepository.renameRecord(record.id, 'Renamed');
    await phone.outbox.flush();
    await phone.connect();

    expect(phone.server.getRequests(saveRecordEndpoint)).toMatchObject([
      { body: { title: 'Renamed' } },
    ]);
    expect(phone.server.getRequests(updateRecordEndpoint)).toEqual([]);
  });

  test('sends only the changed field of a backed-up record', async () => {
    const { record, recordRepository, outbox, server } = await launchWithBackedUpHike();

    await recordRepository.renameRecord(record.id, 'Renamed');
    await outbox.flush();

    expect(server.getRequests(updateRecordEndpoint).map(({ body }) => body)).toEqual([
      { title: 'Renamed' },
    ]);
  });

  test('never uploads a record that was deleted offline', async () => {
    const phone = await launchRecordPhone();
    const record = await recordHike(phone);

    await phone.recordRepository.deleteRecord(record.id);
    await phone.connect();

    expect(phone.server.getRequests(saveRecordEndpoint)).toEqual([]);
  });

  test('a pull does not restore a record whose deletion is unsent', async () => {
    const { record, ...phone } = await launchWithBackedUpHike();
    phone.server.setHandler(deleteRecordEndpoint, () => new ApiError('unavailable', 'server down'));
    await phone.recordRepository.deleteRecord(record.id);

    await pullChanges(phone, { records: [record] });

    expect(phone.sync.store.getState().pullStatus).toBe('succeeded');
    expect(await phone.recordRepository.listRecords()).toEqual([]);
  });

  test("a pull takes the server's figures and keeps an unsent title", async () => {
    const { record, ...phone } = await launchWithBackedUpHike();
    phone.server.setHandler(updateRecordEndpoint, () => new ApiError('unavailable', 'server down'));
    await phone.recordRepository.renameRecord(record.id, 'Renamed');

    await pullChanges(phone, { records: [{ ...record, distanceM: 123 }] });

    expect(await phone.recordRepository.listRecords()).toMatchObject([
      { title: 'Renamed', distanceM: 123 },
    ]);
  });

  test("another phone's deletion overrides an unsent rename", async () => {
    const { record, ...phone } = await launchWithBackedUpHike();
    phone.server.setHandler(updateRecordEndpoint, () => new ApiError('unavailable', 'server down'));
    await phone.recordRepository.renameRecord(record.id, 'Renamed');

    await pullChanges(phone, { deletedRecordIds: [record.id] });

    expect(await phone.recordRepository.listRecords()).toEqual([]);
    expect(await phone.trackStore.listStoredRecordIds()).toEqual(new Set());
    expect(phone.outbox.store.getState().entries).toEqual([]);
  });
});

import { ApiError } from '@hiking/api/errors';
import { getMediaEndpoint } from '@hiking/api/media';
import {
  deleteRecordEndpoint,
  listRecordChangesEndpoint,
  listRecordIdsEndpoint,
  saveRecordEndpoint,
  updateRecordEndpoint,
} from '@hiking/api/records';
import { encodeTrackFile } from '@hiking/domain/record';
import {
  buildChanges,
  launchRecordPhone,
  launchWithBackedUpHike,
  recordHike,
  recordHikeWithEmptyFile,
  relaunchPhone,
  SUMMIT_POINTS,
} from '../../../../test/record-phone';
import { countPendingUploads, getBackupState } from '../backup-state';

const TRACK_MEDIA = { contentType: '', byteCount: 1, downloadPath: '/track', expiresAt: 0 };

function pullChanges({ server, sync }, changes) {
  server.setHandler(listRecordChangesEndpoint, () => buildChanges(changes));
  return sync.synchronize();
}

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
  phone.server.setHandler(getMediaEndpoint, () => TRACK_MEDIA);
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

test('continues to download tracks after the rate limit resets', async () => {
  const { record, server, services, sync, trackStore } = await launchWithBackedUpHike();
  await trackStore.removeTrack(record.id);
  const responses = [new ApiError('rateLimited', 'refused', { retryAfterSec: 0 }), TRACK_MEDIA];
  server.setHandler(getMediaEndpoint, () => responses.shift());
  const downloadUrl = new Promise((resolve) => {
    services.fileSystem.downloadFile = resolve;
  });

  await sync.synchronize();

  expect(await downloadUrl).toBe(services.serverUrl + TRACK_MEDIA.downloadPath);
});

describe('after a restore of the server from a backup', () => {
  async function synchronizeWithIds({ outbox, server, sync }, recordIds) {
    server.setHandler(listRecordIdsEndpoint, () => ({ recordIds }));
    await sync.synchronize();
    await outbox.flush();
  }

  test('uploads only the record that the server has lost', async () => {
    const { record, ...phone } = await launchWithBackedUpHike();
    await phone.importTrack(SUMMIT_POINTS.slice(1), 'Lost');
    await phone.outbox.flush();

    await synchronizeWithIds(phone, [record.id]);

    const titles = phone.server.getRequests(saveRecordEndpoint).map(({ body }) => body.title);
    expect(titles).toEqual([record.title, 'Lost', 'Lost']);
  });

  test('backs up a lost record whose rename was refused', async () => {
    const { record, ...phone } = await launchWithBackedUpHike();
    phone.server.setHandler(updateRecordEndpoint, () => new ApiError('notFound', 'no record'));
    await phone.recordRepository.renameRecord(record.id, 'Renamed');
    await phone.outbox.flush();

    await synchronizeWithIds(phone, []);

    expect(getBackupState(phone.outbox.store.getState(), record.id)).toBe('backedUp');
  });

  test('pulls a record from before its cursor that the phone lacks', async () => {
    const { record, ...phone } = await launchWithBackedUpHike();
    await pullChanges(phone, { deletedRecordIds: [record.id], cursor: 2 });
    phone.server.setHandler(listRecordChangesEndpoint, ({ url }) =>
      buildChanges({ records: url.searchParams.get('cursor') === '0' ? [record] : [] }),
    );

    await synchronizeWithIds(phone, [record.id]);

    expect(await phone.recordRepository.listRecords()).toEqual([record]);
  });
});

import { buildTrackPoints, TRACK_STARTED_AT } from '@hiking/domain/test/track-builder';
import { analyzeTrack } from '@hiking/domain/track';
import {
  launchRecordPhone,
  launchWithBackedUpHike,
  LOCALITY,
  recordHike,
  recordHikeWithEmptyFile,
  relaunchPhone,
  startRecording,
  SUMMIT,
  SUMMIT_POINTS,
} from '../../../../test/record-phone';
import { trackPointsTable } from './tables';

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

import { buildTrackPoints } from '@hiking/domain/test/track-builder';
import { analyzeTrack, TRACK_RULE_VERSION } from '@hiking/domain/track';
import { launchRecordPhone, recordHike, relaunchPhone } from '../../../../test/record-phone';
import { buildUser } from '../../../../test/test-session';
import { getLocalityLabel } from '../locality-label';
import { recordsTable } from './tables';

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
      transaction.updateRow(recordsTable, record.id, {
        ruleVersion: TRACK_RULE_VERSION - 1,
        distanceM: 1,
      }),
    );

    const { recordRepository } = await relaunchPhone(firstPhone);
    const recalculatedRecord = await new Promise((resolve, reject) => {
      recordRepository.observeRecord(record.id)({
        next: (row) => {
          if (row.ruleVersion === TRACK_RULE_VERSION) resolve(row);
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

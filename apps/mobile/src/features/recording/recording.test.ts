import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { buildTrackPoints, TRACK_ORIGIN } from '@hiking/domain/test/track-builder';
import { HOUR_MS, MINUTE_MS } from '@hiking/domain/time';
import { HikingPhone, startHike, SUMMIT } from '../../../test/recording/hiking-phone';
import { buildUser } from '../../../test/test-session';
import { waitForState } from '../../../test/wait-for-state';
import { getElapsedSec } from './recorder/recorder-state';

const WALK = { durationSec: 100, speedMps: 1 };
const WALK_TO_SUMMIT = { durationSec: 420, speedMps: 1 };

async function loadStoredPoints(phone) {
  const { recordId } = phone.recorder.store.getState();
  return phone.account.records.recordingRepository.getPoints(recordId);
}

describe('recording', () => {
  test('saves the figures that it showed live', async () => {
    const phone = await startHike();
    await phone.walkLegs([{ durationSec: 300, speedMps: 1, climbM: 60 }]);
    const { distanceM, movingSec, elevGainM } = phone.recorder.store.getState().track.stats;

    expect(await phone.saveHike()).toMatchObject({
      distanceM: expect.closeTo(distanceM, 0),
      movingSec,
      elevGainM: expect.closeTo(elevGainM, 0),
    });
  });

  test('creates one record when Start is pressed twice', async () => {
    const phone = new HikingPhone();
    await phone.launchApp();

    await Promise.all([phone.recorder.startRecording(), phone.recorder.startRecording()]);
    await phone.recorder.discardRecording();

    expect(await phone.account.records.recordingRepository.findUnfinishedRecord()).toBeNull();
  });

  test('omits a pause from the timer and the distance', async () => {
    const phone = await startHike();
    await phone.walkLegs([{ durationSec: 600, speedMps: 0.5 }], 60);
    phone.recorder.pauseRecording();
    await phone.walkLegs([{ durationSec: 1200, speedMps: 500 / 1200 }], 60);
    phone.recorder.resumeRecording();
    await phone.walkLegs([{ durationSec: 600, speedMps: 0.5 }], 60);

    expect(getElapsedSec(phone.recorder.store.getState(), phone.services.clock.timeMs)).toBe(1200);
    expect(phone.getDistanceM()).toBeCloseTo(600);
  });

  test('does not store a fix that was cached during the pause', async () => {
    const phone = await startHike();
    phone.recorder.pauseRecording();
    phone.services.clock.advanceTime(HOUR_MS);
    phone.recorder.resumeRecording();

    await phone.recorder.addFix({
      ...TRACK_ORIGIN,
      t: phone.services.clock.timeMs - MINUTE_MS,
      altM: 0,
      accM: 5,
    });

    expect(await loadStoredPoints(phone)).toEqual([]);
  });

  test('records while the phone clock is an hour ahead of the fix times', async () => {
    const phone = await startHike();
    const { clock } = phone.services;
    const startedAt = clock.timeMs - HOUR_MS;

    for (const fix of buildTrackPoints([WALK], { startedAt, intervalSec: 10 })) {
      clock.timeMs = fix.t + HOUR_MS;
      await phone.recorder.addFix(fix);
    }

    // The first fix cannot be distinguished from a cached one.
    expect(phone.getDistanceM()).toBeCloseTo(90);
  });

  test('stops the receiver and the background task after saving', async () => {
    const phone = await startHike();
    await phone.walkLegs([WALK]);

    await phone.saveHike();
    await phone.waitUntilIdle();

    expect(phone.services.locationProvider.watches).toEqual([]);
    expect(phone.services.backgroundTask.isRunning).toBe(false);
  });

  test('notifies and vibrates once at a summit while offline', async () => {
    const phone = await startHike();

    await phone.walkLegs([WALK_TO_SUMMIT, WALK]);

    expect(phone.services.localNotifier.shownNotifications).toMatchObject([
      { title: 'Summit reached', body: 'Test Mountain 700 m' },
    ]);
    expect(phone.services.haptics.alertVibrationCount).toBe(1);
  });

  test('prompts once in a 40 min rest and keeps recording', async () => {
    const phone = await startHike();

    await phone.walkLegs([{ durationSec: 2400 }], 30);

    expect(phone.listNotificationIds()).toEqual(['longStop']);
    expect(phone.recorder.store.getState().status).toBe('recording');
  });
});

describe('recovery', () => {
  /** Returns the number of fixes that the process received before the signal ended it. */
  async function killRecordingProcess(databaseDirectory, minFixCount) {
    const scriptPath = require.resolve('../../../test/recording/recording-process');
    const child = spawn(
      process.execPath,
      ['--import', 'tsx', scriptPath, databaseDirectory, buildUser().id],
      { stdio: ['ignore', 'pipe', 'inherit'] },
    );
    let fixCount = 0;
    for await (const line of createInterface({ input: child.stdout })) {
      fixCount = Number(line);
      if (fixCount === minFixCount) child.kill('SIGKILL');
    }
    return fixCount;
  }

  test.each([10, 1000])('loses at most one fix to SIGKILL after %i fixes', async (minFixCount) => {
    const phone = new HikingPhone();
    const fixCount = await killRecordingProcess(phone.databaseDirectory, minFixCount);

    await phone.launchApp();

    expect(phone.recorder.store.getState().status).toBe('interrupted');
    expect(fixCount - (await loadStoredPoints(phone)).length).toBeLessThanOrEqual(1);
  });

  test('resumes the same record in a new segment', async () => {
    const phone = await startHike();
    await phone.walkLegs([WALK], 100);
    await phone.launchApp();

    phone.recorder.resumeRecording();
    await phone.walkLegs([WALK], 100);

    expect((await loadStoredPoints(phone)).map((point) => point.segmentIndex)).toEqual([
      0, 0, 1, 1,
    ]);
  });

  test('awards a summit once across a kill', async () => {
    const phone = await startHike();
    await phone.walkLegs([WALK_TO_SUMMIT]);
    await phone.launchApp();

    phone.recorder.resumeRecording();
    await phone.walkLegs([WALK]);

    expect(phone.listNotificationIds()).toEqual([`summit-${SUMMIT.id}`]);
    expect((await phone.saveHike()).summitIds).toEqual([SUMMIT.id]);
  });

  test('ends a hike that is finished the next day at its last fix', async () => {
    const phone = await startHike();
    await phone.walkLegs([WALK]);
    const lastFixTime = phone.services.clock.timeMs;
    phone.services.clock.advanceTime(20 * HOUR_MS);

    await phone.launchApp();

    expect((await phone.saveHike()).endedAt).toBe(lastFixTime);
  });
});

describe('the persistent notification', () => {
  const listActionIds = ({ services }) =>
    services.backgroundTask.notification.controls.actions.map(({ id }) => id);

  async function pressActions(phone, ...actionIds) {
    for (const actionId of actionIds) phone.services.backgroundTask.pressAction(actionId);
    await waitForState(phone.recorder.store, ({ status }) => status !== 'closing');
    await phone.waitUntilIdle();
  }

  test('shows the live figures', async () => {
    const phone = await startHike();

    await phone.walkLegs([{ durationSec: 120, speedMps: 1 }]);

    expect(phone.services.backgroundTask.notification).toMatchObject({
      title: 'Recording your hike',
      body: '0.12 km · 2 min · ↑ 0 m',
    });
  });

  test.each([
    [['pause'], ['resume', 'finish']],
    [['pause', 'resume'], ['pause']],
    [['finish'], ['pause']],
  ])('after the actions %j offers %j', async (actionIds, expectedIds) => {
    const phone = await startHike();
    await phone.walkLegs([WALK], 100);

    await pressActions(phone, ...actionIds);

    expect(listActionIds(phone)).toEqual(expectedIds);
  });

  test('offers no Finish before the first fix', async () => {
    const phone = await startHike();

    await pressActions(phone, 'pause');

    expect(listActionIds(phone)).toEqual(['resume']);
  });

  test('saves the hike on Finish with no screen mounted, just before a kill', async () => {
    const phone = await startHike();
    await phone.walkLegs([WALK]);

    await pressActions(phone, 'pause', 'finish');
    await phone.launchApp();

    expect(await phone.account.records.recordRepository.listRecords()).toMatchObject([
      { state: 'finished' },
    ]);
  });

  test.each([
    ['saved', false],
    ['storageFull', true],
  ])('alerts "%s" after Finish when isDiskFull is %s', async (expectedId, isDiskFull) => {
    const phone = await startHike();
    await phone.walkLegs([WALK], 100);
    phone.isDiskFull = isDiskFull;

    await pressActions(phone, 'pause', 'finish');

    expect(phone.listNotificationIds()).toEqual([expectedId]);
  });
});

describe('a full disk', () => {
  async function walkWithFullDisk() {
    const phone = await startHike();
    phone.isDiskFull = true;
    await phone.walkLegs([WALK]);
    return phone;
  }

  test('alerts once and keeps counting', async () => {
    const phone = await walkWithFullDisk();

    expect(phone.listNotificationIds()).toEqual(['storageFull']);
    expect(phone.getDistanceM()).toBeCloseTo(100);
  });

  test('writes the buffered points once disk space is free', async () => {
    const phone = await walkWithFullDisk();

    phone.isDiskFull = false;
    await phone.walkLegs([WALK]);
    await phone.launchApp();

    expect(phone.getDistanceM()).toBeCloseTo(200);
  });

  test('keeps the whole hike when saving fails', async () => {
    const phone = await walkWithFullDisk();
    await expect(phone.saveHike()).rejects.toThrow('disk is full');

    phone.isDiskFull = false;

    expect((await phone.saveHike()).distanceM).toBeCloseTo(100);
  });
});

describe('battery saver', () => {
  test.each([
    [{ levelPercent: 20, isCharging: false }, ['lowBattery']],
    [{ levelPercent: 21, isCharging: false }, []],
    [{ levelPercent: 5, isCharging: true }, []],
    [{ levelPercent: null, isCharging: false }, []],
  ])('with battery %j notifies %j', async (batteryState, expectedIds) => {
    const phone = await startHike();
    phone.services.deviceInfo.batteryState = batteryState;

    await phone.walkLegs([WALK, WALK]);

    expect(phone.listNotificationIds()).toEqual(expectedIds);
  });

  test('lowers the fix rate when enabled', async () => {
    const phone = await startHike();

    await phone.account.hike.batterySaver.setEnabled(true);

    expect(phone.services.locationProvider.watches).toMatchObject([{ intervalMs: 10_000 }]);
  });

  test('stays on after a kill', async () => {
    const phone = await startHike();
    await phone.account.hike.batterySaver.setEnabled(true);

    await phone.launchApp();
    await waitForState(phone.account.hike.batterySaver.store, ({ isEnabled }) => isEnabled);
    phone.recorder.resumeRecording();

    expect(phone.services.locationProvider.watches).toMatchObject([{ intervalMs: 10_000 }]);
  });

  test('is off in another hike', async () => {
    const { batterySaver } = (await startHike()).account.hike;
    await batterySaver.setEnabled(true);

    await batterySaver.switchHike('another-record');

    expect(batterySaver.store.getState().isEnabled).toBe(false);
  });
});

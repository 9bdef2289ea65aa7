import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { buildPolyline, TRACK_ORIGIN } from '@hiking/domain/test/track-builder';
import { HOUR_MS, MINUTE_MS } from '@hiking/domain/time';
import { HikingPhone, startHike, SUMMIT, waitForState } from '../../../test/recording/hiking-phone';
import { buildUser } from '../../../test/test-session';
import { getElapsedSec } from './recorder/recorder-state';

const WALK = { durationSec: 100, speedMps: 1 };
const WALK_TO_SUMMIT = { durationSec: 420, speedMps: 1 };

async function loadStoredPoints(phone) {
  const { recordId } = phone.recorder.store.getState();
  return phone.account.records.recordingRepository.getPoints(recordId);
}

function getDistanceM(phone) {
  return phone.recorder.store.getState().track.stats.distanceM;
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

  test('shows the live figures in the persistent notification', async () => {
    const phone = await startHike();

    await phone.walkLegs([{ durationSec: 120, speedMps: 1 }]);

    expect(phone.services.backgroundTask.notification).toEqual({
      title: 'Recording your hike',
      body: '0.12 km · 2 min · ↑ 0 m',
    });
  });

  test('omits a pause from the timer and the distance', async () => {
    const phone = await startHike();
    await phone.walkLegs([{ durationSec: 600, speedMps: 0.5 }], 60);
    phone.recorder.pauseRecording();
    await phone.walkLegs([{ durationSec: 1200, speedMps: 500 / 1200 }], 60);
    phone.recorder.resumeRecording();
    await phone.walkLegs([{ durationSec: 600, speedMps: 0.5 }], 60);

    expect(getElapsedSec(phone.recorder.store.getState(), phone.services.clock.timeMs)).toBe(1200);
    expect(getDistanceM(phone)).toBeCloseTo(600);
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

  test.each([10, 137, 1000])(
    'loses at most one fix to SIGKILL after %i fixes',
    async (minFixCount) => {
      const phone = new HikingPhone();
      const fixCount = await killRecordingProcess(phone.databaseDirectory, minFixCount);

      await phone.launchApp();

      expect(phone.recorder.store.getState().status).toBe('interrupted');
      expect(fixCount - (await loadStoredPoints(phone)).length).toBeLessThanOrEqual(1);
    },
  );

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

  test('keeps a hike that was saved with no screen mounted just before a kill', async () => {
    const phone = await startHike();
    await phone.walkLegs([WALK]);
    await phone.recorder.finishRecording();

    await phone.launchApp();

    expect(phone.recorder.store.getState().status).toBe('idle');
    expect(await phone.account.records.recordRepository.listRecords()).toMatchObject([
      { state: 'finished' },
    ]);
  });
});

describe('location failures', () => {
  async function setLocationPermission(phone, status) {
    phone.services.permissionService.setStatus('location', status);
    await phone.waitUntilIdle();
  }

  test.each(['blocked', 'approximate'])(
    'stops the task, alerts and keeps the track when location becomes %s',
    async (status) => {
      const phone = await startHike();
      await phone.walkLegs([WALK]);

      await setLocationPermission(phone, status);

      expect(phone.services.backgroundTask).toMatchObject({ isRunning: false, startCount: 1 });
      expect(phone.listNotificationIds()).toEqual(['permissionLost']);
      expect((await phone.saveHike()).distanceM).toBeCloseTo(100);
    },
  );

  test('does not restart after the receiver reports a revoked permission', async () => {
    const phone = await startHike();

    phone.services.locationProvider.emitError('permissionDenied');
    phone.recorder.pauseRecording();
    await phone.waitUntilIdle();

    expect(phone.services.backgroundTask).toMatchObject({ isRunning: false, startCount: 1 });
  });

  test('continues when location is granted again', async () => {
    const phone = await startHike();
    await setLocationPermission(phone, 'blocked');

    await setLocationPermission(phone, 'granted');
    await phone.walkLegs([WALK]);

    expect(phone.services.backgroundTask.isRunning).toBe(true);
    expect(getDistanceM(phone)).toBeCloseTo(100);
  });

  test('alerts while GPS is off', async () => {
    const phone = await startHike();

    phone.services.locationProvider.emitError('providerDisabled');
    await phone.walkLegs([WALK]);

    expect(phone.listNotificationIds()).toEqual(['gpsOff']);
    expect(phone.services.localNotifier.canceledIds).toEqual(['gpsOff']);
  });

  test('records in the foreground, without retrying, when the task cannot start', async () => {
    const phone = new HikingPhone();
    phone.services.backgroundTask.startError = new Error(
      'ForegroundServiceStartNotAllowedException',
    );
    await phone.launchApp();

    await phone.recorder.startRecording();
    await phone.waitUntilIdle();
    await phone.walkLegs([WALK]);

    expect(phone.services.backgroundTask.startCount).toBe(1);
    expect(getDistanceM(phone)).toBeCloseTo(100);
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
    expect(getDistanceM(phone)).toBeCloseTo(100);
  });

  test('writes the held points once there is room', async () => {
    const phone = await walkWithFullDisk();

    phone.isDiskFull = false;
    await phone.walkLegs([WALK]);
    await phone.launchApp();

    expect(getDistanceM(phone)).toBeCloseTo(200);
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

    phone.account.hike.batterySaver.setEnabled(true);

    expect(phone.services.locationProvider.watches).toMatchObject([{ intervalMs: 10_000 }]);
  });
});

describe('the shared background task', () => {
  const OTHER_NOTIFICATION = { title: 'Sharing', body: 'Sharing your position' };

  test('starts once and shows the text of both holders', async () => {
    const phone = await startHike();

    await phone.runtime.backgroundTaskCoordinator.acquireTask({}, OTHER_NOTIFICATION);

    expect(phone.services.backgroundTask).toMatchObject({
      startCount: 1,
      notification: {
        title: 'Recording your hike',
        body: '0.00 km · 0 min · ↑ 0 m · Sharing your position',
      },
    });
  });

  test('keeps running for another holder after the hike ends', async () => {
    const phone = await startHike();
    await phone.runtime.backgroundTaskCoordinator.acquireTask({}, OTHER_NOTIFICATION);

    await phone.recorder.discardRecording();
    await phone.waitUntilIdle();

    expect(phone.services.backgroundTask.notification).toEqual(OTHER_NOTIFICATION);
  });
});

describe('following', () => {
  const EAST = { speedMps: 1, bearingDeg: 90 };
  const WEST = { speedMps: 1, bearingDeg: 270 };
  const OUT_AND_BACK = {
    name: 'East ridge',
    trailId: 'east-ridge',
    polyline: buildPolyline([0, 1000, 0].map((eastM) => [eastM, 0, 100 + eastM / 5])),
  };

  async function startFollowing() {
    const phone = await startHike();
    await phone.account.hike.follower.followRoute(OUT_AND_BACK);
    return phone;
  }

  const getGuidance = (phone) => phone.account.hike.follower.store.getState().guidance;

  test('reports the distance and climb left', async () => {
    const phone = await startFollowing();

    await phone.walkLegs([{ ...EAST, durationSec: 400 }], 50);

    expect(getGuidance(phone)).toMatchObject({
      status: 'onRoute',
      distanceM: expect.closeTo(1600, 0),
      climbM: expect.closeTo(120, 0),
    });
  });

  test('reports the arrival only at the end of a route that starts there too', async () => {
    const phone = await startFollowing();
    await phone.walkLegs([{ durationSec: 20 }]);
    const initialStatus = getGuidance(phone).status;

    await phone.walkLegs(
      [EAST, WEST].map((leg) => ({ ...leg, durationSec: 1000 })),
      50,
    );

    expect([initialStatus, getGuidance(phone).status]).toEqual(['onRoute', 'arrived']);
  });

  test('links the record to the followed trail', async () => {
    const phone = await startFollowing();
    await phone.walkLegs([{ ...EAST, durationSec: 100 }]);

    expect((await phone.saveHike()).trailId).toBe('east-ridge');
  });

  test('vibrates once for each departure from the route', async () => {
    const phone = await startFollowing();
    const detour = [0, 180].map((bearingDeg) => ({ durationSec: 200, speedMps: 1, bearingDeg }));

    await phone.walkLegs([...detour, ...detour], 20);

    expect(phone.listNotificationIds()).toEqual(['offRoute', 'offRoute']);
    expect(phone.services.haptics.alertVibrationCount).toBe(2);
  });

  test('does not alert for a fix that jumps 10 km', async () => {
    const phone = await startFollowing();
    const jump = [0, 180].map((bearingDeg) => ({ durationSec: 10, speedMps: 1000, bearingDeg }));

    await phone.walkLegs([{ ...EAST, durationSec: 50 }, ...jump, { ...EAST, durationSec: 50 }]);

    expect(phone.listNotificationIds()).toEqual([]);
  });

  test('does not alert before the hiker has reached the route', async () => {
    const phone = await startHike();
    await phone.walkLegs([WALK, WALK], 50);

    await phone.account.hike.follower.followRoute(OUT_AND_BACK);
    await phone.walkLegs([{ durationSec: 60 }]);

    expect(getGuidance(phone).status).toBe('approaching');
    expect(phone.listNotificationIds()).toEqual([]);
  });

  test('warns once when the arrival falls after sunset', async () => {
    const phone = await startFollowing();
    phone.services.clock.timeMs = Date.parse('2026-10-10T17:30:00+09:00');

    await phone.walkLegs([{ ...EAST, durationSec: 100 }]);

    expect(phone.services.localNotifier.shownNotifications).toMatchObject([
      { body: 'At your pace you’ll arrive at 18:20. Sunset is at 18:02.' },
    ]);
  });

  test('restores the route and the return leg after a kill', async () => {
    const phone = await startFollowing();
    await phone.walkLegs(
      [
        { ...EAST, durationSec: 1000 },
        { ...WEST, durationSec: 300 },
      ],
      50,
    );

    await phone.launchApp();
    await waitForState(phone.account.hike.follower.store, ({ guidance }) => guidance !== null);

    expect(getGuidance(phone).distanceM).toBeCloseTo(700, 0);
  });

  test('leads back to the start along the recorded track', async () => {
    const phone = await startHike();
    await phone.walkLegs([WALK, { ...EAST, durationSec: 300, climbM: -60 }], 100);

    await phone.account.hike.follower.followTrackToStart('Back to start');

    expect(getGuidance(phone)).toMatchObject({
      distanceM: expect.closeTo(400, 0),
      climbM: expect.closeTo(60, 0),
    });
  });

  test('starts the next hike without the route of the last', async () => {
    const phone = await startFollowing();
    await phone.recorder.discardRecording();

    await phone.recorder.startRecording();

    expect(phone.account.hike.follower.store.getState().route).toBeNull();
  });
});

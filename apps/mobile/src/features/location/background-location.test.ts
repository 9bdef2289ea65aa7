import { HikingPhone, startHike } from '../../../test/recording/hiking-phone';

const WALK = { durationSec: 100, speedMps: 1 };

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
    expect(phone.getDistanceM()).toBeCloseTo(100);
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
    expect(phone.getDistanceM()).toBeCloseTo(100);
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

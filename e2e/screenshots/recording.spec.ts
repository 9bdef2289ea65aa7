import { offsetPosition, toLatLon } from '@hiking/domain/geo';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hiking/domain/time';
import { findTrail } from '../support/catalog';
import { captureScreen, MOUNTAIN_NAME, test } from './support/fixtures';

const TRAIL_OPTIONS = {
  mountainName: MOUNTAIN_NAME,
  trailName: process.env.DATA_DIRECTORY ? 'Bukhansanseong' : '',
};

/** Stands at the trailhead at 09:00 KST, which is midnight UTC. */
async function goToTrailhead(hiker) {
  const { trail } = await findTrail(hiker, TRAIL_OPTIONS);
  await hiker.advanceTime(DAY_MS - (Date.now() % DAY_MS));
  await hiker.setPosition({ ...toLatLon(trail.polyline[0]), altM: trail.polyline[0][2] });
  return trail;
}

/** Returns the rest of the trail. */
async function walkHalfOfTrail(hiker, trail) {
  const middleIndex = Math.floor(trail.polyline.length / 2);
  await hiker.openScreen('TrailDetail', { trailId: trail.id });
  await hiker.tapButton(hiker.t('recording:actions.start'));
  await hiker.getButton(hiker.t('recording:actions.pause')).waitFor();
  await hiker.walkPolyline(trail.polyline.slice(0, middleIndex + 1));
  return trail.polyline.slice(middleIndex);
}

async function dragSheet({ page, t }, targetY) {
  await page.getByLabel(t('common:actions.resizeSheet')).filter({ visible: true }).last().hover();
  await page.mouse.down();
  await page.mouse.move(180, targetY, { steps: 10 });
  await page.mouse.up();
}

test('hike to the summit', async ({ hiker }) => {
  const trail = await goToTrailhead(hiker);
  await hiker.openTab(hiker.t('common:navigation.hike'));
  await captureScreen(hiker, 'recording-ready');

  const remainingPolyline = await walkHalfOfTrail(hiker, trail);
  await captureScreen(hiker, 'recording-following');
  await hiker.walkPolyline(remainingPolyline);
  await captureScreen(hiker, 'recording-summit');

  await hiker.tapButton(hiker.t('recording:options'));
  await captureScreen(hiker, 'recording-options');
  await hiker.getText(hiker.t('follow:backToStart.title')).click();
  await hiker.tapButton(hiker.t('common:actions.dismiss'));
  await captureScreen(hiker, 'recording-back-to-start');
  await hiker.tapButton(hiker.t('recording:options'));
  await hiker.tapButton(hiker.t('recording:actions.findTrail'));
  await captureScreen(hiker, 'recording-bar');

  await hiker.relaunchApp();
  await hiker.getText(hiker.t('recording:recoveryDialog.title')).waitFor();
  await captureScreen(hiker, 'recording-recovery');
  await hiker.tapButton(hiker.t('recording:actions.resume'));
  await hiker.tapButton(hiker.t('recording:actions.stop'));
  await captureScreen(hiker, 'recording-finish');
  await hiker.tapButton(hiker.t('recording:finishDialog.discard'));
  await captureScreen(hiker, 'recording-discard');
});

test('warnings during a hike', async ({ hiker }) => {
  const [point] = await walkHalfOfTrail(hiker, await goToTrailhead(hiker));
  const { lat, lon } = offsetPosition(toLatLon(point), 0, -220);

  for (let hourCount = 0; hourCount < 12; hourCount++) {
    await hiker.advanceTime(HOUR_MS);
    await hiker.setPosition({ ...toLatLon(point), altM: point[2] });
  }
  await hiker.getText(hiker.t('recording:alerts.longStop.title')).waitFor();
  await captureScreen(hiker, 'recording-long-stop');

  await hiker.tapButton(hiker.t('common:actions.dismiss'));
  await captureScreen(hiker, 'recording-after-sunset');

  await hiker.runInSimulator(({ deviceInfo }) => deviceInfo.store.setState({ batteryPercent: 20 }));
  await hiker.advanceTime(MINUTE_MS);
  await hiker.getButton(hiker.t('recording:batterySaver.enable')).waitFor();
  await captureScreen(hiker, 'recording-low-battery');
  await hiker.tapButton(hiker.t('recording:batterySaver.enable'));

  await hiker.walkPolyline([point, [lat, lon, point[2]]]);
  await hiker.advanceTime(MINUTE_MS);
  await captureScreen(hiker, 'recording-off-route');
  await dragSheet(hiker, 100);
  await captureScreen(hiker, 'recording-all-figures-off-route');
  await dragSheet(hiker, 630);

  await hiker.runInSimulator(({ locationProvider }) =>
    locationProvider.store.setState({ isEnabled: false }),
  );
  await hiker.advanceTime(MINUTE_MS);
  await hiker.tapButton(hiker.t('recording:actions.pause'));
  await captureScreen(hiker, 'recording-paused-gps-off');

  await hiker.setPermission('location', 'blocked');
  await captureScreen(hiker, 'recording-permission-revoked');
});

test('failures during a hike without a route', async ({ hiker }) => {
  const { t } = hiker;
  await hiker.runInSimulator(({ backgroundTask }) => {
    backgroundTask.start = () => Promise.reject(new Error('The service may not start'));
  });
  await hiker.openTab(t('common:navigation.hike'));
  await hiker.tapButton(t('recording:actions.start'));
  await captureScreen(hiker, 'recording-no-fix-foreground-only');
  await hiker.tapButton(t('recording:actions.stop'));
  await captureScreen(hiker, 'recording-finish-empty');
  await hiker.tapButton(t('recording:finishDialog.discard'));

  await hiker.runInSimulator(({ backgroundTask }) => delete backgroundTask.start);
  const { polyline } = await goToTrailhead(hiker);
  await hiker.tapButton(t('recording:actions.start'));
  const rideEnd = offsetPosition(toLatLon(polyline[0]), 999, 0);
  await hiker.walkPolyline([polyline[0], [rideEnd.lat, rideEnd.lon, polyline[0][2]]], {
    speedMps: 8,
  });
  // A further fix at the same position would end the ride.
  await hiker.runInSimulator(({ locationProvider }) =>
    locationProvider.store.setState({ position: null }),
  );
  await captureScreen(hiker, 'recording-vehicle');
  await hiker.setAccuracy(120);
  await hiker.advanceTime(MINUTE_MS);
  await hiker.setPosition(toLatLon(polyline[0]));

  await hiker.runInSimulator(({ databases }) => {
    for (const adapter of databases.adapterByName.values()) {
      adapter.batch = (_operations, callback) => callback({ error: new Error('disk is full') });
    }
  });
  await hiker.page.getByRole('alert').waitFor();
  await captureScreen(hiker, 'recording-storage-full');
  await dragSheet(hiker, 100);
  await captureScreen(hiker, 'recording-all-figures-weak-gps');
});

test('location denied', async ({ createHiker }) => {
  const hiker = await createHiker({ permissions: { location: 'blocked' } });
  await hiker.openTab(hiker.t('common:navigation.hike'));
  await captureScreen(hiker, 'recording-location-denied');
});

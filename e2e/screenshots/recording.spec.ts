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
  await hiker.tapButton(hiker.t('recording:actions.findTrail'));
  await captureScreen(hiker, 'recording-bar');

  await hiker.relaunchApp();
  await hiker.getText(hiker.t('recording:recoveryDialog.title')).waitFor();
  await captureScreen(hiker, 'recording-recovery');
  await hiker.tapButton(hiker.t('recording:actions.resume'));
  await hiker.tapButton(hiker.t('recording:actions.stop'));
  await captureScreen(hiker, 'recording-finish');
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

  await hiker.walkPolyline([point, [lat, lon, point[2]]]);
  await hiker.advanceTime(MINUTE_MS);
  await captureScreen(hiker, 'recording-off-route');

  await hiker.runInSimulator(({ deviceInfo }) => deviceInfo.store.setState({ batteryPercent: 20 }));
  await hiker.advanceTime(MINUTE_MS);
  await hiker.getButton(hiker.t('recording:batterySaver.enable')).waitFor();
  await captureScreen(hiker, 'recording-low-battery');

  await hiker.runInSimulator(({ locationProvider }) =>
    locationProvider.store.setState({ isEnabled: false }),
  );
  await hiker.tapButton(hiker.t('recording:actions.pause'));
  await captureScreen(hiker, 'recording-paused-gps-off');

  await hiker.setPermission('location', 'blocked');
  await captureScreen(hiker, 'recording-permission-revoked');
});

test('location denied', async ({ createHiker }) => {
  const hiker = await createHiker({ permissions: { location: 'blocked' } });
  await hiker.openTab(hiker.t('common:navigation.hike'));
  await captureScreen(hiker, 'recording-location-denied');
});

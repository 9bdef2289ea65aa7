import { buildPolyline } from '@hiking/domain/test/track-builder';
import { startHike } from '../../../test/recording/hiking-phone';
import { waitForState } from '../../../test/wait-for-state';

const NORTH = { durationSec: 100, speedMps: 1 };
const EAST = { speedMps: 1, bearingDeg: 90 };
const WEST = { speedMps: 1, bearingDeg: 270 };
const OUT_AND_BACK = {
  name: 'East ridge',
  trailId: 'east-ridge',
  polyline: buildPolyline([0, 1000, 0].map((eastM) => [eastM, 0, 100 + eastM / 5])),
};

const ASCENT = { ...OUT_AND_BACK, polyline: OUT_AND_BACK.polyline.slice(0, 2) };

async function startFollowing(route = OUT_AND_BACK) {
  const phone = await startHike();
  await phone.account.hike.follower.followRoute(route);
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

test('reports no arrival at the start of an out-and-back route', async () => {
  const phone = await startFollowing();

  await phone.walkLegs([{ durationSec: 20 }]);

  expect(getGuidance(phone).status).toBe('onRoute');
});

test('reports the arrival at the end of an out-and-back route', async () => {
  const phone = await startFollowing();

  await phone.walkLegs(
    [EAST, WEST].map((leg) => ({ ...leg, durationSec: 1000 })),
    50,
  );

  expect(getGuidance(phone).status).toBe('arrived');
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
  await phone.walkLegs([NORTH, NORTH], 50);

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
    { body: 'At your pace you’ll arrive at 18:27. Sunset is at 18:02.' },
  ]);
});

test('warns on an ascent when only the return leg ends after sunset', async () => {
  const phone = await startFollowing(ASCENT);
  phone.services.clock.timeMs = Date.parse('2026-10-10T17:20:00+09:00');

  await phone.walkLegs([{ ...EAST, durationSec: 100 }]);

  expect(phone.services.localNotifier.shownNotifications).toMatchObject([
    { body: 'At your pace, going to the top and back takes until 18:17. Sunset is at 18:02.' },
  ]);
});

test('adds no return leg once the hiker has turned around', async () => {
  const phone = await startFollowing(ASCENT);

  await phone.walkLegs(
    [
      { ...EAST, durationSec: 600 },
      { ...WEST, durationSec: 200 },
    ],
    50,
  );

  expect(getGuidance(phone).returnAt).toBeNull();
});

test('adds no return leg to a climb that ends where the hike began', async () => {
  const phone = await startHike();
  await phone.walkLegs([{ ...EAST, durationSec: 1000, climbM: -200 }], 100);

  await phone.account.hike.follower.followTrackToStart('Back to start');

  expect(getGuidance(phone).returnAt).toBeNull();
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

test('does not alert when an interrupted hike is reopened after sunset', async () => {
  const phone = await startFollowing();
  await phone.walkLegs([{ ...EAST, durationSec: 100 }], 50);
  phone.services.clock.timeMs = Date.parse('2026-10-10T21:00:00+09:00');

  await phone.launchApp();
  await waitForState(phone.account.hike.follower.store, ({ guidance }) => guidance !== null);

  expect(phone.listNotificationIds()).toEqual([]);
});

test('leads back to the start along the recorded track', async () => {
  const phone = await startHike();
  await phone.walkLegs([NORTH, { ...EAST, durationSec: 300, climbM: -60 }], 100);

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

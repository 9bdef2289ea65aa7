import { buildPolyline, TRACK_ORIGIN } from '@hiking/domain/test/track-builder';
import { MINUTE_MS } from '@hiking/domain/time';
import { act, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { addCleanup } from '../../../test/cleanup';
import { setAppState } from '../../../test/native-environment';
import { HikingPhone } from '../../../test/recording/hiking-phone';
import { renderSignedIn } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { themes } from '../../ui';
import { HikeScreen } from './HikeScreen';

const WALK = { durationSec: 180, speedMps: 1 };

async function renderHikeInProgress() {
  const phone = new HikingPhone();
  phone.runtime = (await renderSignedIn(<HikeScreen />, phone.services)).runtime;
  await act(async () => {
    await phone.waitUntilLoaded();
    await phone.recorder.startRecording();
  });
  return phone;
}

function walkLegs(phone, legs, intervalSec = 60) {
  return act(() => phone.walkLegs(legs, intervalSec));
}

function setWindow(window) {
  const defaultWindow = Dimensions.get('window');
  Dimensions.set({ window: { ...defaultWindow, ...window } });
  addCleanup(() => act(async () => Dimensions.set({ window: defaultWindow })));
}

test('draws the track in the color of each speed', async () => {
  const phone = await renderHikeInProgress();

  await walkLegs(
    phone,
    [0.4, 1, 1.5].map((speedMps) => ({ ...WALK, speedMps })),
  );

  const { speedSlow, speedMedium, speedFast } = themes.light.colors;
  const colors = screen.getByTestId('map').props.polylines.map((polyline) => polyline.color);
  expect(colors).toEqual(expect.arrayContaining([speedSlow, speedMedium, speedFast]));
});

test('draws the route back to the start above the track', async () => {
  const phone = await renderHikeInProgress();
  await walkLegs(phone, [WALK]);

  await act(() => phone.account.hike.follower.followTrackToStart('Back to start'));

  const { polylines } = screen.getByTestId('map').props;
  const topPolyline = polylines.toSorted((first, second) => first.zIndex - second.zIndex).at(-1);
  expect(topPolyline.color).toBe(themes.light.colors.route);
});

test('does not redraw the line during a rest', async () => {
  const phone = await renderHikeInProgress();
  await walkLegs(phone, [WALK, { durationSec: 900 }]);
  const { polylines } = screen.getByTestId('map').props;

  await walkLegs(phone, [{ durationSec: 120 }]);

  expect(screen.getByTestId('map').props.polylines).toBe(polylines);
});

test('does not redraw the line in the background', async () => {
  const phone = await renderHikeInProgress();
  addCleanup(() => (AppState.currentState = 'active'));
  await act(async () => setAppState('background'));
  const { polylines } = screen.getByTestId('map').props;

  await walkLegs(phone, [WALK]);

  expect(screen.getByTestId('map').props.polylines).toBe(polylines);
});

test('shows that the disk is full', async () => {
  const phone = await renderHikeInProgress();
  phone.isDiskFull = true;

  await walkLegs(phone, [WALK]);

  expect(screen.getByText('Can’t save to this phone')).toBeOnTheScreen();
});

test('keeps the figures when location is revoked', async () => {
  const phone = await renderHikeInProgress();
  await walkLegs(phone, [WALK]);

  await act(async () => phone.services.permissionService.setStatus('location', 'blocked'));

  await screen.findByRole('button', { name: 'Open settings' });
  expect(screen.getByLabelText('Distance: 0.18 km')).toBeOnTheScreen();
});

test('does not repeat a dismissed pause prompt during the same stop', async () => {
  const phone = await renderHikeInProgress();
  await walkLegs(phone, [{ durationSec: 1800 }], 300);

  await pressButton('Dismiss');
  await walkLegs(phone, [{ durationSec: 1800 }], 300);

  expect(screen.queryByText('Taking a break?')).toBeNull();
});

test('keeps the off-route warning on a small phone while battery saver is offered', async () => {
  setWindow({ width: 360, height: 640, fontScale: 1 });
  const phone = await renderHikeInProgress();
  const polyline = buildPolyline([0, 1000].map((eastM) => [eastM, 0]));
  await act(() =>
    phone.account.hike.follower.followRoute({ name: 'East', trailId: null, polyline }),
  );
  phone.services.deviceInfo.batteryState = { levelPercent: 20, isCharging: false };

  await walkLegs(phone, [WALK]);

  expect(screen.getByText('Off route by 180 m')).toBeOnTheScreen();
});

test('shows no speed while every fix is too inaccurate to count', async () => {
  const phone = await renderHikeInProgress();
  await walkLegs(phone, [WALK]);
  const { clock } = phone.services;
  clock.advanceTime(MINUTE_MS);

  await act(() => phone.recorder.addFix({ ...TRACK_ORIGIN, t: clock.timeMs, altM: 0, accM: 500 }));

  expect(screen.getByLabelText('Speed: –')).toBeOnTheScreen();
});

test('offers no saving before the first fix', async () => {
  await renderHikeInProgress();

  await pressButton('Stop');

  expect(await screen.findByText('Nothing recorded yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save hike' })).toBeNull();
});

test('keeps recording while it asks to confirm a discard', async () => {
  const phone = await renderHikeInProgress();
  await walkLegs(phone, [WALK]);

  await pressButton('Stop');
  await pressButton('Discard');

  expect(await screen.findByText('Discard this hike?')).toBeOnTheScreen();
  expect(phone.recorder.store.getState().status).toBe('recording');
});

import { ApiError } from '@hiking/api/errors';
import { consumeUseEndpoint } from '@hiking/api/quotas';
import { encodeCatalogBundle } from '@hiking/domain/catalog';
import { offsetPosition } from '@hiking/domain/geo';
import { buildEncodedMountainIndex, buildMountain } from '@hiking/domain/test/catalog';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createFakeOrientationSensor } from '../../../test/fakes';
import { FakeApiServer } from '../../../test/fakes/api-server';
import { renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { storeSession } from '../../../test/test-session';
import { pressButton } from '../../../test/user-actions';
import { navigationRef } from '../../navigation/navigation-ref';
import { applyDrag } from './use-alignment';

const MOUNTAIN = buildMountain({ lat: 37.66, lon: 126.98 });
const VIEWPOINT = offsetPosition(MOUNTAIN, 0, -5000);
const LABEL_PATTERN = /^Test Mountain · 700.m · 5\.0.km$/;
/** Half of the window width of the Jest preset. */
const CENTER_X = 375;
/** Exceeds the delay after which a try is counted. */
const TRY_TIMEOUT_MS = 4000;

/** Opens the finder with an unavailable server. */
async function openFinder({ orientation, usedTryCount = 0, blockedPermission } = {}) {
  const server = new FakeApiServer();
  server.setHandler(consumeUseEndpoint, () => new ApiError('unavailable', 'Overloaded'));
  const services = createTestServices({
    server,
    fetch: server.fetch,
    loadCatalogBundle: () => encodeCatalogBundle(buildEncodedMountainIndex([MOUNTAIN]), [], []),
    OrientationSensor: createFakeOrientationSensor(orientation),
  });
  if (blockedPermission) services.permissionService.setStatus(blockedPermission, 'blocked');
  await storeSession(services);
  const { account, runtime } = await renderApp(services);
  await act(async () => {
    await runtime.catalog.waitUntilLoaded();
    for (let index = 0; index < usedTryCount; index++) await account.quotas.consumeUse('ar');
  });
  await act(async () => navigationRef.navigate('ArFinder'));
  return services;
}

async function emitFix({ clock, locationProvider }, position = VIEWPOINT) {
  await waitFor(() => expect([...locationProvider.watches]).not.toEqual([]));
  await act(async () =>
    locationProvider.emitFix({ ...position, t: clock.getTimeMs(), altM: 100, accM: 5 }),
  );
}

/** Uses real time, because fake timers let a `findBy` query expire during real file I/O. */
function waitPastTryTimeout() {
  return act(() => new Promise((resolve) => setTimeout(resolve, TRY_TIMEOUT_MS)));
}

test('corrects the magnetic heading by the declination', async () => {
  // In Seoul, true north is at a magnetic heading of about 9°.
  await emitFix(await openFinder({ orientation: { headingDeg: 9.1, pitchDeg: 0, rollDeg: 0 } }));

  await waitFor(() => {
    const { transform } = getAnimatedStyle(screen.getByTestId(`peak/${MOUNTAIN.id}`));
    expect(Math.abs(transform[0].translateX - CENTER_X)).toBeLessThan(4);
  });
});

test('tapping a label opens its mountain and turns the camera off', async () => {
  await emitFix(await openFinder());

  await fireEventAsync.press(await screen.findByLabelText(LABEL_PATTERN));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'MountainDetail',
    params: { mountainId: MOUNTAIN.id },
  });
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('the last try is counted offline and keeps the labels', async () => {
  await emitFix(await openFinder({ usedTryCount: 2 }));

  await screen.findByText('0 of 3 free tries left');

  expect(await screen.findByLabelText(LABEL_PATTERN)).toBeOnTheScreen();
});

test('counts no try without a fix', async () => {
  const services = await openFinder();

  await waitPastTryTimeout();

  expect(await screen.findByText('Finding your position')).toBeOnTheScreen();
  expect(services.server.getRequests(consumeUseEndpoint)).toEqual([]);
});

test('counts no try where there is no peak', async () => {
  const services = await openFinder();
  await emitFix(services, { lat: 10, lon: 10 });

  await waitPastTryTimeout();

  expect(await screen.findByText('No peaks nearby')).toBeOnTheScreen();
  expect(services.server.getRequests(consumeUseEndpoint)).toEqual([]);
});

test('counts no try when the camera fails to open', async () => {
  const services = await openFinder();
  await emitFix(services);

  await fireEventAsync(await screen.findByTestId('camera'), 'error');
  await waitPastTryTimeout();

  expect(await screen.findByText('Can’t open the camera')).toBeOnTheScreen();
  expect(services.server.getRequests(consumeUseEndpoint)).toEqual([]);
});

test('lists the direction of each peak on a phone without a compass', async () => {
  await emitFix(await openFinder({ orientation: null }));
  await screen.findByText('No compass found');

  await pressButton('Peaks around you');

  expect(await screen.findByText('N 0°')).toBeOnTheScreen();
});

test.each(['camera', 'location'])('a blocked %s permission leads to the settings', async (name) => {
  const { permissionService } = await openFinder({ blockedPermission: name });

  await pressButton('Open settings');

  expect(permissionService.openSettingsCount).toBe(1);
});

test('a drag along a sideways phone corrects the heading, not the pitch', () => {
  const drag = { changeX: 0, changeY: -107 };

  const alignment = applyDrag({ headingDeg: 0, pitchDeg: 0 }, drag, 90, {
    width: 390,
    height: 844,
  });

  expect(alignment).toEqual({ headingDeg: expect.closeTo(-10, 1), pitchDeg: expect.closeTo(0) });
});

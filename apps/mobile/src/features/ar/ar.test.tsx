import { ApiError } from '@hiking/api/errors';
import { consumeUseEndpoint } from '@hiking/api/quotas';
import { encodeCatalogBundle } from '@hiking/domain/catalog';
import { offsetPosition } from '@hiking/domain/geo';
import { buildEncodedMountainIndex, buildMountain } from '@hiking/domain/test/catalog';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, cleanupAsync, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Button, Text } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createFakeOrientationSensor } from '../../../test/fakes';
import { FakeApiServer } from '../../../test/fakes/api-server';
import { renderSignedIn } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { storeSession } from '../../../test/test-session';
import { pressButton } from '../../../test/user-actions';
import { getAppRuntime } from '../../runtime/app-runtime';
import { ArFinderScreen } from './ArFinderScreen';
import { ArViewfinder } from './ArViewfinder';
import { applyDrag } from './use-alignment';

const MOUNTAIN = buildMountain({ lat: 37.66, lon: 126.98 });
const VIEWPOINT = offsetPosition(MOUNTAIN, 0, -5000);
const LABEL_PATTERN = /^Test Mountain · 700.m · 5\.0.km$/;
/** Half of the window width of the Jest preset. */
const CENTER_X = 375;
/** Exceeds the camera's start timeout and the compass timeout. */
const ALL_TIMEOUTS_MS = 4000;

/** Starts the runtime with an unavailable server, and loads the catalog. */
async function startServices(orientation) {
  const server = new FakeApiServer();
  server.setHandler(consumeUseEndpoint, () => new ApiError('unavailable', 'Overloaded'));
  const services = createTestServices({
    fetch: server.fetch,
    loadCatalogBundle: () => encodeCatalogBundle(buildEncodedMountainIndex([MOUNTAIN]), [], []),
    OrientationSensor: createFakeOrientationSensor(orientation),
  });
  await storeSession(services);
  await (await getAppRuntime(services)).catalog.waitUntilLoaded();
  return services;
}

const Stack = createNativeStackNavigator();
const Home = ({ navigation }) => (
  <Button title="Open" onPress={() => navigation.navigate('ArFinder')} />
);
const MountainDetail = ({ route }) => <Text>Detail of {route.params.mountainId}</Text>;

async function openFinder({ orientation, usedTryCount = 0, blockedPermission } = {}) {
  const services = await startServices(orientation);
  if (blockedPermission) services.permissionService.setStatus(blockedPermission, 'blocked');
  const { account } = await renderSignedIn(
    <Stack.Navigator>
      <Stack.Screen name="Home" component={Home} />
      <Stack.Screen name="ArFinder" component={ArFinderScreen} />
      <Stack.Screen name="MountainDetail" component={MountainDetail} />
    </Stack.Navigator>,
    services,
  );
  for (let index = 0; index < usedTryCount; index++) await account.quotas.consumeUse('ar');
  await pressButton('Open');
  return services;
}

async function emitFix({ clock, locationProvider }, position = VIEWPOINT) {
  await act(async () =>
    locationProvider.emitFix({ ...position, t: clock.getTimeMs(), altM: 100, accM: 5 }),
  );
}

test('corrects the magnetic heading by the declination', async () => {
  // In Seoul, true north is at a magnetic heading of about 9°.
  await emitFix(await openFinder({ orientation: { headingDeg: 9.1, pitchDeg: 0, rollDeg: 0 } }));

  await waitFor(() => {
    const { transform } = getAnimatedStyle(screen.getByTestId(`peak/${MOUNTAIN.id}`));
    expect(Math.abs(transform[0].translateX - CENTER_X)).toBeLessThan(4);
  });
});

test('tapping a label opens its mountain', async () => {
  await emitFix(await openFinder());

  await fireEventAsync.press(await screen.findByLabelText(LABEL_PATTERN));

  expect(screen.getByText(`Detail of ${MOUNTAIN.id}`)).toBeOnTheScreen();
});

test('unmounts the camera while another screen covers the finder', async () => {
  await emitFix(await openFinder());

  await fireEventAsync.press(await screen.findByLabelText(LABEL_PATTERN));

  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('the last try is counted offline and keeps the labels', async () => {
  await emitFix(await openFinder({ usedTryCount: 2 }));

  await screen.findByText('0 of 3 free tries left');

  expect(await screen.findByLabelText(LABEL_PATTERN)).toBeOnTheScreen();
});

test('replaces the viewfinder when the camera fails to open', async () => {
  await openFinder();

  await fireEventAsync(await screen.findByTestId('camera'), 'error');

  expect(screen.getByText('Can’t open the camera')).toBeOnTheScreen();
});

test('removes the camera file when its photo is closed', async () => {
  const services = await openFinder();
  const { fileSystem, photoPicker } = services;
  const path = `${fileSystem.cacheDirectory}/camera.jpg`;
  await fileSystem.writeText(path, 'jpeg');
  photoPicker.selectedPhotos = [{ path, byteCount: 4, widthPx: 3, heightPx: 4 }];
  await emitFix(services);
  await screen.findByLabelText(LABEL_PATTERN);
  await pressButton('Take a photo');
  await fireEventAsync(await screen.findByRole('img', { name: 'AR photo' }), 'layout', {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
  await fireEventAsync(screen.getByTestId('capture-image'), 'loadEnd');
  await screen.findByRole('button', { name: 'Share photo', busy: false });

  await pressButton('Done');

  await waitFor(async () => expect(await fileSystem.exists(path)).toBe(false));
});

describe('ArViewfinder', () => {
  const expireTimeouts = () => act(() => jest.advanceTimersByTimeAsync(ALL_TIMEOUTS_MS));

  /** Fakes the timers only after the file I/O of the startup, which they cannot advance. */
  async function renderViewfinder(orientation) {
    const services = await startServices(orientation);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const onReady = jest.fn();
    await renderSignedIn(<ArViewfinder onReady={onReady} />, services);
    await expireTimeouts();
    return { services, onReady };
  }

  // Reanimated unregisters its frame callbacks on the timers that registered them.
  afterEach(async () => {
    await cleanupAsync();
    await expireTimeouts();
    jest.useRealTimers();
  });

  test('calls onReady, which counts a try, once it has a position and a peak', async () => {
    const { services, onReady } = await renderViewfinder();
    await emitFix(services);

    await expireTimeouts();

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['without a fix', () => {}],
    ['where there is no peak', (services) => emitFix(services, { lat: 10, lon: 10 })],
    [
      'after a camera error has unmounted it',
      (services) => emitFix(services).then(screen.unmountAsync),
    ],
  ])('does not call onReady %s', async (_condition, arrangeCondition) => {
    const { services, onReady } = await renderViewfinder();
    await arrangeCondition(services);

    await expireTimeouts();

    expect(onReady).not.toHaveBeenCalled();
  });

  test('reports a compass that delivers no reading', async () => {
    await renderViewfinder(null);

    expect(screen.getByText('No compass found')).toBeOnTheScreen();
  });

  test('lists the direction of each peak without a compass', async () => {
    await emitFix((await renderViewfinder(null)).services);

    await pressButton('Peaks around you');

    expect(screen.getByText('N 0°')).toBeOnTheScreen();
  });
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

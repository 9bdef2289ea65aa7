import {
  getCatalogInfoEndpoint,
  getMountainIndexEndpoint,
  searchTrailsEndpoint,
} from '@hiking/api/catalog';
import { encodeCatalogBundle } from '@hiking/domain/catalog';
import { EMPTY_MOUNTAIN_FILTER } from '@hiking/domain/filter';
import { offsetPosition } from '@hiking/domain/geo';
import {
  buildEncodedMountainIndex,
  buildMountain,
  buildPoi,
  buildTrail,
} from '@hiking/domain/test/catalog';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { FakeApiServer } from '../../../test/fakes/api-server';
import { renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { storeSession } from '../../../test/test-session';
import { navigationRef } from '../../navigation/navigation-ref';

const mountain = buildMountain();
const trail = buildTrail();

/** Starts the app signed in, with a bundled catalog. Without `server`, the server is unreachable. */
async function startApp({
  mountains = [mountain],
  trails = [trail],
  pois = [],
  regions,
  server,
} = {}) {
  const index = buildEncodedMountainIndex(mountains, { trails, regions });
  const bundle = encodeCatalogBundle(index, [], [{ mountain, trails, pois }]);
  const services = createTestServices({
    loadCatalogBundle: () => bundle,
    ...(server && { fetch: server.fetch }),
  });
  await storeSession(services);
  await renderApp(services);
  await screen.findByText('Around this area');
  return services;
}

const openScreen = (name, params) => act(async () => navigationRef.navigate(name, params));
const pressControl = async (label) => fireEventAsync.press(await screen.findByLabelText(label));

describe('Map home', () => {
  test('labels the most famous mountain instead of counting its cluster', async () => {
    const neighbor = buildMountain({ id: 'neighbor', ...offsetPosition(mountain, 100, 0) });

    await startApp({ mountains: [neighbor, { ...mountain, fame: 90 }] });

    expect(await screen.findByLabelText('Test Mountain, 700 m')).toBeOnTheScreen();
  });

  test('lists the mountains of a cluster that zooming cannot split', async () => {
    const colocatedMountains = ['A', 'B'].map((id) =>
      buildMountain({ id, name: `Twin ${id}`, ...offsetPosition(mountain, 3000, 0) }),
    );
    await startApp({ mountains: [mountain, ...colocatedMountains] });

    await pressControl('2 mountains');
    await pressControl('2 mountains');

    expect(await screen.findByText('Twin B · 700 m')).toBeOnTheScreen();
  });

  test('hides a mountain that matches no filter', async () => {
    await startApp();

    await pressControl('Distance');
    await fireEventAsync.press(await screen.findByText('15 km or more'));

    expect(await screen.findByText('No mountains match')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Test Mountain, 700 m')).toBeNull();
  });

  test('loads the index on retry after the first download failed', async () => {
    const server = new FakeApiServer();
    const services = createTestServices({ fetch: server.fetch });
    await storeSession(services);
    await renderApp(services);
    const retryButton = await screen.findByText('Try again');
    const index = buildEncodedMountainIndex([mountain], { trails: [trail] });
    server.setHandler(getCatalogInfoEndpoint, () => index.info);
    server.setHandler(getMountainIndexEndpoint, () => index);

    await fireEventAsync.press(retryButton);

    expect(await screen.findByLabelText('Test Mountain, 700 m')).toBeOnTheScreen();
  });
});

describe('Search', () => {
  test('opens a trail that the server found', async () => {
    const server = new FakeApiServer();
    server.setHandler(searchTrailsEndpoint, () => ({ results: [{ trail, mountain }] }));
    await startApp({ server });
    await openScreen('Search');

    await fireEventAsync.changeText(
      await screen.findByPlaceholderText('Search mountains and trails'),
      'village',
    );
    await fireEventAsync.press(await screen.findByText(trail.name));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'TrailDetail',
      params: { trailId: trail.id },
    });
  });
});

describe('Mountain detail', () => {
  test('shows the country', async () => {
    const country = { name: 'KR', names: { en: 'South Korea' }, aliases: [] };
    await startApp({ regions: { countryByCode: { KR: country }, provinceByMountainId: {} } });

    await openScreen('MountainDetail', { mountainId: mountain.id });

    expect(await screen.findByText(/South Korea/)).toBeOnTheScreen();
  });

  test('drops the filter when it is opened again without one', async () => {
    await startApp();
    const filter = { ...EMPTY_MOUNTAIN_FILTER, distanceM: { min: 15_000, max: null } };
    await openScreen('MountainDetail', { mountainId: mountain.id, filter });
    await screen.findByText('Show all');

    await openScreen('MountainDetail', { mountainId: mountain.id });

    expect(await screen.findByText(trail.name)).toBeOnTheScreen();
  });

  test('opens directions to a trailhead', async () => {
    const { externalApps } = await startApp({ pois: [buildPoi()] });
    await openScreen('MountainDetail', { mountainId: mountain.id });

    await fireEventAsync.press(await screen.findByText('Directions to a trailhead'));
    await pressControl('Directions to Test Village');

    expect(externalApps.openedDirections).toEqual([
      { destination: trail.trailhead, label: 'Test Village' },
    ]);
  });

  test('shows the indexed mountain with the cause when its details are unavailable', async () => {
    await startApp({ mountains: [mountain, buildMountain({ id: 'other', name: 'Other Peak' })] });

    await openScreen('MountainDetail', { mountainId: 'other' });

    // One notice for the trails and one for the meetups.
    await waitFor(() => expect(screen.getAllByText('Can’t reach the server')).toHaveLength(2));
    expect(screen.getByRole('heading', { name: 'Other Peak' })).toBeOnTheScreen();
  });
});

describe('Trail detail', () => {
  test('shows an unknown gain as unknown', async () => {
    await startApp({ trails: [buildTrail({ elevGainM: null })] });

    await openScreen('TrailDetail', { trailId: trail.id });

    expect(await screen.findByLabelText('Elevation gain: Unknown')).toBeOnTheScreen();
  });

  test('shows the distance of the nearest parking lot', async () => {
    const pois = [900, 300].map((eastM) =>
      buildPoi({
        id: `parking-${eastM}`,
        type: 'parking',
        ...offsetPosition(trail.trailhead, eastM, 0),
      }),
    );
    await startApp({ pois });

    await openScreen('TrailDetail', { trailId: trail.id });

    expect(await screen.findByLabelText('Parking 300 m')).toBeOnTheScreen();
  });

  test('lists only the springs beside the trail', async () => {
    const pois = [50, 400].map((eastM) =>
      buildPoi({
        id: `spring-${eastM}`,
        type: 'spring',
        ...offsetPosition(trail.trailhead, eastM, 1200),
      }),
    );
    await startApp({ pois });

    await openScreen('TrailDetail', { trailId: trail.id });

    expect(await screen.findAllByText('1.2 km from the start')).toHaveLength(1);
  });
});

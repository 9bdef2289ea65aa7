import { getBoundsAround, isInBounds, offsetPosition } from '@hiking/domain/geo';
import { listTilesInBounds } from '@hiking/terrain/tiles';
import { act, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';
import { renderSignedIn } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { themes } from '../../ui';
import { getTileFile } from './map-storage';
import { truncatePeakName } from './peak-label';
import { buildRoutePolylines } from './route-polylines';
import { RouteThumbnail } from './RouteThumbnail';
import { NATIVE_MAP_TIMEOUT_MS, TopoMap } from './TopoMap';
import { useMapArtwork } from './use-map-artwork';

const CENTER = { lat: 35.5, lon: 125.5 };
const RUNS = [{ style: 'planned', positions: [offsetPosition(CENTER, -500, -500), CENTER] }];
const INCLUDE_HIDDEN = { includeHiddenElements: true };

function HikeMap(props) {
  const artwork = useMapArtwork();
  return (
    <TopoMap
      initialView={{ center: CENTER, zoom: 14 }}
      polylines={artwork.createRoutePolylines('route', RUNS)}
      markers={[artwork.createPositionMarker(CENTER)]}
      {...props}
    />
  );
}

const storeFile = (services, { path }) => services.fileSystem.writeBytes(path, Uint8Array.of(1));

describe('TopoMap', () => {
  test('gives the native map the URL and the path of getTileFile', async () => {
    const services = createTestServices();
    await renderSignedIn(<HikeMap />, services);

    const { urlTemplate, cacheDirectory } = screen.getByTestId('map').props.tileOverlay;

    expect(getTileFile(services, 'light', { z: 8, x: 1, y: 2 })).toEqual({
      url: urlTemplate.replace('{z}/{x}/{y}', '8/1/2'),
      path: `${cacheDirectory}/8/1/2`,
    });
  });

  test('draws no tiles over the satellite layer', async () => {
    await renderSignedIn(<HikeMap layer="satellite" />, createTestServices());

    expect(screen.getByTestId('map').props.tileOverlay).toBeNull();
  });

  test('draws cached tiles over any layer while offline', async () => {
    const services = createTestServices();
    await renderSignedIn(<HikeMap layer="satellite" />, services);

    await act(async () => services.networkMonitor.setOnline(false));

    expect(screen.getByTestId('map').props.tileOverlay.isOffline).toBe(true);
  });

  test('moves a position above the bottom padding', async () => {
    const ref = createRef();
    const onViewportChange = jest.fn();
    const map = <HikeMap ref={ref} padding={{ bottom: 300 }} onViewportChange={onViewportChange} />;
    await renderSignedIn(map, createTestServices());

    await act(async () => ref.current.moveTo({ lat: 0, lon: 0 }, 10));

    const expectedLat = (-150 * 360) / (256 * 2 ** 10);
    expect(onViewportChange.mock.lastCall[0].center.lat).toBeCloseTo(expectedLat, 4);
  });

  test('lays the markers out again when the camera moves', async () => {
    const ref = createRef();
    const position = offsetPosition(CENTER, 50_000, 0);
    const marker = {
      id: 'peak',
      position,
      radius: 12,
      isOptional: true,
      anchor: { x: 0.5, y: 0.5 },
      accessibilityLabel: 'Peak',
    };
    await renderSignedIn(<HikeMap ref={ref} markers={[marker]} />, createTestServices());

    await act(async () => ref.current.moveTo(position));

    expect(screen.getByLabelText('Peak')).toBeOnTheScreen();
  });
});

describe('TopoMap when the native map never becomes ready', () => {
  const StalledMapView = ({ onReady }) => <View testID="map" onReady={onReady} />;
  let services;

  beforeEach(() => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['setImmediate', 'nextTick'] });
    services = createTestServices({ MapView: StalledMapView });
    services.networkMonitor.setOnline(false);
  });

  async function advancePastTimeout() {
    await act(async () => jest.advanceTimersByTime(NATIVE_MAP_TIMEOUT_MS));
    await act(async () => jest.runOnlyPendingTimers());
    jest.useRealTimers();
  }

  test('shows the route and the position', async () => {
    await renderSignedIn(<HikeMap />, services);

    await advancePastTimeout();

    expect(screen.getByTestId('polyline/route/0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
  });

  test.each([14, 11])('shows a stored tile of zoom %d', async (zoom) => {
    const [tile] = listTilesInBounds(getBoundsAround(CENTER, 0), zoom);
    const file = getTileFile(services, 'light', tile);
    await storeFile(services, file);
    await renderSignedIn(<HikeMap />, services);

    await advancePastTimeout();

    const [image] = await screen.findAllByTestId('map-tile');
    expect(image.props.source.uri).toContain(file.path);
  });

  test('applies a camera move that was made while waiting', async () => {
    const ref = createRef();
    const onViewportChange = jest.fn();
    const destination = { lat: 42.6, lon: 1.4 };
    await renderSignedIn(<HikeMap ref={ref} onViewportChange={onViewportChange} />, services);
    ref.current.fitBounds(getBoundsAround(destination, 1000));

    await advancePastTimeout();

    expect(isInBounds(destination, onViewportChange.mock.lastCall[0].bounds)).toBe(true);
  });

  test('returns to a native map that becomes ready late', async () => {
    await renderSignedIn(<HikeMap />, services);
    await advancePastTimeout();

    await act(async () => screen.getByTestId('map').props.onReady());

    expect(screen.queryByTestId('fallback-map')).toBeNull();
  });
});

describe('artwork', () => {
  test('every casing lies below every line of its route', () => {
    const runs = ['slow', 'fast'].map((style) => ({ ...RUNS[0], style }));

    const polylines = buildRoutePolylines('track', runs, themes.light.colors);

    const sortedIds = polylines
      .sort((first, second) => first.zIndex - second.zIndex)
      .map(({ id }) => id);
    expect(sortedIds).toEqual(['track/0/casing', 'track/1/casing', 'track/0', 'track/1']);
  });

  test('an excluded run is one dashed line', () => {
    const runs = [{ ...RUNS[0], style: 'excluded' }];

    expect(buildRoutePolylines('track', runs, themes.light.colors)).toMatchObject([
      { isDashed: true },
    ]);
  });

  test('a long peak name ends with an ellipsis', () => {
    expect(truncatePeakName('Pic de la Portella de Joan Antoni')).toMatch(
      /^Pic de la Portella.*…$/,
    );
  });

  test('RouteThumbnail shows the route without any tile', async () => {
    await renderSignedIn(
      <RouteThumbnail runs={RUNS} width={92} height={72} />,
      createTestServices(),
    );

    expect(screen.getByTestId('polyline/outline/0', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });
});

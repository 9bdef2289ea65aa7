import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import { resetNativeEnvironment, setPlatform } from '../../../test/native-environment';
import { computeViewport } from '../../platform/map-camera';
import { NativeMapView } from './NativeMapView';
import { updatePolylineStack } from './polyline-stack';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'Map',
  Marker: 'Marker',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
}));

const SIZE = { width: 256, height: 512 };
const CAMERA = { center: { lat: 37, lon: 127 }, zoom: 3 };
const TILE_OVERLAY = {
  urlTemplate: 'https://api.example.com/{z}/{x}/{y}',
  cacheDirectory: '/documents/tiles',
  minZoom: 8,
  maxNativeZoom: 16,
  isOffline: true,
};

beforeEach(resetNativeEnvironment);

function renderMap(props = {}) {
  const ref = createRef();
  const callbacks = { onReady: jest.fn(), onViewportChange: jest.fn() };
  const nativeMap = { animateCamera: jest.fn(), animateToRegion: jest.fn(), setCamera: jest.fn() };
  const defaultProps = {
    initialCamera: CAMERA,
    baseLayer: 'standard',
    colorScheme: 'light',
    tileOverlay: null,
    polylines: [],
    markers: [],
  };
  render(<NativeMapView ref={ref} {...defaultProps} {...callbacks} {...props} />, {
    createNodeMock: () => nativeMap,
  });
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: SIZE } });
  act(() => getNativeProps('Map').onMapReady());
  const getViewport = () => callbacks.onViewportChange.mock.lastCall[0];
  return { handle: ref.current, nativeMap, getViewport, onReady: callbacks.onReady };
}

function getNativeProps(componentName) {
  return screen.UNSAFE_getByType(componentName).props;
}

function buildPolyline(id, zIndex, lat = 37) {
  return {
    id,
    zIndex,
    color: '#2457D6',
    width: 4,
    positions: [
      { lat, lon: 127 },
      { lat: lat + 0.1, lon: 127.1 },
    ],
  };
}

describe('camera', () => {
  test('reports the initial viewport when the map is ready', () => {
    const { bounds } = renderMap().getViewport();

    expect(bounds).toMatchObject({ west: expect.closeTo(104.5), east: expect.closeTo(149.5) });
  });

  test('ignores a repeated ready event', () => {
    const { onReady } = renderMap();

    act(() => getNativeProps('Map').onMapReady());

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('moves Google Maps by zoom level', () => {
    const { handle, nativeMap } = renderMap();

    handle.moveCamera({ ...CAMERA, zoom: 14 }, { isAnimated: false });

    expect(nativeMap.setCamera).toHaveBeenCalledWith({
      center: { latitude: 37, longitude: 127 },
      zoom: 14,
      heading: 0,
      pitch: 0,
    });
  });

  test('moves MapKit by longitude span', () => {
    setPlatform('ios');
    const { handle, nativeMap } = renderMap();

    handle.moveCamera(CAMERA, { isAnimated: false });

    expect(nativeMap.animateToRegion.mock.calls[0]).toMatchObject([
      { latitude: 37, longitude: 127, longitudeDelta: 45 },
      0,
    ]);
  });

  test('recovers the camera from an Android region across the antimeridian', () => {
    const { getViewport } = renderMap();
    const { north, south } = computeViewport(
      { center: { lat: 60, lon: 179 }, zoom: 3 },
      SIZE,
    ).bounds;

    getNativeProps('Map').onRegionChangeComplete({
      latitude: (north + south) / 2,
      latitudeDelta: north - south,
      longitude: 179,
      longitudeDelta: 45 - 360,
    });

    expect(getViewport()).toMatchObject({
      center: { lat: expect.closeTo(60) },
      zoom: 3,
      bounds: { east: expect.closeTo(201.5) },
    });
  });
});

describe('tiles', () => {
  test('draws cached 512 px tiles offline', () => {
    renderMap({ tileOverlay: TILE_OVERLAY });

    expect(getNativeProps('UrlTile')).toMatchObject({
      tileCachePath: '/documents/tiles',
      tileSize: 512,
      maximumNativeZ: 16,
      offlineMode: true,
    });
  });

  test.each([
    ['minimumZ', 'android'],
    ['tileCacheMaxAge', 'ios'],
  ])('omits %s on %s', (propName, os) => {
    setPlatform(os);

    renderMap({ tileOverlay: TILE_OVERLAY });

    expect(getNativeProps('UrlTile')).not.toHaveProperty(propName);
  });
});

test('shows the satellite layer with labels', () => {
  renderMap({ baseLayer: 'satellite' });

  expect(getNativeProps('Map').mapType).toBe('hybrid');
});

test('raises the logo without moving the camera center', () => {
  renderMap({ logoInsetBottom: 100 });

  expect(getNativeProps('Map').mapPadding).toMatchObject({ top: 100, bottom: 100 });
});

test('reports the position of a press', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  getNativeProps('Map').onPress({ nativeEvent: { coordinate: { latitude: 37, longitude: 127 } } });

  expect(onPress).toHaveBeenCalledWith({ lat: 37, lon: 127 });
});

test.each([
  ['android', 16],
  ['ios', 8],
])('a dash of 8 points has the %s length %d at pixel ratio 2', (os, expectedLength) => {
  setPlatform(os);

  renderMap({ polylines: [{ ...buildPolyline('route', 1), isDashed: true }] });

  expect(getNativeProps('Polyline').lineDashPattern[0]).toBe(expectedLength);
});

test('converts a marker anchor to a MapKit center offset', () => {
  const marker = {
    id: 'peak',
    position: CAMERA.center,
    content: <Text>Peak</Text>,
    contentKey: '',
    width: 40,
    height: 60,
    anchor: { x: 0.5, y: 1 },
    zIndex: 1,
    accessibilityLabel: 'Peak',
  };

  renderMap({ markers: [marker] });

  expect(getNativeProps('Marker').centerOffset).toEqual({ x: 0, y: -30 });
});

describe('MapKit polyline order', () => {
  test('mounts polylines in ascending zIndex', () => {
    setPlatform('ios');

    renderMap({ polylines: [buildPolyline('line', 2), buildPolyline('casing', 1)] });

    expect(screen.UNSAFE_getAllByType('Polyline').map(({ props }) => props.zIndex)).toEqual([1, 2]);
  });

  test('a change adds again only the higher polylines that it overlaps', () => {
    const unchangedPolylines = [
      buildPolyline('lower', 0),
      buildPolyline('overlapping', 2),
      buildPolyline('distant', 2, 38),
    ];
    const previousStack = updatePolylineStack(
      [],
      [buildPolyline('changed', 1), ...unchangedPolylines],
    );

    const stack = updatePolylineStack(previousStack, [
      buildPolyline('changed', 1, 37.01),
      ...unchangedPolylines,
    ]);

    const addedEntries = stack.filter(({ revision }) => revision > 1);
    expect(addedEntries.map(({ polyline }) => polyline.id)).toEqual(['changed', 'overlapping']);
  });
});

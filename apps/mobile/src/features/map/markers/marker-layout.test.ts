import { MAX_CLUSTER_COUNT } from '@hiking/domain/cluster';
import { themes } from '../../../ui';
import { translateCamera } from '../camera-math';
import { createCatalogMarkerFactory, createDotMarkerFactory } from './marker-factory';
import { layOutMarkers } from './marker-layout';

const CAMERA = { center: { lat: 37, lon: 127 }, zoom: 14 };
const SIZE = { width: 400, height: 800 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

const translateKey = (key) => key;
const formatter = { formatElevation: (elevationM) => `${elevationM} m` };
const catalogFactory = createCatalogMarkerFactory(themes.light, translateKey, formatter);
const dotFactory = createDotMarkerFactory(themes.light, translateKey);

/** Returns the position at `x` and `y` points from the top-left corner of the view. */
function getPosition(x, y) {
  return translateCamera(CAMERA, x - SIZE.width / 2, y - SIZE.height / 2).center;
}

function buildPeak(x, y) {
  const position = getPosition(x, y);
  const id = `peak/${x}/${y}`;
  return catalogFactory.createPeakMarker({ id, position, name: 'Baegundae', elevationM: 836 });
}

function buildPoi(x, y) {
  const position = getPosition(x, y);
  return catalogFactory.createPoiMarker({ id: `poi/${x}/${y}`, position, type: 'spring' });
}

const buildOwnPosition = (x, y) => dotFactory.createPositionMarker(getPosition(x, y));

function buildRequiredMarker(x, y, sideLength) {
  const frame = { width: sideLength, height: sideLength, anchor: { x: 0.5, y: 0.5 } };
  return { id: 'required', position: getPosition(x, y), ...frame };
}

function runLayout(markers, options = {}) {
  const defaults = { padding: NO_PADDING, controlSizes: {}, polylines: [] };
  return layOutMarkers(markers, { camera: CAMERA, size: SIZE, ...defaults, ...options });
}

const getLabel = (marker) => marker.content.props.label;

describe('a peak label', () => {
  test('is below its marker by default', () => {
    const [peak] = runLayout([buildPeak(200, 400)]);

    expect(getLabel(peak).side).toBe('below');
  });

  test("avoids the user's position", () => {
    const [peak] = runLayout([buildPeak(200, 400), buildOwnPosition(200, 430)]);

    expect(getLabel(peak).side).toBe('above');
  });

  test('moves outward when a larger marker is on the summit', () => {
    const [peak] = runLayout([buildPeak(200, 400), buildRequiredMarker(200, 400, 44)]);

    expect(getLabel(peak).box.y).toBeGreaterThanOrEqual(22);
  });

  test('avoids the label of an earlier peak', () => {
    const [, secondPeak] = runLayout([buildPeak(200, 400), buildPeak(260, 400)]);

    expect(getLabel(secondPeak).side).toBe('above');
  });

  test('avoids a later marker', () => {
    const [peak] = runLayout([buildPeak(200, 400), buildPoi(200, 440)]);

    expect(getLabel(peak).side).toBe('above');
  });

  test('avoids the route', () => {
    const polylines = [{ positions: [getPosition(200, 430), getPosition(200, 400)] }];

    const [peak] = runLayout([buildPeak(200, 400)], { polylines });

    expect(getLabel(peak).side).toBe('above');
  });

  test('avoids the bottom padding', () => {
    const [peak] = runLayout([buildPeak(200, 460)], { padding: { ...NO_PADDING, bottom: 300 } });

    expect(getLabel(peak).side).toBe('above');
  });

  test('avoids a control', () => {
    const controlSizes = { left: { width: 150, height: 44 } };

    const [peak] = runLayout([buildPeak(100, 715)], { controlSizes });

    expect(getLabel(peak).side).toBe('above');
  });

  test('stays inside the view', () => {
    const [peak] = runLayout([buildPeak(385, 400)]);

    expect(getLabel(peak).side).toBe('left');
  });

  test('is omitted when every position is occupied', () => {
    const [peak] = runLayout([buildPeak(200, 400), buildRequiredMarker(200, 400, 100)]);

    expect(getLabel(peak)).toBeNull();
  });

  test('beside its marker leaves the anchor on the disc', () => {
    const [{ anchor, width }] = runLayout([buildPeak(15, 400)]);

    expect(anchor.x * width).toBeCloseTo(22);
  });
});

describe('an optional marker is omitted', () => {
  test('under a control', () => {
    const controlSizes = { right: { width: 44, height: 96 } };

    expect(runLayout([buildPeak(360, 700)], { controlSizes })).toEqual([]);
  });

  test('under the top padding', () => {
    expect(runLayout([buildPeak(200, 95)], { padding: { ...NO_PADDING, top: 100 } })).toEqual([]);
  });

  test('where it overlaps an earlier one', () => {
    const firstPoi = buildPoi(200, 400);

    expect(runLayout([firstPoi, buildPoi(210, 400)])).toEqual([firstPoi]);
  });

  test('beyond MAX_CLUSTER_COUNT', () => {
    const pois = Array.from({ length: 90 }, (_value, index) =>
      buildPoi(40 + 40 * (index % 9), 40 + 40 * Math.floor(index / 9)),
    );

    expect(runLayout(pois)).toHaveLength(MAX_CLUSTER_COUNT);
  });
});

test("the user's position is kept under a control", () => {
  const controlSizes = { right: { width: 44, height: 96 } };

  expect(runLayout([buildOwnPosition(360, 700)], { controlSizes })).toHaveLength(1);
});

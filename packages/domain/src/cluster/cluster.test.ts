import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  computeDistanceM,
  offsetPosition,
  TILE_SIZE_PX,
  toLatitude,
  toMercatorY,
  wrapDegrees,
} from '../geo';
import {
  computeClusters,
  MARKER_BOX_HEIGHT_PX,
  MARKER_BOX_WIDTH_PX,
  MAX_CLUSTER_COUNT,
  Quadtree,
} from './index';

const SEOUL = { lat: 37.5665, lon: 126.978 };
const WORLD_BOUNDS = { west: -180, south: -90, east: 180, north: 90 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

function createPositionArbitrary(maxLat, maxLon) {
  const createDegrees = (limit) =>
    fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
  return fc.record({ lat: createDegrees(maxLat), lon: createDegrees(maxLon) });
}

const worldPosition = createPositionArbitrary(90, 180);
const worldPositions = fc.array(worldPosition, { maxLength: 300, size: 'max' });
const regionPositions = fc.array(createPositionArbitrary(1, 1), { maxLength: 300, size: 'max' });
const fractionalZoom = fc.double({ min: 0, max: 12, noNaN: true });

function buildViewport(center, zoom, widthPx = 390, heightPx = 844) {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const halfWidthDeg = (widthPx / worldSizePx) * 180;
  const halfHeight = heightPx / worldSizePx / 2;
  const bounds = {
    west: center.lon - halfWidthDeg,
    east: center.lon + halfWidthDeg,
    north: toLatitude(toMercatorY(center.lat) - halfHeight),
    south: toLatitude(toMercatorY(center.lat) + halfHeight),
  };
  return { bounds, zoom };
}

function sumItemCounts(clusters) {
  return clusters.reduce((sum, cluster) => sum + cluster.itemCount, 0);
}

describe('computeClusters', () => {
  test('returns no clusters for an empty index', () => {
    expect(computeClusters(new Quadtree(), buildViewport(SEOUL, 10))).toEqual([]);
  });

  test('represents a cluster by its most important item', () => {
    const famousPeak = offsetPosition(SEOUL, 500, 0);
    const quadtree = new Quadtree([famousPeak, SEOUL]);

    expect(computeClusters(quadtree, buildViewport(SEOUL, 8))).toMatchObject([
      { topItem: famousPeak, itemCount: 2 },
    ]);
  });

  test('omits an item just outside the viewport', () => {
    const quadtree = new Quadtree([offsetPosition(SEOUL, 1600, 0)]);

    expect(computeClusters(quadtree, buildViewport(SEOUL, 14))).toEqual([]);
  });

  test('merges neighbors on opposite sides of the antimeridian', () => {
    const quadtree = new Quadtree([
      { lat: -17, lon: 179.99 },
      { lat: -17, lon: -179.99 },
    ]);

    const clusters = computeClusters(quadtree, buildViewport({ lat: -17, lon: 179.9 }, 7));

    expect(clusters).toMatchObject([{ itemCount: 2 }]);
  });

  test('reports an infinite expansionZoom for identical positions', () => {
    const quadtree = new Quadtree(Array(50).fill(SEOUL));

    expect(computeClusters(quadtree, buildViewport(SEOUL, 21))).toMatchObject([
      { itemCount: 50, expansionZoom: Infinity },
    ]);
  });

  test('returns MAX_CLUSTER_COUNT clusters when more would fit', () => {
    const positions = Array.from({ length: 900 }, (_, index) => ({
      lat: index % 30,
      lon: index / 30,
    }));

    const clusters = computeClusters(new Quadtree(positions), { bounds: WORLD_BOUNDS, zoom: 8 });

    expect(clusters).toHaveLength(MAX_CLUSTER_COUNT);
  });

  test('counts every item exactly once', () => {
    fc.assert(
      fc.property(fc.oneof(worldPositions, regionPositions), fractionalZoom, (positions, zoom) => {
        const clusters = computeClusters(new Quadtree(positions), { bounds: WORLD_BOUNDS, zoom });

        expect(sumItemCounts(clusters)).toBe(positions.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never overlaps two marker boxes', () => {
    fc.assert(
      fc.property(fc.oneof(worldPositions, regionPositions), fractionalZoom, (positions, zoom) => {
        const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
        const doBoxesOverlap = (first, second) =>
          (Math.abs(wrapDegrees(first.lon - second.lon)) / 360) * worldSizePx <
            MARKER_BOX_WIDTH_PX &&
          Math.abs(toMercatorY(first.lat) - toMercatorY(second.lat)) * worldSizePx <
            MARKER_BOX_HEIGHT_PX;

        const items = computeClusters(new Quadtree(positions), { bounds: WORLD_BOUNDS, zoom }).map(
          (cluster) => cluster.topItem,
        );

        expect(
          items.filter((item, index) =>
            items.slice(0, index).some((other) => doBoxesOverlap(item, other)),
          ),
        ).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('splits a cluster at its expansionZoom', () => {
    fc.assert(
      fc.property(regionPositions, (positions) => {
        const quadtree = new Quadtree(positions);
        const [cluster] = computeClusters(quadtree, { bounds: WORLD_BOUNDS, zoom: 2 });
        fc.pre(Number.isFinite(cluster?.expansionZoom));

        const parts = computeClusters(quadtree, {
          bounds: WORLD_BOUNDS,
          zoom: cluster.expansionZoom,
        });

        expect(parts.length).toBeGreaterThan(1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('Quadtree', () => {
  test('finds the same items in a radius as a linear scan', () => {
    const radius = fc.integer({ min: 0, max: 12_000_000 });
    fc.assert(
      fc.property(worldPositions, worldPosition, radius, (positions, center, radiusM) => {
        const expectedItems = positions.filter((item) => computeDistanceM(center, item) <= radiusM);

        expect(new Quadtree(positions).findInRadius(center, radiusM)).toHaveLength(
          expectedItems.length,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('finds the same nearest distances as a linear scan', () => {
    fc.assert(
      fc.property(fc.oneof(worldPositions, regionPositions), worldPosition, (positions, center) => {
        const listDistancesM = (items) =>
          items.map((item) => Math.round(computeDistanceM(center, item)));
        const expectedDistancesM = listDistancesM(positions).sort(
          (first, second) => first - second,
        );

        const nearestItems = new Quadtree(positions).findNearest(center, 5);

        expect(listDistancesM(nearestItems)).toEqual(expectedDistancesM.slice(0, 5));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns every item when maxCount exceeds the item count', () => {
    expect(new Quadtree([SEOUL]).findNearest({ lat: -37, lon: -53 }, 5)).toEqual([SEOUL]);
  });
});

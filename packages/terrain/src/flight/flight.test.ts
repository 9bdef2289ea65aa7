import { computeDistanceM, getBoundsAround, toLatLon } from '@hiking/domain/geo';
import { buildPolyline, TRACK_ORIGIN } from '@hiking/domain/test/track-builder';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildGrid } from '../../test/grids';
import { projectPoint, sampleLine } from '../camera';
import { sampleElevation } from '../grid';
import { createSeededNoise } from '../math';
import { runSteps } from '../steps';
import {
  buildApproximateGrids,
  getFlightView,
  getPassingTimeSec,
  getRouteFraction,
  isOccludedByTerrain,
  loadAreaGrids,
  planFlight,
  planFlightArea,
} from '.';

const TIMING = { durationSec: 18, departureSec: 2, arrivalSec: 14 };
const VIEWPORT = { width: 390, height: 844, topFraction: 0.2, bottomFraction: 0.72 };
const FRAME_TIMES_SEC = Array.from({ length: 541 }, (_, index) => index / 30);

/** Plans a flight along `corners`, over sharp ridges that are `heightM` high and about 2 km apart. */
function planTestFlight({ corners, heightM, seed = 1 }) {
  const noise = createSeededNoise(seed);
  const sampleGround = (eastM, northM) =>
    heightM * (1 - Math.abs(noise(eastM / 4000, northM / 4000)));
  const line = corners.map(([eastM, northM]) => ({ eastM, northM, elevationM: 0 }));
  const points = Array.from({ length: 121 }, (_, index) => {
    const { eastM, northM } = sampleLine(line, index / 120);
    return { eastM, northM, elevationM: sampleGround(eastM, northM) };
  });
  const flight = planFlight({ points, sampleGround, timing: TIMING, viewport: VIEWPORT });
  return {
    points,
    sampleGround,
    views: FRAME_TIMES_SEC.map((timeSec) => getFlightView(flight, timeSec)),
  };
}

function assertForAnyFlight(checkFlight) {
  const offsetM = fc.integer({ min: -3000, max: 3000 });
  const scenario = fc.record({
    corners: fc.array(fc.tuple(offsetM, offsetM), { minLength: 2, maxLength: 6 }),
    heightM: fc.integer({ min: 0, max: 2000 }),
    seed: fc.nat(),
  });
  fc.assert(
    fc.property(scenario, (value) => checkFlight(planTestFlight(value))),
    { seed: 7, numRuns: 60 },
  );
}

describe('planFlight', () => {
  test('keeps the camera more than 100 m above the ground', () => {
    assertForAnyFlight(({ views, sampleGround }) => {
      const clearancesM = views.map(
        ({ camera }) => camera.elevationM - sampleGround(camera.eastM, camera.northM),
      );

      expect(Math.min(...clearancesM)).toBeGreaterThan(100);
    });
  });

  test('changes the velocity by less than 1% of the view distance per frame', () => {
    assertForAnyFlight(({ views }) => {
      const accelerations = views
        .slice(2)
        .flatMap(({ camera, distanceM }, index) =>
          ['eastM', 'northM', 'elevationM'].map(
            (axis) =>
              Math.abs(
                camera[axis] - 2 * views[index + 1].camera[axis] + views[index].camera[axis],
              ) / distanceM,
          ),
        );

      expect(Math.max(...accelerations)).toBeLessThan(0.01);
    });
  });

  test('keeps the marker in the image', () => {
    assertForAnyFlight(({ views, points }) => {
      const offsetFractions = views.flatMap(({ camera }, index) => {
        const marker = sampleLine(points, getRouteFraction(TIMING, FRAME_TIMES_SEC[index]));
        const { x, y } = projectPoint(marker, camera, VIEWPORT);
        return [Math.abs(x / VIEWPORT.width - 0.5), Math.abs(y / VIEWPORT.height - 0.5)];
      });

      expect(Math.max(...offsetFractions)).toBeLessThan(0.5);
    });
  });

  test('does not turn the camera around for a return along the same path', () => {
    const { views } = planTestFlight({
      corners: [
        [900, -1500],
        [0, 0],
        [900, -1500],
      ],
      heightM: 600,
    });

    const headingsDeg = views.map(({ camera }) => camera.headingDeg);

    expect(Math.max(...headingsDeg) - Math.min(...headingsDeg)).toBeLessThan(120);
  });
});

describe('timing', () => {
  const timing = { ...TIMING, rest: { routeFraction: 0.5, durationSec: 2 } };

  test('holds the marker for the duration of the rest', () => {
    expect([0, 7, 9, 14].map((timeSec) => getRouteFraction(timing, timeSec))).toEqual([
      0, 0.5, 0.5, 1,
    ]);
  });

  test.for([0, 0.3, 0.5, 0.8, 1])('returns the time at which the marker passes %f', (fraction) => {
    expect(getRouteFraction(timing, getPassingTimeSec(timing, fraction))).toBeCloseTo(fraction);
  });
});

describe('isOccludedByTerrain', () => {
  // A ridge, 300 m high and 400 m wide, runs from west to east through the origin.
  const elevations = Float32Array.from({ length: 101 * 101 }, (_, index) =>
    Math.abs(Math.floor(index / 101) - 50) <= 5 ? 300 : 0,
  );
  const occluder = { elevations, sideLength: 101, radiusM: 2000, spacingM: 40, maxElevationM: 300 };
  const camera = { eastM: 0, northM: -2500, elevationM: 900 };

  test.for([
    ['in front of the ridge', -400, false],
    ['just behind the ridge', 400, true],
    ['far behind the ridge', 1900, false],
  ])('for a point %s', ([, northM, isHidden]) => {
    expect(isOccludedByTerrain({ eastM: 0, northM, elevationM: 0 }, camera, occluder)).toBe(
      isHidden,
    );
  });
});

describe('terrain', () => {
  const polyline = buildPolyline([
    [0, 0, 200],
    [1000, 800, 500],
    [1200, 2500, 900],
  ]);

  test('centers the area on a route that crosses the antimeridian', () => {
    const { origin } = planFlightArea([
      [-16.8, 179.99, 10],
      [-16.8, -179.99, 20],
    ]);

    expect(computeDistanceM(origin, { lat: -16.8, lon: 180 })).toBeLessThan(100);
  });

  test('loads no grids when they cover only part of the route', async () => {
    const grid = buildGrid(getBoundsAround(TRACK_ORIGIN, 1500), 8, () => 100);

    expect(await loadAreaGrids(polyline, planFlightArea(polyline), async () => grid)).toBeNull();
  });

  test('passes the approximate terrain within 40 m of each elevation of the route', () => {
    const [grid] = runSteps(buildApproximateGrids(polyline, planFlightArea(polyline)));

    const errorsM = polyline.map((point) =>
      Math.abs(sampleElevation(grid, toLatLon(point)) - point[2]),
    );

    expect(Math.max(...errorsM)).toBeLessThan(40);
  });

  test('builds land for a route without any elevation', () => {
    const flatPolyline = buildPolyline([
      [0, 0],
      [2000, 0],
    ]);

    const grids = runSteps(buildApproximateGrids(flatPolyline, planFlightArea(flatPolyline)));

    expect(grids.every(({ elevations }) => elevations.every((elevationM) => elevationM > 1))).toBe(
      true,
    );
  });
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addNoise,
  buildSwitchbackLegs,
  buildTrackPoints,
  TRACK_STARTED_AT,
} from '../../test/track-builder';
import { computeDistanceM, toLatLon } from '../geo';
import {
  analyzeTrack,
  buildElevationProfile,
  buildSpeedRuns,
  SpeedRunBuilder,
  toPolyline,
  TrackAnalyzer,
} from '.';
import { getSpeedClass, MAX_RUN_COUNT } from './speed-runs';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };
const CLIMB = { durationSec: 1000, speedMps: 1, climbM: 200 };
const DRIVE = { durationSec: 120, speedMps: 10 };

const legArbitrary = fc.record({
  durationSec: fc.integer({ min: 1, max: 900 }),
  speedMps: fc.constantFrom(0, 0.2, 1, 2.5, 4, 15),
  bearingDeg: fc.integer({ min: 0, max: 359 }),
  climbM: fc.integer({ min: -60, max: 60 }),
  isPaused: fc.constantFrom(false, false, false, true),
});

const hikeArbitrary = fc
  .tuple(fc.array(legArbitrary, { maxLength: 6 }), fc.constantFrom(1, 5, 30), fc.nat())
  .map(([legs, intervalSec, seed]) =>
    addNoise(buildTrackPoints(legs, { intervalSec }), { seed, horizontalM: 4, verticalM: 5 }),
  );

const disorderedPointArbitrary = fc.record({
  lat: fc.constantFrom(37.65, 37.6501, 37.6504, 37.66, 0, 90, 91),
  lon: fc.constantFrom(126.95, 126.95, 126.9502, 0, -180),
  t: fc.option(
    fc.nat(40).map((count) => TRACK_STARTED_AT + count * 20_000),
    { freq: 30 },
  ),
  altM: fc.option(fc.integer({ min: -400, max: 9000 })),
  accM: fc.constantFrom(null, 0, 10, 500),
  segmentIndex: fc.constantFrom(0, 0, 0, 0, 0, 1),
});

function buildPath(legs) {
  return analyzeTrack(buildTrackPoints(legs, { intervalSec: 5 })).path;
}

describe('TrackAnalyzer', () => {
  test('previews exactly the figures and path of the saved track', () => {
    fc.assert(
      fc.property(hikeArbitrary, (points) => {
        const analyzer = new TrackAnalyzer({ hasTimes: true });
        points.forEach((point, index) => {
          analyzer.addPoint(point);
          if (index % 50 === 0) analyzer.computePreview();
        });

        const { stats, pendingPath } = analyzer.computePreview();

        const saved = analyzeTrack(points, { startedAt: TRACK_STARTED_AT });
        expect(stats).toEqual(saved.stats);
        expect([...analyzer.path, ...pendingPath]).toEqual(saved.path);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('gives the same figures after an export drops accuracies of 10 m', () => {
    fc.assert(
      fc.property(hikeArbitrary, (points) => {
        const importedPoints = points.map((point) => ({ ...point, accM: null }));

        expect(analyzeTrack(importedPoints).stats).toEqual(analyzeTrack(points).stats);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps every point and returns finite figures for disordered input', () => {
    fc.assert(
      fc.property(
        fc.array(disorderedPointArbitrary, { size: 'medium' }),
        fc.constantFrom({}, { startedAt: 0 }),
        (points, options) => {
          const analysis = analyzeTrack(points, options);

          expect(analysis.points).toMatchObject(points);
          const { maxAltM, ...sums } = analysis.stats;
          expect(Object.values(sums).filter((sum) => !(sum >= 0 && sum < Infinity))).toEqual([]);
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 300 },
    );
  });

  test('returns a walking fix as final at once', () => {
    const analyzer = new TrackAnalyzer({ hasTimes: true });
    const points = buildTrackPoints([{ durationSec: 10, speedMps: 1 }]);

    for (const point of points) analyzer.addPoint(point);

    expect(analyzer.takeFinalPoints()).toMatchObject(points);
  });

  test('has no bounds, times or altitude for an empty track', () => {
    expect(analyzeTrack([])).toMatchObject({
      bounds: null,
      timeRange: null,
      stats: { distanceM: 0, maxAltM: null },
    });
  });

  test.each([
    ['missing', () => null],
    ['constant', () => TRACK_STARTED_AT],
    ['compressed', (index) => TRACK_STARTED_AT + index * 5],
  ])('measures a track with %s times as a route', (_name, getTime) => {
    const points = buildTrackPoints([CLIMB], { intervalSec: 20 }).map((point, index) => ({
      ...point,
      t: getTime(index),
    }));

    expect(analyzeTrack(points)).toMatchObject({
      timeRange: null,
      stats: {
        distanceM: expect.closeTo(1000),
        elevGainM: expect.closeTo(200),
        excludedDistanceM: 0,
        durationSec: 0,
        movingSec: 0,
      },
    });
  });

  test('has no gain or highest altitude without elevation', () => {
    const points = buildTrackPoints([CLIMB]).map((point) => ({ ...point, altM: null }));

    expect(analyzeTrack(points).stats).toMatchObject({ elevGainM: 0, maxAltM: null });
  });

  test('counts the climb when only some fixes have an altitude', () => {
    const points = buildTrackPoints([CLIMB]).map((point, index) =>
      index % 10 === 3 ? point : { ...point, altM: null },
    );

    expect(analyzeTrack(points).stats.elevGainM).toBeGreaterThan(185);
  });
});

describe('speed runs', () => {
  test.each([
    [0.49, 'slow'],
    [0.5, 'medium'],
    [1.2, 'medium'],
    [1.21, 'fast'],
    [null, 'unknown'],
  ])('classifies %s m/s as %s', (speedMps, expectedClass) => {
    expect(getSpeedClass({ speedMps, excluded: false })).toBe(expectedClass);
  });

  test('has one run for each pace', () => {
    const legs = [0.3, 1, 1.5, 10].map((speedMps) => ({ durationSec: 400, speedMps }));

    const runs = buildSpeedRuns(buildPath(legs));

    expect(runs.map((run) => run.speedClass)).toEqual(['slow', 'medium', 'fast', 'excluded']);
  });

  test('does not join the two sides of a pause', () => {
    const [before, after] = buildSpeedRuns(buildPath([CLIMB, { ...CLIMB, isPaused: true }, CLIMB]));

    expect(after.positions[0].lat).toBeGreaterThan(before.positions.at(-1).lat);
  });

  test('bounds the run count and still draws every step', () => {
    const legs = Array.from({ length: 400 }, (_, index) => ({
      durationSec: 150,
      speedMps: index % 2 === 0 ? 0.8 : 1.5,
    }));
    const path = buildPath(legs);

    const runs = buildSpeedRuns(path);

    expect(runs).toHaveLength(MAX_RUN_COUNT);
    expect(runs.flatMap((run) => run.positions.slice(1))).toEqual(path.slice(1));
  });

  test('replaces only a short last run when the path grows', () => {
    const path = buildPath([{ durationSec: 10_000, speedMps: 1 }]);
    const builder = new SpeedRunBuilder();
    for (const point of path.slice(0, -1)) builder.addPoint(point);
    const previousRuns = builder.getRuns();

    builder.addPoint(path.at(-1));

    const changedRuns = builder.getRuns().filter((run) => !previousRuns.includes(run));
    expect(changedRuns).toHaveLength(1);
    expect(changedRuns[0].positions.length).toBeLessThanOrEqual(100);
  });
});

describe('path', () => {
  test('toPolyline omits the drives to and from the walk', () => {
    const polyline = toPolyline(buildPath([DRIVE, CLIMB, DRIVE]));

    const walkedPoints = buildTrackPoints([DRIVE, CLIMB]).slice(DRIVE.durationSec);
    expect([polyline[0][0], polyline.at(-1)[0]]).toEqual([
      walkedPoints[0].lat,
      walkedPoints.at(-1).lat,
    ]);
  });

  test('toPolyline omits the steps before the first drive and after the last', () => {
    const steps = { durationSec: 60, speedMps: 1 };

    const polyline = toPolyline(buildPath([steps, DRIVE, CLIMB, DRIVE, steps]));

    const [start, end] = [polyline[0], polyline.at(-1)].map(toLatLon);
    expect(computeDistanceM(start, end)).toBeCloseTo(1000);
  });

  test('buildElevationProfile thins a long path and keeps its highest point', () => {
    const path = buildPath([...buildSwitchbackLegs({ legCount: 701 }), { ...CLIMB, climbM: -200 }]);

    const profile = buildElevationProfile(path);

    expect(profile.length).toBeLessThanOrEqual(302);
    expect(Math.max(...profile.map((point) => point.elevM))).toBe(
      Math.max(...path.map((point) => point.altM)),
    );
  });
});

import { describe, expect, test } from 'vitest';
import { addNoise, buildTrackPoints, TRACK_STARTED_AT } from '../../test/track-builder';
import { offsetPosition } from '../geo';
import { DAY_MS, HOUR_MS } from '../time';
import { analyzeTrack } from '.';

const WALK = { durationSec: 300, speedMps: 1 };
const DRIVE = { durationSec: 120, speedMps: 10, climbM: 100 };
const BICYCLE_RIDE = { durationSec: 120, speedMps: 4 };
const RUN = { durationSec: 1200, speedMps: 2.5 };

function moveEast(points, firstIndex, pointCount, distanceM) {
  return points.map((point, index) =>
    index >= firstIndex && index < firstIndex + pointCount
      ? { ...point, ...offsetPosition(point, distanceM, 0) }
      : point,
  );
}

function listRejections({ points }) {
  return points.flatMap((point) => point.rejection ?? []);
}

describe.each([1, 10, 60])('jumps with a fix every %i s', (intervalSec) => {
  const points = buildTrackPoints([{ durationSec: 1800, speedMps: 1 }], { intervalSec });

  test.each([
    { pointCount: 1, distanceM: 10_000 },
    { pointCount: 5, distanceM: 10_000 },
    { pointCount: 1, distanceM: 500 },
  ])('ignores $pointCount fixes that are $distanceM m away', ({ pointCount, distanceM }) => {
    const analysis = analyzeTrack(moveEast(points, 15, pointCount, distanceM));

    expect(listRejections(analysis)).toEqual(Array(pointCount).fill('jump'));
    expect(analysis.stats).toMatchObject({
      distanceM: expect.closeTo(1800, 0),
      excludedDistanceM: 0,
    });
  });

  test.each([
    ['first', 0],
    ['second', 1],
    ['last', points.length - 1],
  ])('keeps a distant %s fix out of the bounds', (_name, index) => {
    const { bounds } = analyzeTrack(moveEast(points, index, 1, 10_000));

    expect(bounds.east).toBeCloseTo(bounds.west, 6);
  });
});

describe('rejected points', () => {
  const points = buildTrackPoints([WALK]);

  test.each([
    ['at 0,0', { lat: 0, lon: 0 }, 'invalidPosition'],
    ['with a NaN latitude', { lat: NaN }, 'invalidPosition'],
    ['with an accuracy of 2 km', { lon: 127, accM: 2000 }, 'lowAccuracy'],
    ['that repeats a time', { t: points[99].t }, 'invalidTime'],
    ['without a time', { t: null }, 'invalidTime'],
    ['dated next year', { t: TRACK_STARTED_AT + 365 * DAY_MS }, 'jump'],
  ])('flags a fix %s and counts nothing of it', (_name, fields, expectedRejection) => {
    const analysis = analyzeTrack(points.with(100, { ...points[100], ...fields }));

    expect(listRejections(analysis)).toEqual([expectedRejection]);
    expect(analysis).toMatchObject({
      stats: { distanceM: expect.closeTo(300, 0), durationSec: 300 },
      bounds: analyzeTrack(points).bounds,
    });
  });

  test('keeps a cached fix from before the start out of the bounds', () => {
    const cachedFix = { ...points[0], lat: 37.5, t: TRACK_STARTED_AT - DAY_MS };

    const { bounds } = analyzeTrack([cachedFix, ...points], { startedAt: TRACK_STARTED_AT });

    expect(bounds).toEqual(analyzeTrack(points).bounds);
  });

  test('omits a cached first fix from the distance of an import', () => {
    const cachedFix = { ...points[0], lat: 37.6, t: TRACK_STARTED_AT - 12 * HOUR_MS };

    expect(analyzeTrack([cachedFix, ...points]).stats.distanceM).toBeCloseTo(300);
  });

  test('rejects nothing of a track with a fix every 2 h', () => {
    const sparsePoints = points
      .slice(0, 5)
      .map((point, index) => ({ ...point, t: TRACK_STARTED_AT + 2 * index * HOUR_MS }));

    expect(listRejections(analyzeTrack(sparsePoints))).toEqual([]);
  });

  test('omits a last fix dated next year from the duration', () => {
    const futureFix = { ...points.at(-1), t: TRACK_STARTED_AT + 365 * DAY_MS };

    expect(analyzeTrack([...points, futureFix]).stats.durationSec).toBe(300);
  });

  test('continues within 10 fixes after the clock is set back', () => {
    const rewoundPoints = points.slice(150).map((point) => ({ ...point, t: point.t - DAY_MS }));

    const { stats } = analyzeTrack([...points.slice(0, 150), ...rewoundPoints]);

    expect(stats.distanceM).toBeGreaterThan(290);
  });

  test('counts both sides of a lasting position shift, but not the shift', () => {
    const { stats } = analyzeTrack(moveEast(points, 150, Infinity, 5000));

    expect(stats).toMatchObject({ distanceM: expect.closeTo(299, 0), excludedDistanceM: 0 });
  });
});

describe.each([1, 5, 30])('vehicles with a fix every %i s', (intervalSec) => {
  const analyzeLegs = (legs, options) =>
    analyzeTrack(buildTrackPoints(legs, { intervalSec }), options);

  test('excludes the distance, moving time and gain of 2 min at 10 m/s', () => {
    expect(analyzeLegs([WALK, DRIVE, WALK]).stats).toMatchObject({
      distanceM: expect.closeTo(600, -1.5),
      excludedDistanceM: expect.closeTo(1200, -1.5),
      movingSec: expect.closeTo(600, -1),
      elevGainM: 0,
    });
  });

  test('excludes 90 s at 3.2 m/s', () => {
    expect(
      analyzeLegs([WALK, { durationSec: 90, speedMps: 3.2 }, WALK]).excludedParts,
    ).toHaveLength(1);
  });

  test('keeps a run at 2.9 m/s', () => {
    expect(analyzeLegs([{ durationSec: 900, speedMps: 2.9 }]).excludedParts).toEqual([]);
  });

  test('bridges a 90 s bus stop', () => {
    const legs = [WALK, DRIVE, { durationSec: 90 }, { durationSec: 30, speedMps: 10 }, WALK];

    expect(analyzeLegs(legs).excludedParts).toMatchObject([
      { distanceM: expect.closeTo(1500, -1.5) },
    ]);
  });

  test('counts a 5 min walk between two rides', () => {
    expect(analyzeLegs([DRIVE, WALK, DRIVE]).stats.distanceM).toBeCloseTo(300, -1.5);
  });

  test('counts a brisk walk between two rides', () => {
    const legs = [BICYCLE_RIDE, { durationSec: 600, speedMps: 2 }, BICYCLE_RIDE];

    expect(analyzeLegs(legs).stats.distanceM).toBeCloseTo(1200, -1.5);
  });

  test('counts a run that follows a drive', () => {
    const legs = [DRIVE, { durationSec: 600, speedMps: 2.5 }];

    expect(analyzeLegs(legs).stats.distanceM).toBeGreaterThan(1300);
  });

  test('counts a run between a drive and a 20 s sprint', () => {
    const legs = [DRIVE, RUN, { durationSec: 20, speedMps: 3.5 }];

    expect(analyzeLegs(legs).stats.distanceM).toBeGreaterThan(2800);
  });

  test('counts a run between two drives', () => {
    expect(analyzeLegs([DRIVE, RUN, DRIVE]).stats.distanceM).toBeGreaterThan(2400);
  });

  test('counts the rest of a part whose start is marked as on foot', () => {
    const onFootRanges = analyzeLegs([BICYCLE_RIDE]).excludedParts;

    const { stats } = analyzeLegs([BICYCLE_RIDE, BICYCLE_RIDE], { onFootRanges });

    expect(stats.excludedDistanceM).toBe(0);
  });

  test('counts only the part that is marked as on foot', () => {
    const legs = [DRIVE, WALK, DRIVE];
    const onFootRanges = analyzeLegs(legs).excludedParts.slice(1);

    expect(analyzeLegs(legs, { onFootRanges })).toMatchObject({
      stats: { distanceM: expect.closeTo(1500, 0) },
      excludedParts: [{ isOnFoot: false }, { isOnFoot: true }],
    });
  });
});

test('keeps 55 s at 10 m/s', () => {
  const points = buildTrackPoints([WALK, { durationSec: 55, speedMps: 10 }, WALK]);

  expect(analyzeTrack(points).excludedParts).toEqual([]);
});

test('excludes exactly 60 s at 10 m/s', () => {
  const points = buildTrackPoints([WALK, { durationSec: 60, speedMps: 10 }, WALK]);

  expect(analyzeTrack(points).stats.excludedDistanceM).toBeCloseTo(600, 0);
});

test('excludes exactly 60 s at 3.5 m/s', () => {
  const points = buildTrackPoints([WALK, { durationSec: 60, speedMps: 3.5 }, WALK]);

  expect(analyzeTrack(points).stats.excludedDistanceM).toBeCloseTo(210, 0);
});

test.each([1, 5])(
  'keeps the walk around a ride when a fix every %i s scatters by 5 m',
  (intervalSec) => {
    const points = buildTrackPoints([WALK, DRIVE, WALK], { intervalSec });

    const { stats } = analyzeTrack(
      addNoise(points, { seed: 1, horizontalM: 5, correlationSec: 0 }),
    );

    expect(stats.distanceM).toBeGreaterThan(540);
  },
);

test('does not take the highest altitude from a ride', () => {
  const points = buildTrackPoints([WALK, DRIVE], { startAltM: 100 });

  expect(analyzeTrack(points).stats.maxAltM).toBeCloseTo(100, -1);
});

test.each([0, 50])(
  'excludes nothing of a brisk walk under 5 m noise correlated for %i s',
  (correlationSec) => {
    const points = buildTrackPoints([{ durationSec: 1800, speedMps: 1.8 }]);

    for (let seed = 0; seed < 10; seed++) {
      expect(
        analyzeTrack(addNoise(points, { seed, horizontalM: 5, correlationSec })).excludedParts,
      ).toEqual([]);
    }
  },
);

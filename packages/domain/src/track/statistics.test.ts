import { describe, expect, test } from 'vitest';
import { addNoise, buildSwitchbackLegs, buildTrackPoints } from '../../test/track-builder';
import { analyzeTrack } from '.';

const SEEDS = Array.from({ length: 10 }, (_, seed) => seed);

const FLAT_5_KM = [{ durationSec: 4000, speedMps: 1.25 }];
const SWITCHBACKS_720_M = buildSwitchbackLegs({ legCount: 30, legLengthM: 24 });
const SLOW_CLIMB = [{ durationSec: 1800, speedMps: 0.2, climbM: 150 }];

/** Returns legs at 1 m/s, one for each change of altitude. */
function buildSlopeLegs(climbsM, durationSec) {
  return climbsM.map((climbM) => ({ durationSec, speedMps: 1, climbM }));
}

const TEN_30_M_HILLS = buildSlopeLegs(Array(10).fill([30, -30]).flat(), 210);

function buildNoisyTracks(legs, intervalSec, noise) {
  const points = buildTrackPoints(legs, { intervalSec });
  return SEEDS.map((seed) => addNoise(points, { seed, ...noise }));
}

/** Returns the lowest, median and highest value of one figure over the tracks. */
function measureFigure(tracks, name) {
  const values = tracks.map((points) => analyzeTrack(points).stats[name]);
  values.sort((first, second) => first - second);
  return { min: values[0], median: values[values.length / 2], max: values.at(-1) };
}

describe.each([1, 5, 20])('with a fix every %i s', (intervalSec) => {
  const REST = [{ durationSec: 1800 }];

  test.each([0, 50])(
    'counts a 300 m climb within 30 m under 5 m noise correlated for %i s',
    (correlationSec) => {
      const legs = [{ durationSec: 2400, speedMps: 0.8, climbM: 300 }];
      const tracks = buildNoisyTracks(legs, intervalSec, {
        horizontalM: 5,
        verticalM: 5,
        correlationSec,
      });

      const { min, max } = measureFigure(tracks, 'elevGainM');

      expect(min).toBeGreaterThan(270);
      expect(max).toBeLessThan(330);
    },
  );

  test('counts under 100 m of drift in a 30 min rest', () => {
    const tracks = buildNoisyTracks(REST, intervalSec, { horizontalM: 5 });

    expect(measureFigure(tracks, 'distanceM').max).toBeLessThan(100);
  });

  test('counts under 30 m of gain in a 30 min rest', () => {
    const tracks = buildNoisyTracks(REST, intervalSec, { horizontalM: 5, verticalM: 5 });

    expect(measureFigure(tracks, 'elevGainM').max).toBeLessThan(30);
  });

  test('measures a straight walk within 3% under 5 m noise', () => {
    const tracks = buildNoisyTracks([{ durationSec: 1600, speedMps: 1.25 }], intervalSec, {
      horizontalM: 5,
    });

    const { min, max } = measureFigure(tracks, 'distanceM');

    expect(min).toBeGreaterThan(1940);
    expect(max).toBeLessThan(2060);
  });

  test('counts a climb at 0.2 m/s as moving', () => {
    const tracks = buildNoisyTracks(SLOW_CLIMB, intervalSec, { horizontalM: 5 });

    expect(measureFigure(tracks, 'movingSec').min).toBeGreaterThanOrEqual(27 * 60);
  });

  test('measures a climb at 0.2 m/s within 10% under 3 m noise', () => {
    const tracks = buildNoisyTracks(SLOW_CLIMB, intervalSec, { horizontalM: 3 });

    const { min, max } = measureFigure(tracks, 'distanceM');

    expect(min).toBeGreaterThan(324);
    expect(max).toBeLessThan(396);
  });

  test('measures the median climb at 0.2 m/s within 10% under 5 m noise', () => {
    const tracks = buildNoisyTracks(SLOW_CLIMB, intervalSec, { horizontalM: 5 });

    expect(Math.abs(measureFigure(tracks, 'distanceM').median - 360)).toBeLessThan(36);
  });

  test('omits 2 min halts from the moving time', () => {
    const legs = Array.from({ length: 10 }, (_, index) => ({
      durationSec: 120,
      speedMps: index % 2 === 0 ? 1 : 0,
    }));

    const { stats } = analyzeTrack(buildTrackPoints(legs, { intervalSec }));

    expect(stats).toMatchObject({ durationSec: 1200, movingSec: expect.closeTo(600, -2) });
  });

  test('keeps the length of noiseless switchbacks', () => {
    const legs = buildSwitchbackLegs({ legCount: 30, legLengthM: 24 });

    expect(analyzeTrack(buildTrackPoints(legs, { intervalSec })).stats.distanceM).toBeCloseTo(
      720,
      -1,
    );
  });

  test('ignores ten 200 m altitude spikes on flat ground', () => {
    const points = buildTrackPoints(FLAT_5_KM, {
      intervalSec,
      startAltM: 100,
    });
    for (let index = 0; index < 10; index++) points[(index * 400) / intervalSec].altM = 300;

    expect(analyzeTrack(points).stats).toMatchObject({ elevGainM: 0, maxAltM: 100 });
  });
});

describe.each([1, 5, 30])('noiseless tracks with a fix every %i s', (intervalSec) => {
  test.each([
    ['a 5 m rise in 30 m', buildSlopeLegs([5], 30), 30, 5, 105],
    ['a dip in 60 m', buildSlopeLegs([-5, 4], 30), 60, 4, 100],
    ['one crest in 120 m', buildSlopeLegs([20, -20], 60), 120, 20, 120],
    ['two crests in 150 m', buildSlopeLegs([10, -5, 15, -10, 20], 30), 150, 45, 130],
    ['ten 30 m hills', TEN_30_M_HILLS, 4200, 300, 130],
  ])('measures %s exactly', (_name, legs, distanceM, elevGainM, maxAltM) => {
    const { stats } = analyzeTrack(buildTrackPoints(legs, { intervalSec, startAltM: 100 }));

    expect(stats).toMatchObject({
      distanceM: expect.closeTo(distanceM),
      elevGainM: expect.closeTo(elevGainM),
      maxAltM: expect.closeTo(maxAltM),
    });
  });

  test('keeps a turn at 0.125 m/s', () => {
    const legs = [0, 90].map((bearingDeg) => ({ durationSec: 120, speedMps: 0.125, bearingDeg }));

    expect(analyzeTrack(buildTrackPoints(legs, { intervalSec })).stats.distanceM).toBeCloseTo(30);
  });
});

describe.each([1, 5])('noisy tracks with a fix every %i s', (intervalSec) => {
  const NOISE = { horizontalM: 5, verticalM: 5 };

  test('measures every climb at 0.2 m/s within 10% under 5 m noise', () => {
    const { min, max } = measureFigure(
      buildNoisyTracks(SLOW_CLIMB, intervalSec, NOISE),
      'distanceM',
    );

    expect(min).toBeGreaterThan(324);
    expect(max).toBeLessThan(396);
  });

  test('counts a median gain under 30 m on a flat 5 km under 5 m noise', () => {
    const tracks = buildNoisyTracks(FLAT_5_KM, intervalSec, NOISE);

    expect(measureFigure(tracks, 'elevGainM').median).toBeLessThan(30);
  });

  test('counts a median of five sixths of 30 m hills under 5 m noise', () => {
    const tracks = buildNoisyTracks(TEN_30_M_HILLS, intervalSec, NOISE);

    expect(measureFigure(tracks, 'elevGainM').median).toBeGreaterThan(250);
  });

  test('keeps nine tenths of switchbacks under 2 m noise', () => {
    const tracks = buildNoisyTracks(SWITCHBACKS_720_M, intervalSec, { horizontalM: 2 });

    expect(measureFigure(tracks, 'distanceM').min).toBeGreaterThan(648);
  });
});

test('keeps a median of nine tenths of switchbacks when each fix scatters by 2 m', () => {
  const tracks = buildNoisyTracks(SWITCHBACKS_720_M, 1, { horizontalM: 2, correlationSec: 0 });

  expect(measureFigure(tracks, 'distanceM').median).toBeGreaterThan(648);
});

describe.each([5, 10])('independent scatter of 2 m with a fix every %i s', (intervalSec) => {
  const SCATTER = { horizontalM: 2, correlationSec: 0 };

  test('measures the median switchback climb within 10%', () => {
    const tracks = buildNoisyTracks(SWITCHBACKS_720_M, intervalSec, SCATTER);

    expect(Math.abs(measureFigure(tracks, 'distanceM').median - 720)).toBeLessThan(72);
  });

  test('keeps a median of three quarters of switchbacks at 0.25 m/s', () => {
    const legs = buildSwitchbackLegs({ legCount: 20, legLengthM: 35, speedMps: 0.25 });
    const tracks = buildNoisyTracks(legs, intervalSec, SCATTER);

    expect(measureFigure(tracks, 'distanceM').median).toBeGreaterThan(525);
  });

  test('finds no switchbacks in a straight climb', () => {
    const tracks = buildNoisyTracks(SLOW_CLIMB, intervalSec, SCATTER);

    expect(measureFigure(tracks, 'distanceM').max).toBeLessThan(380);
  });
});

test('does not count a burst of drift in a climb at 0.2 m/s as turns', () => {
  const points = addNoise(buildTrackPoints(SLOW_CLIMB), { seed: 39, horizontalM: 5 });

  expect(analyzeTrack(points).stats.distanceM).toBeLessThan(396);
});

test('counts the gain of rounded hills within 5% under 2 m noise', () => {
  const points = buildTrackPoints(FLAT_5_KM, { intervalSec: 5 }).map((point, index) => ({
    ...point,
    altM: 100 - 25 * Math.cos((2 * Math.PI * index) / 160),
  }));

  const { stats } = analyzeTrack(addNoise(points, { seed: 1, verticalM: 2 }));

  expect(Math.abs(stats.elevGainM - 250)).toBeLessThan(12.5);
});

test.each([-9999, 1e25])('ignores a series of the placeholder altitude %d', (altM) => {
  const points = buildTrackPoints(FLAT_5_KM, { intervalSec: 20, startAltM: 100 }).map(
    (point, index) => (index >= 50 && index < 60 ? { ...point, altM } : point),
  );

  expect(analyzeTrack(points).stats).toMatchObject({ elevGainM: 0, maxAltM: 100 });
});

test('counts under 10 m of gain from an altitude error that is smooth from fix to fix', () => {
  const points = buildTrackPoints(FLAT_5_KM).map((point, index) => ({
    ...point,
    altM: point.altM + 3 * Math.sin(index / 17) + 2 * Math.sin(index / 41),
  }));

  expect(analyzeTrack(points).stats.elevGainM).toBeLessThan(10);
});

test('measures a walk within 3% when each fix scatters independently by 5 m', () => {
  const tracks = buildNoisyTracks([{ durationSec: 1000, speedMps: 1 }], 1, {
    horizontalM: 5,
    correlationSec: 0,
  });

  expect(measureFigure(tracks, 'distanceM').max).toBeLessThan(1030);
});

test('omits the time, distance and climb of a pause', () => {
  const walk = { durationSec: 600, speedMps: 1 };
  const pause = { durationSec: 1200, speedMps: 500 / 1200, climbM: 80, isPaused: true };

  const { stats } = analyzeTrack(buildTrackPoints([walk, pause, walk]));

  expect(stats).toMatchObject({
    durationSec: 1200,
    distanceM: expect.closeTo(1200, 0),
    elevGainM: 0,
  });
});

test('measures a walk across the antimeridian', () => {
  const legs = [{ durationSec: 1000, speedMps: 1, bearingDeg: 90 }];

  const { stats } = analyzeTrack(buildTrackPoints(legs, { origin: { lat: -16.8, lon: 179.996 } }));

  expect(stats.distanceM).toBeCloseTo(1000, 0);
});

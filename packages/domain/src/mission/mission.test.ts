import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addNoise,
  buildPolyline,
  buildTrackPoints,
  TRACK_ORIGIN,
  TRACK_STARTED_AT,
} from '../../test/track-builder';
import { offsetPosition } from '../geo';
import { DAY_MS, MINUTE_MS } from '../time';
import { analyzeTrack } from '../track';
import {
  computeAchievements,
  computeRankingScores,
  findWalkedRanges,
  getPeriodKey,
  listWalkedCountries,
  listWalkIntervals,
  sumDistanceM,
  updateProgress,
} from '.';

const buildWalk = (distanceM, bearingDeg = 0) => ({
  durationSec: distanceM,
  speedMps: 1,
  bearingDeg,
});
const buildRide = (distanceM) => ({ durationSec: distanceM / 10, speedMps: 10 });

function buildPath(legs, { eastM = 0, northM = 0, ...options } = {}) {
  const origin = offsetPosition(TRACK_ORIGIN, eastM, northM);
  return analyzeTrack(buildTrackPoints(legs, { origin, intervalSec: 5, ...options })).path;
}

function buildHike(overrides = {}) {
  return {
    recordId: 'a',
    hikedAt: TRACK_STARTED_AT,
    timeZone: 'Asia/Seoul',
    intervals: [],
    summitIds: [],
    countryCodes: [],
    sections: [],
    ranked: null,
    ...overrides,
  };
}

function computeValues(hikes) {
  return computeAchievements(hikes, new Set(['famous'])).values;
}

describe('distance', () => {
  const computeTotalM = (...paths) =>
    computeValues(paths.map((path) => buildHike({ intervals: listWalkIntervals(path) }))).distance;

  test('adds hikes of different days on one route', () => {
    const nextDayPath = buildPath([buildWalk(2000)], { startedAt: TRACK_STARTED_AT + DAY_MS });

    expect(computeTotalM(buildPath([buildWalk(2000)]), nextDayPath)).toBeCloseTo(4000, -2);
  });

  test('counts only the longer of two noisy recordings of one hike', () => {
    const points = buildTrackPoints([buildWalk(3000)], { intervalSec: 5 });
    const analyses = [1, 2].map((seed) => analyzeTrack(addNoise(points, { seed, horizontalM: 5 })));
    const expectedM = Math.max(...analyses.map(({ stats }) => stats.distanceM));

    expect(computeTotalM(...analyses.map(({ path }) => path))).toBeCloseTo(expectedM, -2);
  });

  test('adds the part that a second phone recorded after the first stopped', () => {
    const laterPath = buildPath([buildWalk(2000)], { startedAt: TRACK_STARTED_AT + 1_500_000 });

    expect(computeTotalM(buildPath([buildWalk(2000)]), laterPath)).toBeCloseTo(3500, -2);
  });

  test('counts a hike made during the pause of another', () => {
    const pausedPath = buildPath([
      buildWalk(1000),
      { durationSec: 2000, isPaused: true },
      buildWalk(1000),
    ]);
    const innerPath = buildPath([buildWalk(500)], { startedAt: TRACK_STARTED_AT + 1_500_000 });

    expect(computeTotalM(pausedPath, innerPath)).toBeCloseTo(2500, -2);
  });

  const hikesArbitrary = fc
    .array(fc.tuple(fc.nat(100), fc.integer({ min: 1, max: 60 }), fc.nat(5000)))
    .map((rows) =>
      rows.map(([startMin, durationMin, distanceM], index) =>
        buildHike({
          recordId: String(index),
          intervals: [[startMin * MINUTE_MS, (startMin + durationMin) * MINUTE_MS, distanceM]],
        }),
      ),
    );

  test('ignores the order of the hikes and any copy of one', () => {
    fc.assert(
      fc.property(hikesArbitrary, (hikes) => {
        const repeatedHikes = [...hikes.toReversed(), ...structuredClone(hikes)];

        expect(computeValues(repeatedHikes)).toEqual(computeValues(hikes));
      }),
      { seed: 1 },
    );
  });

  test('lies between the longest hike and the sum of all hikes', () => {
    fc.assert(
      fc.property(hikesArbitrary, (hikes) => {
        const { distance } = computeValues(hikes);
        const distancesM = hikes.map(sumDistanceM);

        expect(distance).toBeGreaterThanOrEqual(Math.max(0, ...distancesM));
        expect(distance).toBeLessThanOrEqual(distancesM.reduce((sum, value) => sum + value, 0));
      }),
      { seed: 1 },
    );
  });
});

describe('forest trail sections', () => {
  const polyline = buildPolyline([
    [0, 0],
    [0, 4000],
  ]);

  function computeForestResult(...paths) {
    const hikes = paths.map((path) =>
      buildHike({ sections: [{ trailId: 'section', ranges: findWalkedRanges(path, polyline) }] }),
    );
    const { details, values } = computeAchievements(hikes, new Set());
    return { share: details.sections[0].share, completeCount: values.forestTrail };
  }

  test('completes a section from two halves walked in opposite directions', () => {
    const paths = [
      buildPath([buildWalk(2000)]),
      buildPath([buildWalk(2000, 180)], { northM: 4000 }),
    ];

    expect(computeForestResult(...paths)).toEqual({ share: 1, completeCount: 1 });
  });

  test.each([
    ['a half walked out and back', [buildWalk(2000), buildWalk(2000, 180)], 0.5],
    ['a ride over the second half', [buildWalk(2000), buildRide(2000)], 0.5],
    [
      'a pause over a tenth',
      [buildWalk(1000), { ...buildWalk(400), isPaused: true }, buildWalk(900)],
      0.5,
    ],
    ['a walk that leaves it at once', [buildWalk(4000, 90)], 0],
  ])('measures %s', (_name, legs, expectedShare) => {
    expect(computeForestResult(buildPath(legs))).toEqual({
      share: expect.closeTo(expectedShare, 1),
      completeCount: 0,
    });
  });

  test.each([
    [40, 1],
    [60, 0],
  ])('gives a parallel path %i m away a share of %i', (eastM, expectedShare) => {
    expect(computeForestResult(buildPath([buildWalk(4000)], { eastM })).share).toBe(expectedShare);
  });

  test('credits nothing between fixes 1 km apart', () => {
    expect(computeForestResult(buildPath([buildWalk(4000)], { intervalSec: 1000 })).share).toBe(0);
  });
});

describe('countries', () => {
  const borderLat = offsetPosition(TRACK_ORIGIN, 0, 1500).lat;
  const findCountryCode = ({ lat }) => (lat < borderLat ? 'FR' : 'CH');

  test.each([
    ['a walk of 1.5 km', buildWalk(1500), ['FR', 'CH']],
    ['a walk of 300 m', buildWalk(300), ['FR']],
    ['a ride of 5 km', buildRide(5000), ['FR']],
  ])('lists the countries after %s beyond a border', (_name, leg, expectedCodes) => {
    expect(listWalkedCountries(buildPath([buildWalk(1500), leg]), findCountryCode)).toEqual(
      expectedCodes,
    );
  });
});

test('counts each summit once, and the famous ones separately', () => {
  const hikes = [
    buildHike({ summitIds: ['famous', 'other'] }),
    buildHike({ summitIds: ['famous'] }),
  ];

  expect(computeValues(hikes)).toMatchObject({ summit: 2, top100: 1 });
});

describe('badges', () => {
  const withSummit = computeAchievements([buildHike({ summitIds: ['other'] })], new Set());
  const withoutSummit = computeAchievements([], new Set());
  const earnedProgress = updateProgress([], withSummit, withSummit.values);
  const findBadgeAt = (progress) =>
    progress.find(({ missionId }) => missionId === 'summit-green').badgeAt;

  test('dates a badge by the hike that earned it', () => {
    expect(findBadgeAt(earnedProgress)).toBe(TRACK_STARTED_AT);
  });

  test('keeps a badge retained across a rule change when a later hike is deleted', () => {
    const afterRuleChange = updateProgress(earnedProgress, withoutSummit, withoutSummit.values);
    const afterNewHike = updateProgress(afterRuleChange, withSummit, withSummit.values);

    const afterDeletion = updateProgress(afterNewHike, withoutSummit, withSummit.values);

    expect(findBadgeAt(afterDeletion)).toBe(TRACK_STARTED_AT);
  });
});

describe('ranking scores', () => {
  const ranked = { intervals: [[0, MINUTE_MS, 80]], elevGainM: 20, summitIds: ['other'] };

  test('counts every figure of a hike that was recorded twice once', () => {
    const scores = computeRankingScores([buildHike({ ranked }), buildHike({ ranked })]);

    expect(scores.filter(({ periodKey }) => periodKey === 'allTime')).toMatchObject([
      { metric: 'distance', score: 80 },
      { metric: 'elevGain', score: 20 },
      { metric: 'summits', score: 1 },
    ]);
  });

  test("takes the month from the hike's time zone", () => {
    const hike = buildHike({ ranked, hikedAt: Date.parse('2026-11-01T06:00+09:00') });

    expect(computeRankingScores([hike])[0].periodKey).toBe('2026-11');
  });

  test('gives December as the last month in January', () => {
    expect(getPeriodKey('lastMonth', Date.parse('2027-01-01T00:30+09:00'), 'Asia/Seoul')).toBe(
      '2026-12',
    );
  });
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildMountain, buildTrail } from '../../test/catalog';
import {
  estimateTotalDurationMin,
  getCurrentSeasonTag,
  getInitialGroup,
  listSeasonTags,
  rankNearbyMountains,
  suggestTrails,
} from './index';

const quickTrail = buildTrail({ id: 'quick', distanceM: 1500, elevGainM: 500 });
const gentleTrail = buildTrail({ id: 'gentle', distanceM: 5000, elevGainM: 400 });
const steepTrail = buildTrail({ id: 'steep', distanceM: 6000, elevGainM: 1500 });
const ridgeTrail = buildTrail({ id: 'ridge', distanceM: 14_000, elevGainM: 1100 });
const TRAILS = [ridgeTrail, gentleTrail, steepTrail, quickTrail];

const listIds = (suggestions) => suggestions.map(({ trail }) => trail.id);

describe('suggestTrails', () => {
  test('orders short trails by ascending duration', () => {
    expect(listIds(suggestTrails(TRAILS, []).short)).toEqual(['quick', 'gentle']);
  });

  test('orders long trails by descending duration', () => {
    expect(listIds(suggestTrails(TRAILS, []).long)).toEqual(['ridge', 'steep']);
  });

  test('orders a summit route before a quicker trail that misses the summit', () => {
    const valleyTrail = buildTrail({
      id: 'valley',
      distanceM: 900,
      elevGainM: 20,
      reachesSummit: false,
    });

    expect(listIds(suggestTrails([valleyTrail, quickTrail], []).short)).toEqual([
      'quick',
      'valley',
    ]);
  });

  test('gives each superlative trail its reason', () => {
    const { short, long } = suggestTrails(TRAILS, []);

    expect([...short, ...long].map(({ reason }) => reason)).toEqual([
      'quickestToSummit',
      'leastClimbToSummit',
      'longest',
      'mostClimb',
    ]);
  });

  test('does not call a trail with unknown gain the quickest', () => {
    const unknownTrail = buildTrail({ id: 'unknown', distanceM: 1000, elevGainM: null });

    expect(suggestTrails([unknownTrail, ...TRAILS], []).short[0]).toEqual({
      trail: unknownTrail,
      reason: null,
    });
  });

  test('returns no popular trails when no hike was recorded', () => {
    expect(suggestTrails(TRAILS, []).popular).toEqual([]);
  });

  test('orders popular trails by recorded hike count', () => {
    const trails = [
      { ...quickTrail, popularity: 2 },
      gentleTrail,
      { ...ridgeTrail, popularity: 9 },
    ];

    expect(listIds(suggestTrails(trails, []).popular)).toEqual(['ridge', 'quick']);
  });

  test('promotes a trail whose round trip resembles past hikes', () => {
    const history = Array(2).fill({ trailId: null, distanceM: 10_000, elevGainM: 400 });

    expect(suggestTrails(TRAILS, history).short[0]).toEqual({
      trail: gentleTrail,
      reason: 'similarEffort',
    });
  });

  test('ignores past hikes shorter than 1 km', () => {
    const history = [10_000, 10_000, 200, 200, 200].map((distanceM) => ({
      trailId: null,
      distanceM,
      elevGainM: 400,
    }));

    expect(suggestTrails(TRAILS, history).short[0]).toEqual({
      trail: gentleTrail,
      reason: 'similarEffort',
    });
  });

  test('does not pass the superlative of an unlisted trail to a listed one', () => {
    const { long } = suggestTrails(
      [ridgeTrail, { ...ridgeTrail, id: 'shorter', distanceM: 13_000 }],
      [],
      ({ id }) => id === 'shorter',
    );

    expect(long).toMatchObject([{ reason: null }]);
  });

  test('marks a trail that the hiker has recorded', () => {
    const history = [{ trailId: 'quick', distanceM: 1500, elevGainM: 500 }];

    expect(suggestTrails(TRAILS, history).short[0].reason).toBe('hikedBefore');
  });

  test('puts every trail in exactly one of short and long', () => {
    const figures = fc.record({ distanceM: fc.nat(40_000), elevGainM: fc.option(fc.nat(3000)) });
    fc.assert(
      fc.property(fc.array(figures), (figureList) => {
        const trails = figureList.map((values, index) => buildTrail({ id: `${index}`, ...values }));

        const { short, long } = suggestTrails(trails, []);

        expect(listIds([...short, ...long]).sort()).toEqual(trails.map(({ id }) => id).sort());
      }),
      { seed: 1 },
    );
  });
});

describe('estimateTotalDurationMin', () => {
  test('adds the return leg and its 600 m of descent to a summit route', () => {
    expect(estimateTotalDurationMin(buildTrail())).toBe(105 + 45 + 20);
  });

  test('adds only the descent to a loop', () => {
    expect(estimateTotalDurationMin(buildTrail({ shape: 'loop' }))).toBe(105 + 20);
  });

  test('adds only the descent to a traverse', () => {
    const previewPolyline = [
      [36, 131, 100],
      [36.02, 131, 150],
    ];

    expect(estimateTotalDurationMin(buildTrail({ source: 'course', previewPolyline }))).toBe(
      105 + 18,
    );
  });

  test('adds the return leg to a traverse that ends 500 m above its start', () => {
    const previewPolyline = [
      [36, 131, 100],
      [36.02, 131, 600],
    ];
    const trail = buildTrail({ source: 'course', elevGainM: 1200, previewPolyline });

    expect(estimateTotalDurationMin(trail)).toBe(165 + 115 + 63);
  });
});

describe('getInitialGroup', () => {
  const valleyTrail = { ...quickTrail, reachesSummit: false };

  test.each([
    ['short', 'both groups reach the summit', TRAILS],
    ['long', 'only a long trail reaches the summit', [valleyTrail, ridgeTrail]],
    ['short', 'no trail reaches the summit', [valleyTrail]],
  ])('returns %s when %s', (expectedGroup, _condition, trails) => {
    expect(getInitialGroup(suggestTrails(trails, []))).toBe(expectedGroup);
  });
});

describe('seasons', () => {
  test.each([
    [1, 37, 'season:snow'],
    [4, 37, 'season:springFlowers'],
    [9, 37, 'season:silverGrass'],
    [10, 37, 'season:autumnLeaves'],
    [7, -43, 'season:snow'],
    [12, -43, 'season:summerValleys'],
  ])('selects the tag of month %i at latitude %i', (month, lat, expectedTag) => {
    expect(getCurrentSeasonTag(month, lat)).toBe(expectedTag);
  });

  test('lists the tag that is in season first', () => {
    const mountain = buildMountain({ tags: ['top100', 'season:springFlowers', 'season:snow'] });

    expect(listSeasonTags(mountain, 1)).toEqual(['season:snow', 'season:springFlowers']);
  });
});

test('ranks a mountain with trails before a slightly nearer one without', () => {
  const minorPeak = buildMountain({ lat: 36.01 });
  const trailMountain = buildMountain({ lat: 36.03, trailCount: 2 });

  expect(rankNearbyMountains([minorPeak, trailMountain], buildMountain())[0]).toBe(trailMountain);
});

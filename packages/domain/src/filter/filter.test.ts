import { expect, test } from 'vitest';
import { buildMountain, buildMountainIndex, buildTrail } from '../../test/catalog';
import { createRanges, createRowPredicate, EMPTY_MOUNTAIN_FILTER } from './index';

const [UNDER_5_KM, FROM_5_KM] = createRanges([5000]);
const [UNDER_300_M] = createRanges([300]);
const [UNDER_2_HOURS] = createRanges([120]);

function doesMountainMatch({ tags = [], trails = [] }, criteria) {
  const index = buildMountainIndex([buildMountain({ tags })], { trails: trails.map(buildTrail) });
  return createRowPredicate(index, { ...EMPTY_MOUNTAIN_FILTER, ...criteria })(0);
}

test('matches a mountain without trails when the filter is empty', () => {
  expect(doesMountainMatch({}, {})).toBe(true);
});

test('excludes a mountain without trails from a distance filter', () => {
  expect(doesMountainMatch({}, { distanceM: UNDER_5_KM })).toBe(false);
});

test('assigns a value on a limit to the upper range only', () => {
  const mountain = { trails: [{ distanceM: 5000 }] };

  expect(
    [UNDER_5_KM, FROM_5_KM].map((distanceM) => doesMountainMatch(mountain, { distanceM })),
  ).toEqual([false, true]);
});

test('requires a single trail to meet every criterion', () => {
  const trails = [
    { distanceM: 2000, elevGainM: 700 },
    { distanceM: 9000, elevGainM: 200 },
  ];

  expect(doesMountainMatch({ trails }, { distanceM: UNDER_5_KM, elevGainM: UNDER_300_M })).toBe(
    false,
  );
});

test('matches a trail by its estimated duration', () => {
  const trails = [{ distanceM: 4000, elevGainM: 300 }];

  expect(doesMountainMatch({ trails }, { estDurationMin: UNDER_2_HOURS })).toBe(true);
});

test.each([{ elevGainM: UNDER_300_M }, { estDurationMin: UNDER_2_HOURS }])(
  'excludes a trail with unknown gain from %o',
  (criteria) => {
    expect(doesMountainMatch({ trails: [{ elevGainM: null }] }, criteria)).toBe(false);
  },
);

test.each([
  ['season:snow', true],
  ['season:silverGrass', false],
])('filters a snow mountain by %s', (seasonTag, expectedMatch) => {
  expect(doesMountainMatch({ tags: ['season:snow'] }, { seasonTag })).toBe(expectedMatch);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeDistanceM } from '../geo';
import { encodeLocalityTable, findNearestLocality } from '.';

function buildLocality(position) {
  return { name: 'Goyang', names: { ko: '고양' }, countryCode: 'KR', ...position };
}

test.each([{}, { ko: '고양' }, { ja: '高陽' }])('returns a locality with the names %j', (names) => {
  const locality = { ...buildLocality({ lat: 37.5, lon: 126.75 }), names };

  expect(findNearestLocality(encodeLocalityTable([locality]), { lat: 37.6, lon: 126.8 })).toEqual(
    locality,
  );
});

test('returns null beyond MAX_LOCALITY_DISTANCE_M', () => {
  const table = encodeLocalityTable([buildLocality({ lat: 37.5, lon: 127 })]);

  expect(findNearestLocality(table, { lat: 37.8, lon: 127 })).toBeNull();
});

test.each([
  ['the antimeridian', { lat: -16.8, lon: 179.98 }, { lat: -16.8, lon: -179.98 }],
  ['a pole', { lat: -89.95, lon: 100 }, { lat: -90, lon: 0 }],
])('finds a locality across %s', (_description, localityPosition, position) => {
  expect(
    findNearestLocality(encodeLocalityTable([buildLocality(localityPosition)]), position),
  ).not.toBeNull();
});

test('agrees with a full scan around the corner of four cells', () => {
  const degrees = fc.integer({ min: -70, max: 70 }).map((units) => units / 1000);
  const positionArbitrary = fc.record({ lat: degrees, lon: degrees });

  fc.assert(
    fc.property(
      fc.array(positionArbitrary, { minLength: 1 }),
      positionArbitrary,
      (positions, position) => {
        const nearest = findNearestLocality(
          encodeLocalityTable(positions.map(buildLocality)),
          position,
        );
        const expectedDistanceM = Math.min(
          ...positions.map((other) => computeDistanceM(position, other)),
        );
        expect(computeDistanceM(position, nearest)).toBeCloseTo(expectedDistanceM);
      },
    ),
    { seed: 1 },
  );
});

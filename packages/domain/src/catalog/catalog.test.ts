import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildEncodedMountainIndex,
  buildMountain,
  buildMountainIndex,
  buildTrail,
} from '../../test/catalog';
import {
  decodeMountainIndex,
  estimateDurationMin,
  findMountainById,
  getMountainAt,
  getTrailDifficulty,
  isEncodedMountainIndex,
  listMountainsByTag,
  listMountainsInBounds,
  listTrailFiguresAt,
  MOUNTAIN_TAGS,
} from '.';

describe('estimateDurationMin', () => {
  test.each([
    [4000, 0, 60],
    [0, 600, 60],
    [3600, 764, 130],
    [4000, null, 60],
  ])(
    'converts distanceM %s and elevGainM %s to %s minutes',
    (distanceM, elevGainM, expectedMin) => {
      expect(estimateDurationMin(distanceM, elevGainM)).toBe(expectedMin);
    },
  );
});

describe('getTrailDifficulty', () => {
  test.each([
    [2000, 300, 'easy'],
    [2000, 301, 'moderate'],
    [3600, 764, 'hard'],
    [20_000, 100, 'hard'],
    [2000, null, null],
  ])('grades distanceM %s and elevGainM %s as %s', (distanceM, elevGainM, expectedDifficulty) => {
    expect(getTrailDifficulty(buildTrail({ distanceM, elevGainM }))).toBe(expectedDifficulty);
  });
});

describe('mountain index', () => {
  const hill = buildMountain({ id: 'hill', fame: 5, lat: 35 });
  const famous = buildMountain({ id: 'famous', fame: 90, lat: 37, tags: ['top100'] });

  test('preserves every mountain through JSON', () => {
    const name = fc.string({ unit: 'grapheme', minLength: 1 });
    const fields = fc.record({
      name,
      names: fc.record({ ko: name, en: name, ja: name }, { requiredKeys: [] }),
      summitName: fc.option(fc.record({ name, names: fc.constant({}) })),
      countryCode: fc.constantFrom('KR', ''),
      summitSupported: fc.boolean(),
      tags: fc.subarray([...MOUNTAIN_TAGS]),
      fame: fc.nat(100),
    });

    fc.assert(
      fc.property(fc.array(fields), (rows) => {
        const mountains = rows.map((row, rowIndex) =>
          buildMountain({ ...row, id: `m${rowIndex}` }),
        );
        const json = JSON.stringify(buildEncodedMountainIndex(mountains));
        const index = decodeMountainIndex(JSON.parse(json));

        expect(mountains.map(({ id }) => findMountainById(index, id))).toEqual(mountains);
      }),
      { seed: 1 },
    );
  });

  test('orders rows by descending fame', () => {
    expect(buildMountainIndex([hill, famous]).ids).toEqual(['famous', 'hill']);
  });

  test('keeps rows aligned when a name contains a separator', () => {
    const index = buildMountainIndex([{ ...famous, name: 'Two\nlines\there' }, hill]);

    expect(getMountainAt(index, 1)).toEqual(hill);
  });

  test('decodes an empty catalog to no rows', () => {
    expect(buildMountainIndex([])).toMatchObject({ rowCount: 0, ids: [], nameLines: [] });
  });

  test('lists the trail figures of one row', () => {
    const trails = [
      buildTrail({ mountainId: 'hill', distanceM: 2000, elevGainM: null }),
      buildTrail({ mountainId: 'famous' }),
    ];

    expect(listTrailFiguresAt(buildMountainIndex([hill, famous], { trails }), 1)).toEqual([
      { distanceM: 2000, elevGainM: null, estDurationMin: 30 },
    ]);
  });

  test('lists the mountains in bounds', () => {
    const bounds = { west: 130, south: 34, east: 132, north: 36 };

    expect(listMountainsInBounds(buildMountainIndex([hill, famous]), bounds)).toEqual([hill]);
  });

  test('lists the mountains with a tag', () => {
    expect(listMountainsByTag(buildMountainIndex([hill, famous]), 'top100')).toEqual([famous]);
  });

  test('rejects another format version', () => {
    expect(isEncodedMountainIndex({ ...buildEncodedMountainIndex([hill]), formatVersion: 0 })).toBe(
      false,
    );
  });
});

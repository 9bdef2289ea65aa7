import { offsetPosition } from '@hiking/domain/geo';
import { buildMountain } from '@hiking/domain/test/catalog';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { checkSummits } from './check-summits';
import { listFeaturedPeaks } from './featured';
import { createIndexEntries } from './index-entries';
import { mergePeaks } from './merge-peaks';
import { parseElevationM, PEAK_SOURCES } from './peak';
import { parseGsiPeakName, parsePeakName } from './peak-names';
import { createRegionTable } from './regions';

const ORIGIN = { lat: 46.51, lon: 8.01 };

function buildPeak({ source = 'osm', name = 'Testhorn', eastM = 0, ...overrides }) {
  const position = offsetPosition(ORIGIN, eastM, 0);
  return {
    ...parsePeakName(name),
    ...position,
    id: `${source}-${eastM}`,
    source,
    elevM: 2000,
    ...overrides,
  };
}

function mergeRecords(records, { publishedIds = [], gridElevM = null } = {}) {
  const elevationReader = { sampleElevations: async () => [gridElevM] };
  return mergePeaks(records.map(buildPeak), new Set(publishedIds), elevationReader);
}

describe('mergePeaks', () => {
  test('merges two spellings of a name 1.7 km apart at the OSM position', async () => {
    const mountains = await mergeRecords([
      { source: 'wikidata', name: 'Coma Pedrosa', eastM: 1700 },
      { source: 'osm', name: 'Pic de Comapedrosa' },
    ]);

    expect(mountains).toMatchObject([{ ...ORIGIN, aliases: ['Coma Pedrosa'] }]);
  });

  test('keeps neighboring peaks of one source apart', async () => {
    expect(await mergeRecords([{ name: 'Castor' }, { name: 'Pollux', eastM: 200 }])).toHaveLength(
      2,
    );
  });

  test('merges a same-name peak 900 m from a peak of the same source into the higher one', async () => {
    const mountains = await mergeRecords([{ elevM: 218 }, { eastM: 900, elevM: 510 }]);

    expect(mountains).toMatchObject([{ summitElevM: 510 }]);
  });

  test('keeps same-name peaks of different elevations apart', async () => {
    expect(await mergeRecords([{}, { source: 'wikidata', eastM: 3000, elevM: 2400 }])).toHaveLength(
      2,
    );
  });

  test('takes a translation from a source of lower precedence', async () => {
    const [mountain] = await mergeRecords([
      {},
      { source: 'wikidata', names: { ko: '테스트호른' } },
    ]);

    expect(mountain.names).toEqual({ ko: '테스트호른' });
  });

  test.each([
    ['OSM', true, [{ source: 'osm' }]],
    ['Wikidata alone', false, [{ source: 'wikidata' }]],
    ['Wikidata and GeoNames', false, [{ source: 'wikidata' }, { source: 'geonames' }]],
    [
      'Wikidata and Open Peaks 30 m apart',
      true,
      [{ source: 'wikidata' }, { source: 'open-peaks', eastM: 30 }],
    ],
    [
      'Wikidata and Open Peaks 200 m apart',
      false,
      [{ source: 'wikidata' }, { source: 'open-peaks', eastM: 200 }],
    ],
    [
      'two lists rounded to one arc minute',
      false,
      [
        { source: 'wikidata', lat: 46.5333, lon: 8.0167 },
        { source: 'open-peaks', lat: 46.533333, lon: 8.016667 },
      ],
    ],
  ])('for %s, sets summitSupported to %s', async (_title, expectedValue, records) => {
    expect(await mergeRecords(records)).toMatchObject([{ summitSupported: expectedValue }]);
  });

  test('keeps a published id when a source of higher precedence is added', async () => {
    const mountains = await mergeRecords([{}, { source: 'wikidata' }], {
      publishedIds: ['wikidata-0'],
    });

    expect(mountains).toMatchObject([{ id: 'wikidata-0' }]);
  });

  test('samples a missing elevation from the grid', async () => {
    expect(await mergeRecords([{ elevM: null }], { gridElevM: 812.4 })).toMatchObject([
      { summitElevM: 812 },
    ]);
  });

  test('omits a peak with no known elevation', async () => {
    expect(await mergeRecords([{ elevM: null }])).toEqual([]);
  });

  test('omits a survey marker', async () => {
    expect(await mergeRecords([{ name: '삼각점' }])).toEqual([]);
  });

  test.each([
    { lat: 0, lon: 100.167 },
    { lat: 56, lon: -4 },
  ])('omits a record at the placeholder position %o', async (position) => {
    expect(await mergeRecords([{ source: 'open-peaks', ...position }])).toEqual([]);
  });

  test('omits a distant Open Peaks record with the name and elevation of a Wikidata one', async () => {
    expect(
      await mergeRecords([{ source: 'wikidata' }, { source: 'open-peaks', eastM: 70_000 }]),
    ).toMatchObject([{ id: 'wikidata-0' }]);
  });

  test('merges a name and its longer form 200 m apart, whatever their elevations', async () => {
    const records = [
      { source: 'wikidata', name: 'Kongur Tagh', elevM: 7649 },
      { source: 'open-peaks', name: 'Kongur', elevM: 7719, eastM: 200 },
    ];

    expect(await mergeRecords(records)).toHaveLength(1);
  });

  test('keeps Korean peaks apart that have only their katakana in common', async () => {
    expect(await mergeRecords([{ name: '성산' }, { name: '송산', eastM: 400 }])).toHaveLength(2);
  });

  test('derives countryCode from the position', async () => {
    expect(await mergeRecords([{}])).toMatchObject([{ countryCode: 'CH' }]);
  });

  test('does not depend on the order of the records', async () => {
    const record = fc.record({
      source: fc.constantFrom(...PEAK_SOURCES),
      name: fc.constantFrom('Castor', 'Pollux'),
      eastM: fc.nat(5000),
      elevM: fc.integer({ min: 1950, max: 2050 }),
    });
    const uniqueRecords = fc.uniqueArray(record, { selector: ({ eastM }) => eastM });

    await fc.assert(
      fc.asyncProperty(uniqueRecords, async (records) => {
        expect(await mergeRecords(records.toReversed())).toEqual(await mergeRecords(records));
      }),
      { seed: 1 },
    );
  });
});

describe('checkSummits', () => {
  async function checkMountain(overrides, gridElevM) {
    const elevationReader = {
      sampleElevations: async (positions) => positions.map(() => gridElevM),
    };
    return (await checkSummits([buildMountain(overrides)], elevationReader))[0];
  }

  test('replaces an elevation that is far below the grid', async () => {
    expect((await checkMountain({ summitElevM: 221 }, 1184.2)).summitElevM).toBe(1184);
  });

  test('clears summitSupported when the elevation is far above the grid', async () => {
    expect((await checkMountain({ summitElevM: 662 }, 365)).summitSupported).toBe(false);
  });

  test.each([
    ['a rock tower', { summitElevM: 300 }, 160],
    ['an alpine spire', { summitElevM: 2839 }, 2540],
    ['a featured summit', { summitElevM: 662, tags: ['featured'] }, 365],
    ['a summit without a grid', { summitElevM: 662 }, null],
  ])('does not change %s', async (_description, overrides, gridElevM) => {
    expect(await checkMountain(overrides, gridElevM)).toEqual(buildMountain(overrides));
  });
});

describe('parseElevationM', () => {
  test.each([
    ['835.6', 835.6],
    ['835,6 m', 835.6],
    ['1,947', 1947],
    ['1000 ft', 304.8],
    ['21229', null],
    ['800-900', null],
    ['', null],
  ])('parses "%s" as %s', (text, expectedElevM) => {
    expect(parseElevationM(text)).toBe(expectedElevM);
  });
});

describe('peak names', () => {
  test('splits a Korean name into mountain and summit', () => {
    expect(parsePeakName('북한산(백운대)')).toMatchObject({
      name: '북한산',
      summitName: { name: '백운대', names: { en: 'Baegundae' } },
    });
  });

  test('names the main summit of a GSI massif after the massif', () => {
    expect(parseGsiPeakName('白山＜御前峰＞', 'はくさん＜ごぜんがみね＞', true)).toMatchObject({
      name: '白山',
      names: { en: 'Hakusan' },
      summitName: { name: '御前峰' },
    });
  });

  test('qualifies another summit of a GSI massif', () => {
    expect(parseGsiPeakName('大雪山＜黒岳＞', 'たいせつざん＜くろだけ＞', false).name).toBe(
      '大雪山 黒岳',
    );
  });

  test.each([
    ['Elk Mountain (Colorado)', 'Elk Mountain'],
    ['Chandra Parbat (South)', 'Chandra Parbat (South)'],
    ['pic de Bastan', 'Pic de Bastan'],
    ['Monte_Morfreid', 'Monte Morfreid'],
    ['시루산 정상석', '시루산'],
    ['청운대 293m', '청운대'],
  ])('displays "%s" as "%s"', (text, expectedName) => {
    expect(parsePeakName(text).name).toBe(expectedName);
  });
});

describe('createIndexEntries', () => {
  test('keeps trail figures exact, so that a filter matches the same trails everywhere', async () => {
    const figures = { distanceM: 2990, elevGainM: 296 };
    const trail = { mountainId: 'osm-0', forestTrailId: null, ...figures };

    expect(createIndexEntries(await mergeRecords([{}]), [trail])).toMatchObject([
      { trails: [figures] },
    ]);
  });
});

describe('createRegionTable', () => {
  test('names a country in each language', () => {
    expect(createRegionTable(['CH']).countryByCode.CH.names).toEqual({
      ko: '스위스',
      en: 'Switzerland',
      ja: 'スイス',
    });
  });
});

describe('featured table', () => {
  const top100Ids = listFeaturedPeaks()
    .filter((peak) => peak.tags.includes('top100'))
    .map((peak) => peak.id)
    .sort();

  test('supports every summit', async () => {
    const mountains = await mergePeaks(listFeaturedPeaks(), new Set());

    expect(mountains.filter((mountain) => !mountain.summitSupported)).toEqual([]);
  });

  test('has a province for each of the famous 100', () => {
    expect(Object.keys(createRegionTable([]).provinceByMountainId).sort()).toEqual(top100Ids);
  });

  test('gives one of the famous 100 its katakana as a search alias', async () => {
    const mountains = await mergePeaks(
      listFeaturedPeaks().filter(({ id }) => id === 'bukhansan'),
      new Set(),
    );

    expect(createIndexEntries(mountains, [])[0].aliases).toContain('プカンサン');
  });

  test('has 100 famous Korean mountains', () => {
    expect(top100Ids).toHaveLength(100);
  });

  test('has unique ids', () => {
    const ids = listFeaturedPeaks().map((peak) => peak.id);

    expect(new Set(ids).size).toBe(ids.length);
  });
});

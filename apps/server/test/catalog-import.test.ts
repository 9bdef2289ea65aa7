import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { POI_TYPES, readBundledContent, readBundledIndex } from '@hiking/domain/catalog';
import { getBoundsAround } from '@hiking/domain/geo';
import { beforeAll, describe, expect, onTestFinished } from 'vitest';
import { SAMPLE_REGION_CENTER, writeSampleRegion } from '../dev/sample-region';
import { encodeOsmPbf } from '../dev/sample-region/osm-pbf';
import { listMapFeatures } from '../src/features/catalog/map-feature-repository';
import {
  getCatalogInfo,
  listSupportedSummits,
  listTrails,
} from '../src/features/catalog/repository';
import { getMountain, getMountainContent, listForestTrails } from '../src/features/catalog/service';
import {
  buildCatalogBundle,
  buildFeaturedBundle,
} from '../src/features/catalog-import/build-bundle';
import { importCatalog, isCatalogCurrent } from '../src/features/catalog-import/import-catalog';
import { listFeaturedPeaks } from '../src/features/catalog-import/mountains/featured';
import { test } from './support/fixtures';
import { createTestDatabase } from './support/test-database';

const PEAK_HEADER = 'source_id,name,lat,lon,elevation_m,country_code';
const PEAK_FILES = { 'peaks/test-osm.csv': `${PEAK_HEADER}\nn1,시험산,36,131,700,KR\n` };

async function createDataDirectory(contentByPath = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'hiking-catalog-'));
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    await mkdir(dirname(join(directory, relativePath)), { recursive: true });
    await writeFile(join(directory, relativePath), content);
  }
  return directory;
}

async function importFiles(database, contentByPath, onProgress) {
  const directory = await createDataDirectory(contentByPath);
  onTestFinished(() => rm(directory, { recursive: true }));
  return { directory, info: await importCatalog(database, directory, onProgress) };
}

function encodeCourseFile(properties, coordinates) {
  const features = [{ properties, geometry: { type: 'LineString', coordinates } }];
  return gzipSync(JSON.stringify({ features }));
}

/** A line of 1.1 km due north from `lat`. */
function buildCoordinates(lat) {
  return Array.from({ length: 11 }, (_, index) => [131, lat + index / 1000, 0]);
}

describe('the sample region', () => {
  let database, directory, content;

  beforeAll(async () => {
    const testDatabase = await createTestDatabase();
    database = testDatabase.database;
    directory = await createDataDirectory();
    await writeSampleRegion(directory);
    await importCatalog(database, directory);
    const summits = await listSupportedSummits(
      database,
      getBoundsAround(SAMPLE_REGION_CENTER, 500),
    );
    content = await getMountainContent(database, summits[0].id);
    return () => Promise.all([testDatabase.close(), rm(directory, { recursive: true })]);
  });

  test('has a named route with elevation to the summit', () => {
    expect(content.trails).toContainEqual(
      expect.objectContaining({
        names: expect.objectContaining({ en: 'From Sample Harbor' }),
        reachesSummit: true,
        has3d: true,
      }),
    );
  });

  test('has its hiking relation', () => {
    expect(content.trails.map((trail) => trail.source)).toContain('relation');
  });

  test('has every POI type', () => {
    expect(new Set(content.pois.map((poi) => poi.type))).toEqual(new Set(POI_TYPES));
  });

  test.for([
    [14, true],
    [9, false],
  ])('at zoom %i, includes paths: %s', async ([zoom, expectedValue]) => {
    const features = await listMapFeatures(database, getBoundsAround(content.mountain, 1000), zoom);

    expect(features.some((feature) => feature.kind === 'path')).toBe(expectedValue);
  });

  test('has the same ids and content after a second import', async () => {
    await importCatalog(database, directory);

    expect(await getMountainContent(database, content.mountain.id)).toEqual(content);
  });
});

describe('importCatalog', () => {
  test('imports the featured table from an empty directory', async ({
    sharedServer: { database },
  }) => {
    const { info } = await importFiles(database, {});

    expect(info).toMatchObject({ mountainCount: listFeaturedPeaks().length, trailCount: 0 });
  });

  test('reads a CSV with a byte order mark and CRLF', async ({ sharedServer: { database } }) => {
    await importFiles(database, {
      'peaks/test-osm.csv': `\ufeff${PEAK_HEADER}\r\nn2,"Peak, East",36,131,700,KR\r\n\r\n`,
    });

    expect((await getMountain(database, 'osm-n2')).name).toBe('Peak, East');
  });

  test('splits a forest trail into sections at a gap', async ({ sharedServer: { database } }) => {
    const coordinates = [...buildCoordinates(35.97), ...buildCoordinates(36)];
    const courseFile = encodeCourseFile({ 그룹: '대관령숲길', 코스ID: '1' }, coordinates);
    await importFiles(database, { ...PEAK_FILES, 'trails/forest.geojson.gz': courseFile });

    expect(await listForestTrails(database)).toMatchObject([
      { id: 'daegwallyeong-forest-trail', sections: [{ distanceM: 1112 }, { distanceM: 1112 }] },
    ]);
  });

  test('joins the member ways of a multipolygon into a ring', async ({
    sharedServer: { database },
  }) => {
    const nodes = [
      { id: 1, lat: 1, lon: 1 },
      { id: 2, lat: 1, lon: 2 },
      { id: 3, lat: 2, lon: 2 },
    ];
    const ways = [
      { id: 1, refs: [1, 2, 3] },
      { id: 2, refs: [1, 3] },
    ];
    const members = ways.map(({ id }) => ({ type: 'way', ref: id, role: 'outer' }));
    const relations = [{ id: 1, members, tags: { type: 'multipolygon', natural: 'water' } }];
    await importFiles(database, { 'osm/lake.osm.pbf': encodeOsmPbf({ nodes, ways, relations }) });

    expect(await listMapFeatures(database, getBoundsAround(nodes[1], 10), 12)).toEqual([
      { kind: 'water', lines: [[1, 1, 2, 1, 2, 2, 2, 2, 1, 1]] },
    ]);
  });

  test('is current after an import', async ({ sharedServer: { database } }) => {
    const { directory } = await importFiles(database, PEAK_FILES);

    expect(await isCatalogCurrent(database, directory)).toBe(true);
  });

  test('is not current after a file changes', async ({ sharedServer: { database } }) => {
    const { directory } = await importFiles(database, PEAK_FILES);
    await writeFile(join(directory, 'peaks/test-osm.csv'), PEAK_HEADER);

    expect(await isCatalogCurrent(database, directory)).toBe(false);
  });

  test('keeps the previous catalog when it is interrupted', async ({
    sharedServer: { database },
  }) => {
    const files = {
      ...PEAK_FILES,
      'trails/course.geojson.gz': encodeCourseFile({}, buildCoordinates(35.99)),
    };
    const { info } = await importFiles(database, files);
    const interruptImport = ({ stage }) => {
      if (stage === 'Building trails') throw new Error('interrupted');
    };

    await expect(importFiles(database, files, interruptImport)).rejects.toThrow('interrupted');

    expect(await getCatalogInfo(database)).toEqual(info);
    expect(await listTrails(database, 'osm-n1')).toHaveLength(1);
  });

  const unsortedNodes = [
    { id: 2, lat: 0, lon: 0 },
    { id: 1, lat: 0, lon: 0 },
  ];
  test.for([
    ['peaks/latitude.csv', `${PEAK_HEADER}\n,Peak,95,0,700,\n`, /latitude.csv: row 1, field lat/],
    ['peaks/columns.csv', 'title,x,y\nPeak,1,2\n', /columns.csv: row 1, field name/],
    ['peaks/euc-kr.csv', Buffer.from([0xbb, 0xea]), /euc-kr.csv: .*utf-8/],
    ['osm/empty.osm.pbf', '', /empty.osm.pbf: .*truncated or is not an OSM PBF/],
    [
      'osm/page.osm.pbf',
      '<html>Not found</html>',
      /page.osm.pbf: .*truncated or is not an OSM PBF/,
    ],
    [
      'osm/truncated.osm.pbf',
      encodeOsmPbf({ nodes: unsortedNodes }).subarray(0, -5),
      /truncated or is not an OSM PBF/,
    ],
    ['osm/zeros.osm.pbf', Buffer.alloc(64), /truncated or is not an OSM PBF/],
    ['osm/unsorted.osm.pbf', encodeOsmPbf({ nodes: unsortedNodes }), /osmium sort/],
    [
      'trails/projected.geojson.gz',
      encodeCourseFile({}, [[950_000, 1_950_000]]),
      /features.0.geometry/,
    ],
  ])(
    'rejects %s with the cause',
    async ([filePath, content, expectedMessage], { sharedServer: { database } }) => {
      await expect(importFiles(database, { [filePath]: content })).rejects.toThrow(expectedMessage);
    },
  );
});

describe('catalog bundle', () => {
  test('has the content of a featured mountain', async ({ sharedServer: { database } }) => {
    await importFiles(database, PEAK_FILES);
    const bundle = await buildCatalogBundle(database);

    expect(readBundledContent(bundle, 'bukhansan')).toEqual(
      await getMountainContent(database, 'bukhansan'),
    );
  });

  test('omits the content of other mountains', async ({ sharedServer: { database } }) => {
    await importFiles(database, PEAK_FILES);

    expect(readBundledContent(await buildCatalogBundle(database), 'osm-n1')).toBeNull();
  });

  test('is null before the first import', async ({ database }) => {
    expect(await buildCatalogBundle(database)).toBeNull();
  });

  test('can be built from the featured table alone', async () => {
    expect(readBundledIndex(await buildFeaturedBundle()).info.mountainCount).toBe(
      listFeaturedPeaks().length,
    );
  });
});

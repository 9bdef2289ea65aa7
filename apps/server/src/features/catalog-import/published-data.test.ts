import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { computeDistanceM, getBoundsAround, isInBounds } from '@hiking/domain/geo';
import { SUMMIT_RADIUS_M } from '@hiking/domain/summit';
import { beforeAll, describe, expect, test } from 'vitest';
import { readTrailFile } from './courses/trail-file';
import { SpatialGrid } from './geometry/spatial-grid';
import { listFeaturedPeaks } from './mountains/featured';
import { mergePeaks } from './mountains/merge-peaks';
import { readPeakList } from './mountains/peak-list';
import { readOsmContent } from './osm/osm-content';
import { readOsmOutline } from './osm/osm-outline';
import { buildCellContent } from './trails/build-cell-content';

const { DATA_DIRECTORY } = process.env;
/** The peak lists have only approximate positions of these; docs/data.md gives their sources. */
const TOLERANCE_M_BY_ID = { 'ben-nevis': 150, kilimanjaro: 1500, rainier: 150, snowdon: 150 };
const emptyElevationReader = { sampleElevations: async (positions) => positions.map(() => null) };

/** Stages in memory the ways and landmarks of an extract that are inside `bounds`. */
async function stageExtract(filePath, bounds) {
  const ways = [];
  const landmarks = [];
  await readOsmContent(await readOsmOutline(filePath), async (batch) => {
    ways.push(...batch.ways.filter((way) => isInBounds(way.nodes[0], bounds)));
    landmarks.push(...batch.landmarks.filter((landmark) => isInBounds(landmark, bounds)));
  });
  const createTable = (items) => ({ listItems: async () => items });
  return {
    ways: createTable(ways),
    landmarks: createTable(landmarks),
    parkSections: createTable([]),
    drafts: createTable([]),
  };
}

describe.skipIf(!DATA_DIRECTORY)('the Bukhansan extract', () => {
  let trails;

  beforeAll(async () => {
    const peaks = listFeaturedPeaks().filter(({ id }) => id === 'bukhansan');
    const mountains = await mergePeaks(peaks, new Set(), emptyElevationReader);
    const staged = await stageExtract(
      join(DATA_DIRECTORY, 'osm/bukhansan.osm.pbf'),
      getBoundsAround(mountains[0], 5000),
    );
    const mountainGrid = new SpatialGrid(1, mountains);
    ({ trails } = await buildCellContent(mountains, staged, mountainGrid, emptyElevationReader));
  });

  test.for([
    ['From Bukhansanseong', 3600, { lat: 37.6551, lon: 126.9495 }],
    // The shortest line, 3.85 km, includes 450 m of ways tagged access=no and foot=no.
    ['From Ui-dong', 3900, { lat: 37.6638, lon: 127.0118 }],
  ])('has "%s" within 10 percent of %i m', ([name, expectedDistanceM, trailhead]) => {
    const trail = trails.find(
      (candidate) => computeDistanceM(candidate.trailhead, trailhead) < 100,
    );

    expect(trail.names.en).toBe(name);
    expect(Math.abs(trail.distanceM / expectedDistanceM - 1)).toBeLessThan(0.1);
  });
});

describe.skipIf(!DATA_DIRECTORY)('the published peak lists', () => {
  let listedPeaks;

  beforeAll(async () => {
    const fileNames = await readdir(join(DATA_DIRECTORY, 'peaks'));
    listedPeaks = (
      await Promise.all(fileNames.map((name) => readPeakList(join(DATA_DIRECTORY, 'peaks', name))))
    ).flat();
  });

  test('cover 20,000 mountains, 179 countries and 3,000 Korean mountains with two sources alone', async () => {
    const peaks = listedPeaks.filter(({ source }) => source === 'osm' || source === 'open-peaks');

    const mountains = await mergePeaks(peaks, new Set(), emptyElevationReader);
    const countryCodes = mountains.map((mountain) => mountain.countryCode);

    expect(mountains.length).toBeGreaterThan(20_000);
    expect(new Set(countryCodes).size).toBeGreaterThan(179);
    expect(countryCodes.filter((code) => code === 'KR').length).toBeGreaterThan(3000);
  });

  test('merge each row of the famous 100 into a different featured mountain', async () => {
    const rows = await readPeakList(join(DATA_DIRECTORY, 'peaks/korea-top100.csv'));

    expect(await mergePeaks([...listFeaturedPeaks(), ...rows], new Set())).toHaveLength(
      listFeaturedPeaks().length,
    );
  });

  test('confirm each featured position', async () => {
    const { courses } = await readTrailFile(
      join(DATA_DIRECTORY, 'trails/national-park-trails.geojson.gz'),
    );
    const [hallasanLine] = courses.find(({ title }) => title.name === '성판악 탐방로').parts;
    const references = new SpatialGrid(0.05, [
      ...listedPeaks,
      hallasanLine[0],
      hallasanLine.at(-1),
    ]);
    const unconfirmedPeaks = listFeaturedPeaks().filter((peak) => {
      const toleranceM = TOLERANCE_M_BY_ID[peak.id] ?? SUMMIT_RADIUS_M;
      return references.listNearbyItems(peak, toleranceM).length === 0;
    });

    expect(unconfirmedPeaks.map((peak) => peak.id)).toEqual([]);
  });
});

import type { CatalogInfo } from '@hiking/domain/catalog';
import type { Database } from '../../database/database';
import type { ProgressListener } from '../../progress';
import { compressIndex } from '../catalog/index-compression';
import { getCatalogInfo } from '../catalog/repository';
import { createElevationReader, type ElevationReader } from '../elevation/elevation-reader';
import { importElevationTiles } from '../elevation/import-elevation';
import { FOREST_TRAILS } from './courses/forest-trails';
import { SpatialGrid } from './geometry/spatial-grid';
import { checkSummits } from './mountains/check-summits';
import { listFeaturedPeaks } from './mountains/featured';
import {
  createIndexEntries,
  createMountainIndex,
  type IndexedTrail,
} from './mountains/index-entries';
import { mergePeaks, type MergedMountain } from './mountains/merge-peaks';
import { readPeakList } from './mountains/peak-list';
import { readOsmOutline, type OsmOutline } from './osm/osm-outline';
import {
  analyzeCatalog,
  insertCatalogState,
  insertForestTrails,
  insertPois,
  lockCatalog,
  retireCatalog,
  upsertMountains,
  upsertTrails,
} from './repository';
import {
  computeCatalogVersion,
  listSourceFiles,
  readSourceFile,
  type SourceFiles,
} from './source-files';
import { stageSources, type StagedSources } from './stage-sources';
import { trackProgress } from './track-progress';
import { buildCellContent } from './trails/build-cell-content';

const MOUNTAIN_CELL_SIZE_DEG = 0.02;
/** Trails are built one cell of this size at a time, which bounds the size of the path graph. */
const BUILD_CELL_SIZE_DEG = 0.3;

async function importElevation(
  transaction: Database,
  files: SourceFiles,
  onProgress: ProgressListener,
) {
  const totalCount = files.elevationPaths.length;
  await importElevationTiles(transaction, files.elevationDirectory, (fraction) => {
    const completedCount = Math.round(fraction * totalCount);
    onProgress({ stage: 'Reading elevation', completedCount, totalCount });
  });
}

async function readMountains(
  files: SourceFiles,
  publishedIds: ReadonlySet<string>,
  elevationReader: ElevationReader,
  onProgress: ProgressListener,
) {
  const peakLists = [listFeaturedPeaks()];
  for (const filePath of trackProgress('Reading peak lists', files.peakPaths, onProgress)) {
    peakLists.push(await readSourceFile(filePath, readPeakList));
  }
  const outlines: OsmOutline[] = [];
  for (const filePath of trackProgress('Reading OSM peaks', files.osmPaths, onProgress)) {
    outlines.push(await readSourceFile(filePath, readOsmOutline));
  }
  const peaks = [...outlines.map((outline) => outline.peaks), ...peakLists].flat();
  const mountains = await mergePeaks(peaks, publishedIds, elevationReader);
  return { outlines, mountains: await checkSummits(mountains, elevationReader) };
}

async function importTrails(
  transaction: Database,
  staged: StagedSources,
  mountainGrid: SpatialGrid<MergedMountain>,
  elevationReader: ElevationReader,
  onProgress: ProgressListener,
) {
  const coveredMountains = mountainGrid
    .listAllItems()
    .filter(({ id }) => staged.coveredMountainIds.has(id));
  const cells = new SpatialGrid(BUILD_CELL_SIZE_DEG, coveredMountains).listCells();
  const indexedTrails: IndexedTrail[] = [];
  let poiCount = 0;
  for (const mountains of trackProgress('Building trails', cells, onProgress)) {
    const { trails, pois } = await buildCellContent(
      mountains,
      staged,
      mountainGrid,
      elevationReader,
    );
    await upsertTrails(transaction, trails);
    await insertPois(transaction, pois);
    for (const { mountainId, forestTrailId, distanceM, elevGainM } of trails) {
      indexedTrails.push({ mountainId, forestTrailId, distanceM, elevGainM });
    }
    poiCount += pois.length;
  }
  return { indexedTrails, poiCount };
}

/** Replaces the catalog in one transaction, so readers see the previous one until it commits. */
export async function importCatalog(
  database: Database,
  directory: string,
  onProgress: ProgressListener = () => {},
): Promise<CatalogInfo> {
  const files = await listSourceFiles(directory);
  const version = await computeCatalogVersion(files);

  return database.transaction().execute(async (transaction) => {
    await lockCatalog(transaction);
    // Elevation buffers trigger full garbage collections, which are cheap while the heap is small.
    await importElevation(transaction, files, onProgress);

    const elevationReader = createElevationReader(transaction);
    const publishedIds = await retireCatalog(transaction);
    const { mountains, outlines } = await readMountains(
      files,
      publishedIds,
      elevationReader,
      onProgress,
    );
    const mountainGrid = new SpatialGrid(MOUNTAIN_CELL_SIZE_DEG, mountains);
    const sources = { outlines, trailPaths: files.trailPaths };
    const staged = await stageSources(transaction, sources, mountainGrid, onProgress);
    const { indexedTrails, poiCount } = await importTrails(
      transaction,
      staged,
      mountainGrid,
      elevationReader,
      onProgress,
    );

    const entries = createIndexEntries(mountains, indexedTrails);
    const index = createMountainIndex(version, entries, poiCount);
    await upsertMountains(
      transaction,
      entries.map((entry) => entry.mountain),
    );
    await insertForestTrails(transaction, FOREST_TRAILS);
    await insertCatalogState(transaction, index.info, compressIndex(index));
    await analyzeCatalog(transaction);
    return index.info;
  });
}

/** Returns true when importing `directory` would change nothing. */
export async function isCatalogCurrent(database: Database, directory: string): Promise<boolean> {
  const { version } = await getCatalogInfo(database);
  return version === (await computeCatalogVersion(await listSourceFiles(directory)));
}

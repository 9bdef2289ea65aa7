import type { ApiClient } from '@hiking/api/client';
import { ApiError } from '@hiking/api/errors';
import { computeBounds, expandBounds, getBoundsAround, toLatLon } from '@hiking/domain/geo';
import { getSeason } from '@hiking/terrain/season';
import { TILE_THEMES } from '@hiking/terrain/tiles';
import type { Services } from '../../../platform/services';
import type { Catalog } from '../../catalog/catalog';
import { getMountainReliefFile, getTileFile, replaceFile } from '../../map/map-storage';
import { downloadElevationGrids } from '../../terrain/elevation-storage';
import { fetchTerrainBytes } from '../../terrain/terrain-requests';
import { fetchForecast, storeForecast } from '../../weather/forecast-storage';
import type { DownloadProgress, MapDownload, OfflineMountain } from './manifest';
import { listMountainTiles } from './map-area';

const TILES_PER_STEP = 4;
const FINE_GRID_MARGIN_M = 3000;
const COARSE_GRID_RADIUS_M = 50_000;

export interface DownloadDependencies extends Pick<
  Services,
  'clock' | 'createUuid' | 'fetch' | 'fileSystem' | 'networkMonitor' | 'serverUrl'
> {
  api: ApiClient;
  catalog: Catalog;
}

/** Downloads the next part: first everything except the tiles, then TILES_PER_STEP tiles. */
export function runDownloadStep(
  dependencies: DownloadDependencies,
  { mountain, content, completedTileCount, byteCount }: MapDownload,
): Promise<DownloadProgress> {
  return content === null
    ? downloadDetails(dependencies, mountain.id)
    : downloadTiles(dependencies, { content, completedTileCount, byteCount });
}

/** Ignores a refusal by the server, so that a weather outage does not block a map. */
export async function downloadForecast(
  { api, fileSystem }: DownloadDependencies,
  mountainId: string,
): Promise<void> {
  try {
    const forecast = await fetchForecast(api, { mountainId });
    if (forecast) await storeForecast(fileSystem, { mountainId }, forecast);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
}

async function downloadDetails(
  dependencies: DownloadDependencies,
  mountainId: string,
): Promise<DownloadProgress> {
  const catalogContent = await dependencies.catalog.pinMountain(mountainId);
  const { mountain, trails } = catalogContent;
  const polylines = trails.map((trail) => trail.polyline);
  const trailBounds = computeBounds([mountain, ...polylines.flat().map(toLatLon)])!;

  await downloadForecast(dependencies, mountainId);
  const gridByteCount = await downloadElevationGrids(dependencies, mountainId, {
    fine: expandBounds(trailBounds, FINE_GRID_MARGIN_M),
    coarse: getBoundsAround(mountain, COARSE_GRID_RADIUS_M),
  });
  const imageByteCount = await downloadReliefImages(dependencies, mountain);

  return {
    content: { tiles: listMountainTiles(mountain, polylines), hasElevation: gridByteCount > 0 },
    completedTileCount: 0,
    byteCount: JSON.stringify(catalogContent).length + gridByteCount + imageByteCount,
  };
}

/** Returns the byte count. */
async function downloadReliefImages(
  dependencies: DownloadDependencies,
  mountain: OfflineMountain,
): Promise<number> {
  const season = getSeason(dependencies.clock.getTimeMs(), mountain.lat);
  let byteCount = 0;
  for (const size of ['card', 'hero'] as const) {
    const { url, path } = getMountainReliefFile(dependencies, mountain.id, { size, season });
    const bytes = await fetchTerrainBytes(dependencies, url);
    if (bytes === null) continue;
    await replaceFile(dependencies, path, bytes);
    byteCount += bytes.length;
  }
  return byteCount;
}

/** Replaces existing files, because the iOS map caches error responses as tiles. */
async function downloadTiles(
  dependencies: DownloadDependencies,
  { content, completedTileCount, byteCount }: DownloadProgress,
): Promise<DownloadProgress> {
  const tiles = content.tiles.slice(completedTileCount, completedTileCount + TILES_PER_STEP);
  const transfers = tiles
    .flatMap((tile) => TILE_THEMES.map((theme) => getTileFile(dependencies, theme, tile)))
    .map(({ url, path }) => dependencies.fileSystem.downloadFile(url, path));
  // No transfer may outlive the step, or it could write a file after the map's deletion.
  await Promise.allSettled(transfers);
  const results = await Promise.all(transfers);

  return {
    content,
    completedTileCount: completedTileCount + tiles.length,
    byteCount: results.reduce((sum, result) => sum + result.byteCount, byteCount),
  };
}

import path from 'node:path';
import { expandBounds, METERS_PER_DEGREE } from '@hiking/domain/geo';
import { getTileBounds, MIN_TILE_ZOOM, type Tile, type TileTheme } from '@hiking/terrain/tiles';
import type { Dependencies } from '../../dependencies';
import type { Logger } from '../../http/logging';
import { createWorkerPool } from '../../workers/worker-pool';
import { listMapFeatures } from '../catalog/map-feature-repository';
import { getCatalogInfo } from '../catalog/repository';
import type { ElevationReader } from '../elevation/elevation-reader';
import { createImageCache } from './image-cache';
import { createRenderQueue } from './render-queue';
import { TILE_IMAGE_SIZE_PX, TILE_STYLE_VERSION } from './tile-style';
import type { TileTask } from './tile.worker';

const MAX_CACHE_BYTES = 2 * 1024 ** 3;

// The margins cover the widest line and the filters' reach, so that adjacent tiles join exactly.
const MARGIN_FRACTION = 1 / 32;
const GRID_MARGIN_M = 500;

const BLANK_TILE_TASK: TileTask = {
  tile: { z: 0, x: 0, y: 0 },
  theme: 'light',
  grid: null,
  features: [],
};

export interface TileService {
  getTile(theme: TileTheme, tile: Tile): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface RenderingDependencies extends Pick<Dependencies, 'config' | 'database'> {
  elevationReader: ElevationReader;
  logger: Logger;
}

export function createTileService(dependencies: RenderingDependencies): TileService {
  const { config, database, elevationReader, logger } = dependencies;
  const pool = createWorkerPool<TileTask, Uint8Array>(new URL('./tile.worker', import.meta.url));
  const enqueueRender = createRenderQueue({ concurrency: 5, maxPendingCount: 2000 });
  const cache = createImageCache({
    directory: path.join(config.storageDirectory, 'cache', 'tiles'),
    maxByteCount: MAX_CACHE_BYTES,
    logger,
  });
  let blankTile: Uint8Array | undefined;

  async function renderTile(theme: TileTheme, tile: Tile): Promise<Uint8Array | null> {
    const bounds = getTileBounds(tile, MARGIN_FRACTION);
    // It depends on the zoom alone, so that adjacent tiles read the same pyramid level.
    const minSpacingM = (0.6 * 360 * METERS_PER_DEGREE) / 2 ** tile.z / TILE_IMAGE_SIZE_PX;
    const grid = await elevationReader.loadGrid(expandBounds(bounds, GRID_MARGIN_M), minSpacingM);
    const features = await listMapFeatures(database, bounds, tile.z);
    if (grid === null && features.length === 0) return null;
    return pool.runTask({ tile, theme, grid, features });
  }

  async function findTile(theme: TileTheme, tile: Tile): Promise<Uint8Array | null> {
    if (tile.z < MIN_TILE_ZOOM) return null;
    const { version } = await getCatalogInfo(database);
    const key = [TILE_STYLE_VERSION, version, theme, tile.z, tile.x, tile.y].join('/');
    return cache.getImage(key, () => enqueueRender(() => renderTile(theme, tile)));
  }

  return {
    async getTile(theme, tile) {
      const image = await findTile(theme, tile);
      if (image !== null) return image;
      blankTile ??= await pool.runTask(BLANK_TILE_TASK);
      return blankTile;
    },
    close: () => pool.close(),
  };
}

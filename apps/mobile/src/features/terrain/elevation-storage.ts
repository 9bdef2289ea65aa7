import type { Bounds } from '@hiking/domain/geo';
import * as v from 'valibot';
import { readJsonFile, writeJsonFile } from '../../platform/json-file';
import type { Services } from '../../platform/services';
import { getSavedMapDirectory, replaceFile, type StorageServices } from '../map/map-storage';
import { fetchTerrainBytes, getElevationGridUrl } from './terrain-requests';

const GRID_LEVELS = ['coarse', 'fine'] as const;
type GridLevel = (typeof GRID_LEVELS)[number];

const INDEX_FILE_NAME = 'elevation.json';

const indexSchema = v.array(
  v.object({
    level: v.picklist(GRID_LEVELS),
    bounds: v.object({ west: v.number(), south: v.number(), east: v.number(), north: v.number() }),
  }),
);

export interface SavedGrid {
  level: GridLevel;
  bounds: Bounds;
  path: string;
}

/** Stores a mountain's grids and returns their byte count, which is 0 without elevation data. */
export async function downloadElevationGrids(
  services: StorageServices & Pick<Services, 'fetch'>,
  mountainId: string,
  boundsByLevel: Record<GridLevel, Bounds>,
): Promise<number> {
  const directory = `${getSavedMapDirectory(services)}/${mountainId}`;
  const index: v.InferOutput<typeof indexSchema> = [];
  let byteCount = 0;
  for (const level of GRID_LEVELS) {
    const bounds = boundsByLevel[level];
    const bytes = await fetchTerrainBytes(
      services,
      getElevationGridUrl(services.serverUrl, bounds),
    );
    if (bytes === null) continue;
    await replaceFile(services, `${directory}/${level}.grid`, bytes);
    index.push({ level, bounds });
    byteCount += bytes.length;
  }
  await writeJsonFile(services.fileSystem, `${directory}/${INDEX_FILE_NAME}`, index);
  return byteCount;
}

export async function listSavedGrids(services: StorageServices): Promise<SavedGrid[]> {
  const { fileSystem } = services;
  const grids: SavedGrid[] = [];
  for (const { path } of await fileSystem.listDirectory(getSavedMapDirectory(services))) {
    const index = (await readJsonFile(fileSystem, `${path}/${INDEX_FILE_NAME}`, indexSchema)) ?? [];
    grids.push(...index.map((entry) => ({ ...entry, path: `${path}/${entry.level}.grid` })));
  }
  return grids;
}

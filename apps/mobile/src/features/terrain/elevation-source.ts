import { getBoundsCenter, isInBounds, type Bounds } from '@hiking/domain/geo';
import { SECOND_MS } from '@hiking/domain/time';
import { decodeGrid, mergeGrids, type ElevationGrid } from '@hiking/terrain/grid';
import type { Services } from '../../platform/services';
import { listSavedGrids, type SavedGrid } from './elevation-storage';
import { fetchTerrainBytes, getElevationGridUrl } from './terrain-requests';

/** With a weak signal, saved grids of lower detail are used after this long. */
const FALLBACK_TIMEOUT_MS = 5 * SECOND_MS;

type ElevationServices = Pick<Services, 'fetch' | 'fileSystem' | 'serverUrl'>;

/**
 * Returns a grid that covers `bounds`, or null where there is no elevation data. The source is a
 * saved fine grid that contains `bounds`, else the server, else the saved grids that contain its
 * center, with NaN outside them. Rejects with NetworkError when there is no source.
 */
export async function loadElevationGrid(
  services: ElevationServices,
  bounds: Bounds,
): Promise<ElevationGrid | null> {
  const center = getBoundsCenter(bounds);
  const savedGrids = (await listSavedGrids(services))
    .filter((grid) => isInBounds(center, grid.bounds))
    .sort((first, second) => getOverhangDeg(bounds, first) - getOverhangDeg(bounds, second));
  const fineGrid = savedGrids.find(({ level }) => level === 'fine');
  const coarseGrid = savedGrids.find(({ level }) => level === 'coarse');
  if (fineGrid && getOverhangDeg(bounds, fineGrid) <= 0) {
    return readGrids(services, [fineGrid], bounds);
  }

  const fallbackGrids = [coarseGrid, fineGrid].filter((grid) => grid !== undefined);
  if (fallbackGrids.length === 0) return fetchGrid(services, bounds);
  return fetchGrid(services, bounds, FALLBACK_TIMEOUT_MS).catch(() =>
    readGrids(services, fallbackGrids, bounds),
  );
}

/** Returns how far the bounds extend past the grid, which is at most 0 when it contains them. */
function getOverhangDeg({ west, south, east, north }: Bounds, { bounds }: SavedGrid): number {
  return Math.max(
    bounds.west - west,
    bounds.south - south,
    east - bounds.east,
    north - bounds.north,
  );
}

async function fetchGrid(services: ElevationServices, bounds: Bounds, timeoutMs?: number) {
  const url = getElevationGridUrl(services.serverUrl, bounds);
  const bytes = await fetchTerrainBytes(services, url, timeoutMs);
  return bytes && decodeGrid(bytes);
}

async function readGrids({ fileSystem }: ElevationServices, grids: SavedGrid[], bounds: Bounds) {
  const encodedGrids = await Promise.all(grids.map(({ path }) => fileSystem.readBytes(path)));
  return mergeGrids(encodedGrids.map(decodeGrid), bounds);
}

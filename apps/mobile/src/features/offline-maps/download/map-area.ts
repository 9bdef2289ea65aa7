import type { MountainDetail } from '@hiking/domain/catalog';
import {
  computeDistanceM,
  expandBounds,
  getBoundsAround,
  toLatLon,
  wrapDegrees,
  type Bounds,
  type LatLon,
  type PolylinePoint,
} from '@hiking/domain/geo';
import {
  getTileBounds,
  listTilesInBounds,
  MAX_TILE_ZOOM,
  TILE_THEMES,
  type Tile,
} from '@hiking/terrain/tiles';

// The margins of the most detailed zoom level.
const TRAIL_MARGIN_M = 250;
const SUMMIT_MARGIN_M = 800;

/** Each lower zoom level extends this far past the most detailed one. */
const OVERVIEW_LEVELS = [
  { zoom: 8, marginM: 30_000 },
  { zoom: 9, marginM: 20_000 },
  { zoom: 10, marginM: 15_000 },
  { zoom: 11, marginM: 10_000 },
  { zoom: 12, marginM: 6000 },
  { zoom: 13, marginM: 4000 },
  { zoom: 14, marginM: 2000 },
  { zoom: 15, marginM: 400 },
];

export const MAX_TILE_COUNT = 3000;

const TYPICAL_TILE_BYTES = 45_000;
/** The trails, elevation grids and relief images of one mountain. */
const TYPICAL_DETAIL_BYTES = 1_000_000;

/**
 * Returns the tiles around a summit and its trails, lowest zoom first. The most detailed zoom
 * levels are omitted as far as MAX_TILE_COUNT requires.
 */
export function listMountainTiles(summit: LatLon, polylines: readonly PolylinePoint[][]): Tile[] {
  const trailAreas = polylines
    .flatMap((polyline) => samplePolyline(polyline, TRAIL_MARGIN_M / 2))
    .map((position) => getBoundsAround(position, TRAIL_MARGIN_M));
  const detailAreas = [getBoundsAround(summit, SUMMIT_MARGIN_M), ...trailAreas];
  const detailTiles = listTilesInAreas(detailAreas, MAX_TILE_ZOOM);
  const detailBounds = detailTiles.map((tile) => getTileBounds(tile));
  const overviewLevels = OVERVIEW_LEVELS.map(({ zoom, marginM }) => {
    const areas = detailBounds.map((bounds) => expandBounds(bounds, marginM));
    return listTilesInAreas(areas, zoom);
  });

  const levels = [...overviewLevels, detailTiles];
  while (levels.flat().length > MAX_TILE_COUNT) levels.pop();
  return levels.flat();
}

export function estimateTileByteCount(tileCount: number): number {
  return tileCount * TILE_THEMES.length * TYPICAL_TILE_BYTES;
}

export function estimateMapByteCount({ mountain, trails }: MountainDetail): number {
  const polylines = trails.map((trail) => trail.previewPolyline);
  return (
    TYPICAL_DETAIL_BYTES + estimateTileByteCount(listMountainTiles(mountain, polylines).length)
  );
}

function listTilesInAreas(areas: readonly Bounds[], zoom: number): Tile[] {
  const tilesByIndex = new Map<number, Tile>();
  for (const bounds of areas) {
    for (const tile of listTilesInBounds(bounds, zoom)) {
      tilesByIndex.set(tile.y * 2 ** zoom + tile.x, tile);
    }
  }
  return [...tilesByIndex.values()];
}

/** Returns both ends of `polyline` and a position after every `intervalM` along it. */
function samplePolyline(polyline: readonly PolylinePoint[], intervalM: number): LatLon[] {
  const vertices = polyline.map(toLatLon);
  const samples = vertices.slice(-1);
  let offsetM = 0;
  for (let index = 1; index < vertices.length; index++) {
    const [from, to] = [vertices[index - 1]!, vertices[index]!];
    const lengthM = computeDistanceM(from, to);
    for (; offsetM < lengthM; offsetM += intervalM) {
      samples.push({
        lat: from.lat + ((to.lat - from.lat) * offsetM) / lengthM,
        lon: from.lon + (wrapDegrees(to.lon - from.lon) * offsetM) / lengthM,
      });
    }
    offsetM -= lengthM;
  }
  return samples;
}

import { toLatitude, toLongitude, toMercatorX, toMercatorY, type Bounds } from '@hiking/domain/geo';
import { clamp } from '../math/interpolation';

export const TILE_THEMES = ['light', 'dark'] as const;
export type TileTheme = (typeof TILE_THEMES)[number];

export const MIN_TILE_ZOOM = 8;
export const MAX_TILE_ZOOM = 16;

/** An XYZ tile address. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** `marginFraction` extends each side by that fraction of the tile's size. */
export function getTileBounds({ z, x, y }: Tile, marginFraction = 0): Bounds {
  return {
    west: toLongitude((x - marginFraction) / 2 ** z),
    south: toLatitude((y + 1 + marginFraction) / 2 ** z),
    east: toLongitude((x + 1 + marginFraction) / 2 ** z),
    north: toLatitude((y - marginFraction) / 2 ** z),
  };
}

/** Lists the tiles that intersect `bounds`, whose east may exceed 180. */
export function listTilesInBounds(bounds: Bounds, z: number): Tile[] {
  const tilesPerSide = 2 ** z;
  const toX = (lon: number) => Math.floor(toMercatorX(lon) * tilesPerSide);
  const toY = (lat: number) =>
    clamp(Math.floor(toMercatorY(lat) * tilesPerSide), 0, tilesPerSide - 1);

  const tiles: Tile[] = [];
  for (let y = toY(bounds.north); y <= toY(bounds.south); y++) {
    for (let x = toX(bounds.west); x <= toX(bounds.east); x++) {
      tiles.push({ z, x: (x + tilesPerSide) % tilesPerSide, y });
    }
  }
  return tiles;
}

export function getAncestorTile({ z, x, y }: Tile, levelCount: number): Tile {
  return { z: z - levelCount, x: x >> levelCount, y: y >> levelCount };
}

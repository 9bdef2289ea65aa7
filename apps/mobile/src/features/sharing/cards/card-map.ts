import { clamp } from '@hiking/terrain/math';
import { listTilesInBounds, MAX_TILE_ZOOM, MIN_TILE_ZOOM, type Tile } from '@hiking/terrain/tiles';
import { computeViewport } from '../../../platform/map-camera';
import type { MapCamera } from '../../../platform/map-view';
import type { Services } from '../../../platform/services';
import { ensureMapFile, getTileFile } from '../../map/map-storage';
import type { SharedHike } from '../shared-hike';
import { CARD_SIZES, VERTICAL_MARGINS, type CardFormat } from './card-geometry';
import { fitCardCamera } from './CardRoute';

/** Clears the panel with a two-line title, and a summit tag above or below the route. */
const ROUTE_PADDING = { top: 28, right: 56, bottom: 174, left: 56 };
/** Offline, a stored lower zoom level still makes a usable map. */
const ZOOM_OFFSETS = [0, -1, -2];
/** Exceeded only by a route that needs a zoom far below MIN_TILE_ZOOM. */
const MAX_TILE_COUNT = 40;

export interface CardTile extends Tile {
  uri: string;
}

export function fitMapCamera(hike: SharedHike, format: CardFormat): MapCamera | null {
  const margin = VERTICAL_MARGINS[format];
  const padding = {
    ...ROUTE_PADDING,
    top: ROUTE_PADDING.top + margin,
    bottom: ROUTE_PADDING.bottom + margin,
  };
  return fitCardCamera(hike, CARD_SIZES[format], padding);
}

async function loadTile(services: Services, tile: Tile): Promise<CardTile> {
  const file = getTileFile(services, 'light', tile);
  await ensureMapFile(services, file);
  return { ...tile, uri: await services.fileSystem.getFileUri(file.path) };
}

/** Returns the most detailed zoom level that has no gap. Rejects when every level has one. */
export async function loadCardTiles(
  services: Services,
  camera: MapCamera,
  format: CardFormat,
): Promise<CardTile[]> {
  const { bounds } = computeViewport(camera, CARD_SIZES[format]);
  const maxZoom = clamp(Math.ceil(camera.zoom), MIN_TILE_ZOOM, MAX_TILE_ZOOM);

  for (const zoomOffset of ZOOM_OFFSETS) {
    const tiles = listTilesInBounds(bounds, Math.max(MIN_TILE_ZOOM, maxZoom + zoomOffset));
    if (tiles.length > MAX_TILE_COUNT) return [];
    const results = await Promise.allSettled(tiles.map((tile) => loadTile(services, tile)));
    if (results.every((result) => result.status === 'fulfilled')) {
      return results.map(({ value }) => value);
    }
  }
  throw new Error(`No complete set of tiles is available at or below zoom ${maxZoom}`);
}

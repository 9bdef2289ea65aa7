import {
  TILE_SIZE_PX,
  toLatitude,
  toLongitude,
  toMercatorX,
  toMercatorY,
  wrapDegrees,
  type Bounds,
} from '@hiking/domain/geo';
import type { EdgePadding, MapCamera, MapViewport } from './map-view';

/** The size of a map view in points. */
export interface MapSize {
  width: number;
  height: number;
}

/** Applies to bounds with no extent, such as a track of one point. */
const MAX_FIT_ZOOM = 17;

/** Applies when the padding leaves less than this many points for the bounds. */
const MIN_FIT_SIZE = 48;

export function computeViewport(camera: MapCamera, size: MapSize): MapViewport {
  const worldSize = TILE_SIZE_PX * 2 ** camera.zoom;
  const westX = toMercatorX(camera.center.lon) - size.width / 2 / worldSize;
  const northY = toMercatorY(camera.center.lat) - size.height / 2 / worldSize;
  const west = wrapDegrees(toLongitude(westX));
  const bounds = {
    west,
    south: toLatitude(northY + size.height / worldSize),
    east: west + (360 * size.width) / worldSize,
    north: toLatitude(northY),
  };
  return { ...camera, bounds };
}

/** Returns the camera that centers `bounds` in the part of the view inside `padding`. */
export function fitCameraToBounds(bounds: Bounds, size: MapSize, padding: EdgePadding): MapCamera {
  const westX = toMercatorX(bounds.west);
  const eastX = toMercatorX(bounds.east);
  const northY = toMercatorY(bounds.north);
  const southY = toMercatorY(bounds.south);
  const worldSize = Math.min(
    Math.max(MIN_FIT_SIZE, size.width - padding.left - padding.right) / (eastX - westX),
    Math.max(MIN_FIT_SIZE, size.height - padding.top - padding.bottom) / (southY - northY),
    TILE_SIZE_PX * 2 ** MAX_FIT_ZOOM,
  );
  const centerX = (westX + eastX + (padding.right - padding.left) / worldSize) / 2;
  const centerY = (northY + southY + (padding.bottom - padding.top) / worldSize) / 2;
  return {
    center: { lat: toLatitude(centerY), lon: wrapDegrees(toLongitude(centerX)) },
    zoom: Math.log2(worldSize / TILE_SIZE_PX),
  };
}

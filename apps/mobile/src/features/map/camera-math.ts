import {
  TILE_SIZE_PX,
  toLatitude,
  toLongitude,
  toMercatorX,
  toMercatorY,
  wrapDegrees,
  type LatLon,
} from '@hiking/domain/geo';
import { clamp } from '@hiking/terrain/math';
import type { MapSize } from '../../platform/map-camera';
import type { MapCamera } from '../../platform/map-view';

const getWorldSize = (zoom: number) => TILE_SIZE_PX * 2 ** zoom;

/** Returns the offset of `position` from the top-left corner of the view, in points. */
export function projectToView(position: LatLon, { center, zoom }: MapCamera, size: MapSize) {
  const worldSize = getWorldSize(zoom);
  return {
    x: size.width / 2 + (wrapDegrees(position.lon - center.lon) / 360) * worldSize,
    y: size.height / 2 + (toMercatorY(position.lat) - toMercatorY(center.lat)) * worldSize,
  };
}

/** Moves the camera right by `deltaX` and down by `deltaY` points. */
export function translateCamera(
  { center, zoom }: MapCamera,
  deltaX: number,
  deltaY: number,
): MapCamera {
  const mercatorX = toMercatorX(center.lon) + deltaX / getWorldSize(zoom);
  const mercatorY = clamp(toMercatorY(center.lat) + deltaY / getWorldSize(zoom), 0, 1);
  return { center: { lat: toLatitude(mercatorY), lon: wrapDegrees(toLongitude(mercatorX)) }, zoom };
}

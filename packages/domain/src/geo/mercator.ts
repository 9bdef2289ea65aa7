import { RADIANS_PER_DEGREE } from './coordinates';

// Web Mercator coordinates are normalized to [0, 1], with the origin at the north-west corner.

const MAX_MERCATOR_LAT = 85.051129;

/** The width of the world at zoom 0, in density-independent pixels. */
export const TILE_SIZE_PX = 256;

export function toMercatorX(lon: number): number {
  return lon / 360 + 0.5;
}

export function toMercatorY(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function toLongitude(mercatorX: number): number {
  return (mercatorX - 0.5) * 360;
}

export function toLatitude(mercatorY: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - 2 * mercatorY))) / RADIANS_PER_DEGREE;
}

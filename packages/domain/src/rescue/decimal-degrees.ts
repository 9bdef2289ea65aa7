import type { LatLon } from '../geo';

/** Returns signed decimal degrees to about 1 m, which any map application accepts. */
export function formatDecimalDegrees({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

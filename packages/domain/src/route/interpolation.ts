import { wrapDegrees, type LatLon } from '../geo';

/** Interpolates linearly in degrees, the short way across the antimeridian. */
export function interpolatePosition(from: LatLon, to: LatLon, fraction: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapDegrees(from.lon + wrapDegrees(to.lon - from.lon) * fraction),
  };
}

/** Returns the fraction, in [0, 1], of the point of a segment that is nearest to the origin. */
export function projectOriginOntoSegment(
  startX: number,
  startY: number,
  deltaX: number,
  deltaY: number,
): number {
  const dotProduct = -(startX * deltaX + startY * deltaY);
  if (dotProduct <= 0) return 0;
  const lengthSquared = deltaX * deltaX + deltaY * deltaY;
  return dotProduct >= lengthSquared ? 1 : dotProduct / lengthSquared;
}

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapDegrees, type LatLon } from '../geo';

/**
 * Returns the equirectangular distance, which the filters need several times per fix. Between
 * nearby positions it equals the haversine distance, with one trigonometric call for five.
 */
export function computePlanarDistanceM(from: LatLon, to: LatLon): number {
  const lonDeltaDeg = to.lon - from.lon;
  const isWrapped = lonDeltaDeg > 180 || lonDeltaDeg < -180;
  const x =
    (isWrapped ? wrapDegrees(lonDeltaDeg) : lonDeltaDeg) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  const y = to.lat - from.lat;
  return Math.sqrt(x * x + y * y) * METERS_PER_DEGREE;
}

/** A WGS84 position in degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** A trail or route vertex. `elevM` is null where the elevation is unknown. */
export type PolylinePoint = [lat: number, lon: number, elevM: number | null];

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function toLatLon([lat, lon]: PolylinePoint): LatLon {
  return { lat, lon };
}

/** Returns the equivalent of `angleDeg` in [-180, 180). */
export function wrapDegrees(angleDeg: number): number {
  if (angleDeg >= -180 && angleDeg < 180) return angleDeg;
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}

/** Returns the haversine distance. */
export function computeDistanceM(from: LatLon, to: LatLon): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial great-circle bearing in [0, 360), clockwise from true north. */
export function computeBearingDeg(from: LatLon, to: LatLon): number {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const toLatRad = to.lat * RADIANS_PER_DEGREE;
  const lonDeltaRad = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDeltaRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(lonDeltaRad);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function getMetersPerLonDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Translates `origin` on its tangent plane, which is accurate for offsets of a few kilometers. */
export function offsetPosition(origin: LatLon, eastM: number, northM: number): LatLon {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: wrapDegrees(origin.lon + eastM / getMetersPerLonDegree(origin.lat)),
  };
}

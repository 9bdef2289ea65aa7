import { getMetersPerLonDegree, METERS_PER_DEGREE, type LatLon } from './coordinates';

/** A bounding box in degrees, with `west <= east`. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Returns null when `positions` is empty. */
export function computeBounds(positions: readonly LatLon[]): Bounds | null {
  if (positions.length === 0) return null;
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (let index = 0; index < positions.length; index++) {
    const { lat, lon } = positions[index]!;
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
  }
  return bounds;
}

export function getBoundsCenter(bounds: Bounds): LatLon {
  return { lat: (bounds.south + bounds.north) / 2, lon: (bounds.west + bounds.east) / 2 };
}

export function expandBounds(bounds: Bounds, marginM: number): Bounds {
  const latMargin = marginM / METERS_PER_DEGREE;
  const lonMargin = marginM / getMetersPerLonDegree(getBoundsCenter(bounds).lat);
  return {
    west: bounds.west - lonMargin,
    south: bounds.south - latMargin,
    east: bounds.east + lonMargin,
    north: bounds.north + latMargin,
  };
}

export function getBoundsAround({ lat, lon }: LatLon, radiusM: number): Bounds {
  return expandBounds({ west: lon, south: lat, east: lon, north: lat }, radiusM);
}

export function isInBounds({ lat, lon }: LatLon, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

import { computeBounds, computeDistanceM, type LatLon, type PolylinePoint } from '../geo';
import { simplifyPolyline } from '../route';

const UNITS_PER_DEGREE = 1e5;
const MAX_SAMPLE_COUNT = 500;
/** Less than one point of a thumbnail. */
const TOLERANCE_PER_DIAGONAL = 1 / 150;

/**
 * Simplifies a path for its thumbnail. Returns alternating latitudes and longitudes in units of
 * 1e-5 degrees, each as the difference from the previous vertex.
 */
export function encodeOutline(path: readonly LatLon[]): number[] {
  const stride = Math.ceil(path.length / MAX_SAMPLE_COUNT);
  const samples = path.filter(
    (_position, index) => index % stride === 0 || index === path.length - 1,
  );
  const bounds = computeBounds(samples);
  if (bounds === null) return [];

  const diagonalM = computeDistanceM(
    { lat: bounds.south, lon: bounds.west },
    { lat: bounds.north, lon: bounds.east },
  );
  const polyline = samples.map(({ lat, lon }): PolylinePoint => [lat, lon, null]);
  const values = simplifyPolyline(polyline, diagonalM * TOLERANCE_PER_DIAGONAL).flatMap(
    ([lat, lon]) => [Math.round(lat * UNITS_PER_DEGREE), Math.round(lon * UNITS_PER_DEGREE)],
  );
  return values.map((value, index) => value - (values[index - 2] ?? 0));
}

export function decodeOutline(outline: readonly number[]): LatLon[] {
  const positions: LatLon[] = [];
  let latUnits = 0;
  let lonUnits = 0;
  for (let index = 0; index < outline.length; index += 2) {
    latUnits += outline[index] ?? 0;
    lonUnits += outline[index + 1] ?? 0;
    positions.push({ lat: latUnits / UNITS_PER_DEGREE, lon: lonUnits / UNITS_PER_DEGREE });
  }
  return positions;
}

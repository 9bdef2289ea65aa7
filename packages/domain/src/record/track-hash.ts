import { SECOND_MS } from '../time';
import type { TrackPoint } from '../track';

const UNITS_PER_DEGREE = 1e6;
const MAX_SAMPLE_COUNT = 2000;
const MULTIPLIERS = [0x9e3779b1, 0x85ebca6b];

function hashIntegers(values: readonly number[], multiplier: number): string {
  let hash = 0;
  for (const value of values) {
    hash = Math.imul(hash ^ value, multiplier);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0).toString(16).padStart(8, '0');
}

/**
 * Returns the point count and a non-cryptographic 64-bit hash of sampled positions and times, to
 * detect duplicate imports. It omits altitudes and segments, which exporters rewrite.
 */
export function computeTrackHash(points: readonly TrackPoint[]): string {
  const stride = Math.ceil(points.length / MAX_SAMPLE_COUNT);
  const values = points
    .filter((_point, index) => index % stride === 0)
    .flatMap(({ t, lat, lon }) => [
      Math.floor((t ?? 0) / SECOND_MS),
      Math.round(lat * UNITS_PER_DEGREE),
      Math.round(lon * UNITS_PER_DEGREE),
    ]);
  return `${points.length}-${MULTIPLIERS.map((multiplier) => hashIntegers(values, multiplier)).join('')}`;
}

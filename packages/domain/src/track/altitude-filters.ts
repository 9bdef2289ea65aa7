import { computeDistanceM } from '../geo';
import { SECOND_MS } from '../time';
import { computeMedian } from './median';
import { WindowStage, type Fix, type Stage } from './stage';

const NEIGHBOR_RADIUS = 2;
const MAX_ALTITUDE_NOISE_M = 30;
const MAX_TERRAIN_SLOPE = 0.7;
const AVERAGING_INTERVAL_MS = 10 * SECOND_MS;
const SMOOTHING_DISTANCE_M = 85;

/** A spike is further from the median of its neighbors than noise and terrain can explain. */
function isSpike(fix: Fix, altM: number, neighbors: readonly Fix[]): boolean {
  const measuredFixes = neighbors.filter((neighbor) => neighbor.altM !== null);
  if (measuredFixes.length < 3) return false;
  const medianAltM = computeMedian(measuredFixes.map((neighbor) => neighbor.altM!));
  const medianFix = measuredFixes.find((neighbor) => neighbor.altM === medianAltM)!;
  const toleranceM = MAX_ALTITUDE_NOISE_M + MAX_TERRAIN_SLOPE * computeDistanceM(fix, medianFix);
  return Math.abs(altM - medianAltM) > toleranceM;
}

function filterAltitude(neighbors: readonly Fix[], index: number): Fix {
  const fix = neighbors[index]!;
  if (fix.altM === null) return fix;

  let altitudeSumM = fix.altM;
  let altitudeCount = 1;
  let hasDistantNeighbor = false;
  for (const { altM, t } of neighbors) {
    if (altM === null) continue;
    if (Math.abs(altM - fix.altM) > MAX_ALTITUDE_NOISE_M) {
      hasDistantNeighbor = true;
    } else if (t !== fix.t && Math.abs(t - fix.t) <= AVERAGING_INTERVAL_MS) {
      altitudeSumM += altM;
      altitudeCount++;
    }
  }
  if (hasDistantNeighbor && isSpike(fix, fix.altM, neighbors)) return { ...fix, altM: null };
  return { ...fix, altM: altitudeSumM / altitudeCount };
}

/** Clears the altitude of spikes, and averages the other altitudes over AVERAGING_INTERVAL_MS. */
export function createAltitudeFilter(): Stage<Fix, Fix> {
  return new WindowStage(NEIGHBOR_RADIUS, filterAltitude);
}

/**
 * Returns the weighted mean altitude within SMOOTHING_DISTANCE_M of a path vertex. Neighbors count
 * in pairs, one on each side, so that a constant slope and the ends of a track keep their altitude.
 */
export function smoothAltitude(vertices: readonly Fix[], index: number): number | null {
  const vertex = vertices[index]!;
  let weightSum = vertex.altM === null ? 0 : 1;
  let weightedSumM = vertex.altM ?? 0;
  for (let offset = 1; vertices[index - offset] && vertices[index + offset]; offset++) {
    const before = vertices[index - offset]!;
    const after = vertices[index + offset]!;
    const beforeM = computeDistanceM(before, vertex);
    const spanM = beforeM + computeDistanceM(vertex, after);
    if (before.altM === null || after.altM === null || spanM === 0) continue;
    const weight = Math.max(0, 2 - spanM / SMOOTHING_DISTANCE_M);
    weightedSumM += weight * (before.altM + ((after.altM - before.altM) * beforeM) / spanM);
    weightSum += weight;
  }
  return weightSum === 0 ? null : weightedSumM / weightSum;
}

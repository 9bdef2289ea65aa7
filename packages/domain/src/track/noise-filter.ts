import { computePlanarDistanceM } from '../geo/planar';
import { SECOND_MS } from '../time';
import { isOscillation } from './altitude-noise';
import { replaceAltitude, replacePosition, type Fix } from './fix';
import { computeMedian } from './median';
import { WindowStage } from './stage';

const NEIGHBOR_RADIUS = 2;
const WINDOW_LENGTH = 2 * NEIGHBOR_RADIUS + 1;

const MAX_ALTITUDE_NOISE_M = 30;
const MAX_TERRAIN_SLOPE = 0.7;
const MAX_ALTITUDE_WINDOW_MS = 20 * SECOND_MS;

/** Above the residual that rounding to 0.1 m causes. */
const MIN_OSCILLATION_M = 0.15;

const MAX_POSITION_WINDOW_MS = 8 * SECOND_MS;

/** More than a hiker who turns around deviates from the mean within MAX_POSITION_WINDOW_MS. */
const MAX_POSITION_DEVIATION_M = 3;

/** Over twice the interval, independent errors keep their size, while drift grows by √2. */
const MAX_INDEPENDENT_ERROR_GROWTH = 1.15;
const MIN_INDEPENDENT_ERROR_M = 0.8;

/** The weight of a fix in the running means of position errors. */
const ERROR_WEIGHT = 0.01;

/** A spike is further from the median of its neighbors than noise and terrain can explain. */
function hasAltitudeSpike(fix: Fix, neighbors: readonly Fix[]): boolean {
  const measuredFixes = neighbors.filter((neighbor) => neighbor.altM !== null);
  if (fix.altM === null || measuredFixes.length < 3) return false;
  const medianAltM = computeMedian(measuredFixes.map((neighbor) => neighbor.altM!));
  const medianFix = measuredFixes.find((neighbor) => neighbor.altM === medianAltM)!;
  const spreadM = computeMedian(measuredFixes.map(({ altM }) => Math.abs(altM! - medianAltM)));
  const terrainM = Math.max(
    2 * spreadM,
    MAX_TERRAIN_SLOPE * computePlanarDistanceM(fix, medianFix),
  );
  return Math.abs(fix.altM - medianAltM) > MAX_ALTITUDE_NOISE_M + terrainM;
}

/** Returns how far `fix` is above the line between its neighbors, or 0 when that is unknown. */
function computeResidualM(before: Fix, fix: Fix, after: Fix): number {
  if (before.altM === null || fix.altM === null || after.altM === null) return 0;
  const fraction = (fix.t - before.t) / (after.t - before.t);
  return fix.altM - before.altM - (after.altM - before.altM) * fraction;
}

function hasOscillatingAltitude(fixes: readonly Fix[]): boolean {
  const residualM = computeResidualM(fixes[1]!, fixes[2]!, fixes[3]!);
  return (
    isOscillation(
      residualM,
      computeResidualM(fixes[0]!, fixes[1]!, fixes[2]!),
      MIN_OSCILLATION_M,
    ) ||
    isOscillation(residualM, computeResidualM(fixes[2]!, fixes[3]!, fixes[4]!), MIN_OSCILLATION_M)
  );
}

/** Sums the altitudes that are within MAX_ALTITUDE_NOISE_M of `centerAltM`. */
function sumSimilarAltitudes(centerAltM: number, fixes: readonly Fix[]) {
  const minAltM = centerAltM - MAX_ALTITUDE_NOISE_M;
  const maxAltM = centerAltM + MAX_ALTITUDE_NOISE_M;
  let sumM = 0;
  let count = 0;
  for (let index = 0; index < fixes.length; index++) {
    const { altM } = fixes[index]!;
    if (altM === null || altM < minAltM || altM > maxAltM) continue;
    sumM += altM;
    count++;
  }
  return { sumM, count };
}

/** `windowMs` is 0 where no mean may be taken. */
function filterAltitude(fix: Fix, neighbors: readonly Fix[], windowMs: number): Fix {
  if (fix.altM === null) return fix;
  const { sumM, count } = sumSimilarAltitudes(fix.altM, neighbors);
  if (count < neighbors.length && hasAltitudeSpike(fix, neighbors)) {
    return replaceAltitude(fix, null, false);
  }
  if (windowMs === 0 || !hasOscillatingAltitude(neighbors)) return fix;
  return replaceAltitude(fix, windowMs <= MAX_ALTITUDE_WINDOW_MS ? sumM / count : fix.altM, true);
}

/**
 * Clears altitude spikes. Where a fix's altitude oscillates or its position scatters, as under
 * trees, it takes the mean of its immediate neighbors. A noiseless fix is unchanged.
 */
export class NoiseFilter extends WindowStage<Fix, Fix> {
  /** The running mean errors of a fix, as predicted by its inner and by its outer neighbors. */
  private innerErrorM = 0;
  private outerErrorM = 0;

  constructor() {
    super(NEIGHBOR_RADIUS);
  }

  clone(): NoiseFilter {
    return Object.assign(new NoiseFilter(), this, { inputs: [...this.inputs] });
  }

  protected transformInput(neighbors: readonly Fix[], index: number): Fix {
    const first = neighbors[0]!;
    const last = neighbors[neighbors.length - 1]!;
    // A one-sided mean would shift the ends of a track. A track without times is not averaged.
    const windowMs = neighbors.length < WINDOW_LENGTH ? 0 : last.t - first.t;
    const fix = filterAltitude(neighbors[index]!, neighbors, windowMs);

    const isOnFoot = first.partStartedAt === null && last.partStartedAt === null;
    if (!isOnFoot || windowMs === 0 || windowMs > MAX_POSITION_WINDOW_MS) return fix;
    return this.filterPosition(fix, neighbors);
  }

  private filterPosition(fix: Fix, fixes: readonly Fix[]): Fix {
    const { eastM, northM } = fix;
    const innerNorthSumM = fixes[1]!.northM + fixes[3]!.northM;
    const outerNorthSumM = fixes[0]!.northM + fixes[4]!.northM;
    this.innerErrorM += ERROR_WEIGHT * (Math.abs(northM - innerNorthSumM / 2) - this.innerErrorM);
    this.outerErrorM += ERROR_WEIGHT * (Math.abs(northM - outerNorthSumM / 2) - this.outerErrorM);
    const hasIndependentErrors =
      this.innerErrorM > MIN_INDEPENDENT_ERROR_M &&
      this.outerErrorM < MAX_INDEPENDENT_ERROR_GROWTH * this.innerErrorM;

    const eastSumM = fixes[0]!.eastM + fixes[1]!.eastM + eastM + fixes[3]!.eastM + fixes[4]!.eastM;
    const mean = {
      eastM: eastSumM / WINDOW_LENGTH,
      northM: (outerNorthSumM + innerNorthSumM + northM) / WINDOW_LENGTH,
    };
    const isScattered =
      hasIndependentErrors || computePlanarDistanceM(fix, mean) > MAX_POSITION_DEVIATION_M;
    return isScattered ? replacePosition(fix, mean) : fix;
  }
}

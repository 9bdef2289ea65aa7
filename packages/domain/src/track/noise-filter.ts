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

function hasSimilarAltitude(fix: Fix | undefined, altM: number): boolean {
  const differenceM = (fix?.altM ?? Infinity) - altM;
  return differenceM >= -MAX_ALTITUDE_NOISE_M && differenceM <= MAX_ALTITUDE_NOISE_M;
}

/** A spike is further from the median of its neighbors than noise and terrain can explain. */
function isAltitudeSpike(altM: number, neighbors: readonly Fix[], index: number): boolean {
  // Three similar altitudes out of five enclose the median, which then need not be computed.
  const hasSimilarNeighbors =
    hasSimilarAltitude(neighbors[index - 1], altM) &&
    hasSimilarAltitude(neighbors[index + 1], altM);
  if (hasSimilarNeighbors) return false;

  const measuredFixes = neighbors.filter((neighbor) => neighbor.altM !== null);
  if (measuredFixes.length < 3) return false;
  const medianAltM = computeMedian(measuredFixes.map((neighbor) => neighbor.altM!));
  const medianFix = measuredFixes.find((neighbor) => neighbor.altM === medianAltM)!;
  const spreadM = computeMedian(measuredFixes.map((fix) => Math.abs(fix.altM! - medianAltM)));
  const terrainM = Math.max(
    2 * spreadM,
    MAX_TERRAIN_SLOPE * computePlanarDistanceM(neighbors[index]!, medianFix),
  );
  return Math.abs(altM - medianAltM) > MAX_ALTITUDE_NOISE_M + terrainM;
}

/** Returns how far `fix` is above the line between its neighbors, or 0 when that is unknown. */
function computeResidualM(before: Fix, fix: Fix, after: Fix): number {
  const { t: startTime, altM: startAltM } = before;
  const { t: endTime, altM: endAltM } = after;
  const { t, altM } = fix;
  if (startAltM === null || altM === null || endAltM === null) return 0;
  return altM - startAltM - (endAltM - startAltM) * ((t - startTime) / (endTime - startTime));
}

/** Altitudes further than MAX_ALTITUDE_NOISE_M from `centerAltM` are left out of the mean. */
function computeMeanAltM(centerAltM: number, fixes: readonly Fix[]): number {
  const minAltM = centerAltM - MAX_ALTITUDE_NOISE_M;
  const maxAltM = centerAltM + MAX_ALTITUDE_NOISE_M;
  let sumM = 0;
  let count = 0;
  for (let index = 0; index < WINDOW_LENGTH; index++) {
    const { altM } = fixes[index]!;
    if (altM === null || altM < minAltM || altM > maxAltM) continue;
    sumM += altM;
    count++;
  }
  return sumM / count;
}

/**
 * Clears altitude spikes. Where a fix's altitude oscillates or its position scatters, as under
 * trees, it takes the mean of its immediate neighbors. A noiseless fix is unchanged.
 */
export class NoiseFilter extends WindowStage<Fix, Fix> {
  /** The running mean errors of a fix, as predicted by its inner and by its outer neighbors. */
  private innerErrorM = 0;
  private outerErrorM = 0;
  private lastResidualM = 0;
  private wasOscillating = false;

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
    const isOscillating = this.detectOscillation(neighbors);

    let fix = neighbors[index]!;
    const { altM } = fix;
    if (altM !== null && isAltitudeSpike(altM, neighbors, index)) {
      fix = replaceAltitude(fix, null, false);
    } else if (altM !== null && isOscillating && windowMs > 0) {
      const isDense = windowMs <= MAX_ALTITUDE_WINDOW_MS;
      fix = replaceAltitude(fix, isDense ? computeMeanAltM(altM, neighbors) : altM, true);
    }

    const isOnFoot = first.partStartedAt === null && last.partStartedAt === null;
    if (!isOnFoot || windowMs === 0 || windowMs > MAX_POSITION_WINDOW_MS) return fix;
    return this.filterPosition(fix, neighbors);
  }

  /** Adds the residual of the newest three fixes, and compares the latest three residuals. */
  private detectOscillation(fixes: readonly Fix[]): boolean {
    const { length } = fixes;
    if (length < 3) return false;
    const residualM = computeResidualM(fixes[length - 3]!, fixes[length - 2]!, fixes[length - 1]!);
    const { wasOscillating } = this;
    this.wasOscillating = isOscillation(this.lastResidualM, residualM, MIN_OSCILLATION_M);
    this.lastResidualM = residualM;
    return wasOscillating || this.wasOscillating;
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

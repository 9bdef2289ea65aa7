import { METERS_PER_DEGREE } from '../geo';
import { SECOND_MS } from '../time';
import { isOscillation } from './altitude-noise';
import { computeMedian } from './median';
import { computePlanarDistanceM } from './planar-distance';
import { WindowStage, type Fix } from './stage';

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

/** Altitudes further than MAX_ALTITUDE_NOISE_M from that of `fix` are left out of the mean. */
function computeMean(fix: Fix, neighbors: readonly Fix[]) {
  let latSum = 0;
  let lonSum = 0;
  let altitudeSumM = 0;
  let altitudeCount = 0;
  for (let index = 0; index < neighbors.length; index++) {
    const { lat, lon, altM } = neighbors[index]!;
    latSum += lat;
    lonSum += lon;
    if (altM === null || fix.altM === null) continue;
    if (altM > fix.altM + MAX_ALTITUDE_NOISE_M || altM < fix.altM - MAX_ALTITUDE_NOISE_M) continue;
    altitudeSumM += altM;
    altitudeCount++;
  }
  const lon = lonSum / neighbors.length;
  const crossesAntimeridian = Math.abs(lon - fix.lon) > 1;
  return {
    lat: latSum / neighbors.length,
    lon: crossesAntimeridian ? fix.lon : lon,
    altM: altitudeCount === 0 ? null : altitudeSumM / altitudeCount,
    altitudeCount,
  };
}

function computeNorthErrorM(before: Fix, fix: Fix, after: Fix): number {
  return Math.abs(fix.lat - (before.lat + after.lat) / 2) * METERS_PER_DEGREE;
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
    const fix = { ...neighbors[index]! };
    const mean = computeMean(fix, neighbors);
    if (mean.altitudeCount < neighbors.length && hasAltitudeSpike(fix, neighbors)) fix.altM = null;

    const first = neighbors[0]!;
    const last = neighbors[WINDOW_LENGTH - 1];
    // A one-sided mean would shift the ends of a track. A track without times is not averaged.
    if (last === undefined || last.t === first.t) return fix;

    const durationMs = last.t - first.t;
    fix.hasAltitudeNoise = fix.altM !== null && hasOscillatingAltitude(neighbors);
    if (fix.hasAltitudeNoise && durationMs <= MAX_ALTITUDE_WINDOW_MS) fix.altM = mean.altM;

    const isOnFoot = first.partStartedAt === null && last.partStartedAt === null;
    if (!isOnFoot || durationMs > MAX_POSITION_WINDOW_MS) return fix;
    this.measureErrors(neighbors);
    const isScattered =
      this.hasIndependentErrors() || computePlanarDistanceM(fix, mean) > MAX_POSITION_DEVIATION_M;
    return isScattered ? { ...fix, lat: mean.lat, lon: mean.lon } : fix;
  }

  private measureErrors(fixes: readonly Fix[]): void {
    const innerErrorM = computeNorthErrorM(fixes[1]!, fixes[2]!, fixes[3]!);
    const outerErrorM = computeNorthErrorM(fixes[0]!, fixes[2]!, fixes[4]!);
    this.innerErrorM += ERROR_WEIGHT * (innerErrorM - this.innerErrorM);
    this.outerErrorM += ERROR_WEIGHT * (outerErrorM - this.outerErrorM);
  }

  private hasIndependentErrors(): boolean {
    return (
      this.innerErrorM > MIN_INDEPENDENT_ERROR_M &&
      this.outerErrorM < MAX_INDEPENDENT_ERROR_GROWTH * this.innerErrorM
    );
  }
}

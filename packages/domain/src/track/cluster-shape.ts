import { computePlanarDistanceM } from '../geo/planar';
import { simplifyPlanarPositions } from '../route/simplify';
import { SECOND_MS } from '../time';
import { computePositionResidual, type Fix } from './fix';
import { computeMedian } from './median';
import type { SwitchbackDetector } from './switchback-detector';

/** Slower progress than this is a rest. */
export const MIN_MOVING_SPEED_MPS = 0.08;

/** With more drift than this, only the centroid of a slow cluster is reliable. */
const HEAVY_DRIFT_M = 10;

/** Small, frequent turns count only at a pace that drift does not reach. */
const MIN_SWITCHBACK_SPEED_MPS = 0.4;
const MAX_SWITCHBACK_LEG_SEC = 45;
const MIN_SLOW_TURN_SPEED_MPS = 0.16;

/** Fewer fixes cannot tell jitter from a turn. */
const MIN_JITTER_FIX_COUNT = 5;
const MAX_JITTER_SAMPLE_COUNT = 40;

const MIN_TOLERANCE_M = 1;
const DRIFT_PER_JITTER = 1.5;

// A slow cluster has more fixes, so its largest error is a higher multiple of the noise.
const DRIFT_PER_FAST_SWITCHBACK_NOISE = 3.3;
const DRIFT_PER_SLOW_SWITCHBACK_NOISE = 4;

/** Both ends of a step drift, independently. */
const STEP_ERROR_PER_DRIFT = Math.SQRT2;

/** Switchbacks come in a series, so less is deducted after a cluster that had corners. */
const MAX_STEP_ERROR_AFTER_CORNERS_M = 10;

/** A crest or a dip is real when the rise and fall to it are this much of all altitude change. */
const MIN_EXTREME_VARIATION_RATIO = 0.95;

/** `drift` is a halt or slow progress under more than HEAVY_DRIFT_M. */
export type ClusterKind = 'corners' | 'halt' | 'drift';

interface ClusterContext {
  jitterM: number;
  radiusM: number;
  previousKind: ClusterKind;
  fastSwitchbacks: SwitchbackDetector;
  slowSwitchbacks: SwitchbackDetector;
}

type ClusterShape = { kind: 'corners'; corners: readonly Fix[] } | { kind: 'halt' | 'drift' };

function getDurationSec(fixes: readonly Fix[]): number {
  return (fixes.at(-1)!.t - fixes[0]!.t) / SECOND_MS;
}

/** `stepErrorM` adds to the length of each step in quadrature, and is removed in the same way. */
export function computeMeanSpeedMps(fixes: readonly Fix[], stepErrorM = 0): number {
  let lengthM = 0;
  for (let index = 1; index < fixes.length; index++) {
    const stepM = computePlanarDistanceM(fixes[index - 1]!, fixes[index]!);
    lengthM += Math.sqrt(Math.max(0, stepM ** 2 - stepErrorM ** 2));
  }
  return lengthM / getDurationSec(fixes);
}

/** Returns the median distance of a fix from where its two neighbors predict it. */
export function computeJitterM(fixes: readonly Fix[]): number {
  if (fixes.length < MIN_JITTER_FIX_COUNT) return 0;
  const stride = Math.ceil(fixes.length / MAX_JITTER_SAMPLE_COUNT);
  const squaredResiduals: number[] = [];
  for (let index = 1; index < fixes.length - 1; index += stride) {
    const { eastM, northM } = computePositionResidual(
      fixes[index - 1]!,
      fixes[index]!,
      fixes[index + 1]!,
    );
    squaredResiduals.push(eastM * eastM + northM * northM);
  }
  return Math.sqrt(computeMedian(squaredResiduals));
}

/** Drift is a random walk: it grows with the square root of the fix count in `maxDurationSec`. */
function estimateDriftM(fixes: readonly Fix[], jitterM: number, maxDurationSec = Infinity): number {
  const fixCount = fixes.length * Math.min(1, maxDurationSec / getDurationSec(fixes));
  return DRIFT_PER_JITTER * jitterM * Math.sqrt(fixCount);
}

/** Returns the fix at which a noiseless altitude changes between rising and falling, if any. */
function findAltitudeExtreme(fixes: readonly Fix[]): Fix | null {
  const firstAltM = fixes[0]!.altM;
  const lastAltM = fixes.at(-1)!.altM;
  if (firstAltM === null || lastAltM === null) return null;
  let extreme: Fix | null = null;
  let extremeVariationM = Math.abs(lastAltM - firstAltM) + 0.01;
  let totalVariationM = 0;
  for (let index = 1; index < fixes.length; index++) {
    const fix = fixes[index]!;
    if (fix.hasAltitudeNoise) return null;
    totalVariationM += Math.abs(fix.altM! - fixes[index - 1]!.altM!);
    const variationM = Math.abs(fix.altM! - firstAltM) + Math.abs(lastAltM - fix.altM!);
    if (variationM > extremeVariationM) {
      extreme = fix;
      extremeVariationM = variationM;
    }
  }
  return extremeVariationM >= MIN_EXTREME_VARIATION_RATIO * totalVariationM ? extreme : null;
}

function addAltitudeExtreme(corners: Fix[], fixes: readonly Fix[]): Fix[] {
  const extreme = findAltitudeExtreme(fixes);
  return extreme ? fixes.filter((fix) => fix === extreme || corners.includes(fix)) : corners;
}

/** The corners are the ends of a moving cluster and the turns that drift cannot explain. */
export function classifyCluster(
  fixes: readonly Fix[],
  { jitterM, radiusM, previousKind, fastSwitchbacks, slowSwitchbacks }: ClusterContext,
): ClusterShape {
  if (fixes.length === 2) return { kind: 'corners', corners: fixes };
  const maxStepErrorM = previousKind === 'corners' ? MAX_STEP_ERROR_AFTER_CORNERS_M : Infinity;

  function findCorners(driftM: number, minSpeedMps: number): Fix[] | null {
    const corners = simplifyPlanarPositions(fixes, Math.max(MIN_TOLERANCE_M, driftM));
    const stepErrorM = Math.min(STEP_ERROR_PER_DRIFT * driftM, maxStepErrorM);
    return computeMeanSpeedMps(corners, stepErrorM) > minSpeedMps ? corners : null;
  }

  // Turns and independent scatter both raise the jitter, so it overstates the drift in switchbacks.
  const legDriftM = Math.min(
    estimateDriftM(fixes, jitterM, MAX_SWITCHBACK_LEG_SEC),
    DRIFT_PER_FAST_SWITCHBACK_NOISE * (fastSwitchbacks.measureNoiseM() ?? Infinity),
    radiusM,
  );
  let corners = findCorners(legDriftM, MIN_SWITCHBACK_SPEED_MPS);
  if (corners === null) {
    const slowSwitchbackNoiseM = slowSwitchbacks.measureNoiseM();
    const driftM = Math.min(
      estimateDriftM(fixes, jitterM),
      DRIFT_PER_SLOW_SWITCHBACK_NOISE * (slowSwitchbackNoiseM ?? Infinity),
      radiusM,
    );
    const isNoiseless = driftM < MIN_TOLERANCE_M;
    corners = findCorners(driftM, isNoiseless ? MIN_MOVING_SPEED_MPS : MIN_SLOW_TURN_SPEED_MPS);
    // Outside switchbacks, a turn that follows a drifting cluster is more drift.
    const hasTurn =
      corners !== null &&
      (slowSwitchbackNoiseM !== null || (corners.length > 2 && previousKind !== 'drift'));
    if (!hasTurn && driftM > HEAVY_DRIFT_M) return { kind: 'drift' };
  }
  if (corners === null) return { kind: 'halt' };
  return { kind: 'corners', corners: addAltitudeExtreme(corners, fixes) };
}

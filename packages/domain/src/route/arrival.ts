import { estimateDurationMin } from '../catalog/trail';
import type { TrackStats } from '../track/types';
import type { RouteRemainder } from './remainder';

/** The standard pace counts as this much walking, so the first minutes do not decide the pace. */
const PRIOR_DURATION_MIN = 15;
const MIN_PACE_FACTOR = 0.4;
const MAX_PACE_FACTOR = 3;
/** Langmuir's correction for steep descent. Without it, a sunset warning would come too late. */
const DESCENT_MIN_PER_METER = 10 / 300;

export function estimateStandardMin({ distanceM, climbM, descentM }: RouteRemainder): number {
  return estimateDurationMin(distanceM, climbM) + descentM * DESCENT_MIN_PER_METER;
}

/** Scales the standard duration of the remainder by how long the hiker took for the track so far. */
export function estimateRemainingMin(
  remainder: RouteRemainder,
  stats: Pick<TrackStats, 'distanceM' | 'elevGainM' | 'elevLossM' | 'movingSec'>,
): number {
  const standardMin = estimateStandardMin({
    distanceM: stats.distanceM,
    climbM: stats.elevGainM,
    descentM: stats.elevLossM,
  });
  const paceFactor =
    (stats.movingSec / 60 + PRIOR_DURATION_MIN) / (standardMin + PRIOR_DURATION_MIN);
  const limitedFactor = Math.max(MIN_PACE_FACTOR, Math.min(MAX_PACE_FACTOR, paceFactor));
  return Math.round(estimateStandardMin(remainder) * limitedFactor);
}

import { estimateDurationMin } from '../catalog/trail';
import type { TrackStats } from '../track/types';
import type { RouteRemainder } from './remainder';

/** The standard pace counts as this much walking, so the first minutes do not decide the pace. */
const PRIOR_DURATION_MIN = 15;
const MIN_PACE_FACTOR = 0.4;
const MAX_PACE_FACTOR = 3;

/** Scales the standard duration of the remainder by how long the hiker took for the track so far. */
export function estimateRemainingMin(
  remainder: RouteRemainder,
  stats: Pick<TrackStats, 'distanceM' | 'elevGainM' | 'movingSec'>,
): number {
  const standardMin = estimateDurationMin(stats.distanceM, stats.elevGainM);
  const paceFactor =
    (stats.movingSec / 60 + PRIOR_DURATION_MIN) / (standardMin + PRIOR_DURATION_MIN);
  const limitedFactor = Math.max(MIN_PACE_FACTOR, Math.min(MAX_PACE_FACTOR, paceFactor));
  return Math.round(estimateDurationMin(remainder.distanceM, remainder.climbM) * limitedFactor);
}

import type { TrailSummary } from '../catalog';
import { estimateStandardMin } from '../route';

/** A one-way trail that keeps this fraction of its gain is an ascent, not a traverse. */
const MIN_NET_ASCENT_FRACTION = 0.5;
/** A traverse that ends this far above its start may end at a hut or a junction, not at a road. */
const MAX_TRAVERSE_NET_ASCENT_M = 400;

function computeNetAscentM({ previewPolyline }: TrailSummary): number | null {
  const startElevM = previewPolyline[0]?.[2] ?? null;
  const endElevM = previewPolyline.at(-1)?.[2] ?? null;
  return startElevM === null || endElevM === null ? null : endElevM - startElevM;
}

/** Returns true when a one-way `trail` ends near its top instead of descending the other side. */
export function isAscent(trail: TrailSummary): boolean {
  // A routed trail ends at the summit.
  if (trail.source === 'routed') return true;
  const netAscentM = computeNetAscentM(trail);
  // Without elevations, the longer duration is the safe assumption.
  if (netAscentM === null || trail.elevGainM === null) return true;
  return netAscentM >= trail.elevGainM * MIN_NET_ASCENT_FRACTION;
}

/** Returns true when the hiker must walk back from the end of `trail`. */
export function needsReturnLeg(trail: TrailSummary): boolean {
  if (trail.shape === 'loop' || trail.forestTrailId !== null) return false;
  return isAscent(trail) || (computeNetAscentM(trail) ?? 0) > MAX_TRAVERSE_NET_ASCENT_M;
}

/**
 * Returns the duration of `trail` and of its return leg, if it needs one. Unlike `estDurationMin`,
 * it includes time for the descent, because the latest safe start is derived from it.
 */
export function estimateTotalDurationMin(trail: TrailSummary): number {
  const climbM = trail.elevGainM ?? 0;
  const netAscentM = trail.shape === 'loop' ? 0 : (computeNetAscentM(trail) ?? climbM);
  const descentM = Math.max(0, climbM - netAscentM);
  const { distanceM } = trail;
  const outboundMin = estimateStandardMin({ distanceM, climbM, descentM });
  const returnMin = estimateStandardMin({ distanceM, climbM: descentM, descentM: climbM });
  return Math.round(needsReturnLeg(trail) ? outboundMin + returnMin : outboundMin);
}

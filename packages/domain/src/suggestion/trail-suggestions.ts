import type { TrailSummary } from '../catalog';
import { estimateStandardMin } from '../route';
import { estimateTotalDurationMin } from './return-leg';

export const SUGGESTION_GROUPS = ['short', 'long', 'popular'] as const;
export type SuggestionGroup = (typeof SUGGESTION_GROUPS)[number];

/** Short and long are divided at the median duration of the summit routes, within these limits. */
const MIN_SHORT_LIMIT_MIN = 90;
const MAX_SHORT_LIMIT_MIN = 240;
const SHORT_LIMIT_STEP_MIN = 30;

const MIN_HISTORY_HIKE_COUNT = 2;
/** Shorter recordings are trials and false starts, which say nothing about the hiker's range. */
const MIN_HISTORY_DISTANCE_M = 1000;
const SIMILAR_EFFORT_TOLERANCE = 0.25;

interface PastHike {
  trailId: string | null;
  distanceM: number;
  elevGainM: number | null;
}

type SuggestionReason =
  | 'hikedBefore'
  | 'similarEffort'
  | 'quickestToSummit'
  | 'leastClimbToSummit'
  | 'longest'
  | 'mostClimb'
  | 'recordedHikes';

export interface TrailSuggestion {
  trail: TrailSummary;
  reason: SuggestionReason | null;
}

export interface TrailSuggestions extends Record<SuggestionGroup, TrailSuggestion[]> {
  /** The longest duration in `short`; `long` holds every other trail. */
  shortLimitMin: number;
}

/**
 * Orders `short` and `long` by three keys: summit routes first, then routes that are new to the
 * hiker and close to their usual effort, then duration. `popular` has only trails with recorded
 * hikes. A trail that fails `isListed` is omitted, but still counts for superlatives.
 */
export function suggestTrails(
  trails: readonly TrailSummary[],
  history: readonly PastHike[],
  isListed: (trail: TrailSummary) => boolean = () => true,
): TrailSuggestions {
  const shortLimitMin = computeShortLimitMin(trails);
  const typicalDurationMin = computeTypicalDurationMin(history);
  const hikedTrailIds = new Set(history.map((hike) => hike.trailId));
  const superlativeByTrailId = findSuperlatives(trails);

  const listedTrails = trails.filter(isListed);
  const suggestions = listedTrails.map((trail): TrailSuggestion => {
    if (hikedTrailIds.has(trail.id)) return { trail, reason: 'hikedBefore' };
    if (hasSimilarEffort(trail, typicalDurationMin)) return { trail, reason: 'similarEffort' };
    return { trail, reason: superlativeByTrailId.get(trail.id) ?? null };
  });

  return {
    shortLimitMin,
    short: suggestions
      .filter(({ trail }) => trail.estDurationMin <= shortLimitMin)
      .sort((first, second) => comparePriority(first, second) || compareDuration(first, second)),
    long: suggestions
      .filter(({ trail }) => trail.estDurationMin > shortLimitMin)
      .sort((first, second) => comparePriority(first, second) || compareDuration(second, first)),
    popular: listedTrails
      .filter((trail) => trail.popularity > 0)
      .sort((first, second) => second.popularity - first.popularity)
      .map((trail) => ({ trail, reason: 'recordedHikes' })),
  };
}

/** Returns `short`, unless it is empty or only `long` has a route to the summit. */
export function getInitialGroup({ short, long }: TrailSuggestions): SuggestionGroup {
  const hasSummitRoute = (group: TrailSuggestion[]) =>
    group.some(({ trail }) => trail.reachesSummit);
  return short.length === 0 || (hasSummitRoute(long) && !hasSummitRoute(short)) ? 'long' : 'short';
}

function computeShortLimitMin(trails: readonly TrailSummary[]): number {
  const summitTrails = trails.filter((trail) => trail.reachesSummit);
  const referenceTrails = summitTrails.length > 0 ? summitTrails : trails;
  const medianMin = computeMedian(referenceTrails.map((trail) => trail.estDurationMin)) ?? 0;
  const roundedMin = Math.ceil(medianMin / SHORT_LIMIT_STEP_MIN) * SHORT_LIMIT_STEP_MIN;
  return Math.min(MAX_SHORT_LIMIT_MIN, Math.max(MIN_SHORT_LIMIT_MIN, roundedMin));
}

function comparePriority(first: TrailSuggestion, second: TrailSuggestion): number {
  return (
    Number(second.trail.reachesSummit) - Number(first.trail.reachesSummit) ||
    Number(second.reason === 'similarEffort') - Number(first.reason === 'similarEffort')
  );
}

function compareDuration(first: TrailSuggestion, second: TrailSuggestion): number {
  return first.trail.estDurationMin - second.trail.estDurationMin;
}

/** Returns the lower median, or null for no values. */
function computeMedian(values: readonly number[]): number | null {
  return [...values].sort((first, second) => first - second)[(values.length - 1) >> 1] ?? null;
}

function computeTypicalDurationMin(history: readonly PastHike[]): number | null {
  const hikes = history.filter((hike) => hike.distanceM >= MIN_HISTORY_DISTANCE_M);
  if (hikes.length < MIN_HISTORY_HIKE_COUNT) return null;
  return computeMedian(hikes.map(estimateHikeDurationMin));
}

/** Assumes that the hike ended at the elevation of its start. */
function estimateHikeDurationMin({ distanceM, elevGainM }: PastHike): number {
  const climbM = elevGainM ?? 0;
  return estimateStandardMin({ distanceM, climbM, descentM: climbM });
}

/** A recorded hike includes the descent, so a one-way trail is compared as a round trip. */
function hasSimilarEffort(trail: TrailSummary, typicalDurationMin: number | null): boolean {
  if (typicalDurationMin === null || trail.elevGainM === null) return false;
  const differenceMin = Math.abs(estimateTotalDurationMin(trail) - typicalDurationMin);
  return differenceMin <= typicalDurationMin * SIMILAR_EFFORT_TOLERANCE;
}

function findSuperlatives(trails: readonly TrailSummary[]): Map<string, SuggestionReason> {
  const measuredTrails = trails.filter((trail) => trail.elevGainM !== null);
  const summitTrails = measuredTrails.filter((trail) => trail.reachesSummit);
  const reasonByTrailId = new Map<string, SuggestionReason>();

  function assignToMaximum(
    reason: SuggestionReason,
    candidates: readonly TrailSummary[],
    getValue: (trail: TrailSummary) => number,
  ): void {
    if (candidates.length < 2) return;
    const { id } = candidates.reduce((best, trail) =>
      getValue(trail) > getValue(best) ? trail : best,
    );
    if (!reasonByTrailId.has(id)) reasonByTrailId.set(id, reason);
  }

  assignToMaximum('quickestToSummit', summitTrails, (trail) => -trail.estDurationMin);
  assignToMaximum('leastClimbToSummit', summitTrails, (trail) => -(trail.elevGainM ?? 0));
  assignToMaximum('longest', trails, (trail) => trail.distanceM);
  assignToMaximum('mostClimb', measuredTrails, (trail) => trail.elevGainM ?? 0);
  return reasonByTrailId;
}

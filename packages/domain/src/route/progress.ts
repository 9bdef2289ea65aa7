import { computeDistanceM, type LatLon } from '../geo';
import { findNearestProjection, findRoutePasses, type RouteProjection } from './projection';
import type { Route } from './route';

export const OFF_ROUTE_DISTANCE_M = 100;

/** Passes this much further away than the nearest one are still candidates. */
const CANDIDATE_MARGIN_M = 60;

/** A shorter movement is mostly noise, so it is not added to the history. */
const MIN_MOVEMENT_M = 15;

const MAX_HYPOTHESIS_COUNT = 12;

// Costs are in meters of disagreement between the hiker's movement and the route.
const JUMP_COST = 100;
const JUMP_COST_PER_METER = 0.002;
const TURNAROUND_COST = 100;
const REVERSE_COST_PER_METER = 0.1;
/** The cost of starting at the end of the route, which falls to 0 at its start. */
const LATE_START_COST = 80;

/** One explanation of the positions so far: where on the route they end, in which direction. */
interface Hypothesis {
  alongM: number;
  isReversed: boolean;
  cost: number;
}

/** Plain JSON, so it can be stored between calls. */
export interface RouteProgress {
  /** The distance from the first vertex. Off the route, it stays where the hiker left. */
  alongM: number;
  /** True when the hiker moves towards the first vertex. */
  isReversed: boolean;
  /** The distance to the nearest part of the route. */
  offsetM: number;
  /** Null until the hiker has been on the route. */
  history: { position: LatLon; hypotheses: Hypothesis[] } | null;
}

function computeStartCost(route: Route, alongM: number, isReversed: boolean): number {
  const fraction = route.lengthM === 0 ? 0 : alongM / route.lengthM;
  return isReversed
    ? TURNAROUND_COST + LATE_START_COST * (1 - fraction)
    : LATE_START_COST * fraction;
}

function computeTransitionCost(
  from: Hypothesis,
  alongM: number,
  isReversed: boolean,
  movedM: number,
): number {
  const advanceM = isReversed ? from.alongM - alongM : alongM - from.alongM;
  const mismatchM = Math.abs(advanceM - movedM);
  return (
    Math.min(mismatchM, JUMP_COST + JUMP_COST_PER_METER * mismatchM) +
    (isReversed === from.isReversed ? 0 : TURNAROUND_COST) +
    (isReversed ? REVERSE_COST_PER_METER * movedM : 0)
  );
}

/** Returns the cheapest hypotheses first, with costs relative to the first. */
function rankHypotheses(
  passes: readonly RouteProjection[],
  computeCost: (alongM: number, isReversed: boolean) => number,
): Hypothesis[] {
  const hypotheses = passes
    .flatMap(({ alongM, offsetM }) =>
      [false, true].map((isReversed) => ({
        alongM,
        isReversed,
        cost: offsetM + computeCost(alongM, isReversed),
      })),
    )
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_HYPOTHESIS_COUNT);
  const minCost = hypotheses[0]!.cost;
  return hypotheses.map((hypothesis) => ({ ...hypothesis, cost: hypothesis.cost - minCost }));
}

/**
 * Returns the hiker's progress, given the result for the previous position. Where the route passes
 * one position several times, the nearest point is ambiguous, so this keeps the cheapest history that
 * ends at each pass and direction (an online Viterbi search) and reports the best.
 */
export function matchRouteProgress(
  route: Route,
  position: LatLon,
  previous: RouteProgress | null,
): RouteProgress {
  const passes = findRoutePasses(route, position, CANDIDATE_MARGIN_M);
  const { offsetM } = findNearestProjection(passes);
  const isOnRoute = offsetM <= OFF_ROUTE_DISTANCE_M;
  if (!isOnRoute && previous?.history) return { ...previous, offsetM };

  const history = previous?.history ?? null;
  const movedM = history === null ? Infinity : computeDistanceM(history.position, position);
  const hypotheses = rankHypotheses(passes, (alongM, isReversed) => {
    if (history === null) return computeStartCost(route, alongM, isReversed);
    const costs = history.hypotheses.map(
      (from) => from.cost + computeTransitionCost(from, alongM, isReversed, movedM),
    );
    return Math.min(...costs);
  });

  const { alongM, isReversed } = hypotheses[0]!;
  if (!isOnRoute || movedM < MIN_MOVEMENT_M) return { alongM, isReversed, offsetM, history };
  const { lat, lon } = position;
  return { alongM, isReversed, offsetM, history: { position: { lat, lon }, hypotheses } };
}

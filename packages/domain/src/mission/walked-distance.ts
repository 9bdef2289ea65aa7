import { MINUTE_MS } from '../time';
import type { PathPoint } from '../track';
import { computeCoveredFraction, mergeRanges, type Range } from './ranges';
import { listWalkedSteps } from './steps';

const MAX_INTERVAL_MS = 10 * MINUTE_MS;

/** A period of walking, whose distance is taken to be spread evenly over it. */
export type WalkInterval = [startedAt: number, endedAt: number, distanceM: number];

interface Walk {
  intervals: readonly WalkInterval[];
}

/** Returns the intervals of a path that has times, ordered by their start. */
export function listWalkIntervals(path: readonly PathPoint[]): WalkInterval[] {
  const intervals: WalkInterval[] = [];
  for (const { from, to } of listWalkedSteps(path)) {
    const endedAt = to.t!;
    // Rounding the running total keeps the sum of the intervals within 1 m of the hike's distance.
    const distanceM = Math.round(to.distanceM) - Math.round(from.distanceM);
    const lastInterval = intervals.at(-1);
    if (lastInterval?.[1] === from.t && endedAt - lastInterval[0] <= MAX_INTERVAL_MS) {
      lastInterval[1] = endedAt;
      lastInterval[2] += distanceM;
    } else {
      // A gap of days between two points must not hide the other hikes of those days.
      const durationMs = Math.max(1, Math.min(endedAt - from.t!, MAX_INTERVAL_MS));
      intervals.push([endedAt - durationMs, endedAt, distanceM]);
    }
  }
  return intervals.sort((first, second) => first[0] - second[0]);
}

export function sumDistanceM({ intervals }: Walk): number {
  return intervals.reduce((sumM, [, , distanceM]) => sumM + distanceM, 0);
}

/** Splits `walks` so that no two groups overlap in time. Walks without an interval are omitted. */
function groupOverlappingWalks<Item extends Walk>(walks: readonly Item[]): Item[][] {
  const getStartedAt = (walk: Walk) => walk.intervals[0]![0];
  const sortedWalks = walks
    .filter(({ intervals }) => intervals.length > 0)
    .sort((first, second) => getStartedAt(first) - getStartedAt(second));
  const groups: Item[][] = [];
  let groupEndedAt = -Infinity;
  for (const walk of sortedWalks) {
    if (getStartedAt(walk) >= groupEndedAt) groups.push([]);
    groups.at(-1)!.push(walk);
    for (const [, endedAt] of walk.intervals) groupEndedAt = Math.max(groupEndedAt, endedAt);
  }
  return groups;
}

/**
 * Returns the distance that each walk adds to one hiker's total. A moment that several walks cover
 * counts only for the longest of them.
 */
export function computeCountedDistancesM<Item extends Walk>(
  walks: readonly Item[],
): Map<Item, number> {
  const distancesM = new Map(walks.map((walk) => [walk, 0]));
  for (const group of groupOverlappingWalks(walks)) {
    let countedRanges: Range[] = [];
    for (const walk of group.sort((first, second) => sumDistanceM(second) - sumDistanceM(first))) {
      let countedM = 0;
      for (const [startedAt, endedAt, distanceM] of walk.intervals) {
        countedM += distanceM * (1 - computeCoveredFraction([startedAt, endedAt], countedRanges));
      }
      distancesM.set(walk, Math.round(countedM));
      const walkRanges = walk.intervals.map(([startedAt, endedAt]): Range => [startedAt, endedAt]);
      countedRanges = mergeRanges([...countedRanges, ...walkRanges]);
    }
  }
  return distancesM;
}

import { computeDistanceM, type LatLon } from '@hiking/domain/geo';
import { simplifyPositions } from '@hiking/domain/route';
import type { RouteRun, RouteStyle } from './route-run';

const INITIAL_TOLERANCE_M = 4;

/** Appends each run that stays within `radiusM` of the previous run's end to that run. */
function mergeShortRuns(runs: readonly RouteRun[], radiusM: number): RouteRun[] {
  const mergedRuns: { style: RouteStyle; positions: LatLon[] }[] = [];
  for (const { style, positions } of runs) {
    const previousPositions = mergedRuns.at(-1)?.positions ?? [];
    const previousEnd = previousPositions.at(-1);
    if (previousEnd && positions.every((next) => computeDistanceM(previousEnd, next) < radiusM)) {
      previousPositions.push(...positions.slice(-1));
    } else if (positions.length > 0) {
      mergedRuns.push({ style, positions: [...positions] });
    }
  }
  return mergedRuns;
}

/** Doubles the tolerance until `runs` has at most `maxPositionCount` (2 or more) positions. */
export function simplifyRuns(runs: readonly RouteRun[], maxPositionCount: number): RouteRun[] {
  let simplifiedRuns = [...runs];
  for (let toleranceM = INITIAL_TOLERANCE_M; ; toleranceM *= 2) {
    simplifiedRuns = mergeShortRuns(simplifiedRuns, 2 * toleranceM).map(({ style, positions }) => ({
      style,
      positions: simplifyPositions(positions, toleranceM).map(({ lat, lon }) => ({ lat, lon })),
    }));
    const positionCount = simplifiedRuns.reduce((sum, run) => sum + run.positions.length, 0);
    if (positionCount <= maxPositionCount) return simplifiedRuns;
  }
}

import type { SpeedRun } from '@hiking/domain/track';
import type { RouteRun } from '@hiking/terrain/route';

/** A track without times has no speeds, so it is drawn as a planned route. */
export function toRouteRuns(runs: readonly SpeedRun[]): RouteRun[] {
  return runs.map(({ speedClass, positions }) => ({
    style: speedClass === 'unknown' ? 'planned' : speedClass,
    positions,
  }));
}

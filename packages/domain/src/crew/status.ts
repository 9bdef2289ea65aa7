import { STALE_AGE_MS, type CrewFix } from './crew';
import type { RouteFlags } from './route-flags';

type CrewStatus = 'ok' | 'lagging' | 'offRoute' | 'stale';

interface StatusInput {
  fix: CrewFix;
  /** Undefined when the crew has no route. */
  flags: RouteFlags | undefined;
  leaderFix: CrewFix | undefined;
}

export function isStale({ t }: CrewFix, nowMs: number): boolean {
  return nowMs - t >= STALE_AGE_MS;
}

/** `nowMs` must be on the clock that dates the fixes. */
export function getCrewStatus({ fix, flags, leaderFix }: StatusInput, nowMs: number): CrewStatus {
  if (isStale(fix, nowMs)) return 'stale';
  if (flags?.isOffRoute) return 'offRoute';
  const hasCurrentLeader = leaderFix !== undefined && !isStale(leaderFix, nowMs);
  return flags?.isLagging && hasCurrentLeader ? 'lagging' : 'ok';
}

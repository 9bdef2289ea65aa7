import type { LatLon } from '../geo';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time';

export const MAX_CREW_SIZE = 30;
export const PIN_DIGIT_COUNT = 6;
export const PIN_TTL_MS = DAY_MS;
export const CREW_IDLE_TIMEOUT_MS = DAY_MS;
export const POSITION_UPLOAD_INTERVAL_MS = 30 * SECOND_MS;
export const STALE_AGE_MS = 5 * MINUTE_MS;

export interface CrewFix extends LatLon {
  /** Horizontal accuracy radius. */
  accM: number;
  t: number;
}

/** Matched on the member's own phone, which also has the fixes that it could not upload. */
export interface CrewProgress {
  /** The version of the crew's route that the other fields refer to. */
  routeVersion: number;
  /** The distance from the first vertex; null until the member has been on the route. */
  alongM: number | null;
  offsetM: number;
  /** True when the member moves towards the first vertex. */
  isReversed: boolean;
  hasReachedEnd: boolean;
}

/** A member's latest fix. Its status depends on the current time; see `getCrewStatus`. */
export interface CrewPosition extends CrewFix {
  userId: string;
  batteryPercent: number | null;
  progress: CrewProgress | null;
}

/** Returns the position with the latest fix of each member, whatever the order of arrival. */
export function mergePositions(positions: readonly CrewPosition[]): CrewPosition[] {
  const positionsByUserId = new Map<string, CrewPosition>();
  for (const position of positions) {
    const latestTimeMs = positionsByUserId.get(position.userId)?.t ?? -Infinity;
    if (position.t >= latestTimeMs) positionsByUserId.set(position.userId, position);
  }
  return [...positionsByUserId.values()];
}

import { computeDistanceM } from '../geo';
import { OFF_ROUTE_DISTANCE_M, type Route } from '../route';
import type { CrewPosition, CrewProgress } from './crew';
import { ROUTE_END_MARGIN_M, trackRoute, type VersionedRoute } from './route-tracking';

/** A flag is set above `setM` and cleared at `clearM`, so noise at the limit does not toggle it. */
interface Threshold {
  setM: number;
  clearM: number;
}

const LAGGING_THRESHOLD: Threshold = { setM: 500, clearM: 450 };
const OFF_ROUTE_THRESHOLD: Threshold = { setM: OFF_ROUTE_DISTANCE_M, clearM: 75 };

export interface RouteFlags {
  /** Negative ahead of the leader; null unless both have been on the route. */
  behindLeaderM: number | null;
  offsetM: number;
  isLagging: boolean;
  isOffRoute: boolean;
}

export type RouteFlagsByUserId = ReadonlyMap<string, RouteFlags>;

function exceedsThreshold(distanceM: number, { setM, clearM }: Threshold, wasSet = false): boolean {
  return distanceM > (wasSet ? clearM : setM);
}

/** Matches the position alone for a member whose phone does not have the route yet. */
function getProgress(route: VersionedRoute, position: CrewPosition): CrewProgress {
  if (position.progress?.routeVersion === route.version) return position.progress;
  return trackRoute(route, position, null).progress;
}

function isLoop({ vertices }: Route): boolean {
  return computeDistanceM(vertices[0]!, vertices.at(-1)!) <= ROUTE_END_MARGIN_M;
}

function computeBehindLeaderM(route: Route, leader: CrewProgress, member: CrewProgress) {
  if (leader.alongM === null || member.alongM === null) return null;
  if (leader.isReversed && member.isReversed) return member.alongM - leader.alongM;

  const isLeaderReturning = leader.isReversed && leader.hasReachedEnd;
  // For a leader who walks a loop backwards, a member at its start is at its last vertex.
  if (isLeaderReturning && member.alongM <= ROUTE_END_MARGIN_M && isLoop(route)) {
    return route.lengthM - leader.alongM + member.alongM;
  }

  // The way back from the end of a route continues the way out.
  const roundTripM = 2 * route.lengthM;
  const isMemberReturning = member.isReversed && member.hasReachedEnd;
  const leaderM = isLeaderReturning ? roundTripM - leader.alongM : leader.alongM;
  const memberM = isMemberReturning ? roundTripM - member.alongM : member.alongM;
  return leaderM - memberM;
}

/** Compares each position with the route and the leader. The age of a position is not considered. */
export function computeRouteFlags(
  route: VersionedRoute,
  positions: readonly CrewPosition[],
  leaderId: string | null,
  previousFlags: RouteFlagsByUserId,
): RouteFlagsByUserId {
  const leaderPosition = positions.find(({ userId }) => userId === leaderId);
  const leaderProgress = leaderPosition ? getProgress(route, leaderPosition) : null;

  function computeMemberFlags(position: CrewPosition): RouteFlags {
    const previous = previousFlags.get(position.userId);
    const progress = getProgress(route, position);
    const behindLeaderM = leaderProgress && computeBehindLeaderM(route, leaderProgress, progress);
    return {
      behindLeaderM,
      offsetM: progress.offsetM,
      isLagging: exceedsThreshold(behindLeaderM ?? 0, LAGGING_THRESHOLD, previous?.isLagging),
      isOffRoute: exceedsThreshold(progress.offsetM, OFF_ROUTE_THRESHOLD, previous?.isOffRoute),
    };
  }

  return new Map(positions.map((position) => [position.userId, computeMemberFlags(position)]));
}

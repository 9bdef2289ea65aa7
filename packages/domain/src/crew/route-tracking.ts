import type { LatLon, PolylinePoint } from '../geo';
import { matchRouteProgress, simplifyPolyline, type Route, type RouteProgress } from '../route';
import type { CrewProgress } from './crew';

export const MAX_CREW_ROUTE_POINT_COUNT = 3000;

/** A hiker within this distance of an end of the route is at that end. */
export const ROUTE_END_MARGIN_M = 150;

const MIN_ROUTE_TOLERANCE_M = 2;

export interface VersionedRoute extends Route {
  version: number;
}

/** Plain JSON, so that progress survives a restart. */
export interface RouteTracking {
  progress: CrewProgress;
  match: RouteProgress;
}

/** Advances a hiker's progress. `previous` is ignored when it belongs to another route version. */
export function trackRoute(
  route: VersionedRoute,
  position: LatLon,
  previous: RouteTracking | null,
): RouteTracking {
  const current = previous?.progress.routeVersion === route.version ? previous : null;
  const match = matchRouteProgress(route, position, current?.match ?? null);
  const alongM = match.history === null ? null : Math.round(match.alongM);
  const isAtEnd = alongM !== null && route.lengthM - alongM <= ROUTE_END_MARGIN_M;
  return {
    match,
    progress: {
      routeVersion: route.version,
      alongM,
      offsetM: Math.round(match.offsetM),
      isReversed: match.isReversed,
      hasReachedEnd: isAtEnd || (current?.progress.hasReachedEnd ?? false),
    },
  };
}

/** Returns at most MAX_CREW_ROUTE_POINT_COUNT points, so that a weak signal can download them. */
export function simplifyCrewRoute(polyline: readonly PolylinePoint[]): PolylinePoint[] {
  let toleranceM = MIN_ROUTE_TOLERANCE_M;
  let simplifiedPolyline = simplifyPolyline(polyline, toleranceM);
  while (simplifiedPolyline.length > MAX_CREW_ROUTE_POINT_COUNT) {
    toleranceM *= 2;
    simplifiedPolyline = simplifyPolyline(simplifiedPolyline, toleranceM);
  }
  return simplifiedPolyline;
}

import type { RouteProgress } from './progress';
import { getVertexAtDistance, type Route } from './route';

// A route is an ascent when its destination is this far above its origin and this near its top.
const MIN_ASCENT_M = 100;
const MAX_DEPTH_BELOW_TOP_M = 100;

export interface RouteRemainder {
  distanceM: number;
  /** Null for a route without elevation. */
  climbM: number | null;
  descentM: number;
}

/** Returns what is left of the route in the hiker's direction. */
export function computeRouteRemainder(
  route: Route,
  { alongM, isReversed }: Pick<RouteProgress, 'alongM' | 'isReversed'>,
): RouteRemainder {
  const vertex = getVertexAtDistance(route, alongM);
  const end = route.vertices.at(-1)!;
  const climbM = isReversed ? vertex.lossM : end.gainM - vertex.gainM;
  return {
    distanceM: isReversed ? alongM : route.lengthM - alongM,
    climbM: route.maxElevM === null ? null : climbM,
    descentM: isReversed ? vertex.gainM : end.lossM - vertex.lossM,
  };
}

/**
 * Returns the return leg along the whole route when the hiker is heading for its top.
 * Returns null for a loop, a traverse, a descent and a route without elevation.
 */
export function computeReturnLeg(route: Route, isReversed: boolean): RouteRemainder | null {
  const { vertices, lengthM, maxElevM } = route;
  const originElevM = vertices.at(isReversed ? -1 : 0)!.elevM;
  const destinationElevM = vertices.at(isReversed ? 0 : -1)!.elevM;
  if (originElevM === null || destinationElevM === null || maxElevM === null) return null;
  const endsAtTop =
    destinationElevM - originElevM >= MIN_ASCENT_M &&
    maxElevM - destinationElevM <= MAX_DEPTH_BELOW_TOP_M;
  if (!endsAtTop) return null;
  return computeRouteRemainder(route, {
    alongM: isReversed ? 0 : lengthM,
    isReversed: !isReversed,
  });
}

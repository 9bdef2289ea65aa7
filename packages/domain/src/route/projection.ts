import { getMetersPerLonDegree, METERS_PER_DEGREE, type LatLon } from '../geo';
import { projectOriginOntoSegment } from './interpolation';
import { unwrapLongitude, type Route } from './route';

export interface RouteProjection {
  /** The distance along the route, from its first vertex. */
  alongM: number;
  /** The distance from the position to that point of the route. */
  offsetM: number;
}

interface SegmentProjection extends RouteProjection {
  segmentIndex: number;
  fraction: number;
}

/** Returns, in route order, at least the segments within `marginM` of the smallest offset. */
function projectOntoNearbySegments(
  { vertices, segmentTree }: Route,
  position: LatLon,
  marginM: number,
): SegmentProjection[] {
  const { lat } = position;
  const lon = unwrapLongitude(position.lon, vertices[0]!.lon);
  const metersPerLonDegree = getMetersPerLonDegree(lat);

  function projectOntoSegment(segmentIndex: number): SegmentProjection {
    const start = vertices[segmentIndex]!;
    const end = vertices[segmentIndex + 1]!;
    const startX = (start.lon - lon) * metersPerLonDegree;
    const startY = (start.lat - lat) * METERS_PER_DEGREE;
    const deltaX = (end.lon - start.lon) * metersPerLonDegree;
    const deltaY = (end.lat - start.lat) * METERS_PER_DEGREE;
    const fraction = projectOriginOntoSegment(startX, startY, deltaX, deltaY);
    return {
      segmentIndex,
      fraction,
      alongM: start.alongM + (end.alongM - start.alongM) * fraction,
      offsetM: Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY),
    };
  }

  // The offset of any segment bounds the smallest offset; 1 m more absorbs rounding.
  const radiusM = projectOntoSegment(segmentTree.neighbors(lon, lat, 1)[0]!).offsetM + marginM + 1;
  const lonRadius = radiusM / metersPerLonDegree;
  const latRadius = radiusM / METERS_PER_DEGREE;
  return segmentTree
    .search(lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius)
    .sort((first, second) => first - second)
    .map(projectOntoSegment);
}

export function findNearestProjection(projections: readonly RouteProjection[]): RouteProjection {
  return projections.reduce((best, next) => (next.offsetM < best.offsetM ? next : best));
}

/** Returns the nearest point of the route. Use matchRouteProgress for a hiker's progress. */
export function projectOntoRoute(route: Route, position: LatLon): RouteProjection {
  const { alongM, offsetM } = findNearestProjection(projectOntoNearbySegments(route, position, 0));
  return { alongM, offsetM };
}

/**
 * Returns one projection for each time the route passes the position, that is, each local minimum
 * of the offset within `marginM` of the smallest.
 */
export function findRoutePasses(
  route: Route,
  position: LatLon,
  marginM: number,
): RouteProjection[] {
  const projections = projectOntoNearbySegments(route, position, marginM);
  const maxOffsetM = findNearestProjection(projections).offsetM + marginM;
  return projections.filter(({ segmentIndex, fraction, offsetM }, index) => {
    if (offsetM > maxOffsetM) return false;
    // A minimum at a shared vertex is reported by the segment that ends there.
    if (fraction === 0) return segmentIndex === 0;
    return fraction < 1 || (projections[index + 1]?.fraction ?? 0) === 0;
  });
}

import Flatbush from 'flatbush';
import { computeDistanceM, toLatLon, type LatLon, type PolylinePoint } from '../geo';
import { addElevation, NO_ELEVATION_CHANGE } from './elevation-change';
import { interpolatePosition } from './interpolation';

/** `lon` is continuous along the route, so it can exceed 180. The sums start at the first vertex. */
export interface RouteVertex extends LatLon {
  elevM: number | null;
  alongM: number;
  gainM: number;
  lossM: number;
}

/** A polyline prepared for matching. Create it once per route. */
export interface Route {
  /** At least two. */
  vertices: readonly RouteVertex[];
  lengthM: number;
  /** Null for a route without elevation. */
  maxElevM: number | null;
  /** The bounding boxes of the segments, in degrees. */
  segmentTree: Flatbush;
}

function buildVertices(polyline: readonly PolylinePoint[]): RouteVertex[] {
  const vertices: RouteVertex[] = [];
  let elevationChange = NO_ELEVATION_CHANGE;
  for (const point of polyline) {
    const [lat, lon, elevM] = point;
    const previous = vertices.at(-1);
    const stepM = previous ? computeDistanceM(previous, toLatLon(point)) : 0;
    if (previous && stepM === 0) continue;
    elevationChange = addElevation(elevationChange, elevM);
    vertices.push({
      lat,
      lon: unwrapLongitude(lon, previous?.lon ?? lon),
      elevM,
      alongM: (previous?.alongM ?? 0) + stepM,
      gainM: elevationChange.gainM,
      lossM: elevationChange.lossM,
    });
  }
  return vertices.length === 1 ? [vertices[0]!, vertices[0]!] : vertices;
}

/** Returns the equivalent of `lon` that is nearest to `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

export function createRoute(polyline: readonly PolylinePoint[]): Route {
  if (polyline.length === 0) throw new RangeError('polyline must contain at least one point');
  const vertices = buildVertices(polyline);
  const segmentTree = new Flatbush(vertices.length - 1);
  for (let index = 1; index < vertices.length; index++) {
    const start = vertices[index - 1]!;
    const end = vertices[index]!;
    segmentTree.add(
      Math.min(start.lon, end.lon),
      Math.min(start.lat, end.lat),
      Math.max(start.lon, end.lon),
      Math.max(start.lat, end.lat),
    );
  }
  segmentTree.finish();
  const elevationsM = vertices.flatMap((vertex) => vertex.elevM ?? []);
  const maxElevM =
    elevationsM.length === 0 ? null : elevationsM.reduce((maxM, elevM) => Math.max(maxM, elevM));
  return { vertices, lengthM: vertices.at(-1)!.alongM, maxElevM, segmentTree };
}

function findSegmentIndex({ vertices }: Route, alongM: number): number {
  let lowIndex = 0;
  let highIndex = vertices.length - 2;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (vertices[middleIndex]!.alongM <= alongM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** Returns the interpolated vertex at `distanceM`, which is clamped to the route. */
export function getVertexAtDistance(route: Route, distanceM: number): RouteVertex {
  const alongM = Math.max(0, Math.min(route.lengthM, distanceM));
  const index = findSegmentIndex(route, alongM);
  const start = route.vertices[index]!;
  const end = route.vertices[index + 1]!;
  const fraction = route.lengthM === 0 ? 0 : (alongM - start.alongM) / (end.alongM - start.alongM);
  const interpolateValue = (from: number, to: number) => from + (to - from) * fraction;
  return {
    ...interpolatePosition(start, end, fraction),
    elevM:
      start.elevM === null || end.elevM === null ? null : interpolateValue(start.elevM, end.elevM),
    alongM,
    gainM: interpolateValue(start.gainM, end.gainM),
    lossM: interpolateValue(start.lossM, end.lossM),
  };
}

export function getPointAtDistance(route: Route, distanceM: number): PolylinePoint {
  const { lat, lon, elevM } = getVertexAtDistance(route, distanceM);
  return [lat, lon, elevM];
}

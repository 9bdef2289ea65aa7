import { wrapDegrees, type PolylinePoint } from '../geo';
import { findRoutePasses } from './projection';
import { createRoute, getPointAtDistance } from './route';

/** Two passes of a track within this distance are on the same path. */
const SAME_PATH_DISTANCE_M = 15;

/** Shorter loops are kept, because they can be the two legs of a switchback. */
const MIN_SKIPPED_LOOP_M = 300;

/** Returns the walked `polyline` in reverse, without its loops and out-and-back detours. */
export function buildReturnPolyline(polyline: readonly PolylinePoint[]): PolylinePoint[] {
  const route = createRoute(polyline);
  const returnPolyline: PolylinePoint[] = [];
  let maxAlongM = route.lengthM;
  for (const vertex of [...route.vertices].reverse()) {
    if (vertex.alongM > maxAlongM) continue;
    returnPolyline.push([vertex.lat, wrapDegrees(vertex.lon), vertex.elevM]);
    const [firstPass] = findRoutePasses(route, vertex, SAME_PATH_DISTANCE_M);
    if (firstPass && vertex.alongM - firstPass.alongM >= MIN_SKIPPED_LOOP_M) {
      maxAlongM = firstPass.alongM;
      returnPolyline.push(getPointAtDistance(route, maxAlongM));
    }
  }
  return returnPolyline;
}

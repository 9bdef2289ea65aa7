import { getMetersPerLonDegree, METERS_PER_DEGREE, wrapDegrees, type LatLon } from '../geo';
import { projectOriginOntoSegment } from './interpolation';

/** Returns the distance from `position` to the nearest point of the step between `from` and `to`. */
export function computeDistanceToStepM(position: LatLon, from: LatLon, to: LatLon): number {
  const metersPerLonDegree = getMetersPerLonDegree(position.lat);
  const startX = wrapDegrees(from.lon - position.lon) * metersPerLonDegree;
  const startY = (from.lat - position.lat) * METERS_PER_DEGREE;
  const deltaX = wrapDegrees(to.lon - from.lon) * metersPerLonDegree;
  const deltaY = (to.lat - from.lat) * METERS_PER_DEGREE;
  const fraction = projectOriginOntoSegment(startX, startY, deltaX, deltaY);
  return Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
}

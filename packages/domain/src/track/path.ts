import type { LatLon, PolylinePoint } from '../geo';
import type { PathPoint } from './types';

const MAX_PROFILE_BUCKET_COUNT = 150;

/** Less walking than this before or after a ride is the way to or from the vehicle. */
const MAX_APPROACH_M = 200;

export interface ProfilePoint extends LatLon {
  distanceM: number;
  elevM: number;
}

/** Removes the rides to and from the hike, with the wait before and after them. */
function trimRides(path: readonly PathPoint[]): readonly PathPoint[] {
  const totalM = path.at(-1)?.distanceM ?? 0;
  if (totalM <= 2 * MAX_APPROACH_M) return path;
  const startIndex = path.findLastIndex(
    (point) => point.excluded && point.distanceM < MAX_APPROACH_M,
  );
  const endIndex = path.findIndex(
    (point) => point.excluded && point.distanceM > totalM - MAX_APPROACH_M,
  );
  return path.slice(Math.max(0, startIndex), endIndex === -1 ? path.length : endIndex);
}

/** Returns the vertices of the hike that start or end a counted step. */
function selectOnFootPoints(wholePath: readonly PathPoint[]): PathPoint[] {
  const path = trimRides(wholePath);
  return path.filter((point, index) => {
    const next = path[index + 1];
    const startsCountedStep = next?.segmentIndex === point.segmentIndex && !next.excluded;
    const endsCountedStep = path[index - 1]?.segmentIndex === point.segmentIndex && !point.excluded;
    return startsCountedStep || endsCountedStep;
  });
}

/** Returns the part of the path that was covered on foot, as a route to follow. */
export function toPolyline(path: readonly PathPoint[]): PolylinePoint[] {
  return selectOnFootPoints(path).map(({ lat, lon, altM }) => [lat, lon, altM]);
}

function selectExtremes(bucket: readonly ProfilePoint[]): ProfilePoint[] {
  const lowest = bucket.reduce((best, point) => (point.elevM < best.elevM ? point : best));
  const highest = bucket.reduce((best, point) => (point.elevM > best.elevM ? point : best));
  return bucket.filter((point) => point === lowest || point === highest);
}

/** Returns about 300 points at most, including both ends and the highest and lowest points. */
export function buildElevationProfile(path: readonly PathPoint[]): ProfilePoint[] {
  const points = selectOnFootPoints(path).flatMap(({ lat, lon, distanceM, altM }) =>
    altM === null ? [] : [{ lat, lon, distanceM, elevM: altM }],
  );
  const bucketSize = Math.ceil(points.length / MAX_PROFILE_BUCKET_COUNT);
  if (bucketSize <= 2) return points;

  const innerPoints = points.slice(1, -1);
  const profile = [points[0]!];
  for (let index = 0; index < innerPoints.length; index += bucketSize) {
    profile.push(...selectExtremes(innerPoints.slice(index, index + bucketSize)));
  }
  return [...profile, points.at(-1)!];
}

import { computeDistanceM, type LatLon } from '../geo';
import { SECOND_MS } from '../time';
import type { TrackPoint } from './types';

export const MAX_TRACK_ACCURACY_M = 100;

/** Above the speed of any land vehicle. */
export const MAX_POSSIBLE_SPEED_MPS = 100;

const MIN_TIMED_POINT_RATIO = 0.9;

/** Loggers that write several points a second repeat whole-second times. */
const MIN_POSSIBLE_STEP_RATIO = 0.1;

/** Receivers without a position report 0,0. */
export function isValidPosition({ lat, lon }: LatLon): boolean {
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180 && (lat !== 0 || lon !== 0);
}

function hasPossibleSpeed(from: TrackPoint, to: TrackPoint): boolean {
  if (from.t === null || to.t === null || to.t <= from.t) return false;
  return computeDistanceM(from, to) <= (MAX_POSSIBLE_SPEED_MPS * (to.t - from.t)) / SECOND_MS;
}

/** Returns false when the times are missing, constant or compressed, as in a planned route. */
export function hasUsableTimes(points: readonly TrackPoint[]): boolean {
  const timedCount = points.filter((point) => point.t !== null).length;
  if (timedCount === 0 || timedCount < points.length * MIN_TIMED_POINT_RATIO) return false;

  const requiredCount = (points.length - 1) * MIN_POSSIBLE_STEP_RATIO;
  let possibleCount = 0;
  for (let index = 1; index < points.length && possibleCount < requiredCount; index++) {
    if (hasPossibleSpeed(points[index - 1]!, points[index]!)) possibleCount++;
  }
  return possibleCount >= requiredCount;
}

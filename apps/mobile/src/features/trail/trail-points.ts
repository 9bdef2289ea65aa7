import type { Poi, PoiType } from '@hiking/domain/catalog';
import { computeDistanceM, type LatLon } from '@hiking/domain/geo';
import { projectOntoRoute, type Route } from '@hiking/domain/route';
import { sortByDistance } from '@hiking/domain/suggestion';

const ACCESS_TYPES: readonly PoiType[] = ['transit', 'parking'];
const MAX_ACCESS_DISTANCE_M = 2000;
const WAYSIDE_TYPES: readonly PoiType[] = ['viewpoint', 'spring', 'campsite', 'shelter'];
const MAX_WAYSIDE_OFFSET_M = 100;

export interface MeasuredPoi {
  poi: Poi;
  distanceM: number;
}

/** Returns the nearest transit stop and parking lot, with their straight distance to `trailhead`. */
export function findAccessPoints(pois: readonly Poi[], trailhead: LatLon): MeasuredPoi[] {
  const nearestFirst = sortByDistance(pois, trailhead);
  return ACCESS_TYPES.flatMap((type) => nearestFirst.find((poi) => poi.type === type) ?? [])
    .map((poi) => ({ poi, distanceM: computeDistanceM(trailhead, poi) }))
    .filter(({ distanceM }) => distanceM <= MAX_ACCESS_DISTANCE_M);
}

/** Returns the points beside `route` in walking order, with their distance along it. */
export function findWaysidePoints(pois: readonly Poi[], route: Route): MeasuredPoi[] {
  return pois
    .filter(({ type }) => WAYSIDE_TYPES.includes(type))
    .flatMap((poi) => {
      const { alongM, offsetM } = projectOntoRoute(route, poi);
      return offsetM <= MAX_WAYSIDE_OFFSET_M ? [{ poi, distanceM: alongM }] : [];
    })
    .sort((first, second) => first.distanceM - second.distanceM);
}

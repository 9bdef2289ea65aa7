import type { LatLon } from '@hiking/domain/geo';
import type { MapCamera } from '../../platform/map-view';
import type { MountainLookup } from '../catalog/mountain-lookup';

/** Shows a mountain with its neighboring peaks. */
export const MOUNTAIN_ZOOM = 12.4;
/** Shows South Korea. */
export const OVERVIEW_CAMERA: MapCamera = { center: { lat: 36.3, lon: 127.8 }, zoom: 6.5 };

const DAY_TRIP_RADIUS_M = 25_000;

/**
 * Centers the most famous mountain near the user, preferring one with trails. Without one, centers
 * the most famous mountain with trails in the device's region, or else anywhere. A catalog without
 * trails gets the overview.
 */
export function chooseFirstCamera(
  mountains: MountainLookup,
  userPosition: LatLon | null,
  regionCode: string,
): MapCamera {
  const nearbyMountains = userPosition
    ? mountains.findInRadius(userPosition, DAY_TRIP_RADIUS_M)
    : [];
  nearbyMountains.sort((first, second) => second.fame - first.fame);
  const nearbyMountain =
    nearbyMountains.find(({ trailCount }) => trailCount > 0) ?? nearbyMountains[0];
  const mountain = nearbyMountain ?? mountains.findMostFamousWithTrails(regionCode);
  return mountain
    ? { center: { lat: mountain.lat, lon: mountain.lon }, zoom: MOUNTAIN_ZOOM }
    : OVERVIEW_CAMERA;
}

import type { Mountain } from '@hiking/domain/catalog';
import { computeDistanceM, type LatLon } from '@hiking/domain/geo';
import type { MapCamera } from '../../platform/map-view';
import type { MountainLookup } from '../catalog/mountain-lookup';

/** Shows a mountain with its neighboring peaks. */
const MOUNTAIN_ZOOM = 12.4;
/** Shows South Korea. */
export const OVERVIEW_CAMERA: MapCamera = { center: { lat: 36.3, lon: 127.8 }, zoom: 6.5 };

const DAY_TRIP_RADIUS_M = 25_000;
const MAX_SAVED_CAMERA_DISTANCE_M = 100_000;

interface FirstCameraOptions {
  userPosition: LatLon | null;
  savedCamera: MapCamera | null;
  regionCode: string;
}

function createMountainCamera({ lat, lon }: Mountain): MapCamera {
  return { center: { lat, lon }, zoom: MOUNTAIN_ZOOM };
}

/** Returns the most famous mountain within DAY_TRIP_RADIUS_M, preferring one with trails. */
function findNearbyMountain(mountains: MountainLookup, position: LatLon): Mountain | undefined {
  const candidates = mountains
    .findInRadius(position, DAY_TRIP_RADIUS_M)
    .sort((first, second) => second.fame - first.fame);
  return candidates.find(({ trailCount }) => trailCount > 0) ?? candidates[0];
}

/**
 * Returns the first of: `savedCamera` near the user, a mountain near the user, `savedCamera`, the
 * most famous mountain with trails, and the overview.
 */
export function chooseFirstCamera(
  mountains: MountainLookup,
  { userPosition, savedCamera, regionCode }: FirstCameraOptions,
): MapCamera {
  if (userPosition) {
    if (
      savedCamera &&
      computeDistanceM(savedCamera.center, userPosition) <= MAX_SAVED_CAMERA_DISTANCE_M
    ) {
      return savedCamera;
    }
    const nearbyMountain = findNearbyMountain(mountains, userPosition);
    if (nearbyMountain) return createMountainCamera(nearbyMountain);
  }
  if (savedCamera) return savedCamera;
  const famousMountain = mountains.findMostFamousWithTrails(regionCode);
  return famousMountain ? createMountainCamera(famousMountain) : OVERVIEW_CAMERA;
}

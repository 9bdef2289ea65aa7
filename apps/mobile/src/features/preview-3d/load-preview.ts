import type { Mountain } from '@hiking/domain/catalog';
import { computeDistanceM } from '@hiking/domain/geo';
import { createRoute } from '@hiking/domain/route';
import type { Landform } from '@hiking/terrain/scene';
import type { Services } from '../../platform/services';
import type { Catalog } from '../catalog/catalog';
import { runInSlices } from '../terrain/run-in-slices';
import { findWaysidePoints } from '../trail/trail-points';
import type { NarrationSource } from './narration/remarks';
import { loadTerrain } from './scene/load-terrain';
import { buildTerrainModel, type TerrainModel } from './scene/terrain-model';
import { createTrailProfile } from './trail-profile';

const MAX_PEAK_COUNT = 7;

export interface TrailPreview extends NarrationSource {
  terrain: TerrainModel;
  isApproximate: boolean;
  /** The peaks to label, the most important first. */
  peaks: Mountain[];
}

function listPeaks(catalog: Catalog, mountain: Mountain, { origin, layers }: Landform): Mountain[] {
  const { radiusM } = layers[0]!;
  const neighbors = (catalog.store.getState().mountains?.findInRadius(origin, radiusM) ?? [])
    .filter(({ id }) => id !== mountain.id)
    .sort((first, second) => second.fame - first.fame || second.summitElevM - first.summitElevM);
  const peaks = computeDistanceM(origin, mountain) < radiusM ? [mountain, ...neighbors] : neighbors;
  return peaks.slice(0, MAX_PEAK_COUNT);
}

export async function loadPreview(
  services: Services,
  catalog: Catalog,
  trailId: string,
): Promise<TrailPreview> {
  const detail = await catalog.loadTrail(trailId);
  const { trail, mountain } = detail;
  const [terrainData, { pois }] = await Promise.all([
    loadTerrain(services, detail),
    // Without points, the narration only describes the climbs.
    catalog.loadMountainDetail(mountain.id).catch(() => ({ pois: [] })),
  ]);
  const route = createRoute(trail.polyline);
  const terrain = await runInSlices(buildTerrainModel(terrainData));
  // Approximate terrain has no peak but the one that the trail climbs.
  const climbedPeaks = trail.reachesSummit ? [mountain] : [];
  return {
    ...detail,
    profile: createTrailProfile(route),
    waysidePoints: findWaysidePoints(pois, route),
    terrain,
    isApproximate: terrainData.isApproximate,
    peaks: terrainData.isApproximate
      ? climbedPeaks
      : listPeaks(catalog, mountain, terrain.landform),
  };
}

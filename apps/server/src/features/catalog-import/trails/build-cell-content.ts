import type { Poi } from '@hiking/domain/catalog';
import { computeBounds, expandBounds } from '@hiking/domain/geo';
import type { ElevationReader } from '../../elevation/elevation-reader';
import { MAX_MOUNTAIN_DISTANCE_M } from '../courses/assign-course';
import type { TrailDraft } from '../courses/course';
import { SpatialGrid } from '../geometry/spatial-grid';
import { groupItems } from '../group-items';
import type { MergedMountain } from '../mountains/merge-peaks';
import type { StagedSources } from '../stage-sources';
import { measureTrails } from './measure-trail';
import { assignTrailNames, type ImportedTrail } from './name-trails';
import { buildOsmNetwork, buildParkNetwork, type PathNetwork } from './path-network';
import { selectPois } from './select-pois';
import { selectTrails } from './select-trails';
import { findSummitRoutes } from './summit-routes';

/** The greatest straight-line distance from a summit to a trailhead. */
const CELL_MARGIN_M = 10_000;
const LANDMARK_CELL_SIZE_DEG = 0.004;

/** Routes on the first network that reaches the summit. */
function buildSummitTrailDrafts(mountain: MergedMountain, networks: PathNetwork[]): TrailDraft[] {
  if (!mountain.summitSupported) return [];
  for (const network of networks) {
    const drafts = findSummitRoutes(network, mountain);
    if (drafts.length > 0) return drafts;
  }
  return [];
}

/** Builds the trails and POIs of neighboring `mountains`, loading only the data around them. */
export async function buildCellContent(
  mountains: readonly MergedMountain[],
  staged: StagedSources,
  mountainGrid: SpatialGrid<MergedMountain>,
  elevationReader: ElevationReader,
): Promise<{ trails: ImportedTrail[]; pois: Poi[] }> {
  const summitBounds = computeBounds(mountains)!;
  const bounds = expandBounds(summitBounds, CELL_MARGIN_M);
  const landmarks = await staged.landmarks.listItems(bounds);
  const landmarkGrid = new SpatialGrid(LANDMARK_CELL_SIZE_DEG, landmarks);
  const networks = [
    buildOsmNetwork(await staged.ways.listItems(bounds), landmarkGrid),
    buildParkNetwork(await staged.parkSections.listItems(bounds), landmarkGrid),
  ];

  const mountainById = new Map(mountains.map((mountain) => [mountain.id, mountain]));
  const nearbyDrafts = await staged.drafts.listItems(
    expandBounds(summitBounds, MAX_MOUNTAIN_DISTANCE_M),
  );
  const drafts = [
    ...mountains.flatMap((mountain) => buildSummitTrailDrafts(mountain, networks)),
    ...nearbyDrafts.filter((draft) => mountainById.has(draft.mountainId)),
  ];
  const measuredTrails = await measureTrails(drafts, mountainById, elevationReader);
  const trailsByMountainId = groupItems(measuredTrails, (trail) => trail.mountainId);

  const trails: ImportedTrail[] = [];
  const pois: Poi[] = [];
  for (const mountain of mountains) {
    const selectedTrails = selectTrails(trailsByMountainId.get(mountain.id) ?? []);
    trails.push(...assignTrailNames(selectedTrails, { mountain, mountainGrid, landmarkGrid }));
    pois.push(...selectPois(selectedTrails, mountain, landmarkGrid));
  }
  return { trails, pois };
}

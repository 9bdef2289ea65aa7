import type { Poi } from '@hiking/domain/catalog';
import { computeBounds, expandBounds } from '@hiking/domain/geo';
import type { ElevationReader } from '../../elevation/elevation-reader';
import { MAX_MOUNTAIN_DISTANCE_M } from '../courses/assign-course';
import { SpatialGrid } from '../geometry/spatial-grid';
import { groupItems } from '../group-items';
import type { MergedMountain } from '../mountains/merge-peaks';
import type { StagedSources } from '../stage-sources';
import { measureTrail, type MeasuredTrail } from './measure-trail';
import { nameTrails, type ImportedTrail } from './name-trails';
import { selectPois } from './select-pois';
import { selectTrails } from './select-trails';
import { buildPathNetwork, findSummitRoutes } from './summit-routes';

/** The greatest straight-line distance from a summit to a trailhead. */
const CELL_MARGIN_M = 10_000;
const LANDMARK_CELL_SIZE_DEG = 0.004;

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
  const network = buildPathNetwork(await staged.ways.listItems(bounds), landmarkGrid);
  const drafts = await staged.drafts.listItems(expandBounds(summitBounds, MAX_MOUNTAIN_DISTANCE_M));
  const draftsByMountainId = groupItems(drafts, (draft) => draft.mountainId);

  const trails: ImportedTrail[] = [];
  const pois: Poi[] = [];
  for (const mountain of mountains) {
    const measuredTrails: MeasuredTrail[] = [];
    const courseDrafts = draftsByMountainId.get(mountain.id) ?? [];
    const routedDrafts = mountain.summitSupported ? findSummitRoutes(network, mountain) : [];
    for (const draft of [...routedDrafts, ...courseDrafts]) {
      measuredTrails.push(await measureTrail(draft, mountain, elevationReader));
    }
    const selectedTrails = selectTrails(measuredTrails);
    trails.push(...nameTrails(selectedTrails, { mountain, mountainGrid, landmarkGrid }));
    pois.push(...selectPois(selectedTrails, mountain, landmarkGrid));
  }
  return { trails, pois };
}

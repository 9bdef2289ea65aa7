import type { ReliefSize, RouteReliefFormat } from '@hiking/api/terrain';
import type { Mountain } from '@hiking/domain/catalog';
import { computeBounds, computeDistanceM, getBoundsCenter } from '@hiking/domain/geo';
import {
  chooseMountainView,
  chooseRouteView,
  createGridSampler,
  MOUNTAIN_SURVEY_RADIUS_M,
  toGroundPoint,
  type ImageSize,
} from '@hiking/terrain/camera';
import { sampleElevation } from '@hiking/terrain/grid';
import type { LayerSource, SceneSource } from '@hiking/terrain/scene';
import type { Season } from '@hiking/terrain/season';
import type { ElevationReader } from '../elevation/elevation-reader';
import type { DrawnRoute } from './draw-route';
import { loadGridAround } from './load-grids';
import type { ReliefTask } from './relief.worker';

const MOUNTAIN_IMAGE_SIZES: Record<ReliefSize, ImageSize> = {
  card: { width: 660, height: 440 },
  hero: { width: 1170, height: 780 },
};
const ROUTE_IMAGE_SIZES: Record<RouteReliefFormat, ImageSize> = {
  hero: { width: 1170, height: 960 },
  post: { width: 1080, height: 1350 },
  story: { width: 1080, height: 1920 },
};

const MAX_ROUTE_RADIUS_M = 40_000;
const SURVEY_SIDE_LENGTH = 400;
/** From the left and slightly behind the camera, which models ridges best. */
const SUN_OFFSET_DEG = -105;

/** Radii are in camera distances, and side lengths in image widths. */
const LAYER_SCALES = [
  { radius: 0.66, sideLength: 0.82 },
  { radius: 2.2, sideLength: 0.42 },
  { radius: 8, sideLength: 0.34 },
];

async function loadTask(
  reader: ElevationReader,
  subject: Pick<SceneSource, 'origin' | 'season' | 'isKnownForSnow'>,
  picture: Omit<ReliefTask, 'source'>,
): Promise<ReliefTask | null> {
  const { view, size } = picture;
  const layers: LayerSource[] = [];
  for (const scale of LAYER_SCALES) {
    const radiusM = scale.radius * view.distanceM;
    const sideLength = Math.round(scale.sideLength * size.width);
    const grid = await loadGridAround(reader, subject.origin, radiusM, sideLength);
    if (grid === null) return null;
    layers.push({ grid, radiusM, sideLength });
  }
  const sunAzimuthDeg = view.camera.headingDeg + SUN_OFFSET_DEG;
  return { ...picture, source: { ...subject, sunAzimuthDeg, layers } };
}

/** Returns null where the elevation data has no land at the summit. */
export async function prepareMountainTask(
  reader: ElevationReader,
  summit: Mountain,
  sizeName: ReliefSize,
  season: Season,
): Promise<ReliefTask | null> {
  const [summitElevationM] = await reader.sampleElevations([summit]);
  if (!summitElevationM || summitElevationM < 0) return null;
  const grid = await loadGridAround(reader, summit, MOUNTAIN_SURVEY_RADIUS_M, SURVEY_SIDE_LENGTH);
  if (grid === null) return null;

  const size = MOUNTAIN_IMAGE_SIZES[sizeName];
  const view = chooseMountainView(summitElevationM, createGridSampler(grid, summit), size);
  const isKnownForSnow = summit.tags.includes('season:snow');
  return loadTask(
    reader,
    { origin: summit, season, isKnownForSnow },
    { view, size, route: { runs: [] } },
  );
}

/** Returns null where part of the route has no elevation, or it exceeds MAX_ROUTE_RADIUS_M. */
export async function prepareRouteTask(
  reader: ElevationReader,
  { runs, summit }: DrawnRoute,
  season: Season,
  format: RouteReliefFormat,
): Promise<ReliefTask | null> {
  // A drive home must not shrink the hike to a dot.
  const walkedRuns = runs.filter((run) => run.style !== 'excluded');
  const positions = (walkedRuns.length > 0 ? walkedRuns : runs).flatMap((run) => run.positions);
  if (summit) positions.push(summit);
  const bounds = computeBounds(positions);
  if (bounds === null) return null;
  const origin = getBoundsCenter(bounds);
  const radiusM = Math.max(...positions.map((position) => computeDistanceM(origin, position)));
  if (radiusM > MAX_ROUTE_RADIUS_M) return null;

  const grid = await loadGridAround(reader, origin, 3 * radiusM + 2500, SURVEY_SIDE_LENGTH);
  if (grid === null || positions.some((position) => sampleElevation(grid, position) === null))
    return null;

  const sampleGround = createGridSampler(grid, origin);
  const points = positions.map((position) => toGroundPoint(position, origin, sampleGround));
  const size = ROUTE_IMAGE_SIZES[format];
  const view = chooseRouteView(points, sampleGround, size);
  return loadTask(reader, { origin, season }, { view, size, route: { runs, summit } });
}

import { estimateDurationMin, type Trail } from '@hiking/domain/catalog';
import { computeDistanceM, toLatLon, type LatLon, type PolylinePoint } from '@hiking/domain/geo';
import {
  createRoute,
  projectOntoRoute,
  simplifyPolyline,
  simplifyPositions,
  type Route,
} from '@hiking/domain/route';
import { SUMMIT_RADIUS_M } from '@hiking/domain/summit';
import type { ElevationReader } from '../../elevation/elevation-reader';
import type { TrailDraft } from '../courses/course';
import { densifyLine, roundCoordinate, type Line } from '../geometry/lines';
import { correctSummitElevation, type Summit } from './summit-correction';

const SIMPLIFY_TOLERANCE_M = 1.5;
/** Close to the grid spacing, so that the vertices capture each rise of the terrain. */
const MAX_SEGMENT_M = 60;
const PREVIEW_TOLERANCE_PER_METER = 1 / 300;
const MAX_LOOP_GAP_M = 400;
const MAX_LOOP_GAP_FRACTION = 0.12;
const MIN_REVERSAL_DESCENT_M = 100;
const MAX_HEIGHT_ABOVE_SUMMIT_M = 80;

type ElevationSampler = Pick<ElevationReader, 'sampleElevations'>;

export interface MeasuredTrail
  extends Omit<Trail, 'name' | 'names' | 'popularity'>, Pick<TrailDraft, 'title'> {
  route: Route;
}

/** Samples all lines in one call, because each call to `elevationReader` runs a query. */
async function samplePolylines(lines: Line[], elevationReader: ElevationSampler) {
  const vertexLists = lines.map((line) =>
    densifyLine(simplifyPositions(line, SIMPLIFY_TOLERANCE_M), MAX_SEGMENT_M),
  );
  const elevationsM = await elevationReader.sampleElevations(vertexLists.flat());
  let sampleIndex = 0;
  return vertexLists.map((vertices) =>
    vertices.map(({ lat, lon }): PolylinePoint => {
      const elevM = elevationsM[sampleIndex++] ?? null;
      return [roundCoordinate(lat), roundCoordinate(lon), elevM && Math.round(elevM)];
    }),
  );
}

/** Many published courses were recorded on the descent. */
function isDescent(polyline: PolylinePoint[], summit: LatLon): boolean {
  const [start, end] = [polyline[0]!, polyline.at(-1)!];
  if (computeDistanceM(toLatLon(start), summit) <= SUMMIT_RADIUS_M) return true;
  const [, , startElevM] = start;
  const [, , endElevM] = end;
  return startElevM !== null && endElevM !== null && startElevM - endElevM > MIN_REVERSAL_DESCENT_M;
}

/** True when `polyline` crosses, or starts on, ground well above its end. */
function descendsToEnd(polyline: PolylinePoint[]): boolean {
  const [, , endElevM] = polyline.at(-1)!;
  if (endElevM === null) return false;
  return polyline.some(([, , elevM]) => (elevM ?? 0) > endElevM + MAX_HEIGHT_ABOVE_SUMMIT_M);
}

function measureTrail(
  { line, ...draft }: TrailDraft,
  gridPolyline: PolylinePoint[],
  summit: Summit,
): MeasuredTrail {
  const isReversible = draft.source === 'course' && draft.forestTrailId === null;
  if (isReversible && isDescent(gridPolyline, summit)) gridPolyline.reverse();

  const polyline = correctSummitElevation(gridPolyline, summit);
  const route = createRoute(polyline);
  const trailhead = toLatLon(polyline[0]!);
  const end = route.vertices.at(-1)!;
  const has3d = polyline.every(([, , elevM]) => elevM !== null);
  const distanceM = Math.round(route.lengthM);
  const elevGainM = has3d ? end.gainM : null;
  const maxLoopGapM = Math.min(MAX_LOOP_GAP_M, distanceM * MAX_LOOP_GAP_FRACTION);
  return {
    ...draft,
    shape: computeDistanceM(trailhead, end) <= maxLoopGapM ? 'loop' : 'oneWay',
    reachesSummit: projectOntoRoute(route, summit).offsetM <= SUMMIT_RADIUS_M,
    distanceM,
    elevGainM,
    estDurationMin: estimateDurationMin(distanceM, elevGainM),
    trailhead,
    has3d,
    previewPolyline: simplifyPolyline(polyline, distanceM * PREVIEW_TOLERANCE_PER_METER),
    polyline,
    route,
  };
}

/** Adds elevations and figures to each draft. Omits a computed route that descends to its summit. */
export async function measureTrails(
  drafts: readonly TrailDraft[],
  summitByMountainId: ReadonlyMap<string, Summit>,
  elevationReader: ElevationSampler,
): Promise<MeasuredTrail[]> {
  const polylines = await samplePolylines(
    drafts.map((draft) => draft.line),
    elevationReader,
  );
  return drafts.flatMap((draft, draftIndex) => {
    const polyline = polylines[draftIndex]!;
    if (draft.source === 'routed' && descendsToEnd(polyline)) return [];
    return measureTrail(draft, polyline, summitByMountainId.get(draft.mountainId)!);
  });
}

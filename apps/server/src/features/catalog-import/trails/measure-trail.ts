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

const SIMPLIFY_TOLERANCE_M = 1.5;
/** Close to the grid spacing, so that the vertices capture each rise of the terrain. */
const MAX_SEGMENT_M = 60;
const PREVIEW_TOLERANCE_PER_METER = 1 / 300;
const MAX_LOOP_GAP_M = 400;
const MAX_LOOP_GAP_FRACTION = 0.12;
const MIN_REVERSAL_DESCENT_M = 100;

export interface MeasuredTrail
  extends Omit<Trail, 'name' | 'names' | 'popularity'>, Pick<TrailDraft, 'title'> {
  route: Route;
}

async function samplePolyline(
  line: Line,
  elevationReader: Pick<ElevationReader, 'sampleElevations'>,
) {
  const vertices = densifyLine(simplifyPositions(line, SIMPLIFY_TOLERANCE_M), MAX_SEGMENT_M);
  const elevationsM = await elevationReader.sampleElevations(vertices);
  return vertices.map(({ lat, lon }, vertexIndex): PolylinePoint => {
    const elevM = elevationsM[vertexIndex] ?? null;
    return [roundCoordinate(lat), roundCoordinate(lon), elevM === null ? null : Math.round(elevM)];
  });
}

/** Many published courses were recorded on the descent. */
function isDescent(polyline: PolylinePoint[], summit: LatLon): boolean {
  const [start, end] = [polyline[0]!, polyline.at(-1)!];
  if (computeDistanceM(toLatLon(start), summit) <= SUMMIT_RADIUS_M) return true;
  const [, , startElevM] = start;
  const [, , endElevM] = end;
  return startElevM !== null && endElevM !== null && startElevM - endElevM > MIN_REVERSAL_DESCENT_M;
}

/** Adds elevations from the grid and derives the figures. */
export async function measureTrail(
  { line, ...draft }: TrailDraft,
  summit: LatLon,
  elevationReader: Pick<ElevationReader, 'sampleElevations'>,
): Promise<MeasuredTrail> {
  const polyline = await samplePolyline(line, elevationReader);
  const isReversible = draft.source === 'course' && draft.forestTrailId === null;
  if (isReversible && isDescent(polyline, summit)) polyline.reverse();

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

import {
  computeBearingDeg,
  offsetPosition,
  toLatLon,
  type LatLon,
  type PolylinePoint,
} from '@hiking/domain/geo';
import { toGroundPoint } from '../camera';
import { sampleElevation, type ElevationGrid } from '../grid';
import { getMidrange } from '../math';
import type { SceneSource, TextureSize } from '../scene';
import { DETAILED_SKY_SIZE } from '../scene/sky';
import type { Season } from '../season';

const MIN_MARGIN_M = 2200;
const OUTER_RADIUS_RATIO = 6;
/** From the left and slightly behind a camera that faces the route's highest point. */
const SUN_OFFSET_DEG = -110;

/** The ground over which a route is flown. */
export interface FlightArea {
  origin: LatLon;
  /** Of the detailed square around the route, and of the background. */
  radiiM: [inner: number, outer: number];
  sunAzimuthDeg: number;
}

interface SceneDetail {
  sideLengths: [inner: number, outer: number];
  skySize: TextureSize;
}

/** The resolution of the video, and of the texture that the server shades for the preview. */
export const SERVER_DETAIL: SceneDetail = { sideLengths: [1280, 640], skySize: DETAILED_SKY_SIZE };

/** A resolution that a phone can shade without a JIT. */
export const PHONE_DETAIL: SceneDetail = {
  sideLengths: [224, 160],
  skySize: { columnCount: 224, rowCount: 32 },
};

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** The values are rounded, so that every JavaScript engine derives the same area from `polyline`. */
export function planFlightArea(polyline: readonly PolylinePoint[]): FlightArea {
  const start = toLatLon(polyline[0]!);
  const points = polyline.map((point) => toGroundPoint(toLatLon(point), start, () => 0));
  const centerEastM = getMidrange(points.map((point) => point.eastM));
  const centerNorthM = getMidrange(points.map((point) => point.northM));
  const extentM = points.reduce(
    (maxM, { eastM, northM }) => Math.max(maxM, eastM - centerEastM, northM - centerNorthM),
    0,
  );
  const center = offsetPosition(start, centerEastM, centerNorthM);
  const radiusM = roundToStep(extentM + Math.max(MIN_MARGIN_M, 0.8 * extentM), 100);
  const highest = polyline.reduce((best, next) => ((next[2] ?? 0) >= (best[2] ?? 0) ? next : best));
  return {
    origin: { lat: roundToStep(center.lat, 1e-3), lon: roundToStep(center.lon, 1e-3) },
    radiiM: [radiusM, OUTER_RADIUS_RATIO * radiusM],
    sunAzimuthDeg: roundToStep(computeBearingDeg(start, toLatLon(highest)), 10) + SUN_OFFSET_DEG,
  };
}

/** Identifies an area and its atlas layout, so that an app never reads another version's texture. */
export function getAreaKey({ origin, radiiM, sunAzimuthDeg }: FlightArea): string {
  const { sideLengths, skySize } = SERVER_DETAIL;
  const layout = [...sideLengths, skySize.columnCount, skySize.rowCount];
  return [origin.lat.toFixed(3), origin.lon.toFixed(3), ...radiiM, sunAzimuthDeg, ...layout].join(
    '_',
  );
}

/** Returns a grid for each of `area.radiiM`, or null where part of `polyline` has no elevation. */
export async function loadAreaGrids(
  polyline: readonly PolylinePoint[],
  area: FlightArea,
  loadGrid: (radiusM: number, layerIndex: number) => Promise<ElevationGrid | null>,
): Promise<ElevationGrid[] | null> {
  const [inner, outer] = await Promise.all(area.radiiM.map(loadGrid));
  if (!inner || !outer) return null;
  const isCovered = polyline.every((point) => sampleElevation(inner, toLatLon(point)) !== null);
  return isCovered ? [inner, outer] : null;
}

/** `grids` has one grid for each of `area.radiiM`. */
export function toSceneSource(
  { origin, radiiM, sunAzimuthDeg }: FlightArea,
  grids: readonly ElevationGrid[],
  season: Season,
  { sideLengths, skySize }: SceneDetail,
): SceneSource {
  const layers = grids.map((grid, index) => ({
    grid,
    radiusM: radiiM[index]!,
    sideLength: sideLengths[index]!,
  }));
  return { origin, season, sunAzimuthDeg, layers, skySize };
}

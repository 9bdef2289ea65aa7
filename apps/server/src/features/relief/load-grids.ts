import { getBoundsAround, type LatLon, type PolylinePoint } from '@hiking/domain/geo';
import { loadAreaGrids, SERVER_DETAIL, type FlightArea } from '@hiking/terrain/flight';
import type { ElevationGrid } from '@hiking/terrain/grid';
import type { ElevationReader } from '../elevation/elevation-reader';

/** Nearer to a pole, a scene would span too many degrees of longitude. */
const MAX_ABSOLUTE_LAT = 80;
/** Bounds the memory of a grid at the coarsest stored resolution. */
const MAX_GRID_RADIUS_M = 1_000_000;

export async function loadGridAround(
  reader: ElevationReader,
  origin: LatLon,
  radiusM: number,
  sideLength: number,
) {
  if (Math.abs(origin.lat) > MAX_ABSOLUTE_LAT || radiusM > MAX_GRID_RADIUS_M) return null;
  return reader.loadGrid(getBoundsAround(origin, radiusM), (1.5 * radiusM) / sideLength);
}

/** Returns null where part of `polyline` has no elevation. */
export function loadFlightGrids(
  reader: ElevationReader,
  polyline: readonly PolylinePoint[],
  area: FlightArea,
): Promise<ElevationGrid[] | null> {
  return loadAreaGrids(polyline, area, (radiusM, layerIndex) =>
    loadGridAround(reader, area.origin, radiusM, SERVER_DETAIL.sideLengths[layerIndex]!),
  );
}

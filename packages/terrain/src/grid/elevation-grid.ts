import { isInBounds, type Bounds, type LatLon } from '@hiking/domain/geo';
import { lerp } from '../math/interpolation';

/** Elevations in meters, in row-major order with the north row first. NaN means no data. */
export interface Heightmap {
  columnCount: number;
  rowCount: number;
  elevations: Float32Array;
}

/** A heightmap whose outermost samples lie on the edges of `bounds`. */
export interface ElevationGrid extends Heightmap {
  bounds: Bounds;
}

/** Returns a grid with no data. */
export function createGrid(bounds: Bounds, columnCount: number, rowCount: number): ElevationGrid {
  const elevations = new Float32Array(columnCount * rowCount).fill(NaN);
  return { bounds, columnCount, rowCount, elevations };
}

/** Returns the fractional column index of `lon`. */
export function toGridColumn({ bounds, columnCount }: ElevationGrid, lon: number): number {
  return ((lon - bounds.west) / (bounds.east - bounds.west)) * (columnCount - 1);
}

/** Returns the fractional row index of `lat`. */
export function toGridRow({ bounds, rowCount }: ElevationGrid, lat: number): number {
  return ((bounds.north - lat) / (bounds.north - bounds.south)) * (rowCount - 1);
}

/** Interpolates bilinearly at a fractional `column` and `row`, which must be in range. */
export function sampleHeightmap(heightmap: Heightmap, column: number, row: number): number {
  const { columnCount, rowCount, elevations } = heightmap;
  const westColumn = Math.min(column | 0, columnCount - 2);
  const northRow = Math.min(row | 0, rowCount - 2);
  const northIndex = northRow * columnCount + westColumn;
  const southIndex = northIndex + columnCount;
  return lerp(
    lerp(elevations[northIndex]!, elevations[northIndex + 1]!, column - westColumn),
    lerp(elevations[southIndex]!, elevations[southIndex + 1]!, column - westColumn),
    row - northRow,
  );
}

/** Returns null outside `grid.bounds` and where the grid has no data. */
export function sampleElevation(grid: ElevationGrid, position: LatLon): number | null {
  if (!isInBounds(position, grid.bounds)) return null;
  const column = toGridColumn(grid, position.lon);
  const elevationM = sampleHeightmap(grid, column, toGridRow(grid, position.lat));
  return Number.isNaN(elevationM) ? null : elevationM;
}

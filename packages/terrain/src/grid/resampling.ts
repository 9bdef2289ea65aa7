import { clamp } from '../math/interpolation';
import {
  sampleHeightmap,
  toGridColumn,
  toGridRow,
  type ElevationGrid,
  type Heightmap,
} from './elevation-grid';

/** A symmetric filter. Distances are in source samples. */
interface ResamplingKernel {
  radius: number;
  getWeight: (distance: number) => number;
}

/** Has continuous curvature, so that shading shows no grid pattern. It rounds summits slightly. */
export const B_SPLINE_KERNEL: ResamplingKernel = {
  radius: 2,
  getWeight: (distance) =>
    distance < 1 ? 2 / 3 - distance ** 2 + distance ** 3 / 2 : (2 - distance) ** 3 / 6,
};

/** Passes through every sample, so that summits keep their elevation. */
export const CATMULL_ROM_KERNEL: ResamplingKernel = {
  radius: 2,
  getWeight: (distance) =>
    distance < 1
      ? 1 - 2.5 * distance ** 2 + 1.5 * distance ** 3
      : 2 - 4 * distance + 2.5 * distance ** 2 - 0.5 * distance ** 3,
};

/** Resamples each row at the fractional `columns`, and returns the transposed result. */
function resampleAndTranspose(
  { columnCount, rowCount, elevations }: Heightmap,
  columns: readonly number[],
  { radius, getWeight }: ResamplingKernel,
): Heightmap {
  const output = new Float32Array(columns.length * rowCount);
  columns.forEach((column, outputRow) => {
    const outputStart = outputRow * rowCount;
    for (let tap = Math.floor(column) - radius + 1; tap < column + radius; tap++) {
      const weight = getWeight(Math.abs(tap - column));
      const sourceColumn = clamp(tap, 0, columnCount - 1);
      for (let row = 0; row < rowCount; row++) {
        output[outputStart + row]! += weight * elevations[row * columnCount + sourceColumn]!;
      }
    }
  });
  return { columnCount: rowCount, rowCount: columns.length, elevations: output };
}

/** Samples `source` at each pair of the fractional `columns` and `rows`, extending its edges. */
export function resampleHeightmap(
  source: Heightmap,
  columns: readonly number[],
  rows: readonly number[],
  kernel: ResamplingKernel,
): Heightmap {
  return resampleAndTranspose(resampleAndTranspose(source, columns, kernel), rows, kernel);
}

/** Keeps every `factor`th sample after a tent filter. `factor` must divide both interval counts. */
export function downsampleGrid(grid: ElevationGrid, factor: number): ElevationGrid {
  const listIndexes = (sampleCount: number) =>
    Array.from({ length: (sampleCount - 1) / factor + 1 }, (_, index) => index * factor);
  const heightmap = resampleHeightmap(
    grid,
    listIndexes(grid.columnCount),
    listIndexes(grid.rowCount),
    { radius: factor, getWeight: (distance) => (factor - distance) / factor ** 2 },
  );
  return { bounds: grid.bounds, ...heightmap };
}

/** Absorbs rounding in the index of a sample that lies exactly on the edge of a grid. */
const INDEX_TOLERANCE = 1e-6;

/** Overwrites the samples of `target` that lie within `source`, interpolating bilinearly. */
export function copyGridOverlap(source: ElevationGrid, target: ElevationGrid): void {
  const westColumn = toGridColumn(target, source.bounds.west);
  const eastColumn = toGridColumn(target, source.bounds.east);
  const northRow = toGridRow(target, source.bounds.north);
  const southRow = toGridRow(target, source.bounds.south);
  const columnScale = (source.columnCount - 1) / (eastColumn - westColumn);
  const rowScale = (source.rowCount - 1) / (southRow - northRow);
  const firstColumn = Math.max(0, Math.ceil(westColumn - INDEX_TOLERANCE));
  const lastColumn = Math.min(target.columnCount - 1, Math.floor(eastColumn + INDEX_TOLERANCE));
  const firstRow = Math.max(0, Math.ceil(northRow - INDEX_TOLERANCE));
  const lastRow = Math.min(target.rowCount - 1, Math.floor(southRow + INDEX_TOLERANCE));

  for (let row = firstRow; row <= lastRow; row++) {
    const sourceRow = Math.max(0, (row - northRow) * rowScale);
    for (let column = firstColumn; column <= lastColumn; column++) {
      const sourceColumn = Math.max(0, (column - westColumn) * columnScale);
      const elevationM = sampleHeightmap(source, sourceColumn, sourceRow);
      target.elevations[row * target.columnCount + column] = elevationM;
    }
  }
}

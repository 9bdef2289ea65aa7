import { getMetersPerLonDegree, METERS_PER_DEGREE, type LatLon } from '@hiking/domain/geo';

// The island is generated on a lattice whose cells are identified by their row-major index.

/** Open water in the Yellow Sea, about 45 km from the nearest land. */
export const SAMPLE_REGION_CENTER: LatLon = { lat: 35.5, lon: 125.5 };

export const CELLS_PER_DEGREE = 1800;
export const COLUMN_COUNT = 301;
export const ROW_COUNT = 211;
export const CELL_COUNT = COLUMN_COUNT * ROW_COUNT;

const CENTER_COLUMN = (COLUMN_COUNT - 1) / 2;
const CENTER_ROW = (ROW_COUNT - 1) / 2;
const CELL_WIDTH_M = getMetersPerLonDegree(SAMPLE_REGION_CENTER.lat) / CELLS_PER_DEGREE;
const CELL_HEIGHT_M = METERS_PER_DEGREE / CELLS_PER_DEGREE;

/** Meters from SAMPLE_REGION_CENTER. */
export interface Offset {
  eastM: number;
  northM: number;
}

export const NEIGHBOR_STEPS = [-1, 0, 1]
  .flatMap((rowStep) =>
    [-1, 0, 1].map((columnStep) => ({
      cellStep: rowStep * COLUMN_COUNT + columnStep,
      distanceM: Math.hypot(columnStep * CELL_WIDTH_M, rowStep * CELL_HEIGHT_M),
    })),
  )
  .filter((step) => step.cellStep !== 0);

export const getColumn = (cell: number) => cell % COLUMN_COUNT;
export const getRow = (cell: number) => Math.floor(cell / COLUMN_COUNT);

export function getCellOffset(cell: number): Offset {
  return {
    eastM: (getColumn(cell) - CENTER_COLUMN) * CELL_WIDTH_M,
    northM: (CENTER_ROW - getRow(cell)) * CELL_HEIGHT_M,
  };
}

export function getCellPosition(cell: number): LatLon {
  return {
    lat: SAMPLE_REGION_CENTER.lat + (CENTER_ROW - getRow(cell)) / CELLS_PER_DEGREE,
    lon: SAMPLE_REGION_CENTER.lon + (getColumn(cell) - CENTER_COLUMN) / CELLS_PER_DEGREE,
  };
}

export function getCellAt({ eastM, northM }: Offset): number {
  const row = Math.round(CENTER_ROW - northM / CELL_HEIGHT_M);
  return row * COLUMN_COUNT + Math.round(CENTER_COLUMN + eastM / CELL_WIDTH_M);
}

export function mapCells(getValue: (cell: number) => number): Float32Array {
  return new Float32Array(CELL_COUNT).map((_, cell) => getValue(cell));
}

import { sampleHeightmap, type Heightmap } from '@hiking/terrain/grid';
import { clamp, createSeededNoise, smoothstep } from '@hiking/terrain/math';
import TinyQueue from 'tinyqueue';
import {
  CELL_COUNT,
  COLUMN_COUNT,
  getCellOffset,
  getColumn,
  getRow,
  mapCells,
  NEIGHBOR_STEPS,
  ROW_COUNT,
} from './lattice';
import { PEAKS } from './places';

const SUMMIT_ELEVATION_M = 842;
const ISLAND_RADII_M = { east: 5900, north: 4700 };
const EROSION_PASS_COUNT = 14;
/** In the stream power law, slope = uplift / drainageArea ^ concavity. */
const CONCAVITY = 0.45;

const noise = createSeededNoise(7);

export interface Drainage {
  /** The land cells, each after the cell that it drains into. */
  cells: number[];
  downstreamCells: Int32Array;
  downstreamDistancesM: Float32Array;
  /** The number of cells that drain through each cell. */
  areas: Float32Array;
}

/** Returns 0 in the sea, rising to about 1 at the island's center. */
function computeInlandFraction(cell: number): number {
  const { eastM, northM } = getCellOffset(cell);
  const radius = Math.hypot(eastM / ISLAND_RADII_M.east, northM / ISLAND_RADII_M.north);
  const coastNoise =
    0.13 * noise(eastM / 4200, northM / 4200) +
    0.06 * noise(eastM / 1600, northM / 1600) +
    0.02 * noise(eastM / 550, northM / 550);
  return Math.max(0, 1 - radius + coastNoise);
}

function computeUplift(cell: number, inlandFraction: number): number {
  const { eastM, northM } = getCellOffset(cell);
  let uplift = 0.22 + 0.6 * smoothstep(0.08, 0.35, inlandFraction);
  for (const peak of PEAKS) {
    const distanceM = Math.hypot(eastM - peak.eastM, northM - peak.northM);
    uplift += peak.uplift * Math.exp(-distanceM / 800);
  }
  return uplift * (1 + 0.25 * noise(eastM / 600, northM / 600));
}

/** Routes water to the sea with the priority-flood algorithm. */
export function computeDrainage(elevations: Float32Array): Drainage {
  const cells: number[] = [];
  const downstreamCells = new Int32Array(CELL_COUNT).fill(-1);
  const downstreamDistancesM = new Float32Array(CELL_COUNT);
  const queue = new TinyQueue<number>(
    [],
    (firstCell, secondCell) => elevations[firstCell]! - elevations[secondCell]!,
  );
  for (let cell = COLUMN_COUNT + 1; cell < CELL_COUNT - COLUMN_COUNT - 1; cell++) {
    if (elevations[cell]! > 0) continue;
    if (NEIGHBOR_STEPS.some((step) => elevations[cell + step.cellStep]! > 0)) queue.push(cell);
  }

  for (let cell = queue.pop(); cell !== undefined; cell = queue.pop()) {
    for (const { cellStep, distanceM } of NEIGHBOR_STEPS) {
      const neighbor = cell + cellStep;
      if (downstreamCells[neighbor] !== -1 || elevations[neighbor]! <= 0) continue;
      downstreamCells[neighbor] = cell;
      downstreamDistancesM[neighbor] = distanceM;
      cells.push(neighbor);
      queue.push(neighbor);
    }
  }

  const areas = new Float32Array(CELL_COUNT).fill(1);
  for (const cell of cells.toReversed()) areas[downstreamCells[cell]!]! += areas[cell]!;
  return { cells, downstreamCells, downstreamDistancesM, areas };
}

/** Returns the surface on which erosion along `drainage` balances `uplifts`. */
function computeSteadyState(drainage: Drainage, uplifts: Float32Array): Float32Array {
  const elevations = new Float32Array(CELL_COUNT);
  for (const cell of drainage.cells) {
    const slope = uplifts[cell]! / (drainage.areas[cell]! + 3) ** CONCAVITY;
    const riseM = slope * drainage.downstreamDistancesM[cell]!;
    elevations[cell] = elevations[drainage.downstreamCells[cell]!]! + riseM;
  }
  return elevations;
}

export function toHeightmap(elevations: Float32Array): Heightmap {
  return { columnCount: COLUMN_COUNT, rowCount: ROW_COUNT, elevations };
}

/** Bends the valleys, which would otherwise follow the lattice's eight directions. */
function warpTerrain(elevations: Float32Array): Float32Array {
  const heightmap = toHeightmap(elevations);
  return mapCells((cell) => {
    const column = getColumn(cell);
    const row = getRow(cell);
    return sampleHeightmap(
      heightmap,
      clamp(column + 2 * noise(column / 26, row / 22), 0, COLUMN_COUNT - 1),
      clamp(row + 1.7 * noise(column / 26 + 50, row / 22), 0, ROW_COUNT - 1),
    );
  });
}

/** Returns the elevation of each cell. The sea is 0. */
export function generateElevations(): Float32Array {
  const inlandFractions = mapCells(computeInlandFraction);
  const uplifts = inlandFractions.map((fraction, cell) =>
    fraction > 0 ? computeUplift(cell, fraction) : 0,
  );
  let elevations: Float32Array = inlandFractions.map((fraction, cell) => {
    const roughness = noise(getColumn(cell) / 30, getRow(cell) / 30) + noise(cell, 0);
    return Math.sqrt(fraction) * (3 + roughness);
  });
  for (let pass = 0; pass < EROSION_PASS_COUNT; pass++) {
    const steadyState = computeSteadyState(computeDrainage(elevations), uplifts);
    elevations = elevations.map((elevationM, cell) => (elevationM + steadyState[cell]!) / 2);
  }

  const warped = warpTerrain(elevations);
  const scale = SUMMIT_ELEVATION_M / warped.reduce((max, value) => Math.max(max, value));
  return warped.map((elevationM) => elevationM * scale);
}

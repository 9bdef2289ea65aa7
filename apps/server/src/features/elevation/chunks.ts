import { promisify } from 'node:util';
import { constants, deflateRaw, inflateRaw } from 'node:zlib';
import type { Bounds } from '@hiking/domain/geo';
import {
  createGrid,
  decodeGrid,
  encodeGrid,
  toGridColumn,
  toGridRow,
  type ElevationGrid,
} from '@hiking/terrain/grid';
import { clamp } from '@hiking/terrain/math';
import type { Selectable } from 'kysely';
import type { ElevationCellTable } from './tables';

/** The pyramid's levels, in sample intervals per degree. Each divides the one before it. */
export const RESOLUTIONS = [3600, 1200, 600, 300, 100] as const;

const MAX_CHUNK_INTERVAL_COUNT = 300;

export type ElevationCell = Selectable<ElevationCellTable>;

export interface Chunk {
  cellId: number;
  resolution: number;
  chunkIndex: number;
  bounds: Bounds;
}

/** Lists the chunks of `cell` at `resolution` that intersect `bounds`. */
export function listChunks(cell: ElevationCell, resolution: number, bounds: Bounds): Chunk[] {
  const chunksPerSide = Math.ceil(resolution / MAX_CHUNK_INTERVAL_COUNT);
  const toIndex = (offsetDeg: number) =>
    clamp(Math.floor(offsetDeg * chunksPerSide), 0, chunksPerSide - 1);
  const lastRow = toIndex(bounds.north - cell.south);
  const lastColumn = toIndex(bounds.east - cell.west);

  const chunks: Chunk[] = [];
  for (let row = toIndex(bounds.south - cell.south); row <= lastRow; row++) {
    for (let column = toIndex(bounds.west - cell.west); column <= lastColumn; column++) {
      chunks.push({
        cellId: cell.id,
        resolution,
        chunkIndex: row * chunksPerSide + column,
        bounds: {
          west: cell.west + column / chunksPerSide,
          south: cell.south + row / chunksPerSide,
          east: cell.west + (column + 1) / chunksPerSide,
          north: cell.south + (row + 1) / chunksPerSide,
        },
      });
    }
  }
  return chunks;
}

/** Returns the stored form of the part of `cellGrid` that `chunk` covers. */
export function encodeChunk(cellGrid: ElevationGrid, chunk: Chunk): Promise<Buffer> {
  const sideLength = Math.min(chunk.resolution, MAX_CHUNK_INTERVAL_COUNT) + 1;
  const grid = createGrid(chunk.bounds, sideLength, sideLength);
  const firstColumn = Math.round(toGridColumn(cellGrid, chunk.bounds.west));
  const firstRow = Math.round(toGridRow(cellGrid, chunk.bounds.north));
  for (let row = 0; row < sideLength; row++) {
    const start = (firstRow + row) * cellGrid.columnCount + firstColumn;
    grid.elevations.set(cellGrid.elevations.subarray(start, start + sideLength), row * sideLength);
  }
  return promisify(deflateRaw)(encodeGrid(grid), { strategy: constants.Z_RLE });
}

export async function decodeChunk(data: Buffer): Promise<ElevationGrid> {
  return decodeGrid(await promisify(inflateRaw)(data));
}

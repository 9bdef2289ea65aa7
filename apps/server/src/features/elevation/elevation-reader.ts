import {
  computeBounds,
  isInBounds,
  METERS_PER_DEGREE,
  type Bounds,
  type LatLon,
} from '@hiking/domain/geo';
import {
  copyGridOverlap,
  createAlignedGrid,
  sampleElevation,
  type ElevationGrid,
} from '@hiking/terrain/grid';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/database';
import { decodeChunk, listChunks, RESOLUTIONS, type Chunk, type ElevationCell } from './chunks';
import { findChunkData, listCellsInBounds } from './repository';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;

export interface ElevationReader {
  /** Samples the finest data at each position. An element is null where there is no data. */
  sampleElevations(positions: readonly LatLon[]): Promise<(number | null)[]>;
  /**
   * Returns the finest grid that covers `bounds` with rows at least `minSpacingM` apart, or null
   * when there is no data. Its samples lie on a global lattice, so overlapping grids agree.
   */
  loadGrid(bounds: Bounds, minSpacingM: number): Promise<ElevationGrid | null>;
}

function selectResolution(cells: ElevationCell[], minSpacingM: number): number {
  const finestStored = Math.max(...cells.map((cell) => cell.resolution));
  const maxResolution = Math.min(finestStored, METERS_PER_DEGREE / minSpacingM);
  return RESOLUTIONS.find((level) => level <= maxResolution) ?? Math.min(...RESOLUTIONS);
}

/** `database` may be the transaction of a running import. */
export function createElevationReader(database: Database): ElevationReader {
  const chunkCache = new LRUCache<string, ElevationGrid, Chunk>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (grid) => grid.elevations.byteLength,
    // Without this, a chunk that is evicted while it loads rejects its callers.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleGrid, { context: chunk }) {
      const data = await findChunkData(database, chunk);
      return data && decodeChunk(data);
    },
  });

  function loadChunk(chunk: Chunk): Promise<ElevationGrid | undefined> {
    const key = `${chunk.cellId}/${chunk.resolution}/${chunk.chunkIndex}`;
    return chunkCache.fetch(key, { context: chunk });
  }

  async function loadChunkAt(cells: ElevationCell[], { lat, lon }: LatLon) {
    const cell = cells.find(
      ({ south, west }) => south === Math.floor(lat) && west === Math.floor(lon),
    );
    if (cell === undefined) return undefined;
    const pointBounds = { west: lon, south: lat, east: lon, north: lat };
    return loadChunk(listChunks(cell, cell.resolution, pointBounds)[0]!);
  }

  return {
    async sampleElevations(positions) {
      const bounds = computeBounds(positions);
      if (bounds === null) return [];
      const cells = await listCellsInBounds(database, bounds);

      const elevations: (number | null)[] = [];
      let grid: ElevationGrid | undefined;
      for (const position of positions) {
        if (!grid || !isInBounds(position, grid.bounds)) grid = await loadChunkAt(cells, position);
        elevations.push(grid ? sampleElevation(grid, position) : null);
      }
      return elevations;
    },

    async loadGrid(bounds, minSpacingM) {
      const cells = await listCellsInBounds(database, bounds);
      if (cells.length === 0) return null;

      const resolution = selectResolution(cells, minSpacingM);
      const grid = createAlignedGrid(bounds, resolution);
      const chunks = cells.flatMap((cell) =>
        listChunks(cell, Math.min(resolution, cell.resolution), bounds),
      );
      for (const chunkGrid of await Promise.all(chunks.map(loadChunk))) {
        if (chunkGrid) copyGridOverlap(chunkGrid, grid);
      }
      return grid;
    },
  };
}

import type { Generated } from 'kysely';

/** One imported .hgt file: a 1° square. */
export interface ElevationCellTable {
  /** A changed file gets a new id, so the chunks of one id never change. */
  id: Generated<number>;
  south: number;
  west: number;
  /** Sample intervals per degree in the source file. */
  resolution: number;
  checksum: string;
}

/** A square part of a cell at one level of its pyramid. */
export interface ElevationChunkTable {
  cellId: number;
  resolution: number;
  chunkIndex: number;
  data: Buffer;
}

export interface ElevationTables {
  elevationCells: ElevationCellTable;
  elevationChunks: ElevationChunkTable;
}

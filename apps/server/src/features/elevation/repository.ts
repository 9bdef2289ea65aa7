import type { Bounds } from '@hiking/domain/geo';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/database';
import type { Chunk, ElevationCell } from './chunks';
import type { ElevationCellTable, ElevationChunkTable } from './tables';

export function listAllCells(database: Database): Promise<ElevationCell[]> {
  return database.selectFrom('elevationCells').selectAll().execute();
}

export function listCellsInBounds(database: Database, bounds: Bounds): Promise<ElevationCell[]> {
  return database
    .selectFrom('elevationCells')
    .selectAll()
    .where((eb) => eb.between('south', Math.floor(bounds.south), Math.floor(bounds.north)))
    .where((eb) => eb.between('west', Math.floor(bounds.west), Math.floor(bounds.east)))
    .orderBy('id')
    .execute();
}

export function insertCell(
  database: Database,
  cell: Insertable<ElevationCellTable>,
): Promise<ElevationCell> {
  return database
    .insertInto('elevationCells')
    .values(cell)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteCell(database: Database, cellId: number): Promise<void> {
  await database.deleteFrom('elevationCells').where('id', '=', cellId).execute();
}

export async function insertChunks(database: Database, rows: ElevationChunkTable[]): Promise<void> {
  await database.insertInto('elevationChunks').values(rows).execute();
}

export async function findChunkData(database: Database, chunk: Chunk): Promise<Buffer | undefined> {
  const row = await database
    .selectFrom('elevationChunks')
    .select('data')
    .where('cellId', '=', chunk.cellId)
    .where('resolution', '=', chunk.resolution)
    .where('chunkIndex', '=', chunk.chunkIndex)
    .executeTakeFirst();
  return row?.data;
}

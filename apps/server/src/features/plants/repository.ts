import type { PlantEdits } from '@hiking/domain/plant';
import { sql } from 'kysely';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';
import type { PlantKey, PlantState, StoredPlant } from './tables';

export function listPlants(
  database: Database,
  userId: string,
  plantIds: string[],
): Promise<StoredPlant[]> {
  return database
    .selectFrom('plants')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', sql<string>`any(${plantIds})`)
    .execute();
}

export async function getPlantState(
  database: Database,
  { userId, plantId }: PlantKey,
): Promise<PlantState> {
  const row = await database
    .selectFrom('plantChanges')
    .leftJoin('plants', (join) =>
      join.onRef('plants.id', '=', 'plantId').on('plants.userId', '=', userId),
    )
    .select('plants.id')
    .where('plantChanges.userId', '=', userId)
    .where('plantId', '=', plantId)
    .executeTakeFirst();
  if (row === undefined) return 'absent';
  return row.id === null ? 'deleted' : 'stored';
}

export async function insertPlant(database: Database, plant: StoredPlant): Promise<void> {
  await database
    .insertInto('plants')
    .values({ ...plant, createdAt: toTimestamp(plant.createdAt) })
    .execute();
}

export async function updatePlant(
  database: Database,
  plantId: string,
  edits: Partial<PlantEdits>,
): Promise<void> {
  await database.updateTable('plants').set(edits).where('id', '=', plantId).execute();
}

export async function upsertChange(
  database: Database,
  key: PlantKey,
  changeNumber: number,
): Promise<void> {
  await database
    .insertInto('plantChanges')
    .values({ ...key, changeNumber })
    .onConflict((conflict) => conflict.columns(['userId', 'plantId']).doUpdateSet({ changeNumber }))
    .execute();
}

export function listChanges(database: Database, userId: string, cursor: number, limit: number) {
  return database
    .selectFrom('plantChanges')
    .select(['plantId', 'changeNumber'])
    .where('userId', '=', userId)
    .where('changeNumber', '>', cursor)
    .orderBy('changeNumber')
    .limit(limit)
    .execute();
}

import { sql } from 'kysely';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';
import type { StoredPhoto } from './tables';

export function findPhoto(database: Database, photoId: string): Promise<StoredPhoto | undefined> {
  return database.selectFrom('photos').selectAll().where('id', '=', photoId).executeTakeFirst();
}

export async function listPhotos(
  database: Database,
  photoIds: readonly string[],
): Promise<StoredPhoto[]> {
  if (photoIds.length === 0) return [];
  return database
    .selectFrom('photos')
    .selectAll()
    .where('id', '=', sql<string>`any(${photoIds})`)
    .execute();
}

/** Returns false when `photo.id` exists. */
export async function insertPhoto(database: Database, photo: StoredPhoto, nowMs: number) {
  const row = await database
    .insertInto('photos')
    .values({ ...photo, createdAt: toTimestamp(nowMs) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns false unless `photoId` exists and belongs to `userId`. */
export async function markPhotoAttached(database: Database, userId: string, photoId: string) {
  const { numUpdatedRows } = await database
    .updateTable('photos')
    .set({ isAttached: true })
    .where('id', '=', photoId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export function lockUnattachedPhotos(
  transaction: Database,
  createdBeforeMs: number,
): Promise<StoredPhoto[]> {
  return transaction
    .selectFrom('photos')
    .selectAll()
    .where('isAttached', '=', false)
    .where('createdAt', '<', toTimestamp(createdBeforeMs))
    .forUpdate()
    .execute();
}

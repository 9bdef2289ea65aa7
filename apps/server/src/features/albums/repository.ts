import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';

export interface AlbumEntryKey {
  threadId: string;
  photoId: string;
  userId: string;
}

/** Returns the entries that match every field of `filter`, newest first. */
export function listEntries(
  database: Database,
  filter: Partial<AlbumEntryKey> | { threadId: null },
) {
  return database
    .selectFrom('albumPhotos')
    .innerJoin('photos', 'photos.id', 'photoId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['threadId', 'photoId', 'userId', 'displayName', 'addedAt'])
    .where(({ and }) => and(filter))
    .orderBy('sequenceNumber', 'desc')
    .execute();
}

/** Returns false when an album has the photo. */
export async function insertEntry(
  database: Database,
  { threadId, photoId }: AlbumEntryKey,
  nowMs: number,
): Promise<boolean> {
  const row = await database
    .insertInto('albumPhotos')
    .values({ threadId, photoId, addedAt: toTimestamp(nowMs) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('photoId')
    .executeTakeFirst();
  return row !== undefined;
}

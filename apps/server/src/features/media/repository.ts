import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';
import type { Media } from './tables';

export function findMedia(database: Database, mediaId: string): Promise<Media | undefined> {
  return database.selectFrom('media').selectAll().where('id', '=', mediaId).executeTakeFirst();
}

export async function getTotalByteCount(database: Database, userId: string): Promise<number> {
  const { byteCount } = await database
    .selectFrom('media')
    .select(({ fn }) => fn.sum<number | null>('byteCount').as('byteCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return byteCount ?? 0;
}

/** Returns false when `media.id` exists. */
export async function insertMedia(database: Database, media: Media, nowMs: number) {
  const row = await database
    .insertInto('media')
    .values({ ...media, createdAt: toTimestamp(nowMs) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteMedia(database: Database, userId: string, mediaId: string) {
  await database
    .deleteFrom('media')
    .where('id', '=', mediaId)
    .where('userId', '=', userId)
    .execute();
}

import { sql } from 'kysely';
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

/** Returns the SQL names of the columns that refer to a file. */
async function listReferringColumns(database: Database) {
  const { rows } = await sql<{ tableName: string; columnName: string }>`
    select relname as table_name, attname as column_name
    from pg_constraint
    join pg_class on pg_class.oid = conrelid
    join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'media'::regclass
  `.execute(database);
  return rows;
}

/** Deletes at most `maxCount` rows that nothing refers to, and returns them. */
export async function deleteUnreferencedMedia(
  database: Database,
  createdBeforeMs: number,
  maxCount: number,
): Promise<Media[]> {
  const conditions = (await listReferringColumns(database)).map(
    ({ tableName, columnName }) => sql<boolean>`not exists (
      select from ${sql.table(tableName)} where ${sql.id(tableName, columnName)} = media.id
    )`,
  );
  const mediaIds = database
    .selectFrom('media')
    .select('id')
    .where('createdAt', '<', toTimestamp(createdBeforeMs))
    .where((expression) => expression.and(conditions))
    .limit(maxCount)
    .forUpdate()
    .skipLocked();
  return database.deleteFrom('media').where('id', 'in', mediaIds).returningAll().execute();
}

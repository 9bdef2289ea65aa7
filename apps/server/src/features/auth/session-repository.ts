import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';

/** Returns the session id. */
export async function insertSession(
  database: Database,
  { userId, createdAt, expiresAt }: { userId: string; createdAt: number; expiresAt: number },
): Promise<string> {
  const { id } = await database
    .insertInto('sessions')
    .values({ userId, createdAt: toTimestamp(createdAt), expiresAt: toTimestamp(expiresAt) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function hasSession(database: Database, sessionId: string): Promise<boolean> {
  const row = await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteExpiredSessions(database: Database, nowMs: number): Promise<void> {
  await database.deleteFrom('sessions').where('expiresAt', '<=', toTimestamp(nowMs)).execute();
}

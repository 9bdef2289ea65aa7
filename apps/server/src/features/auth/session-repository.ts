import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';
import type { SessionIdentity } from '../../http/authentication';

interface NewSession {
  userId: string;
  deviceName: string;
  createdAt: number;
  expiresAt: number;
}

/** Returns the session id. */
export async function insertSession(
  database: Database,
  { createdAt, expiresAt, ...session }: NewSession,
): Promise<string> {
  const { id } = await database
    .insertInto('sessions')
    .values({ ...session, createdAt: toTimestamp(createdAt), expiresAt: toTimestamp(expiresAt) })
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

/** Returns the session `sessionId` first, then the most recently renewed. */
export function listSessions(
  database: Database,
  { userId, sessionId }: SessionIdentity,
  nowMs: number,
) {
  return database
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'expiresAt'])
    .where('userId', '=', userId)
    .where('expiresAt', '>', toTimestamp(nowMs))
    .orderBy((expression) => expression('id', '=', sessionId), 'desc')
    .orderBy('expiresAt', 'desc')
    .execute();
}

export async function setSessionExpiry(
  database: Database,
  sessionId: string,
  expiresAt: number,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ expiresAt: toTimestamp(expiresAt) })
    .where('id', '=', sessionId)
    .execute();
}

/** Returns false when `userId` has no such session. */
export async function deleteSession(
  database: Database,
  { userId, sessionId }: SessionIdentity,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteExpiredSessions(database: Database, nowMs: number): Promise<void> {
  await database.deleteFrom('sessions').where('expiresAt', '<=', toTimestamp(nowMs)).execute();
}

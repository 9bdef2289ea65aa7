import type { PushToken } from '@hiking/api/push';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { PushContent } from './push-sender';

/** A token identifies a phone, so it moves from any earlier session to `sessionId`. */
export function replaceToken(
  database: Database,
  sessionId: string,
  pushToken: PushToken,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext(${pushToken.token}))`.execute(transaction);
    // A sign-out can delete the session after the request was authenticated.
    const session = await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forKeyShare()
      .executeTakeFirst();
    if (session === undefined) return;
    await deleteToken(transaction, pushToken.token);
    await transaction
      .insertInto('pushTokens')
      .values({ sessionId, ...pushToken })
      .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(pushToken))
      .execute();
  });
}

export async function deleteToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('token', '=', token).execute();
}

/**
 * Returns each session of `userIds` that has a token, with its user's settings. The lock keeps a
 * concurrent sign-out from failing the transaction that inserts a push for that session.
 */
export function listRecipients(database: Database, userIds: readonly string[]) {
  return database
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['pushTokens.sessionId', 'users.lang', 'users.units', 'users.timeZone'])
    .where('users.id', 'in', userIds)
    .forKeyShare('sessions')
    .execute();
}

export async function insertPendingPushes(
  database: Database,
  pushes: { sessionId: string; content: PushContent }[],
): Promise<string[]> {
  const rows = await database
    .insertInto('pendingPushes')
    .values(pushes.map((push) => ({ ...push, content: JSON.stringify(push.content) })))
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** `provider` and `token` are null when the token was deleted or moved to another session. */
export function recordAttempts(database: Database, pushIds: string[]) {
  return database
    .with('attempts', (query) =>
      query
        .updateTable('pendingPushes')
        .set((builder) => ({
          attemptCount: builder('attemptCount', '+', 1),
          updatedAt: sql`now()`,
        }))
        .where('id', 'in', pushIds)
        .returningAll(),
    )
    .selectFrom('attempts')
    .leftJoin('pushTokens', 'pushTokens.sessionId', 'attempts.sessionId')
    .select(['id', 'content', 'attemptCount', 'provider', 'token'])
    .execute();
}

export async function deletePendingPushes(database: Database, pushIds: string[]): Promise<void> {
  if (pushIds.length === 0) return;
  await database.deleteFrom('pendingPushes').where('id', 'in', pushIds).execute();
}

export async function deleteReplacedPushes(
  database: Database,
  sessionIds: string[],
  collapseKey: string,
): Promise<void> {
  await database
    .deleteFrom('pendingPushes')
    .where('sessionId', 'in', sessionIds)
    .where(sql`content ->> 'collapseKey'`, '=', collapseKey)
    .execute();
}

/** Uses the time of the database, as job scheduling does. */
export async function deleteIdlePushes(database: Database, minIdleSec: number): Promise<void> {
  await database
    .deleteFrom('pendingPushes')
    .where('updatedAt', '<', sql<number>`now() - ${minIdleSec} * interval '1 second'`)
    .execute();
}

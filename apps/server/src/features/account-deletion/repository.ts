import { sql } from 'kysely';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';

function hashUserId(userId: string) {
  return sql<Buffer>`sha256(uuid_send(${userId}::uuid))`;
}

export async function insertDeletionRecord(database: Database, userId: string): Promise<void> {
  await database
    .insertInto('deletedAccounts')
    .values({ userIdHash: hashUserId(userId) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function hasDeletionRecord(database: Database, userId: string): Promise<boolean> {
  const row = await database
    .selectFrom('deletedAccounts')
    .select('userIdHash')
    .where('userIdHash', '=', hashUserId(userId))
    .executeTakeFirst();
  return row !== undefined;
}

/** Ends all access to the account, and frees its e-mail address and purchases for a new account. */
export async function deactivateUser(
  transaction: Database,
  userId: string,
  nowMs: number,
): Promise<void> {
  const email = transaction.selectFrom('users').select('email').where('id', '=', userId);
  await transaction.deleteFrom('signInCodes').where('email', 'in', email).execute();
  for (const table of ['sessions', 'passkeys', 'purchases'] as const) {
    await transaction.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await transaction
    .updateTable('users')
    // The id is unique and is not a valid address, so no sign-in can find the row.
    .set({ email: userId, isRankingVisible: false, deletionRequestedAt: toTimestamp(nowMs) })
    .where('id', '=', userId)
    .execute();
}

export async function listDeactivatedUserIds(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', 'is not', null)
    .execute();
  return rows.map(({ id }) => id);
}

export function listOneRecordPerTrail(database: Database, userId: string) {
  return database
    .selectFrom('records')
    .selectAll()
    .distinctOn('trailId')
    .where('userId', '=', userId)
    .where('trailId', 'is not', null)
    .execute();
}

/** The foreign keys to `users` delete or clear every row that refers to `userId`. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}

import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';

/** Replaces any earlier code of `email`. */
export async function upsertCode(
  database: Database,
  email: string,
  codeHash: Buffer,
  expiresAt: number,
): Promise<void> {
  const values = { codeHash, attemptCount: 0, expiresAt: toTimestamp(expiresAt) };
  await database
    .insertInto('signInCodes')
    .values({ email, ...values })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(values))
    .execute();
}

/** Returns the new attempt count, or undefined when `email` has no unexpired code. */
export async function incrementAttemptCount(
  database: Database,
  email: string,
  nowMs: number,
): Promise<number | undefined> {
  const row = await database
    .updateTable('signInCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('expiresAt', '>', toTimestamp(nowMs))
    .returning('attemptCount')
    .executeTakeFirst();
  return row?.attemptCount;
}

/** Returns true for the one caller that deleted the code. */
export async function deleteMatchingCode(
  database: Database,
  email: string,
  codeHash: Buffer,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteExpiredCodes(database: Database, nowMs: number): Promise<void> {
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', toTimestamp(nowMs)).execute();
}

import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';
import type { NewPasskey } from './tables';

/** Returns the challenge id. */
export async function insertChallenge(
  database: Database,
  values: { userId: string | null; challenge: string; expiresAt: number },
): Promise<string> {
  const { id } = await database
    .insertInto('passkeyChallenges')
    .values({ ...values, expiresAt: toTimestamp(values.expiresAt) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Returns the row to the one caller that deleted it. */
export function deleteChallenge(database: Database, challengeId: string) {
  return database
    .deleteFrom('passkeyChallenges')
    .where('id', '=', challengeId)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteExpiredChallenges(database: Database, nowMs: number): Promise<void> {
  await database
    .deleteFrom('passkeyChallenges')
    .where('expiresAt', '<=', toTimestamp(nowMs))
    .execute();
}

export function listPasskeys(database: Database, userId: string) {
  return database
    .selectFrom('passkeys')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
}

export function findPasskey(database: Database, credentialId: string) {
  return database
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', credentialId)
    .executeTakeFirst();
}

/** Returns false when `passkey.credentialId` is already registered. */
export async function insertPasskey(database: Database, passkey: NewPasskey): Promise<boolean> {
  const row = await database
    .insertInto('passkeys')
    .values({ ...passkey, createdAt: toTimestamp(passkey.createdAt) })
    .onConflict((conflict) => conflict.column('credentialId').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function recordPasskeyUse(
  database: Database,
  passkeyId: string,
  counter: number,
  nowMs: number,
): Promise<void> {
  await database
    .updateTable('passkeys')
    .set({ counter, lastUsedAt: toTimestamp(nowMs) })
    .where('id', '=', passkeyId)
    .execute();
}

/** Returns false when `userId` has no such passkey. */
export async function deletePasskey(
  database: Database,
  userId: string,
  passkeyId: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('passkeys')
    .where('id', '=', passkeyId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

import type { ProfileChanges, User, UserSettings } from '@hiking/api/users';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';

export function getUser(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** Returns the user with `email`. `settings` apply only when that user is created. */
export function findOrInsertUser(
  database: Database,
  email: string,
  settings: UserSettings,
  nowMs: number,
): Promise<User> {
  return (
    database
      .insertInto('users')
      .values({ email, ...settings, createdAt: toTimestamp(nowMs) })
      // Unlike doNothing, an update makes the statement return the existing row.
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}

export function updateUser(
  database: Database,
  userId: string,
  changes: ProfileChanges,
): Promise<User> {
  if (Object.keys(changes).length === 0) return getUser(database, userId);
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Blocks other callers for `userId` until `transaction` ends. Foreign key checks do not wait. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
}

/** Returns false from the moment that the deletion of `userId` is requested. */
export async function isActiveUser(database: Database, userId: string): Promise<boolean> {
  const row = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  return row !== undefined;
}

export async function findUserId(database: Database, email: string): Promise<string | undefined> {
  const row = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return row?.id;
}

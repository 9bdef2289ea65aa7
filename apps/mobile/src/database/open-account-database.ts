import { Database } from '@nozbe/watermelondb';
import type { DatabaseAdapterFactory } from '../platform/database-adapter';
import { AccountDatabase } from './account-database';
import { migrations, modelClasses, schema } from './schema';

/** Each account has its own database, so no query can return another account's rows. */
export function openAccountDatabase(
  userId: string,
  createDatabaseAdapter: DatabaseAdapterFactory,
): AccountDatabase {
  const adapter = createDatabaseAdapter({ databaseName: `account-${userId}`, schema, migrations });
  return new AccountDatabase(new Database({ adapter, modelClasses }));
}

import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { DatabaseAdapterFactory } from '../platform/database-adapter';

/** JSI mode needs the legacy bridge on iOS and lacks 16 KB page alignment on Android. */
export const createNativeDatabaseAdapter: DatabaseAdapterFactory = ({
  databaseName,
  schema,
  migrations,
}) => new SQLiteAdapter({ dbName: databaseName, schema, migrations, jsi: false });

import { join } from 'node:path';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import logger from '@nozbe/watermelondb/utils/common/logger';
import type { DatabaseAdapterFactory } from '../src/platform/database-adapter';
import { createTemporaryDirectory } from './temporary-directory';

/**
 * Opens `<directory>/<databaseName>.db` with better-sqlite3, under Jest or plain Node. Opening the
 * same name again reads the same file, as after an app restart.
 */
export function createSqliteAdapterFactory(
  directory = createTemporaryDirectory(),
): DatabaseAdapterFactory {
  logger.silence();
  return ({ databaseName, schema, migrations }) =>
    new SQLiteAdapter({ dbName: join(directory, `${databaseName}.db`), schema, migrations });
}

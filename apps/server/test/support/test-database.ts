import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { inject } from 'vitest';
import { getDatabaseName, replaceDatabaseName, runAdminQuery } from '../../dev/postgres-admin';
import { createDatabase } from '../../src/database/database';

/** Clones the migrated, empty template database. */
export async function createTestDatabase(poolSize = 5) {
  const templateUrl = inject('templateDatabaseUrl');
  const templateName = getDatabaseName(templateUrl);
  const name = `${templateName}_${randomBytes(6).toString('hex')}`;
  await runAdminQuery(
    templateUrl,
    sql`create database ${sql.id(name)} template ${sql.id(templateName)}`,
  );
  const databaseUrl = replaceDatabaseName(templateUrl, name);
  const database = createDatabase(databaseUrl, poolSize);

  return {
    database,
    databaseUrl,
    async close() {
      await database.destroy();
      await runAdminQuery(templateUrl, sql`drop database ${sql.id(name)} with (force)`);
    },
  };
}

import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import {
  createDatabaseIfMissing,
  replaceDatabaseName,
  runAdminQuery,
} from '../../dev/postgres-admin';
import { loadBaseConfig } from '../../src/config';
import { openDatabase } from '../../src/database/open-database';

/** Migrates a template database for this run. The teardown drops it and its remaining clones. */
export default async function createTemplateDatabase(project) {
  const templateName = `hiking_test_${randomBytes(6).toString('hex')}`;
  const templateUrl = replaceDatabaseName(loadBaseConfig().databaseUrl, templateName);

  async function dropDatabases() {
    const listQuery = sql`select datname from pg_database where starts_with(datname, ${templateName})`;
    for (const { datname } of await runAdminQuery(templateUrl, listQuery)) {
      await runAdminQuery(templateUrl, sql`drop database ${sql.id(datname)} with (force)`);
    }
  }

  await createDatabaseIfMissing(templateUrl);
  try {
    const database = await openDatabase(templateUrl);
    await database.destroy();
  } catch (error) {
    await dropDatabases();
    throw error;
  }
  project.provide('templateDatabaseUrl', templateUrl);
  return dropDatabases;
}

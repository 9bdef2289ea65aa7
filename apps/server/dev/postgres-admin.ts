import { sql, type RawBuilder } from 'kysely';
import { createDatabase } from '../src/database/database';
import { checkConnection } from '../src/database/open-database';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `query` in the `postgres` maintenance database of the server at `databaseUrl`. */
export async function runAdminQuery<Row>(
  databaseUrl: string,
  query: RawBuilder<Row>,
): Promise<Row[]> {
  const database = createDatabase(replaceDatabaseName(databaseUrl, 'postgres'), 1);
  try {
    await checkConnection(database, databaseUrl);
    const { rows } = await query.execute(database.withoutPlugins());
    return rows;
  } finally {
    await database.destroy();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rows = await runAdminQuery(
    databaseUrl,
    sql`select from pg_database where datname = ${name}`,
  );
  if (rows.length > 0) return;
  await runAdminQuery(
    databaseUrl,
    sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`,
  );
}

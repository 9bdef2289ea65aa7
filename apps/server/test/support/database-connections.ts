import { sql } from 'kysely';
import { expect } from 'vitest';
import { getDatabaseName, runAdminQuery } from '../../dev/postgres-admin';

/** Ends every connection to the database of `server`, as a restart of PostgreSQL does. */
export async function terminateConnections({ config: { databaseUrl } }) {
  const name = getDatabaseName(databaseUrl);
  await runAdminQuery(
    databaseUrl,
    sql`select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = ${name}`,
  );
}

export async function setConnectionsAllowed({ config: { databaseUrl } }, isAllowed) {
  const name = getDatabaseName(databaseUrl);
  await runAdminQuery(
    databaseUrl,
    sql`alter database ${sql.id(name)} allow_connections ${sql.lit(isAllowed)}`,
  );
}

/** Resolves when a query on `database` is waiting for a lock. */
export async function waitForBlockedQuery(database) {
  const query = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `;
  await expect.poll(async () => (await query.execute(database)).rows).not.toEqual([]);
}

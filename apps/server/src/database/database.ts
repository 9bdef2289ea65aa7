import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 10_000;

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(TIMESTAMPTZ, (text: string) => Number(parseTimestamp(text)));
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(DATE, String);
  return parsers;
}

export function createPool(databaseUrl: string, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...options,
  });
  // A lost connection emits 'error', which ends the process unless it has a listener. The pool
  // replaces the connection, and a query that was using it rejects with the same error.
  const ignoreConnectionError = () => {};
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}

/** Reads timestamptz as Unix milliseconds, bigint as number and date as YYYY-MM-DD. */
export function createDatabase(databaseUrl: string, poolSize?: number): Database {
  const pool = createPool(databaseUrl, { max: poolSize, types: createTypeParsers() });
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Rejects when PostgreSQL is unreachable. */
export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}

/** Runs `readRows` in a transaction whose queries all see the same committed state. */
export function readSnapshot<Result>(
  database: Database,
  readRows: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().setIsolationLevel('repeatable read').execute(readRows);
}

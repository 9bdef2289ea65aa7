import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import { UsageError } from '../usage-error';
import { createDatabase, pingDatabase, type Database } from './database';
import { MIGRATIONS } from './migration-list';

const DATABASE_URL_EXAMPLE = 'DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE';
const UNKNOWN_DATABASE_CODE = '3D000';

function getConnectionAdvice(errorCode: string | undefined): string {
  if (errorCode === 'ECONNREFUSED') return `Start PostgreSQL, or set ${DATABASE_URL_EXAMPLE}`;
  if (errorCode === UNKNOWN_DATABASE_CODE) return `Run createdb, or set ${DATABASE_URL_EXAMPLE}`;
  return `Check the user, password and host, and set ${DATABASE_URL_EXAMPLE}`;
}

/** Throws a UsageError that says what to set when PostgreSQL refuses the connection. */
export async function checkConnection(database: Database, databaseUrl: string): Promise<void> {
  try {
    await pingDatabase(database);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new UsageError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}: ${message || code}\n` +
        `${getConnectionAdvice(code)} in .env.`,
      { cause },
    );
  }
}

async function migrateDatabase(database: Database, databaseUrl: string): Promise<void> {
  await runMigrations({ connectionString: databaseUrl });
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (error !== undefined) throw error;
}

/** Connects and applies the pending migrations. Release the result with `destroy()`. */
export async function openDatabase(databaseUrl: string, poolSize?: number): Promise<Database> {
  const database = createDatabase(databaseUrl, poolSize);
  await checkConnection(database, databaseUrl);
  await migrateDatabase(database, databaseUrl);
  return database;
}

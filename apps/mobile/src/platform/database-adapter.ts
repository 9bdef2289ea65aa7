import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

interface DatabaseAdapterOptions {
  databaseName: string;
  schema: AppSchema;
  migrations: SchemaMigrations;
}

export type DatabaseAdapterFactory = (options: DatabaseAdapterOptions) => DatabaseAdapter;

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table forecast_cache (
      key text primary key,
      forecast jsonb,
      series jsonb,
      last_modified text,
      expires_at timestamptz not null
    )
  `.execute(database);
}

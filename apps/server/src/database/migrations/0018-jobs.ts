import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table job_heartbeats (
      runner_id text primary key,
      recorded_at timestamptz not null
    )
  `.execute(database);
}

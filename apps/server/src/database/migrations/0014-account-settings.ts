import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add is_ranking_visible boolean not null default false,
      add deletion_requested_at timestamptz;
    create index on users (deletion_requested_at) where deletion_requested_at is not null;

    alter table sessions add device_name text not null default '';
  `.execute(database);
}

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table media (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      content_type text not null,
      byte_count integer not null,
      created_at timestamptz not null
    );
    create index on media (user_id) include (byte_count);
  `.execute(database);
}

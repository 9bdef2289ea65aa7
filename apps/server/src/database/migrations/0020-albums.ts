import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table album_photos (
      photo_id uuid primary key references photos on delete cascade,
      thread_id uuid references threads on delete set null,
      added_at timestamptz not null,
      sequence_number bigint generated always as identity
    );
    create index on album_photos (thread_id, sequence_number);
  `.execute(database);
}

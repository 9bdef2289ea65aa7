import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // record_id has no foreign key: a cascade would remove the row before its photo is deleted.
  await sql`
    create table gallery_photos (
      id uuid primary key references photos on delete cascade,
      user_id uuid not null references users on delete cascade,
      record_id uuid,
      created_at timestamptz not null
    );
    create index on gallery_photos (user_id);
  `.execute(database);
}

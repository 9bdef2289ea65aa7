import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table record_videos (
      -- The track's media row outlives the record, so a record listener still finds this row.
      record_id uuid primary key references media on delete cascade,
      user_id uuid not null references users on delete cascade,
      video_state text not null,
      failure text,
      requested_at timestamptz not null,
      attempt_count integer not null,
      claim_id uuid unique,
      video_id uuid references media on delete cascade,
      poster_id uuid references media on delete cascade,
      content_hash text
    );
    create index on record_videos (user_id);
    create index on record_videos (video_id);
    create index on record_videos (poster_id);
    create index on record_videos (requested_at) where video_state = 'queued';
  `.execute(database);
}

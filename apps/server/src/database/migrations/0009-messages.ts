import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table photos (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      original_media_id uuid not null unique references media on delete cascade,
      thumbnail_media_id uuid not null unique references media on delete cascade,
      width_px integer not null,
      height_px integer not null,
      is_attached boolean not null default false,
      created_at timestamptz not null
    );
    create index on photos (user_id);
    create index on photos (created_at) where not is_attached;

    create table threads (
      id uuid primary key,
      kind text not null,
      last_sequence_number integer not null default 0,
      revision integer not null default 0
    );

    create table messages (
      id uuid primary key default gen_random_uuid(),
      thread_id uuid not null references threads on delete cascade,
      user_id uuid references users on delete set null,
      text text not null,
      photo_id uuid references photos on delete set null,
      system_event text,
      is_deleted boolean not null default false,
      sequence_number integer not null,
      revision integer not null,
      t timestamptz not null,
      unique (thread_id, sequence_number)
    );
    create index on messages (thread_id, revision);
    create index on messages (user_id);
    create index on messages (photo_id) where photo_id is not null;

    create table read_markers (
      thread_id uuid not null references threads on delete cascade,
      user_id uuid not null references users on delete cascade,
      sequence_number integer not null,
      primary key (thread_id, user_id)
    );
    create index on read_markers (user_id);

    create table content_authors (
      user_id uuid primary key references users on delete cascade,
      terms_accepted_at timestamptz not null,
      is_suspended boolean not null default false
    );

    create table user_blocks (
      user_id uuid not null references users on delete cascade,
      blocked_user_id uuid not null references users on delete cascade,
      primary key (user_id, blocked_user_id)
    );
    create index on user_blocks (blocked_user_id);

    create table reports (
      id uuid primary key default gen_random_uuid(),
      reporter_id uuid references users on delete set null,
      author_id uuid not null references users on delete cascade,
      content_type text not null,
      content_id uuid not null,
      reason text not null,
      text text not null,
      photo_id uuid references photos on delete set null,
      created_at timestamptz not null,
      unique (content_type, content_id, reporter_id)
    );
    create index on reports (reporter_id);
    create index on reports (author_id);
    create index on reports (photo_id) where photo_id is not null;
  `.execute(database);
}

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table record_cursors (
      user_id uuid primary key references users on delete cascade,
      change_number bigint not null
    );

    create table records (
      id uuid primary key references media on delete cascade,
      user_id uuid not null references users on delete cascade,
      change_number bigint not null,
      state text not null,
      source text not null,
      trail_id text,
      title text not null,
      on_foot_ranges jsonb not null,
      started_at timestamptz,
      ended_at timestamptz,
      time_zone text not null,
      start_date date,
      distance_m double precision not null,
      excluded_distance_m double precision not null,
      duration_sec double precision not null,
      moving_sec double precision not null,
      elev_gain_m double precision not null,
      elev_loss_m double precision not null,
      max_alt_m double precision,
      summit_ids text[] not null,
      ranked_distance_m double precision not null,
      ranked_elev_gain_m double precision not null,
      ranked_summit_ids text[] not null,
      point_count integer not null,
      outline integer[] not null,
      track_hash text not null,
      rule_version integer not null,
      created_at timestamptz not null
    );
    create index on records (user_id, change_number);
    create index on records (user_id, track_hash);
    create index on records (trail_id) where trail_id is not null;
    create index on records (rule_version);

    create table record_tombstones (
      user_id uuid not null references users on delete cascade,
      record_id uuid not null,
      change_number bigint not null,
      primary key (user_id, record_id)
    );
    create index on record_tombstones (user_id, change_number);
  `.execute(database);
}

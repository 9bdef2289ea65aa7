import { sql, type Kysely } from 'kysely';

const missionTables = sql`
  create table mission_hikes (
    user_id uuid not null references users on delete cascade,
    record_id uuid not null,
    change_number bigint not null,
    version text not null,
    on_foot_ranges jsonb not null,
    received_at timestamptz not null,
    hike_json text,
    primary key (user_id, record_id)
  );

  create table mission_progress (
    user_id uuid not null references users on delete cascade,
    mission_id text not null,
    value double precision not null,
    badge_at timestamptz,
    record_id uuid,
    is_badge_permanent boolean not null,
    primary key (user_id, mission_id)
  );

  create table mission_summaries (
    user_id uuid primary key references users on delete cascade,
    change_number bigint,
    version text not null,
    details json not null
  );
`;

const rankingTables = sql`
  create table ranking_scores (
    user_id uuid not null references users on delete cascade,
    period_key text not null,
    metric text not null,
    score integer not null check (score > 0),
    is_visible boolean not null,
    primary key (user_id, period_key, metric)
  );
  create index on ranking_scores (period_key, metric, score desc, user_id) where is_visible;

  create table ranking_counts (
    period_key text not null,
    metric text not null,
    bit_shift integer not null,
    bucket integer not null,
    hiker_count integer not null,
    primary key (period_key, metric, bit_shift, bucket)
  );
`;

// Triggers keep the counts exact whatever changes a score, including a cascading deletion.
const rankingTriggers = sql`
  create function add_ranking_count(entry ranking_scores, delta integer) returns void as $$
    insert into ranking_counts
      select entry.period_key, entry.metric, shift, entry.score >> shift, delta
      from generate_series(0, 24, 8) as shift
      on conflict (period_key, metric, bit_shift, bucket)
      do update set hiker_count = ranking_counts.hiker_count + delta;
    delete from ranking_counts
      where period_key = entry.period_key and metric = entry.metric and hiker_count = 0
        and bit_shift = 0 and bucket = entry.score;
  $$ language sql;

  create function update_ranking_counts() returns trigger as $$
  begin
    -- Hikers share buckets, so concurrent writers could deadlock. The trigger is deferred, which
    -- limits this lock to the commit.
    if old.is_visible or new.is_visible then
      perform pg_advisory_xact_lock(hashtext('rankingCounts'));
    end if;
    if old.is_visible then perform add_ranking_count(old, -1); end if;
    if new.is_visible then perform add_ranking_count(new, 1); end if;
    return null;
  end;
  $$ language plpgsql;

  create constraint trigger update_ranking_counts
    after insert or update or delete on ranking_scores deferrable initially deferred
    for each row execute function update_ranking_counts();

  create function copy_ranking_visibility() returns trigger as $$
  begin
    update ranking_scores set is_visible = new.is_ranking_visible where user_id = new.id;
    return null;
  end;
  $$ language plpgsql;

  create trigger copy_ranking_visibility after update of is_ranking_visible on users
    for each row when (old.is_ranking_visible <> new.is_ranking_visible)
    execute function copy_ranking_visibility();
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const statements of [missionTables, rankingTables, rankingTriggers]) {
    await statements.execute(database);
  }
}

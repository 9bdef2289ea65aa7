import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table usage_counters (
      user_id uuid not null references users on delete cascade,
      feature text not null check (feature in ('plant', 'preview3d')),
      period_start date not null,
      resets_at timestamptz not null,
      count integer not null,
      primary key (user_id, feature)
    );

    create table quota_uses (
      user_id uuid not null references users on delete cascade,
      feature text not null,
      use_id uuid not null,
      created_at timestamptz not null,
      primary key (user_id, feature, use_id)
    );
    create index on quota_uses (created_at);

    create table quota_reservations (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      feature text not null,
      use_id uuid not null,
      expires_at timestamptz not null
    );
    create index on quota_reservations (user_id);
  `.execute(database);
}

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);
    create index on sessions (expires_at);

    create table sign_in_codes (
      email text primary key,
      code_hash bytea not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table attempt_counters (
      key text primary key,
      attempt_count integer not null,
      expires_at timestamptz not null
    );
  `.execute(database);
}

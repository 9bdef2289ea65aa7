import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      display_name text not null default '',
      lang text not null check (lang in ('ko', 'en', 'ja')),
      units text not null check (units in ('metric', 'imperial')),
      time_zone text not null,
      is_premium boolean not null default false,
      premium_until timestamptz,
      ar_tries_used integer not null default 0,
      created_at timestamptz not null
    )
  `.execute(database);
}

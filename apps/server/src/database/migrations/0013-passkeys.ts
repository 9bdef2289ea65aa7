import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table passkeys (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      credential_id text not null unique,
      public_key bytea not null,
      counter bigint not null,
      device_name text not null,
      created_at timestamptz not null,
      last_used_at timestamptz
    );
    create index on passkeys (user_id);

    create table passkey_challenges (
      id uuid primary key default gen_random_uuid(),
      user_id uuid references users on delete cascade,
      challenge text not null,
      expires_at timestamptz not null
    );
    create index on passkey_challenges (user_id);
  `.execute(database);
}

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table purchases (
      store text not null check (store in ('apple', 'google')),
      purchase_id text not null,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null,
      is_auto_renewing boolean not null,
      checked_at timestamptz not null,
      primary key (store, purchase_id)
    );
    create index on purchases (user_id);
    create index on purchases (expires_at);
    alter table users add first_test_purchase_at timestamptz;
    create index on users (premium_until) where is_premium;
  `.execute(database);
}

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table plants (
      id uuid primary key references photos on delete cascade,
      user_id uuid not null references users on delete cascade,
      record_id uuid,
      taxon_rank text not null,
      species text not null,
      label_name text,
      confidence double precision not null,
      runner_up_genera text[] not null,
      is_sample boolean not null,
      features text not null,
      toxicity text not null,
      custom_name text not null,
      note text not null,
      created_at timestamptz not null
    );
    create index on plants (user_id);

    create table plant_changes (
      user_id uuid not null references users on delete cascade,
      plant_id uuid not null,
      change_number bigint not null,
      primary key (user_id, plant_id)
    );
    create index on plant_changes (user_id, change_number);
  `.execute(database);
}

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table crews (
      id uuid primary key,
      name text not null,
      pin text not null,
      owner_id uuid references users on delete set null,
      active boolean not null default true,
      expires_at timestamptz not null,
      created_at timestamptz not null,
      changed_at timestamptz not null
    );
    create unique index on crews (pin) where active;
    create index on crews (owner_id);

    create table crew_members (
      crew_id uuid not null references crews on delete cascade,
      user_id uuid not null references users on delete cascade,
      is_crew_active boolean not null default true,
      sequence_number bigint generated always as identity,
      primary key (crew_id, user_id)
    );
    create unique index on crew_members (user_id) where is_crew_active;
    create index on crew_members (user_id);

    create table crew_invitations (
      crew_id uuid not null references crews on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (crew_id, user_id)
    );
    create index on crew_invitations (user_id);

    create table crew_routes (
      crew_id uuid primary key references crews on delete cascade,
      version bigint generated always as identity,
      name text not null,
      names jsonb not null,
      distance_m double precision not null,
      outline integer[] not null,
      polyline jsonb not null
    );

    create table crew_positions (
      crew_id uuid not null,
      user_id uuid not null references users on delete cascade,
      lat double precision not null,
      lon double precision not null,
      acc_m double precision not null,
      t timestamptz not null,
      battery_percent smallint,
      progress jsonb,
      transaction_id xid8 not null default pg_current_xact_id(),
      primary key (crew_id, user_id),
      foreign key (crew_id, user_id) references crew_members on delete cascade
    );
    create index on crew_positions (user_id);

    create table alerts (
      id uuid primary key,
      crew_id uuid not null,
      from_user_id uuid not null references users on delete cascade,
      type text not null check (type in ('sos', 'position')),
      lat double precision,
      lon double precision,
      acc_m double precision,
      fixed_at timestamptz,
      t timestamptz not null,
      sequence_number bigint generated always as identity,
      withdrawn_at timestamptz,
      foreign key (crew_id, from_user_id) references crew_members on delete cascade
    );
    create index on alerts (crew_id, from_user_id);
    create index on alerts (from_user_id);

    create table alert_receipts (
      alert_id uuid not null references alerts on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (alert_id, user_id)
    );
    create index on alert_receipts (user_id);

    create table shared_records (
      thread_id uuid not null references threads on delete cascade,
      record_id uuid not null references records on delete cascade,
      sequence_number bigint generated always as identity,
      primary key (thread_id, record_id)
    );
    create index on shared_records (record_id);
  `.execute(database);
}

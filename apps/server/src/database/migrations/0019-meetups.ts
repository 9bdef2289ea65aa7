import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table meetups (
      id uuid primary key references threads on delete cascade deferrable initially deferred,
      host_id uuid references users on delete set null,
      mountain_id text not null references mountains,
      trail_id text references trails,
      crew_id uuid references crews on delete set null,
      lat double precision not null,
      lon double precision not null,
      date timestamptz not null,
      ends_at timestamptz not null,
      time_zone text not null,
      capacity smallint not null,
      title text not null,
      description text not null,
      meeting_point text not null,
      meeting_lat double precision,
      meeting_lon double precision,
      revision integer not null default 0,
      is_canceled boolean not null default false
    );
    create index on meetups (date, id) where not is_canceled;
    create index on meetups (lon, lat, date) where not is_canceled;
    create index on meetups (mountain_id, date);
    create index on meetups (host_id);
    create index on meetups (crew_id) where crew_id is not null;

    create table meetup_requests (
      meetup_id uuid not null references meetups on delete cascade,
      user_id uuid not null references users on delete cascade,
      state text not null check (state in ('pending', 'approved', 'rejected')),
      sequence_number bigint generated always as identity,
      primary key (meetup_id, user_id)
    );
    create index on meetup_requests (user_id);
  `.execute(database);
}

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table push_tokens (
      session_id uuid primary key references sessions on delete cascade,
      provider text not null check (provider in ('fcm', 'apns')),
      token text not null unique
    );

    create table pending_pushes (
      id uuid primary key default gen_random_uuid(),
      session_id uuid not null references sessions on delete cascade,
      content jsonb not null,
      attempt_count integer not null default 0,
      updated_at timestamptz not null default now()
    );
    create index on pending_pushes (session_id);

    -- Publishes sessionEndedTopic for every deletion of a session, including a cascading one.
    create function publish_session_ended() returns trigger language plpgsql as $$
    begin
      perform pg_notify(
        'events', json_build_object('topicName', 'sessionEnded', 'payload', old.id)::text
      );
      return null;
    end
    $$;
    create trigger publish_session_ended after delete on sessions
      for each row execute function publish_session_ended();
  `.execute(database);
}

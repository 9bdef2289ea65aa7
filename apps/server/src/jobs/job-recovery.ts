import { SECOND_MS } from '@hiking/domain/time';
import { sql } from 'kysely';
import type { Database } from '../database/database';

export const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
const HEARTBEAT_TIMEOUT = sql`interval '30 seconds'`;
const RETENTION_PERIOD = sql`interval '30 days'`;

/** Records that a job of `runnerId`, the job's `locked_by` value, is still running. */
export async function recordHeartbeat(database: Database, runnerId: string): Promise<void> {
  await sql`
    insert into job_heartbeats (runner_id, recorded_at) values (${runnerId}, now())
    on conflict (runner_id) do update set recorded_at = excluded.recorded_at
  `.execute(database);
}

/**
 * graphile-worker keeps a job locked for 4 hours when its process is killed. This unlocks the jobs
 * of each runner that has neither started a job nor recorded a heartbeat within HEARTBEAT_TIMEOUT.
 * The interrupted run counts as an attempt.
 */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs left join job_heartbeats on runner_id = locked_by
    where locked_by is not null
    group by locked_by
    having max(greatest(locked_at, recorded_at)) < now() - ${HEARTBEAT_TIMEOUT}
  `.execute(database);
}

/** Deletes the permanently failed jobs and the heartbeats that are older than RETENTION_PERIOD. */
export async function deleteJobHistory(database: Database): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and run_at < now() - ${RETENTION_PERIOD}
    ));
    delete from job_heartbeats where recorded_at < now() - ${RETENTION_PERIOD};
  `.execute(database);
}

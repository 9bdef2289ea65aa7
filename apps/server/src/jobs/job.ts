import { sql } from 'kysely';
import * as v from 'valibot';
import type { Database } from '../database/database';

/** Each runner has its own workers and connections, so one cannot delay another. */
export type JobRunnerName = 'urgent' | 'standard' | 'slow';

/** A durable job. It runs at least once, so its handler must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  runner: JobRunnerName;
  /** Includes the first attempt. Attempt n is retried after e^n seconds. */
  maxAttempts: number;
  payloadSchema: v.GenericSchema<unknown, Payload>;
  /** A crontab schedule in UTC. One instance enqueues the job, with the payload `{}`. */
  cronSchedule?: string;
}

interface JobContext {
  /** Aborted when the server is shutting down. */
  signal: AbortSignal;
}

export interface JobHandler {
  job: Job;
  runJob(payload: unknown, context: JobContext): Promise<unknown>;
}

interface EnqueueOptions {
  /** Replaces a pending job of the same name and `jobKey`. */
  jobKey?: string;
  /** With `jobKey`, keeps the time of the replaced job, so that repeats cannot postpone it. */
  keepsRunTime?: boolean;
  delayMs?: number;
  /** Starts before the waiting jobs of its runner. */
  hasPriority?: boolean;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

export function createJobHandler<Payload>(
  job: Job<Payload>,
  handleJob: (payload: Payload, context: JobContext) => Promise<unknown>,
): JobHandler {
  return {
    job,
    runJob: (payload, context) => handleJob(v.parse(job.payloadSchema, payload), context),
  };
}

/** When `database` is a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  { jobKey, keepsRunTime, delayMs = 0, hasPriority }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      identifier => ${job.name},
      payload => ${JSON.stringify(payload)}::json,
      run_at => now() + ${delayMs} * interval '1 millisecond',
      max_attempts => ${job.maxAttempts},
      priority => ${hasPriority ? -1 : 0},
      job_key => ${jobKey === undefined ? null : `${job.name}:${jobKey}`},
      job_key_mode => ${keepsRunTime ? 'preserve_run_at' : 'replace'}
    )
  `.execute(database);
}

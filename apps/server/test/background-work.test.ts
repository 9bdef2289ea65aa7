import { once } from 'node:events';
import { DAY_MS, HOUR_MS } from '@hiking/domain/time';
import { sql } from 'kysely';
import * as v from 'valibot';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { SESSION_TTL_MS } from '../src/features/auth/session-service';
import { createJobHandler, defineJob, enqueueJob } from '../src/jobs/job';
import {
  deleteJobHistory,
  HEARTBEAT_INTERVAL_MS,
  recordHeartbeat,
  unlockAbandonedJobs,
} from '../src/jobs/job-recovery';
import { startJobRunners } from '../src/jobs/job-runners';
import { createWorkerPool } from '../src/workers/worker-pool';
import { test } from './support/fixtures';
import { runPendingJobs } from './support/pending-jobs';

const payloadSchema = v.object({ id: v.string() });
const urgentJob = defineJob({ name: 'urgentJob', runner: 'urgent', maxAttempts: 2, payloadSchema });
const slowJob = defineJob({ name: 'slowJob', runner: 'slow', maxAttempts: 1, payloadSchema });

function startRunners(server, handlers) {
  return startJobRunners({ ...server, logger: server.app.log }, handlers);
}

async function countJobs(database, { name }) {
  const { rows } = await sql`
    select from graphile_worker.jobs where task_identifier = ${name}
  `.execute(database);
  return rows.length;
}

function runUrgentJobs(server, handleJob) {
  return runPendingJobs(server, [createJobHandler(urgentJob, handleJob)]);
}

async function collectUrgentPayloads(server) {
  const payloads = [];
  await runUrgentJobs(server, async (payload) => payloads.push(payload));
  return payloads;
}

describe('jobs', () => {
  test('discards a job whose transaction rolls back', async ({ sharedServer: server }) => {
    const transaction = await server.database.startTransaction().execute();
    await enqueueJob(transaction, urgentJob, { id: 'a' });

    await transaction.rollback().execute();

    expect(await collectUrgentPayloads(server)).toEqual([]);
  });

  test('replaces a pending job with the same jobKey', async ({ sharedServer: server }) => {
    await enqueueJob(server.database, urgentJob, { id: 'a' }, { jobKey: 'key' });
    await enqueueJob(server.database, urgentJob, { id: 'b' }, { jobKey: 'key', delayMs: DAY_MS });

    expect(await collectUrgentPayloads(server)).toEqual([{ id: 'b' }]);
  });

  test('stops retrying a failed job at maxAttempts', async ({ sharedServer: server }) => {
    const handleJob = vi.fn().mockRejectedValue(new Error('Job failed'));
    await enqueueJob(server.database, urgentJob, { id: 'a' });

    for (let runIndex = 0; runIndex < 3; runIndex++) await runUrgentJobs(server, handleJob);

    expect(handleJob).toHaveBeenCalledTimes(urgentJob.maxAttempts);
  });

  test('runs an urgent job while the slow runner is busy', async ({ sharedServer: server }) => {
    const startedIds = [];
    let finishSlowJob;
    const slowJobFinished = new Promise((resolve) => (finishSlowJob = resolve));
    const handlers = [
      createJobHandler(urgentJob, async ({ id }) => startedIds.push(id)),
      createJobHandler(slowJob, ({ id }) => {
        startedIds.push(id);
        return slowJobFinished;
      }),
    ];
    const runners = await startRunners(server, handlers);
    onTestFinished(() => {
      finishSlowJob();
      return runners.stop();
    });
    await enqueueJob(server.database, slowJob, { id: 'slow' });
    await expect.poll(() => startedIds).toEqual(['slow']);

    await enqueueJob(server.database, urgentJob, { id: 'urgent' });

    await expect.poll(() => startedIds).toEqual(['slow', 'urgent']);
  });

  test('completes a job that ends during the shutdown', async ({ sharedServer: server }) => {
    const handleJob = vi.fn((_payload, { signal }) => once(signal, 'abort'));
    await enqueueJob(server.database, slowJob, { id: 'a' });
    const runners = await startRunners(server, [createJobHandler(slowJob, handleJob)]);
    await expect.poll(() => handleJob).toHaveBeenCalled();

    await runners.stop();

    expect(await countJobs(server.database, slowJob)).toBe(0);
  });

  test('deleteExpiredSessions keeps only unexpired sessions', async ({ sharedServer: server }) => {
    await server.signIn();
    server.clock.advanceTime(SESSION_TTL_MS);
    const { user } = await server.signIn();

    await enqueueJob(server.database, { name: 'deleteExpiredSessions', maxAttempts: 1 }, {});
    await server.runPendingJobs();

    const sessions = await server.database.selectFrom('sessions').select('userId').execute();
    expect(sessions).toEqual([{ userId: user.id }]);
  });
});

describe('job recovery', () => {
  /** Leaves one job in the queue, which `runnerId` started `ageSec` ago. */
  async function insertLockedJob({ database }, { runnerId, ageSec }) {
    await sql`delete from graphile_worker._private_jobs`.execute(database);
    await enqueueJob(database, urgentJob, { id: 'a' });
    await sql`
      update graphile_worker._private_jobs
      set attempts = 1, locked_by = ${runnerId}, locked_at = now() - make_interval(secs => ${ageSec})
    `.execute(database);
  }

  /** Only the heartbeat and recovery timers are fake. */
  async function startUrgentRunner(server, handleJob) {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const runners = await startRunners(server, [createJobHandler(urgentJob, handleJob)]);
    onTestFinished(() => runners.stop().finally(vi.useRealTimers));
  }

  test('resumes the job of a killed instance on another', async ({ sharedServer: server }) => {
    const handleJob = vi.fn();
    await insertLockedJob(server, { runnerId: 'killed', ageSec: 600 });
    await startUrgentRunner(server, handleJob);

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    await expect.poll(() => handleJob).toHaveBeenCalled();
  });

  test('records a heartbeat while a job runs', async ({ sharedServer: server }) => {
    const query = sql`select from job_heartbeats join graphile_worker.jobs on locked_by = runner_id`;
    const handleJob = vi.fn((_payload, { signal }) => once(signal, 'abort'));
    await enqueueJob(server.database, urgentJob, { id: 'a' });
    await startUrgentRunner(server, handleJob);
    await expect.poll(() => handleJob).toHaveBeenCalled();

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    await expect.poll(async () => (await query.execute(server.database)).rows).toHaveLength(1);
  });

  test('keeps the lock of a job that has just started', async ({ sharedServer: server }) => {
    await insertLockedJob(server, { runnerId: 'starting', ageSec: 0 });

    await unlockAbandonedJobs(server.database);

    expect(await collectUrgentPayloads(server)).toEqual([]);
  });

  test('keeps the lock of a job with a recent heartbeat', async ({ sharedServer: server }) => {
    await insertLockedJob(server, { runnerId: 'running', ageSec: 600 });
    await recordHeartbeat(server.database, 'running');

    await unlockAbandonedJobs(server.database);

    expect(await collectUrgentPayloads(server)).toEqual([]);
  });

  test.for([
    { attemptCount: 2, ageDays: 31, expectedJobCount: 0 },
    { attemptCount: 2, ageDays: 29, expectedJobCount: 1 },
    { attemptCount: 1, ageDays: 31, expectedJobCount: 1 },
  ])(
    'deleteJobHistory leaves $expectedJobCount jobs after $attemptCount attempts and $ageDays days',
    async ({ attemptCount, ageDays, expectedJobCount }, { sharedServer: { database } }) => {
      await sql`delete from graphile_worker._private_jobs`.execute(database);
      await enqueueJob(database, urgentJob, { id: 'a' }, { delayMs: -ageDays * DAY_MS });
      await sql`update graphile_worker._private_jobs set attempts = ${attemptCount}`.execute(
        database,
      );

      await deleteJobHistory(database);

      expect(await countJobs(database, urgentJob)).toBe(expectedJobCount);
    },
  );
});

describe('attempt limiter', () => {
  const limit = { name: 'test', maxAttempts: 1, windowMs: HOUR_MS };

  test('does not extend the window for a refused attempt', async ({ sharedServer: server }) => {
    const { consumeAttempt } = server.services.attemptLimiter;
    await consumeAttempt(limit, 'a');
    server.clock.advanceTime(HOUR_MS - 1);
    await expect(consumeAttempt(limit, 'a')).rejects.toMatchObject({ retryAfterSec: 1 });

    server.clock.advanceTime(1);

    await expect(consumeAttempt(limit, 'a')).resolves.toBeUndefined();
  });

  test('refunds an attempt even after a refused one', async ({ sharedServer: server }) => {
    const { consumeAttempt, refundAttempt } = server.services.attemptLimiter;
    await Promise.allSettled([consumeAttempt(limit, 'b'), consumeAttempt(limit, 'b')]);

    await refundAttempt(limit, 'b');

    await expect(consumeAttempt(limit, 'b')).resolves.toBeUndefined();
  });
});

describe('worker pool', () => {
  test('runs a worker module that imports a workspace package', async () => {
    const pool = createWorkerPool(new URL('./support/distance.worker', import.meta.url));
    onTestFinished(pool.close);

    const distanceM = await pool.runTask({ from: { lat: 0, lon: 0 }, to: { lat: 1, lon: 0 } });

    expect(distanceM).toBeCloseTo(111_195, 0);
  });
});

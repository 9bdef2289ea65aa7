import { DAY_MS, HOUR_MS } from '@hiking/domain/time';
import * as v from 'valibot';
import { describe, expect, onTestFinished } from 'vitest';
import { SESSION_TTL_MS } from '../src/features/auth/session-service';
import { deleteExpiredDataJob } from '../src/job-handlers';
import { createJobHandler, defineJob, enqueueJob } from '../src/jobs/job';
import { startJobRunners } from '../src/jobs/job-runners';
import { createWorkerPool } from '../src/workers/worker-pool';
import { test } from './support/fixtures';
import { runPendingJobs } from './support/pending-jobs';

const payloadSchema = v.object({ id: v.string() });
const urgentJob = defineJob({ name: 'urgentJob', runner: 'urgent', maxAttempts: 2, payloadSchema });
const slowJob = defineJob({ name: 'slowJob', runner: 'slow', maxAttempts: 1, payloadSchema });

function runUrgentJobs(server, handleJob) {
  const handlers = [createJobHandler(urgentJob, handleJob)];
  return runPendingJobs(server.config.databaseUrl, handlers, server.app.log);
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
    const lastAttemptFlags = [];
    await enqueueJob(server.database, urgentJob, { id: 'a' });

    for (let runIndex = 0; runIndex < 3; runIndex++) {
      await runUrgentJobs(server, async (_payload, { isLastAttempt }) => {
        lastAttemptFlags.push(isLastAttempt);
        throw new Error('Job failed');
      });
    }

    expect(lastAttemptFlags).toEqual([false, true]);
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
    const runners = await startJobRunners(server.config.databaseUrl, handlers, server.app.log);
    onTestFinished(() => {
      finishSlowJob();
      return runners.stop();
    });
    await enqueueJob(server.database, slowJob, { id: 'slow' });
    await expect.poll(() => startedIds).toEqual(['slow']);

    await enqueueJob(server.database, urgentJob, { id: 'urgent' });

    await expect.poll(() => startedIds).toEqual(['slow', 'urgent']);
  });

  test('deleteExpiredData keeps only unexpired sessions', async ({ server }) => {
    await server.signIn();
    server.clock.advanceTime(SESSION_TTL_MS);
    const { user } = await server.signIn();

    await enqueueJob(server.database, deleteExpiredDataJob, {});
    await server.runPendingJobs();

    const sessions = await server.database.selectFrom('sessions').select('userId').execute();
    expect(sessions).toEqual([{ userId: user.id }]);
  });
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

import { runOnce } from 'graphile-worker';
import { createPool } from '../../src/database/database';
import { createJobLogger, createTaskList } from '../../src/jobs/job-runners';

/** Runs one attempt of each queued job, ignoring delays and backoff, and the jobs they enqueue. */
export async function runPendingJobs({ app, config, database }, handlers) {
  const logger = app.log;
  const pgPool = createPool(config.databaseUrl, { max: 1 });
  try {
    await pgPool.query(`
      select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where run_at > now()), run_at => now())
    `);
    await runOnce({
      pgPool,
      taskList: createTaskList({ config, database, logger }, handlers),
      logger: createJobLogger(logger),
      noHandleSignals: true,
    });
  } finally {
    await pgPool.end();
  }
}

import { setTimeout as delay } from 'node:timers/promises';
import {
  Logger as JobLogger,
  parseCronItems,
  run,
  type Task,
  type TaskList,
} from 'graphile-worker';
import type { BaseConfig } from '../config';
import { createPool, pingDatabase, type Database } from '../database/database';
import type { Logger } from '../http/logging';
import type { JobHandler, JobRunnerName } from './job';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat, unlockAbandonedJobs } from './job-recovery';

const CONCURRENCY_BY_RUNNER: Record<JobRunnerName, number> = { urgent: 16, standard: 4, slow: 1 };
// One connection listens for new jobs; the others only lock and complete them.
const RUNNER_POOL_SIZE = 4;
const PING_INTERVAL_MS = 1000;

interface JobRunnerDependencies {
  config: BaseConfig;
  database: Database;
  logger: Logger;
}

interface JobRunners {
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

async function waitForDatabase(
  { database, logger }: JobRunnerDependencies,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      return await pingDatabase(database);
    } catch (error) {
      logger.warn({ err: error }, 'job result is waiting for PostgreSQL');
      await delay(PING_INTERVAL_MS);
    }
  }
}

function createTask(dependencies: JobRunnerDependencies, { runJob }: JobHandler): Task {
  const { database, logger } = dependencies;
  return async (payload, { job, abortSignal }) => {
    const heartbeatTimer = setInterval(() => {
      recordHeartbeat(database, job.locked_by!).catch((error: unknown) =>
        logger.warn({ err: error }, 'job heartbeat failed'),
      );
    }, HEARTBEAT_INTERVAL_MS);
    try {
      await runJob(payload, { signal: abortSignal });
    } finally {
      clearInterval(heartbeatTimer);
      // graphile-worker writes the result once, and a failed write leaves the job locked.
      await waitForDatabase(dependencies, abortSignal);
    }
  };
}

export function createTaskList(
  dependencies: JobRunnerDependencies,
  handlers: JobHandler[],
): TaskList {
  return Object.fromEntries(
    handlers.map((handler) => [handler.job.name, createTask(dependencies, handler)]),
  );
}

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger((scope) => (level, message) => {
    logger[level === 'error' ? 'error' : 'debug']({ job: scope.taskIdentifier }, message);
  });
}

function createCronItems(handlers: JobHandler[]) {
  return parseCronItems(
    handlers.flatMap(({ job: { name, cronSchedule, maxAttempts } }) =>
      cronSchedule === undefined
        ? []
        : { task: name, match: cronSchedule, options: { maxAttempts } },
    ),
  );
}

async function startRunner(
  dependencies: JobRunnerDependencies,
  runnerName: JobRunnerName,
  allHandlers: JobHandler[],
): Promise<JobRunners> {
  const handlers = allHandlers.filter(({ job }) => job.runner === runnerName);
  const pgPool = createPool(dependencies.config.databaseUrl, { max: RUNNER_POOL_SIZE });
  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY_BY_RUNNER[runnerName],
    taskList: createTaskList(dependencies, handlers),
    parsedCronItems: createCronItems(handlers),
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
    // The jobs that read their abort signal are too long to finish within a shutdown.
    gracefulShutdownAbortTimeout: 0,
  });
  return {
    async stop() {
      await runner.stop();
      // The queries that release the last jobs may still wait for a connection, and `end` would
      // discard them. This query waits behind them.
      await Promise.allSettled([pgPool.query('select 1')]);
      await pgPool.end();
    },
  };
}

export async function startJobRunners(
  dependencies: JobRunnerDependencies,
  handlers: JobHandler[],
): Promise<JobRunners> {
  const { database, logger } = dependencies;
  const runnerNames = [...new Set(handlers.map(({ job }) => job.runner))];
  const runners = await Promise.all(
    runnerNames.map((runnerName) => startRunner(dependencies, runnerName, handlers)),
  );
  const recoveryTimer = setInterval(() => {
    unlockAbandonedJobs(database).catch((error: unknown) =>
      logger.warn({ err: error }, 'job recovery failed'),
    );
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(recoveryTimer);
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}

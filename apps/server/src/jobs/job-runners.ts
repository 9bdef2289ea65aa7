import {
  Logger as JobLogger,
  parseCronItems,
  run,
  type Task,
  type TaskList,
} from 'graphile-worker';
import { createPool } from '../database/database';
import type { Logger } from '../http/logging';
import type { JobHandler, JobRunnerName } from './job';

const CONCURRENCY_BY_RUNNER: Record<JobRunnerName, number> = { urgent: 16, standard: 4, slow: 1 };
// One connection listens for new jobs; the others only lock and complete them.
const RUNNER_POOL_SIZE = 4;

export interface JobRunners {
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

function createTask({ runJob }: JobHandler): Task {
  return async (payload, { job, abortSignal }) => {
    await runJob(payload, { isLastAttempt: job.attempts >= job.max_attempts, signal: abortSignal });
  };
}

export function createTaskList(handlers: JobHandler[]): TaskList {
  return Object.fromEntries(handlers.map((handler) => [handler.job.name, createTask(handler)]));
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
  databaseUrl: string,
  runnerName: JobRunnerName,
  allHandlers: JobHandler[],
  logger: Logger,
): Promise<JobRunners> {
  const handlers = allHandlers.filter(({ job }) => job.runner === runnerName);
  const pgPool = createPool(databaseUrl, { max: RUNNER_POOL_SIZE });
  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY_BY_RUNNER[runnerName],
    taskList: createTaskList(handlers),
    parsedCronItems: createCronItems(handlers),
    logger: createJobLogger(logger),
    noHandleSignals: true,
    // The jobs that read their abort signal are too long to finish within a shutdown.
    gracefulShutdownAbortTimeout: 0,
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}

export async function startJobRunners(
  databaseUrl: string,
  handlers: JobHandler[],
  logger: Logger,
): Promise<JobRunners> {
  const runnerNames = [...new Set(handlers.map(({ job }) => job.runner))];
  const runners = await Promise.all(
    runnerNames.map((runnerName) => startRunner(databaseUrl, runnerName, handlers, logger)),
  );
  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}

import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import type { Application } from './app';
import type { Config } from './config';
import type { Dependencies } from './dependencies';
import type { Logger } from './http/logging';
import { createJobHandlers } from './job-handlers';
import { startJobRunners } from './jobs/job-runners';
import { UsageError } from './usage-error';

interface RunningServer {
  url: string;
  /** Finishes the requests and jobs in progress, then closes the database. */
  stop(): Promise<void>;
}

async function startListening(app: FastifyInstance, { host, port }: Config): Promise<string> {
  await app.ready();
  try {
    return await app.listen({ host, port });
  } catch (cause) {
    throw new UsageError(
      `Cannot start the server: ${(cause as Error).message}\nSet another PORT or HOST in .env.`,
      { cause },
    );
  }
}

/** Starts listening and running jobs. */
export async function startServer(
  { app, services }: Application,
  { config, database }: Dependencies,
): Promise<RunningServer> {
  const url = await startListening(app, config);
  const jobRunners = await startJobRunners(
    { config, database, logger: app.log },
    createJobHandlers(services, database),
  );

  return {
    url,
    async stop() {
      // Jobs stop first, because closing the app destroys the worker pools that they use.
      await jobRunners.stop();
      await app.close();
      await database.destroy();
    },
  };
}

/** Calls `stopServer` and exits after a termination signal or an uncaught exception. */
export function registerShutdown(
  stopServer: () => Promise<unknown>,
  { logger, timeoutMs }: { logger: Logger; timeoutMs: number },
): void {
  // graphile-worker does not await the query that releases a job, so a PostgreSQL restart causes
  // unhandled rejections. unlockAbandonedJobs releases those jobs.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'unhandled rejection'));

  closeWithGrace(
    { delay: timeoutMs, logger, skip: ['unhandledRejection'] },
    async ({ err, signal }) => {
      if (err) logger.error({ err }, 'shutting down after an uncaught exception');
      else logger.info({ signal }, 'shutting down');
      await stopServer();
    },
  );
}

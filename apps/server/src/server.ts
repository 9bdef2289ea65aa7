import type { Application } from './app';
import type { Dependencies } from './dependencies';
import { createJobHandlers } from './job-handlers';
import { startJobRunners } from './jobs/job-runners';

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs in progress, then closes the database. */
  stop(): Promise<void>;
}

/** Starts listening and running jobs. */
export async function startServer(
  { app, services }: Application,
  { config, database }: Dependencies,
): Promise<RunningServer> {
  const url = await app.listen({ host: config.host, port: config.port });
  const jobRunners = await startJobRunners(
    config.databaseUrl,
    createJobHandlers(services),
    app.log,
  );

  return {
    url,
    async stop() {
      // Jobs stop first, because closing `app` closes the worker pools that they use.
      await jobRunners.stop();
      await app.close();
      await database.destroy();
    },
  };
}

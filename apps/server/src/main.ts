import closeWithGrace from 'close-with-grace';
import { createProductionAdapters } from './adapters/production-adapters';
import { buildApp } from './app';
import { runCommand } from './cli/run-command';
import { loadConfig } from './config';
import { openDatabase } from './database/open-database';
import { startServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

runCommand(async () => {
  const config = loadConfig();
  const database = await openDatabase(config.databaseUrl, config.databasePoolSize);
  const dependencies = { config, database, ...createProductionAdapters(config) };
  const application = await buildApp(dependencies);
  const server = await startServer(application, dependencies);

  const logger = application.app.log;
  if (!dependencies.plantIdentifier.isAvailable()) {
    logger.warn('plant scans are unavailable, because the model or its label file does not exist');
  }
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.error({ err }, 'shutting down after an uncaught error');
    else logger.info({ signal }, 'shutting down');
    await server.stop();
  });
});

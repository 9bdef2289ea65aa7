import { createProductionAdapters } from './adapters/production-adapters';
import { buildApp } from './app';
import { runCommand } from './cli/run-command';
import { loadConfig } from './config';
import { openDatabase } from './database/open-database';
import { registerShutdown, startServer } from './server';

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
  registerShutdown(server.stop, { logger, timeoutMs: SHUTDOWN_TIMEOUT_MS });
});

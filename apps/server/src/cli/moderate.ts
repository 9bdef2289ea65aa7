import { createProductionAdapters } from '../adapters/production-adapters';
import { buildApp } from '../app';
import { loadConfig } from '../config';
import { openDatabase } from '../database/open-database';
import { runOperatorCommand } from '../features/moderation/operator-command';
import { runCommand } from './run-command';

runCommand(async () => {
  const config = loadConfig();
  const database = await openDatabase(config.databaseUrl);
  const dependencies = { config, database, ...createProductionAdapters(config) };
  const { app, services } = await buildApp(dependencies);

  const lines = await runOperatorCommand({ ...dependencies, ...services }, process.argv.slice(2));
  for (const line of lines) console.log(line);
  await app.close();
  await database.destroy();
});

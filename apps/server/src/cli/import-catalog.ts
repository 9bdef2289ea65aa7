import { statSync } from 'node:fs';
import { loadBaseConfig } from '../config';
import { openDatabase } from '../database/open-database';
import { importCatalog } from '../features/catalog-import/import-catalog';
import { UsageError } from '../usage-error';
import { runWithProgressBar } from './progress-bar';
import { runCommand } from './run-command';

runCommand(async () => {
  const config = loadBaseConfig();
  const directory = process.argv[2] ?? config.dataDirectory;
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new UsageError(
      `${directory} is not a directory.\nUsage: npm run catalog:import -- DIRECTORY`,
    );
  }

  const database = await openDatabase(config.databaseUrl);
  const { mountainCount, trailCount, poiCount } = await runWithProgressBar((onProgress) =>
    importCatalog(database, directory, onProgress),
  );
  await database.destroy();
  console.log(JSON.stringify({ mountainCount, trailCount, poiCount }));
});

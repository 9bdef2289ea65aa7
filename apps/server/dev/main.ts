import { join } from 'node:path';
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { createProductionAdapters } from '../src/adapters/production-adapters';
import { buildApp } from '../src/app';
import { withProgressBar } from '../src/cli/progress-bar';
import { runCommand } from '../src/cli/run-command';
import { loadConfig, loadEnvironment } from '../src/config';
import type { Database } from '../src/database/database';
import { openDatabase } from '../src/database/open-database';
import { importCatalog, isCatalogCurrent } from '../src/features/catalog-import/import-catalog';
import { loadSources } from '../src/features/data-download/sources';
import { startServer } from '../src/server';
import { prepareCatalogDirectory, prepareSampleDirectory } from './catalog-directory';
import { DEV_ENVIRONMENT } from './dev-environment';
import { createFakeStoreGateway } from './fake-store-gateway';
import { createDatabaseIfMissing } from './postgres-admin';
import { startPreview } from './preview-process';
import { createPushInbox } from './push-inbox';
import { seedSampleMeetups, simulateSampleHosts } from './sample-meetups';
import { createSamplePlantIdentifier } from './sample-plant-identifier';
import { seedSampleRankings } from './sample-rankings';
import { createSampleWeatherProvider } from './sample-weather-provider';
import { startSmtpInbox } from './smtp-inbox';

const REPOSITORY_DIRECTORY = join(import.meta.dirname, '../../..');
const SHUTDOWN_TIMEOUT_MS = 5000;

const OPTIONS = {
  sample: { type: 'boolean' },
  'live-weather': { type: 'boolean' },
  'no-preview': { type: 'boolean' },
} as const;

async function importCatalogIfChanged(database: Database, directory: string): Promise<void> {
  if (await isCatalogCurrent(database, directory)) return;
  const { mountainCount, trailCount } = await withProgressBar((onProgress) =>
    importCatalog(database, directory, onProgress),
  );
  console.log(`Imported ${mountainCount} mountains and ${trailCount} trails.`);
}

runCommand(async () => {
  const { values: options } = parseArgs({ options: OPTIONS });
  process.chdir(REPOSITORY_DIRECTORY);
  const environment = loadEnvironment();
  const inbox = await startSmtpInbox();
  const config = loadConfig({ ...DEV_ENVIRONMENT, ...environment, SMTP_URL: inbox.url });

  await createDatabaseIfMissing(config.databaseUrl);
  const database = await openDatabase(config.databaseUrl, config.databasePoolSize);
  const catalogDirectory = options.sample
    ? await prepareSampleDirectory(config)
    : await prepareCatalogDirectory(config, loadSources(environment));
  await importCatalogIfChanged(database, catalogDirectory);

  const dependencies = { config, database, ...createProductionAdapters(config) };
  const fakeStoreGateway = createFakeStoreGateway();
  dependencies.storeGateways = { apple: fakeStoreGateway, google: fakeStoreGateway };
  if (!options['live-weather']) {
    dependencies.weatherProvider = createSampleWeatherProvider(dependencies.clock);
  }
  if (!dependencies.plantIdentifier.isAvailable()) {
    console.log('The plant model is not installed, so every scan gives the same sample result.');
    dependencies.plantIdentifier = createSamplePlantIdentifier();
  }
  const pushInbox = createPushInbox();
  if (config.fcmServiceAccountFile === undefined && config.apnsKeyFile === undefined) {
    dependencies.pushSender = pushInbox.pushSender;
  }
  const application = await buildApp(dependencies);
  pushInbox.registerRoute(application.app);
  application.app.get('/dev/emails', { config: { isPublic: true } }, async () => inbox.emails);
  await seedSampleMeetups({ ...dependencies, services: application.services });
  await seedSampleRankings(dependencies);
  simulateSampleHosts(application, database);
  const server = await startServer(application, dependencies);
  console.log(`API: ${server.url}`);

  const preview = options['no-preview'] ? null : startPreview(server.url);
  const shutdown = closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) console.error(err);
    await Promise.all([preview?.stop(), server.stop(), inbox.close()]);
  });
  preview?.onFailure(shutdown.close);
});

import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { createProductionAdapters } from '../src/adapters/production-adapters';
import { buildApp } from '../src/app';
import { runWithProgressBar } from '../src/cli/progress-bar';
import { runCommand } from '../src/cli/run-command';
import { loadConfig, loadEnvironment, type Config } from '../src/config';
import type { Database } from '../src/database/database';
import { openDatabase } from '../src/database/open-database';
import type { Adapters } from '../src/dependencies';
import { importCatalog, isCatalogCurrent } from '../src/features/catalog-import/import-catalog';
import { loadSources } from '../src/features/data-download/sources';
import type { PushSender } from '../src/features/push/push-sender';
import { registerShutdown, startServer } from '../src/server';
import { prepareCatalogDirectory, prepareSampleDirectory } from './catalog-directory';
import { addDevDefaults } from './dev-environment';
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
  'live-weather': { type: 'boolean', default: false },
  'no-preview': { type: 'boolean' },
} as const;

async function importCatalogIfChanged(database: Database, directory: string): Promise<void> {
  if (await isCatalogCurrent(database, directory)) return;
  const { mountainCount, trailCount } = await runWithProgressBar((onProgress) =>
    importCatalog(database, directory, onProgress),
  );
  console.log(`Imported ${mountainCount} mountains and ${trailCount} trails.`);
}

/** Replaces the adapters that would need a store account, a model file or the internet. */
function createDevAdapters(
  config: Config,
  { hasLiveWeather, inboxPushSender }: { hasLiveWeather: boolean; inboxPushSender: PushSender },
): Adapters {
  const adapters = createProductionAdapters(config);
  const fakeStoreGateway = createFakeStoreGateway();
  adapters.storeGateways = { apple: fakeStoreGateway, google: fakeStoreGateway };
  if (!hasLiveWeather) adapters.weatherProvider = createSampleWeatherProvider(adapters.clock);
  if (!adapters.plantIdentifier.isAvailable()) {
    console.log('The plant model is not installed, so every scan gives the same sample result.');
    adapters.plantIdentifier = createSamplePlantIdentifier();
  }
  if (config.fcmServiceAccountFile === undefined && config.apnsKeyFile === undefined) {
    adapters.pushSender = inboxPushSender;
  }
  return adapters;
}

runCommand(async () => {
  const { values: options } = parseArgs({ options: OPTIONS });
  process.chdir(REPOSITORY_DIRECTORY);
  const environment = loadEnvironment();
  const inbox = await startSmtpInbox();
  const config = loadConfig({ ...addDevDefaults(environment), SMTP_URL: inbox.url });

  await createDatabaseIfMissing(config.databaseUrl);
  const database = await openDatabase(config.databaseUrl, config.databasePoolSize);
  const catalogDirectory = options.sample
    ? await prepareSampleDirectory(config)
    : await prepareCatalogDirectory(config, loadSources(environment));
  await importCatalogIfChanged(database, catalogDirectory);

  const pushInbox = createPushInbox();
  const adapters = createDevAdapters(config, {
    hasLiveWeather: options['live-weather'],
    inboxPushSender: pushInbox.pushSender,
  });
  const dependencies = { config, database, ...adapters };
  const application = await buildApp(dependencies);
  pushInbox.registerRoute(application.app);
  application.app.get('/dev/emails', { config: { isPublic: true } }, async () => inbox.emails);
  await seedSampleMeetups({ ...dependencies, services: application.services });
  await seedSampleRankings(dependencies);
  simulateSampleHosts(application, database);
  const server = await startServer(application, dependencies);
  console.log(`API: ${server.url}`);

  const preview = options['no-preview'] ? null : startPreview(server.url);
  registerShutdown(() => Promise.all([preview?.stop(), server.stop(), inbox.close()]), {
    logger: application.app.log,
    timeoutMs: SHUTDOWN_TIMEOUT_MS,
  });
  await preview?.waitForExit();
});

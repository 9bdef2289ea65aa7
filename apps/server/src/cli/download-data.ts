import { loadBaseConfig, loadEnvironment } from '../config';
import { downloadRegion, runDownloads } from '../features/data-download/download-data';
import { downloadOpenPeaks } from '../features/data-download/open-peaks';
import { downloadPlantModel } from '../features/data-download/plant-model';
import { loadSources } from '../features/data-download/sources';
import { downloadWikidataPeaks } from '../features/data-download/wikidata';
import { UsageError } from '../usage-error';
import { runWithProgressBar } from './progress-bar';
import { runCommand } from './run-command';

// A Wikidata query can run for 60 s before its first byte.
const IDLE_TIMEOUT_MS = 75_000;

runCommand(async () => {
  const regionIds = process.argv.slice(2);
  if (regionIds.length === 0 || regionIds.some((regionId) => regionId.startsWith('-'))) {
    throw new UsageError(
      'Usage: npm run data:download -- REGION...\n' +
        'REGION is a Geofabrik region id, such as andorra, south-korea or us/colorado.',
    );
  }
  const environment = loadEnvironment();
  const sources = loadSources(environment);
  const outputDirectory = loadBaseConfig(environment).dataDirectory;

  const failureMessages = await runWithProgressBar(async (onProgress) => {
    const context = { sources, outputDirectory, idleTimeoutMs: IDLE_TIMEOUT_MS, onProgress };
    for (const regionId of regionIds) await downloadRegion(context, regionId);
    return runDownloads(context, [downloadOpenPeaks, downloadPlantModel, downloadWikidataPeaks]);
  });
  if (failureMessages.length > 0) {
    throw new UsageError([...failureMessages, `The rest is in ${outputDirectory}.`].join('\n'));
  }
  console.log(`Downloaded. Next: npm run catalog:import -- ${outputDirectory}`);
});

import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { runWithProgressBar } from '../src/cli/progress-bar';
import type { BaseConfig } from '../src/config';
import { downloadRegion, runDownloads } from '../src/features/data-download/download-data';
import { downloadOpenPeaks } from '../src/features/data-download/open-peaks';
import { downloadPlantModel } from '../src/features/data-download/plant-model';
import type { Sources } from '../src/features/data-download/sources';
import { UsageError } from '../src/usage-error';
import { writeSampleRegion } from './sample-region';

const STARTER_REGION_ID = 'andorra';
const IDLE_TIMEOUT_MS = 8000;
const CATALOG_FILE_PATTERN = /\.(osm\.pbf|csv|geojson\.gz)$/;

async function hasCatalogFiles(directory: string): Promise<boolean> {
  if (!existsSync(directory)) return false;
  const paths = await readdir(directory, { recursive: true });
  return paths.some((path) => CATALOG_FILE_PATTERN.test(path));
}

/** Throws when the region cannot be downloaded; the other files are optional. */
async function downloadStarterData(outputDirectory: string, sources: Sources): Promise<void> {
  const failureMessages = await runWithProgressBar(async (onProgress) => {
    const context = { sources, outputDirectory, idleTimeoutMs: IDLE_TIMEOUT_MS, onProgress };
    await downloadRegion(context, STARTER_REGION_ID);
    return runDownloads(context, [downloadOpenPeaks, downloadPlantModel]);
  });
  for (const message of failureMessages) console.warn(message);
}

/** Returns the directory of the generated sample region, which is outside DATA_DIRECTORY. */
export async function prepareSampleDirectory(config: BaseConfig): Promise<string> {
  console.log('Using the sample region, a fictional island. Search for "Sample Mountain".');
  const sampleDirectory = join(config.storageDirectory, 'sample-region');
  await writeSampleRegion(sampleDirectory);
  return sampleDirectory;
}

/** Returns DATA_DIRECTORY, filled first if it is empty, or else the sample region's directory. */
export async function prepareCatalogDirectory(config: BaseConfig, sources: Sources) {
  const { dataDirectory } = config;
  if (await hasCatalogFiles(dataDirectory)) return dataDirectory;

  console.log(`No data in ${dataDirectory}. Downloading Andorra, world peaks and the plant model.`);
  try {
    await downloadStarterData(dataDirectory, sources);
    return dataDirectory;
  } catch (error) {
    if (!(error instanceof UsageError)) throw error;
    console.warn(error.message);
    return prepareSampleDirectory(config);
  }
}

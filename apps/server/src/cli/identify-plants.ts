import { readFile, stat } from 'node:fs/promises';
import { MAX_UPLOAD_BYTES_BY_CONTENT_TYPE } from '@hiking/api/media';
import pLimit from 'p-limit';
import { createLiteRtPlantIdentifier } from '../adapters/plant-classifier/litert-plant-identifier';
import { loadBaseConfig } from '../config';
import type { PlantIdentifier } from '../features/plants/plant-identifier';
import { UsageError } from '../usage-error';
import { runCommand } from './run-command';

const MAX_PHOTO_BYTES = MAX_UPLOAD_BYTES_BY_CONTENT_TYPE['image/jpeg'];
/** A longer queue would count against the timeout of each file. */
const MAX_CONCURRENT_FILE_COUNT = 3;

async function identifyFile(identifier: PlantIdentifier, filePath: string) {
  try {
    const { size: byteCount } = await stat(filePath);
    if (byteCount > MAX_PHOTO_BYTES) {
      throw new Error(`File size ${byteCount} exceeds MAX_PHOTO_BYTES (${MAX_PHOTO_BYTES})`);
    }
    const { taxonRank, species, confidence } = await identifier.identifyPlant(
      await readFile(filePath),
      'en',
    );
    return { filePath, taxonRank, taxonName: species, confidence };
  } catch (error) {
    return { filePath, error: (error as Error).message };
  }
}

runCommand(async () => {
  const filePaths = process.argv.slice(2);
  if (filePaths.length === 0) throw new UsageError('Usage: npm run plants:identify -- FILE...');

  const identifier = createLiteRtPlantIdentifier(loadBaseConfig());
  const limitConcurrency = pLimit(MAX_CONCURRENT_FILE_COUNT);
  const results = filePaths.map((filePath) => limitConcurrency(identifyFile, identifier, filePath));
  for (const result of results) console.log(JSON.stringify(await result));
  await identifier.close();
});

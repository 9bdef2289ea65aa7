import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { Parser } from 'tar';
import { UsageError } from '../../usage-error';
import { fetchChunks, verifyDigest, writeFileAtomically, type DownloadContext } from './transfer';

export const PLANT_MODEL_PATH = 'plant-model/aiy_plants_v1_3.tflite';
export const PLANT_LABELS_PATH = 'plant-model/inat_plant_labels.txt';

/** Returns the content of the archive's `.tflite` member, or no chunks when it has none. */
async function extractModel(archive: Buffer): Promise<Buffer[]> {
  const chunks: Buffer[] = [];
  const parser = new Parser({
    filter: (path) => path.endsWith('.tflite'),
    onReadEntry: (entry) => entry.on('data', (chunk) => chunks.push(chunk)),
  });
  const parserEnded = once(parser, 'end');
  parser.end(archive);
  await parserEnded.catch((cause: unknown) => {
    throw new UsageError('The content of PLANT_MODEL_URL is not a complete archive', { cause });
  });
  return chunks;
}

/** Does nothing when the model exists. */
export async function downloadPlantModel(context: DownloadContext): Promise<void> {
  const { sources, outputDirectory } = context;
  const modelPath = join(outputDirectory, PLANT_MODEL_PATH);
  if (existsSync(modelPath)) return;

  const labels = fetchChunks(context, sources.plantLabelsUrl);
  await writeFileAtomically(join(outputDirectory, PLANT_LABELS_PATH), labels);

  const archive = fetchChunks(context, sources.plantModelUrl, 'Downloading the plant model');
  const model = await extractModel(await buffer(archive));
  await writeFileAtomically(modelPath, verifyDigest(model, 'sha256', sources.plantModelSha256));
}

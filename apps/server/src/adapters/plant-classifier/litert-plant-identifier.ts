import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ApiError } from '@hiking/api/errors';
import { IDENTIFICATION_TIMEOUT_MS } from '@hiking/api/plants';
import { describePlant } from '@hiking/domain/plant';
import type { BaseConfig } from '../../config';
import { PLANT_LABELS_PATH, PLANT_MODEL_PATH } from '../../features/data-download/plant-model';
import type { PlantIdentifier } from '../../features/plants/plant-identifier';
import { createWorkerPool } from '../../workers/worker-pool';
import type { Classification, ModelFiles } from './plant-classifier.worker';

/** Runs a TensorFlow Lite classifier on worker threads, each of which loads the model once. */
export function createLiteRtPlantIdentifier(
  { dataDirectory, plantModelFile, plantLabelsFile }: BaseConfig,
  timeoutMs = IDENTIFICATION_TIMEOUT_MS,
): PlantIdentifier {
  const modelFiles: ModelFiles = {
    modelPath: plantModelFile ?? join(dataDirectory, PLANT_MODEL_PATH),
    labelsPath: plantLabelsFile ?? join(dataDirectory, PLANT_LABELS_PATH),
  };
  const pool = createWorkerPool<Uint8Array, Classification>(
    new URL('./plant-classifier.worker', import.meta.url),
    { workerData: modelFiles },
  );

  function findMissingPath(): string | undefined {
    return [modelFiles.modelPath, modelFiles.labelsPath].find((path) => !existsSync(path));
  }

  /** The timeout includes the wait for a free thread, and terminates a thread that is busy. */
  async function classifyImage(image: Uint8Array): Promise<Classification> {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await pool.runTask(image, { signal });
    } catch (error) {
      if (!signal.aborted) throw error;
      return {
        errorCode: 'plantNotIdentified',
        message: `Identification exceeded timeoutMs (${timeoutMs})`,
      };
    }
  }

  return {
    isAvailable: () => findMissingPath() === undefined,

    async identifyPlant(image, language) {
      const missingPath = findMissingPath();
      if (missingPath !== undefined) {
        const message = `${missingPath} does not exist; run data:download, or set PLANT_MODEL_FILE and PLANT_LABELS_FILE`;
        throw new ApiError('plantModelUnavailable', message);
      }
      const classification = await classifyImage(image);
      if ('match' in classification) return describePlant(classification.match, language);
      throw new ApiError(classification.errorCode, classification.message);
    },

    close: () => pool.close(),
  };
}

import { readFile } from 'node:fs/promises';
import type { ErrorCode } from '@hiking/api/errors';
import type { PlantMatch } from '@hiking/domain/plant';
import { workerData } from 'piscina';
import { loadImageModel, type ImageModel } from './image-model';
import { createImageViews } from './image-views';
import { parseLabels } from './labels';
import { MIN_GENUS_PROBABILITY, selectMatch } from './select-match';

export interface ModelFiles {
  modelPath: string;
  labelsPath: string;
}

/** A failure is returned, because an ApiError loses its class on the way to the main thread. */
export type Classification = { match: PlantMatch } | { errorCode: ErrorCode; message: string };

async function loadClassifier({ modelPath, labelsPath }: ModelFiles) {
  const model = await loadImageModel(modelPath);
  const labels = parseLabels(await readFile(labelsPath, 'utf8'));
  if (labels.length !== model.classCount) {
    throw new Error(
      `${labelsPath} has ${labels.length} lines, but the model has ${model.classCount} classes`,
    );
  }
  return { model, labels };
}

async function computeMeanProbabilities(model: ImageModel, views: Buffer[]): Promise<number[]> {
  const means = new Array<number>(model.classCount).fill(0);
  for (const view of views) {
    const probabilities = await model.computeProbabilities(view);
    for (const [index, probability] of probabilities.entries()) {
      means[index]! += probability / views.length;
    }
  }
  return means;
}

const classifierPromise = loadClassifier(workerData as ModelFiles).catch(
  (error: unknown) =>
    ({
      errorCode: 'plantModelUnavailable',
      message: `Loading the plant model failed: ${String(error)}`,
    }) as const,
);

export default async function classifyImage(image: Uint8Array): Promise<Classification> {
  const classifier = await classifierPromise;
  if ('errorCode' in classifier) return classifier;
  const { model, labels } = classifier;

  const views = await createImageViews(image, model.inputSizePx).catch((error: Error) => error);
  if (views instanceof Error) {
    return {
      errorCode: 'unsupportedMediaType',
      message: `Image decoding failed: ${views.message}`,
    };
  }

  const match = selectMatch(labels, await computeMeanProbabilities(model, views));
  if (match !== null) return { match };
  const message = `No genus reaches MIN_GENUS_PROBABILITY (${MIN_GENUS_PROBABILITY})`;
  return { errorCode: 'plantNotIdentified', message };
}

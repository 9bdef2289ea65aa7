import { readFile } from 'node:fs/promises';
import { loadAndCompile, Tensor, type TensorDetails } from '@litertjs/core';
import { loadLiteRtRuntime } from './litert-runtime';

const RGB_CHANNEL_COUNT = 3;
const MAX_PIXEL_VALUE = 255;
/** TensorFlow Lite fixes the scale of a quantized softmax at 1/256. */
const QUANTIZED_PROBABILITY_SCALE = 1 / 256;
/** Quantization can round the sum of a softmax upwards. */
const MAX_PROBABILITY_SUM = 1.5;

export interface ImageModel {
  inputSizePx: number;
  classCount: number;
  /** Returns the probability of each class for a square RGB image of `inputSizePx`. */
  computeProbabilities(pixels: Uint8Array): Promise<number[]>;
}

function hasSupportedType({ dtype }: TensorDetails): boolean {
  return dtype === 'uint8' || dtype === 'float32';
}

function isSquareRgbInput({ shape }: TensorDetails): boolean {
  return shape.length === 4 && shape[1] === shape[2] && shape[3] === RGB_CHANNEL_COUNT;
}

async function compileModel(modelPath: string): Promise<ImageModel> {
  const model = await loadAndCompile(await readFile(modelPath), { accelerator: 'wasm' });
  const [input] = model.getInputDetails();
  const [output] = model.getOutputDetails();
  if (!input || !output || !isSquareRgbInput(input) || ![input, output].every(hasSupportedType)) {
    throw new Error(
      `${modelPath} must have uint8 or float32 tensors and the input shape [1, size, size, 3]`,
    );
  }
  const outputScale = output.dtype === 'uint8' ? QUANTIZED_PROBABILITY_SCALE : 1;

  return {
    inputSizePx: input.shape[1]!,
    classCount: output.shape.at(-1)!,
    async computeProbabilities(pixels) {
      const values =
        input.dtype === 'uint8'
          ? new Uint8Array(pixels)
          : Float32Array.from(pixels, (value) => value / MAX_PIXEL_VALUE);
      const inputTensor = new Tensor(values, input.shape);
      const outputTensors = await model.run(inputTensor).finally(() => inputTensor.delete());
      const probabilities = Array.from(
        outputTensors[0]!.toTypedArray(),
        (value) => value * outputScale,
      );
      for (const tensor of outputTensors) tensor.delete();
      return probabilities;
    },
  };
}

/** Loads a TensorFlow Lite image classifier. A float32 input takes values from 0 to 1. */
export async function loadImageModel(modelPath: string): Promise<ImageModel> {
  await loadLiteRtRuntime();
  const model = await compileModel(modelPath);
  // Logits would pass every threshold, so each photo would get a name.
  const outputs = await model.computeProbabilities(
    new Uint8Array(model.inputSizePx ** 2 * RGB_CHANNEL_COUNT),
  );
  const outputSum = outputs.reduce((sum, output) => sum + Math.abs(output), 0);
  if (outputSum > MAX_PROBABILITY_SUM) {
    throw new Error(`${modelPath} must output probabilities, but their sum is ${outputSum}`);
  }
  return model;
}

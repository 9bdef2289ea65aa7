import { createNoise2D } from 'simplex-noise';

/** Returns a smooth value in [-1, 1], with a wavelength of about 1. */
export type Noise = (x: number, y: number) => number;

/** Returns a linear congruential generator of values in [0, 1). */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function createSeededNoise(seed: number): Noise {
  return createNoise2D(createSeededRandom(seed));
}

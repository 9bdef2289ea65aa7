import { createNoise2D } from 'simplex-noise';

/** Returns a smooth value in [-1, 1], with a wavelength of about 1. */
type Noise = (x: number, y: number) => number;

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

/** Returns a value in [0, 1) that is unrelated to those of the neighboring integer points. */
export function hashPoint(x: number, y: number): number {
  const mixed = Math.imul(x, 374761393) + Math.imul(y, 668265263);
  return (Math.imul(mixed ^ (mixed >>> 13), 1274126177) >>> 0) / 2 ** 32;
}

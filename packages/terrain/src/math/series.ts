import { clamp, lerp } from './interpolation';

export function getMidrange(values: readonly number[]): number {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return (min + max) / 2;
}

/** Interpolates linearly between two or more evenly spaced values. `fraction` is in [0, 1]. */
export function sampleSeries(values: readonly number[], fraction: number): number {
  'worklet';
  const position = fraction * (values.length - 1);
  const index = Math.min(Math.floor(position), values.length - 2);
  return lerp(values[index]!, values[index + 1]!, position - index);
}

/** Applies a tent filter over `radius` values on each side, repeating the ends. */
export function smoothSeries(values: readonly number[], radius: number): number[] {
  return values.map((_, index) => {
    let sum = 0;
    for (let offset = -radius; offset <= radius; offset++) {
      sum += (radius + 1 - Math.abs(offset)) * values[clamp(index + offset, 0, values.length - 1)]!;
    }
    return sum / (radius + 1) ** 2;
  });
}

/** Returns a smooth series in which each value is at least the input and its two neighbors. */
export function computeUpperEnvelope(values: readonly number[], radius: number): number[] {
  const maxima = values.map((_, index) =>
    Math.max(...values.slice(Math.max(0, index - radius - 1), index + radius + 2)),
  );
  return smoothSeries(maxima, radius);
}

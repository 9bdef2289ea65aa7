/** Returns the upper median. `values` must not be empty. */
export function computeMedian(values: readonly number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)]!;
}

/** Returns the upper median. `values` must not be empty. */
export function computeMedian(values: readonly number[]): number {
  // A typed array sorts numerically in native code, without a comparator.
  return new Float64Array(values).sort()[Math.floor(values.length / 2)]!;
}

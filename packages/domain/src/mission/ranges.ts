export type Range = [start: number, end: number];

/** Returns the union of `ranges` as sorted, disjoint ranges. */
export function mergeRanges(ranges: readonly Range[]): Range[] {
  const mergedRanges: Range[] = [];
  for (const [start, end] of [...ranges].sort((first, second) => first[0] - second[0])) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && start <= lastRange[1]) lastRange[1] = Math.max(lastRange[1], end);
    else mergedRanges.push([start, end]);
  }
  return mergedRanges;
}

/** Returns the fraction of a non-empty range that lies in `disjointRanges`. */
export function computeCoveredFraction(
  [start, end]: Range,
  disjointRanges: readonly Range[],
): number {
  let coveredLength = 0;
  for (const [otherStart, otherEnd] of disjointRanges) {
    coveredLength += Math.max(0, Math.min(end, otherEnd) - Math.max(start, otherStart));
  }
  return coveredLength / (end - start);
}

/** Awaited after each slice of long work, so that the caller can yield to its event loop. */
export type SliceListener = (completedFraction: number) => void | Promise<void>;

const POINTS_PER_SLICE = 1000;

export async function forEachSlice<Point>(
  points: readonly Point[],
  processSlice: (slice: Point[]) => void,
  onSlice?: SliceListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < points.length; startIndex += POINTS_PER_SLICE) {
    const slice = points.slice(startIndex, startIndex + POINTS_PER_SLICE);
    processSlice(slice);
    await onSlice?.((startIndex + slice.length) / points.length);
  }
}

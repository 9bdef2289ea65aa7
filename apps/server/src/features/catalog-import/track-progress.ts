import type { ProgressListener } from '../../progress';

/** Yields `items`, and reports progress before the first and after each. */
export function* trackProgress<Item>(
  stage: string,
  items: readonly Item[],
  onProgress: ProgressListener,
): Generator<Item> {
  const totalCount = items.length;
  if (totalCount > 0) onProgress({ stage, completedCount: 0, totalCount });
  for (const [itemIndex, item] of items.entries()) {
    yield item;
    onProgress({ stage, completedCount: itemIndex + 1, totalCount });
  }
}

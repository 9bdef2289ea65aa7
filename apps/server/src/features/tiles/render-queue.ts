import { ApiError } from '@hiking/api/errors';
import pLimit from 'p-limit';

interface RenderQueueOptions {
  concurrency: number;
  maxPendingCount: number;
}

/** Bounds the memory and the database connections that rendering takes from other requests. */
export function createRenderQueue({ concurrency, maxPendingCount }: RenderQueueOptions) {
  const limit = pLimit(concurrency);

  return async function enqueueRender<Result>(render: () => Promise<Result>): Promise<Result> {
    if (limit.pendingCount >= maxPendingCount) {
      throw new ApiError(
        'unavailable',
        `Render queue exceeds maxPendingCount (${maxPendingCount})`,
      );
    }
    return limit(render);
  };
}

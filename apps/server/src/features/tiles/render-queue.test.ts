import { expect, test } from 'vitest';
import { createRenderQueue } from './render-queue';

test('refuses a rendering past maxPendingCount', async () => {
  const enqueueRender = createRenderQueue({ concurrency: 1, maxPendingCount: 1 });
  const createPendingPromise = () => new Promise(() => {});
  enqueueRender(createPendingPromise);
  enqueueRender(createPendingPromise);

  await expect(enqueueRender(createPendingPromise)).rejects.toMatchObject({ code: 'unavailable' });
});

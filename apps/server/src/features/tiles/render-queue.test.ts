import { expect, test } from 'vitest';
import { createRenderQueue } from './render-queue';

test('refuses a rendering past maxPendingCount', async () => {
  const enqueueRender = createRenderQueue({ concurrency: 1, maxPendingCount: 1 });
  const renderForever = () => new Promise(() => {});
  enqueueRender(renderForever);
  enqueueRender(renderForever);

  await expect(enqueueRender(renderForever)).rejects.toMatchObject({ code: 'unavailable' });
});

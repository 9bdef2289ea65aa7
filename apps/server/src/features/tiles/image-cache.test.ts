import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, expect, test, vi } from 'vitest';
import { createImageCache } from './image-cache';

const IMAGE = Buffer.alloc(100, 1);

let directory;
let renderImage;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'image-cache-'));
  renderImage = vi.fn(async () => IMAGE);
  return () => rm(directory, { recursive: true });
});

const createCache = () => createImageCache({ directory, maxByteCount: 250, logger: { warn() {} } });

test('renders once for concurrent requests', async () => {
  const cache = createCache();

  await Promise.all([cache.getImage('a', renderImage), cache.getImage('a', renderImage)]);

  expect(renderImage).toHaveBeenCalledOnce();
});

test('reads a stored image after a restart', async () => {
  await createCache().getImage('a', renderImage);

  expect(await createCache().getImage('a', async () => null)).toEqual(IMAGE);
});

test('stays within maxByteCount across restarts', async () => {
  for (const key of ['a', 'b', 'c', 'd']) await createCache().getImage(key, renderImage);

  expect(await readdir(directory)).toHaveLength(2);
});

test('evicts the least recently used image', async () => {
  const cache = createCache();

  for (const key of ['a', 'b', 'a', 'c']) await cache.getImage(key, renderImage);

  expect(await cache.getImage('b', async () => null)).toBeNull();
});

test('renders again after a failure', async () => {
  const cache = createCache();
  renderImage.mockRejectedValueOnce(new Error('worker exited'));
  await expect(cache.getImage('a', renderImage)).rejects.toThrow('worker exited');

  expect(await cache.getImage('a', renderImage)).toEqual(IMAGE);
});

test('returns the image when the directory is unusable', async () => {
  await rm(directory, { recursive: true });
  await writeFile(directory, '');

  expect(await createCache().getImage('a', renderImage)).toEqual(IMAGE);
});

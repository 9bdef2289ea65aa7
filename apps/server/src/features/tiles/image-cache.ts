import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LRUCache } from 'lru-cache';
import type { Logger } from '../../http/logging';

/** Returns null when there is nothing to draw; that result is not stored. */
type RenderImage = () => Promise<Uint8Array | null>;

interface ImageCache {
  /** Concurrent calls with one `key` share one read or rendering. */
  getImage(key: string, renderImage: RenderImage): Promise<Uint8Array | null>;
}

interface ImageCacheOptions {
  directory: string;
  maxByteCount: number;
  logger: Logger;
}

/** A disk cache that evicts the least recently used files. A disk error only costs a rendering. */
export function createImageCache({
  directory,
  maxByteCount,
  logger,
}: ImageCacheOptions): ImageCache {
  const pendingImages = new Map<string, Promise<Uint8Array | null>>();
  const evictedPaths: string[] = [];
  const knownFiles = new LRUCache<string, true>({
    maxSize: maxByteCount,
    noDisposeOnSet: true,
    dispose: (_value, filePath) => evictedPaths.push(filePath),
  });
  let directoryScan: Promise<void> | undefined;

  function logDiskError(error: unknown): void {
    logger.warn({ err: error }, 'image cache is unavailable');
  }

  async function recordUse(filePath: string, byteCount: number): Promise<void> {
    knownFiles.set(filePath, true, { size: Math.max(1, byteCount) });
    await Promise.all(
      evictedPaths.splice(0).map((evictedPath) => rm(evictedPath, { force: true })),
    );
  }

  /** Counts the files of earlier runs toward the size limit. */
  async function scanDirectory(): Promise<void> {
    await mkdir(directory, { recursive: true });
    for (const fileName of await readdir(directory)) {
      const filePath = path.join(directory, fileName);
      const stats = await stat(filePath).catch(() => null);
      if (stats) await recordUse(filePath, stats.size);
    }
  }

  async function storeImage(filePath: string, image: Uint8Array): Promise<void> {
    const temporaryPath = `${filePath}.${randomUUID()}`;
    await mkdir(directory, { recursive: true });
    try {
      await writeFile(temporaryPath, image);
      await rename(temporaryPath, filePath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  async function loadImage(key: string, renderImage: RenderImage): Promise<Uint8Array | null> {
    directoryScan ??= scanDirectory().catch(logDiskError);
    await directoryScan;
    const filePath = path.join(directory, createHash('sha256').update(key).digest('hex'));
    const storedImage = await readFile(filePath).catch(() => null);
    const image = storedImage ?? (await renderImage());
    if (image === null) return null;
    if (storedImage === null) await storeImage(filePath, image).catch(logDiskError);
    await recordUse(filePath, image.length).catch(logDiskError);
    return image;
  }

  return {
    getImage(key, renderImage) {
      let image = pendingImages.get(key);
      if (image === undefined) {
        image = loadImage(key, renderImage).finally(() => pendingImages.delete(key));
        pendingImages.set(key, image);
      }
      return image;
    },
  };
}

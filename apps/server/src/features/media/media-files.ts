import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Makes a rename into `path` survive a power failure. Windows cannot flush a directory. */
async function flushDirectory(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const directory = await open(path);
  await directory.sync().finally(() => directory.close());
}

/** The layout of media under STORAGE_DIRECTORY. Every id is a validated UUID. */
export function createMediaFiles(storageDirectory: string) {
  // It is on the same volume as the media, so that a rename is atomic.
  const temporaryDirectory = join(storageDirectory, 'uploads');

  function getUserDirectory(userId: string): string {
    return join(storageDirectory, 'media', userId.slice(0, 2), userId);
  }

  function getFilePath(userId: string, mediaId: string): string {
    return join(getUserDirectory(userId), mediaId.toLowerCase());
  }

  return {
    getFilePath,

    /** Flushes `content` to a temporary file, which is removed after `consumeFile` settles. */
    async runWithTemporaryFile(
      content: AsyncIterable<Uint8Array>,
      consumeFile: (temporaryPath: string) => Promise<void>,
    ): Promise<void> {
      await mkdir(temporaryDirectory, { recursive: true });
      const temporaryPath = join(temporaryDirectory, randomUUID());
      try {
        await writeFile(temporaryPath, content, { flush: true, mode: 0o600 });
        await consumeFile(temporaryPath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async moveFile(temporaryPath: string, userId: string, mediaId: string): Promise<void> {
      const filePath = getFilePath(userId, mediaId);
      await mkdir(dirname(filePath), { recursive: true });
      await rename(temporaryPath, filePath);
      await flushDirectory(dirname(filePath));
    },

    deleteFile(userId: string, mediaId: string): Promise<void> {
      return rm(getFilePath(userId, mediaId), { force: true });
    },

    deleteUserFiles(userId: string): Promise<void> {
      return rm(getUserDirectory(userId), { recursive: true, force: true });
    },

    async deleteTemporaryFiles(modifiedBeforeMs: number): Promise<void> {
      await mkdir(temporaryDirectory, { recursive: true });
      for (const fileName of await readdir(temporaryDirectory)) {
        const path = join(temporaryDirectory, fileName);
        // An upload that completes during this loop removes its own file.
        const stats = await stat(path).catch(() => null);
        if (stats !== null && stats.mtimeMs < modifiedBeforeMs) await rm(path, { force: true });
      }
    },
  };
}

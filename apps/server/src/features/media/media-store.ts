import { readFile } from 'node:fs/promises';
import { ApiError } from '@hiking/api/errors';
import { DAY_MS, type Clock } from '@hiking/domain/time';
import type { BaseConfig } from '../../config';
import type { Database } from '../../database/database';
import { isActiveUser } from '../users/repository';
import { createMediaFiles } from './media-files';
import * as repository from './repository';
import type { Media } from './tables';

export const MAX_STORED_BYTES_PER_USER = 20 * 1024 ** 3;
export const UNREFERENCED_MEDIA_TTL_MS = 30 * DAY_MS;
const MAX_FILES_PER_SWEEP = 10_000;

type Content = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

interface MediaStoreDependencies {
  config: BaseConfig;
  database: Database;
  clock: Clock;
}

export type MediaStore = ReturnType<typeof createMediaStore>;

/** Yields `content`, and throws as soon as its size is known to differ from `expectedByteCount`. */
async function* checkByteCount(content: Content, expectedByteCount: number) {
  let byteCount = 0;
  for await (const chunk of content) {
    byteCount += chunk.length;
    if (byteCount > expectedByteCount) {
      throw new ApiError('payloadTooLarge', `Content exceeds byteCount (${expectedByteCount})`);
    }
    yield chunk;
  }
  if (byteCount < expectedByteCount) {
    throw new ApiError('invalidRequest', `Content has ${byteCount} of ${expectedByteCount} bytes`);
  }
}

/**
 * Stores each user's immutable files: a row in `media` and a file under STORAGE_DIRECTORY. To keep
 * a file beyond UNREFERENCED_MEDIA_TTL_MS, refer to its row with a foreign key.
 */
export function createMediaStore({ config, database, clock }: MediaStoreDependencies) {
  const files = createMediaFiles(config.storageDirectory);

  /** Throws notFound unless `mediaId` is stored and belongs to `userId`. */
  async function getMedia(
    userId: string,
    mediaId: string,
    transaction = database,
  ): Promise<Media & { filePath: string }> {
    const media = await repository.findMedia(transaction, mediaId);
    if (media?.userId !== userId) throw new ApiError('notFound', `Media ${mediaId} does not exist`);
    return { ...media, filePath: files.getFilePath(userId, mediaId) };
  }

  /** Throws conflict when the id belongs to another user. */
  async function isStored({ id, userId }: Media): Promise<boolean> {
    const storedMedia = await repository.findMedia(database, id);
    if (storedMedia !== undefined && storedMedia.userId !== userId) {
      throw new ApiError('conflict', `Media id ${id} is in use`);
    }
    return storedMedia !== undefined;
  }

  async function checkQuota({ userId, byteCount }: Media): Promise<void> {
    const totalByteCount = byteCount + (await repository.getTotalByteCount(database, userId));
    if (totalByteCount > MAX_STORED_BYTES_PER_USER) {
      throw new ApiError(
        'payloadTooLarge',
        `Total size ${totalByteCount} exceeds MAX_STORED_BYTES_PER_USER (${MAX_STORED_BYTES_PER_USER})`,
      );
    }
  }

  return {
    getMedia,
    isStored,

    /** The first complete content stored under `media.id` is kept; a repeat changes nothing. */
    async storeMedia(media: Media, content: Content): Promise<void> {
      // A signed upload path outlives the sessions of a deleted account.
      if (!(await isActiveUser(database, media.userId))) {
        throw new ApiError('gone', `User ${media.userId} is deleted`);
      }
      await checkQuota(media);
      await files.runWithTemporaryFile(checkByteCount(content, media.byteCount), (temporaryPath) =>
        database.transaction().execute(async (transaction) => {
          if (await repository.insertMedia(transaction, media, clock.getTimeMs())) {
            await files.moveFile(temporaryPath, media.userId, media.id);
          }
        }),
      );
      // Another user's concurrent upload may have taken the id.
      await getMedia(media.userId, media.id);
    },

    async readMedia(userId: string, mediaId: string): Promise<Buffer> {
      const { filePath } = await getMedia(userId, mediaId);
      return readFile(filePath);
    },

    /** Idempotent. */
    async deleteMedia(userId: string, mediaId: string): Promise<void> {
      await repository.deleteMedia(database, userId, mediaId);
      await files.deleteFile(userId, mediaId);
    },

    /** Removes every file of `userId`, whose rows are deleted with the user. */
    deleteUserFiles: files.deleteUserFiles,

    async deleteUnreferencedMedia(): Promise<void> {
      const createdBeforeMs = clock.getTimeMs() - UNREFERENCED_MEDIA_TTL_MS;
      const rows = await repository.deleteUnreferencedMedia(
        database,
        createdBeforeMs,
        MAX_FILES_PER_SWEEP,
      );
      for (const { userId, id } of rows) await files.deleteFile(userId, id);
    },

    /** Removes the temporary files that a killed process left. */
    deleteInterruptedUploads: () => files.deleteTemporaryFiles(clock.getTimeMs() - DAY_MS),
  };
}

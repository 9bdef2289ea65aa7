import { ApiError } from '@hiking/api/errors';
import { MESSAGE_PAGE_SIZE, type Message, type ThreadChanges } from '@hiking/api/messages';
import type { SignedPhoto } from '@hiking/api/photos';
import type { Database } from '../../database/database';
import type { PhotoService } from '../photos/service';
import * as repository from './repository';
import type { ThreadDirectory } from './thread-directory';
import { advanceReadMarker, getReadMarker } from './thread-repository';

/** A client that is further behind gets the newest page at once, instead of every change. */
export const MAX_REPLAYED_CHANGES = 5 * MESSAGE_PAGE_SIZE;

interface ThreadReaderDependencies {
  database: Database;
  photos: PhotoService;
  threads: ThreadDirectory;
}

export type ThreadReader = ReturnType<typeof createThreadReader>;

export function createThreadReader({ database, photos, threads }: ThreadReaderDependencies) {
  async function toMessages(rows: repository.MessageRow[]): Promise<Message[]> {
    const photosById = await photos.signPhotos(rows.flatMap(({ photoId }) => photoId ?? []));
    return rows.map(({ photoId, displayName, ...row }) => ({
      ...row,
      displayName: row.isDeleted ? '' : (displayName ?? ''),
      photo: photoId === null ? null : (photosById.get(photoId) ?? null),
    }));
  }

  async function listPageBefore(threadId: string, sequenceNumber: number): Promise<Message[]> {
    return toMessages(
      await repository.listMessagesBefore(database, threadId, sequenceNumber, MESSAGE_PAGE_SIZE),
    );
  }

  async function listChangedPage(threadId: string, afterRevision: number) {
    const rows = await repository.listChangedMessages(
      database,
      threadId,
      afterRevision,
      MESSAGE_PAGE_SIZE,
    );
    return {
      messages: await toMessages(rows),
      revision: rows.at(-1)?.revision ?? afterRevision,
      hasMore: rows.length === MESSAGE_PAGE_SIZE,
    };
  }

  return {
    /** Checks no access. */
    async findMessage(messageId: string): Promise<Message | undefined> {
      const row = await repository.findMessage(database, messageId);
      return row && (await toMessages([row]))[0];
    },

    async listChanges(
      userId: string,
      threadId: string,
      afterRevision: number | undefined,
    ): Promise<ThreadChanges> {
      const { revision, lastSequenceNumber } = await threads.getReadableThread(userId, threadId);
      const readSequenceNumber = await getReadMarker(database, threadId, userId);
      const canReplay =
        afterRevision !== undefined &&
        afterRevision <= revision &&
        afterRevision >= revision - MAX_REPLAYED_CHANGES;
      if (canReplay) {
        return {
          readSequenceNumber,
          isReset: false,
          ...(await listChangedPage(threadId, afterRevision)),
        };
      }
      const messages = await listPageBefore(threadId, lastSequenceNumber + 1);
      return { readSequenceNumber, isReset: true, messages, revision, hasMore: false };
    },

    async listOlderMessages(userId: string, threadId: string, beforeSequenceNumber: number) {
      await threads.getReadableThread(userId, threadId);
      return { messages: await listPageBefore(threadId, beforeSequenceNumber) };
    },

    async markRead(userId: string, threadId: string, readSequenceNumber: number): Promise<void> {
      const { lastSequenceNumber } = await threads.getReadableThread(userId, threadId);
      const sequenceNumber = Math.min(readSequenceNumber, lastSequenceNumber);
      await advanceReadMarker(database, { threadId, userId, sequenceNumber });
    },

    async signPhoto(userId: string, threadId: string, photoId: string): Promise<SignedPhoto> {
      await threads.getReadableThread(userId, threadId);
      const [message] = await repository.listMessageKeys(database, { threadId, photoId });
      const photo = message && (await photos.signPhotos([photoId])).get(photoId);
      if (!photo) throw new ApiError('notFound', `Thread ${threadId} has no photo ${photoId}`);
      return photo;
    },
  };
}

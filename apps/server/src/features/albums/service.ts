import {
  albumChannel,
  MAX_ALBUM_PHOTOS,
  MAX_ALBUM_PHOTOS_PER_USER,
  type AlbumPhoto,
} from '@hiking/api/albums';
import { ApiError } from '@hiking/api/errors';
import type { Clock } from '@hiking/domain/time';
import type { Database } from '../../database/database';
import type { MessageService } from '../messages/service';
import { createThreadNotFoundError } from '../messages/thread-directory';
import { lockThread } from '../messages/thread-repository';
import type { ModerationService } from '../moderation/service';
import type { UserContent } from '../moderation/tables';
import type { PhotoService } from '../photos/service';
import type { RealtimeHub } from '../realtime/realtime-hub';
import { insertEntry, listEntries, type AlbumEntryKey } from './repository';

interface AlbumDependencies {
  database: Database;
  clock: Clock;
  messages: MessageService;
  moderation: ModerationService;
  photos: PhotoService;
  realtime: RealtimeHub;
}

function createPhotoNotFoundError(photoId: string): ApiError {
  return new ApiError('notFound', `Album photo ${photoId} does not exist`);
}

/** Each thread has an album for its users, whatever its kind. */
export class AlbumService {
  constructor(private readonly dependencies: AlbumDependencies) {
    dependencies.realtime.registerChannel(albumChannel, {
      canSubscribe: (userId, threadId) => dependencies.messages.hasAccess(userId, threadId),
    });
    dependencies.moderation.registerContentType('albumPhoto', {
      findContent: (viewerId, photoId) => this.findContent(viewerId, photoId),
      removeContent: async (photoId) => void (await this.deletePhotos({ photoId })),
    });
  }

  async listPhotos(userId: string, threadId: string): Promise<AlbumPhoto[]> {
    await this.checkAccess(userId, threadId);
    return this.signPhotos({ threadId });
  }

  async getPhoto({ userId, threadId, photoId }: AlbumEntryKey): Promise<AlbumPhoto> {
    await this.checkAccess(userId, threadId);
    const [photo] = await this.signPhotos({ threadId, photoId });
    if (photo === undefined) throw createPhotoNotFoundError(photoId);
    return photo;
  }

  async addPhoto(key: AlbumEntryKey): Promise<AlbumPhoto> {
    const { clock, database, moderation, photos, realtime } = this.dependencies;
    const { userId, threadId, photoId } = key;
    await this.checkAccess(userId, threadId);
    await moderation.checkPost(userId, []);

    await database.transaction().execute(async (transaction) => {
      if (!(await lockThread(transaction, threadId))) throw createThreadNotFoundError(threadId);
      const entries = await listEntries(transaction, { threadId });
      const ownEntries = entries.filter((entry) => entry.userId === userId);
      if (ownEntries.some((entry) => entry.photoId === photoId)) return;
      if (entries.length >= MAX_ALBUM_PHOTOS || ownEntries.length >= MAX_ALBUM_PHOTOS_PER_USER) {
        throw new ApiError(
          'conflict',
          `The album is at MAX_ALBUM_PHOTOS (${MAX_ALBUM_PHOTOS}) or MAX_ALBUM_PHOTOS_PER_USER (${MAX_ALBUM_PHOTOS_PER_USER})`,
        );
      }
      await photos.attachPhoto(transaction, userId, photoId);
      if (!(await insertEntry(transaction, key, clock.getTimeMs()))) {
        throw new ApiError('invalidRequest', `Photo ${photoId} is in another album`);
      }
    });
    await realtime.publishEvent(albumChannel, threadId, { addedPhotoId: photoId });
    return this.getPhoto(key);
  }

  /** The owner can delete a photo even after losing access to the album. */
  async deleteOwnPhoto(key: AlbumEntryKey): Promise<void> {
    if ((await this.deletePhotos(key)) === 0) throw createPhotoNotFoundError(key.photoId);
  }

  /** Deletes the user's photos in one album, or else in all albums. */
  async deleteUserPhotos(userId: string, threadId?: string): Promise<void> {
    await this.deletePhotos({ userId, threadId });
  }

  /** Deletes the photos whose thread no longer exists. */
  async deleteOrphanedPhotos(): Promise<void> {
    await this.deletePhotos({ threadId: null });
  }

  /** Returns the number of deleted photos. */
  private async deletePhotos(filter: Partial<AlbumEntryKey> | { threadId: null }): Promise<number> {
    const { database, photos, realtime } = this.dependencies;
    const entries = await listEntries(database, filter);
    const photoIds = entries.map(({ photoId }) => photoId);
    await database
      .transaction()
      .execute((transaction) => photos.deletePhotos(transaction, photoIds));
    for (const threadId of new Set(entries.flatMap((entry) => entry.threadId ?? []))) {
      await realtime.publishEvent(albumChannel, threadId, { addedPhotoId: null });
    }
    return entries.length;
  }

  private async signPhotos(filter: Partial<AlbumEntryKey>): Promise<AlbumPhoto[]> {
    const { database, photos } = this.dependencies;
    const entries = await listEntries(database, filter);
    const photosById = await photos.signPhotos(entries.map(({ photoId }) => photoId));
    return entries.flatMap((entry) => {
      const photo = photosById.get(entry.photoId);
      return photo ? { ...entry, ...photo } : [];
    });
  }

  private async findContent(viewerId: string, photoId: string): Promise<UserContent | null> {
    const { database, messages } = this.dependencies;
    const [entry] = await listEntries(database, { photoId });
    if (!entry?.threadId || !(await messages.hasAccess(viewerId, entry.threadId))) return null;
    return { authorId: entry.userId, text: '', photoId };
  }

  private async checkAccess(userId: string, threadId: string): Promise<void> {
    const hasAccess = await this.dependencies.messages.hasAccess(userId, threadId);
    if (!hasAccess) throw createThreadNotFoundError(threadId);
  }
}

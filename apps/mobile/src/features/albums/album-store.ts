import {
  addAlbumPhotoEndpoint,
  deleteAlbumPhotoEndpoint,
  getAlbumPhotoEndpoint,
  listAlbumPhotosEndpoint,
  type AlbumPhoto,
} from '@hiking/api/albums';
import type { ApiClient } from '@hiking/api/client';
import { hasErrorCode } from '@hiking/api/errors';
import type { AccountDatabase } from '../../database/account-database';
import type { Photo } from '../../platform/photo-picker';
import { coalesceRuns } from '../../sync/coalesce-runs';
import type { Outbox } from '../../sync/outbox';
import { isEntryOf } from '../../sync/outbox-entry';
import { createSerialQueue } from '../../sync/serial-queue';
import type { ModerationStore } from '../moderation/moderation-store';
import type { PhotoStore } from '../photos/photo-store';
import {
  addPhotoOperation,
  deletePhotoOperation,
  type AlbumPhotoKey,
  type AlbumUpload,
} from './album-items';
import { albumsTable } from './tables';

interface AlbumStoreDependencies {
  api: ApiClient;
  database: AccountDatabase;
  moderation: ModerationStore;
  outbox: Outbox;
  photos: PhotoStore;
}

/** The shared albums of one account. Each write is stored in the outbox, and sent when possible. */
export class AlbumStore {
  private readonly dependencies: AlbumStoreDependencies;
  private readonly refreshersByThreadId = new Map<string, () => Promise<void>>();
  /** Keeps a list that was requested before a write from replacing the result of that write. */
  private readonly enqueueTask = createSerialQueue();

  constructor(dependencies: AlbumStoreDependencies) {
    this.dependencies = dependencies;
    dependencies.outbox.registerHandler(addPhotoOperation, (upload) =>
      this.sendOrDiscardPhoto(upload),
    );
    dependencies.outbox.registerHandler(deletePhotoOperation, (key) => this.sendDeletion(key));
  }

  refreshAlbum(threadId: string): Promise<void> {
    const refreshPhotos =
      this.refreshersByThreadId.get(threadId) ??
      coalesceRuns(() => this.enqueueTask(() => this.pullPhotos(threadId)));
    this.refreshersByThreadId.set(threadId, refreshPhotos);
    return refreshPhotos();
  }

  /** Adds one photo to the stored album, which costs far less than `refreshAlbum`. */
  pullPhoto(key: AlbumPhotoKey): Promise<void> {
    return this.enqueueTask(async () => {
      const photo = await this.dependencies.api.request(getAlbumPhotoEndpoint, { params: key });
      await this.prependPhoto(key.threadId, photo);
    });
  }

  /** Queues every photo that it can, and then rejects with the first failure. */
  async addPhotos(threadId: string, pickedPhotos: readonly Photo[]): Promise<void> {
    const errors: unknown[] = [];
    for (const pickedPhoto of pickedPhotos) {
      await this.enqueuePhoto(threadId, pickedPhoto).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  /** An unsent photo is deleted on the server too, because only its response may be missing. */
  async deletePhoto(key: AlbumPhotoKey): Promise<void> {
    const { database, outbox, photos } = this.dependencies;
    await database.write(async (transaction) => {
      await outbox.cancelEntries(transaction, key.photoId);
      await outbox.enqueue(transaction, deletePhotoOperation, key.photoId, key);
    });
    await photos.removePhoto(key.photoId);
  }

  private async enqueuePhoto(threadId: string, pickedPhoto: Photo): Promise<void> {
    const { database, outbox, photos } = this.dependencies;
    const { id: photoId, ...size } = await photos.keepPhoto(pickedPhoto);
    await database.write((transaction) =>
      outbox.enqueue(transaction, addPhotoOperation, photoId, { threadId, photoId, ...size }),
    );
  }

  /** After notFound, `pullPhotos` discards the album's uploads if access to it has ended. */
  private async sendOrDiscardPhoto(upload: AlbumUpload): Promise<void> {
    try {
      await this.sendPhoto(upload);
    } catch (error) {
      if (hasErrorCode(error, 'notFound')) await this.refreshAlbum(upload.threadId);
      throw error;
    }
  }

  private async sendPhoto({ threadId, photoId, byteCount }: AlbumUpload): Promise<void> {
    const { api, moderation, photos } = this.dependencies;
    await moderation.sendTermsAcceptance();
    await photos.uploadPhoto({ id: photoId, byteCount });
    const photo = await api.request(addAlbumPhotoEndpoint, { params: { threadId, photoId } });
    await this.enqueueTask(() => this.prependPhoto(threadId, photo));
    await photos.releasePhoto(photoId);
  }

  private async sendDeletion(key: AlbumPhotoKey): Promise<void> {
    await this.dependencies.api
      .request(deleteAlbumPhotoEndpoint, { params: key })
      .catch((error: unknown) => {
        if (!hasErrorCode(error, 'notFound')) throw error;
      });
    await this.enqueueTask(async () => {
      const storedPhotos = await this.readPhotos(key.threadId);
      await this.storePhotos(
        key.threadId,
        storedPhotos.filter(({ id }) => id !== key.photoId),
      );
    });
  }

  private async pullPhotos(threadId: string): Promise<void> {
    try {
      const { photos } = await this.dependencies.api.request(listAlbumPhotosEndpoint, {
        params: { threadId },
      });
      await this.storePhotos(threadId, photos);
    } catch (error) {
      if (hasErrorCode(error, 'notFound')) await this.clearAlbum(threadId);
      throw error;
    }
  }

  /** Also discards the unsent photos, because no screen could show them as rejected. */
  private async clearAlbum(threadId: string): Promise<void> {
    const { outbox, photos } = this.dependencies;
    await this.storePhotos(threadId, []);
    for (const entry of outbox.store.getState().entries) {
      if (!isEntryOf(entry, addPhotoOperation) || entry.payload.threadId !== threadId) continue;
      await outbox.discardEntry(entry.id);
      await photos.removePhoto(entry.payload.photoId);
    }
  }

  private async prependPhoto(threadId: string, photo: AlbumPhoto): Promise<void> {
    const storedPhotos = await this.readPhotos(threadId);
    if (storedPhotos.some(({ id }) => id === photo.id)) return;
    await this.storePhotos(threadId, [photo, ...storedPhotos]);
  }

  private async readPhotos(threadId: string): Promise<AlbumPhoto[]> {
    return (await this.dependencies.database.findRow(albumsTable, threadId))?.photos ?? [];
  }

  /** Also removes the cached files of the photos that have left the album. */
  private async storePhotos(threadId: string, albumPhotos: AlbumPhoto[]): Promise<void> {
    const { database, photos } = this.dependencies;
    const photoIds = new Set(albumPhotos.map(({ id }) => id));
    const removedPhotos = (await this.readPhotos(threadId)).filter(({ id }) => !photoIds.has(id));
    await database.write((transaction) =>
      transaction.upsertRow(albumsTable, { id: threadId, photos: albumPhotos }),
    );
    for (const { id } of removedPhotos) await photos.removePhoto(id);
  }
}

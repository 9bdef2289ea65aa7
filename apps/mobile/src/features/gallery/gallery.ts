import type { ApiClient } from '@hiking/api/client';
import { ApiError, hasErrorCode } from '@hiking/api/errors';
import {
  addGalleryPhotoEndpoint,
  deleteGalleryPhotoEndpoint,
  listGalleryPhotosEndpoint,
  type GalleryPhoto,
} from '@hiking/api/gallery';
import type { Clock } from '@hiking/domain/time';
import { Q } from '@nozbe/watermelondb';
import type { AccountDatabase, LiveQuery } from '../../database/account-database';
import type { Photo } from '../../platform/photo-picker';
import type { Outbox } from '../../sync/outbox';
import { isEntryOf, outboxTable, type OutboxOperation } from '../../sync/outbox-entry';
import type { PhotoStore } from '../photos/photo-store';
import { uploadRecordOperation } from '../records/storage/record-operations';
import { recordsTable } from '../records/storage/tables';
import { galleryPhotosTable } from './tables';

type PhotoUpload = GalleryPhoto & { byteCount: number };

// Both use one queue and the photo's id as `subjectId`, so a deletion never overtakes its upload.
const addPhotoOperation: OutboxOperation<PhotoUpload> = { name: 'gallery.add', queue: 'media' };
const deletePhotoOperation: OutboxOperation<{ photoId: string }> = {
  name: 'gallery.delete',
  queue: 'media',
};

interface GalleryDependencies {
  api: ApiClient;
  clock: Clock;
  database: AccountDatabase;
  outbox: Outbox;
  photos: PhotoStore;
}

/** The account's proof photos and AR photos. Each change is local first and sent by the outbox. */
export class Gallery {
  private readonly dependencies: GalleryDependencies;

  constructor(dependencies: GalleryDependencies) {
    this.dependencies = dependencies;
    const { api, outbox } = dependencies;
    outbox.registerHandler(addPhotoOperation, (upload) => this.uploadPhoto(upload));
    outbox.registerHandler(deletePhotoOperation, (params) =>
      api.request(deleteGalleryPhotoEndpoint, { params }),
    );
  }

  /** Observes a record's proof photos, or the AR photos for a null `recordId`, newest first. */
  observePhotos(recordId: string | null): LiveQuery<GalleryPhoto[]> {
    return this.dependencies.database.observeRows(
      galleryPhotosTable,
      galleryPhotosTable.where('recordId', recordId),
      galleryPhotosTable.sortBy('createdAt', Q.desc),
    );
  }

  async addPhoto(image: Photo, recordId: string | null): Promise<void> {
    const { clock, database, outbox, photos } = this.dependencies;
    const { id, byteCount } = await photos.keepPhoto(image);
    const photo = { id, recordId, createdAt: Math.round(clock.getTimeMs()) };
    await database.write(async (transaction) => {
      transaction.insertRow(galleryPhotosTable, photo);
      await outbox.enqueue(transaction, addPhotoOperation, id, { ...photo, byteCount });
    });
  }

  async deletePhoto(photoId: string): Promise<void> {
    const { database, outbox, photos } = this.dependencies;
    await database.write(async (transaction) => {
      transaction.deleteRow(galleryPhotosTable, photoId);
      await outbox.cancelEntries(transaction, photoId);
      await outbox.enqueue(transaction, deletePhotoOperation, photoId, { photoId });
    });
    await photos.removePhoto(photoId);
  }

  /** Applies what other phones added or deleted. A photo with an unsent change is left as it is. */
  async pullPhotos(): Promise<void> {
    const { api, database, photos } = this.dependencies;
    // Read before the request, so that a change made while it runs is not undone.
    const { localIds, unsentIds } = await database.write(async () => ({
      localIds: new Set((await database.fetchRows(galleryPhotosTable)).map(({ id }) => id)),
      unsentIds: new Set((await database.fetchRows(outboxTable)).map(({ subjectId }) => subjectId)),
    }));
    const { photos: serverPhotos } = await api.request(listGalleryPhotosEndpoint, {});

    const serverIds = new Set(serverPhotos.map(({ id }) => id));
    const addedPhotos = serverPhotos.filter(({ id }) => !localIds.has(id) && !unsentIds.has(id));
    const deletedIds = [...localIds].filter((id) => !serverIds.has(id) && !unsentIds.has(id));
    await database.write((transaction) => {
      for (const photo of addedPhotos) transaction.upsertRow(galleryPhotosTable, photo);
      for (const id of deletedIds) transaction.deleteRow(galleryPhotosTable, id);
    });
    for (const id of deletedIds) await photos.removePhoto(id);
  }

  private async uploadPhoto({ id, byteCount, ...body }: PhotoUpload): Promise<void> {
    const { api, photos } = this.dependencies;
    try {
      if (body.recordId !== null) await this.assertRecordUploaded(body.recordId);
      await photos.uploadPhoto({ id, byteCount });
      await api.request(addGalleryPhotoEndpoint, { params: { photoId: id }, body });
    } catch (error) {
      if (!hasErrorCode(error, 'gone')) throw error;
      return this.deletePhoto(id);
    }
    await photos.releasePhoto(id);
  }

  /** Throws `gone` for a deleted record, and a retryable error while its upload is pending. */
  private async assertRecordUploaded(recordId: string): Promise<void> {
    const { database, outbox } = this.dependencies;
    if ((await database.findRow(recordsTable, recordId)) === null) {
      throw new ApiError('gone', `Record ${recordId} was deleted`);
    }
    const isPending = (await outbox.getEntries(recordId)).some(
      (entry) => entry.state === 'pending' && isEntryOf(entry, uploadRecordOperation),
    );
    if (isPending) throw new ApiError('unavailable', `Record ${recordId} is not uploaded yet`);
  }
}

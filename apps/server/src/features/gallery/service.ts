import { ApiError } from '@hiking/api/errors';
import { MAX_GALLERY_PHOTO_COUNT, type GalleryPhoto } from '@hiking/api/gallery';
import type { Database } from '../../database/database';
import type { PhotoService } from '../photos/service';
import { hasTombstone, writeChange } from '../records/change-repository';
import type { RecordListener } from '../records/record-events';
import { findRecord } from '../records/repository';
import { countGalleryPhotos, insertGalleryPhoto, listGalleryPhotos } from './repository';

interface GalleryServiceDependencies {
  database: Database;
  photos: PhotoService;
}

async function assertOwnRecord(database: Database, userId: string, recordId: string) {
  if (await findRecord(database, userId, recordId)) return;
  const isDeleted = await hasTombstone(database, userId, recordId);
  throw new ApiError(isDeleted ? 'gone' : 'notFound', `Record ${recordId} does not exist`);
}

/** The proof photos and AR photos of each user. Only their owner can see them. */
export class GalleryService {
  constructor(private readonly dependencies: GalleryServiceDependencies) {}

  listPhotos(userId: string): Promise<GalleryPhoto[]> {
    return listGalleryPhotos(this.dependencies.database, { userId });
  }

  addPhoto(userId: string, photo: GalleryPhoto): Promise<void> {
    const { database, photos } = this.dependencies;
    // The lock of writeChange excludes a concurrent deletion of the record.
    return writeChange(database, userId, async (transaction) => {
      if (photo.recordId !== null) await assertOwnRecord(transaction, userId, photo.recordId);
      await photos.attachPhoto(transaction, userId, photo.id);
      await insertGalleryPhoto(transaction, userId, photo);
      if ((await countGalleryPhotos(transaction, userId)) > MAX_GALLERY_PHOTO_COUNT) {
        throw new ApiError(
          'payloadTooLarge',
          `The photo count exceeds MAX_GALLERY_PHOTO_COUNT (${MAX_GALLERY_PHOTO_COUNT})`,
        );
      }
    });
  }

  deletePhoto(userId: string, photoId: string): Promise<void> {
    const { database, photos } = this.dependencies;
    return database.transaction().execute(async (transaction) => {
      const [photo] = await listGalleryPhotos(transaction, { userId, id: photoId });
      if (photo) await photos.deletePhotos(transaction, [photo.id]);
    });
  }

  readonly deleteRecordPhotos: RecordListener = async (transaction, { type, record }) => {
    if (type !== 'deleted') return;
    const filter = { userId: record.userId, recordId: record.id };
    const photoIds = (await listGalleryPhotos(transaction, filter)).map(({ id }) => id);
    await this.dependencies.photos.deletePhotos(transaction, photoIds);
  };
}

import { randomUUID } from 'node:crypto';
import { ApiError } from '@hiking/api/errors';
import type { SignedPhoto } from '@hiking/api/photos';
import { DAY_MS, type Clock } from '@hiking/domain/time';
import * as v from 'valibot';
import type { Database } from '../../database/database';
import { createJobHandler, defineJob, enqueueJob, type JobHandler } from '../../jobs/job';
import type { MediaSigner } from '../media/media-signer';
import type { MediaStore } from '../media/media-store';
import { deleteMedia as deleteMediaRow } from '../media/repository';
import { processPhoto, type ProcessedPhoto } from './process-photo';
import * as repository from './repository';
import type { StoredPhoto } from './tables';

export const UNATTACHED_PHOTO_TTL_MS = 7 * DAY_MS;

const deletePhotoFilesJob = defineJob({
  name: 'deletePhotoFiles',
  runner: 'standard',
  maxAttempts: 10,
  payloadSchema: v.object({ userId: v.string(), mediaIds: v.array(v.string()) }),
});

interface PhotoServiceDependencies {
  database: Database;
  clock: Clock;
  mediaStore: MediaStore;
  mediaSigner: MediaSigner;
}

function createNotFoundError(photoId: string): ApiError {
  return new ApiError('notFound', `Photo ${photoId} does not exist`);
}

/** Photos without metadata. The feature that attaches a photo decides who gets its signed URLs. */
export class PhotoService {
  constructor(private readonly dependencies: PhotoServiceDependencies) {}

  /** Processes the upload whose media id is `photoId`, then deletes that upload. */
  async storePhoto(userId: string, photoId: string): Promise<SignedPhoto> {
    const { database, mediaStore } = this.dependencies;
    const isStored = async () => (await repository.findPhoto(database, photoId)) !== undefined;
    try {
      if (!(await isStored())) await this.processUpload(userId, photoId);
    } catch (error) {
      // A concurrent request may have stored the photo and deleted the upload.
      if (!(await isStored())) throw error;
    }
    const photo = await this.signOwnPhoto(userId, photoId);
    await mediaStore.deleteMedia(userId, photoId);
    return photo;
  }

  /** Keeps the photo until `deletePhotos`. Throws notFound unless it belongs to `userId`. */
  async attachPhoto(transaction: Database, userId: string, photoId: string): Promise<void> {
    const isOwnPhoto = await repository.markPhotoAttached(transaction, userId, photoId);
    if (!isOwnPhoto) throw createNotFoundError(photoId);
  }

  async signOwnPhoto(userId: string, photoId: string): Promise<SignedPhoto> {
    return this.signPhoto(await this.getOwnPhoto(userId, photoId));
  }

  /** The URLs grant access without a session, so the caller must check access first. */
  async signPhotos(photoIds: readonly string[]): Promise<Map<string, SignedPhoto>> {
    const photos = await repository.listPhotos(this.dependencies.database, photoIds);
    return new Map(photos.map((photo) => [photo.id, this.signPhoto(photo)]));
  }

  async readPhoto(
    userId: string,
    photoId: string,
    variant: 'original' | 'thumbnail',
  ): Promise<Buffer> {
    const photo = await this.getOwnPhoto(userId, photoId);
    return this.dependencies.mediaStore.readMedia(userId, photo[`${variant}MediaId`]);
  }

  /** Stores an unattached photo at the size of the thumbnail of `photoId`, and returns its id. */
  async copyThumbnail(userId: string, photoId: string): Promise<string> {
    const { thumbnailMediaId } = await this.getOwnPhoto(userId, photoId);
    const { filePath } = await this.dependencies.mediaStore.getMedia(userId, thumbnailMediaId);
    const copyId = randomUUID();
    await this.insertPhoto(userId, copyId, await processPhoto(filePath));
    return copyId;
  }

  /** Signed URLs stop working when `transaction` commits; a job then deletes the files. */
  async deletePhotos(transaction: Database, photoIds: readonly string[]): Promise<void> {
    await this.deletePhotoMedia(transaction, await repository.listPhotos(transaction, photoIds));
  }

  deleteUnattachedPhotos(): Promise<void> {
    const { database, clock } = this.dependencies;
    const createdBeforeMs = clock.getTimeMs() - UNATTACHED_PHOTO_TTL_MS;
    return database.transaction().execute(async (transaction) => {
      const photos = await repository.lockUnattachedPhotos(transaction, createdBeforeMs);
      await this.deletePhotoMedia(transaction, photos);
    });
  }

  createFileDeletionHandler(): JobHandler {
    return createJobHandler(deletePhotoFilesJob, async ({ userId, mediaIds }) => {
      for (const mediaId of mediaIds) {
        await this.dependencies.mediaStore.deleteMedia(userId, mediaId);
      }
    });
  }

  private async processUpload(userId: string, photoId: string): Promise<void> {
    const { mediaStore } = this.dependencies;
    const { contentType, filePath } = await mediaStore.getMedia(userId, photoId);
    if (contentType !== 'image/jpeg') {
      throw new ApiError('unsupportedMediaType', `Media ${photoId} has type ${contentType}`);
    }
    const processedPhoto = await processPhoto(filePath).catch(async (error: unknown) => {
      if (error instanceof ApiError) await mediaStore.deleteMedia(userId, photoId);
      throw error;
    });
    await this.insertPhoto(userId, photoId, processedPhoto);
  }

  private async insertPhoto(
    userId: string,
    photoId: string,
    { original, thumbnail, ...size }: ProcessedPhoto,
  ): Promise<void> {
    const { database, clock } = this.dependencies;
    const photo = {
      id: photoId,
      userId,
      originalMediaId: await this.storeJpeg(userId, original),
      thumbnailMediaId: await this.storeJpeg(userId, thumbnail),
      ...size,
    };
    const isInserted = await repository.insertPhoto(database, photo, clock.getTimeMs());
    if (!isInserted) await this.deletePhotoMedia(database, [photo]);
  }

  private async storeJpeg(userId: string, jpeg: Buffer): Promise<string> {
    const media = { id: randomUUID(), userId, contentType: 'image/jpeg', byteCount: jpeg.length };
    await this.dependencies.mediaStore.storeMedia(media, [jpeg]);
    return media.id;
  }

  /** The deletion of the media rows cascades to `photos`. */
  private async deletePhotoMedia(database: Database, photos: StoredPhoto[]): Promise<void> {
    for (const { userId, originalMediaId, thumbnailMediaId } of photos) {
      const mediaIds = [originalMediaId, thumbnailMediaId];
      await enqueueJob(database, deletePhotoFilesJob, { userId, mediaIds });
      for (const mediaId of mediaIds) await deleteMediaRow(database, userId, mediaId);
    }
  }

  private async getOwnPhoto(userId: string, photoId: string): Promise<StoredPhoto> {
    const photo = await repository.findPhoto(this.dependencies.database, photoId);
    if (photo?.userId !== userId) throw createNotFoundError(photoId);
    return photo;
  }

  private signPhoto(photo: StoredPhoto): SignedPhoto {
    const { id, userId, widthPx, heightPx } = photo;
    const signMedia = (mediaId: string) =>
      this.dependencies.mediaSigner.createDownloadPath({ id: mediaId, userId }).downloadPath;
    return {
      id,
      widthPx,
      heightPx,
      photoUrl: signMedia(photo.originalMediaId),
      thumbnailUrl: signMedia(photo.thumbnailMediaId),
    };
  }
}

import { ApiError, hasErrorCode } from '@hiking/api/errors';
import { MAX_UPLOAD_BYTES_BY_CONTENT_TYPE } from '@hiking/api/media';
import { getOwnPhotoEndpoint, storePhotoEndpoint, type SignedPhoto } from '@hiking/api/photos';
import { MINUTE_MS } from '@hiking/domain/time';
import type { QueryClient } from '@tanstack/react-query';
import { getAccountDirectory } from '../../database/account-directory';
import type { Photo } from '../../platform/photo-picker';
import type { Services } from '../../platform/services';
import { uploadMedia, type MediaTransferDependencies } from '../../sync/media-transfer';

const MEBIBYTE = 1024 * 1024;
const MAX_PHOTO_BYTES = MAX_UPLOAD_BYTES_BY_CONTENT_TYPE['image/jpeg'];
const MAX_CACHE_BYTES_BY_VARIANT = { thumbnail: 100 * MEBIBYTE, original: 200 * MEBIBYTE };
const PROCESSING_TIMEOUT_MS = MINUTE_MS;

export type PhotoVariant = keyof typeof MAX_CACHE_BYTES_BY_VARIANT;

/** A photo whose file the store keeps. It is JSON, so it can be part of an outbox payload. */
export type LocalPhoto = { id: string } & Omit<Photo, 'path'>;

/** Any photo. URLs that are missing or expired are replaced through a PhotoRefresher. */
export type PhotoSource = Pick<SignedPhoto, 'id'> & Partial<SignedPhoto>;
export type PhotoRefresher = (photoId: string) => Promise<SignedPhoto>;

interface PhotoStoreDependencies extends MediaTransferDependencies, Pick<Services, 'createUuid'> {
  userId: string;
  queryClient: QueryClient;
}

export function getPhotoQueryKey(photoId: string): string[] {
  return ['photoUri', photoId];
}

/** The photo files of one account: those it keeps for upload, and a cache of downloaded ones. */
export class PhotoStore {
  private readonly dependencies: PhotoStoreDependencies;
  private readonly directory: string;
  private cachePreparation: Promise<unknown> | undefined;

  constructor(dependencies: PhotoStoreDependencies) {
    this.dependencies = dependencies;
    this.directory = `${getAccountDirectory(dependencies.fileSystem, dependencies.userId)}/photos`;
  }

  /** Copies a temporary file to where it stays until `releasePhoto` or `removePhoto`. */
  async keepPhoto({ path, byteCount, widthPx, heightPx }: Photo): Promise<LocalPhoto> {
    const { createUuid, fileSystem } = this.dependencies;
    if (byteCount > MAX_PHOTO_BYTES) {
      const message = `byteCount ${byteCount} exceeds MAX_PHOTO_BYTES (${MAX_PHOTO_BYTES})`;
      throw new ApiError('payloadTooLarge', message);
    }
    const id = createUuid();
    await fileSystem.copyFile(path, this.getPath('kept', id));
    return { id, byteCount, widthPx, heightPx };
  }

  /** Idempotent: it sends no bytes when the server has the photo. */
  async uploadPhoto({ id, byteCount }: Pick<LocalPhoto, 'id' | 'byteCount'>): Promise<SignedPhoto> {
    const storePhoto = () =>
      this.dependencies.api.request(
        storePhotoEndpoint,
        { params: { photoId: id } },
        { timeoutMs: PROCESSING_TIMEOUT_MS },
      );
    try {
      return await storePhoto();
    } catch (error) {
      if (!hasErrorCode(error, 'notFound')) throw error;
    }
    const path = this.getPath('kept', id);
    await uploadMedia(this.dependencies, {
      mediaId: id,
      path,
      byteCount,
      contentType: 'image/jpeg',
    });
    return storePhoto();
  }

  /** Moves a kept photo to the cache, once the server has attached it. */
  async releasePhoto(photoId: string): Promise<void> {
    const { fileSystem, queryClient } = this.dependencies;
    const keptPath = this.getPath('kept', photoId);
    await this.prepareCache();
    if (!(await fileSystem.exists(keptPath))) return;
    await fileSystem.moveFile(keptPath, this.getPath('original', photoId));
    void queryClient.invalidateQueries({ queryKey: getPhotoQueryKey(photoId) });
  }

  /** Removes every copy on this phone. */
  async removePhoto(photoId: string): Promise<void> {
    const { fileSystem, queryClient } = this.dependencies;
    for (const area of ['kept', 'original', 'thumbnail'] as const) {
      await fileSystem.removePath(this.getPath(area, photoId));
    }
    await queryClient.invalidateQueries({
      queryKey: getPhotoQueryKey(photoId),
      refetchType: 'none',
    });
  }

  /** Returns the path of a file of at least the size of `variant`, downloading it if necessary. */
  async getPhotoPath(
    photo: PhotoSource,
    variant: PhotoVariant,
    refreshPhoto: PhotoRefresher = (photoId) =>
      this.dependencies.api.request(getOwnPhotoEndpoint, { params: { photoId } }),
  ): Promise<string> {
    const { fileSystem, serverUrl } = this.dependencies;
    await this.prepareCache();
    for (const area of new Set([variant, 'kept', 'original'] as const)) {
      if (await fileSystem.exists(this.getPath(area, photo.id)))
        return this.getPath(area, photo.id);
    }

    const path = this.getPath(variant, photo.id);
    const urlField = variant === 'original' ? 'photoUrl' : 'thumbnailUrl';
    const downloadFile = (url: string) => fileSystem.downloadFile(serverUrl + url, path);
    const downloadWithNewUrl = async () => downloadFile((await refreshPhoto(photo.id))[urlField]);
    const knownUrl = photo[urlField];
    await (knownUrl ? downloadFile(knownUrl).catch(downloadWithNewUrl) : downloadWithNewUrl());
    return path;
  }

  private getPath(area: PhotoVariant | 'kept', photoId: string): string {
    return `${this.directory}/${area}/${photoId}.jpg`;
  }

  /** Runs once, before any path is in use. A failure leaves the cache untrimmed. */
  private prepareCache(): Promise<unknown> {
    this.cachePreparation ??= Promise.allSettled([
      this.trimCache('thumbnail'),
      this.trimCache('original'),
    ]);
    return this.cachePreparation;
  }

  private async trimCache(variant: PhotoVariant): Promise<void> {
    const { fileSystem } = this.dependencies;
    const directory = `${this.directory}/${variant}`;
    await fileSystem.createNoBackupDirectory(directory);
    const files = await fileSystem.listDirectory(directory);
    files.sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
    let totalByteCount = 0;
    for (const { path, byteCount } of files) {
      totalByteCount += byteCount;
      if (totalByteCount > MAX_CACHE_BYTES_BY_VARIANT[variant]) await fileSystem.removePath(path);
    }
  }
}

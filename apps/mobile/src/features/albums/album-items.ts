import { MAX_ALBUM_PHOTOS, MAX_ALBUM_PHOTOS_PER_USER, type AlbumPhoto } from '@hiking/api/albums';
import { isEntryOf, type OutboxEntry, type OutboxOperation } from '../../sync/outbox-entry';
import type { PhotoSource } from '../photos/photo-store';

/** The placeholders of the `limit` message. */
export const PHOTO_LIMITS = { maxCount: MAX_ALBUM_PHOTOS, maxOwnCount: MAX_ALBUM_PHOTOS_PER_USER };

export interface AlbumPhotoKey {
  threadId: string;
  photoId: string;
}

export interface AlbumUpload extends AlbumPhotoKey {
  byteCount: number;
  widthPx: number;
  heightPx: number;
}

/** A photo as an album shows it: accepted by the server, or still in the outbox. */
export interface AlbumItem extends PhotoSource {
  userId: string;
  displayName?: string;
  /** Undefined for an accepted photo. */
  uploadEntry?: OutboxEntry;
}

export const addPhotoOperation: OutboxOperation<AlbumUpload> = {
  name: 'albums.addPhoto',
  queue: 'media',
};

/** It shares the queue of the uploads, so that it cannot overtake the upload of its photo. */
export const deletePhotoOperation: OutboxOperation<AlbumPhotoKey> = {
  name: 'albums.deletePhoto',
  queue: 'media',
};

export function isAlbumEntry(entry: OutboxEntry, threadId: string): boolean {
  return [addPhotoOperation, deletePhotoOperation].some(
    (operation) =>
      isEntryOf<AlbumPhotoKey>(entry, operation) && entry.payload.threadId === threadId,
  );
}

/** Returns the visible photos, newest first. `entries` are those of the album. */
export function listAlbumItems(
  photos: readonly AlbumPhoto[],
  entries: readonly OutboxEntry[],
  { userId, blockedUserIds }: { userId: string; blockedUserIds: ReadonlySet<string> },
): AlbumItem[] {
  const acceptedIds = new Set(photos.map(({ id }) => id));
  const deletedIds = new Set(
    entries
      .filter((entry) => isEntryOf(entry, deletePhotoOperation))
      .map(({ payload }) => payload.photoId),
  );
  const uploads = entries
    .filter((entry) => isEntryOf(entry, addPhotoOperation))
    .filter(({ payload }) => !acceptedIds.has(payload.photoId))
    .map((uploadEntry) => ({
      ...uploadEntry.payload,
      id: uploadEntry.payload.photoId,
      userId,
      uploadEntry,
    }));
  const visiblePhotos = photos.filter(
    (photo) => !deletedIds.has(photo.id) && !blockedUserIds.has(photo.userId),
  );
  return [...uploads.reverse(), ...visiblePhotos];
}

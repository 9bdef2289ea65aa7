import type { GeneratedAlways } from 'kysely';

export interface AlbumTables {
  albumPhotos: {
    photoId: string;
    /** Null from the deletion of the thread until the photo's files are deleted. */
    threadId: string | null;
    addedAt: number;
    sequenceNumber: GeneratedAlways<number>;
  };
}

import type { GalleryPhoto } from '@hiking/api/gallery';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';

export function listGalleryPhotos(
  database: Database,
  filter: { userId: string; id?: string; recordId?: string },
): Promise<GalleryPhoto[]> {
  return database
    .selectFrom('galleryPhotos')
    .select(['id', 'recordId', 'createdAt'])
    .where((builder) => builder.and(filter))
    .orderBy('createdAt', 'desc')
    .execute();
}

export async function countGalleryPhotos(database: Database, userId: string): Promise<number> {
  const { photoCount } = await database
    .selectFrom('galleryPhotos')
    .select((builder) => builder.fn.countAll<number>().as('photoCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return photoCount;
}

/** Has no effect if `photo.id` exists. */
export async function insertGalleryPhoto(
  database: Database,
  userId: string,
  photo: GalleryPhoto,
): Promise<void> {
  await database
    .insertInto('galleryPhotos')
    .values({ ...photo, userId, createdAt: toTimestamp(photo.createdAt) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

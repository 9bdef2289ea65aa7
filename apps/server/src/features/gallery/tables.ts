import type { GalleryPhoto } from '@hiking/api/gallery';

export interface GalleryTables {
  galleryPhotos: GalleryPhoto & { userId: string };
}

import type { GalleryPhoto } from '@hiking/api/gallery';
import { defineTable } from '../../database/table';

export const galleryPhotosTable = defineTable<GalleryPhoto>('gallery_photos', {
  recordId: { type: 'string', isOptional: true },
  createdAt: { type: 'number' },
});

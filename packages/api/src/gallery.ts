import * as v from 'valibot';
import { timeMsSchema, uuidSchema } from './common';
import { defineEndpoint } from './endpoint';

export const MAX_GALLERY_PHOTO_COUNT = 5000;

const galleryPhotoSchema = v.object({
  /** The id of a stored photo. */
  id: uuidSchema,
  /** The record of a proof photo, or null for an AR photo. */
  recordId: v.nullable(uuidSchema),
  createdAt: timeMsSchema,
});

export type GalleryPhoto = v.InferOutput<typeof galleryPhotoSchema>;

const galleryPhotoParamsSchema = v.object({ photoId: uuidSchema });

export const listGalleryPhotosEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/gallery-photos',
  summary: "List the user's proof photos and AR photos, newest first",
  response: v.object({ photos: v.array(galleryPhotoSchema) }),
});

/** Follows `storePhotoEndpoint`. A repeat changes nothing. */
export const addGalleryPhotoEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/gallery-photos/:photoId',
  summary: 'Keep a stored photo as a proof photo or an AR photo',
  params: galleryPhotoParamsSchema,
  body: v.omit(galleryPhotoSchema, ['id']),
});

export const deleteGalleryPhotoEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/gallery-photos/:photoId',
  summary: 'Delete a proof photo or an AR photo with its files. An unknown id is not an error',
  params: galleryPhotoParamsSchema,
});

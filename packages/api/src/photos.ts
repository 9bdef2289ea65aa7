import * as v from 'valibot';
import { idSchema, uuidSchema } from './common';
import { defineEndpoint } from './endpoint';

/** Both URLs are relative to the API origin, need no session and expire after 1 to 2 hours. */
export const signedPhotoSchema = v.object({
  id: uuidSchema,
  widthPx: v.number(),
  heightPx: v.number(),
  photoUrl: v.string(),
  thumbnailUrl: v.string(),
});

export type SignedPhoto = v.InferOutput<typeof signedPhotoSchema>;

const photoParamsSchema = v.object({ photoId: idSchema });

/** Follows the upload of a JPEG whose media id is `photoId`. A repeat changes nothing. */
export const storePhotoEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/photos/:photoId',
  summary: 'Replace an uploaded image with a photo without metadata and its thumbnail',
  params: photoParamsSchema,
  response: signedPhotoSchema,
});

export const getOwnPhotoEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/photos/:photoId',
  summary: "Get signed URLs for one of the user's own photos",
  params: photoParamsSchema,
  response: signedPhotoSchema,
});

import * as v from 'valibot';
import { idSchema, timeMsSchema, uuidSchema } from './common';
import { defineEndpoint } from './endpoint';
import { signedPhotoSchema } from './photos';
import { defineChannelKind } from './realtime';

/** The phone stores an album in one row, and Android reads no row above 2 MB. */
export const MAX_ALBUM_PHOTOS = 1000;
export const MAX_ALBUM_PHOTOS_PER_USER = 100;

const albumPhotoSchema = v.object({
  ...signedPhotoSchema.entries,
  userId: uuidSchema,
  displayName: v.string(),
  addedAt: timeMsSchema,
});

export type AlbumPhoto = v.InferOutput<typeof albumPhotoSchema>;

/** An album has the id of its thread. `addedPhotoId` is null after a deletion. */
export const albumChannel = defineChannelKind({
  name: 'album',
  eventSchema: v.object({ addedPhotoId: v.nullable(uuidSchema) }),
});

const albumPhotoParamsSchema = v.object({ threadId: idSchema, photoId: idSchema });

export const listAlbumPhotosEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/threads/:threadId/album',
  summary: 'List the photos in the album of a meetup or a crew, newest first',
  params: v.object({ threadId: idSchema }),
  response: v.object({ photos: v.array(albumPhotoSchema) }),
});

export const getAlbumPhotoEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/threads/:threadId/album/:photoId',
  summary: 'Get new signed URLs for a photo in an album',
  params: albumPhotoParamsSchema,
  response: albumPhotoSchema,
});

/** Fails with `conflict` past either photo limit. A repeat changes nothing. */
export const addAlbumPhotoEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/threads/:threadId/album/:photoId',
  summary: "Add one of the user's stored photos to an album",
  params: albumPhotoParamsSchema,
  response: albumPhotoSchema,
});

export const deleteAlbumPhotoEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/threads/:threadId/album/:photoId',
  summary: "Delete one of the user's own photos from an album",
  params: albumPhotoParamsSchema,
});

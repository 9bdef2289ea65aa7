import * as v from 'valibot';
import { timeMsSchema, uuidSchema } from './common';
import { defineEndpoint } from './endpoint';

const MEBIBYTE = 1024 * 1024;

/** The content types that a phone may upload: compressed tracks and photos. */
export const MAX_UPLOAD_BYTES_BY_CONTENT_TYPE = {
  'application/gzip': 20 * MEBIBYTE,
  'image/jpeg': 30 * MEBIBYTE,
} as const;

export type UploadContentType = keyof typeof MAX_UPLOAD_BYTES_BY_CONTENT_TYPE;

const mediaParamsSchema = v.object({ mediaId: v.pipe(uuidSchema, v.toLowerCase()) });

const uploadRequestSchema = v.object({
  contentType: v.picklist(Object.keys(MAX_UPLOAD_BYTES_BY_CONTENT_TYPE) as UploadContentType[]),
  byteCount: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export type UploadRequest = v.InferOutput<typeof uploadRequestSchema>;

/**
 * The client generates `mediaId`, then PUTs exactly `byteCount` bytes with the same Content-Type
 * to the API origin plus `uploadPath`, which needs no session and responds with 204. Content is
 * immutable: `uploadPath` is null when `mediaId` is already stored.
 */
export const createUploadEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/media/:mediaId/uploads',
  summary: 'Get a signed, expiring upload path',
  params: mediaParamsSchema,
  body: uploadRequestSchema,
  response: v.object({ uploadPath: v.nullable(v.string()) }),
});

/** A GET of the API origin plus `downloadPath` needs no session and supports Range. */
export const getMediaEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/media/:mediaId',
  summary: "Get a signed, expiring download path for one of the user's files",
  params: mediaParamsSchema,
  response: v.object({
    contentType: v.string(),
    byteCount: v.number(),
    downloadPath: v.string(),
    expiresAt: timeMsSchema,
  }),
});

const signedQuerySchema = v.object({ token: v.string() });

export const uploadContentEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/media-content',
  summary: 'Upload raw bytes to a signed upload path',
  isPublic: true,
  query: signedQuerySchema,
  fileBody: { contentTypes: Object.keys(MAX_UPLOAD_BYTES_BY_CONTENT_TYPE) },
});

export const downloadContentEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/media-content',
  summary: 'Download raw bytes from a signed download path',
  isPublic: true,
  query: signedQuerySchema,
  fileResponse: { contentTypes: [...Object.keys(MAX_UPLOAD_BYTES_BY_CONTENT_TYPE), 'video/mp4'] },
});

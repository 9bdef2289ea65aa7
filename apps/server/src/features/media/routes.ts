import { basename, dirname } from 'node:path';
import { ApiError } from '@hiking/api/errors';
import {
  createUploadEndpoint,
  downloadContentEndpoint,
  getMediaEndpoint,
  MAX_UPLOAD_BYTES_BY_CONTENT_TYPE,
  uploadContentEndpoint,
  type UploadRequest,
} from '@hiking/api/media';
import type { FastifyInstance } from 'fastify';
import { WITHOUT_RATE_LIMIT } from '../../http/rate-limit';
import { registerEndpoint, registerRawEndpoint } from '../../http/register-endpoint';
import type { MediaSigner } from './media-signer';
import type { MediaStore } from './media-store';

function checkUploadSize({ contentType, byteCount }: UploadRequest): void {
  const maxByteCount = MAX_UPLOAD_BYTES_BY_CONTENT_TYPE[contentType];
  if (byteCount > maxByteCount) {
    const message = `byteCount ${byteCount} exceeds the ${contentType} limit (${maxByteCount})`;
    throw new ApiError('payloadTooLarge', message);
  }
}

function registerContentRoutes(app: FastifyInstance, store: MediaStore, signer: MediaSigner): void {
  // The body stays unparsed, so that it is streamed to disk.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  registerRawEndpoint(app, uploadContentEndpoint, async ({ query }, reply) => {
    const { headers, raw: body } = reply.request;
    const media = signer.verifyUploadToken(query.token);
    if (headers['content-type'] !== media.contentType) {
      throw new ApiError('unsupportedMediaType', `Content-Type must be ${media.contentType}`);
    }
    // Destroying the request on a size error would also discard the error response.
    await store
      .storeMedia(media, body.iterator({ destroyOnReturn: false }))
      .finally(() => body.resume());
    return reply.code(204).send();
  });

  // The phones of a crew can share one address, and each loads up to a whole album's thumbnails.
  registerRawEndpoint(
    app,
    downloadContentEndpoint,
    async ({ query }, reply) => {
      const { id, userId } = signer.verifyDownloadToken(query.token);
      const { contentType, filePath } = await store.getMedia(userId, id);
      return reply
        .type(contentType)
        .header('cache-control', 'private, max-age=3600, immutable')
        .header('x-content-type-options', 'nosniff')
        .sendFile(basename(filePath), dirname(filePath), {
          contentType: false,
          cacheControl: false,
        });
    },
    WITHOUT_RATE_LIMIT,
  );
}

export function registerMediaRoutes(
  app: FastifyInstance,
  store: MediaStore,
  signer: MediaSigner,
): void {
  registerEndpoint(app, createUploadEndpoint, async ({ userId, params, body }) => {
    checkUploadSize(body);
    const media = { id: params.mediaId, userId, ...body };
    return { uploadPath: (await store.isStored(media)) ? null : signer.createUploadPath(media) };
  });

  registerEndpoint(app, getMediaEndpoint, async ({ userId, params }) => {
    const media = await store.getMedia(userId, params.mediaId);
    return { ...media, ...signer.createDownloadPath(media) };
  });

  app.register(async (scope) => registerContentRoutes(scope, store, signer));
}

import { ApiError } from '@hiking/api/errors';
import { downloadContentEndpoint, uploadContentEndpoint } from '@hiking/api/media';
import { buildPath } from '@hiking/api/url';
import { HOUR_MS, MINUTE_MS, type Clock } from '@hiking/domain/time';
import { LRUCache } from 'lru-cache';
import type { Config } from '../../config';
import { createTokenSigner, type TokenSigner } from '../../signing';
import type { Media } from './tables';

export const UPLOAD_TTL_MS = 15 * MINUTE_MS;
// Signing the 2,000 paths of a full album blocks the event loop for about 50 ms.
const MAX_CACHED_PATH_COUNT = 20_000;

type MediaKey = Pick<Media, 'id' | 'userId'>;

export type MediaSigner = ReturnType<typeof createMediaSigner>;

function verifyToken<Value>(signer: TokenSigner<{ media: Value }>, token: string): Value {
  const claims = signer.verifyToken(token);
  if (claims === null) throw new ApiError('forbidden', 'query.token is invalid or expired');
  return claims.media;
}

/** A signed path grants access without a session, so check access before creating one. */
export function createMediaSigner({ config, clock }: { config: Config; clock: Clock }) {
  const uploadSigner = createTokenSigner<{ media: Media }>(config.secretKey, 'upload', clock);
  const downloadSigner = createTokenSigner<{ media: MediaKey }>(
    config.secretKey,
    'download',
    clock,
  );
  const downloadPaths = new LRUCache<string, string>({ max: MAX_CACHED_PATH_COUNT });

  function signDownloadPath(media: MediaKey, expiresAt: number): string {
    const token = downloadSigner.signToken({ media }, expiresAt);
    return buildPath(downloadContentEndpoint.path, {}, { token });
  }

  return {
    createUploadPath(media: Media): string {
      const token = uploadSigner.signToken({ media }, clock.getTimeMs() + UPLOAD_TTL_MS);
      return buildPath(uploadContentEndpoint.path, {}, { token });
    },

    /** The path is valid for 1 to 2 hours, and constant within an hour so that phones cache it. */
    createDownloadPath({ id, userId }: MediaKey): { downloadPath: string; expiresAt: number } {
      const expiresAt = (Math.floor(clock.getTimeMs() / HOUR_MS) + 2) * HOUR_MS;
      const cacheKey = `${userId}/${id}/${expiresAt}`;
      const downloadPath =
        downloadPaths.get(cacheKey) ?? signDownloadPath({ id, userId }, expiresAt);
      downloadPaths.set(cacheKey, downloadPath);
      return { downloadPath, expiresAt };
    },

    verifyUploadToken: (token: string) => verifyToken(uploadSigner, token),
    verifyDownloadToken: (token: string) => verifyToken(downloadSigner, token),
  };
}

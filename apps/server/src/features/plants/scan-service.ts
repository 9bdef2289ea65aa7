import { createHash } from 'node:crypto';
import { ApiError, hasErrorCode } from '@hiking/api/errors';
import type { PlantIdentification } from '@hiking/domain/plant';
import { HOUR_MS } from '@hiking/domain/time';
import type { Database } from '../../database/database';
import type { Logger } from '../../http/logging';
import type { AttemptLimiter } from '../attempts/attempt-limiter';
import type { PhotoService } from '../photos/service';
import type { QuotaService } from '../quotas/service';
import { getUser } from '../users/repository';
import type { PlantIdentifier } from './plant-identifier';

/** Bounds the CPU time of failed scans and of premium scans, which the quota does not count. */
export const SCAN_LIMIT = { name: 'plantScan', maxAttempts: 200, windowMs: HOUR_MS };
const UUID_DIGIT_COUNT = 32;

interface PlantScanDependencies {
  attemptLimiter: AttemptLimiter;
  database: Database;
  logger: Logger;
  photos: PhotoService;
  plantIdentifier: PlantIdentifier;
  quotas: QuotaService;
}

export type PlantScanService = ReturnType<typeof createPlantScanService>;

/** Includes the content, because the id of a deleted photo can be used for another upload. */
function createUseId(photoId: string, image: Uint8Array): string {
  return createHash('sha256')
    .update(photoId)
    .update(image)
    .digest('hex')
    .slice(0, UUID_DIGIT_COUNT);
}

export function createPlantScanService(dependencies: PlantScanDependencies) {
  const { attemptLimiter, database, logger, photos, plantIdentifier, quotas } = dependencies;

  /** The cause names the server's files, so it goes only to the log. */
  function rethrowWithoutPaths(error: unknown): never {
    if (!hasErrorCode(error, 'plantModelUnavailable')) throw error;
    logger.error({ err: error }, 'plant model is unavailable');
    throw new ApiError('plantModelUnavailable', 'The server has no usable plant model');
  }

  return {
    async scanPhoto(userId: string, photoId: string): Promise<PlantIdentification> {
      const image = await photos.readPhoto(userId, photoId, 'original');
      const { lang } = await getUser(database, userId);
      const useId = createUseId(photoId, image);
      return quotas.runWithQuota({ userId, feature: 'plant', useId }, async () => {
        await attemptLimiter.consumeAttempt(SCAN_LIMIT, userId);
        return plantIdentifier.identifyPlant(image, lang).catch(rethrowWithoutPaths);
      });
    },

    close: () => plantIdentifier.close(),
  };
}

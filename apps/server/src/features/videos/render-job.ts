import { randomUUID } from 'node:crypto';
import { hasErrorCode } from '@hiking/api/errors';
import { getTrackOptions } from '@hiking/domain/record';
import type { Database } from '../../database/database';
import type { Logger } from '../../http/logging';
import { createJobHandler, enqueueJob, type JobHandler } from '../../jobs/job';
import type { MediaStore } from '../media/media-store';
import { findRecord } from '../records/repository';
import { getUser } from '../users/repository';
import { deleteVideoFilesJob, renderVideoJob } from './jobs';
import * as repository from './repository';
import type { StoredVideo } from './tables';
import { getVideoContent, hashVideoContent } from './video-content';
import { VideoError, type VideoRenderer } from './video-renderer';

/** Counts the attempts that throw an unexpected error, and those whose process is killed. */
export const MAX_RENDER_ATTEMPTS = 3;

interface RenderJobDependencies {
  database: Database;
  logger: Logger;
  mediaStore: MediaStore;
  renderer: VideoRenderer;
}

async function renderClaimedVideo(
  { database, mediaStore, renderer }: RenderJobDependencies,
  { userId, recordId, claimId, attemptCount }: StoredVideo,
  signal: AbortSignal,
): Promise<void> {
  if (attemptCount > MAX_RENDER_ATTEMPTS) {
    throw new Error(`attemptCount exceeds MAX_RENDER_ATTEMPTS (${MAX_RENDER_ATTEMPTS})`);
  }
  const record = await findRecord(database, userId, recordId);
  if (record === undefined) return;
  const content = getVideoContent(record, await getUser(database, userId));
  const { filePath } = await mediaStore.getMedia(userId, recordId);
  const track = { filePath, options: getTrackOptions(record) };
  const { mp4, poster } = await renderer.renderVideo(track, content, signal);

  async function storeFile(contentType: string, bytes: Uint8Array): Promise<string> {
    const id = randomUUID();
    await mediaStore.storeMedia({ id, userId, contentType, byteCount: bytes.length }, [bytes]);
    return id;
  }
  const fileIds = {
    videoId: await storeFile('video/mp4', mp4),
    posterId: await storeFile('image/jpeg', poster),
  };
  const outcome = {
    videoState: 'ready',
    contentHash: hashVideoContent(content),
    ...fileIds,
  } as const;
  if (!(await repository.releaseClaim(database, claimId!, outcome))) {
    await enqueueJob(database, deleteVideoFilesJob, { userId, ...fileIds });
  }
}

export function createRenderHandler(dependencies: RenderJobDependencies): JobHandler {
  const { database, logger } = dependencies;

  return createJobHandler(renderVideoJob, async ({ recordId }, { signal }) => {
    const claimId = randomUUID();
    const video = await repository.claimVideo(database, recordId, claimId);
    if (video === undefined) return;

    try {
      await renderClaimedVideo(dependencies, video, signal);
    } catch (error) {
      if (signal.aborted) {
        const attemptCount = video.attemptCount - 1;
        await repository.releaseClaim(database, claimId, { videoState: 'queued', attemptCount });
        await enqueueJob(database, renderVideoJob, { recordId });
        return;
      }
      // The account was deleted during the rendering.
      if (hasErrorCode(error, 'gone')) return;
      const failure = error instanceof VideoError ? error.failure : 'renderError';
      // The cause may be temporary, such as a restart of PostgreSQL, so the job is retried.
      if (failure === 'renderError' && video.attemptCount < MAX_RENDER_ATTEMPTS) throw error;
      if (failure !== 'trackTooShort') {
        logger.error({ err: error, recordId }, 'video rendering failed');
      }
      await repository.releaseClaim(database, claimId, { videoState: 'failed', failure });
    }
  });
}

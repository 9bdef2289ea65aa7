import { ApiError } from '@hiking/api/errors';
import type { RecordVideo } from '@hiking/api/videos';
import { HOUR_MS, type Clock } from '@hiking/domain/time';
import type { Database } from '../../database/database';
import { createJobHandler, enqueueJob, type JobHandler } from '../../jobs/job';
import type { AttemptLimit, AttemptLimiter } from '../attempts/attempt-limiter';
import type { MediaSigner } from '../media/media-signer';
import type { MediaStore } from '../media/media-store';
import type { RecordListener } from '../records/record-events';
import { findRecord } from '../records/repository';
import { getUser } from '../users/repository';
import { deleteVideoFilesJob, renderVideoJob } from './jobs';
import * as repository from './repository';
import { getVideoContent, hashVideoContent } from './video-content';

export const VIDEO_REQUEST_LIMIT: AttemptLimit = {
  name: 'videoRequests',
  maxAttempts: 20,
  windowMs: HOUR_MS,
};

export interface VideoServiceDependencies {
  attemptLimiter: AttemptLimiter;
  clock: Clock;
  database: Database;
  mediaSigner: MediaSigner;
  mediaStore: MediaStore;
}

/** Queues, reports and deletes videos. It runs on every instance, whether or not that renders. */
export class VideoService {
  private readonly dependencies: VideoServiceDependencies;

  constructor(dependencies: VideoServiceDependencies) {
    this.dependencies = dependencies;
  }

  readonly handleRecordEvent: RecordListener = async (transaction, { type, record }) => {
    if (type === 'deleted') await this.deleteVideo(transaction, record.id);
    if (type === 'stored' && record.source === 'recorded') {
      await this.queueVideo(transaction, record.userId, record.id);
    }
  };

  getVideo(userId: string, recordId: string): Promise<RecordVideo> {
    return this.readVideo(this.dependencies.database, userId, recordId);
  }

  async requestVideo(userId: string, recordId: string): Promise<RecordVideo> {
    const { attemptLimiter, database } = this.dependencies;
    await attemptLimiter.consumeAttempt(VIDEO_REQUEST_LIMIT, userId);
    return database.transaction().execute(async (transaction) => {
      await repository.lockRecord(transaction, userId, recordId);
      const video = await this.readVideo(transaction, userId, recordId);
      const isUpToDate = video.videoState === 'ready' && !video.isOutdated;
      if (isUpToDate || video.videoState === 'queued') return video;
      await this.deleteVideo(transaction, recordId);
      await this.queueVideo(transaction, userId, recordId);
      return { videoState: 'queued' };
    });
  }

  createFileDeletionHandler(): JobHandler {
    const { mediaStore } = this.dependencies;
    return createJobHandler(deleteVideoFilesJob, async ({ userId, videoId, posterId }) => {
      await mediaStore.deleteMedia(userId, videoId);
      await mediaStore.deleteMedia(userId, posterId);
    });
  }

  private async readVideo(
    database: Database,
    userId: string,
    recordId: string,
  ): Promise<RecordVideo> {
    const record = await findRecord(database, userId, recordId);
    if (record === undefined) throw new ApiError('notFound', `Record ${recordId} does not exist`);
    const video = await repository.findVideo(database, recordId);
    if (video === undefined) return { videoState: 'none' };
    if (video.videoState === 'queued') return { videoState: 'queued' };
    if (video.videoState === 'failed') return { videoState: 'failed', failure: video.failure! };

    const content = getVideoContent(record, await getUser(database, userId));
    const signUrl = (id: string) =>
      this.dependencies.mediaSigner.createDownloadPath({ id, userId }).downloadPath;
    return {
      videoState: 'ready',
      videoId: video.videoId!,
      videoUrl: signUrl(video.videoId!),
      posterUrl: signUrl(video.posterId!),
      isOutdated: video.contentHash !== hashVideoContent(content),
    };
  }

  private async queueVideo(transaction: Database, userId: string, recordId: string): Promise<void> {
    const requestedAt = this.dependencies.clock.getTimeMs();
    await repository.insertQueuedVideo(transaction, { recordId, userId, requestedAt });
    await enqueueJob(transaction, renderVideoJob, { recordId });
  }

  private async deleteVideo(transaction: Database, recordId: string): Promise<void> {
    const video = await repository.deleteVideo(transaction, recordId);
    if (video?.videoState !== 'ready') return;
    await enqueueJob(transaction, deleteVideoFilesJob, {
      userId: video.userId,
      videoId: video.videoId!,
      posterId: video.posterId!,
    });
  }
}

import type { VideoFailure } from '@hiking/api/videos';

export interface StoredVideo {
  recordId: string;
  userId: string;
  videoState: 'queued' | 'ready' | 'failed';
  failure: VideoFailure | null;
  requestedAt: number;
  attemptCount: number;
  /** Identifies the latest attempt, which alone may store its outcome. */
  claimId: string | null;
  /** The last three are set in the state `ready`. */
  videoId: string | null;
  posterId: string | null;
  contentHash: string | null;
}

export interface VideoTables {
  recordVideos: StoredVideo;
}

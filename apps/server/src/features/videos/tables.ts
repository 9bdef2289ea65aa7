import type { VideoFailure } from '@hiking/api/videos';

export interface StoredVideo {
  recordId: string;
  userId: string;
  videoState: 'queued' | 'ready' | 'failed';
  failure: VideoFailure | null;
  requestedAt: number;
  attemptCount: number;
  /** Set while an instance renders the video, which it confirms by updating `heartbeatAt`. */
  claimId: string | null;
  heartbeatAt: number | null;
  /** The last three are set in the state `ready`. */
  videoId: string | null;
  posterId: string | null;
  contentHash: string | null;
}

export interface VideoTables {
  recordVideos: StoredVideo;
}

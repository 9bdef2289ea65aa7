import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import { clamp } from '@hiking/terrain/math';
import { createWorkerPool } from '../../workers/worker-pool';
import { VIDEO_SIZE, type VideoSource } from './drawing/video-plan';
import { encodeFrames, type EncoderOptions } from './ffmpeg';
import type { FrameTask } from './video-frame.worker';

/** Leaves a core for requests. ffmpeg cannot keep up with more than two threads. */
const FRAME_THREAD_COUNT = clamp(availableParallelism() - 1, 1, 2);

export interface EncodingTask extends EncoderOptions {
  source: VideoSource;
  frameCount: number;
}

/**
 * Writes the MP4 to `outputPath`, and returns the poster. Further threads draw the frames, and this
 * one copies them to ffmpeg: about 2 GB for a video, which would delay the requests of the main one.
 */
export default async function encodeVideo({
  source,
  frameCount,
  ...options
}: EncodingTask): Promise<Uint8Array> {
  const framePool = createWorkerPool<FrameTask, Uint8Array>(
    new URL('./video-frame.worker', import.meta.url),
    { maxThreadCount: FRAME_THREAD_COUNT, workerData: source },
  );
  try {
    const timesSec = Array.from({ length: frameCount }, (_, index) => index / options.frameRate);
    const frames = Readable.from(timesSec).map(
      (timeSec: number) => framePool.runTask({ type: 'frame', timeSec }),
      { concurrency: 2 * FRAME_THREAD_COUNT },
    );
    await encodeFrames(frames, VIDEO_SIZE, options);
    return await framePool.runTask({ type: 'poster' });
  } finally {
    await framePool.close();
  }
}

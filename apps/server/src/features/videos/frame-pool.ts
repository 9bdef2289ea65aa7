import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import { clamp } from '@hiking/terrain/math';
import { createWorkerPool } from '../../workers/worker-pool';
import type { VideoSource } from './drawing/video-plan';
import type { FrameTask } from './video-frame.worker';

/** Leaves a core for the event loop. ffmpeg cannot keep up with more than two threads. */
export const FRAME_THREAD_COUNT = clamp(availableParallelism() - 1, 1, 2);

/** Worker threads for one video. Each shades the terrain once, and then draws any of its frames. */
export function createFramePool(source: VideoSource) {
  const pool = createWorkerPool<FrameTask, Uint8Array>(
    new URL('./video-frame.worker', import.meta.url),
    { maxThreadCount: FRAME_THREAD_COUNT, workerData: source },
  );

  return {
    /** Yields RGBA frames in order, drawing a few ahead of the reader. */
    paintFrames(frameCount: number, frameRate: number): AsyncIterable<Uint8Array> {
      const timesSec = Array.from({ length: frameCount }, (_, index) => index / frameRate);
      return Readable.from(timesSec).map(
        (timeSec: number) => pool.runTask({ type: 'frame', timeSec }),
        { concurrency: 2 * FRAME_THREAD_COUNT },
      );
    },
    paintPoster: () => pool.runTask({ type: 'poster' }),
    close: () => pool.close(),
  };
}

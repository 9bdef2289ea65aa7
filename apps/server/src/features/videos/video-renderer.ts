import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { VIDEO_DURATION_SEC, type VideoFailure } from '@hiking/api/videos';
import type { Clock } from '@hiking/domain/time';
import { planFlightArea } from '@hiking/terrain/flight';
import { getSeason } from '@hiking/terrain/season';
import type { Config } from '../../config';
import type { Database } from '../../database/database';
import { createWorkerPool } from '../../workers/worker-pool';
import { listMountainsByIds } from '../catalog/repository';
import type { ElevationReader } from '../elevation/elevation-reader';
import { createMediaFiles } from '../media/media-files';
import { loadFlightGrids } from '../relief/load-grids';
import { VIDEO_SIZE, type VideoSource } from './drawing/video-plan';
import { encodeFrames, isEncoderAvailable, MISSING_ENCODER_MESSAGE } from './ffmpeg';
import { createFramePool } from './frame-pool';
import type { VideoContent } from './video-content';
import { toSamplePolyline, type TrackSample } from './track-samples';
import type { SamplingTask } from './track-sampling.worker';

export class VideoError extends Error {
  override readonly name = 'VideoError';
  readonly failure: VideoFailure;

  constructor(failure: VideoFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

interface VideoFiles {
  mp4: Uint8Array;
  /** A JPEG. */
  poster: Uint8Array;
}

export interface VideoRenderer {
  renderVideo(track: SamplingTask, content: VideoContent, signal: AbortSignal): Promise<VideoFiles>;
  close(): Promise<void>;
}

export interface RendererDependencies {
  clock: Clock;
  config: Config;
  database: Database;
  elevationReader: ElevationReader;
}

/** Decodes and draws on worker threads. This thread only reads the database and feeds ffmpeg. */
export function createVideoRenderer(dependencies: RendererDependencies): VideoRenderer {
  const { config } = dependencies;
  const samplingPool = createWorkerPool<SamplingTask, TrackSample[]>(
    new URL('./track-sampling.worker', import.meta.url),
    { maxThreadCount: 1 },
  );

  return {
    async renderVideo(track, content, signal) {
      const samples = await samplingPool.runTask(track, { signal });
      if (samples.length === 0) {
        throw new VideoError('trackTooShort', 'The track has no step outside its hidden ends');
      }
      if (!(await isEncoderAvailable(config.ffmpegPath))) {
        throw new VideoError('encoderMissing', MISSING_ENCODER_MESSAGE);
      }
      return encodeVideo(config, await loadVideoSource(dependencies, samples, content), signal);
    },
    close: () => samplingPool.close(),
  };
}

async function encodeVideo(
  { ffmpegPath, storageDirectory, videoFrameRate: frameRate }: Config,
  source: VideoSource,
  signal: AbortSignal,
): Promise<VideoFiles> {
  const framePool = createFramePool(source);
  let mp4: Uint8Array | undefined;
  try {
    // An MP4 that starts with its index can only be written to a seekable file.
    await createMediaFiles(storageDirectory).withTemporaryFile(
      Readable.from([]),
      async (outputPath) => {
        const frames = framePool.paintFrames(VIDEO_DURATION_SEC * frameRate, frameRate);
        await encodeFrames(frames, VIDEO_SIZE, { ffmpegPath, frameRate, outputPath, signal });
        mp4 = await readFile(outputPath);
      },
    );
    return { mp4: mp4!, poster: await framePool.paintPoster() };
  } finally {
    await framePool.close();
  }
}

async function loadVideoSource(
  { clock, database, elevationReader }: RendererDependencies,
  samples: TrackSample[],
  content: VideoContent,
): Promise<VideoSource> {
  const polyline = toSamplePolyline(samples);
  const area = planFlightArea(polyline);
  const summits = await listMountainsByIds(database, content.summitIds);
  return {
    content,
    samples,
    area,
    grids: await loadFlightGrids(elevationReader, polyline, area),
    season: getSeason(content.startedAt ?? clock.getTimeMs(), area.origin.lat),
    summit: summits.sort((first, second) => second.fame - first.fame)[0] ?? null,
  };
}

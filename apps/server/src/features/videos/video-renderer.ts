import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { VideoFailure } from '@hiking/api/videos';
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
import type { VideoSource } from './drawing/video-plan';
import { isEncoderAvailable, MISSING_ENCODER_MESSAGE } from './ffmpeg';
import type { VideoContent } from './video-content';
import type { EncodingTask } from './video-encoding.worker';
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

/** Reads the database on this thread, and decodes, draws and encodes on worker threads. */
export function createVideoRenderer(dependencies: RendererDependencies): VideoRenderer {
  const { ffmpegPath, storageDirectory, videoFrameRate: frameRate } = dependencies.config;
  const mediaFiles = createMediaFiles(storageDirectory);
  const samplingPool = createWorkerPool<SamplingTask, TrackSample[]>(
    new URL('./track-sampling.worker', import.meta.url),
    { maxThreadCount: 1 },
  );
  const encodingPool = createWorkerPool<EncodingTask, Uint8Array>(
    new URL('./video-encoding.worker', import.meta.url),
    { maxThreadCount: 1 },
  );

  return {
    async renderVideo(track, content, signal) {
      const samples = await samplingPool.runTask(track, { signal });
      if (samples.length === 0) {
        throw new VideoError('trackTooShort', 'The track has no step outside its hidden ends');
      }
      if (!(await isEncoderAvailable(ffmpegPath))) {
        throw new VideoError('encoderMissing', MISSING_ENCODER_MESSAGE);
      }
      const source = await loadVideoSource(dependencies, samples, content);
      let files: VideoFiles | undefined;
      // An MP4 that starts with its index can only be written to a seekable file.
      await mediaFiles.withTemporaryFile(Readable.from([]), async (outputPath) => {
        const task = { source, encoder: { ffmpegPath, frameRate, outputPath } };
        const poster = await encodingPool.runTask(task, { signal });
        files = { mp4: await readFile(outputPath), poster };
      });
      return files!;
    },

    async close() {
      await Promise.all([samplingPool.close(), encodingPool.close()]);
    },
  };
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

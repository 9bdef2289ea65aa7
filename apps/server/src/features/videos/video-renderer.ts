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
import type { VideoSource } from './drawing/video-plan';
import { isEncoderAvailable, MISSING_ENCODER_MESSAGE } from './ffmpeg';
import { toSamplePolyline, type TrackSample } from './track-samples';
import type { SamplingTask, TrackFile } from './track-sampling.worker';
import type { VideoContent } from './video-content';
import type { EncodingTask } from './video-encoding.worker';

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
  renderVideo(track: TrackFile, content: VideoContent, signal: AbortSignal): Promise<VideoFiles>;
  close(): Promise<void>;
}

export interface RendererDependencies {
  clock: Clock;
  config: Config;
  database: Database;
  elevationReader: ElevationReader;
}

/** Decodes, draws and encodes on worker threads. This thread only reads the database and the MP4. */
export function createVideoRenderer(dependencies: RendererDependencies): VideoRenderer {
  const { clock, config, database, elevationReader } = dependencies;
  const { ffmpegPath, storageDirectory, videoFrameRate: frameRate } = config;
  const samplingPool = createWorkerPool<SamplingTask, TrackSample[]>(
    new URL('./track-sampling.worker', import.meta.url),
    { maxThreadCount: 1 },
  );
  const encodingPool = createWorkerPool<EncodingTask, Uint8Array>(
    new URL('./video-encoding.worker', import.meta.url),
    { maxThreadCount: 1 },
  );

  async function loadSource(
    track: TrackFile,
    content: VideoContent,
    signal: AbortSignal,
  ): Promise<VideoSource> {
    const summits = await listMountainsByIds(database, content.summitIds);
    const summit = summits.sort((first, second) => second.fame - first.fame)[0] ?? null;
    const samples = await samplingPool.runTask({ ...track, summit }, { signal });
    if (samples.length === 0) {
      throw new VideoError('trackTooShort', 'The track has no step outside its hidden ends');
    }
    const polyline = toSamplePolyline(samples);
    const area = planFlightArea(polyline);
    return {
      content,
      samples,
      area,
      grids: await loadFlightGrids(elevationReader, polyline, area),
      season: getSeason(content.startedAt ?? clock.getTimeMs(), area.origin.lat),
      summit,
    };
  }

  async function encodeSource(source: VideoSource, signal: AbortSignal): Promise<VideoFiles> {
    const task = { source, ffmpegPath, frameRate, frameCount: VIDEO_DURATION_SEC * frameRate };
    let files: VideoFiles | undefined;
    // An MP4 that starts with its index can only be written to a seekable file.
    await createMediaFiles(storageDirectory).runWithTemporaryFile(
      Readable.from([]),
      async (outputPath) => {
        const poster = await encodingPool.runTask({ ...task, outputPath }, { signal });
        files = { poster, mp4: await readFile(outputPath) };
      },
    );
    return files!;
  }

  return {
    async renderVideo(track, content, signal) {
      const source = await loadSource(track, content, signal);
      if (!(await isEncoderAvailable(ffmpegPath))) {
        throw new VideoError('encoderMissing', MISSING_ENCODER_MESSAGE);
      }
      return encodeSource(source, signal);
    },
    async close() {
      await Promise.all([samplingPool.close(), encodingPool.close()]);
    },
  };
}

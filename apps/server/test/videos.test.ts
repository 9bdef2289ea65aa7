import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { deleteRecordEndpoint, updateRecordEndpoint } from '@hiking/api/records';
import { deleteAccountEndpoint } from '@hiking/api/users';
import { getVideoEndpoint, requestVideoEndpoint } from '@hiking/api/videos';
import { buildMountain } from '@hiking/domain/test/catalog';
import { buildTrackPoints } from '@hiking/domain/test/track-builder';
import { describe, expect, onTestFinished } from 'vitest';
import { encodeFrames } from '../src/features/videos/ffmpeg';
import { createRenderHandler, MAX_RENDER_ATTEMPTS } from '../src/features/videos/render-job';
import { claimVideo } from '../src/features/videos/repository';
import { VIDEO_REQUEST_LIMIT } from '../src/features/videos/service';
import { test as serverTest } from './support/fixtures';
import { insertCatalog } from './support/insert-catalog';
import { createTestServer } from './support/test-server';
import { uploadRecord } from './support/upload-record';

const ASCENT = { durationSec: 1500, speedMps: 1, climbM: 400 };
const DESCENT = { durationSec: 1000, speedMps: 1.5, bearingDeg: 180, climbM: -400 };
const POINTS = buildTrackPoints([ASCENT, DESCENT], { intervalSec: 5 });
const FAKE_FILES = { mp4: Buffer.from('video'), poster: Buffer.from('poster') };

async function uploadHike(server, input = {}) {
  const { api, user } = await server.signIn({ lang: 'ko' });
  const params = { recordId: await uploadRecord(server, api, POINTS, input) };
  const mediaDirectory = join(
    server.config.storageDirectory,
    'media',
    user.id.slice(0, 2),
    user.id,
  );
  return {
    api,
    user,
    params,
    getVideo: () => api.request(getVideoEndpoint, { params }),
    requestVideo: () => api.request(requestVideoEndpoint, { params }),
    renameRecord: () => api.request(updateRecordEndpoint, { params, body: { title: 'New title' } }),
    deleteRecord: () => api.request(deleteRecordEndpoint, { params }),
    listFileNames: () => readdir(mediaDirectory).catch(() => []),
  };
}

/** Each test has one video. */
function getStoredVideo({ database }) {
  return database.selectFrom('recordVideos').selectAll().executeTakeFirstOrThrow();
}

/** Runs the render job as another instance would, with `renderVideo` in place of the encoder. */
async function runRenderJob(
  server,
  renderVideo = async () => FAKE_FILES,
  { signal } = new AbortController(),
) {
  const dependencies = { ...server, ...server.services, logger: server.app.log };
  const handler = createRenderHandler({ ...dependencies, renderer: { renderVideo } });
  const { recordId } = await getStoredVideo(server);
  await handler.runJob({ recordId }, { signal });
}

/** Leaves the claim of a process that was killed while it rendered. */
function abandonVideo({ database }, { params }) {
  return claimVideo(database, params.recordId, randomUUID());
}

async function createRenderingServer(environment) {
  const server = await createTestServer({ environment: { VIDEO_RENDERING: 'on', ...environment } });
  onTestFinished(server.close);
  return server;
}

const test = serverTest.extend({
  /** The file's server, with an empty queue. */
  async server({ sharedServer }, use) {
    await sharedServer.database.deleteFrom('recordVideos').execute();
    await use(sharedServer);
  },
  hike: async ({ server }, use) => use(await uploadHike(server)),
});

describe('queueing', () => {
  test('a recorded hike stays queued on an instance that does not render', async ({
    server,
    hike,
  }) => {
    await server.runPendingJobs();

    expect(await hike.getVideo()).toEqual({ videoState: 'queued' });
  });

  test('an imported hike is queued only on request', async ({ server }) => {
    const hike = await uploadHike(server, { source: 'imported' });

    expect(await hike.getVideo()).toEqual({ videoState: 'none' });
    expect(await hike.requestVideo()).toEqual({ videoState: 'queued' });
  });

  test('concurrent requests both succeed', async ({ server }) => {
    const hike = await uploadHike(server, { source: 'imported' });

    const videos = await Promise.all([hike.requestVideo(), hike.requestVideo()]);

    expect(videos).toEqual([{ videoState: 'queued' }, { videoState: 'queued' }]);
  });

  test('a request keeps a video that is up to date', async ({ server, hike }) => {
    await runRenderJob(server);

    expect(await hike.requestVideo()).toMatchObject({ videoState: 'ready', isOutdated: false });
  });

  test('a new title makes the video outdated', async ({ server, hike }) => {
    await runRenderJob(server);

    await hike.renameRecord();

    expect(await hike.getVideo()).toMatchObject({ videoState: 'ready', isOutdated: true });
  });

  test('refuses requests past VIDEO_REQUEST_LIMIT', async ({ hike }) => {
    await Promise.all(Array.from({ length: VIDEO_REQUEST_LIMIT.maxAttempts }, hike.requestVideo));

    await expect(hike.requestVideo()).rejects.toMatchObject({ code: 'rateLimited' });
  });

  test.for([getVideoEndpoint, requestVideoEndpoint])(
    '$method refuses the record of another user',
    async (endpoint, { server, hike: { params } }) => {
      const { api } = await server.signIn();

      await expect(api.request(endpoint, { params })).rejects.toMatchObject({ code: 'notFound' });
    },
  );
});

describe('rendering', () => {
  test('serves the video and the poster at signed URLs', async ({ server, hike }) => {
    await runRenderJob(server);

    const { videoUrl, posterUrl } = await hike.getVideo();
    expect((await server.app.inject(videoUrl)).body).toBe('video');
    expect((await server.app.inject(posterUrl)).body).toBe('poster');
  });

  async function failRendering(server, attemptCount) {
    const renderVideo = () => Promise.reject(new Error('Connection terminated unexpectedly'));
    for (let count = 0; count < attemptCount; count++) {
      await Promise.allSettled([runRenderJob(server, renderVideo)]);
    }
  }

  test('renders a video again after an unexpected error', async ({ server, hike }) => {
    await failRendering(server, 1);

    await runRenderJob(server);

    expect(await hike.getVideo()).toMatchObject({ videoState: 'ready' });
  });

  test('fails a video after MAX_RENDER_ATTEMPTS errors', async ({ server, hike }) => {
    await failRendering(server, MAX_RENDER_ATTEMPTS);

    expect(await hike.getVideo()).toEqual({ videoState: 'failed', failure: 'renderError' });
  });

  test('a failed video can be requested again', async ({ server, hike }) => {
    await failRendering(server, MAX_RENDER_ATTEMPTS);

    expect(await hike.requestVideo()).toEqual({ videoState: 'queued' });
  });

  test('renders the video of a killed process again', async ({ server, hike }) => {
    await abandonVideo(server, hike);

    await runRenderJob(server);

    expect(await hike.getVideo()).toMatchObject({ videoState: 'ready' });
  });

  test('fails a video that was abandoned MAX_RENDER_ATTEMPTS times', async ({ server, hike }) => {
    for (let count = 0; count < MAX_RENDER_ATTEMPTS; count++) await abandonVideo(server, hike);

    await runRenderJob(server);

    expect(await hike.getVideo()).toMatchObject({ videoState: 'failed' });
  });

  test('returns a video to the queue at shutdown', async ({ server, hike }) => {
    await runRenderJob(server, () => Promise.reject(new Error('Aborted')), {
      signal: AbortSignal.abort(),
    });

    await runRenderJob(server);

    expect(await hike.getVideo()).toMatchObject({ videoState: 'ready' });
  });
});

describe('file removal', () => {
  test('follows the deletion of the record', async ({ server, hike }) => {
    await runRenderJob(server);

    await hike.deleteRecord();
    await server.runPendingJobs();

    expect(await hike.listFileNames()).toEqual([]);
  });

  test('follows a deletion during the rendering', async ({ server, hike }) => {
    await runRenderJob(server, () => hike.deleteRecord().then(() => FAKE_FILES));

    await server.runPendingJobs();

    expect(await hike.listFileNames()).toEqual([]);
  });

  test('follows the deletion of the account', async ({ server, hike }) => {
    await runRenderJob(server);

    await hike.api.request(deleteAccountEndpoint);
    await server.runPendingJobs();

    expect(await hike.listFileNames()).toEqual([]);
  });

  test('leaves only the track when an outdated video is requested again', async ({
    server,
    hike,
  }) => {
    await runRenderJob(server);
    await hike.renameRecord();

    await hike.requestVideo();
    await server.runPendingJobs();

    expect(await hike.listFileNames()).toEqual([hike.params.recordId]);
  });
});

describe('ffmpeg', () => {
  test('encodes 18 s of H.264 at 720x1280', { timeout: 180_000 }, async () => {
    const server = await createRenderingServer({ VIDEO_FRAME_RATE: '1' });
    const { lat, lon } = buildTrackPoints([ASCENT]).at(-1);
    await insertCatalog(server.database, { mountains: [buildMountain({ lat, lon })] });
    const hike = await uploadHike(server, { title: `아침 산행 '; -i "x" %{n}` });

    await server.runPendingJobs();

    const { videoId } = await hike.getVideo();
    const { filePath } = await server.services.mediaStore.getMedia(hike.user.id, videoId);
    const probeOutput = execFileSync('ffprobe', [
      '-v',
      'error',
      '-of',
      'json',
      '-show_streams',
      filePath,
    ]);
    expect(JSON.parse(probeOutput).streams).toMatchObject([
      { codec_name: 'h264', pix_fmt: 'yuv420p', width: 720, height: 1280, duration: '18.000000' },
    ]);
  });

  test('is named in the startup log and in the video state when it is missing', async () => {
    const server = await createRenderingServer({ FFMPEG_PATH: '/missing/ffmpeg' });
    const startupLog = server.logLines.join('');
    const hike = await uploadHike(server);

    await server.runPendingJobs();

    expect(startupLog).toContain('ffmpeg with libx264 was not found');
    expect(await hike.getVideo()).toEqual({ videoState: 'failed', failure: 'encoderMissing' });
  });

  test('reports its own message when it cannot write the file', async () => {
    const options = { ffmpegPath: 'ffmpeg', frameRate: 1, outputPath: '/missing/video.mp4' };

    const encoding = encodeFrames([Buffer.alloc(16)], { width: 2, height: 2 }, options);

    await expect(encoding).rejects.toThrow('No such file or directory');
  });
});

import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createUploadEndpoint, getMediaEndpoint } from '@hiking/api/media';
import { DAY_MS, HOUR_MS } from '@hiking/domain/time';
import { describe, expect } from 'vitest';
import { UPLOAD_TTL_MS } from '../src/features/media/media-signer';
import { MAX_STORED_BYTES_PER_USER } from '../src/features/media/media-store';
import { insertMedia } from '../src/features/media/repository';
import { test as serverTest } from './support/fixtures';
import { listTemporaryFiles, startPartialUpload } from './support/partial-upload';
import { startServerProcess } from './support/server-process';
import { createUpload } from './support/upload-media';

const CONTENT = '0123456789';

/** `file` is one user's media id, with its signed upload path issued and nothing uploaded. */
const test = serverTest.extend({
  async file({ sharedServer: server }, use) {
    const { api, user } = await server.signIn();
    const params = { mediaId: randomUUID() };
    const uploadInput = { params, body: { contentType: 'image/jpeg', byteCount: CONTENT.length } };
    const { uploadPath } = await api.request(createUploadEndpoint, uploadInput);

    await use({
      api,
      user,
      params,
      uploadInput,
      uploadUrl: server.url + uploadPath,
      putContent(body, contentType = 'image/jpeg') {
        const headers = { 'content-type': contentType };
        return fetch(server.url + uploadPath, { method: 'PUT', headers, body });
      },
      async getDownloadUrl() {
        const { downloadPath } = await api.request(getMediaEndpoint, { params });
        return server.url + downloadPath;
      },
    });
  },
});

describe('upload', () => {
  test('returns no uploadPath for a stored id', async ({ file }) => {
    await file.putContent(CONTENT);

    expect(await file.api.request(createUploadEndpoint, file.uploadInput)).toEqual({
      uploadPath: null,
    });
  });

  test('keeps the first content when an upload is repeated', async ({ file }) => {
    await file.putContent(CONTENT);

    const response = await file.putContent('9876543210');

    expect(response.status).toBe(204);
    expect(await (await fetch(await file.getDownloadUrl())).text()).toBe(CONTENT);
  });

  test.for([
    { name: 'shorter', body: '01234', expectedStatus: 400 },
    { name: 'longer', body: CONTENT.repeat(100_000), expectedStatus: 413 },
  ])(
    'stores nothing for content $name than byteCount',
    async ({ body, expectedStatus }, { file, sharedServer }) => {
      const response = await file.putContent(body);

      expect(response.status).toBe(expectedStatus);
      await expect(file.getDownloadUrl()).rejects.toMatchObject({ code: 'notFound' });
      expect(await listTemporaryFiles(sharedServer)).toEqual([]);
    },
  );

  test('stores the retry of an upload whose server process was killed', async ({ server }) => {
    // The other process has the real clock.
    server.clock.setTime(Date.now());
    const { api, user } = await server.signIn();
    const { url, killProcess } = await startServerProcess(server);
    const { mediaId } = await startPartialUpload({ ...server, url }, api, CONTENT);
    await killProcess();

    const retry = await createUpload(server, api, 'application/gzip', CONTENT.length, mediaId);
    await retry.putContent(CONTENT);

    expect(String(await server.services.mediaStore.readMedia(user.id, mediaId))).toBe(CONTENT);
  });

  test("refuses content beyond the user's total storage limit", async ({ file, sharedServer }) => {
    const media = {
      userId: file.user.id,
      contentType: 'image/jpeg',
      byteCount: MAX_STORED_BYTES_PER_USER / 20,
    };
    for (let index = 0; index < 20; index++) {
      await insertMedia(sharedServer.database, { ...media, id: randomUUID() }, 0);
    }

    expect(await file.putContent(CONTENT)).toHaveProperty('status', 413);
  });

  test('refuses another content type', async ({ file }) => {
    expect(await file.putContent(CONTENT, 'text/html')).toHaveProperty('status', 415);
  });

  test('refuses an expired path', async ({ file, sharedServer }) => {
    sharedServer.clock.advanceTime(UPLOAD_TTL_MS);

    expect(await file.putContent(CONTENT)).toHaveProperty('status', 403);
  });

  test('refuses a byteCount above the limit before any content is sent', async ({ file }) => {
    const input = { params: file.params, body: { contentType: 'image/jpeg', byteCount: 40e6 } };

    await expect(file.api.request(createUploadEndpoint, input)).rejects.toMatchObject({
      code: 'payloadTooLarge',
    });
  });

  test("refuses the id of another user's file", async ({ file, sharedServer }) => {
    await file.putContent(CONTENT);
    const { api } = await sharedServer.signIn();

    await expect(api.request(createUploadEndpoint, file.uploadInput)).rejects.toMatchObject({
      code: 'conflict',
    });
  });
});

describe('download', () => {
  test('returns the uploaded content with its type', async ({ file }) => {
    await file.putContent(CONTENT);

    const response = await fetch(await file.getDownloadUrl());

    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect(await response.text()).toBe(CONTENT);
  });

  test('serves a byte range', async ({ file }) => {
    await file.putContent(CONTENT);

    const response = await fetch(await file.getDownloadUrl(), { headers: { range: 'bytes=2-4' } });

    expect(response.status).toBe(206);
    expect(await response.text()).toBe('234');
  });

  test('hides a file from another user', async ({ file, sharedServer }) => {
    await file.putContent(CONTENT);
    const { api } = await sharedServer.signIn();

    await expect(api.request(getMediaEndpoint, { params: file.params })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('refuses an upload token', async ({ file }) => {
    await file.putContent(CONTENT);

    expect(await fetch(file.uploadUrl)).toHaveProperty('status', 403);
  });

  test('refuses an expired path', async ({ file, sharedServer }) => {
    await file.putContent(CONTENT);
    const downloadUrl = await file.getDownloadUrl();

    sharedServer.clock.advanceTime(2 * HOUR_MS);

    expect(await fetch(downloadUrl)).toHaveProperty('status', 403);
  });

  test('signs a new path after the earlier one has expired', async ({ file, sharedServer }) => {
    await file.putContent(CONTENT);
    await file.getDownloadUrl();

    sharedServer.clock.advanceTime(2 * HOUR_MS);

    expect(await fetch(await file.getDownloadUrl())).toHaveProperty('status', 200);
  });
});

describe('deletion', () => {
  test('removes the file and ends its signed paths', async ({ file, sharedServer }) => {
    const { mediaStore } = sharedServer.services;
    await file.putContent(CONTENT);
    const downloadUrl = await file.getDownloadUrl();
    const { filePath } = await mediaStore.getMedia(file.user.id, file.params.mediaId);

    await mediaStore.deleteMedia(file.user.id, file.params.mediaId);

    expect(existsSync(filePath)).toBe(false);
    expect(await fetch(downloadUrl)).toHaveProperty('status', 404);
  });

  test('removes only the temporary files older than a day', async ({ server }) => {
    const directory = join(server.config.storageDirectory, 'uploads');
    await mkdir(directory, { recursive: true });
    for (const [name, ageMs] of Object.entries({ old: 2 * DAY_MS, recent: HOUR_MS })) {
      const modifiedAt = new Date(server.clock.getTimeMs() - ageMs);
      await writeFile(join(directory, name), CONTENT);
      await utimes(join(directory, name), modifiedAt, modifiedAt);
    }

    await server.services.mediaStore.deleteInterruptedUploads();

    expect(await readdir(directory)).toEqual(['recent']);
  });
});

import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { expect } from 'vitest';
import { createUpload } from './upload-media';

export function listTemporaryFiles({ config }) {
  return readdir(join(config.storageDirectory, 'uploads'));
}

/** Sends the first part of `content`, and waits until the server has created its temporary file. */
export async function startPartialUpload(server, api, content = '0123456789') {
  const upload = await createUpload(server, api, 'application/gzip', content.length);
  const controller = new AbortController();
  const body = new PassThrough();
  body.write(content.slice(0, 1));
  const response = upload.putContent(body, controller.signal).catch(() => null);
  await expect.poll(() => listTemporaryFiles(server)).toHaveLength(1);

  return {
    ...upload,
    disconnect: () => controller.abort(),
    sendRemainder() {
      body.end(content.slice(1));
      return response;
    },
  };
}

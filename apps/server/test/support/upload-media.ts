import { randomUUID } from 'node:crypto';
import { createUploadEndpoint } from '@hiking/api/media';

/** Returns the media id, and a function that sends a body to its signed upload path. */
export async function createUpload({ url }, api, contentType, byteCount, mediaId = randomUUID()) {
  const { uploadPath } = await api.request(createUploadEndpoint, {
    params: { mediaId },
    body: { contentType, byteCount },
  });
  const headers = { 'content-type': contentType };
  const putContent = (body, signal) =>
    fetch(url + uploadPath, { method: 'PUT', headers, body, signal, duplex: 'half' });
  return { mediaId, putContent };
}

/** Uploads `bytes` through the signed routes, as the app does, and returns the media id. */
export async function uploadMedia(server, api, bytes, contentType = 'application/gzip') {
  const { mediaId, putContent } = await createUpload(server, api, contentType, bytes.length);
  const response = await putContent(bytes);
  if (!response.ok) throw new Error(`Upload returned status ${response.status}`);
  return mediaId;
}

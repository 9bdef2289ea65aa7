import { randomUUID } from 'node:crypto';
import { createUploadEndpoint } from '@hiking/api/media';

/** Uploads `bytes` through the signed routes, as the app does, and returns the media id. */
export async function uploadMedia(server, api, bytes, contentType = 'application/gzip') {
  const mediaId = randomUUID();
  const { uploadPath } = await api.request(createUploadEndpoint, {
    params: { mediaId },
    body: { contentType, byteCount: bytes.length },
  });
  const response = await fetch(server.url + uploadPath, {
    method: 'PUT',
    headers: { 'content-type': contentType },
    body: bytes,
  });
  if (!response.ok) throw new Error(`Upload returned status ${response.status}`);
  return mediaId;
}

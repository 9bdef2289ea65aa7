import { downloadFile, type DownloadResultT } from '@dr.pogodin/react-native-fs';
import { NetworkError } from '@hiking/api/errors';
import type { FileUpload } from '../../platform/file-system';
import { toFileUri } from './file-uri';

/** A transfer fails after this long without progress; its total duration is not limited. */
const IDLE_TIMEOUT_MS = 60_000;

/** Returns the byte count. After a rejection, `path` may hold a partial file. */
export async function downloadToPath(url: string, path: string): Promise<number> {
  const { statusCode, bytesWritten } = await new Promise<DownloadResultT>((resolve, reject) => {
    const rejectDownload = (cause?: unknown) =>
      reject(new NetworkError(`Download to ${path} was interrupted`, { cause }));
    downloadFile({
      fromUrl: url,
      toFile: path,
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      // iOS never settles the promise of an interrupted download that it could resume.
      resumable: rejectDownload,
    }).promise.then(resolve, rejectDownload);
  });
  if (statusCode !== 200)
    throw new NetworkError(`Download to ${path} returned status ${statusCode}`);
  return bytesWritten;
}

/** React Native's XMLHttpRequest reads a `{ uri }` body natively and reports upload progress. */
export function uploadFile({ path, url, contentType }: FileUpload) {
  return new Promise<{ status: number; body: string }>((resolve, reject) => {
    const request = new XMLHttpRequest();
    let idleTimer: ReturnType<typeof setTimeout> | undefined;
    const restartIdleTimer = () => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => request.abort(), IDLE_TIMEOUT_MS);
    };
    request.upload.onprogress = restartIdleTimer;
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new NetworkError(`Upload of ${path} got no response`));
    request.onabort = () =>
      reject(new NetworkError(`Upload of ${path} was idle for ${IDLE_TIMEOUT_MS} ms`));
    request.onloadend = () => clearTimeout(idleTimer);
    request.open('PUT', url);
    request.setRequestHeader('content-type', contentType);
    restartIdleTimer();
    request.send({ uri: toFileUri(path) });
  });
}

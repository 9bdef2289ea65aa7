import type { ApiClient } from '@hiking/api/client';
import { ApiError, NetworkError } from '@hiking/api/errors';
import { createUploadEndpoint, getMediaEndpoint, type UploadContentType } from '@hiking/api/media';
import type { Services } from '../platform/services';

const NO_CONTENT_STATUS = 204;
const PAYLOAD_TOO_LARGE_STATUS = 413;

export interface MediaTransferDependencies extends Pick<Services, 'fileSystem' | 'serverUrl'> {
  api: ApiClient;
}

interface MediaFile {
  mediaId: string;
  path: string;
  contentType: UploadContentType;
  byteCount: number;
}

/** Uploads a file through a signed route. It sends nothing when `mediaId` is already stored. */
export async function uploadMedia(
  { api, fileSystem, serverUrl }: MediaTransferDependencies,
  { mediaId, path, contentType, byteCount }: MediaFile,
): Promise<void> {
  const { uploadPath } = await api.request(createUploadEndpoint, {
    params: { mediaId },
    body: { contentType, byteCount },
  });
  if (uploadPath === null) return;

  const { status } = await fileSystem.uploadFile({
    path,
    url: serverUrl + uploadPath,
    contentType,
  });
  if (status === NO_CONTENT_STATUS) return;
  const message = `Upload of mediaId ${mediaId} returned status ${status}`;
  // The server has already accepted the type and size, so other failures, such as an expired
  // signature or a captive portal, can succeed with a new uploadPath.
  throw status === PAYLOAD_TOO_LARGE_STATUS
    ? new ApiError('payloadTooLarge', message)
    : new NetworkError(message);
}

export async function downloadMedia(
  { api, fileSystem, serverUrl }: MediaTransferDependencies,
  mediaId: string,
  path: string,
): Promise<void> {
  const { downloadPath } = await api.request(getMediaEndpoint, { params: { mediaId } });
  await fileSystem.downloadFile(serverUrl + downloadPath, path);
}

import type { ApiClient } from '@hiking/api/client';
import { ApiError, NetworkError } from '@hiking/api/errors';
import { getVideoEndpoint, recordVideoSchema, type RecordVideo } from '@hiking/api/videos';
import type { HikeRecord } from '@hiking/domain/record';
import { readJsonFile, writeJsonFile } from '../../platform/json-file';
import type { Services } from '../../platform/services';
import { getRouteReliefDirectory } from '../map/map-storage';

/** Keeps one record's video beside its relief images, which are removed with the record. */
export function createVideoStore(
  services: Pick<Services, 'fileSystem' | 'serverUrl'>,
  { api, userId }: { api: ApiClient; userId: string },
  { id: recordId, startDate }: Pick<HikeRecord, 'id' | 'startDate'>,
) {
  const { fileSystem, serverUrl } = services;
  const directory = `${getRouteReliefDirectory(services, userId)}/${recordId}/video`;
  const statePath = `${directory}/state.json`;
  const fetchState = () => api.request(getVideoEndpoint, { params: { recordId } });

  return {
    /** On a NetworkError, returns the stored state of a ready video. */
    async loadState(): Promise<RecordVideo> {
      try {
        const video = await fetchState();
        if (video.videoState === 'ready') await writeJsonFile(fileSystem, statePath, video);
        else await fileSystem.removePath(directory);
        return video;
      } catch (error) {
        const storedVideo = await readJsonFile(fileSystem, statePath, recordVideoSchema);
        if (error instanceof NetworkError && storedVideo !== null) return storedVideo;
        throw error;
      }
    },

    /** Downloads the MP4 once, and returns its path. Recipients of a share see the file name. */
    async loadFile(videoId: string): Promise<string> {
      const path = `${directory}/${videoId}/hike-${startDate ?? 'route'}.mp4`;
      if (await fileSystem.exists(path)) return path;
      // The signed URL of an earlier response may have expired.
      const video = await fetchState();
      if (video.videoState !== 'ready')
        throw new ApiError('notFound', `Video ${videoId} was replaced`);
      await fileSystem.downloadFile(serverUrl + video.videoUrl, path);
      return path;
    },

    getPosterPath: (videoId: string) => `${directory}/${videoId}.jpg`,
    removeFile: (videoId: string) => fileSystem.removePath(`${directory}/${videoId}`),
  };
}

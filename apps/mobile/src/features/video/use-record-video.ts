import { requestVideoEndpoint, type ReadyVideo } from '@hiking/api/videos';
import type { HikeRecord } from '@hiking/domain/record';
import { SECOND_MS } from '@hiking/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../platform/services-context';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useIsOnline, useOverlays } from '../../ui';
import { useStoredImage } from '../map/use-stored-image';
import { useBackupState } from '../records/BackupStatus';
import { createVideoStore } from './video-store';

const POLL_INTERVAL_MS = 4 * SECOND_MS;

export interface ReadyVideoProps {
  record: HikeRecord;
  video: ReadyVideo;
}

function useVideoStore(record: HikeRecord) {
  return createVideoStore(useServices(), useAccountRuntime(), record);
}

/** The state of a record's video, which is polled while it is queued. */
export function useRecordVideo(record: HikeRecord) {
  const { api } = useAccountRuntime();
  const store = useVideoStore(record);
  const queryClient = useQueryClient();
  const { showError } = useOverlays();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isBackedUp = useBackupState(record.id) === 'backedUp';
  const queryKey = ['recordVideo', record.id];

  const query = useQuery({
    queryKey,
    queryFn: store.loadState,
    // The query runs again after each uploaded edit, which can make the video outdated.
    enabled: isBackedUp && isFocused,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      isOnline && state.data?.videoState === 'queued' && POLL_INTERVAL_MS,
  });
  const request = useMutation({
    mutationFn: () => api.request(requestVideoEndpoint, { params: { recordId: record.id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
    onError: (error) => showError(error),
  });

  return {
    video: query.data,
    error: query.error,
    refetch: query.refetch,
    isBackedUp,
    requestVideo: () => request.mutate(),
    isRequesting: request.isPending,
  };
}

/** The player and the share button use one query, so that they never download at the same time. */
function useFileQueryOptions({ record, video: { videoId } }: ReadyVideoProps) {
  const { fileSystem } = useServices();
  const store = useVideoStore(record);
  return queryOptions({
    queryKey: ['videoFile', videoId],
    async queryFn() {
      const path = await store.loadFile(videoId);
      return { path, uri: await fileSystem.getFileUri(path) };
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useVideoFile(props: ReadyVideoProps) {
  const store = useVideoStore(props.record);
  const queryClient = useQueryClient();
  const options = useFileQueryOptions(props);
  const { data, error } = useQuery(options);

  async function redownloadVideo() {
    await store.removeFile(props.video.videoId);
    await queryClient.resetQueries({ queryKey: options.queryKey });
  }
  return { uri: data?.uri, error, redownloadVideo };
}

export function useShareVideo(props: ReadyVideoProps) {
  const { shareSheet } = useServices();
  const queryClient = useQueryClient();
  const { showError } = useOverlays();
  const options = useFileQueryOptions(props);
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { path } = await queryClient.fetchQuery(options);
      await shareSheet.shareFile({ path, contentType: 'video/mp4' });
    },
    onError: (error) => showError(error),
  });
  return { shareVideo: () => mutate(), isSharing: isPending };
}

export function usePosterUri({ record, video }: ReadyVideoProps): string | null {
  const { fileSystem, serverUrl } = useServices();
  const path = useVideoStore(record).getPosterPath(video.videoId);
  const { data: uri } = useStoredImage(path, async () => {
    await fileSystem.downloadFile(serverUrl + video.posterUrl, path);
  });
  return uri ?? null;
}

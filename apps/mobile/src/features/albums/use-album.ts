import { albumChannel, getAlbumPhotoEndpoint } from '@hiking/api/albums';
import { Q } from '@nozbe/watermelondb';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useLiveQuery } from '../../database/use-live-query';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useBlockedUserIds } from '../moderation';
import { useChannelRefresh } from '../realtime/use-channel-refresh';
import { isAlbumEntry, listAlbumItems } from './album-items';
import { albumsTable } from './tables';

export type AlbumView = ReturnType<typeof useAlbum>;

/** The stored photos of an album with the unsent changes applied. It keeps the album live. */
export function useAlbum(threadId: string) {
  const { albums, api, database, outbox, userId } = useAccountRuntime();
  const blockedUserIds = useBlockedUserIds();
  const queryKey = ['album', threadId];
  const { error, refetch } = useQuery({
    queryKey,
    queryFn: () => albums.refreshAlbum(threadId).then(() => null),
  });
  useChannelRefresh(albumChannel, threadId, {
    queryKey,
    applyEvent: ({ addedPhotoId: photoId }) =>
      photoId === null ? albums.refreshAlbum(threadId) : albums.pullPhoto({ threadId, photoId }),
  });

  const rowQuery = useMemo(
    () => database.observeRows(albumsTable, Q.where('id', threadId)),
    [database, threadId],
  );
  const photos = useLiveQuery(rowQuery).data?.[0]?.photos;
  const entries = useStore(
    outbox.store,
    useShallow((state) => state.entries.filter((entry) => isAlbumEntry(entry, threadId))),
  );
  const items = useMemo(
    () => listAlbumItems(photos ?? [], entries, { userId, blockedUserIds }),
    [blockedUserIds, entries, photos, userId],
  );

  return {
    threadId,
    items,
    error,
    isLoaded: photos !== undefined,
    refreshAlbum: () => void refetch(),
    refreshPhoto: (photoId: string) =>
      api.request(getAlbumPhotoEndpoint, { params: { threadId, photoId } }),
  };
}

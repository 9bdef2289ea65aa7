import type { GalleryPhoto } from '@hiking/api/gallery';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useLiveQuery } from '../../database/use-live-query';
import { useAccountRuntime } from '../../runtime/runtime-context';

const NO_PHOTOS: GalleryPhoto[] = [];

/** Returns a record's proof photos, or the AR photos for a null `recordId`, newest first. */
export function useGalleryPhotos(recordId: string | null): GalleryPhoto[] {
  const { gallery } = useAccountRuntime();
  useQuery({ queryKey: ['galleryPull'], queryFn: () => gallery.pullPhotos().then(() => null) });
  const query = useMemo(() => gallery.observePhotos(recordId), [gallery, recordId]);
  return useLiveQuery(query).data ?? NO_PHOTOS;
}

/** Returns a function that finds the outbox entry of a photo that is not backed up. */
export function useUnsentEntryLookup() {
  const entries = useStore(useAccountRuntime().outbox.store, (state) => state.entries);
  return (photo: GalleryPhoto) => entries.find(({ subjectId }) => subjectId === photo.id);
}

import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../platform/services-context';
import { useAccountRuntime } from '../../runtime/runtime-context';
import {
  getPhotoQueryKey,
  type PhotoRefresher,
  type PhotoSource,
  type PhotoVariant,
} from './photo-store';

/** Queries the URI of a local copy of `photo`. A failed download repeats on reconnection. */
export function usePhotoUri(
  photo: PhotoSource,
  variant: PhotoVariant,
  refreshPhoto?: PhotoRefresher,
) {
  const { fileSystem } = useServices();
  const { photos } = useAccountRuntime();
  return useQuery({
    queryKey: [...getPhotoQueryKey(photo.id), variant],
    queryFn: async () =>
      fileSystem.getFileUri(await photos.getPhotoPath(photo, variant, refreshPhoto)),
    staleTime: Infinity,
  });
}

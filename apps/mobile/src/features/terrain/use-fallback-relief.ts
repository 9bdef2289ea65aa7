import type { ReliefSize } from '@hiking/api/terrain';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../platform/services-context';
import { findStoredReliefPath } from '../map/map-storage';
import { STORED_IMAGE_QUERY_KEY } from '../map/use-stored-image';

/** Returns the URI of a stored image of the mountain in any season or version, or null. */
export function useFallbackRelief(
  mountainId: string,
  size: ReliefSize,
  { isEnabled }: { isEnabled: boolean },
): string | null {
  const services = useServices();
  const { data: uri } = useQuery({
    queryKey: [...STORED_IMAGE_QUERY_KEY, 'fallback', mountainId, size],
    enabled: isEnabled,
    async queryFn() {
      const path = await findStoredReliefPath(services, mountainId, size);
      return path === undefined ? null : services.fileSystem.getFileUri(path);
    },
  });
  return uri ?? null;
}

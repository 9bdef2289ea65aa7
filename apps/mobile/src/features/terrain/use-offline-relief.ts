import type { ReliefSize } from '@hiking/api/terrain';
import { SEASONS } from '@hiking/terrain/season';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../platform/services-context';
import { useIsOnline } from '../../ui';
import { getMountainReliefFile } from '../map/map-storage';
import { STORED_IMAGE_QUERY_KEY } from '../map/use-stored-image';

/** While offline, returns the URI of a stored image of the mountain in any season, or null. */
export function useOfflineRelief(mountainId: string, size: ReliefSize): string | null {
  const services = useServices();
  const isOnline = useIsOnline();
  const { data: uri } = useQuery({
    queryKey: [...STORED_IMAGE_QUERY_KEY, 'anySeason', mountainId, size],
    enabled: !isOnline,
    async queryFn() {
      for (const season of SEASONS) {
        const { path } = getMountainReliefFile(services, mountainId, { size, season });
        if (await services.fileSystem.exists(path)) return services.fileSystem.getFileUri(path);
      }
      return null;
    },
  });
  return uri ?? null;
}

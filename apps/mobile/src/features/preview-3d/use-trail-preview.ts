import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useServices } from '../../platform/services-context';
import { useAppRuntime } from '../../runtime/runtime-context';
import { useConsumeUse } from '../quota/use-quota';
import { loadPreview } from './load-preview';

/**
 * Loads the preview once per screen, and then counts a use. A failure, or leaving before it has
 * loaded, counts nothing. The data is null at the free limit.
 */
export function useTrailPreview(trailId: string) {
  const services = useServices();
  const { catalog } = useAppRuntime();
  const consumeUse = useConsumeUse('preview3d');
  return useQuery({
    queryKey: ['trailPreview', trailId, useId()],
    async queryFn({ signal }) {
      const preview = await loadPreview(services, catalog, trailId);
      return !signal.aborted && (await consumeUse()) ? preview : null;
    },
    // A failed query runs again on reconnection. A successful one must never count a second use.
    staleTime: ({ state }) => (state.data === undefined ? 0 : 'static'),
    gcTime: 0,
    structuralSharing: false,
  });
}

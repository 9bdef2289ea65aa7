import { getBoundsAround } from '@hiking/domain/geo';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../../platform/services-context';
import { useMountainDetail } from '../../catalog/hooks';
import { loadElevationGrid } from '../../terrain/elevation-source';
import type { OfflineMountain } from '../download/manifest';
import { estimateMapByteCount } from '../download/map-area';
import type { MapStatus } from '../use-map-status';

const PROBE_RADIUS_M = 100;

/** Describes what a download holds. `hasElevation` is true until it is known to be false. */
export function useMapPreview(mountain: OfflineMountain, { savedMap, download }: MapStatus) {
  const services = useServices();
  const detail = useMountainDetail(mountain.id).data;
  const content = download?.content ?? savedMap?.content;
  const probe = useQuery({
    queryKey: ['hasElevation', mountain.id],
    enabled: !content,
    queryFn: async () =>
      (await loadElevationGrid(services, getBoundsAround(mountain, PROBE_RADIUS_M))) !== null,
  });

  return {
    detail,
    estimatedByteCount: useMemo(() => detail && estimateMapByteCount(detail), [detail]),
    hasElevation: content?.hasElevation ?? probe.data ?? true,
  };
}

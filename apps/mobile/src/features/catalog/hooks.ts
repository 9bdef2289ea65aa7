import type { Mountain } from '@hiking/domain/catalog';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../runtime/runtime-context';
import type { Catalog, CatalogState } from './catalog';

export function useCatalogState(): CatalogState {
  return useStore(useAppRuntime().catalog.store);
}

/** Reads the phone's index. Returns undefined while it loads and for an unknown `mountainId`. */
export function useMountain(mountainId: string): Mountain | undefined {
  const { mountains } = useCatalogState();
  return useMemo(() => mountains?.findById(mountainId) ?? undefined, [mountains, mountainId]);
}

export function useMountainDetail(mountainId: string) {
  const { catalog } = useAppRuntime();
  return useQuery({
    queryKey: ['catalog', 'mountain', mountainId],
    queryFn: () => catalog.loadMountainDetail(mountainId),
  });
}

export function useTrail(trailId: string) {
  const { catalog } = useAppRuntime();
  return useQuery(getTrailQueryOptions(catalog, trailId));
}

export function getTrailQueryOptions(catalog: Catalog, trailId: string) {
  return { queryKey: ['catalog', 'trail', trailId], queryFn: () => catalog.loadTrail(trailId) };
}

export function useForestTrails() {
  const { catalog } = useAppRuntime();
  return useQuery({
    queryKey: ['catalog', 'forestTrails'],
    queryFn: () => catalog.loadForestTrails(),
  });
}

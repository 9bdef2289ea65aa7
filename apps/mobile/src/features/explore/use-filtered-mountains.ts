import { isFilterActive, type MountainFilter } from '@hiking/domain/filter';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useCatalogState } from '../catalog/hooks';
import type { MountainLookup } from '../catalog/mountain-lookup';

/** Returns null while the index loads or the first filter is applied. */
export function useFilteredMountains(filter: MountainFilter): MountainLookup | null {
  const { mountains } = useCatalogState();
  const isActive = isFilterActive(filter);
  const { data: filteredMountains } = useQuery({
    queryKey: ['catalog', 'filtered', mountains?.catalogInfo.version, filter],
    queryFn: mountains && isActive ? () => mountains.applyFilter(filter) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  return isActive ? (filteredMountains ?? null) : mountains;
}

import { searchTrailsEndpoint } from '@hiking/api/catalog';
import type { Mountain } from '@hiking/domain/catalog';
import type { LatLon } from '@hiking/domain/geo';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAppRuntime } from '../../runtime/runtime-context';
import { useIsOnline } from '../../ui';
import { useCatalogState } from '../catalog/hooks';

const MAX_MOUNTAIN_COUNT = 12;
const TRAIL_SEARCH_DELAY_MS = 300;

/** Returns undefined until the search index is built. An empty `query` starts building it. */
export function useMountainSearch(query: string, origin: LatLon | null): Mountain[] | undefined {
  const { mountains } = useCatalogState();
  const { data, isPlaceholderData } = useQuery({
    queryKey: ['catalog', 'mountainSearch', mountains?.catalogInfo.version, query, origin],
    queryFn: mountains
      ? () => mountains.searchByName(query, { origin, maxCount: MAX_MOUNTAIN_COUNT })
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  // The empty result of an earlier query must not be reported as "nothing found".
  return isPlaceholderData && data?.length === 0 ? undefined : data;
}

/** Queries the server after TRAIL_SEARCH_DELAY_MS without input. Offline, it has no results and no error. */
export function useTrailSearch(query: string) {
  const { api } = useAppRuntime();
  const isOnline = useIsOnline();
  const [debouncedQuery, setDebouncedQuery] = useState(query);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), TRAIL_SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const isEnabled = isOnline && query !== '';
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['catalog', 'trailSearch', query],
    queryFn: () => api.request(searchTrailsEndpoint, { query: { text: query } }),
    enabled: isEnabled && debouncedQuery === query,
  });
  return {
    results: data?.results ?? [],
    isLoading: isEnabled && isPending,
    error: isEnabled ? error : null,
    refetch,
  };
}

import { useEffect, useReducer, useState } from 'react';
import type { LiveQuery } from './account-database';

type LiveQueryState<Result> =
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; data?: undefined; error: unknown }
  | { status: 'ready'; data: Result };

export type LiveQueryResult<Result> = LiveQueryState<Result> & { retry: () => void };

/** Subscribes to `query`, which must be memoized: `useMemo(() => database.observeRows(...))`. */
export function useLiveQuery<Result>(query: LiveQuery<Result>): LiveQueryResult<Result> {
  const [latest, setLatest] = useState<{
    query: LiveQuery<Result>;
    state: LiveQueryState<Result>;
  }>();
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(
    () =>
      query({
        next: (data) => setLatest({ query, state: { status: 'ready', data } }),
        error: (error) => setLatest({ query, state: { status: 'error', error } }),
      }),
    [query, retryCount],
  );

  return latest?.query === query ? { ...latest.state, retry } : { status: 'loading', retry };
}

import type { UseQueryResult } from '@tanstack/react-query';
import { ErrorState, radii, Screen, Skeleton, SkeletonList } from '../../ui';

/** The screen that is shown while `query` has no data: its error, or else a skeleton. */
export function QueryFallback({
  query,
  title,
}: {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  title?: string;
}) {
  return (
    <Screen title={title}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <>
          <Skeleton height={200} radius={radii.card} />
          <SkeletonList />
        </>
      )}
    </Screen>
  );
}

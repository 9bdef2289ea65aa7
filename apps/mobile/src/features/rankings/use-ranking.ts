import { getRankingEndpoint } from '@hiking/api/rankings';
import type { RankingMetric, RankingPeriod } from '@hiking/domain/mission';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useSession } from '../session/use-session';

/** Refetches when an opt-in or opt-out has reached the server, and when `refreshKey` changes. */
export function useRanking(period: RankingPeriod, metric: RankingMetric, refreshKey?: number) {
  const { api } = useAccountRuntime();
  const isChoiceUnsent = useSession()?.unsentFields.includes('isRankingVisible');
  const query = useQuery({
    queryKey: ['ranking', period, metric],
    queryFn: () => api.request(getRankingEndpoint, { query: { period, metric } }),
    staleTime: 0,
    refetchOnMount: false,
  });

  const { refetch } = query;
  useEffect(() => {
    if (!isChoiceUnsent) void refetch();
  }, [isChoiceUnsent, refetch, refreshKey]);
  return query;
}

import {
  getMissionsEndpoint,
  missionOverviewSchema,
  type MissionOverview,
} from '@hiking/api/missions';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useAccountState } from '../../storage/use-account-state';
import { isRecordEntry } from '../records/storage/record-operations';

const POLL_INTERVAL_STEP_MS = 500;
const MAX_POLL_INTERVAL_MS = 10_000;

const STORED_OVERVIEW = {
  fileName: 'missions.json',
  schema: v.nullable(missionOverviewSchema),
  defaultState: null,
};

/** The server's figures, else the last ones that this phone received. */
export function useMissions() {
  const { api, outbox } = useAccountRuntime();
  const { state: storedOverview, updateState } = useAccountState(STORED_OVERVIEW);
  const unsentCount = useStore(
    outbox.store,
    ({ entries }) =>
      entries.filter((entry) => isRecordEntry(entry) && entry.state !== 'rejected').length,
  );
  const query = useQuery({
    // With `unsentCount` in the key, each record change that reaches the server causes a refetch.
    queryKey: ['missions', unsentCount],
    queryFn: () => api.request(getMissionsEndpoint, {}),
    staleTime: 0,
    gcTime: 0,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      state.status === 'success' && state.data?.isUpdating
        ? Math.min(state.dataUpdateCount * POLL_INTERVAL_STEP_MS, MAX_POLL_INTERVAL_MS)
        : false,
  });

  const { data } = query;
  const isStoreLoaded = storedOverview !== undefined;
  const storeOverview = useEffectEvent((overview: MissionOverview) => updateState(() => overview));
  useEffect(() => {
    if (data && isStoreLoaded) storeOverview(data);
  }, [data, isStoreLoaded]);

  return { query, overview: data ?? storedOverview ?? null, hasUnsentRecords: unsentCount > 0 };
}

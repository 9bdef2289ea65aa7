import { useMemo } from 'react';
import { useLiveQuery, type LiveQueryResult } from '../../database/use-live-query';
import { useAccountRuntime } from '../../runtime/runtime-context';
import type { LocalPlant } from './storage/tables';

/** Observes the collection, newest first. */
export function usePlants(): LiveQueryResult<LocalPlant[]> {
  const { repository } = useAccountRuntime().plants;
  return useLiveQuery(useMemo(() => repository.observeCollection(), [repository]));
}

/** `data` is null when the plant does not exist. */
export function usePlant(plantId: string): LiveQueryResult<LocalPlant | null> {
  const { repository } = useAccountRuntime().plants;
  return useLiveQuery(useMemo(() => repository.observePlant(plantId), [repository, plantId]));
}

/** Returns undefined while the plants load. */
export function useHikePlants(recordId: string): LocalPlant[] | undefined {
  const { data: plants } = usePlants();
  return useMemo(() => plants?.filter((plant) => plant.recordId === recordId), [plants, recordId]);
}

import { isRoute, type HikeRecord } from '@hiking/domain/record';
import { useMemo } from 'react';
import { useLiveQuery, type LiveQueryResult } from '../../database/use-live-query';
import { useAccountRuntime } from '../../runtime/runtime-context';

/** Observes the finished hikes and the routes, in no particular order. */
export function useRecords(): LiveQueryResult<HikeRecord[]> {
  const { recordRepository } = useAccountRuntime().records;
  return useLiveQuery(useMemo(() => recordRepository.observeRecords(), [recordRepository]));
}

/** `data` is null when the record does not exist. */
export function useRecord(recordId: string): LiveQueryResult<HikeRecord | null> {
  const { recordRepository } = useAccountRuntime().records;
  return useLiveQuery(
    useMemo(() => recordRepository.observeRecord(recordId), [recordRepository, recordId]),
  );
}

/** Returns the finished records without the routes, and [] while they load. */
export function useHikes(): HikeRecord[] {
  const { data: records } = useRecords();
  return useMemo(() => records?.filter((record) => !isRoute(record)) ?? [], [records]);
}

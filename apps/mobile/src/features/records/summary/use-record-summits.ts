import type { Mountain } from '@hiking/domain/catalog';
import type { HikeRecord } from '@hiking/domain/record';
import { useMemo } from 'react';
import { useCatalogState } from '../../catalog/hooks';
import { sortByFame } from '../default-title';

/** Returns the record's summits that are in the phone's catalog, best known first. */
export function useRecordSummits({ summitIds }: HikeRecord): Mountain[] {
  const { mountains } = useCatalogState();
  return useMemo(
    () => sortByFame(summitIds.flatMap((summitId) => mountains?.findById(summitId) ?? [])),
    [mountains, summitIds],
  );
}

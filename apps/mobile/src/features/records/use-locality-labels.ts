import type { LocalityTable } from '@hiking/domain/locality';
import { decodeOutline, type HikeRecord } from '@hiking/domain/record';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useFormatter } from '../../i18n';
import { useServices } from '../../platform/services-context';
import { getLocalityLabel } from './locality-label';

/** Returns undefined while the table loads. It has 3 MB, so it loads only once `isEnabled`. */
export function useLocalityTable({ isEnabled = true } = {}): LocalityTable | undefined {
  const { loadLocalityTable } = useServices();
  return useQuery({
    queryKey: ['localityTable'],
    queryFn: () => loadLocalityTable(),
    enabled: isEnabled,
    staleTime: Infinity,
    structuralSharing: false,
  }).data;
}

/** Returns undefined while the table loads, and for a record without positions. */
export function useLocalityLabel(
  { outline }: HikeRecord,
  endpoint: 'start' | 'end',
): string | undefined {
  const table = useLocalityTable();
  const { language } = useFormatter();

  return useMemo(() => {
    const position = decodeOutline(outline).at(endpoint === 'start' ? 0 : -1);
    return table && position && getLocalityLabel(table, position, language);
  }, [table, outline, endpoint, language]);
}

import type { LocalityTable } from '@hiking/domain/locality';
import { decodeOutline, type HikeRecord } from '@hiking/domain/record';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useFormatter } from '../../i18n';
import { useServices } from '../../platform/services-context';
import { getLocalityLabel } from './locality-label';

/** Returns undefined while the table loads. */
export function useLocalityTable(): LocalityTable | undefined {
  const { loadLocalityTable } = useServices();
  return useQuery({
    queryKey: ['localityTable'],
    queryFn: () => loadLocalityTable(),
    staleTime: Infinity,
    structuralSharing: false,
  }).data;
}

/** Returns no labels while the table loads, and for a record without positions. */
export function useLocalityLabels({ outline }: HikeRecord): {
  startLabel?: string;
  endLabel?: string;
} {
  const table = useLocalityTable();
  const { language } = useFormatter();

  return useMemo(() => {
    const positions = decodeOutline(outline);
    const [startLabel, endLabel] = [positions[0], positions.at(-1)].map(
      (position) => table && position && getLocalityLabel(table, position, language),
    );
    return { startLabel, endLabel };
  }, [table, outline, language]);
}

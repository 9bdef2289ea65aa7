import type { Mountain } from '@hiking/domain/catalog';
import { findNearestLocality } from '@hiking/domain/locality';
import { useMemo } from 'react';
import { useLocalityTable } from '../records/use-locality-labels';
import { joinDetails, useCatalogText } from './use-catalog-text';

/** Returns the local name and the nearest locality, which tell namesakes apart: "북한산 · Seoul". */
export function useMountainCaption(mountain: Mountain): string {
  const { formatName } = useCatalogText();
  const localityTable = useLocalityTable();

  return useMemo(() => {
    const locality = localityTable && findNearestLocality(localityTable, mountain);
    return joinDetails([
      formatName(mountain) !== mountain.name && mountain.name,
      locality ? `${formatName(locality)}, ${locality.countryCode}` : mountain.countryCode,
    ]);
  }, [mountain, localityTable, formatName]);
}

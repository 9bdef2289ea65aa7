import type { Mountain } from '@hiking/domain/catalog';
import { findNearestLocality } from '@hiking/domain/locality';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalityTable } from '../records/use-locality-labels';
import { useCatalogState } from './hooks';
import { joinDetails, useCatalogText } from './use-catalog-text';

/**
 * Returns the local name and the location: "북한산 · Seoul". A lesser-known mountain also gets the
 * nearest locality, which distinguishes duplicate names: "국사봉 · Near Naju · South Korea".
 */
export function useMountainCaption(mountain: Mountain): string {
  const { t } = useTranslation('catalog');
  const { formatName } = useCatalogText();
  const { name, lat, lon } = mountain;
  const region = useCatalogState().mountains?.findRegion(mountain);
  const isFeatured = mountain.tags.includes('featured');
  const localityTable = useLocalityTable({ isEnabled: !isFeatured });
  const locality = useMemo(
    () => (localityTable && !isFeatured ? findNearestLocality(localityTable, { lat, lon }) : null),
    [localityTable, isFeatured, lat, lon],
  );

  return joinDetails([
    formatName(mountain) !== name && name,
    locality && t('nearLocality', { name: formatName(locality) }),
    region && formatName(region),
  ]);
}

import type { Mountain } from '@hiking/domain/catalog';
import { findNearestLocality } from '@hiking/domain/locality';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalityTable } from '../records/use-locality-labels';
import { joinDetails, useCatalogText } from './use-catalog-text';

/**
 * Returns the local name, the summit's name and, for a lesser-known mountain, the nearest
 * locality, which tells namesakes apart: "국사봉 · Near Naju".
 */
export function useMountainCaption(mountain: Mountain): string {
  const { t } = useTranslation('catalog');
  const { formatName } = useCatalogText();
  const { name, summitName, lat, lon } = mountain;
  const isFeatured = mountain.tags.includes('featured');
  const localityTable = useLocalityTable({ isEnabled: !isFeatured });
  const locality = useMemo(
    () => (localityTable && !isFeatured ? findNearestLocality(localityTable, { lat, lon }) : null),
    [localityTable, isFeatured, lat, lon],
  );

  return joinDetails([
    formatName(mountain) !== name && name,
    summitName && t('summit', { name: formatName(summitName) }),
    locality && t('nearLocality', { name: formatName(locality) }),
  ]);
}

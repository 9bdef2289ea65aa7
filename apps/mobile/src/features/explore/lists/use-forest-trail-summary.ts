import type { ForestTrail } from '@hiking/domain/catalog';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { toPlannedRun } from '../../catalog/trail-geometry';
import { joinDetails, useCatalogText } from '../../catalog/use-catalog-text';

export function useForestTrailSummary(forestTrail: ForestTrail) {
  const { t } = useTranslation('explore');
  const { formatDistance } = useFormatter();
  const { formatName } = useCatalogText();
  const { sections, distanceM } = forestTrail;

  return {
    name: formatName(forestTrail),
    figures: joinDetails([
      t('mappedDistance', { distance: formatDistance(distanceM) }),
      t('sectionCount', { count: sections.length }),
    ]),
    runs: useMemo(
      () => sections.map((section) => toPlannedRun(section.previewPolyline)),
      [sections],
    ),
  };
}

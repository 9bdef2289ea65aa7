import type { MissionOverview } from '@hiking/api/missions';
import { getLocalizedName } from '@hiking/domain/locale';
import type { MissionSeries } from '@hiking/domain/mission';
import { useMemo } from 'react';
import { useFormatter } from '../../../i18n';
import { useCatalogState, useForestTrails } from '../../catalog/hooks';
import { listCountryItems, listForestItems, listMountainItems } from './detail-items';

/** Joins what a series counts with the phone's catalog. */
export function useDetailItems(overview: MissionOverview, series: MissionSeries) {
  const { language } = useFormatter();
  const { mountains } = useCatalogState();
  const forestQuery = useForestTrails();
  const forestTrails = forestQuery.data;

  const items = useMemo(() => {
    switch (series) {
      case 'distance':
        return [];
      case 'summit':
        return listMountainItems(
          overview,
          overview.summits.flatMap(({ mountainId }) => mountains?.findById(mountainId) ?? []),
        );
      case 'top100': {
        const collator = new Intl.Collator(language);
        const checklist = [...(mountains?.listByTag('top100') ?? [])].sort((first, second) =>
          collator.compare(getLocalizedName(first, language), getLocalizedName(second, language)),
        );
        return listMountainItems(overview, checklist);
      }
      case 'forestTrail':
        return listForestItems(overview, forestTrails ?? []);
      case 'global':
        return listCountryItems(overview);
    }
  }, [forestTrails, language, mountains, overview, series]);

  return { items, query: series === 'forestTrail' ? forestQuery : null };
}

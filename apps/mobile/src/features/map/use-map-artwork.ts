import type { RouteRun } from '@hiking/terrain/route';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/formatter';
import { useTheme } from '../../ui';
import { createCatalogMarkerFactory, createDotMarkerFactory } from './markers/marker-factory';
import { buildRoutePolylines } from './route-polylines';

/** Returns builders of markers and polylines. It changes with the theme, language and units. */
export function useMapArtwork() {
  const theme = useTheme();
  const formatter = useFormatter();
  const { t } = useTranslation('map');

  return useMemo(
    () => ({
      ...createCatalogMarkerFactory(theme, t, formatter),
      ...createDotMarkerFactory(theme, t),
      createRoutePolylines: (id: string, runs: readonly RouteRun[]) =>
        buildRoutePolylines(id, runs, theme.colors),
    }),
    [theme, t, formatter],
  );
}

import { getLocalizedName } from '@hiking/domain/locale';
import { useMemo } from 'react';
import { useFormatter } from '../../../i18n';
import type { MapMarker, MapViewport } from '../../../platform/map-view';
import { useCatalogState } from '../../catalog/hooks';
import { useMapArtwork } from '../../map/use-map-artwork';

const MIN_MARKER_ZOOM = 10;

/** Labels the peaks in view, the best known first, and highlights those that were reached. */
export function useSummitMarkers(
  viewport: MapViewport | null,
  reachedIds: readonly string[],
): MapMarker[] {
  const { mountains } = useCatalogState();
  const { createPeakMarker } = useMapArtwork();
  const { language } = useFormatter();

  return useMemo(() => {
    if (mountains === null || viewport === null || viewport.zoom < MIN_MARKER_ZOOM) return [];
    return mountains.computeClusters(viewport).map(({ topItem: mountain }) =>
      createPeakMarker({
        id: mountain.id,
        position: mountain,
        name: getLocalizedName(mountain.summitName ?? mountain, language),
        elevationM: mountain.summitElevM,
        isFeatured: reachedIds.includes(mountain.id),
      }),
    );
  }, [createPeakMarker, language, mountains, reachedIds, viewport]);
}

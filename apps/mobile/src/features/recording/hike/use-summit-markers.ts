import { getLocalizedName } from '@hiking/domain/locale';
import { useMemo } from 'react';
import { useFormatter } from '../../../i18n';
import type { MapViewport } from '../../../platform/map-view';
import { useCatalogState } from '../../catalog/hooks';
import type { TopoMarker } from '../../map/TopoMap';
import { useMapArtwork } from '../../map/use-map-artwork';
import { sortByFame } from '../../records/default-title';

const MIN_MARKER_ZOOM = 10;

/** Returns the reached summits, which are highlighted, and then the best-known peaks in view. */
export function useSummitMarkers(
  viewport: MapViewport | null,
  reachedIds: readonly string[],
): TopoMarker[] {
  const { mountains } = useCatalogState();
  const { createPeakMarker } = useMapArtwork();
  const { language } = useFormatter();

  return useMemo(() => {
    if (mountains === null || viewport === null || viewport.zoom < MIN_MARKER_ZOOM) return [];
    const reachedSummits = reachedIds.flatMap((id) => mountains.findById(id) ?? []);
    const otherPeaks = mountains
      .computeClusters(viewport)
      .map(({ topItem }) => topItem)
      .filter(({ id }) => !reachedIds.includes(id));
    return [...sortByFame(reachedSummits), ...otherPeaks].map((mountain) =>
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

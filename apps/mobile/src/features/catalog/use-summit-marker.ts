import type { Mountain } from '@hiking/domain/catalog';
import { useMemo } from 'react';
import type { TopoMarker } from '../map/TopoMap';
import { useMapArtwork } from '../map/use-map-artwork';
import { useCatalogText } from './use-catalog-text';

/** Returns a marker that is labeled with the summit's own name, if it has one. */
export function useSummitMarker(mountain: Mountain): TopoMarker {
  const artwork = useMapArtwork();
  const name = useCatalogText().formatName(mountain.summitName ?? mountain);
  return useMemo(
    () =>
      artwork.createPeakMarker({
        id: mountain.id,
        position: mountain,
        name,
        elevationM: mountain.summitElevM,
      }),
    [artwork, mountain, name],
  );
}

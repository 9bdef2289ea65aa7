import type { Mountain, Poi } from '@hiking/domain/catalog';
import { useMemo } from 'react';
import { useSummitMarker } from '../../catalog/use-summit-marker';
import type { TopoMarker } from '../../map/TopoMap';
import { useMapArtwork } from '../../map/use-map-artwork';
import { useDescribePoi, useFormatPoiName } from './poi-hooks';

/** Returns the markers of the summit and of `pois`. */
export function usePoiMarkers(
  mountain: Mountain,
  pois: readonly Poi[],
  onPress?: (poi: Poi) => void,
): TopoMarker[] {
  const artwork = useMapArtwork();
  const formatPoiName = useFormatPoiName();
  const describePoi = useDescribePoi();
  const handlePress = onPress ?? describePoi;
  const summitMarker = useSummitMarker(mountain);

  return useMemo(() => {
    const poiMarkers = pois.map((poi) =>
      artwork.createPoiMarker({
        id: poi.id,
        position: poi,
        type: poi.type,
        label: formatPoiName(poi),
        onPress: () => handlePress(poi),
      }),
    );
    return [summitMarker, ...poiMarkers];
  }, [pois, summitMarker, artwork, formatPoiName, handlePress]);
}

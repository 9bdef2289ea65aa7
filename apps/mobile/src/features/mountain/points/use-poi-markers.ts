import type { Mountain, Poi } from '@hiking/domain/catalog';
import { MAX_CLUSTER_COUNT, removeOverlaps } from '@hiking/domain/cluster';
import { isInBounds } from '@hiking/domain/geo';
import { useMemo, useState } from 'react';
import type { MapViewport } from '../../../platform/map-view';
import { useSummitMarker } from '../../catalog/use-summit-marker';
import { useMapArtwork } from '../../map/use-map-artwork';
import { useDescribePoi, useFormatPoiName } from './poi-hooks';

const POI_MARKER_WIDTH_PX = 30;

/** Returns the summit marker and the markers of the visible points that overlap no other point. */
export function usePoiMarkers(
  mountain: Mountain,
  pois: readonly Poi[],
  onPress?: (poi: Poi) => void,
) {
  const artwork = useMapArtwork();
  const formatPoiName = useFormatPoiName();
  const describePoi = useDescribePoi();
  const handlePress = onPress ?? describePoi;
  const summitMarker = useSummitMarker(mountain);
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  const markers = useMemo(() => {
    if (viewport === null) return [summitMarker];
    const visiblePois = pois.filter((poi) => isInBounds(poi, viewport.bounds));
    const poiMarkers = removeOverlaps(visiblePois, viewport.zoom, () => POI_MARKER_WIDTH_PX)
      .slice(0, MAX_CLUSTER_COUNT)
      .map((poi) =>
        artwork.createPoiMarker({
          id: poi.id,
          position: poi,
          type: poi.type,
          label: formatPoiName(poi),
          onPress: () => handlePress(poi),
        }),
      );
    return [summitMarker, ...poiMarkers];
  }, [pois, viewport, summitMarker, artwork, formatPoiName, handlePress]);

  return { markers, onViewportChange: setViewport };
}

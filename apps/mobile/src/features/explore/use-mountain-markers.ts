import type { Mountain } from '@hiking/domain/catalog';
import type { Cluster } from '@hiking/domain/cluster';
import type { LatLon } from '@hiking/domain/geo';
import MountainIcon from 'lucide-react-native/icons/mountain';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapViewport } from '../../platform/map-view';
import { useOverlays } from '../../ui';
import type { MountainLookup } from '../catalog/mountain-lookup';
import { joinDetails, useCatalogText } from '../catalog/use-catalog-text';
import type { TopoMarker } from '../map/TopoMap';
import { useMapArtwork } from '../map/use-map-artwork';

/** Below this zoom a marker represents a whole country, so it shows a count, not its famous peak. */
const MIN_FAMOUS_PEAK_ZOOM = 5;
const MAX_EXPANSION_ZOOM = 17;

interface MountainMarkerOptions {
  mountains: MountainLookup | null;
  viewport: MapViewport | null;
  moveCamera: (center: LatLon, zoom: number) => void;
  openMountain: (mountain: Mountain) => void;
}

function canZoomIn(zoom: number): boolean {
  return Math.round(zoom) < MAX_EXPANSION_ZOOM;
}

/** Featured mountains and the most famous one in view are drawn instead of their clusters. */
function listPeaks(clusters: readonly Cluster<Mountain>[], zoom: number): Mountain[] {
  const showsFamousPeaks = zoom >= MIN_FAMOUS_PEAK_ZOOM && canZoomIn(zoom);
  return clusters.flatMap(({ topItem, itemCount }, clusterIndex) => {
    const isFamous = clusterIndex === 0 || topItem.tags.includes('featured');
    return itemCount === 1 || (showsFamousPeaks && isFamous) ? [topItem] : [];
  });
}

export function useMountainMarkers(options: MountainMarkerOptions): TopoMarker[] {
  const { mountains, viewport, openMountain } = options;
  const artwork = useMapArtwork();
  const { formatName } = useCatalogText();
  const expandCluster = useClusterExpansion(options);

  return useMemo(() => {
    if (mountains === null || viewport === null) return [];
    const { zoom } = viewport;
    const clusters = mountains.computeClusters(viewport);
    const peaks = listPeaks(clusters, zoom);

    return clusters.map((cluster) => {
      const mountain = cluster.topItem;
      if (!peaks.includes(mountain)) {
        return artwork.createClusterMarker({
          id: `cluster/${mountain.id}`,
          position: mountain,
          count: cluster.itemCount,
          onPress: () => expandCluster(cluster, zoom),
        });
      }
      return artwork.createPeakMarker({
        id: mountain.id,
        position: mountain,
        name: formatName(mountain),
        elevationM: mountain.summitElevM,
        isFeatured: mountain.tags.includes('featured'),
        onPress: () => openMountain(mountain),
      });
    });
  }, [mountains, viewport, artwork, formatName, expandCluster, openMountain]);
}

/** Zooms into a cluster, or lists its members when the map cannot zoom in further. */
function useClusterExpansion({ mountains, moveCamera, openMountain }: MountainMarkerOptions) {
  const { t } = useTranslation('explore');
  const { showActionSheet } = useOverlays();
  const { formatName, formatMountainFigures } = useCatalogText();

  return useCallback(
    ({ topItem, itemCount, expansionZoom }: Cluster<Mountain>, zoom: number) => {
      if (canZoomIn(zoom)) {
        moveCamera(topItem, Math.min(expansionZoom, MAX_EXPANSION_ZOOM));
        return;
      }
      showActionSheet({
        title: t('samePosition'),
        actions: (mountains?.findNearest(topItem, itemCount) ?? []).map((mountain) => ({
          label: joinDetails([formatName(mountain), formatMountainFigures(mountain, null)]),
          icon: MountainIcon,
          onPress: () => openMountain(mountain),
        })),
      });
    },
    [mountains, moveCamera, openMountain, showActionSheet, t, formatName, formatMountainFigures],
  );
}

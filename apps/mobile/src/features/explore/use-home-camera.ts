import { MAX_CELL_SIZE_PX } from '@hiking/domain/cluster';
import type { LatLon } from '@hiking/domain/geo';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { MapCamera, MapViewport } from '../../platform/map-view';
import { useServices } from '../../platform/services-context';
import { useCatalogState } from '../catalog/hooks';
import { translateCamera } from '../map/camera-math';
import { MARKER_SIZE } from '../map/markers/Disc';
import type { TopoMapHandle } from '../map/TopoMap';
import { chooseFirstCamera, OVERVIEW_CAMERA } from './first-camera';
import { useSavedCamera } from './use-saved-camera';

interface HomeCameraOptions {
  userPosition: LatLon | null;
  padding: { top: number; bottom: number };
}

/** Keeps markers, including those of the clustering margin, below the header. */
function cropTop(viewport: MapViewport, headerHeight: number): MapViewport {
  const { bounds, center, zoom } = viewport;
  const height = headerHeight + MARKER_SIZE / 2 + MAX_CELL_SIZE_PX;
  const northEdge = translateCamera({ center: { ...center, lat: bounds.north }, zoom }, 0, height);
  return { ...viewport, bounds: { ...bounds, north: northEdge.center.lat } };
}

/**
 * Opens the map at the saved camera. On the first launch, the camera follows `chooseFirstCamera` as
 * the index and the first fix arrive, until the user takes control of the map.
 */
export function useHomeCamera({ userPosition, padding }: HomeCameraOptions) {
  const { regionCode } = useServices().deviceInfo.getLocale();
  const { mountains } = useCatalogState();
  const { savedCamera, saveCamera } = useSavedCamera();
  const mapRef = useRef<TopoMapHandle>(null);
  const isAutomatic = useRef(!savedCamera);
  const [initialCamera] = useState(
    () =>
      savedCamera ?? (mountains ? chooseFirstCamera(mountains, null, regionCode) : OVERVIEW_CAMERA),
  );
  const [view, setView] = useState<{ viewport: MapViewport | null; center: LatLon }>({
    viewport: null,
    center: initialCamera.center,
  });

  useEffect(() => {
    if (!isAutomatic.current || mountains === null) return;
    isAutomatic.current = userPosition === null;
    const { center, zoom } = chooseFirstCamera(mountains, userPosition, regionCode);
    mapRef.current?.moveTo(center, zoom);
  }, [mountains, userPosition, regionCode]);

  const moveCamera = useCallback((center: LatLon, zoom?: number) => {
    isAutomatic.current = false;
    mapRef.current?.moveTo(center, zoom);
  }, []);

  return {
    ...view,
    moveCamera,
    mapProps: {
      ref: mapRef,
      initialView: initialCamera,
      padding,
      onPan: () => (isAutomatic.current = false),
      onViewportChange(viewport: MapViewport) {
        // The center of the part of the map between the header and the sheet.
        const camera = translateCamera(viewport, 0, (padding.top - padding.bottom) / 2);
        setView({ viewport: cropTop(viewport, padding.top), center: camera.center });
        if (mountains !== null) saveCamera(camera);
      },
    },
  };
}

import { TILE_SIZE_PX, toLatitude, toMercatorY, type LatLon } from '@hiking/domain/geo';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { MapViewport } from '../../platform/map-view';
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

/** The weather chip above the sheet, and half of a marker above the chip. */
const BOTTOM_CLEARANCE = 80;

/** Narrows the bounds to where a marker clears the header, the sheet and the screen's edges. */
function cropViewport(
  viewport: MapViewport,
  { top, bottom }: HomeCameraOptions['padding'],
): MapViewport {
  const { west, south, east, north } = viewport.bounds;
  const worldSize = TILE_SIZE_PX * 2 ** viewport.zoom;
  const lonMargin = (360 * MARKER_SIZE) / 2 / worldSize;
  const bounds = {
    west: west + lonMargin,
    east: east - lonMargin,
    north: toLatitude(toMercatorY(north) + (top + MARKER_SIZE / 2) / worldSize),
    south: toLatitude(toMercatorY(south) - (bottom + BOTTOM_CLEARANCE) / worldSize),
  };
  return { ...viewport, bounds };
}

/** Follows `chooseFirstCamera` as the index and the first fix arrive, until the user moves the map. */
export function useHomeCamera({ userPosition, padding }: HomeCameraOptions) {
  const { regionCode } = useServices().deviceInfo.getLocale();
  const { mountains } = useCatalogState();
  const { savedCamera, saveCamera } = useSavedCamera();
  const mapRef = useRef<TopoMapHandle>(null);
  const isAutomatic = useRef(true);
  const [launchOptions] = useState({ savedCamera: savedCamera ?? null, regionCode });
  const [initialCamera] = useState(() =>
    mountains
      ? chooseFirstCamera(mountains, { ...launchOptions, userPosition: null })
      : (savedCamera ?? OVERVIEW_CAMERA),
  );
  const [view, setView] = useState<{ viewport: MapViewport | null; center: LatLon }>({
    viewport: null,
    center: initialCamera.center,
  });

  useEffect(() => {
    if (!isAutomatic.current || mountains === null) return;
    isAutomatic.current = userPosition === null;
    const camera = chooseFirstCamera(mountains, { ...launchOptions, userPosition });
    if (camera !== launchOptions.savedCamera) mapRef.current?.moveTo(camera.center, camera.zoom);
  }, [mountains, userPosition, launchOptions]);

  const moveCamera = useCallback((center: LatLon, zoom?: number) => {
    isAutomatic.current = false;
    mapRef.current?.moveTo(center, zoom);
  }, []);

  const { top, bottom } = padding;
  const markerViewport = useMemo(
    () => view.viewport && cropViewport(view.viewport, { top, bottom }),
    [view.viewport, top, bottom],
  );

  return {
    viewport: markerViewport,
    center: view.center,
    moveCamera,
    mapProps: {
      ref: mapRef,
      initialView: initialCamera,
      padding,
      onPan: () => (isAutomatic.current = false),
      onViewportChange(viewport: MapViewport) {
        // The center of the part of the map between the header and the sheet.
        const camera = translateCamera(viewport, 0, (top - bottom) / 2);
        setView({ viewport, center: camera.center });
        if (mountains !== null) saveCamera(camera);
      },
    },
  };
}

import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@hiking/terrain/tiles';
import { useEffect, useMemo } from 'react';
import type { MapTileOverlay } from '../../platform/map-view';
import { useServices } from '../../platform/services-context';
import { useTheme } from '../../ui';
import { getMapDirectory, getTileDirectory, getTileUrlTemplate } from './map-storage';

export function useTileOverlay(isOffline: boolean): MapTileOverlay {
  const services = useServices();
  const { scheme } = useTheme();

  useEffect(() => {
    services.fileSystem
      .createNoBackupDirectory(getMapDirectory(services))
      .catch((error: unknown) => console.warn('Cannot create the map directory', error));
  }, [services]);

  return useMemo(
    () => ({
      urlTemplate: getTileUrlTemplate(services, scheme),
      cacheDirectory: getTileDirectory(services, scheme),
      minZoom: MIN_TILE_ZOOM,
      maxNativeZoom: MAX_TILE_ZOOM,
      isOffline,
    }),
    [services, scheme, isOffline],
  );
}

import { Platform } from 'react-native';
import { UrlTile } from 'react-native-maps';
import type { MapTileOverlay } from '../../platform/map-view';

const TILE_IMAGE_SIZE_PX = 512;
const TILE_MAX_AGE_SEC = 30 * 24 * 60 * 60;

export function TileLayer({ overlay }: { overlay: MapTileOverlay }) {
  // Android dereferences a null URL for an uncached tile below minimumZ. An iOS refresh ignores
  // the HTTP status, so a maximum age there could replace a saved tile with an error body.
  const platformProps =
    Platform.OS === 'android'
      ? { tileCacheMaxAge: TILE_MAX_AGE_SEC }
      : { minimumZ: overlay.minZoom };
  return (
    <UrlTile
      urlTemplate={overlay.urlTemplate}
      tileCachePath={overlay.cacheDirectory}
      tileSize={TILE_IMAGE_SIZE_PX}
      maximumNativeZ={overlay.maxNativeZoom}
      offlineMode={overlay.isOffline}
      zIndex={-1}
      {...platformProps}
    />
  );
}

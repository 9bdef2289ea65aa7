import { TILE_SIZE_PX } from '@hiking/domain/geo';
import { addProtocol, AJAXError, type RasterSourceSpecification } from 'maplibre-gl';
import type { MapTileOverlay } from '../../src/platform/map-view';
import { readBlob, writeBlob } from '../device/browser-file-system';

const PROTOCOL = 'overlay';

// Reads and fills the same cache files as the UrlTile of react-native-maps.
addProtocol(PROTOCOL, async ({ url }, { signal }) => {
  const { searchParams } = new URL(url);
  const cachePath = searchParams.get('cachePath') ?? '';
  const remoteUrl = searchParams.get('remoteUrl');

  const cachedTile = await readBlob(cachePath).catch(() => null);
  if (cachedTile?.size) return { data: await cachedTile.arrayBuffer() };

  const response = remoteUrl ? await fetch(remoteUrl, { signal }).catch(() => null) : null;
  // On status 404, MapLibre draws an ancestor tile instead of reporting an error.
  if (!response?.ok) throw new AJAXError(404, 'Tile is not cached', url, new Blob());
  const tile = await response.blob();
  await writeBlob(cachePath, tile);
  return { data: await tile.arrayBuffer() };
});

export function buildOverlaySource(overlay: MapTileOverlay): RasterSourceSpecification {
  const query = new URLSearchParams({
    cachePath: `${overlay.cacheDirectory}/{z}/{x}/{y}`,
    remoteUrl: overlay.isOffline ? '' : overlay.urlTemplate,
  });
  return {
    type: 'raster',
    tiles: [`${PROTOCOL}://tile?${query}`.replace(/%7B([xyz])%7D/g, '{$1}')],
    tileSize: TILE_SIZE_PX,
    minzoom: overlay.minZoom,
    maxzoom: overlay.maxNativeZoom,
  };
}

import { TILE_SIZE_PX } from '@hiking/domain/geo';
import { clamp } from '@hiking/terrain/math';
import {
  getTileBounds,
  listTilesInBounds,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
} from '@hiking/terrain/tiles';
import { StyleSheet, View } from 'react-native';
import { computeViewport, type MapSize } from '../../../platform/map-camera';
import type { MapCamera } from '../../../platform/map-view';
import { projectToView } from '../camera-math';
import { TileImage } from './TileImage';

/** Hides the seams that rounding to device pixels leaves between tiles. */
const TILE_OVERLAP = 0.5;
/** Exceeded only far below MIN_TILE_ZOOM, where tiles are scaled down. */
const MAX_TILE_COUNT = 48;

export function TileLayer({ camera, size }: { camera: MapCamera; size: MapSize }) {
  const tileZoom = clamp(Math.round(camera.zoom), MIN_TILE_ZOOM, MAX_TILE_ZOOM);
  const sideLength = TILE_SIZE_PX * 2 ** (camera.zoom - tileZoom) + TILE_OVERLAP;
  if ((size.width * size.height) / sideLength ** 2 > MAX_TILE_COUNT) return null;

  return listTilesInBounds(computeViewport(camera, size).bounds, tileZoom).map((tile) => {
    const { north, west } = getTileBounds(tile);
    const { x, y } = projectToView({ lat: north, lon: west }, camera, size);
    return (
      <View
        key={`${tile.z}/${tile.x}/${tile.y}`}
        style={[styles.tile, { left: x, top: y, width: sideLength, height: sideLength }]}
      >
        <TileImage {...tile} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});

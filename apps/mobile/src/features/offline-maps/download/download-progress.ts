import type { MapDownload } from './manifest';
import { estimateTileByteCount } from './map-area';

/** Returns a value from 0 to 1. */
export function getCompletedFraction({ content, completedTileCount }: MapDownload): number {
  return content === null ? 0 : completedTileCount / content.tiles.length;
}

/** Returns 0 until the tiles are known. */
export function estimateRemainingByteCount({ content, completedTileCount }: MapDownload): number {
  return content === null ? 0 : estimateTileByteCount(content.tiles.length - completedTileCount);
}

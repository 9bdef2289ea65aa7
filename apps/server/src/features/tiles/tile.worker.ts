import type { ElevationGrid } from '@hiking/terrain/grid';
import { shadeTopographicRelief } from '@hiking/terrain/shading';
import type { Tile, TileTheme } from '@hiking/terrain/tiles';
import { createCanvas, ImageData } from '@napi-rs/canvas';
import type { MapFeature } from '../catalog/map-feature';
import { drawFeatures, projectFeatures, rasterizeLandCover } from './draw-features';
import { buildReliefOptions } from './relief-options';
import { TILE_IMAGE_SIZE_PX } from './tile-style';

const JPEG_QUALITY = 88;

export interface TileTask {
  tile: Tile;
  theme: TileTheme;
  grid: ElevationGrid | null;
  features: MapFeature[];
}

function isOpaque(pixels: Uint8ClampedArray): boolean {
  for (let alphaIndex = 3; alphaIndex < pixels.length; alphaIndex += 4) {
    if (pixels[alphaIndex] !== 255) return false;
  }
  return true;
}

/** Returns a JPEG, which is several times smaller, unless the tile needs transparency. */
export default function renderTile(task: TileTask): Uint8Array {
  const { tile, theme, grid, features } = task;
  const canvas = createCanvas(TILE_IMAGE_SIZE_PX, TILE_IMAGE_SIZE_PX);
  const context = canvas.getContext('2d');
  const paths = projectFeatures(features, tile);
  const relief =
    grid &&
    shadeTopographicRelief({
      ...buildReliefOptions(tile, theme, grid),
      landCover: rasterizeLandCover(context, paths),
    });
  if (relief) context.putImageData(new ImageData(relief, TILE_IMAGE_SIZE_PX), 0, 0);
  drawFeatures(context, paths, theme, tile.z);
  return relief && isOpaque(relief)
    ? canvas.encodeSync('jpeg', JPEG_QUALITY)
    : canvas.encodeSync('png');
}

import { getMetersPerLonDegree, toLatitude, toLongitude } from '@hiking/domain/geo';
import {
  B_SPLINE_KERNEL,
  blurHeightmap,
  resampleHeightmap,
  toGridColumn,
  toGridRow,
  type ElevationGrid,
} from '@hiking/terrain/grid';
import { shadeTopographicRelief } from '@hiking/terrain/shading';
import type { Tile, TileTheme } from '@hiking/terrain/tiles';
import { createCanvas, ImageData } from '@napi-rs/canvas';
import type { MapFeature } from '../catalog/map-feature';
import { drawFeatures, projectFeatures, rasterizeLandCover } from './draw-features';
import {
  getContourIntervalM,
  getSlopeExaggeration,
  RELIEF_PALETTES,
  TILE_IMAGE_SIZE_PX,
} from './tile-style';

const JPEG_QUALITY = 88;
/** From this zoom, a grid sample spans enough pixels for its noise to show. */
const MIN_BLUR_ZOOM = 12;
const BLUR_PASS_COUNT = 2;

export interface TileTask {
  tile: Tile;
  theme: TileTheme;
  grid: ElevationGrid | null;
  features: MapFeature[];
}

function shadeRelief({ tile, theme }: TileTask, grid: ElevationGrid, landCover: Uint8ClampedArray) {
  const tilesPerSide = 2 ** tile.z;
  const pixelCenters = Array.from(
    { length: TILE_IMAGE_SIZE_PX + 2 },
    (_, index) => (index - 0.5) / TILE_IMAGE_SIZE_PX,
  );
  const lons = pixelCenters.map((fraction) => toLongitude((tile.x + fraction) / tilesPerSide));
  const lats = pixelCenters.map((fraction) => toLatitude((tile.y + fraction) / tilesPerSide));
  const pixelSizeDeg = 360 / tilesPerSide / TILE_IMAGE_SIZE_PX;

  return shadeTopographicRelief({
    heightmap: resampleHeightmap(
      tile.z >= MIN_BLUR_ZOOM ? blurHeightmap(grid, BLUR_PASS_COUNT) : grid,
      lons.map((lon) => toGridColumn(grid, lon)),
      lats.map((lat) => toGridRow(grid, lat)),
      B_SPLINE_KERNEL,
    ),
    landCover,
    rows: lats
      .slice(1, -1)
      .map((lat) => ({ lat, pixelSizeM: pixelSizeDeg * getMetersPerLonDegree(lat) })),
    slopeExaggeration: getSlopeExaggeration(tile.z),
    contourIntervalM: getContourIntervalM(tile.z),
    palette: RELIEF_PALETTES[theme],
  });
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
  const relief = grid && shadeRelief(task, grid, rasterizeLandCover(context, paths));
  if (relief) context.putImageData(new ImageData(relief, TILE_IMAGE_SIZE_PX), 0, 0);
  drawFeatures(context, paths, theme, tile.z);
  return relief && isOpaque(relief)
    ? canvas.encodeSync('jpeg', JPEG_QUALITY)
    : canvas.encodeSync('png');
}

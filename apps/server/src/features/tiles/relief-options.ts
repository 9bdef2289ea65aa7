import { getMetersPerLonDegree, toLatitude, toLongitude } from '@hiking/domain/geo';
import {
  B_SPLINE_KERNEL,
  blurHeightmap,
  resampleHeightmap,
  toGridColumn,
  toGridRow,
  type ElevationGrid,
} from '@hiking/terrain/grid';
import type { TopographicReliefOptions } from '@hiking/terrain/shading';
import type { Tile, TileTheme } from '@hiking/terrain/tiles';
import {
  getContourIntervalM,
  getSlopeExaggeration,
  RELIEF_PALETTES,
  TILE_IMAGE_SIZE_PX,
} from './tile-style';

/** From this zoom, a grid sample spans enough pixels for its noise to show. */
const MIN_BLUR_ZOOM = 12;

/** Resamples `grid` at the pixels of `tile`, and selects the style for its zoom. */
export function buildReliefOptions(
  tile: Tile,
  theme: TileTheme,
  grid: ElevationGrid,
): Omit<TopographicReliefOptions, 'landCover'> {
  const tilesPerSide = 2 ** tile.z;
  const pixelCenters = Array.from(
    { length: TILE_IMAGE_SIZE_PX + 2 },
    (_, index) => (index - 0.5) / TILE_IMAGE_SIZE_PX,
  );
  const lons = pixelCenters.map((fraction) => toLongitude((tile.x + fraction) / tilesPerSide));
  const lats = pixelCenters.map((fraction) => toLatitude((tile.y + fraction) / tilesPerSide));
  const pixelSizeDeg = 360 / tilesPerSide / TILE_IMAGE_SIZE_PX;

  return {
    heightmap: resampleHeightmap(
      tile.z >= MIN_BLUR_ZOOM ? blurHeightmap(grid) : grid,
      lons.map((lon) => toGridColumn(grid, lon)),
      lats.map((lat) => toGridRow(grid, lat)),
      B_SPLINE_KERNEL,
    ),
    rows: lats
      .slice(1, -1)
      .map((lat) => ({ lat, pixelSizeM: pixelSizeDeg * getMetersPerLonDegree(lat) })),
    slopeExaggeration: getSlopeExaggeration(tile.z),
    contourIntervalM: getContourIntervalM(tile.z),
    palette: RELIEF_PALETTES[theme],
  };
}

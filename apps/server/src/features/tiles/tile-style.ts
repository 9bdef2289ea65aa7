import { parsePalette, type ReliefPalette } from '@hiking/terrain/shading';
import type { TileTheme } from '@hiking/terrain/tiles';
import type { MapLineKind } from '../catalog/map-feature';

/** Part of every cache key. Increment it with any change to how a tile looks. */
export const TILE_STYLE_VERSION = 1;

export const TILE_IMAGE_SIZE_PX = 512;

export const RELIEF_PALETTES: Record<TileTheme, ReliefPalette> = {
  light: parsePalette({
    lowland: '#F3F1E7',
    forest: '#D0E3BE',
    highGround: '#E9E5D0',
    rock: '#E4E4D4',
    shadow: '#54786C',
    highlight: '#FCFFEE',
    contour: '#8A7442',
  }),
  dark: parsePalette({
    lowland: '#1A211E',
    forest: '#1D2E24',
    highGround: '#2A2F29',
    rock: '#2A342E',
    shadow: '#030807',
    highlight: '#4C6B58',
    contour: '#6F8873',
  }),
};

const LIGHT_COLORS = {
  water: '#B3D6EC',
  waterway: '#86B9E0',
  road: '#FFFFFF',
  roadCasing: '#D5D2C4',
  railway: '#B4B5AE',
  path: '#96603A',
  pathCasing: 'rgba(255, 253, 244, 0.5)',
};

type FeatureColorName = keyof typeof LIGHT_COLORS;

export const FEATURE_COLORS: Record<TileTheme, Record<FeatureColorName, string>> = {
  light: LIGHT_COLORS,
  dark: {
    water: '#17344A',
    waterway: '#33607F',
    road: '#414C46',
    roadCasing: '#131916',
    railway: '#3D4541',
    path: '#B8A381',
    pathCasing: 'rgba(8, 13, 11, 0.4)',
  },
};

export interface LineLayer {
  kinds: MapLineKind[];
  color: FeatureColorName;
  /** In image pixels at zoom 14, like `dashPattern`. */
  width: number;
  dashPattern?: number[];
  minZoom?: number;
}

export const WATERWAY_LAYERS: LineLayer[] = [
  { kinds: ['stream'], color: 'waterway', width: 2 },
  { kinds: ['river'], color: 'waterway', width: 3.6 },
];

/** In drawing order. */
export const TRANSPORT_LAYERS: LineLayer[] = [
  { kinds: ['railway'], color: 'railway', width: 2 },
  { kinds: ['minorRoad'], color: 'roadCasing', width: 4.2, minZoom: 14 },
  { kinds: ['mediumRoad'], color: 'roadCasing', width: 7, minZoom: 13 },
  { kinds: ['majorRoad'], color: 'roadCasing', width: 9.6, minZoom: 11 },
  { kinds: ['serviceRoad'], color: 'road', width: 1.8 },
  { kinds: ['minorRoad'], color: 'road', width: 2.8 },
  { kinds: ['mediumRoad'], color: 'road', width: 5.2 },
  { kinds: ['majorRoad'], color: 'road', width: 7.4 },
  { kinds: ['path', 'footway', 'steps', 'track'], color: 'pathCasing', width: 5, minZoom: 14 },
  { kinds: ['track'], color: 'path', width: 2.4, dashPattern: [14, 4] },
  { kinds: ['path', 'footway'], color: 'path', width: 2, dashPattern: [7, 4] },
  { kinds: ['steps'], color: 'path', width: 3.4, dashPattern: [1.6, 2] },
];

export function getLineScale(zoom: number): number {
  return (zoom < 14 ? 1.45 : 1.3) ** (zoom - 14);
}

export function getContourIntervalM(zoom: number): number | null {
  if (zoom >= 16) return 10;
  if (zoom >= 13) return 20;
  return zoom === 12 ? 50 : null;
}

/** Coarser grids have gentler slopes, which would fade the relief at low zoom. */
export function getSlopeExaggeration(zoom: number): number {
  return 1.1 * 1.16 ** Math.max(0, 13 - zoom);
}

import type { LatLon } from '@hiking/domain/geo';
import { sampleHeightmap, type ElevationGrid } from '../grid/elevation-grid';
import type { Season } from '../season';
import type { Color } from '../shading/color';
import { createLightDirection } from '../shading/light';
import { estimateTreeLineM } from '../shading/tree-line';
import { carveGullies } from './gullies';
import { SEASON_STYLES } from './season-styles';
import { createSkyTexture, DETAILED_SKY_SIZE } from './sky';
import { shadeLayer, type SurfaceOptions } from './surface';
import {
  blendLayerBorder,
  createTerrainLayer,
  toLayerColumn,
  toLayerRow,
  type TerrainLayer,
} from './terrain-layer';
import type { Texture, TextureSize } from './texture';

const MIN_HEIGHT_M = 400;

export interface LayerSource {
  /** Covers `radiusM` around the origin. */
  grid: ElevationGrid;
  radiusM: number;
  /** The layer's size in samples. */
  sideLength: number;
}

export interface SceneSource {
  origin: LatLon;
  season: Season;
  sunAzimuthDeg: number;
  /** At least one, in ascending order of `radiusM`. */
  layers: LayerSource[];
  /** Defaults to DETAILED_SKY_SIZE. */
  skySize?: TextureSize;
}

/** The shape of a scene's ground. */
export interface Landform {
  origin: LatLon;
  /** Nested squares, the smallest and most detailed first. */
  layers: TerrainLayer[];
  baseElevationM: number;
  heightM: number;
}

/** Terrain and sky, shaded once so that any number of frames can be drawn from them. */
export interface Scene extends Landform {
  sky: Texture;
  hazeColor: Color;
}

function measureElevationRange({ elevations }: TerrainLayer) {
  let minM = Infinity;
  let maxM = -Infinity;
  for (let index = 0; index < elevations.length; index++) {
    minM = Math.min(minM, elevations[index]!);
    maxM = Math.max(maxM, elevations[index]!);
  }
  return { baseElevationM: minM, heightM: Math.max(MIN_HEIGHT_M, maxM - minM) };
}

function createLayers({ layers, origin }: SceneSource): TerrainLayer[] {
  return layers.map(({ grid, radiusM, sideLength }) =>
    createTerrainLayer(grid, origin, radiusM, sideLength),
  );
}

function blendLayers(layers: TerrainLayer[]): void {
  for (let index = 1; index < layers.length; index++) {
    blendLayerBorder(layers[index - 1]!, layers[index]!);
  }
}

export function getHazeColor(season: Season): Color {
  return SEASON_STYLES[season].palette.haze;
}

/** Skips shading, which takes most of the time of `createScene`. */
export function createLandform(source: SceneSource): Landform {
  const layers = createLayers(source);
  blendLayers(layers);
  return { origin: source.origin, layers, ...measureElevationRange(layers[0]!) };
}

export function createScene(source: SceneSource): Scene {
  const { origin, season, sunAzimuthDeg, skySize = DETAILED_SKY_SIZE } = source;
  const style = SEASON_STYLES[season];
  const layers = createLayers(source);
  const range = measureElevationRange(layers[0]!);
  const treeLineM = estimateTreeLineM(origin.lat);
  const surface: SurfaceOptions = {
    ...range,
    palette: style.palette,
    sun: createLightDirection(sunAzimuthDeg, style.sunAltitudeDeg),
    treeLineM,
    // Dark forest in the valleys gives a winter picture its depth.
    snowLineM: Math.max(
      treeLineM + style.snowLineOffsetM,
      range.baseElevationM + 0.3 * range.heightM,
    ),
  };

  for (const layer of layers) {
    carveGullies(layer);
    shadeLayer(layer, surface);
  }
  blendLayers(layers);

  const sky = createSkyTexture(style, Math.round((origin.lat + origin.lon) * 1000), skySize);
  return { origin, layers, sky, hazeColor: getHazeColor(season), ...range };
}

/** Returns the most detailed layer at a point, or undefined outside the scene. */
export function findLayer(
  { layers }: Landform,
  eastM: number,
  northM: number,
): TerrainLayer | undefined {
  const extentM = Math.max(Math.abs(eastM), Math.abs(northM));
  for (let index = 0; index < layers.length; index++) {
    if (extentM < layers[index]!.radiusM) return layers[index];
  }
  return undefined;
}

export function sampleSceneElevation(scene: Landform, eastM: number, northM: number): number {
  const layer = findLayer(scene, eastM, northM);
  if (layer === undefined) return scene.baseElevationM;
  return sampleHeightmap(layer, toLayerColumn(layer, eastM), toLayerRow(layer, northM));
}

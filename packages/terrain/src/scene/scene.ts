import type { LatLon } from '@hiking/domain/geo';
import { sampleHeightmap, type ElevationGrid } from '../grid/elevation-grid';
import type { Season } from '../season';
import type { Color } from '../shading/color';
import { createLightDirection } from '../shading/light';
import { estimateTreeLineM } from '../shading/tree-line';
import { runSteps, type Steps } from '../steps';
import { estimateSnowLineM, getRegionalPalette } from './climate';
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
const SNOW_COVER_HEIGHT_M = 850;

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
  /** In winter, covers at least SNOW_COVER_HEIGHT_M of the subject, whatever its latitude. */
  isKnownForSnow?: boolean;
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

function* buildLayers(source: SceneSource): Steps<TerrainLayer[]> {
  const layers: TerrainLayer[] = [];
  for (const { grid, radiusM, sideLength } of source.layers) {
    layers.push(createTerrainLayer(grid, source.origin, radiusM, sideLength));
    yield;
  }
  return layers;
}

function* blendLayers(layers: TerrainLayer[]): Steps {
  for (let index = 1; index < layers.length; index++) {
    yield* blendLayerBorder(layers[index - 1]!, layers[index]!);
  }
}

export function getHazeColor(season: Season): Color {
  return SEASON_STYLES[season].palette.haze;
}

/** Skips shading, which takes most of the time of `buildScene`. */
export function* buildLandform(source: SceneSource): Steps<Landform> {
  const layers = yield* buildLayers(source);
  yield* blendLayers(layers);
  return { origin: source.origin, layers, ...measureElevationRange(layers[0]!) };
}

export function* buildScene(source: SceneSource): Steps<Scene> {
  const { origin, season, sunAzimuthDeg, skySize = DETAILED_SKY_SIZE } = source;
  const style = SEASON_STYLES[season];
  const layers = yield* buildLayers(source);
  const range = measureElevationRange(layers[0]!);
  const maxSnowLineM =
    season === 'winter' && source.isKnownForSnow
      ? range.baseElevationM + range.heightM - SNOW_COVER_HEIGHT_M
      : Infinity;
  const surface: SurfaceOptions = {
    ...range,
    palette: getRegionalPalette(season, origin.lat),
    sun: createLightDirection(sunAzimuthDeg, style.sunAltitudeDeg),
    treeLineM: estimateTreeLineM(origin.lat),
    snowLineM: Math.min(estimateSnowLineM(season, origin.lat), maxSnowLineM),
  };

  for (const layer of layers) {
    yield* carveGullies(layer, range.heightM);
    yield* shadeLayer(layer, surface);
  }
  yield* blendLayers(layers);

  const sky = createSkyTexture(style, Math.round((origin.lat + origin.lon) * 1000), skySize);
  return { origin, layers, sky, hazeColor: getHazeColor(season), ...range };
}

/** Blocks its thread for up to seconds. */
export function createScene(source: SceneSource): Scene {
  return runSteps(buildScene(source));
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

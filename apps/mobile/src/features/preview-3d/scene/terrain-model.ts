import { SERVER_DETAIL } from '@hiking/terrain/flight';
import {
  buildLandform,
  buildScene,
  createColorAtlas,
  createHeightAtlas,
  getHazeColor,
  listAtlasRegions,
  type Landform,
  type Texture,
} from '@hiking/terrain/scene';
import type { Steps } from '@hiking/terrain/steps';
import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
  type SkRuntimeEffect,
  type Uniforms,
} from '@shopify/react-native-skia';
import type { TerrainData } from './load-terrain';
import { TERRAIN_SHADER_SOURCE } from './terrain-shader';

const BYTES_PER_PIXEL = 4;
/** Replaces the treetops that a texture of PHONE_DETAIL is too coarse to show. */
const PHONE_GRAIN_STRENGTH = 0.16;

/** The inputs of the terrain shader that are the same in every frame. */
export interface TerrainModel {
  landform: Landform;
  effect: SkRuntimeEffect;
  heightImage: SkImage;
  colorImage: SkImage;
  uniforms: Uniforms;
}

function createImage({ columnCount: width, rowCount: height, colors }: Texture): SkImage {
  const image = Skia.Image.MakeImage(
    { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque },
    Skia.Data.fromBytes(new Uint8Array(colors.buffer)),
    width * BYTES_PER_PIXEL,
  );
  if (!image) throw new Error(`Skia could not create an image of ${width}x${height} pixels`);
  return image;
}

function* shadeTerrain({ source, textureBytes }: TerrainData) {
  const colorImage =
    textureBytes && Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(textureBytes));
  if (colorImage) {
    const { sideLengths, skySize } = SERVER_DETAIL;
    const layerSizes = sideLengths.map((length) => ({ columnCount: length, rowCount: length }));
    const colorRegions = listAtlasRegions([...layerSizes, skySize]);
    return { landform: yield* buildLandform(source), colorImage, colorRegions, grainStrength: 0 };
  }
  const scene = yield* buildScene(source);
  yield;
  return {
    landform: scene,
    colorImage: createImage(createColorAtlas(scene)),
    colorRegions: listAtlasRegions([...scene.layers, scene.sky]),
    grainStrength: PHONE_GRAIN_STRENGTH,
  };
}

export function* buildTerrainModel(data: TerrainData): Steps<TerrainModel> {
  const effect = Skia.RuntimeEffect.Make(TERRAIN_SHADER_SOURCE);
  if (!effect) throw new Error('TERRAIN_SHADER_SOURCE does not compile');
  const { landform, colorImage, colorRegions, grainStrength } = yield* shadeTerrain(data);
  yield;
  const heightAtlas = createHeightAtlas(landform);
  const heightRegions = listAtlasRegions(landform.layers);
  const hazeColor = getHazeColor(data.source.season);

  const uniforms = {
    innerHeightRegion: heightRegions[0]!,
    outerHeightRegion: heightRegions[1]!,
    innerColorRegion: colorRegions[0]!,
    outerColorRegion: colorRegions[1]!,
    skyRegion: colorRegions[2]!,
    radiiM: landform.layers.map((layer) => layer.radiusM),
    maxElevationM: heightAtlas.maxElevationM,
    baseElevationM: landform.baseElevationM,
    heightM: landform.heightM,
    hazeColor: [0, 8, 16].map((shift) => ((hazeColor >> shift) & 0xff) / 0xff),
    grainStrength,
  };
  return { landform, effect, heightImage: createImage(heightAtlas), colorImage, uniforms };
}

import { clamp, createSeededNoise, hashPoint, lerp, smoothstep } from '../math';
import { illuminateColor, mixColors, parseColor, type Color } from '../shading/color';
import { computeIncidence, type LightDirection } from '../shading/light';
import type { Steps } from '../steps';
import type { SeasonStyle } from './season-styles';
import { computeShadowElevations } from './shadows';
import type { TerrainLayer } from './terrain-layer';

const CONVEXITY_RADIUS_M = 110;
const SHADING_SLOPE_SCALE = 1.35;
/** The part of the snow that shows between the trees of a forest. */
const FOREST_SNOW_VISIBILITY = 0.5;
/** Rock beside snow looks darker. */
const WET_ROCK_COLOR = parseColor('#6B696E');
/** A forest in snow shows gray branches, not foliage. */
const SNOWY_FOREST_COLOR = parseColor('#4A4F55');

const noise = createSeededNoise(1);

export interface SurfaceOptions {
  palette: SeasonStyle['palette'];
  sun: LightDirection;
  treeLineM: number;
  snowLineM: number;
  /** The elevation range around the subject. */
  baseElevationM: number;
  heightM: number;
}

/** The ground at one sample. One object is reused for a whole layer. */
interface Ground {
  elevationM: number;
  slope: number;
  /** From -1 in a gully to 1 on a ridge. */
  convexity: number;
  /** Noise from -1 to 1 at the scale of stands of trees. */
  patchNoise: number;
  /** Noise from -1 to 1 at the scale of a few trees. */
  grainNoise: number;
}

/** Low, flat ground is drawn as fields instead of forest. */
function computeValleyFraction(slope: number, heightFraction: number): number {
  return smoothstep(0.2, 0.03, slope) * smoothstep(0.3, 0.1, heightFraction);
}

function computeVegetationColor(ground: Ground, heightFraction: number, options: SurfaceOptions) {
  const { elevationM, slope, convexity, patchNoise, grainNoise } = ground;
  const { palette, treeLineM } = options;
  const foliageScore = 0.5 * patchNoise + 0.3 * grainNoise + 0.4 * convexity + 0.7 * heightFraction;
  let color = mixColors(palette.forest, palette.foliage, smoothstep(-0.3, 0.7, foliageScore));
  color = mixColors(
    color,
    palette.accent,
    0.7 * smoothstep(0.2, 1, 0.5 * grainNoise - 0.7 * patchNoise),
  );
  color = mixColors(color, palette.valley, computeValleyFraction(slope, heightFraction));
  return mixColors(
    color,
    palette.meadow,
    smoothstep(-200, 100, elevationM + 120 * patchNoise - treeLineM),
  );
}

function computeGroundColor(ground: Ground, options: SurfaceOptions): Color {
  const { elevationM, slope, convexity, patchNoise, grainNoise } = ground;
  const { palette, treeLineM, snowLineM } = options;
  const heightFraction = clamp((elevationM - options.baseElevationM) / options.heightM, 0, 1);
  const alpineFraction = smoothstep(0, 700, elevationM - treeLineM);
  const rockScore =
    Math.min(slope, 1.1) +
    0.45 * heightFraction * smoothstep(0, 850, options.heightM) +
    0.35 * convexity +
    0.3 * alpineFraction +
    0.1 * (patchNoise + grainNoise);
  const snowHeightM = elevationM - snowLineM + 70 * patchNoise + 110 * grainNoise;
  const snowFraction = smoothstep(-650, 120, snowHeightM);
  const treelessFraction = Math.max(
    smoothstep(-500, 0, elevationM + 120 * patchNoise - treeLineM),
    computeValleyFraction(slope, heightFraction),
  );
  const forestVisibility = clamp(
    FOREST_SNOW_VISIBILITY +
      0.4 * smoothstep(0, 700, snowHeightM) +
      0.3 * convexity +
      0.4 * grainNoise +
      0.12 * patchNoise,
    0,
    1,
  );
  const snowCover =
    snowFraction *
    lerp(forestVisibility, 1, treelessFraction) *
    smoothstep(1.02, 0.8, slope + 0.12 * convexity + 0.22 * grainNoise);

  const vegetation = mixColors(
    computeVegetationColor(ground, heightFraction, options),
    SNOWY_FOREST_COLOR,
    0.75 * snowFraction * (1 - treelessFraction),
  );
  const rock = mixColors(palette.rock, WET_ROCK_COLOR, snowFraction * treelessFraction);
  const bareColor = mixColors(vegetation, rock, smoothstep(1.08, 1.26, rockScore));
  return mixColors(bareColor, palette.snow, snowCover);
}

function computeConvexity(layer: TerrainLayer, column: number, row: number): number {
  const { columnCount, rowCount, spacingM, elevations } = layer;
  const reach = Math.ceil(CONVEXITY_RADIUS_M / spacingM);
  const rowStart = row * columnCount;
  const neighborSumM =
    elevations[rowStart + Math.max(0, column - reach)]! +
    elevations[rowStart + Math.min(columnCount - 1, column + reach)]! +
    elevations[Math.max(0, row - reach) * columnCount + column]! +
    elevations[Math.min(rowCount - 1, row + reach) * columnCount + column]!;
  return clamp((4 * elevations[rowStart + column]! - neighborSumM) / (reach * spacingM), -1, 1);
}

/** Fills `layer.colors` with lit ground cover, except for the outermost samples. */
export function* shadeLayer(layer: TerrainLayer, options: SurfaceOptions): Steps {
  const { columnCount, rowCount, radiusM, spacingM, elevations, colors } = layer;
  const { palette, sun } = options;
  const shadowElevations = computeShadowElevations(layer, sun);
  const penumbraM = 14 + spacingM;
  const grainStrength = smoothstep(60, 5, spacingM);
  const ground: Ground = { elevationM: 0, slope: 0, convexity: 0, patchNoise: 0, grainNoise: 0 };

  function shadeRow(row: number): void {
    const southM = row * spacingM - radiusM;
    for (let column = 1; column < columnCount - 1; column++) {
      const index = row * columnCount + column;
      const eastM = column * spacingM - radiusM;
      const eastSlope = (elevations[index + 1]! - elevations[index - 1]!) / (2 * spacingM);
      const northSlope =
        (elevations[index - columnCount]! - elevations[index + columnCount]!) / (2 * spacingM);
      const speckle = grainStrength * (hashPoint(column, row) - 0.5);
      ground.elevationM = elevations[index]!;
      ground.slope = Math.sqrt(eastSlope * eastSlope + northSlope * northSlope);
      ground.convexity = computeConvexity(layer, column, row);
      ground.patchNoise = noise(eastM / 380, southM / 380);
      ground.grainNoise = 0.55 * grainStrength * noise(eastM / 48, southM / 48) + speckle;

      const incidence = computeIncidence(
        sun,
        eastSlope * SHADING_SLOPE_SCALE,
        northSlope * SHADING_SLOPE_SCALE,
      );
      const exposure = smoothstep(penumbraM, 0, shadowElevations[index]! - ground.elevationM);
      const light = mixColors(
        palette.shade,
        palette.sunlight,
        clamp(0.12 + 1.25 * incidence, 0, 1) * exposure,
      );
      const intensity = 0.95 + 0.12 * ground.convexity + 0.1 * incidence + 0.1 * speckle;
      const landColor = illuminateColor(computeGroundColor(ground, options), light, intensity);
      colors[index] = mixColors(palette.water, landColor, smoothstep(0.2, 1, ground.elevationM));
    }
  }

  for (let row = 1; row < rowCount - 1; row++) {
    shadeRow(row);
    yield;
  }
}

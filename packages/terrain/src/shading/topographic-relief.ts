import type { Heightmap } from '../grid/elevation-grid';
import { clamp, smoothstep } from '../math/interpolation';
import { mixColors, type Color } from './color';
import { computeIncidence, createLightDirection } from './light';
import { estimateTreeLineM } from './tree-line';

const LIGHT = createLightDirection(315, 45);
const SHORE_ELEVATION_M = 0.5;
const CONTOURS_PER_INDEX_CONTOUR = 5;
const CONTOUR = { halfWidthPx: 0.5, opacity: 0.26 };
const INDEX_CONTOUR = { halfWidthPx: 0.75, opacity: 0.46 };

export type ReliefPalette = Record<
  'lowland' | 'forest' | 'highGround' | 'rock' | 'shadow' | 'highlight' | 'contour',
  Color
>;

export interface TopographicReliefOptions {
  /** One sample per pixel, plus a border of one sample. */
  heightmap: Heightmap;
  /** RGBA per pixel. Red, green and blue are the coverage of forest, rock and built-up land. */
  landCover: Uint8ClampedArray;
  /** Per pixel row, so that nothing changes abruptly at the edge of a tile. */
  rows: { lat: number; pixelSizeM: number }[];
  slopeExaggeration: number;
  contourIntervalM: number | null;
  palette: ReliefPalette;
}

/** Antialiases contour lines by the pixel's distance from the nearest contour level. */
function computeContourOpacity(elevationM: number, risePerPixelM: number, intervalM: number) {
  const level = Math.round(elevationM / intervalM);
  if (level === 0 || risePerPixelM < 0.02) return 0;
  const isIndexContour = level % CONTOURS_PER_INDEX_CONTOUR === 0;
  const { halfWidthPx, opacity } = isIndexContour ? INDEX_CONTOUR : CONTOUR;
  const distancePx = Math.abs(elevationM - level * intervalM) / risePerPixelM;
  // On a cliff, intermediate contours would overlap.
  const spacingFade = isIndexContour ? 1 : smoothstep(2, 5, intervalM / risePerPixelM);
  return clamp(halfWidthPx + 0.5 - distancePx, 0, 1) * opacity * spacingFade;
}

function computeGroundColor(
  { landCover, palette }: TopographicReliefOptions,
  pixelIndex: number,
  hillFraction: number,
  alpineFraction: number,
): Color {
  const forestCover = landCover[4 * pixelIndex]! / 255;
  const rockCover = landCover[4 * pixelIndex + 1]! / 255;
  const builtUpCover = landCover[4 * pixelIndex + 2]! / 255;
  let color = mixColors(palette.lowland, palette.forest, 0.8 * hillFraction);
  if (alpineFraction > 0) color = mixColors(color, palette.highGround, alpineFraction);
  if (forestCover > 0) color = mixColors(color, palette.forest, forestCover);
  if (rockCover > 0) color = mixColors(color, palette.rock, rockCover);
  return builtUpCover > 0 ? mixColors(color, palette.lowland, builtUpCover) : color;
}

function applyHillshade(color: Color, incidence: number, palette: ReliefPalette): Color {
  const contrast = incidence - LIGHT.up;
  return contrast < 0
    ? mixColors(color, palette.shadow, -contrast / (0.85 - 0.6 * contrast))
    : mixColors(color, palette.highlight, 1.5 * contrast);
}

/** Returns RGBA pixels of tint, hillshade and contours: transparent at sea and without data. */
export function shadeTopographicRelief(options: TopographicReliefOptions): Uint8ClampedArray {
  const { heightmap, rows, slopeExaggeration, contourIntervalM, palette } = options;
  const { columnCount, elevations } = heightmap;
  const width = columnCount - 2;
  const pixels = new Int32Array(width * rows.length);

  rows.forEach(({ lat, pixelSizeM }, y) => {
    const treeLineM = estimateTreeLineM(lat);
    const slopeScale = slopeExaggeration / pixelSizeM;
    for (let x = 0; x < width; x++) {
      const index = (y + 1) * columnCount + x + 1;
      const elevationM = elevations[index]!;
      const eastRiseM = (elevations[index + 1]! - elevations[index - 1]!) / 2;
      const northRiseM = (elevations[index - columnCount]! - elevations[index + columnCount]!) / 2;
      const riseM = Math.sqrt(eastRiseM * eastRiseM + northRiseM * northRiseM);
      const landCoverage = clamp(0.5 + (elevationM - SHORE_ELEVATION_M) / riseM, 0, 1);
      if (landCoverage === 0 || Number.isNaN(landCoverage)) continue;

      const hillFraction = smoothstep(
        50,
        190,
        Math.min(elevationM, 130) + 300 * riseM * slopeScale,
      );
      const alpineFraction = smoothstep(treeLineM - 300, treeLineM + 200, elevationM);
      const incidence = computeIncidence(LIGHT, eastRiseM * slopeScale, northRiseM * slopeScale);
      let color = computeGroundColor(options, y * width + x, hillFraction, alpineFraction);
      // Flat land gets less shading, because its elevation is mostly buildings and radar noise.
      color = mixColors(color, applyHillshade(color, incidence, palette), 0.4 + 0.6 * hillFraction);
      if (contourIntervalM !== null) {
        const opacity = computeContourOpacity(elevationM, riseM, contourIntervalM);
        color = mixColors(color, palette.contour, opacity);
      }
      pixels[y * width + x] = color | ((landCoverage * 255) << 24);
    }
  });
  return new Uint8ClampedArray(pixels.buffer);
}

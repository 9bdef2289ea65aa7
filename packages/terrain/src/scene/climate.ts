import { clamp, sampleSeries, smoothstep } from '../math';
import type { Season } from '../season';
import { mixColors } from '../shading/color';
import { estimateTreeLineM } from '../shading/tree-line';
import { SEASON_STYLES, type SeasonStyle } from './season-styles';

// These estimates depend on the latitude alone, and are used only for color.

/** At every 5° of latitude, from FIRST_SNOW_LINE_LAT to LAST_SNOW_LINE_LAT. */
const WINTER_SNOW_LINES_M = [4800, 3400, 2200, 1200, 950, 800, 600, 450, 200, 0];
const FIRST_SNOW_LINE_LAT = 20;
const LAST_SNOW_LINE_LAT = 65;
/** The oceans of the southern hemisphere make its winters milder. */
const SOUTHERN_SNOW_LINE_OFFSET_M = 350;
const SNOW_LINE_ABOVE_TREE_LINE_M = { spring: 500, summer: 1400, autumn: 1000 };

const FOREST_COLOR_NAMES = ['valley', 'forest', 'foliage', 'accent'] as const;

export function estimateSnowLineM(season: Season, lat: number): number {
  if (season !== 'winter') return estimateTreeLineM(lat) + SNOW_LINE_ABOVE_TREE_LINE_M[season];
  const fraction =
    (Math.abs(lat) - FIRST_SNOW_LINE_LAT) / (LAST_SNOW_LINE_LAT - FIRST_SNOW_LINE_LAT);
  const offsetM = lat < 0 ? SOUTHERN_SNOW_LINE_OFFSET_M : 0;
  return sampleSeries(WINTER_SNOW_LINES_M, clamp(fraction, 0, 1)) + offsetM;
}

/** Forests are evergreen in the subtropics, and in the southern hemisphere north of Patagonia. */
function estimateDeciduousFraction(lat: number): number {
  return lat >= 0 ? smoothstep(26, 33, lat) : smoothstep(-44, -50, lat);
}

/** Returns the season's palette, with the summer colors for the evergreen part of the forest. */
export function getRegionalPalette(season: Season, lat: number): SeasonStyle['palette'] {
  const palette = { ...SEASON_STYLES[season].palette };
  const deciduousFraction = estimateDeciduousFraction(lat);
  for (const name of FOREST_COLOR_NAMES) {
    palette[name] = mixColors(SEASON_STYLES.summer.palette[name], palette[name], deciduousFraction);
  }
  return palette;
}

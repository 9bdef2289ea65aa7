import type { Season } from '../season';
import { parsePalette, type Color } from '../shading/color';

type SurfaceName =
  'valley' | 'forest' | 'foliage' | 'accent' | 'meadow' | 'rock' | 'snow' | 'water';
/** In a light's color, a channel of 0x80 is neutral. */
type LightName = 'sunlight' | 'shade';
type SkyName = 'zenith' | 'sky' | 'horizon' | 'cloud' | 'haze';

export interface SeasonStyle {
  palette: Record<SurfaceName | LightName | SkyName, Color>;
  sunAltitudeDeg: number;
  /** The snow line's height above the tree line. */
  snowLineOffsetM: number;
}

export const SEASON_STYLES: Record<Season, SeasonStyle> = {
  spring: {
    sunAltitudeDeg: 27,
    snowLineOffsetM: 250,
    palette: parsePalette({
      valley: '#93AB68',
      forest: '#4A7748',
      foliage: '#86A84E',
      accent: '#D5AEB0',
      meadow: '#9AA468',
      rock: '#B5AC9E',
      snow: '#DDE0E6',
      water: '#6FA3BC',
      sunlight: '#ABA08C',
      shade: '#3E4C62',
      zenith: '#3F7BBE',
      sky: '#9CC0E2',
      horizon: '#F6E9E2',
      cloud: '#FFF6F2',
      haze: '#A9C2D6',
    }),
  },
  summer: {
    sunAltitudeDeg: 30,
    snowLineOffsetM: 1100,
    palette: parsePalette({
      valley: '#7DA05A',
      forest: '#33663F',
      foliage: '#5C9040',
      accent: '#87A845',
      meadow: '#8BA35C',
      rock: '#B3AB9C',
      snow: '#DDE0E6',
      water: '#4F93B5',
      sunlight: '#ABA388',
      shade: '#384B62',
      zenith: '#2A6CB8',
      sky: '#82B6E4',
      horizon: '#E3EFF2',
      cloud: '#FFFFFF',
      haze: '#96BAD4',
    }),
  },
  autumn: {
    sunAltitudeDeg: 20,
    snowLineOffsetM: 750,
    palette: parsePalette({
      valley: '#94904F',
      forest: '#56653A',
      foliage: '#B0853A',
      accent: '#B5532E',
      meadow: '#A88F58',
      rock: '#B3A89C',
      snow: '#DDE0E6',
      water: '#6490B0',
      sunlight: '#BC9F7E',
      shade: '#424862',
      zenith: '#42689F',
      sky: '#A3ADC6',
      horizon: '#FDD9B2',
      cloud: '#FFE4CB',
      haze: '#ADA9BC',
    }),
  },
  winter: {
    sunAltitudeDeg: 18,
    snowLineOffsetM: -2300,
    palette: parsePalette({
      valley: '#98917E',
      forest: '#3F574F',
      foliage: '#7C7466',
      accent: '#95846C',
      meadow: '#9A9280',
      rock: '#857F7E',
      snow: '#D6DAE4',
      water: '#5A84A6',
      sunlight: '#A2958A',
      shade: '#4A5875',
      zenith: '#35619F',
      sky: '#94B2D8',
      horizon: '#FAE3D6',
      cloud: '#FFEFE8',
      haze: '#AABBD6',
    }),
  },
};

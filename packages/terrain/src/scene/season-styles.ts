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
}

export const SEASON_STYLES: Record<Season, SeasonStyle> = {
  spring: {
    sunAltitudeDeg: 27,
    palette: parsePalette({
      valley: '#87A06C',
      forest: '#456B4A',
      foliage: '#7E9857',
      accent: '#D2A9AE',
      meadow: '#929970',
      rock: '#B5AC9E',
      snow: '#BCC3D0',
      water: '#6FA3BC',
      sunlight: '#ABA08C',
      shade: '#3E4C62',
      zenith: '#3B73B4',
      sky: '#9CC0E2',
      horizon: '#F6E9E2',
      cloud: '#FFF6F2',
      haze: '#A9C2D6',
    }),
  },
  summer: {
    sunAltitudeDeg: 30,
    palette: parsePalette({
      valley: '#76955C',
      forest: '#31573E',
      foliage: '#557E46',
      accent: '#74924C',
      meadow: '#84935F',
      rock: '#A19E9A',
      snow: '#BCC3D0',
      water: '#4F93B5',
      sunlight: '#A8A08E',
      shade: '#384B62',
      zenith: '#2F69AC',
      sky: '#82B6E4',
      horizon: '#E3EFF2',
      cloud: '#FFFFFF',
      haze: '#96BAD4',
    }),
  },
  autumn: {
    sunAltitudeDeg: 20,
    palette: parsePalette({
      valley: '#8A8A57',
      forest: '#48603E',
      foliage: '#977B43',
      accent: '#A35534',
      meadow: '#A88F58',
      rock: '#B3A89C',
      snow: '#BCC3D0',
      water: '#6490B0',
      sunlight: '#B59E84',
      shade: '#424862',
      zenith: '#42689F',
      sky: '#A3ADC6',
      horizon: '#FDD9B2',
      cloud: '#FFE4CB',
      haze: '#ADA9BC',
    }),
  },
  winter: {
    sunAltitudeDeg: 21,
    palette: parsePalette({
      valley: '#A59D7E',
      forest: '#42644F',
      foliage: '#898069',
      accent: '#3A5F47',
      meadow: '#9A9280',
      rock: '#B0AAA3',
      snow: '#C3C9D4',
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

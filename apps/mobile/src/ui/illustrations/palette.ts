import { useTheme } from '../theme';

const dayPalette = {
  skyTop: '#BFDDE6',
  skyBottom: '#FCEBCB',
  sun: '#FFD680',
  cloud: '#FFFFFF',
  cloudShade: '#E4EEEA',
  farRidge: '#B5D0C6',
  rock: '#86AC9C',
  rockShade: '#5C8878',
  snow: '#FFFFFF',
  snowShade: '#D5E5E0',
  farHill: '#A9CF86',
  hill: '#74AE68',
  nearHill: '#3D7F53',
  pine: '#2C6846',
  pineShade: '#1B4630',
  path: '#FAF0D4',
  water: '#A6D5E0',
  wood: '#A9743F',
  woodShade: '#7A4F28',
  gear: '#F0743E',
  gearShade: '#CC5526',
  backpack: '#F2AE00',
  skin: '#E3A67C',
  ink: '#1D2F27',
  trousers: '#2B4450',
};

type Palette = typeof dayPalette;

const nightPalette: Palette = {
  ...dayPalette,
  skyTop: '#14262E',
  skyBottom: '#3F6058',
  sun: '#F3EFCB',
  cloud: '#6C8984',
  cloudShade: '#506E68',
  farRidge: '#33534D',
  rock: '#5A8075',
  rockShade: '#3A5C53',
  snow: '#DDEAE4',
  snowShade: '#9DB8B0',
  farHill: '#47744F',
  hill: '#335F42',
  nearHill: '#224632',
  pine: '#1B3D2B',
  pineShade: '#10291C',
  path: '#B9BE98',
  water: '#48777F',
  ink: '#0E1A15',
  trousers: '#8FAFBD',
};

export function usePalette(): Palette {
  return useTheme().scheme === 'dark' ? nightPalette : dayPalette;
}

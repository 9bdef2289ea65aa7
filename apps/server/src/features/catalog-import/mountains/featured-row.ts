import type { SeasonTag } from '@hiking/domain/catalog';

export const SPRING: SeasonTag = 'season:springFlowers';
export const SUMMER: SeasonTag = 'season:summerValleys';
export const AUTUMN: SeasonTag = 'season:autumnLeaves';
export const GRASS: SeasonTag = 'season:silverGrass';
export const SNOW: SeasonTag = 'season:snow';

export type NameRow = [ko: string, en: string, ja: string];

export type FeaturedRow = [
  id: string,
  ...names: NameRow,
  lat: number,
  lon: number,
  elevM: number,
  ...seasonTags: SeasonTag[],
];

import type { MountainTag } from '@hiking/domain/catalog';
import type { LatLon } from '@hiking/domain/geo';
import type { NamedEntity } from '@hiking/domain/locale';

/** In order of precedence: a merged mountain takes its name and position from its first source. */
export const PEAK_SOURCES = [
  'featured',
  'gsi',
  'osm',
  'wikidata',
  'open-peaks',
  'geonames',
  'other',
] as const;
export type PeakSource = (typeof PEAK_SOURCES)[number];

const MIN_ELEVATION_M = 10;
const MAX_ELEVATION_M = 8900;
const METERS_PER_FOOT = 0.3048;

export interface PeakNames extends NamedEntity {
  summitName: NamedEntity | null;
  aliases: string[];
}

/** One source's record of a summit. */
export interface Peak extends PeakNames, LatLon {
  id: string;
  source: PeakSource;
  elevM: number | null;
  countryCode?: string;
  tags?: MountainTag[];
  /** Set when the source itself says that the mountain is famous. */
  fame?: number;
}

/** The records of one mountain, in order of source precedence. */
export type PeakGroup = [Peak, ...Peak[]];

/** Parses "835.6", "835,6 m", "1,947" or "4000 ft". Returns null for an implausible value. */
export function parseElevationM(text = ''): number | null {
  const decimalText = text
    .trim()
    .replace(/,(?=\d{3}(\D|$))/, '')
    .replace(',', '.');
  const match = /^(\d+(?:\.\d+)?) ?(m|ft)?$/.exec(decimalText);
  if (!match) return null;
  const elevM = Number(match[1]) * (match[2] === 'ft' ? METERS_PER_FOOT : 1);
  return elevM >= MIN_ELEVATION_M && elevM <= MAX_ELEVATION_M ? elevM : null;
}

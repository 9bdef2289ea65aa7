import type { LatLon } from '../geo';
import type { NamedEntity } from '../locale';

export const SEASON_TAGS = [
  'season:springFlowers',
  'season:summerValleys',
  'season:autumnLeaves',
  'season:silverGrass',
  'season:snow',
] as const;
export type SeasonTag = (typeof SEASON_TAGS)[number];

/** The mountain index stores a tag as the bit at its position here, so new tags are appended. */
export const MOUNTAIN_TAGS = ['featured', 'top100', 'forestTrail', ...SEASON_TAGS] as const;
export type MountainTag = (typeof MOUNTAIN_TAGS)[number];

export const MAX_FAME = 100;

/** `lat` and `lon` are the position of the summit. */
export interface Mountain extends NamedEntity, LatLon {
  id: string;
  /** The summit's own name where it differs, such as Baegundae on Bukhansan. */
  summitName: NamedEntity | null;
  /** ISO 3166-1 alpha-2, or an empty string outside every country. */
  countryCode: string;
  summitElevM: number;
  /** True when the position is accurate enough for summit detection. */
  summitSupported: boolean;
  tags: MountainTag[];
  /** An integer from 0 to MAX_FAME that orders search results and map labels. Never displayed. */
  fame: number;
  trailCount: number;
}

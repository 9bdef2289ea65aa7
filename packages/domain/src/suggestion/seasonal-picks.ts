import { SEASON_TAGS, type Mountain, type SeasonTag } from '../catalog';

/** Months from 1 to 12, in the northern hemisphere. Every month has at least one tag. */
const MONTHS_BY_SEASON_TAG: Record<SeasonTag, number[]> = {
  'season:springFlowers': [3, 4, 5],
  'season:summerValleys': [6, 7, 8],
  'season:autumnLeaves': [10, 11],
  'season:silverGrass': [9, 10],
  'season:snow': [12, 1, 2],
};

export function isInSeason(tag: SeasonTag, month: number, lat: number): boolean {
  const northernMonth = lat >= 0 ? month : ((month + 5) % 12) + 1;
  return MONTHS_BY_SEASON_TAG[tag].includes(northernMonth);
}

export function getCurrentSeasonTag(month: number, lat: number): SeasonTag {
  const tag = SEASON_TAGS.find((candidate) => isInSeason(candidate, month, lat));
  if (tag === undefined) throw new RangeError(`month ${month} is not an integer from 1 to 12`);
  return tag;
}

/** Returns the mountain's season tags, with those that are in season first. */
export function listSeasonTags(mountain: Mountain, month: number): SeasonTag[] {
  const getOrder = (tag: SeasonTag) => (isInSeason(tag, month, mountain.lat) ? 0 : 1);
  return SEASON_TAGS.filter((tag) => mountain.tags.includes(tag)).sort(
    (first, second) => getOrder(first) - getOrder(second),
  );
}

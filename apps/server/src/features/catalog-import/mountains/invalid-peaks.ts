import { getNameKey } from '../names/name-key';
import type { Peak, PeakGroup } from './peak';

/** Survey markers, helipads and the like, which Korean mappers tag as peaks. */
const PLACEHOLDER_NAME_PATTERN =
  /^(삼각점|헬기장|전망대|전망바위|무명봉|봉우리|암봉|정상|산불감시초소)?[\d. m]*$/;

/** Lists give an unknown coordinate as 0, and an unknown position in whole degrees. */
function hasPlaceholderPosition({ source, lat, lon }: Peak): boolean {
  if (source === 'osm') return false;
  return lat === 0 || lon === 0 || (Number.isInteger(lat) && Number.isInteger(lon));
}

export function isPlaceholderPeak(peak: Peak): boolean {
  return PLACEHOLDER_NAME_PATTERN.test(peak.name) || hasPlaceholderPosition(peak);
}

function getNameAndElevationKey({ name, elevM }: Peak): string {
  return `${getNameKey(name)} ${elevM}`;
}

/**
 * Open Peaks has mistyped coordinates. Omits each of its records that matches no other by position
 * and has the name and the exact elevation of a Wikidata record.
 */
export function omitMisplacedGroups(groups: PeakGroup[]): PeakGroup[] {
  const wikidataPeaks = groups.flat().filter(({ source }) => source === 'wikidata');
  const wikidataKeys = new Set(wikidataPeaks.map(getNameAndElevationKey));
  const isMisplaced = (peak: Peak) =>
    peak.source === 'open-peaks' && wikidataKeys.has(getNameAndElevationKey(peak));
  return groups.filter((group) => !group.every(isMisplaced));
}

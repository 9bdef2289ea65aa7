import type { MountainIndex, Region } from '../catalog';
import { toSearchWords } from './normalize';

function toSearchKey(text: string): string {
  return toSearchWords(text.normalize('NFC')).join('');
}

/** Maps the search key of each region's names to the keys that the region has in `regionById`. */
function indexRegionNames(regionById: Record<string, Region>): Map<string, string[]> {
  const idsByKey = new Map<string, string[]>();
  for (const [id, { names, aliases }] of Object.entries(regionById)) {
    for (const key of new Set([...Object.values(names), ...aliases].map(toSearchKey))) {
      idsByKey.set(key, [...(idsByKey.get(key) ?? []), id]);
    }
  }
  return idsByKey;
}

/**
 * Returns a function that finds the most famous rows of the country or province whose complete name
 * is `query`. A prefix does not match, because a region's rows would displace matches by name.
 */
export function createRegionSearch(index: MountainIndex) {
  const countryCodesByKey = indexRegionNames(index.regions.countryByCode);
  const mountainIdsByKey = indexRegionNames(index.regions.provinceByMountainId);

  return function findRowIndexes(query: string, maxCount: number): number[] {
    const key = toSearchKey(query);
    const rowIndexes = (mountainIdsByKey.get(key) ?? [])
      .map((id) => index.ids.indexOf(id))
      .filter((rowIndex) => rowIndex !== -1);
    for (const countryCode of countryCodesByKey.get(key) ?? []) {
      let rowIndex = index.countryCodes.indexOf(countryCode);
      while (rowIndex !== -1 && rowIndexes.length < maxCount) {
        rowIndexes.push(rowIndex);
        rowIndex = index.countryCodes.indexOf(countryCode, rowIndex + 1);
      }
    }
    return rowIndexes.sort((first, second) => first - second).slice(0, maxCount);
  };
}

import {
  encodeMountainIndex,
  type EncodedMountainIndex,
  type MountainIndexEntry,
  type TrailSummary,
} from '@hiking/domain/catalog';
import { translateToJapanese } from '@hiking/domain/toponym';
import { groupItems } from '../group-items';
import type { MergedMountain } from './merge-peaks';
import { createRegionTable } from './regions';

const FAME_PER_TRAIL = 2;
const MAX_TRAIL_FAME = 8;

export type IndexedTrail = Pick<
  TrailSummary,
  'mountainId' | 'forestTrailId' | 'distanceM' | 'elevGainM'
>;

function createIndexEntry(
  { aliases, ...mountain }: MergedMountain,
  trails: IndexedTrail[],
): MountainIndexEntry {
  const { tags, fame } = mountain;
  // The famous 100 are displayed in kanji, and searched in katakana too.
  const kana = tags.includes('top100') && translateToJapanese(mountain.name);
  const trailFame = Math.min(MAX_TRAIL_FAME, trails.length * FAME_PER_TRAIL);
  return {
    mountain: {
      trailCount: trails.length,
      ...mountain,
      tags: trails.some((trail) => trail.forestTrailId) ? [...tags, 'forestTrail'] : tags,
      fame: tags.includes('featured') ? fame : fame + trailFame,
    },
    aliases: kana ? [...aliases, kana] : aliases,
    trails,
  };
}

/** Completes each mountain with the values that depend on its trails. */
export function createIndexEntries(
  mountains: readonly MergedMountain[],
  trails: readonly IndexedTrail[],
): MountainIndexEntry[] {
  const trailsByMountainId = groupItems(trails, (trail) => trail.mountainId);
  return mountains.map((mountain) =>
    createIndexEntry(mountain, trailsByMountainId.get(mountain.id) ?? []),
  );
}

export function createMountainIndex(
  version: string,
  entries: readonly MountainIndexEntry[],
  poiCount: number,
): EncodedMountainIndex {
  const countryCodes = [...new Set(entries.map(({ mountain }) => mountain.countryCode))].filter(
    Boolean,
  );
  const info = {
    version,
    mountainCount: entries.length,
    trailCount: entries.reduce((count, { trails }) => count + trails.length, 0),
    poiCount,
    countryCount: countryCodes.length,
  };
  return encodeMountainIndex(info, entries, createRegionTable(countryCodes));
}

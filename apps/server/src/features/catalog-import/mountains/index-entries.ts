import {
  encodeMountainIndex,
  type EncodedMountainIndex,
  type MountainIndexEntry,
  type TrailSummary,
} from '@hiking/domain/catalog';
import { groupItems } from '../group-items';
import type { MergedMountain } from './merge-peaks';

const FAME_PER_TRAIL = 2;
const MAX_TRAIL_FAME = 8;
const DISTANCE_STEP_M = 100;
const GAIN_STEP_M = 10;

export type IndexedTrail = Pick<
  TrailSummary,
  'mountainId' | 'forestTrailId' | 'distanceM' | 'elevGainM'
>;

/** Filters need only coarse figures, which compress far better when rounded and sorted. */
function listFilterFigures(trails: IndexedTrail[]): MountainIndexEntry['trails'] {
  return trails
    .map(({ distanceM, elevGainM }) => ({
      distanceM: Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M,
      elevGainM: elevGainM === null ? null : Math.round(elevGainM / GAIN_STEP_M) * GAIN_STEP_M,
    }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

function createIndexEntry(
  { aliases, ...mountain }: MergedMountain,
  trails: IndexedTrail[],
): MountainIndexEntry {
  const { tags, fame } = mountain;
  const trailFame = Math.min(MAX_TRAIL_FAME, trails.length * FAME_PER_TRAIL);
  return {
    mountain: {
      ...mountain,
      tags: trails.some((trail) => trail.forestTrailId) ? [...tags, 'forestTrail'] : tags,
      fame: tags.includes('featured') ? fame : fame + trailFame,
      trailCount: trails.length,
    },
    aliases,
    trails: listFilterFigures(trails),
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
  const countryCodes = entries.map(({ mountain }) => mountain.countryCode).filter(Boolean);
  const info = {
    version,
    mountainCount: entries.length,
    trailCount: entries.reduce((count, { trails }) => count + trails.length, 0),
    poiCount,
    countryCount: new Set(countryCodes).size,
  };
  return encodeMountainIndex(info, entries);
}

import type { Mountain } from '@hiking/domain/catalog';
import type { LatLon } from '@hiking/domain/geo';
import {
  getCurrentSeasonTag,
  isInSeason,
  rankNearbyMountains,
  sortByDistance,
} from '@hiking/domain/suggestion';
import { useMemo } from 'react';
import type { MountainLookup } from '../../catalog/mountain-lookup';
import { useCurrentMonth } from '../../catalog/seasons';

const NEARBY_CANDIDATE_COUNT = 50;
const MAX_NEARBY_COUNT = 12;

export function useNearbyMountains(mountains: MountainLookup, center: LatLon): Mountain[] {
  return useMemo(() => {
    const candidates = mountains.findNearest(center, NEARBY_CANDIDATE_COUNT);
    return rankNearbyMountains(candidates, center).slice(0, MAX_NEARBY_COUNT);
  }, [mountains, center]);
}

/** Returns the season at `center` and the mountains that are known for it, nearest first. */
export function useSeasonalPicks(mountains: MountainLookup, center: LatLon) {
  const month = useCurrentMonth();
  const tag = getCurrentSeasonTag(month, center.lat);
  const candidates = useMemo(
    () => mountains.listByTag(tag).filter((mountain) => isInSeason(tag, month, mountain.lat)),
    [mountains, tag, month],
  );
  return { tag, picks: useMemo(() => sortByDistance(candidates, center), [candidates, center]) };
}

import type { Mountain } from '../catalog';
import { computeDistanceM, type LatLon } from '../geo';

/** A mountain ranks as if it were this much nearer. */
const FEATURED_BONUS_M = 5000;
const TRAILS_BONUS_M = 5000;

function sortAscendingBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, value: getValue(item) }))
    .sort((first, second) => first.value - second.value)
    .map(({ item }) => item);
}

export function sortByDistance<Item extends LatLon>(
  items: readonly Item[],
  origin: LatLon,
): Item[] {
  return sortAscendingBy(items, (item) => computeDistanceM(origin, item));
}

/** Orders by distance, but lists featured mountains and those with trails before minor peaks. */
export function rankNearbyMountains(mountains: readonly Mountain[], origin: LatLon): Mountain[] {
  return sortAscendingBy(
    mountains,
    (mountain) =>
      computeDistanceM(origin, mountain) -
      (mountain.tags.includes('featured') ? FEATURED_BONUS_M : 0) -
      (mountain.trailCount > 0 ? TRAILS_BONUS_M : 0),
  );
}

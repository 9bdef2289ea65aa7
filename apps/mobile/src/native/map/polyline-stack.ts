import { computeBounds, type Bounds } from '@hiking/domain/geo';
import { shallow } from 'zustand/vanilla/shallow';
import type { MapPolyline } from '../../platform/map-view';

interface StackEntry {
  polyline: MapPolyline;
  bounds: Bounds | null;
  /** Incremented when the polyline must be added to the map again. */
  revision: number;
}

/**
 * MapKit ignores zIndex and draws an added or changed polyline on top. This returns `polylines` in
 * drawing order, with a new revision for each changed one and each one that it would wrongly cover.
 */
export function updatePolylineStack(
  previousStack: readonly StackEntry[],
  polylines: readonly MapPolyline[],
): StackEntry[] {
  const previousEntryById = new Map(previousStack.map((entry) => [entry.polyline.id, entry]));
  const stack: StackEntry[] = [];
  const addedEntries: StackEntry[] = [];
  for (const polyline of [...polylines].sort((first, second) => first.zIndex - second.zIndex)) {
    const previous = previousEntryById.get(polyline.id);
    const isUnchanged = previous !== undefined && shallow(previous.polyline, polyline);
    if (isUnchanged && !addedEntries.some((added) => isCoveredBy(previous, added))) {
      stack.push(previous);
      continue;
    }
    const revision = (previous?.revision ?? 0) + 1;
    const entry = { polyline, bounds: computeBounds(polyline.positions), revision };
    stack.push(entry);
    addedEntries.push(entry);
  }
  return stack;
}

function isCoveredBy({ polyline, bounds }: StackEntry, added: StackEntry): boolean {
  if (!bounds || !added.bounds || added.polyline.zIndex >= polyline.zIndex) return false;
  const { west, south, east, north } = added.bounds;
  return (
    bounds.west <= east && bounds.east >= west && bounds.south <= north && bounds.north >= south
  );
}

import { toLatLon } from '@hiking/domain/geo';
import { getPointAtDistance, projectOntoRoute, type Route } from '@hiking/domain/route';
import type { MeasuredTrail } from './measure-trail';

const OVERLAP_SAMPLE_COUNT = 40;
const MAX_OVERLAP_OFFSET_M = 60;
const MAX_DIVERGENT_FRACTION = 0.2;

/** True when at most MAX_DIVERGENT_FRACTION of `route` is away from `otherRoute`. */
function overlapsRoute(route: Route, otherRoute: Route): boolean {
  let divergentCount = 0;
  for (let sampleIndex = 0; sampleIndex < OVERLAP_SAMPLE_COUNT; sampleIndex++) {
    const alongM = (route.lengthM * (sampleIndex + 0.5)) / OVERLAP_SAMPLE_COUNT;
    const position = toLatLon(getPointAtDistance(route, alongM));
    if (projectOntoRoute(otherRoute, position).offsetM > MAX_OVERLAP_OFFSET_M) divergentCount++;
    if (divergentCount > OVERLAP_SAMPLE_COUNT * MAX_DIVERGENT_FRACTION) return false;
  }
  return true;
}

function areNearDuplicates(first: MeasuredTrail, second: MeasuredTrail): boolean {
  return (
    first.reachesSummit === second.reachesSummit &&
    overlapsRoute(first.route, second.route) &&
    overlapsRoute(second.route, first.route)
  );
}

/** Of two near-duplicates, the lower rank is kept. A mapped path is cleaner than a GPS track. */
function getPrecedenceRank({ forestTrailId, source, title }: MeasuredTrail): number {
  return [forestTrailId !== null, title !== null, source === 'routed', true].indexOf(true);
}

/** Removes the near-duplicate trails of one mountain. */
export function selectTrails(trails: readonly MeasuredTrail[]): MeasuredTrail[] {
  const candidates = trails.toSorted(
    (first, second) =>
      getPrecedenceRank(first) - getPrecedenceRank(second) || first.distanceM - second.distanceM,
  );
  const selectedTrails: MeasuredTrail[] = [];
  for (const trail of candidates) {
    if (!selectedTrails.some((other) => areNearDuplicates(trail, other)))
      selectedTrails.push(trail);
  }
  return selectedTrails;
}

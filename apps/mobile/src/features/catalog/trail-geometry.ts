import { computeBounds, toLatLon, type Bounds, type PolylinePoint } from '@hiking/domain/geo';
import type { RouteRun } from '@hiking/terrain/route';

export function toPlannedRun(polyline: readonly PolylinePoint[]): RouteRun {
  return { style: 'planned', positions: polyline.map(toLatLon) };
}

export function computeRunBounds(runs: readonly RouteRun[]): Bounds {
  const bounds = computeBounds(runs.flatMap((run) => run.positions));
  if (bounds === null) throw new RangeError('runs must contain at least one position');
  return bounds;
}

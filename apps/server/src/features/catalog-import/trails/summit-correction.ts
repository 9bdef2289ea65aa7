import type { Mountain } from '@hiking/domain/catalog';
import { computeDistanceM, toLatLon, type PolylinePoint } from '@hiking/domain/geo';
import { clamp } from '@hiking/terrain/math';

/** A trail that stays farther from the summit may pass below a rock that hikers cannot climb. */
const FULL_CORRECTION_RADIUS_M = 30;
const CORRECTION_RADIUS_M = 400;
/** A larger difference from the grid indicates a wrong summit position or elevation. */
const MAX_CORRECTION_M = 120;

export type Summit = Pick<Mountain, 'lat' | 'lon' | 'summitElevM' | 'summitSupported'>;

/** Falls from 1 at FULL_CORRECTION_RADIUS_M to 0 at CORRECTION_RADIUS_M. */
function computeCorrectionWeight(distanceM: number): number {
  const taperLengthM = CORRECTION_RADIUS_M - FULL_CORRECTION_RADIUS_M;
  return clamp((CORRECTION_RADIUS_M - distanceM) / taperLengthM, 0, 1);
}

/**
 * An elevation grid rounds off summits. Raises the part of `polyline` around `summit` so that its
 * nearest vertex is at `summitElevM`. No vertex is lowered, or raised above the summit.
 */
export function correctSummitElevation(polyline: PolylinePoint[], summit: Summit): PolylinePoint[] {
  const distancesM = polyline.map((point) => computeDistanceM(toLatLon(point), summit));
  const minDistanceM = distancesM.reduce((minM, distanceM) => Math.min(minM, distanceM));
  const [, , nearestElevM] = polyline[distancesM.indexOf(minDistanceM)]!;
  const crossesSummit = summit.summitSupported && minDistanceM <= FULL_CORRECTION_RADIUS_M;
  if (!crossesSummit || nearestElevM === null) return polyline;

  const correctionM = summit.summitElevM - nearestElevM;
  if (correctionM <= 0 || correctionM > MAX_CORRECTION_M) return polyline;
  return polyline.map(([lat, lon, elevM], index) => {
    if (elevM === null || elevM >= summit.summitElevM) return [lat, lon, elevM];
    const raisedElevM = elevM + correctionM * computeCorrectionWeight(distancesM[index]!);
    return [lat, lon, Math.min(summit.summitElevM, Math.round(raisedElevM))];
  });
}

import {
  getMetersPerLonDegree,
  METERS_PER_DEGREE,
  wrapDegrees,
  type LatLon,
  type PolylinePoint,
} from '../geo';
import type { PlanarPosition } from '../geo/planar';
import { projectOriginOntoSegment } from './interpolation';

/** Douglas-Peucker is quadratic in the worst case, so long lines are simplified in ranges. */
const MAX_RANGE_LENGTH = 1000;

/** Returns the Douglas-Peucker subset of `positions`, which includes both ends. */
export function simplifyPlanarPositions<Position extends PlanarPosition>(
  positions: readonly Position[],
  toleranceM: number,
): Position[] {
  const keptPositions = positions.slice(0, 1);

  function findFarthestIndex(firstIndex: number, lastIndex: number): number | null {
    const { eastM, northM } = positions[firstIndex]!;
    const deltaX = positions[lastIndex]!.eastM - eastM;
    const deltaY = positions[lastIndex]!.northM - northM;
    let farthestIndex: number | null = null;
    let maxDistanceSquared = toleranceM * toleranceM;
    for (let index = firstIndex + 1; index < lastIndex; index++) {
      const position = positions[index]!;
      const startX = eastM - position.eastM;
      const startY = northM - position.northM;
      const fraction = projectOriginOntoSegment(startX, startY, deltaX, deltaY);
      const x = startX + fraction * deltaX;
      const y = startY + fraction * deltaY;
      if (x * x + y * y > maxDistanceSquared) {
        maxDistanceSquared = x * x + y * y;
        farthestIndex = index;
      }
    }
    return farthestIndex;
  }

  function simplifyRange(firstIndex: number, lastIndex: number): void {
    const farthestIndex = findFarthestIndex(firstIndex, lastIndex);
    if (farthestIndex === null) {
      keptPositions.push(positions[lastIndex]!);
    } else {
      simplifyRange(firstIndex, farthestIndex);
      simplifyRange(farthestIndex, lastIndex);
    }
  }

  for (let index = 0; index < positions.length - 1; index += MAX_RANGE_LENGTH) {
    simplifyRange(index, Math.min(index + MAX_RANGE_LENGTH, positions.length - 1));
  }
  return keptPositions;
}

/** Applies `simplifyPlanarPositions` on the tangent plane of the first position. */
export function simplifyPositions<Position extends LatLon>(
  positions: readonly Position[],
  toleranceM: number,
): Position[] {
  const origin = positions[0];
  if (origin === undefined) return [];
  const metersPerLonDegree = getMetersPerLonDegree(origin.lat);
  const planarPositions = positions.map((position) => ({
    eastM: wrapDegrees(position.lon - origin.lon) * metersPerLonDegree,
    northM: (position.lat - origin.lat) * METERS_PER_DEGREE,
    position,
  }));
  return simplifyPlanarPositions(planarPositions, toleranceM).map(({ position }) => position);
}

export function simplifyPolyline(
  polyline: readonly PolylinePoint[],
  toleranceM: number,
): PolylinePoint[] {
  const positions = polyline.map((point) => ({ lat: point[0], lon: point[1], point }));
  return simplifyPositions(positions, toleranceM).map(({ point }) => point);
}

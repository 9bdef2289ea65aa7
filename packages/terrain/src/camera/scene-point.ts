import {
  getMetersPerLonDegree,
  METERS_PER_DEGREE,
  offsetPosition,
  wrapDegrees,
  type LatLon,
} from '@hiking/domain/geo';
import { sampleElevation, type ElevationGrid } from '../grid/elevation-grid';
import { lerp } from '../math/interpolation';

/** A point on the tangent plane of a scene's origin. */
export interface ScenePoint {
  eastM: number;
  northM: number;
  elevationM: number;
}

/** Returns the elevation of the ground. */
export type GroundSampler = (eastM: number, northM: number) => number;

/** The ground is at sea level where `grid` has no data. */
export function createGridSampler(grid: ElevationGrid, origin: LatLon): GroundSampler {
  return (eastM, northM) =>
    Math.max(0, sampleElevation(grid, offsetPosition(origin, eastM, northM)) ?? 0);
}

export function toGroundPoint(
  position: LatLon,
  origin: LatLon,
  sampleGround: GroundSampler,
): ScenePoint {
  const eastM = wrapDegrees(position.lon - origin.lon) * getMetersPerLonDegree(origin.lat);
  const northM = (position.lat - origin.lat) * METERS_PER_DEGREE;
  return { eastM, northM, elevationM: sampleGround(eastM, northM) };
}

/** Interpolates along two or more evenly spaced points. `fraction` is in [0, 1]. */
export function sampleLine(points: readonly ScenePoint[], fraction: number): ScenePoint {
  'worklet';
  const position = fraction * (points.length - 1);
  const index = Math.min(Math.floor(position), points.length - 2);
  const from = points[index]!;
  const to = points[index + 1]!;
  return {
    eastM: lerp(from.eastM, to.eastM, position - index),
    northM: lerp(from.northM, to.northM, position - index),
    elevationM: lerp(from.elevationM, to.elevationM, position - index),
  };
}

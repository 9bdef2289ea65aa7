import {
  computeBearingDeg,
  computeDistanceM,
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  wrapDegrees,
  type LatLon,
} from '../geo';

/** Air bends a sight line by this fraction of the Earth's curvature in a standard atmosphere. */
const REFRACTION_COEFFICIENT = 0.13;
const EYE_HEIGHT_M = 2;

/** An elevation grid is too coarse to tell whether ground this near either end hides the summit. */
const OBSERVER_CLEARANCE_M = 120;
const SUMMIT_CLEARANCE_M = 400;
/** The vertical error of an elevation grid, which also includes treetops. */
const GROUND_TOLERANCE_M = 12;
const STEP_FRACTION_OF_DISTANCE = 0.06;
const MIN_STEP_M = 40;
const MAX_STEP_M = 500;

export interface ElevatedPosition extends LatLon {
  elevM: number;
}

export interface SightLine {
  distanceM: number;
  /** Clockwise from true north. */
  bearingDeg: number;
  /** The apparent angle above the horizontal. */
  elevationAngleDeg: number;
}

/** Returns the elevation of the ground, or null where it is unknown. */
export type ElevationSampler = (position: LatLon) => number | null;

/** Returns how far curvature, less refraction, lowers a point that is `distanceM` away. */
export function computeCurvatureDropM(distanceM: number): number {
  return ((1 - REFRACTION_COEFFICIENT) * distanceM * distanceM) / (2 * EARTH_RADIUS_M);
}

/** A grid flattens summits and a GPS altitude can be underground, so the higher one is used. */
export function estimateEyeElevationM(altM: number | null, groundElevM: number | null): number {
  return Math.max(altM ?? 0, groundElevM ?? 0) + EYE_HEIGHT_M;
}

function computeApparentSlope(observer: ElevatedPosition, elevM: number, distanceM: number) {
  return (elevM - observer.elevM - computeCurvatureDropM(distanceM)) / distanceM;
}

export function computeSightLine(observer: ElevatedPosition, target: ElevatedPosition): SightLine {
  const distanceM = computeDistanceM(observer, target);
  const slope = computeApparentSlope(observer, target.elevM, distanceM);
  return {
    distanceM,
    bearingDeg: computeBearingDeg(observer, target),
    elevationAngleDeg: Math.atan(slope) / RADIANS_PER_DEGREE,
  };
}

/** Returns true when known ground rises above the sight line. Unknown ground hides nothing. */
export function isOccluded(
  observer: ElevatedPosition,
  target: ElevatedPosition,
  sampleElevation: ElevationSampler,
): boolean {
  const targetDistanceM = computeDistanceM(observer, target);
  const targetSlope = computeApparentSlope(observer, target.elevM, targetDistanceM);
  const latPerMeter = (target.lat - observer.lat) / targetDistanceM;
  const lonPerMeter = wrapDegrees(target.lon - observer.lon) / targetDistanceM;

  let distanceM = OBSERVER_CLEARANCE_M;
  while (distanceM < targetDistanceM - SUMMIT_CLEARANCE_M) {
    const groundElevM = sampleElevation({
      lat: observer.lat + latPerMeter * distanceM,
      lon: observer.lon + lonPerMeter * distanceM,
    });
    if (
      groundElevM !== null &&
      computeApparentSlope(observer, groundElevM - GROUND_TOLERANCE_M, distanceM) > targetSlope
    ) {
      return true;
    }
    distanceM += Math.min(MAX_STEP_M, Math.max(MIN_STEP_M, distanceM * STEP_FRACTION_OF_DISTANCE));
  }
  return false;
}

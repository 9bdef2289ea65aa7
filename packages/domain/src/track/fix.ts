import {
  getMetersPerLonDegree,
  METERS_PER_DEGREE,
  offsetPosition,
  wrapDegrees,
  type LatLon,
} from '../geo/coordinates';
import type { PlanarPosition } from '../geo/planar';
import type { FlaggedTrackPoint } from './types';

// Values beyond these are placeholders for an unknown altitude, such as -999, 9999 and 1e25.
const MIN_ALT_M = -999;
const MAX_ALT_M = 9999;

/**
 * An accepted track point on its way through the stages, which never modify it in place. They work
 * on its planar position, which needs no trigonometry and has no antimeridian.
 */
export interface Fix extends LatLon, PlanarPosition {
  point: FlaggedTrackPoint;
  /** 0 in a track without usable times. */
  t: number;
  altM: number | null;
  /** True when the altitudes around this fix oscillate. */
  hasAltitudeNoise: boolean;
  /** The start of the vehicle-speed part that contains the step to this fix. */
  partStartedAt: number | null;
}

/** Each step is projected at its own latitude, so the plane is accurate on a track of any extent. */
export function createFix(point: FlaggedTrackPoint, t: number, previous: Fix | null): Fix {
  const { lat, lon } = point;
  const altM =
    point.altM !== null && point.altM > MIN_ALT_M && point.altM < MAX_ALT_M ? point.altM : null;
  let eastM = 0;
  let northM = 0;
  if (previous !== null) {
    eastM = previous.eastM + wrapDegrees(lon - previous.lon) * getMetersPerLonDegree(previous.lat);
    northM = previous.northM + (lat - previous.lat) * METERS_PER_DEGREE;
  }
  return { point, t, lat, lon, eastM, northM, altM, hasAltitudeNoise: false, partStartedAt: null };
}

/** Runs for most fixes, and Hermes builds a literal several times faster than a spread. */
export function replaceAltitude(fix: Fix, altM: number | null, hasAltitudeNoise: boolean): Fix {
  const { point, t, lat, lon, eastM, northM, partStartedAt } = fix;
  return { point, t, lat, lon, eastM, northM, altM, hasAltitudeNoise, partStartedAt };
}

export function replacePosition(fix: Fix, { eastM, northM }: PlanarPosition): Fix {
  const { lat, lon } = offsetPosition(fix, eastM - fix.eastM, northM - fix.northM);
  return { ...fix, lat, lon, eastM, northM };
}

/** Returns the offset of `fix` from where constant velocity between its neighbors would put it. */
export function computePositionResidual(before: Fix, fix: Fix, after: Fix): PlanarPosition {
  const fraction = (fix.t - before.t) / (after.t - before.t);
  return {
    eastM: fix.eastM - before.eastM - (after.eastM - before.eastM) * fraction,
    northM: fix.northM - before.northM - (after.northM - before.northM) * fraction,
  };
}

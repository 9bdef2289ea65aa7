import { getHeadingVector, VERTICAL_EXAGGERATION, type ImageSize, type View } from '../camera';
import { clamp } from '../math/interpolation';

// Functions marked 'worklet' also run on the phone's UI thread. They may call only other worklets,
// and must be declared after everything that they use.

export const FLIGHT_FOCAL_LENGTH = 1.25;

/** The camera shows the whole route before `departureSec` and after `arrivalSec`. */
export interface FlightTiming {
  durationSec: number;
  departureSec: number;
  arrivalSec: number;
  /** A stop of the marker on its way. */
  rest?: { routeFraction: number; durationSec: number };
}

/** The image, and the rows of it that no panel covers, as fractions of its height. */
export interface FlightViewport extends ImageSize {
  topFraction: number;
  bottomFraction: number;
}

/** The control points of quadratic B-splines, evenly spaced in time. */
export interface FlightCurves {
  focusEastM: number[];
  focusNorthM: number[];
  focusElevationM: number[];
  headingDeg: number[];
  distanceM: number[];
  cameraElevationM: number[];
}

export interface Flight {
  timing: FlightTiming;
  viewport: FlightViewport;
  curves: FlightCurves;
}

function getTravelSec({ departureSec, arrivalSec, rest }: FlightTiming): number {
  'worklet';
  return arrivalSec - departureSec - (rest?.durationSec ?? 0);
}

export function getRouteFraction(timing: FlightTiming, timeSec: number): number {
  'worklet';
  const { departureSec, rest } = timing;
  const travelSec = getTravelSec(timing);
  const elapsedSec = timeSec - departureSec;
  const restedSec = rest
    ? clamp(elapsedSec - rest.routeFraction * travelSec, 0, rest.durationSec)
    : 0;
  return clamp((elapsedSec - restedSec) / travelSec, 0, 1);
}

/** Returns the time at which the marker reaches `routeFraction`. */
export function getPassingTimeSec(timing: FlightTiming, routeFraction: number): number {
  'worklet';
  const { departureSec, rest } = timing;
  const restedSec = rest && routeFraction > rest.routeFraction ? rest.durationSec : 0;
  return departureSec + routeFraction * getTravelSec(timing) + restedSec;
}

function sampleCurve(controlPoints: number[], fraction: number): number {
  'worklet';
  const lastIndex = controlPoints.length - 1;
  const index = Math.round(fraction * lastIndex);
  const offset = fraction * lastIndex - index;
  return (
    controlPoints[Math.max(0, index - 1)]! * 0.5 * (0.5 - offset) * (0.5 - offset) +
    controlPoints[index]! * (0.75 - offset * offset) +
    controlPoints[Math.min(lastIndex, index + 1)]! * 0.5 * (0.5 + offset) * (0.5 + offset)
  );
}

/** The focus stays slightly below the middle of the uncovered rows. */
export function getFlightView({ timing, viewport, curves }: Flight, timeSec: number): View {
  'worklet';
  const fraction = clamp(timeSec / timing.durationSec, 0, 1);
  const headingDeg = sampleCurve(curves.headingDeg, fraction);
  const distanceM = sampleCurve(curves.distanceM, fraction);
  const elevationM = sampleCurve(curves.cameraElevationM, fraction);
  const forward = getHeadingVector(headingDeg);
  const slope = (elevationM - sampleCurve(curves.focusElevationM, fraction)) / distanceM;
  const focusOffsetPx = slope * VERTICAL_EXAGGERATION * FLIGHT_FOCAL_LENGTH * viewport.width;
  const focusFraction = 0.36 * viewport.topFraction + 0.64 * viewport.bottomFraction;
  return {
    distanceM,
    camera: {
      eastM: sampleCurve(curves.focusEastM, fraction) - forward.east * distanceM,
      northM: sampleCurve(curves.focusNorthM, fraction) - forward.north * distanceM,
      elevationM,
      headingDeg,
      focalLength: FLIGHT_FOCAL_LENGTH,
      horizonFraction: focusFraction - focusOffsetPx / viewport.height,
    },
  };
}

/** Returns the depths of `RenderOptions` for a view of a flight. */
export function getViewDepths({ distanceM }: View): { nearDepthM: number; hazeDepthM: number } {
  'worklet';
  return { nearDepthM: 0.2 * distanceM, hazeDepthM: 6000 + 2.6 * distanceM };
}

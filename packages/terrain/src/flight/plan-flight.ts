import {
  computeMinSightElevationM,
  projectPoint,
  sampleLine,
  VERTICAL_EXAGGERATION,
  type GroundSampler,
  type ScenePoint,
} from '../camera';
import {
  computeUpperEnvelope,
  getMidrange,
  lerp,
  sampleSeries,
  smoothSeries,
  smoothstep,
} from '../math';
import {
  FLIGHT_FOCAL_LENGTH,
  getFlightView,
  getRouteFraction,
  type Flight,
  type FlightCurves,
  type FlightTiming,
  type FlightViewport,
} from './flight';
import { chooseHeadings } from './headings';

const KEYFRAME_COUNT = 160;
const SMOOTHING_RADIUS = 12;
const MIN_FOLLOW_DISTANCE_M = 1900;
/** Keeps the marker in the image where the smoothed focus cuts a corner of the route. */
const DISTANCE_PER_FOCUS_OFFSET = 5;
const CLEARANCE_PER_DISTANCE = 0.16;
/** The rows between the horizon and the focus, as a fraction of the image height. */
const HORIZON_OFFSET_FRACTION = 0.31;
const OVERVIEW_ORBIT_DEG = 25;

interface FlightRequest {
  /** Two or more evenly spaced points on the ground. */
  points: readonly ScenePoint[];
  sampleGround: GroundSampler;
  timing: FlightTiming;
  viewport: FlightViewport;
}

/** Returns the camera's preferred height above the focus, per meter of distance. */
function getViewSlope({ width, height }: FlightViewport): number {
  return (HORIZON_OFFSET_FRACTION * height) / (FLIGHT_FOCAL_LENGTH * width * VERTICAL_EXAGGERATION);
}

function getCenter(points: readonly ScenePoint[]): ScenePoint {
  return {
    eastM: getMidrange(points.map((point) => point.eastM)),
    northM: getMidrange(points.map((point) => point.northM)),
    elevationM: getMidrange(points.map((point) => point.elevationM)),
  };
}

/** A long route needs a wide view to pass slowly, and a high one to show its top. */
function getFollowDistanceM(points: readonly ScenePoint[]): number {
  const center = getCenter(points);
  return Math.max(
    MIN_FOLLOW_DISTANCE_M,
    ...points.map(
      ({ eastM, northM }) => 1.3 * Math.hypot(eastM - center.eastM, northM - center.northM),
    ),
    ...points.map(({ elevationM }) => 4.5 * (elevationM - center.elevationM)),
  );
}

function listKeyframeTimes({ durationSec }: FlightTiming): number[] {
  return Array.from(
    { length: KEYFRAME_COUNT },
    (_, index) => (durationSec * index) / (KEYFRAME_COUNT - 1),
  );
}

/** Returns the least distance, from `minDistanceM` up, at which the whole route is in view. */
function fitOverviewDistanceM(
  request: FlightRequest,
  headingDeg: number,
  minDistanceM: number,
): number {
  const { points, timing, viewport } = request;
  const center = getCenter(points);
  for (let distanceM = minDistanceM; ; distanceM *= 1.08) {
    const curves = {
      focusEastM: [center.eastM],
      focusNorthM: [center.northM],
      focusElevationM: [center.elevationM],
      headingDeg: [headingDeg],
      distanceM: [distanceM],
      cameraElevationM: [center.elevationM + getViewSlope(viewport) * distanceM],
    };
    const { camera } = getFlightView({ timing, viewport, curves }, 0);
    const isCropped = points.some((point) => {
      const { x, y, depthM } = projectPoint(point, camera, viewport);
      return (
        depthM <= 0 ||
        Math.abs(x / viewport.width - 0.5) > 0.42 ||
        y < viewport.topFraction * viewport.height ||
        y > viewport.bottomFraction * viewport.height
      );
    });
    if (!isCropped) return distanceM;
  }
}

/** Follows the marker, and blends into an overview at both ends. It ignores the ground. */
function planCurves(request: FlightRequest): FlightCurves {
  const { points, sampleGround, timing, viewport } = request;
  const center = getCenter(points);
  const followDistanceM = getFollowDistanceM(points);
  const stationHeadingsDeg = chooseHeadings(points, followDistanceM, sampleGround);
  const keyframes = listKeyframeTimes(timing).map((timeSec) => {
    const routeFraction = getRouteFraction(timing, timeSec);
    const opening = smoothstep(1.2 * timing.departureSec, 0.1 * timing.departureSec, timeSec);
    const closing = smoothstep(
      timing.arrivalSec,
      lerp(timing.arrivalSec, timing.durationSec, 0.6),
      timeSec,
    );
    const orbit = smoothstep(timing.arrivalSec, timing.durationSec, timeSec) - opening;
    const headingDeg = sampleSeries(stationHeadingsDeg, routeFraction) + OVERVIEW_ORBIT_DEG * orbit;
    return { marker: sampleLine(points, routeFraction), opening, closing, headingDeg };
  });

  const smoothMarker = (axis: keyof ScenePoint) =>
    smoothSeries(
      keyframes.map(({ marker }) => marker[axis]),
      SMOOTHING_RADIUS,
    );
  const followed = {
    eastM: smoothMarker('eastM'),
    northM: smoothMarker('northM'),
    elevationM: smoothMarker('elevationM'),
  };
  const listFocus = (axis: keyof ScenePoint) =>
    keyframes.map(({ opening, closing }, index) =>
      lerp(followed[axis][index]!, center[axis], opening + closing),
    );

  const headingDeg = smoothSeries(
    keyframes.map((keyframe) => keyframe.headingDeg),
    SMOOTHING_RADIUS,
  );
  const openingDistanceM = fitOverviewDistanceM(request, headingDeg[0]!, 1.5 * followDistanceM);
  const closingDistanceM = fitOverviewDistanceM(request, headingDeg.at(-1)!, 1.3 * followDistanceM);
  const minDistancesM = keyframes.map(({ marker }, index) => {
    const offsetM = Math.hypot(
      marker.eastM - followed.eastM[index]!,
      marker.northM - followed.northM[index]!,
    );
    return Math.max(followDistanceM, DISTANCE_PER_FOCUS_OFFSET * offsetM);
  });
  const distanceM = computeUpperEnvelope(minDistancesM, SMOOTHING_RADIUS).map((followM, index) => {
    const { opening, closing } = keyframes[index]!;
    return lerp(lerp(followM, openingDistanceM, opening), closingDistanceM, closing);
  });

  const focusElevationM = listFocus('elevationM');
  return {
    focusEastM: listFocus('eastM'),
    focusNorthM: listFocus('northM'),
    focusElevationM,
    headingDeg,
    distanceM,
    cameraElevationM: focusElevationM.map(
      (focusM, index) => focusM + getViewSlope(viewport) * distanceM[index]!,
    ),
  };
}

/** Plans a smooth camera path that stays above the ground and looks over it at the marker. */
export function planFlight(request: FlightRequest): Flight {
  const { points, sampleGround, timing, viewport } = request;
  const curves = planCurves(request);
  const minLiftsM = listKeyframeTimes(timing).map((timeSec) => {
    const { camera, distanceM } = getFlightView({ timing, viewport, curves }, timeSec);
    const marker = sampleLine(points, getRouteFraction(timing, timeSec));
    // In a gorge, the marker is briefly hidden rather than seen from straight above.
    const sightElevationM = Math.min(
      computeMinSightElevationM(camera, marker, sampleGround),
      camera.elevationM + 0.2 * distanceM,
    );
    const clearElevationM =
      sampleGround(camera.eastM, camera.northM) + CLEARANCE_PER_DISTANCE * distanceM;
    return Math.max(0, Math.max(sightElevationM, clearElevationM) - camera.elevationM);
  });
  const cameraElevationM = computeUpperEnvelope(minLiftsM, SMOOTHING_RADIUS).map(
    (liftM, index) => curves.cameraElevationM[index]! + liftM,
  );
  return { timing, viewport, curves: { ...curves, cameraElevationM } };
}

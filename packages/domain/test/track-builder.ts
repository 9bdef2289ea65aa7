import { offsetPosition, RADIANS_PER_DEGREE, type LatLon, type PolylinePoint } from '../src/geo';
import type { TrackPoint } from '../src/track';

export const TRACK_ORIGIN = { lat: 37.65, lon: 126.95 };
export const TRACK_STARTED_AT = Date.UTC(2026, 9, 17, 0, 0);

/** A track point that is also a valid LocationFix. */
interface BuiltPoint extends TrackPoint {
  t: number;
  altM: number;
  accM: number;
}

interface TrackLeg {
  durationSec: number;
  /** Defaults to 0, a rest. */
  speedMps?: number;
  /** Defaults to 0, north. */
  bearingDeg?: number;
  climbM?: number;
  /** The hiker moves without fixes, and a new segment follows. */
  isPaused?: boolean;
}

interface TrackBuilderOptions {
  origin?: LatLon;
  startedAt?: number;
  startAltM?: number;
  intervalSec?: number;
  accM?: number;
}

/** Returns noiseless fixes, one at the start and one every `intervalSec` after it. */
export function buildTrackPoints(
  legs: TrackLeg[],
  options: TrackBuilderOptions = {},
): BuiltPoint[] {
  const { origin = TRACK_ORIGIN, startedAt = TRACK_STARTED_AT } = options;
  const { startAltM = 100, intervalSec = 1, accM = 10 } = options;
  const { lat, lon } = origin;
  let point = { lat, lon, t: startedAt, altM: startAltM, accM, segmentIndex: 0 };
  const points = [point];
  for (const { durationSec, speedMps = 0, bearingDeg = 0, climbM = 0, isPaused } of legs) {
    const eastMps = speedMps * Math.sin(bearingDeg * RADIANS_PER_DEGREE);
    const northMps = speedMps * Math.cos(bearingDeg * RADIANS_PER_DEGREE);
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
      const position = offsetPosition(point, eastMps, northMps);
      point = { ...point, ...position, t: point.t + 1000, altM: point.altM + climbM / durationSec };
      if (!isPaused && (point.t - startedAt) % (intervalSec * 1000) === 0) points.push(point);
    }
    if (isPaused) {
      point = { ...point, segmentIndex: point.segmentIndex + 1 };
      points.push(point);
    }
  }
  return points;
}

/** Returns legs that alternate between east and west while advancing north. */
export function buildSwitchbackLegs({
  legCount = 30,
  legLengthM = 24,
  speedMps = 0.6,
}): TrackLeg[] {
  return Array.from({ length: legCount }, (_, index) => ({
    durationSec: Math.round(legLengthM / speedMps),
    speedMps,
    bearingDeg: index % 2 === 0 ? 75 : -75,
    climbM: legLengthM / 6,
  }));
}

/** Box-Muller over a linear congruential generator. */
function createGaussianRandom(seed: number): () => number {
  let state = Math.imul(seed + 1, 2654435761);
  function getUniform() {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (state + 1) / 2 ** 32;
  }
  return () => Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
}

interface NoiseOptions {
  seed: number;
  /** The standard deviation on each horizontal axis. */
  horizontalM?: number;
  verticalM?: number;
  /** The time constant of the error; 0 gives white noise. */
  correlationSec?: number;
}

/** Adds first-order Gauss-Markov noise, the usual model of receiver error. */
export function addNoise(points: BuiltPoint[], options: NoiseOptions): BuiltPoint[] {
  const { seed, horizontalM = 0, verticalM = 0, correlationSec = 50 } = options;
  const getGaussian = createGaussianRandom(seed);
  let errors = [0, 0, 0];
  return points.map((point, index) => {
    const intervalSec = index === 0 ? Infinity : (point.t - points[index - 1]!.t) / 1000;
    const correlation = Math.exp(-intervalSec / correlationSec);
    errors = errors.map(
      (error) => correlation * error + Math.sqrt(1 - correlation ** 2) * getGaussian(),
    );
    const position = offsetPosition(point, errors[0]! * horizontalM, errors[1]! * horizontalM);
    return { ...point, ...position, altM: point.altM + errors[2]! * verticalM };
  });
}

/** Returns a polyline through offsets in meters from `origin`. */
export function buildPolyline(
  offsets: [eastM: number, northM: number, elevM?: number][],
  origin: LatLon = TRACK_ORIGIN,
): PolylinePoint[] {
  return offsets.map(([eastM, northM, elevM = null]) => {
    const { lat, lon } = offsetPosition(origin, eastM, northM);
    return [lat, lon, elevM];
  });
}

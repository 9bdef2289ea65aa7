import { computeDistanceM, wrapDegrees, type LatLon, type PolylinePoint } from '@hiking/domain/geo';
import { hideTrackEnds } from '@hiking/domain/privacy';
import { SECOND_MS } from '@hiking/domain/time';
import { buildSpeedRuns, type PathPoint } from '@hiking/domain/track';
import { lerp } from '@hiking/terrain/math';
import type { RouteStyle } from '@hiking/terrain/route';

const SAMPLE_COUNT = 600;
const MIN_VISIBLE_LENGTH_M = 100;

export interface TrackSample extends LatLon {
  altM: number | null;
  /** Both count from the start of the whole track. */
  distanceM: number;
  elapsedSec: number | null;
  /** Null on the straight line across a pause, a ride or a hidden part, where nothing is drawn. */
  style: RouteStyle | null;
}

type TimedPoint = PathPoint & Pick<TrackSample, 'elapsedSec'>;

interface Run {
  style: RouteStyle | null;
  points: readonly TimedPoint[];
}

interface Step {
  from: TimedPoint;
  to: TimedPoint;
  style: RouteStyle | null;
  lengthM: number;
}

/** Omits pauses, as the app's timer does. */
function addElapsedTimes(path: readonly PathPoint[]): TimedPoint[] {
  let elapsedMs = 0;
  return path.map((point, index) => {
    if (point.t === null) return { ...point, elapsedSec: null };
    const previous = path[index - 1];
    if (previous?.segmentIndex === point.segmentIndex)
      elapsedMs += point.t - (previous.t ?? point.t);
    return { ...point, elapsedSec: elapsedMs / SECOND_MS };
  });
}

function listVisibleRuns(path: readonly TimedPoint[]): Run[] {
  return hideTrackEnds(buildSpeedRuns(path))
    .filter(({ speedClass }) => speedClass !== 'excluded')
    .map(({ speedClass, positions }) => ({
      style: speedClass === 'unknown' ? 'planned' : speedClass,
      // The positions of a run are elements of `path`.
      points: positions as TimedPoint[],
    }));
}

export function findNearestIndex(positions: readonly LatLon[], target: LatLon): number {
  const distancesM = positions.map((position) => computeDistanceM(position, target));
  return distancesM.indexOf(distancesM.reduce((minM, distanceM) => Math.min(minM, distanceM)));
}

/** Where the track is hidden at `summit`, adds its public position with the figures reached there. */
function addHiddenSummit(runs: Run[], path: readonly TimedPoint[], summit: LatLon): Run[] {
  const nearestPoint = path[findNearestIndex(path, summit)]!;
  if (runs.some((run) => run.points.includes(nearestPoint))) return runs;
  const summitRun = {
    style: null,
    points: [{ ...nearestPoint, lat: summit.lat, lon: summit.lon }],
  };
  return [...runs, summitRun].sort(
    (first, second) => first.points[0]!.distanceM - second.points[0]!.distanceM,
  );
}

function listSteps(runs: readonly Run[]): Step[] {
  const steps: Step[] = [];
  let from: TimedPoint | undefined;
  for (const { style, points } of runs) {
    for (const [index, to] of points.entries()) {
      const lengthM = from ? computeDistanceM(from, to) : 0;
      if (from && lengthM > 0) steps.push({ from, to, lengthM, style: index === 0 ? null : style });
      from = to;
    }
  }
  return steps;
}

function interpolateStep({ from, to, style }: Step, fraction: number): TrackSample {
  const interpolateValue = (first: number | null, second: number | null) =>
    first === null || second === null ? null : lerp(first, second, fraction);
  return {
    lat: lerp(from.lat, to.lat, fraction),
    lon: from.lon + wrapDegrees(to.lon - from.lon) * fraction,
    altM: interpolateValue(from.altM, to.altM),
    distanceM: lerp(from.distanceM, to.distanceM, fraction),
    elapsedSec: interpolateValue(from.elapsedSec, to.elapsedSec),
    style,
  };
}

function sumLengthsM(steps: readonly Step[]): number {
  return steps.reduce((sum, step) => sum + step.lengthM, 0);
}

/**
 * Returns evenly spaced samples of the walked part of `path` without its ends, or none when too
 * little remains. The camera and the terrain derive from these alone, so they reveal no end.
 */
export function sampleVisibleTrack(
  path: readonly PathPoint[],
  summit: LatLon | null,
): TrackSample[] {
  const timedPath = addElapsedTimes(path);
  const runs = listVisibleRuns(timedPath);
  if (runs.length === 0) return [];
  const steps = listSteps(summit ? addHiddenSummit(runs, timedPath, summit) : runs);
  if (sumLengthsM(steps.filter((step) => step.style !== null)) < MIN_VISIBLE_LENGTH_M) return [];

  const spacingM = sumLengthsM(steps) / (SAMPLE_COUNT - 1);
  let stepIndex = 0;
  let stepStartM = 0;
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const alongM = index * spacingM;
    while (stepIndex < steps.length - 1 && stepStartM + steps[stepIndex]!.lengthM < alongM) {
      stepStartM += steps[stepIndex]!.lengthM;
      stepIndex++;
    }
    const step = steps[stepIndex]!;
    return interpolateStep(step, (alongM - stepStartM) / step.lengthM);
  });
}

export function toSamplePolyline(samples: readonly TrackSample[]): PolylinePoint[] {
  return samples.map(({ lat, lon, altM }) => [lat, lon, altM]);
}

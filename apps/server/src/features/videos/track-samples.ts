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

interface Step {
  from: PathPoint;
  to: PathPoint;
  style: RouteStyle | null;
  lengthM: number;
}

function listVisibleSteps(path: readonly PathPoint[], summits: readonly LatLon[]): Step[] {
  const steps: Step[] = [];
  let from: PathPoint | undefined;
  for (const { speedClass, positions } of hideTrackEnds(buildSpeedRuns(path), summits)) {
    if (speedClass === 'excluded') continue;
    const runStyle = speedClass === 'unknown' ? 'planned' : speedClass;
    // The positions of a run are elements of `path`.
    for (const [index, to] of (positions as PathPoint[]).entries()) {
      const lengthM = from ? computeDistanceM(from, to) : 0;
      if (from && lengthM > 0)
        steps.push({ from, to, lengthM, style: index === 0 ? null : runStyle });
      from = to;
    }
  }
  return steps;
}

function interpolateStep(
  { from, to, style }: Step,
  fraction: number,
  startedAt: number | null,
): TrackSample {
  const interpolateValue = (first: number | null, second: number | null) =>
    first === null || second === null ? null : lerp(first, second, fraction);
  const timeMs = interpolateValue(from.t, to.t);
  return {
    lat: lerp(from.lat, to.lat, fraction),
    lon: from.lon + wrapDegrees(to.lon - from.lon) * fraction,
    altM: interpolateValue(from.altM, to.altM),
    distanceM: lerp(from.distanceM, to.distanceM, fraction),
    elapsedSec: timeMs === null || startedAt === null ? null : (timeMs - startedAt) / SECOND_MS,
    style,
  };
}

function sumLengthsM(steps: readonly Step[]): number {
  return steps.reduce((sum, step) => sum + step.lengthM, 0);
}

/**
 * Returns evenly spaced samples of the walked part of `path` without its private ends, or none when
 * too little remains. The camera and the terrain derive from these alone, so they reveal no end.
 */
export function sampleVisibleTrack(
  path: readonly PathPoint[],
  summits: readonly LatLon[],
): TrackSample[] {
  const steps = listVisibleSteps(path, summits);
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
    return interpolateStep(step, (alongM - stepStartM) / step.lengthM, path[0]!.t);
  });
}

export function toSamplePolyline(samples: readonly TrackSample[]): PolylinePoint[] {
  return samples.map(({ lat, lon, altM }) => [lat, lon, altM]);
}

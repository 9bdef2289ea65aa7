import { computeDistanceM } from '../geo';
import { SECOND_MS } from '../time';
import { smoothAltitude } from './altitude-filters';
import { MIN_MOVING_SPEED_MPS } from './drift-filter';
import { computeMedian } from './median';
import { WindowStage, type Fix, type Stage } from './stage';

const NEIGHBOR_RADIUS = 3;

/** A step contains a halt when its speed is below this fraction of the speed around it. */
const HALT_SPEED_RATIO = 0.35;

/** The lowest speed assumed for the moving portion of a step that contains a halt. */
const MIN_SPEED_AROUND_HALT_MPS = 0.3;

/** The path between the previous vertex and `vertex`. */
export interface Step {
  vertex: Fix;
  smoothedAltM: number | null;
  distanceM: number;
  movingSec: number;
}

function getDurationSec(vertices: readonly Fix[], index: number): number {
  return (vertices[index]!.t - vertices[index - 1]!.t) / SECOND_MS;
}

function computeStepDistanceM(vertices: readonly Fix[], index: number): number {
  return computeDistanceM(vertices[index - 1]!, vertices[index]!);
}

function computeMovingSec(vertices: readonly Fix[], index: number, distanceM: number): number {
  const durationSec = getDurationSec(vertices, index);
  if (durationSec === 0) return 0;
  const speedsMps: number[] = [];
  for (let stepIndex = 1; stepIndex < vertices.length; stepIndex++) {
    if (vertices[stepIndex]!.partStartedAt !== vertices[index]!.partStartedAt) continue;
    speedsMps.push(computeStepDistanceM(vertices, stepIndex) / getDurationSec(vertices, stepIndex));
  }
  const typicalSpeedMps = computeMedian(speedsMps);
  const haltSpeedMps = Math.max(MIN_MOVING_SPEED_MPS, HALT_SPEED_RATIO * typicalSpeedMps);
  if (distanceM / durationSec >= haltSpeedMps) return durationSec;
  return distanceM / Math.max(MIN_SPEED_AROUND_HALT_MPS, typicalSpeedMps);
}

function measureStep(vertices: readonly Fix[], index: number): Step {
  const vertex = vertices[index]!;
  const smoothedAltM = smoothAltitude(vertices, index);
  if (index === 0) return { vertex, smoothedAltM, distanceM: 0, movingSec: 0 };
  const distanceM = computeStepDistanceM(vertices, index);
  const movingSec = computeMovingSec(vertices, index, distanceM);
  return { vertex, smoothedAltM, distanceM, movingSec };
}

export function createStepMeasurement(): Stage<Fix, Step> {
  return new WindowStage(NEIGHBOR_RADIUS, measureStep);
}

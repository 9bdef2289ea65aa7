import { computeDistanceM } from '../geo';
import { computePlanarDistanceM } from '../geo/planar';
import { SECOND_MS } from '../time';
import { MIN_MOVING_SPEED_MPS } from './cluster-shape';
import type { Fix } from './fix';
import { computeMedian } from './median';
import { WindowStage } from './stage';

const NEIGHBOR_RADIUS = 3;
const SMOOTHING_DISTANCE_M = 85;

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

/**
 * Returns the weighted mean altitude within SMOOTHING_DISTANCE_M of a path vertex. Neighbors count
 * in pairs, one on each side, so that a constant slope and the ends of a track keep their altitude.
 */
function smoothAltitude(vertices: readonly Fix[], index: number): number | null {
  const vertex = vertices[index]!;
  let weightSum = vertex.altM === null ? 0 : 1;
  let weightedSumM = vertex.altM ?? 0;
  const pairCount = Math.min(index, vertices.length - 1 - index);
  for (let offset = 1; offset <= pairCount; offset++) {
    const before = vertices[index - offset]!;
    const after = vertices[index + offset]!;
    const beforeM = computePlanarDistanceM(before, vertex);
    const spanM = beforeM + computePlanarDistanceM(vertex, after);
    if (before.altM === null || after.altM === null || spanM === 0) continue;
    const weight = Math.max(0, 2 - spanM / SMOOTHING_DISTANCE_M);
    weightedSumM += weight * (before.altM + ((after.altM - before.altM) * beforeM) / spanM);
    weightSum += weight;
  }
  return weightSum === 0 ? null : weightedSumM / weightSum;
}

/** Returns the speeds of the steps that are in the same part as the one that ends at `vertex`. */
function listSpeedsMps(vertex: Fix, vertices: readonly Fix[]): number[] {
  const speedsMps: number[] = [];
  for (let index = 1; index < vertices.length; index++) {
    const from = vertices[index - 1]!;
    const to = vertices[index]!;
    if (to.partStartedAt !== vertex.partStartedAt) continue;
    speedsMps.push(computePlanarDistanceM(from, to) / ((to.t - from.t) / SECOND_MS));
  }
  return speedsMps;
}

function computeMovingSec(vertices: readonly Fix[], index: number, distanceM: number): number {
  const durationSec = (vertices[index]!.t - vertices[index - 1]!.t) / SECOND_MS;
  if (durationSec === 0) return 0;
  const typicalSpeedMps = computeMedian(listSpeedsMps(vertices[index]!, vertices));
  const haltSpeedMps = Math.max(MIN_MOVING_SPEED_MPS, HALT_SPEED_RATIO * typicalSpeedMps);
  if (distanceM / durationSec >= haltSpeedMps) return durationSec;
  return distanceM / Math.max(MIN_SPEED_AROUND_HALT_MPS, typicalSpeedMps);
}

/** Measures the step that ends at each path vertex. */
export class StepMeasurement extends WindowStage<Fix, Step> {
  constructor() {
    super(NEIGHBOR_RADIUS);
  }

  clone(): StepMeasurement {
    return Object.assign(new StepMeasurement(), this, { inputs: [...this.inputs] });
  }

  protected transformInput(vertices: readonly Fix[], index: number): Step {
    const vertex = vertices[index]!;
    const smoothedAltM = smoothAltitude(vertices, index);
    if (index === 0) return { vertex, smoothedAltM, distanceM: 0, movingSec: 0 };
    const distanceM = computeDistanceM(vertices[index - 1]!, vertex);
    const movingSec = computeMovingSec(vertices, index, distanceM);
    return { vertex, smoothedAltM, distanceM, movingSec };
  }
}

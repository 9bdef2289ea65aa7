import { computePlanarDistanceM, type PlanarPosition } from '../geo/planar';
import { MINUTE_MS, SECOND_MS } from '../time';
import {
  classifyCluster,
  computeJitterM,
  computeMeanSpeedMps,
  MIN_MOVING_SPEED_MPS,
  type ClusterKind,
} from './cluster-shape';
import { replacePosition, type Fix } from './fix';
import type { Emit, Stage } from './stage';
import { SwitchbackDetector } from './switchback-detector';

const MIN_CLUSTER_RADIUS_M = 20;
const CLUSTER_RADIUS_PER_ACCURACY = 2;
const CLUSTER_RADIUS_PER_JITTER = 4;
const MAX_JITTER_RADIUS_M = 30;

/** A cluster that lasts longer is a rest, and its fixes are no longer kept. */
const MAX_MOVING_CLUSTER_MS = 10 * MINUTE_MS;

/** An outlier ends a drifting cluster, and the return from it must not end the next one. */
const MIN_CLUSTER_AFTER_DRIFT_MS = 30 * SECOND_MS;

// The two time scales at which switchbacks are detected.
const FAST_SWITCHBACK_LAG_MS = 27 * SECOND_MS;
const SLOW_SWITCHBACK_LAG_MS = 4 * FAST_SWITCHBACK_LAG_MS;

/**
 * Reduces fixes to path vertices. Fixes form a cluster until one leaves the radius around their
 * centroid, so a rest of any length is one cluster, while a slow climb keeps leaving clusters.
 * Real turns inside a cluster are kept, so switchbacks keep their length.
 */
export class DriftFilter implements Stage<Fix, Fix> {
  /** The current cluster. Its first fix ended the previous one, and is not yet emitted. */
  private fixes: Fix[] = [];
  private fixCount = 0;
  private centroid: PlanarPosition = { eastM: 0, northM: 0 };
  private isLongRest = false;
  /** Follows the jitter of the previous cluster, because imported points have no accuracy. */
  private minRadiusM = MIN_CLUSTER_RADIUS_M;
  private previousKind: ClusterKind = 'halt';
  private fastSwitchbacks = new SwitchbackDetector(FAST_SWITCHBACK_LAG_MS);
  private slowSwitchbacks = new SwitchbackDetector(SLOW_SWITCHBACK_LAG_MS);

  push(fix: Fix, emit: Emit<Fix>): void {
    this.fastSwitchbacks.addFix(fix);
    this.slowSwitchbacks.addFix(fix);
    const previous = this.fixes[this.fixes.length - 1];
    if (previous === undefined) return this.startCluster(fix);
    // A step must lie entirely inside or outside a vehicle part.
    if (fix.partStartedAt !== previous.partStartedAt) this.closeCluster(emit);
    const isOutside = computePlanarDistanceM(this.centroid, fix) >= this.getRadiusM(fix);
    // Any fix can become a vertex, so one without an altitude takes the last known one.
    this.addFix(fix.altM === null ? { ...fix, altM: previous.altM } : fix);
    if (!isOutside) return;
    const isOutlier =
      this.previousKind === 'drift' && fix.t - this.fixes[0]!.t < MIN_CLUSTER_AFTER_DRIFT_MS;
    if (!isOutlier) this.closeCluster(emit);
  }

  flush(emit: Emit<Fix>): void {
    const [firstFix] = this.fixes;
    if (firstFix === undefined) return;
    const centroidVertex = this.closeCluster(emit);
    const lastFix = this.fixes.pop()!;
    this.previousKind = 'halt';
    this.fastSwitchbacks = new SwitchbackDetector(FAST_SWITCHBACK_LAG_MS);
    this.slowSwitchbacks = new SwitchbackDetector(SLOW_SWITCHBACK_LAG_MS);
    // The last fix of a rest is drift, so a track that ends at rest ends at the centroid.
    const endsAtRest =
      centroidVertex !== null &&
      computeMeanSpeedMps([firstFix, centroidVertex, lastFix]) < MIN_MOVING_SPEED_MPS;
    if (!endsAtRest) emit(lastFix);
  }

  clone(): DriftFilter {
    return Object.assign(new DriftFilter(), this, {
      fixes: [...this.fixes],
      fastSwitchbacks: this.fastSwitchbacks.clone(),
      slowSwitchbacks: this.slowSwitchbacks.clone(),
    });
  }

  private getRadiusM(fix: Fix): number {
    return Math.max(this.minRadiusM, CLUSTER_RADIUS_PER_ACCURACY * (fix.point.accM ?? 0));
  }

  private startCluster(fix: Fix): void {
    this.fixes = [fix];
    this.fixCount = 1;
    this.centroid = fix;
    this.isLongRest = false;
  }

  private addFix(fix: Fix): void {
    const { fixes, centroid } = this;
    if (this.isLongRest) fixes.pop();
    this.isLongRest = fixes[fixes.length - 1]!.t - fixes[0]!.t > MAX_MOVING_CLUSTER_MS;
    fixes.push(fix);
    this.fixCount++;
    this.centroid = {
      eastM: centroid.eastM + (fix.eastM - centroid.eastM) / this.fixCount,
      northM: centroid.northM + (fix.northM - centroid.northM) / this.fixCount,
    };
  }

  /**
   * Emits the cluster's vertices, except its last fix, which starts the next cluster. Returns the
   * centroid vertex if the cluster was reduced to it.
   */
  private closeCluster(emit: Emit<Fix>): Fix | null {
    const { fixes, centroid, previousKind, isLongRest, fastSwitchbacks, slowSwitchbacks } = this;
    if (fixes.length < 2) return null;
    const lastFix = fixes.at(-1)!;
    const jitterM = computeJitterM(fixes);
    const radiusM = this.getRadiusM(lastFix);
    const shape = classifyCluster(fixes, {
      jitterM,
      radiusM,
      previousKind,
      fastSwitchbacks,
      slowSwitchbacks,
    });
    const jitterRadiusM = Math.min(CLUSTER_RADIUS_PER_JITTER * jitterM, MAX_JITTER_RADIUS_M);
    this.minRadiusM = Math.max(MIN_CLUSTER_RADIUS_M, jitterRadiusM);
    this.previousKind = shape.kind;
    this.startCluster(lastFix);

    if (shape.kind === 'corners' && !isLongRest) {
      for (const corner of shape.corners.slice(0, -1)) emit(corner);
      return null;
    }
    // The fix between two drifting clusters is the one that drifted furthest.
    if (previousKind !== 'drift' || shape.kind !== 'drift') emit(fixes[0]!);
    const middleFix = fixes[Math.floor(fixes.length / 2)]!;
    const centroidVertex = replacePosition(middleFix, centroid);
    emit(centroidVertex);
    return centroidVertex;
  }
}

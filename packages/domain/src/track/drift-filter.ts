import { computeDistanceM, type LatLon } from '../geo';
import { interpolatePosition } from '../route/interpolation';
import { simplifyPositions } from '../route/simplify';
import { MINUTE_MS, SECOND_MS } from '../time';
import { computeMedian } from './median';
import type { Fix, Stage } from './stage';

const MIN_CLUSTER_RADIUS_M = 20;
const CLUSTER_RADIUS_PER_ACCURACY = 2;

/** A cluster that lasts longer is a rest, and its fixes are no longer kept. */
const MAX_MOVING_CLUSTER_MS = 10 * MINUTE_MS;

/** Small, frequent turns count only at a pace that drift does not reach. */
const PACE_LEVELS = [
  { minSpeedMps: 0.45, maxTurnIntervalSec: 45 },
  { minSpeedMps: 0.18, maxTurnIntervalSec: Infinity },
];

/** Slower progress than this is a rest. */
export const MIN_MOVING_SPEED_MPS = 0.08;

/** Fewer fixes cannot tell jitter from a turn. */
const MIN_JITTER_FIX_COUNT = 5;

const MIN_TOLERANCE_M = 1;
const DRIFT_PER_JITTER = 1.5;

function getDurationSec(fixes: readonly Fix[]): number {
  return (fixes.at(-1)!.t - fixes[0]!.t) / SECOND_MS;
}

function computeLengthM(fixes: readonly Fix[]): number {
  return fixes
    .slice(1)
    .reduce((sumM, fix, index) => sumM + computeDistanceM(fixes[index]!, fix), 0);
}

/** Returns the median distance of a fix from where its two neighbors predict it. */
function computeJitterM(fixes: readonly Fix[]): number {
  const residualsM = fixes.slice(1, -1).map((fix, index) => {
    const before = fixes[index]!;
    const after = fixes[index + 2]!;
    const fraction = (fix.t - before.t) / (after.t - before.t);
    return computeDistanceM(fix, interpolatePosition(before, after, fraction));
  });
  return computeMedian(residualsM);
}

/** Returns the ends of a cluster and the turns that drift cannot explain, or null for a halt. */
function findCorners(fixes: readonly Fix[], radiusM: number): Fix[] | null {
  const durationSec = getDurationSec(fixes);
  const jitterM = fixes.length < MIN_JITTER_FIX_COUNT ? 0 : computeJitterM(fixes);
  for (const { minSpeedMps, maxTurnIntervalSec } of PACE_LEVELS) {
    // Drift is a random walk: it grows with the square root of the fix count between two turns.
    const fixCount = fixes.length * Math.min(1, maxTurnIntervalSec / durationSec);
    const driftM = Math.min(DRIFT_PER_JITTER * jitterM * Math.sqrt(fixCount), radiusM);
    const corners = simplifyPositions(fixes, Math.max(MIN_TOLERANCE_M, driftM));
    if (computeLengthM(corners) / durationSec > minSpeedMps) return corners;
  }
  return null;
}

function getClusterRadiusM(fix: Fix): number {
  return Math.max(MIN_CLUSTER_RADIUS_M, CLUSTER_RADIUS_PER_ACCURACY * fix.accM);
}

/**
 * Reduces fixes to path vertices. Fixes form a cluster until one leaves the radius around their
 * centroid, so a rest of any length is one cluster, while a slow climb keeps leaving clusters.
 * Real turns inside a cluster are kept, so switchbacks keep their length.
 */
export class DriftFilter implements Stage<Fix, Fix> {
  /** Starts with the last emitted vertex and ends with the latest fix. */
  private fixes: Fix[] = [];
  private fixCount = 0;
  private centroid: LatLon = { lat: 0, lon: 0 };

  push(fix: Fix): Fix[] {
    const previous = this.fixes.at(-1);
    if (previous === undefined) {
      this.startCluster(fix);
      return [fix];
    }
    // A step must lie entirely inside or outside a vehicle part.
    const vertices = fix.partStartedAt === previous.partStartedAt ? [] : this.closeCluster();
    const isOutside = computeDistanceM(this.centroid, fix) >= getClusterRadiusM(fix);
    this.addFix(fix);
    return isOutside ? [...vertices, ...this.closeCluster()] : vertices;
  }

  flush(): Fix[] {
    const { fixes } = this;
    const vertices = this.closeCluster();
    this.fixes = [];
    if (vertices.length < 2) return vertices;
    // The last fix of a rest is drift, so a track that ends at rest ends at the centroid.
    const speedMps = computeLengthM([fixes[0]!, ...vertices]) / getDurationSec(fixes);
    return speedMps < MIN_MOVING_SPEED_MPS ? vertices.slice(0, -1) : vertices;
  }

  clone(): DriftFilter {
    return Object.assign(new DriftFilter(), this, { fixes: [...this.fixes] });
  }

  private startCluster(fix: Fix): void {
    this.fixes = [fix];
    this.fixCount = 1;
    this.centroid = fix;
  }

  private addFix(fix: Fix): void {
    const lastAltM = this.fixes.at(-1)!.altM;
    if (this.isLongRest()) this.fixes.pop();
    // Any fix can become a vertex, so one without an altitude takes the last known one.
    this.fixes.push(fix.altM === null ? { ...fix, altM: lastAltM } : fix);
    this.fixCount++;
    this.centroid = interpolatePosition(this.centroid, fix, 1 / this.fixCount);
  }

  private isLongRest(): boolean {
    return this.fixes.length > 2 && this.fixes.at(-2)!.t - this.fixes[0]!.t > MAX_MOVING_CLUSTER_MS;
  }

  private closeCluster(): Fix[] {
    if (this.fixes.length < 2) return [];
    const lastFix = this.fixes.at(-1)!;
    const vertices = [...this.findInnerVertices(getClusterRadiusM(lastFix)), lastFix];
    this.startCluster(lastFix);
    return vertices;
  }

  private findInnerVertices(radiusM: number): Fix[] {
    const { fixes, centroid } = this;
    if (fixes.length < 3) return [];
    const corners = this.isLongRest() ? null : findCorners(fixes, radiusM);
    if (corners !== null) return corners.slice(1, -1);
    return [{ ...fixes[Math.floor(fixes.length / 2)]!, lat: centroid.lat, lon: centroid.lon }];
  }
}

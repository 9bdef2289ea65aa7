import { computeDistanceM } from '../geo';
import type { PathPoint, SpeedClass, SpeedRun } from './types';

const MIN_MEDIUM_SPEED_MPS = 0.5;
const MAX_MEDIUM_SPEED_MPS = 1.2;

/** Each run is one native polyline, so the count is bounded on a track of any length. */
export const MAX_RUN_COUNT = 120;

/** Bounds the positions that are copied, and sent to the map, when a run grows. */
const MAX_GROWING_RUN_LENGTH = 100;

interface MeasuredRun extends SpeedRun {
  lengthM: number;
}

export function getSpeedClass({
  speedMps,
  excluded,
}: Pick<PathPoint, 'speedMps' | 'excluded'>): SpeedClass {
  if (excluded) return 'excluded';
  if (speedMps === null) return 'unknown';
  if (speedMps < MIN_MEDIUM_SPEED_MPS) return 'slow';
  return speedMps <= MAX_MEDIUM_SPEED_MPS ? 'medium' : 'fast';
}

/** Returns the length that merging would draw in another color, or Infinity when not allowed. */
function getMergeCostM(first: MeasuredRun, second: MeasuredRun): number {
  if (first.positions.at(-1) !== second.positions[0]) return Infinity;
  if ((first.speedClass === 'excluded') !== (second.speedClass === 'excluded')) return Infinity;
  return Math.min(first.lengthM, second.lengthM);
}

function mergeRuns(first: MeasuredRun, second: MeasuredRun): MeasuredRun {
  return {
    id: first.id,
    speedClass: first.lengthM >= second.lengthM ? first.speedClass : second.speedClass,
    positions: [...first.positions, ...second.positions.slice(1)],
    lengthM: first.lengthM + second.lengthM,
  };
}

/** Builds runs incrementally. A run that did not change keeps its identity. */
export class SpeedRunBuilder {
  private readonly runs: MeasuredRun[] = [];
  private lastPoint: PathPoint | null = null;
  private pointCount = 0;

  addPoint(point: PathPoint): void {
    const previous = this.lastPoint;
    this.lastPoint = point;
    this.pointCount++;
    if (previous?.segmentIndex !== point.segmentIndex) return;

    const step: MeasuredRun = {
      id: this.pointCount,
      speedClass: getSpeedClass(point),
      positions: [previous, point],
      lengthM: computeDistanceM(previous, point),
    };
    const lastRun = this.runs.at(-1);
    const extendsLastRun =
      lastRun?.speedClass === step.speedClass &&
      lastRun.positions.at(-1) === previous &&
      lastRun.positions.length < MAX_GROWING_RUN_LENGTH;
    if (extendsLastRun) this.runs.splice(-1, 1, mergeRuns(lastRun, step));
    else this.runs.push(step);
    if (!extendsLastRun && this.runs.length > MAX_RUN_COUNT) this.mergeShortestRun();
  }

  getRuns(): SpeedRun[] {
    return [...this.runs];
  }

  private mergeShortestRun(): void {
    const { runs } = this;
    // The last run is still growing, so its length says nothing yet.
    const candidates = runs.slice(-MAX_RUN_COUNT - 1, -1);
    const costsM = candidates.slice(1).map((run, index) => getMergeCostM(candidates[index]!, run));
    const minCostM = costsM.reduce((minM, costM) => Math.min(minM, costM));
    if (minCostM === Infinity) return;
    const index = runs.lastIndexOf(candidates[costsM.indexOf(minCostM)]!);
    runs.splice(index, 2, mergeRuns(runs[index]!, runs[index + 1]!));
  }
}

export function buildSpeedRuns(path: readonly PathPoint[]): SpeedRun[] {
  const builder = new SpeedRunBuilder();
  for (const point of path) builder.addPoint(point);
  return builder.getRuns();
}

import { computeDistanceM, type LatLon } from '../geo';
import { interpolatePosition } from '../route/interpolation';
import { MINUTE_MS } from '../time';

export const LONG_STOP_MIN = 15;
const MAX_STOP_MOVEMENT_M = 20;

/** Twice MAX_STOP_MOVEMENT_M, so that drift does not turn one stop into two. */
const DEPARTURE_DISTANCE_M = 40;

interface MeanPosition {
  position: LatLon;
  fixCount: number;
  startedAt: number;
  endedAt: number;
}

/** Detects LONG_STOP_MIN minutes with under MAX_STOP_MOVEMENT_M between one-minute means. */
export class StopDetector {
  private means: MeanPosition[] = [];
  private currentMean: MeanPosition | null = null;
  private stopPosition: LatLon | null = null;

  /** Returns true from the moment a stop reaches LONG_STOP_MIN until the hiker leaves it. */
  addPosition(position: LatLon, t: number): boolean {
    if (this.stopPosition === null) {
      this.addToMean(position, t);
    } else if (computeDistanceM(this.stopPosition, position) > DEPARTURE_DISTANCE_M) {
      this.stopPosition = null;
    }
    return this.stopPosition !== null;
  }

  private addToMean(position: LatLon, t: number): void {
    this.currentMean ??= { position, fixCount: 0, startedAt: t, endedAt: t };
    const mean = this.currentMean;
    mean.fixCount++;
    mean.position = interpolatePosition(mean.position, position, 1 / mean.fixCount);
    mean.endedAt = t;
    if (t - mean.startedAt >= MINUTE_MS) this.closeMean(mean);
  }

  private closeMean(mean: MeanPosition): void {
    const lastDistantIndex = this.means.findLastIndex(
      ({ position }) => computeDistanceM(position, mean.position) >= MAX_STOP_MOVEMENT_M,
    );
    this.means = [...this.means.slice(lastDistantIndex + 1), mean];
    this.currentMean = null;
    if (mean.endedAt - this.means[0]!.endedAt >= LONG_STOP_MIN * MINUTE_MS) {
      this.stopPosition = mean.position;
      this.means = [];
    }
  }
}

import { SECOND_MS, type Clock } from '@hiking/domain/time';
import type { TrackPoint } from '@hiking/domain/track';
import { coalesceRuns } from '../../../sync/coalesce-runs';

const MAX_BATCH_SIZE = 200;
const RETRY_INTERVAL_MS = 5 * SECOND_MS;

interface PointWriterOptions {
  clock: Clock;
  /** Must store all of `points` or none. */
  storePoints: (points: readonly TrackPoint[]) => Promise<void>;
  /** Receives each point once, after the attempt to store it. */
  onAttempted: (points: readonly TrackPoint[], isStorageFailing: boolean) => void;
}

/** Stores points in order. While writes fail, as on a full disk, it keeps them and retries. */
export class PointWriter {
  private readonly newPoints: TrackPoint[] = [];
  private readonly unstoredPoints: TrackPoint[] = [];
  private failure: { error: unknown; retryAt: number } | null = null;
  private readonly writeInOrder = coalesceRuns(() => this.writeNewPoints());

  constructor(private readonly options: PointWriterOptions) {}

  /** Never rejects because of a failed write. */
  addPoint(point: TrackPoint): Promise<void> {
    this.newPoints.push(point);
    return this.writeInOrder();
  }

  /** Resolves once every point is stored, and otherwise rejects with the error of the write. */
  async flush(): Promise<void> {
    if (this.failure !== null) this.failure.retryAt = -Infinity;
    await this.writeInOrder();
    if (this.failure !== null) throw this.failure.error;
  }

  private async writeNewPoints(): Promise<void> {
    const points = this.newPoints.splice(0);
    for (const point of points) this.unstoredPoints.push(point);
    if (this.failure === null || this.options.clock.getTimeMs() >= this.failure.retryAt) {
      await this.writeUnstoredPoints();
    }
    this.options.onAttempted(points, this.failure !== null);
  }

  private async writeUnstoredPoints(): Promise<void> {
    try {
      while (this.unstoredPoints.length > 0) {
        await this.options.storePoints(this.unstoredPoints.slice(0, MAX_BATCH_SIZE));
        this.unstoredPoints.splice(0, MAX_BATCH_SIZE);
      }
      this.failure = null;
    } catch (error) {
      this.failure = { error, retryAt: this.options.clock.getTimeMs() + RETRY_INTERVAL_MS };
    }
  }
}

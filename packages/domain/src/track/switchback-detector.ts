import { SECOND_MS } from '../time';
import { computePositionResidual, type Fix } from './fix';

/** Just under the battery saver's interval, so that each of its fixes is a sample. */
const MIN_SAMPLE_INTERVAL_MS = 9 * SECOND_MS;

/** The running means cover about this many lags. */
const WINDOW_LAG_COUNT = 12;

/** A sample is weighted by the lags that its interval spans, up to this limit. */
const MAX_SAMPLE_LAG_COUNT = 2 / 3;

/** Under noise alone, the squared anisotropy times the observed lag count rarely exceeds this. */
const MIN_SIGNIFICANCE = 4.4;

/**
 * Separates switchbacks from noise. Noise displaces fixes equally in every direction, whereas
 * switchbacks displace them along one axis, so the other axis measures the noise alone.
 */
export class SwitchbackDetector {
  /** The latest two lags, which meet at `middleIndex`. */
  private samples: Fix[] = [];
  private middleIndex = 0;
  private lastSampleTime = -Infinity;
  private observedLagCount = 0;
  /** The covariance matrix of the residuals, in square meters. */
  private eastVariance = 0;
  private northVariance = 0;
  private covariance = 0;

  /**
   * A residual compares a sample with those `lagMs` before and after it, which detects legs that
   * last from about half to three times `lagMs`.
   */
  constructor(private readonly lagMs: number) {}

  addFix(fix: Fix): void {
    const intervalMs = fix.t - this.lastSampleTime;
    if (intervalMs >= MIN_SAMPLE_INTERVAL_MS) this.addSample(fix, intervalMs);
  }

  /** Returns the standard deviation of the noise, or null outside switchbacks. */
  measureNoiseM(): number | null {
    // The eigenvalues of the covariance matrix are meanVariance ± spread.
    const meanVariance = (this.eastVariance + this.northVariance) / 2;
    const spread = Math.hypot((this.eastVariance - this.northVariance) / 2, this.covariance);
    if (spread ** 2 * this.observedLagCount <= meanVariance ** 2 * MIN_SIGNIFICANCE) return null;
    return Math.sqrt(Math.max(0, meanVariance - spread));
  }

  clone(): SwitchbackDetector {
    return Object.assign(new SwitchbackDetector(this.lagMs), this, { samples: [...this.samples] });
  }

  private addSample(after: Fix, intervalMs: number): void {
    const { samples, lagMs } = this;
    this.lastSampleTime = after.t;
    samples.push(after);
    const latestMiddleTime = after.t - lagMs;
    while ((samples[this.middleIndex + 1]?.t ?? Infinity) <= latestMiddleTime) this.middleIndex++;
    const middle = samples[this.middleIndex]!;
    const latestStartTime = middle.t - lagMs;
    if (samples[0]!.t > latestStartTime) return;
    while (samples[1]!.t <= latestStartTime) {
      samples.shift();
      this.middleIndex--;
    }

    const { eastM, northM } = computePositionResidual(samples[0]!, middle, after);
    const lagCount = Math.min(intervalMs / lagMs, MAX_SAMPLE_LAG_COUNT);
    this.observedLagCount = Math.min(this.observedLagCount + lagCount, WINDOW_LAG_COUNT);
    const weight = lagCount / this.observedLagCount;
    this.eastVariance += weight * (eastM * eastM - this.eastVariance);
    this.northVariance += weight * (northM * northM - this.northVariance);
    this.covariance += weight * (eastM * northM - this.covariance);
  }
}

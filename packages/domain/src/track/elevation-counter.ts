import {
  addElevation,
  MIN_ELEVATION_CHANGE_M,
  NO_ELEVATION_CHANGE,
  skipToElevation,
} from '../route/elevation-change';
import { AltitudeNoise, type AltitudeSample } from './altitude-noise';
import type { Step } from './step-measurement';

/** A vertex is counted this many vertices late, when the noise around it is known. */
const LOOKAHEAD_VERTEX_COUNT = 30;

const MIN_NOISELESS_CHANGE_M = 3;

// A rise or a fall counts from these multiples of the mean residual. Noise rarely reaches the
// higher one, and the lower one applies on rolling ground, where a further reversal is likely.
const STEADY_CHANGE_PER_RESIDUAL = 14;
const ROLLING_CHANGE_PER_RESIDUAL = 7;

/** The crests of small hills raise the residual too, and must not hide the first of them. */
const MAX_STEADY_CHANGE_M = 22;

/** The ground is rolling for this distance after a change between rising and falling. */
const ROLLING_DISTANCE_M = 500;

/** Noise selects the extreme vertex too, and adds this many mean residuals to its height. */
const EXTREME_BIAS_PER_RESIDUAL = 0.5;

/** Sums the rises and falls of a path that altitude noise cannot explain. */
export class ElevationCounter {
  noise = new AltitudeNoise();
  private change = NO_ELEVATION_CHANGE;
  private pendingSamples: AltitudeSample[] = [];
  private reversalDistanceM = -Infinity;
  /** What smoothing removed from the extreme of the current rise or fall. */
  private extremeClipM = 0;
  /** The sum of `extremeClipM` over the crests and dips. Each is both climbed and descended. */
  private totalClipM = 0;

  get gainM(): number {
    return this.change.gainM + this.totalClipM;
  }

  get lossM(): number {
    return this.change.lossM + this.totalClipM;
  }

  /** `distanceM` is the counted distance from the start of the track. */
  addStep({ vertex, smoothedAltM }: Step, distanceM: number): void {
    if (smoothedAltM === null) return;
    const sample = { distanceM, altM: vertex.altM ?? smoothedAltM, smoothedAltM };
    this.noise.addVertex(sample);
    this.pendingSamples.push(sample);
    if (this.pendingSamples.length > LOOKAHEAD_VERTEX_COUNT) {
      this.countSample(this.pendingSamples.shift()!);
    }
  }

  /** Counts the pending vertices, then continues from `altM` without counting the difference. */
  skipToAltitude(altM: number | null): void {
    for (const sample of this.pendingSamples.splice(0)) this.countSample(sample);
    this.change = skipToElevation(this.change, altM);
  }

  clone(): ElevationCounter {
    return Object.assign(new ElevationCounter(), this, {
      noise: this.noise.clone(),
      pendingSamples: [...this.pendingSamples],
    });
  }

  private getMinNoisyChangeM(distanceM: number): number {
    const { meanResidualM } = this.noise;
    const isRolling = distanceM - this.reversalDistanceM <= ROLLING_DISTANCE_M;
    return Math.max(
      MIN_ELEVATION_CHANGE_M,
      ROLLING_CHANGE_PER_RESIDUAL * meanResidualM,
      isRolling ? 0 : Math.min(STEADY_CHANGE_PER_RESIDUAL * meanResidualM, MAX_STEADY_CHANGE_M),
    );
  }

  private countSample({ distanceM, altM, smoothedAltM }: AltitudeSample): void {
    const minNoisyChangeM = this.getMinNoisyChangeM(distanceM);
    const noiseLevel = this.noise.getLevel();
    const countedAltM = altM + noiseLevel * (smoothedAltM - altM);
    const previousDirection = this.change.direction;
    this.change = addElevation(
      this.change,
      countedAltM,
      MIN_NOISELESS_CHANGE_M + noiseLevel * (minNoisyChangeM - MIN_NOISELESS_CHANGE_M),
    );

    const { direction, lowestM, highestM } = this.change;
    if (direction !== previousDirection) {
      this.reversalDistanceM = distanceM;
      if (previousDirection !== 0) this.totalClipM += this.extremeClipM;
    }
    const isNewExtreme = lowestM === highestM;
    if (isNewExtreme) {
      const biasM = EXTREME_BIAS_PER_RESIDUAL * this.noise.meanResidualM;
      this.extremeClipM = Math.max(0, direction * (altM - countedAltM) - biasM);
    }
  }
}

import { addElevation, NO_ELEVATION_CHANGE, skipToElevation } from '../route/elevation-change';
import { SECOND_MS } from '../time';
import type { Fix } from './stage';
import type { Step } from './step-measurement';
import type { TrackStats } from './types';

/** The weight of a vertex in the running mean of altitude residuals. */
const RESIDUAL_WEIGHT = 0.05;

/** The height that smoothed noise reaches, as a multiple of the mean residual. */
const NOISE_PER_RESIDUAL = 7;

/** The running sums behind TrackStats. */
export class TrackTotals {
  distanceM = 0;
  private excludedDistanceM = 0;
  private durationMs = 0;
  private movingSec = 0;
  private elevationChange = NO_ELEVATION_CHANGE;
  private meanResidualM = 0;
  private maxAltM: number | null = null;
  private lastFixTime: number | null = null;

  addFix({ t, altM }: Fix, isExcluded: boolean): void {
    this.durationMs += t - (this.lastFixTime ?? t);
    this.lastFixTime = t;
    if (!isExcluded && altM !== null) this.maxAltM = Math.max(this.maxAltM ?? altM, altM);
  }

  addStep(step: Step, isExcluded: boolean): void {
    if (isExcluded) {
      this.excludedDistanceM += step.distanceM;
      this.elevationChange = skipToElevation(this.elevationChange, step.smoothedAltM);
    } else {
      this.distanceM += step.distanceM;
      this.movingSec += step.movingSec;
      this.addAltitude(step);
    }
  }

  endSegment(): void {
    this.lastFixTime = null;
    this.elevationChange = skipToElevation(this.elevationChange, null);
  }

  getStats(): TrackStats {
    return {
      distanceM: this.distanceM,
      excludedDistanceM: this.excludedDistanceM,
      durationSec: Math.round(this.durationMs / SECOND_MS),
      movingSec: Math.round(this.movingSec),
      elevGainM: this.elevationChange.gainM,
      elevLossM: this.elevationChange.lossM,
      maxAltM: this.maxAltM,
    };
  }

  clone(): TrackTotals {
    return Object.assign(new TrackTotals(), this);
  }

  private addAltitude({ vertex, smoothedAltM }: Step): void {
    if (smoothedAltM === null) return;
    const residualM = Math.abs(smoothedAltM - (vertex.altM ?? smoothedAltM));
    this.meanResidualM += RESIDUAL_WEIGHT * (residualM - this.meanResidualM);
    const noiseM = NOISE_PER_RESIDUAL * this.meanResidualM;
    this.elevationChange = addElevation(this.elevationChange, smoothedAltM, noiseM);
  }
}

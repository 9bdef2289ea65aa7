import { SECOND_MS } from '../time';
import { ElevationCounter } from './elevation-counter';
import type { Fix } from './fix';
import type { Step } from './step-measurement';
import type { TrackStats } from './types';

/** The running sums behind TrackStats. */
export class TrackTotals {
  distanceM = 0;
  private excludedDistanceM = 0;
  private durationMs = 0;
  private movingSec = 0;
  private elevationCounter = new ElevationCounter();
  private maxAltM: number | null = null;
  private lastFixTime: number | null = null;

  addFix({ t, altM, hasAltitudeNoise }: Fix, isExcluded: boolean): void {
    this.durationMs += t - (this.lastFixTime ?? t);
    this.lastFixTime = t;
    if (isExcluded || altM === null) return;
    if (this.maxAltM === null || altM > this.maxAltM) this.maxAltM = altM;
    this.elevationCounter.noise.addFix(hasAltitudeNoise);
  }

  addStep(step: Step, isExcluded: boolean): void {
    if (isExcluded) {
      this.excludedDistanceM += step.distanceM;
      this.elevationCounter.skipToAltitude(step.vertex.altM);
    } else {
      this.distanceM += step.distanceM;
      this.movingSec += step.movingSec;
      this.elevationCounter.addStep(step, this.distanceM);
    }
  }

  endSegment(): void {
    this.lastFixTime = null;
    this.elevationCounter.skipToAltitude(null);
  }

  getStats(): TrackStats {
    return {
      distanceM: this.distanceM,
      excludedDistanceM: this.excludedDistanceM,
      durationSec: Math.round(this.durationMs / SECOND_MS),
      movingSec: Math.round(this.movingSec),
      elevGainM: this.elevationCounter.gainM,
      elevLossM: this.elevationCounter.lossM,
      maxAltM: this.maxAltM,
    };
  }

  clone(): TrackTotals {
    return Object.assign(new TrackTotals(), this, {
      elevationCounter: this.elevationCounter.clone(),
    });
  }
}

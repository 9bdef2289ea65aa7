import { addElevation, NO_ELEVATION_CHANGE, skipToElevation } from '../route/elevation-change';
import { SECOND_MS } from '../time';
import type { Fix } from './stage';
import type { Step } from './step-measurement';
import type { TrackStats } from './types';

/** The running sums behind TrackStats. */
export class TrackTotals {
  distanceM = 0;
  private excludedDistanceM = 0;
  private durationMs = 0;
  private movingSec = 0;
  private elevationChange = NO_ELEVATION_CHANGE;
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
      this.elevationChange = addElevation(this.elevationChange, step.smoothedAltM);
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
}

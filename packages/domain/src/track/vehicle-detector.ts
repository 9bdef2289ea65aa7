import { computeDistanceM } from '../geo';
import { SECOND_MS } from '../time';
import type { Fix, Stage } from './stage';

const VEHICLE_SPEED_MPS = 3;
const VEHICLE_WINDOW_MS = 60 * SECOND_MS;

/** A part starts and ends where the speed crosses this value, so it includes the acceleration. */
const MAX_WALKING_SPEED_MPS = 2.2;

/** Long enough that position noise does not read as speed. */
const SPEED_WINDOW_MS = 10 * SECOND_MS;

/** The longest halt, such as a bus stop, that does not end a part. */
const MAX_HALT_MS = 120 * SECOND_MS;

interface SpeedSample {
  fix: Fix;
  stepStartedAt: number;
  speedMps: number;
  /** The integral of `speedMps` since the start of the segment. */
  odometerM: number;
  /** The single step marks the exact edges of a part, but noise also sets it. */
  isFastStep: boolean;
}

function computeSpeedMps(from: Fix, to: Fix): number {
  return (computeDistanceM(from, to) * SECOND_MS) / (to.t - from.t);
}

/** Removes leading samples until only the first is at least `durationMs` older than `t`. */
function trimWindow(samples: SpeedSample[], t: number, durationMs: number): void {
  while (samples.length > 1 && t - samples[1]!.fix.t >= durationMs) samples.shift();
}

function isAboveWalkingSpeed({ isFastStep, speedMps }: SpeedSample): boolean {
  return isFastStep && speedMps > MAX_WALKING_SPEED_MPS;
}

/** Returns the index of the first sample that a part can still include, else the sample count. */
function findPossiblePartStart(samples: readonly SpeedSample[], t: number): number {
  const fastIndex = samples.findIndex(
    (sample) => isAboveWalkingSpeed(sample) && t - sample.fix.t <= MAX_HALT_MS,
  );
  // The windowed speed lags, so the fast steps that lead up to it are included.
  const earliestTime = (samples[fastIndex]?.fix.t ?? t) - SPEED_WINDOW_MS;
  let index = fastIndex === -1 ? samples.length : fastIndex;
  while (samples[index - 1]?.isFastStep && samples[index - 1]!.fix.t > earliestTime) index--;
  return index;
}

function toClassifiedFix({ fix, speedMps }: SpeedSample, partStartedAt: number | null): Fix {
  return { ...fix, speedMps, partStartedAt };
}

/**
 * Sets `speedMps` and `partStartedAt`. A part is found once the mean speed over VEHICLE_WINDOW_MS
 * exceeds VEHICLE_SPEED_MPS and the speed has been above walking speed for that long.
 */
export class VehicleDetector implements Stage<Fix, Fix> {
  private speedWindow: SpeedSample[] = [];
  private vehicleWindow: SpeedSample[] = [];
  /** The possible start of a part, or a possible halt inside the current one. */
  private undecided: SpeedSample[] = [];
  private part: { startedAt: number; endedAt: number } | null = null;

  push(fix: Fix): Fix[] {
    const sample = this.measureSample(fix);
    this.speedWindow.push(sample);
    this.vehicleWindow.push(sample);
    this.undecided.push(sample);

    if (!this.isAtVehicleSpeed(sample)) return this.releaseOnFootFixes(fix.t);
    const startedAt = this.part?.startedAt ?? this.undecided[0]!.stepStartedAt;
    this.part = { startedAt, endedAt: fix.t };
    return this.undecided.splice(0).map((heldSample) => toClassifiedFix(heldSample, startedAt));
  }

  flush(): Fix[] {
    this.speedWindow = [];
    this.vehicleWindow = [];
    this.part = null;
    return this.undecided.splice(0).map((sample) => toClassifiedFix(sample, null));
  }

  clone(): VehicleDetector {
    return Object.assign(new VehicleDetector(), this, {
      speedWindow: [...this.speedWindow],
      vehicleWindow: [...this.vehicleWindow],
      undecided: [...this.undecided],
    });
  }

  private measureSample(fix: Fix): SpeedSample {
    const previous = this.speedWindow.at(-1);
    if (previous === undefined) {
      return { fix, stepStartedAt: fix.t, speedMps: 0, odometerM: 0, isFastStep: false };
    }
    trimWindow(this.speedWindow, fix.t, SPEED_WINDOW_MS);
    trimWindow(this.vehicleWindow, fix.t, VEHICLE_WINDOW_MS);
    const speedMps = computeSpeedMps(this.speedWindow[0]!.fix, fix);
    return {
      fix,
      stepStartedAt: previous.fix.t,
      speedMps,
      odometerM: previous.odometerM + (speedMps * (fix.t - previous.fix.t)) / SECOND_MS,
      isFastStep: computeSpeedMps(previous.fix, fix) > MAX_WALKING_SPEED_MPS,
    };
  }

  private isAtVehicleSpeed(sample: SpeedSample): boolean {
    if (!isAboveWalkingSpeed(sample)) return false;
    const { t } = sample.fix;
    const windowStart = this.vehicleWindow[0]!;
    const meanSpeedMps =
      ((sample.odometerM - windowStart.odometerM) * SECOND_MS) / (t - windowStart.fix.t);
    if (this.part !== null) return Math.max(meanSpeedMps, sample.speedMps) > VEHICLE_SPEED_MPS;
    const durationMs = t - this.undecided[0]!.stepStartedAt;
    return meanSpeedMps > VEHICLE_SPEED_MPS && durationMs >= VEHICLE_WINDOW_MS;
  }

  private releaseOnFootFixes(t: number): Fix[] {
    if (this.part !== null && t - this.part.endedAt <= MAX_HALT_MS) return [];
    this.part = null;
    const releasedCount = findPossiblePartStart(this.undecided, t);
    return this.undecided.splice(0, releasedCount).map((sample) => toClassifiedFix(sample, null));
  }
}

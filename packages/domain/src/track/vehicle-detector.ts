import { computePlanarDistanceM } from '../geo/planar';
import { SECOND_MS } from '../time';
import type { Fix } from './fix';
import type { Emit, Stage } from './stage';

const VEHICLE_SPEED_MPS = 3;
const VEHICLE_WINDOW_MS = 60 * SECOND_MS;

/** A part starts and ends where the speed crosses this value, so it includes the acceleration. */
const MAX_WALKING_SPEED_MPS = 2.2;

/** Long enough that position noise does not read as speed. */
const SPEED_WINDOW_MS = 10 * SECOND_MS;

// Noise causes brief excursions above walking speed, so one counts only if it is this long or fast.
const MIN_BURST_MS = 15 * SECOND_MS;
const MIN_BURST_SPEED_MPS = 4;

/** The longest halt, such as a bus stop, that does not end a part. */
const MAX_HALT_MS = 120 * SECOND_MS;

/** Samples that have left both windows are removed in batches, once the first is this old. */
const MAX_SAMPLE_AGE_MS = 2 * VEHICLE_WINDOW_MS;

export interface ClassifiedFix {
  fix: Fix;
  /** The speed over SPEED_WINDOW_MS. */
  speedMps: number;
}

interface SpeedSample extends ClassifiedFix {
  stepStartedAt: number;
  /** The integral of `speedMps` since the start of the segment. */
  odometerM: number;
  /** The single step marks the exact edges of a part, but noise also sets it. */
  isFastStep: boolean;
  /** How long the speed has been above walking speed without interruption. */
  fastDurationMs: number;
}

/** Advances `index` to the last sample that is not later than `t`. */
function findWindowStart(samples: readonly SpeedSample[], index: number, t: number): number {
  while (index + 1 < samples.length && samples[index + 1]!.fix.t <= t) index++;
  return index;
}

function isAboveWalkingSpeed({ fastDurationMs, speedMps }: SpeedSample): boolean {
  return fastDurationMs >= MIN_BURST_MS || (fastDurationMs > 0 && speedMps > MIN_BURST_SPEED_MPS);
}

/** Returns the index of the first sample that a part can still include, else the sample count. */
function findPossiblePartStart(samples: readonly SpeedSample[], t: number): number {
  const fastIndex = samples.findIndex(
    (sample) => isAboveWalkingSpeed(sample) && t - sample.fix.t <= MAX_HALT_MS,
  );
  // The windowed speed lags, so the fast steps that lead up to it are included.
  const earliestTime = (samples[fastIndex]?.fix.t ?? t) - SPEED_WINDOW_MS - MIN_BURST_MS;
  let index = fastIndex === -1 ? samples.length : fastIndex;
  while (samples[index - 1]?.isFastStep && samples[index - 1]!.fix.t > earliestTime) index--;
  return index;
}

/**
 * Sets `speedMps` and `partStartedAt`. A part is found once the mean speed over VEHICLE_WINDOW_MS
 * exceeds VEHICLE_SPEED_MPS and the speed has been above walking speed for that long.
 */
export class VehicleDetector implements Stage<Fix, ClassifiedFix> {
  private samples: SpeedSample[] = [];
  /** The index in `samples` at which the speed window starts. */
  private speedWindowIndex = 0;
  /** The possible start of a part, or a possible halt inside the current one. */
  private undecided: SpeedSample[] = [];
  private part: { startedAt: number; endedAt: number } | null = null;

  push(fix: Fix, emit: Emit<ClassifiedFix>): void {
    const sample = this.measureSample(fix);
    this.samples.push(sample);
    const isWalking = !sample.isFastStep && this.part === null && this.undecided.length === 0;
    if (isWalking) return emit(sample);

    this.undecided.push(sample);
    if (this.isAtVehicleSpeed(sample)) {
      const startedAt = this.part?.startedAt ?? this.undecided[0]!.stepStartedAt;
      this.part = { startedAt, endedAt: fix.t };
      this.releaseFixes(this.undecided.length, emit);
    } else if (this.part === null || fix.t - this.part.endedAt > MAX_HALT_MS) {
      this.part = null;
      this.releaseFixes(findPossiblePartStart(this.undecided, fix.t), emit);
    }
  }

  flush(emit: Emit<ClassifiedFix>): void {
    this.samples = [];
    this.speedWindowIndex = 0;
    this.part = null;
    this.releaseFixes(this.undecided.length, emit);
  }

  clone(): VehicleDetector {
    return Object.assign(new VehicleDetector(), this, {
      samples: [...this.samples],
      undecided: [...this.undecided],
    });
  }

  private removeExpiredSamples(t: number): void {
    const expiredCount = findWindowStart(this.samples, 0, t - VEHICLE_WINDOW_MS);
    this.samples.splice(0, expiredCount);
    this.speedWindowIndex -= expiredCount;
  }

  private measureSample(fix: Fix): SpeedSample {
    const { samples } = this;
    const { t } = fix;
    const previous = samples[samples.length - 1];
    if (previous === undefined) {
      return {
        fix,
        stepStartedAt: t,
        speedMps: 0,
        odometerM: 0,
        isFastStep: false,
        fastDurationMs: 0,
      };
    }
    this.speedWindowIndex = findWindowStart(samples, this.speedWindowIndex, t - SPEED_WINDOW_MS);
    if (t - samples[0]!.fix.t > MAX_SAMPLE_AGE_MS) this.removeExpiredSamples(t);

    const windowStart = samples[this.speedWindowIndex]!.fix;
    const speedMps = (computePlanarDistanceM(windowStart, fix) * SECOND_MS) / (t - windowStart.t);
    const stepMs = t - previous.fix.t;
    const stepSec = stepMs / SECOND_MS;
    const isFastStep = computePlanarDistanceM(previous.fix, fix) > MAX_WALKING_SPEED_MPS * stepSec;
    const isFast = isFastStep && speedMps > MAX_WALKING_SPEED_MPS;
    return {
      fix,
      stepStartedAt: previous.fix.t,
      speedMps,
      odometerM: previous.odometerM + speedMps * stepSec,
      isFastStep,
      fastDurationMs: isFast ? previous.fastDurationMs + stepMs : 0,
    };
  }

  private isAtVehicleSpeed(sample: SpeedSample): boolean {
    if (!isAboveWalkingSpeed(sample)) return false;
    if (this.part !== null && sample.speedMps > VEHICLE_SPEED_MPS) return true;

    const { t } = sample.fix;
    const windowStart = this.samples[findWindowStart(this.samples, 0, t - VEHICLE_WINDOW_MS)]!;
    const meanSpeedMps =
      ((sample.odometerM - windowStart.odometerM) * SECOND_MS) / (t - windowStart.fix.t);
    if (this.part !== null) return meanSpeedMps > VEHICLE_SPEED_MPS;
    const durationMs = t - this.undecided[0]!.stepStartedAt;
    return meanSpeedMps > VEHICLE_SPEED_MPS && durationMs >= VEHICLE_WINDOW_MS;
  }

  /** Emits the first `count` undecided fixes, inside the current part if there is one. */
  private releaseFixes(count: number, emit: Emit<ClassifiedFix>): void {
    const partStartedAt = this.part?.startedAt ?? null;
    for (const { fix, speedMps } of this.undecided.splice(0, count)) {
      emit({ fix: partStartedAt === null ? fix : { ...fix, partStartedAt }, speedMps });
    }
  }
}

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { computePlanarDistanceM } from './planar-distance';
import { MAX_POSSIBLE_SPEED_MPS } from './point-validation';
import type { Emit, Fix, Stage } from './stage';

const POSITION_ERROR_M = 30;
const MAX_ORDINARY_SPEED_MPS = 4;
const MAX_ORDINARY_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_JUMP_FIX_COUNT = 10;

// A first fix is cached when it is this much older than a second fix that has a close successor.
const MIN_CACHED_FIX_AGE_MS = HOUR_MS;
const MAX_LIVE_INTERVAL_MS = MINUTE_MS;

/** Bounds the number of fixes in the time windows of later stages. */
export const MIN_FIX_INTERVAL_MS = 200;

function isReachable(from: Fix, to: Fix, speedMps: number): boolean {
  return (
    computePlanarDistanceM(from, to) <= POSITION_ERROR_M + (speedMps * (to.t - from.t)) / SECOND_MS
  );
}

export function isPossibleStep(from: Fix, to: Fix): boolean {
  return isReachable(from, to, MAX_POSSIBLE_SPEED_MPS);
}

function isPossibleLastStep(from: Fix, to: Fix): boolean {
  return to.t - from.t < DAY_MS && isPossibleStep(from, to);
}

function isOrdinaryStep(from: Fix, to: Fix): boolean {
  return to.t - from.t <= MAX_ORDINARY_INTERVAL_MS && isReachable(from, to, MAX_ORDINARY_SPEED_MPS);
}

/**
 * Drops fixes that jump away in position or time and come back. The fixes after a jump are held
 * until the track either returns or continues there for more than MAX_JUMP_FIX_COUNT fixes.
 */
export class JumpFilter implements Stage<Fix, Fix> {
  private lastAccepted: Fix | null = null;
  private suspects: Fix[] = [];

  /** Must be true for each pushed fix. */
  isTimeAdvancing(t: number): boolean {
    const sinceAcceptedMs = t - (this.lastAccepted?.t ?? -Infinity);
    if (sinceAcceptedMs < MIN_FIX_INTERVAL_MS) return false;
    return (
      this.suspects.length === 0 || Math.abs(t - this.suspects.at(-1)!.t) >= MIN_FIX_INTERVAL_MS
    );
  }

  push(fix: Fix, emit: Emit<Fix>): void {
    if (this.suspects.length > 0) {
      if (this.contradictsSuspects(fix)) this.suspects = [];
      else if (this.revealsCachedFirstFix(fix)) this.suspects.shift();
    } else if (this.lastAccepted !== null && isOrdinaryStep(this.lastAccepted, fix)) {
      this.lastAccepted = fix;
      return emit(fix);
    }
    this.suspects.push(fix);
    while (this.suspects.length > 0 && this.isFirstSuspectConfirmed()) {
      this.lastAccepted = this.suspects.shift()!;
      emit(this.lastAccepted);
    }
  }

  flush(emit: Emit<Fix>): void {
    const { lastAccepted, suspects } = this;
    this.lastAccepted = null;
    this.suspects = [];
    // No later fix can decide, so only a jump that cannot be real is dropped.
    if (lastAccepted && suspects[0] && !isPossibleLastStep(lastAccepted, suspects[0])) return;
    for (const fix of suspects) emit(fix);
  }

  clone(): JumpFilter {
    return Object.assign(new JumpFilter(), this, { suspects: [...this.suspects] });
  }

  private contradictsSuspects(fix: Fix): boolean {
    const lastSuspect = this.suspects.at(-1)!;
    if (fix.t < lastSuspect.t) return true;
    if (this.lastAccepted === null) return !isPossibleStep(lastSuspect, fix);
    return (
      !isReachable(lastSuspect, fix, MAX_ORDINARY_SPEED_MPS) &&
      computePlanarDistanceM(this.lastAccepted, fix) < computePlanarDistanceM(lastSuspect, fix) / 2
    );
  }

  private revealsCachedFirstFix(fix: Fix): boolean {
    return this.startsWithGap() && fix.t - this.suspects[1]!.t <= MAX_LIVE_INTERVAL_MS;
  }

  private startsWithGap(): boolean {
    if (this.lastAccepted !== null || this.suspects.length !== 2) return false;
    return this.suspects[1]!.t - this.suspects[0]!.t > MIN_CACHED_FIX_AGE_MS;
  }

  private isFirstSuspectConfirmed(): boolean {
    // The first fix of a segment has no predecessor, so its successor confirms it.
    if (this.lastAccepted === null) return this.suspects.length > 1 && !this.startsWithGap();
    return (
      this.suspects.length > MAX_JUMP_FIX_COUNT ||
      isOrdinaryStep(this.lastAccepted, this.suspects[0]!)
    );
  }
}

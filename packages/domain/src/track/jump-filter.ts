import { computeDistanceM, METERS_PER_DEGREE, type LatLon } from '../geo/coordinates';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { MAX_POSSIBLE_SPEED_MPS } from './point-validation';
import type { Emit, Stage } from './stage';

const POSITION_ERROR_M = 30;
const POSITION_ERROR_SQUARE_DEG = (POSITION_ERROR_M / METERS_PER_DEGREE) ** 2;
const MAX_PLAUSIBLE_SPEED_MPS = 4;
const MAX_PLAUSIBLE_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_JUMP_FIX_COUNT = 10;

// A first fix is cached when it is this much older than a second fix that has a close successor.
const MIN_CACHED_FIX_AGE_MS = HOUR_MS;
const MAX_LIVE_INTERVAL_MS = MINUTE_MS;

/** Bounds the number of fixes in the time windows of later stages. */
export const MIN_FIX_INTERVAL_MS = 200;

interface TimedPosition extends LatLon {
  t: number;
}

function isReachable(from: TimedPosition, to: TimedPosition, speedMps: number): boolean {
  // The distance in degrees is an upper bound that decides most steps without trigonometry.
  const latDeltaDeg = to.lat - from.lat;
  const lonDeltaDeg = to.lon - from.lon;
  if (latDeltaDeg * latDeltaDeg + lonDeltaDeg * lonDeltaDeg <= POSITION_ERROR_SQUARE_DEG)
    return true;
  return computeDistanceM(from, to) <= POSITION_ERROR_M + (speedMps * (to.t - from.t)) / SECOND_MS;
}

export function isPossibleStep(from: TimedPosition, to: TimedPosition): boolean {
  return isReachable(from, to, MAX_POSSIBLE_SPEED_MPS);
}

function isPossibleLastStep(from: TimedPosition, to: TimedPosition): boolean {
  return to.t - from.t < DAY_MS && isPossibleStep(from, to);
}

function isPlausibleStep(from: TimedPosition, to: TimedPosition): boolean {
  return (
    to.t - from.t <= MAX_PLAUSIBLE_INTERVAL_MS && isReachable(from, to, MAX_PLAUSIBLE_SPEED_MPS)
  );
}

/**
 * Drops fixes that jump away in position or time and come back. The fixes after a jump are held
 * until the track either returns or continues there for more than MAX_JUMP_FIX_COUNT fixes.
 */
export class JumpFilter<Fix extends TimedPosition> implements Stage<Fix, Fix> {
  private lastAccepted: Fix | null = null;
  private pendingFixes: Fix[] = [];

  /** Must be true for each pushed fix. */
  isTimeAdvancing(t: number): boolean {
    const sinceAcceptedMs = t - (this.lastAccepted?.t ?? -Infinity);
    if (sinceAcceptedMs < MIN_FIX_INTERVAL_MS) return false;
    return (
      this.pendingFixes.length === 0 ||
      Math.abs(t - this.pendingFixes.at(-1)!.t) >= MIN_FIX_INTERVAL_MS
    );
  }

  push(fix: Fix, emit: Emit<Fix>): void {
    if (this.pendingFixes.length > 0) {
      if (this.contradictsPendingFixes(fix)) this.pendingFixes = [];
      else if (this.revealsCachedFirstFix(fix)) this.pendingFixes.shift();
    } else if (this.lastAccepted !== null && isPlausibleStep(this.lastAccepted, fix)) {
      this.lastAccepted = fix;
      return emit(fix);
    }
    this.pendingFixes.push(fix);
    while (this.pendingFixes.length > 0 && this.isFirstPendingFixConfirmed()) {
      this.lastAccepted = this.pendingFixes.shift()!;
      emit(this.lastAccepted);
    }
  }

  flush(emit: Emit<Fix>): void {
    const { lastAccepted, pendingFixes } = this;
    this.lastAccepted = null;
    this.pendingFixes = [];
    // No later fix can decide, so only a jump that cannot be real is dropped.
    if (lastAccepted && pendingFixes[0] && !isPossibleLastStep(lastAccepted, pendingFixes[0]))
      return;
    for (const fix of pendingFixes) emit(fix);
  }

  clone(): JumpFilter<Fix> {
    return Object.assign(new JumpFilter<Fix>(), this, { pendingFixes: [...this.pendingFixes] });
  }

  private contradictsPendingFixes(fix: Fix): boolean {
    const lastPendingFix = this.pendingFixes.at(-1)!;
    if (fix.t < lastPendingFix.t) return true;
    if (this.lastAccepted === null) return !isPossibleStep(lastPendingFix, fix);
    return (
      !isReachable(lastPendingFix, fix, MAX_PLAUSIBLE_SPEED_MPS) &&
      computeDistanceM(this.lastAccepted, fix) < computeDistanceM(lastPendingFix, fix) / 2
    );
  }

  private revealsCachedFirstFix(fix: Fix): boolean {
    return this.startsWithGap() && fix.t - this.pendingFixes[1]!.t <= MAX_LIVE_INTERVAL_MS;
  }

  private startsWithGap(): boolean {
    if (this.lastAccepted !== null || this.pendingFixes.length !== 2) return false;
    return this.pendingFixes[1]!.t - this.pendingFixes[0]!.t > MIN_CACHED_FIX_AGE_MS;
  }

  private isFirstPendingFixConfirmed(): boolean {
    // The first fix of a segment has no predecessor, so its successor confirms it.
    if (this.lastAccepted === null) return this.pendingFixes.length > 1 && !this.startsWithGap();
    return (
      this.pendingFixes.length > MAX_JUMP_FIX_COUNT ||
      isPlausibleStep(this.lastAccepted, this.pendingFixes[0]!)
    );
  }
}

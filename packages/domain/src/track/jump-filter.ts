import { computeDistanceM } from '../geo';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time';
import { MAX_POSSIBLE_SPEED_MPS } from './point-validation';
import type { Fix, Stage } from './stage';

const POSITION_ERROR_M = 30;
const MAX_ORDINARY_SPEED_MPS = 4;
const MAX_ORDINARY_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_JUMP_FIX_COUNT = 10;

/** Bounds the number of fixes in the time windows of later stages. */
export const MIN_FIX_INTERVAL_MS = 200;

function isReachable(from: Fix, to: Fix, speedMps: number): boolean {
  return computeDistanceM(from, to) <= POSITION_ERROR_M + (speedMps * (to.t - from.t)) / SECOND_MS;
}

export function isPossibleStep(from: Fix, to: Fix): boolean {
  return isReachable(from, to, MAX_POSSIBLE_SPEED_MPS);
}

function isOrdinaryStep(from: Fix, to: Fix): boolean {
  return to.t - from.t <= MAX_ORDINARY_INTERVAL_MS && isReachable(from, to, MAX_ORDINARY_SPEED_MPS);
}

/**
 * Drops fixes that leap away in position or time and come back. The fixes after a leap are held
 * until the track either returns or continues there for more than MAX_JUMP_FIX_COUNT fixes.
 */
export class JumpFilter implements Stage<Fix, Fix> {
  private lastAccepted: Fix | null = null;
  private suspects: Fix[] = [];

  /** Must be true for each pushed fix. */
  isTimeAdvancing(t: number): boolean {
    const sinceAcceptedMs = t - (this.lastAccepted?.t ?? -Infinity);
    const sinceSuspectMs = t - (this.suspects.at(-1)?.t ?? -Infinity);
    return Math.min(sinceAcceptedMs, Math.abs(sinceSuspectMs)) >= MIN_FIX_INTERVAL_MS;
  }

  push(fix: Fix): Fix[] {
    if (this.contradictsSuspects(fix)) this.suspects = [];
    this.suspects.push(fix);

    const acceptedFixes: Fix[] = [];
    while (this.isFirstSuspectConfirmed()) {
      this.lastAccepted = this.suspects.shift()!;
      acceptedFixes.push(this.lastAccepted);
    }
    return acceptedFixes;
  }

  flush(): Fix[] {
    const { lastAccepted, suspects } = this;
    this.lastAccepted = null;
    this.suspects = [];
    const [firstSuspect] = suspects;
    if (lastAccepted === null || firstSuspect === undefined) return suspects;
    // No later fix can decide, so only a leap that cannot be real is dropped.
    const isWithinOneDay = firstSuspect.t - lastAccepted.t < DAY_MS;
    return isWithinOneDay && isPossibleStep(lastAccepted, firstSuspect) ? suspects : [];
  }

  clone(): JumpFilter {
    return Object.assign(new JumpFilter(), this, { suspects: [...this.suspects] });
  }

  private contradictsSuspects(fix: Fix): boolean {
    const lastSuspect = this.suspects.at(-1);
    if (lastSuspect === undefined) return false;
    if (fix.t < lastSuspect.t) return true;
    if (this.lastAccepted === null) return !isPossibleStep(lastSuspect, fix);
    return (
      !isReachable(lastSuspect, fix, MAX_ORDINARY_SPEED_MPS) &&
      computeDistanceM(this.lastAccepted, fix) < computeDistanceM(lastSuspect, fix) / 2
    );
  }

  private isFirstSuspectConfirmed(): boolean {
    const firstSuspect = this.suspects[0];
    if (firstSuspect === undefined) return false;
    // The first fix of a segment has no predecessor, so its successor confirms it.
    if (this.lastAccepted === null) return this.suspects.length > 1;
    return (
      this.suspects.length > MAX_JUMP_FIX_COUNT || isOrdinaryStep(this.lastAccepted, firstSuspect)
    );
  }
}

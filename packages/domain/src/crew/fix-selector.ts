import { computeDistanceM, type LatLon } from '../geo';
import { OFF_ROUTE_DISTANCE_M, projectOntoRoute, type Route } from '../route';
import { MINUTE_MS, SECOND_MS } from '../time';
import { JumpFilter, MIN_FIX_INTERVAL_MS } from '../track/jump-filter';
import { isValidPosition, MAX_TRACK_ACCURACY_M } from '../track/point-validation';
import { STALE_AGE_MS, type CrewFix } from './crew';
import { isStale } from './status';

/** After a longer interval, JumpFilter cannot distinguish a cell-tower fix from a walk. */
export const FIX_GAP_MS = MINUTE_MS;

const MAX_HIKING_SPEED_MPS = 4;

interface FixContext {
  /** The latest selected fix, which can precede a restart of the app. */
  ownFix: CrewFix | null;
  route: Route | null;
}

/** Returns true when `fix` leaves the route, or is too far from `ownFix` to reach on foot. */
function isPossibleJump(fix: CrewFix, { ownFix, route }: FixContext): boolean {
  const isOffRoute = (position: LatLon) =>
    route !== null && projectOntoRoute(route, position).offsetM > OFF_ROUTE_DISTANCE_M;
  if (ownFix === null) return isOffRoute(fix);

  const maxDistanceM = (MAX_HIKING_SPEED_MPS * (fix.t - ownFix.t)) / SECOND_MS;
  return computeDistanceM(ownFix, fix) > maxDistanceM || (isOffRoute(fix) && !isOffRoute(ownFix));
}

/**
 * Selects the fixes that are reliable enough to show to a crew. The receiver's clock can differ
 * from the phone's, so each result is dated on the clock of `nowMs`.
 */
export class FixSelector {
  private jumpFilter = new JumpFilter<CrewFix>();
  private previousTimeMs = -Infinity;
  /** A possible jump after a gap. The next fix replaces it, at any position. */
  private deferred: { fix: CrewFix; receiverTimeMs: number } | null = null;

  /** Returns the newest fix that `fix` confirms, or null. */
  addFix(fix: CrewFix, nowMs: number, context: FixContext): CrewFix | null {
    const intervalMs = Math.abs(fix.t - (this.deferred?.receiverTimeMs ?? this.previousTimeMs));
    const isUsable = isValidPosition(fix) && fix.accM <= MAX_TRACK_ACCURACY_M;
    if (!isUsable || intervalMs < MIN_FIX_INTERVAL_MS) return null;

    const datedFix = toUnconfirmedFix(fix, nowMs);
    const isFirstAfterGap = this.deferred === null && intervalMs > FIX_GAP_MS;
    if (isFirstAfterGap && !isStale(fix, nowMs) && isPossibleJump(datedFix, context)) {
      this.deferred = { fix: datedFix, receiverTimeMs: fix.t };
      return null;
    }
    this.deferred = null;
    return this.filterJumps(fix, nowMs);
  }

  get hasDeferredFix(): boolean {
    return this.deferred !== null;
  }

  /** Selects the deferred fix without a successor, and starts a new series. */
  flushDeferredFix(): CrewFix | null {
    if (this.deferred === null) return null;
    const { fix } = this.deferred;
    this.deferred = null;
    this.previousTimeMs = -Infinity;
    return fix;
  }

  private filterJumps(fix: CrewFix, nowMs: number): CrewFix | null {
    const intervalMs = fix.t - this.previousTimeMs;
    this.previousTimeMs = fix.t;

    const isFirstOfSeries = intervalMs < 0 || intervalMs > STALE_AGE_MS;
    if (isFirstOfSeries) this.jumpFilter = new JumpFilter<CrewFix>();
    const confirmedFixes: CrewFix[] = [];
    this.jumpFilter.push(fix, (output) => confirmedFixes.push(output));
    const confirmedFix = confirmedFixes.at(-1);
    if (isFirstOfSeries) return isStale(fix, nowMs) ? null : toUnconfirmedFix(fix, nowMs);
    if (confirmedFix === undefined) return null;

    const { lat, lon, accM, t } = confirmedFix;
    return { lat, lon, accM, t: nowMs - (fix.t - t) };
  }
}

/** A single fix may come from the receiver's cache, so it keeps its own time unless that is ahead. */
export function toUnconfirmedFix({ lat, lon, accM, t }: CrewFix, nowMs: number): CrewFix {
  return { lat, lon, accM, t: Math.min(t, nowMs) };
}

import { JumpFilter, MIN_FIX_INTERVAL_MS } from '../track/jump-filter';
import { isValidPosition, MAX_TRACK_ACCURACY_M } from '../track/point-validation';
import { STALE_AGE_MS, type CrewFix } from './crew';
import { isStale } from './status';

const UNUSED_TRACK_FIELDS = {
  index: 0,
  altM: null,
  hasAltitudeNoise: false,
  speedMps: 0,
  partStartedAt: null,
};

/** Chooses the fixes that are reliable enough to show to a crew. */
export class FixSelector {
  private jumpFilter = new JumpFilter();
  private previousTimeMs = -Infinity;

  /**
   * Returns the newest fix that `fix` confirms, or null. The receiver's clock can differ from the
   * phone's, so the result is dated on the clock of `nowMs`.
   */
  addFix(fix: CrewFix, nowMs: number): CrewFix | null {
    const intervalMs = fix.t - this.previousTimeMs;
    const isUsable = isValidPosition(fix) && fix.accM <= MAX_TRACK_ACCURACY_M;
    if (!isUsable || Math.abs(intervalMs) < MIN_FIX_INTERVAL_MS) return null;
    this.previousTimeMs = fix.t;

    const isFirstOfSeries = intervalMs < 0 || intervalMs > STALE_AGE_MS;
    if (isFirstOfSeries) this.jumpFilter = new JumpFilter();
    const confirmedFixes: CrewFix[] = [];
    this.jumpFilter.push({ ...fix, ...UNUSED_TRACK_FIELDS }, (output) =>
      confirmedFixes.push(output),
    );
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

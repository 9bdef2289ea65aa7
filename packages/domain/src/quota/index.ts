import { HOUR_MS } from '../time';
import { getLocalDate, toTimeMs } from '../time-zone';

export const QUOTA_FEATURES = ['plant', 'preview3d', 'ar'] as const;
export type QuotaFeature = (typeof QUOTA_FEATURES)[number];

/** The features whose limit resets: `plant` each day and `preview3d` each month. */
export type PeriodicFeature = Exclude<QuotaFeature, 'ar'>;

/** The features that run on the phone, which therefore reports their uses. */
export const PHONE_FEATURES = ['preview3d', 'ar'] as const;
export type PhoneFeature = (typeof PHONE_FEATURES)[number];

export const FREE_LIMIT_BY_FEATURE: Record<QuotaFeature, number> = {
  plant: 3,
  preview3d: 3,
  ar: 3,
};

export interface QuotaPeriod {
  /** The first calendar date of the period, as YYYY-MM-DD. */
  periodStart: string;
  resetsAt: number;
}

/** The free uses counted in one period. `period` is null for a limit that never resets. */
export interface QuotaBalance {
  count: number;
  period: QuotaPeriod | null;
}

export const UNUSED_BALANCE: QuotaBalance = { count: 0, period: null };

function getPeriodStart(feature: PeriodicFeature, timeMs: number, timeZone: string): string {
  const date = getLocalDate(timeMs, timeZone);
  return feature === 'plant' ? date : `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

function getNextPeriodStart(feature: PeriodicFeature, periodStart: string): string {
  const date = new Date(periodStart);
  if (feature === 'plant') date.setUTCDate(date.getUTCDate() + 1);
  else date.setUTCMonth(date.getUTCMonth() + 1);
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

function getDayStartMs(date: string, timeZone: string): number {
  const midnightMs = toTimeMs(date, 0, timeZone);
  // Where daylight saving time skips midnight, `midnightMs` is 23:00 on the day before.
  return getLocalDate(midnightMs, timeZone) < date ? midnightMs + HOUR_MS : midnightMs;
}

/**
 * Returns the balance at `nowMs`, given the last balance that was stored. A period keeps the end
 * that it started with and each calendar date starts at most one period, so a change of `timeZone`
 * gives no additional uses.
 */
export function getCurrentBalance(
  feature: QuotaFeature,
  lastBalance: QuotaBalance,
  nowMs: number,
  timeZone: string,
): QuotaBalance {
  const lastPeriod = lastBalance.period;
  if (feature === 'ar' || (lastPeriod !== null && nowMs < lastPeriod.resetsAt)) return lastBalance;

  const localStart = getPeriodStart(feature, nowMs, timeZone);
  const isRepeated = lastPeriod !== null && localStart <= lastPeriod.periodStart;
  const periodStart = isRepeated ? getNextPeriodStart(feature, lastPeriod.periodStart) : localStart;
  const resetsAt = getDayStartMs(getNextPeriodStart(feature, periodStart), timeZone);
  return { count: 0, period: { periodStart, resetsAt } };
}

/** Offline uses on several phones can take `balance.count` above the limit. */
export function getRemainingCount(feature: QuotaFeature, balance: QuotaBalance): number {
  return Math.max(0, FREE_LIMIT_BY_FEATURE[feature] - balance.count);
}

export function isPremiumAt(premiumUntil: number | null, nowMs: number): boolean {
  return premiumUntil !== null && nowMs < premiumUntil;
}

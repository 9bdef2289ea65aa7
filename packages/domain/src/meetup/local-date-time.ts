import { DAY_MS, MINUTE_MS } from '../time';
import { getUtcOffsetMin } from '../time-zone';

/** A wall-clock time without a zone, as YYYY-MM-DDTHH:mm. */
export type LocalDateTime = string;

export function toLocalDateTime(timeMs: number, timeZone: string): LocalDateTime {
  const wallClockMs = timeMs + getUtcOffsetMin(timeMs, timeZone) * MINUTE_MS;
  return new Date(wallClockMs).toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

/**
 * Returns the instant of `localDateTime` in `timeZone`. As in RFC 5545, a time that a daylight
 * saving change repeats or skips takes the offset from before that change.
 */
export function resolveLocalDateTime(localDateTime: LocalDateTime, timeZone: string): number {
  const wallClockMs = Date.parse(`${localDateTime}:00Z`);
  const resolveWithOffsetAt = (timeMs: number) =>
    wallClockMs - getUtcOffsetMin(timeMs, timeZone) * MINUTE_MS;
  const beforeChangeMs = resolveWithOffsetAt(wallClockMs - DAY_MS);
  const afterChangeMs = resolveWithOffsetAt(wallClockMs + DAY_MS);
  const isMatch = (timeMs: number) => toLocalDateTime(timeMs, timeZone) === localDateTime;
  return [beforeChangeMs, afterChangeMs].find(isMatch) ?? beforeChangeMs;
}

/** Returns false for another format, a year outside 2000 to 2999, and a date such as 30 February. */
export function isLocalDateTime(text: string): boolean {
  if (!/^2\d{3}-\d\d-\d\dT\d\d:\d\d$/.test(text)) return false;
  const wallClockMs = Date.parse(`${text}:00Z`);
  return Number.isFinite(wallClockMs) && toLocalDateTime(wallClockMs, 'UTC') === text;
}

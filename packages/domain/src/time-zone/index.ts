import lookUpTimeZone from '@photostructure/tz-lookup';
import type { LatLon } from '../geo';
import { HOUR_MS, MINUTE_MS } from '../time';

const DEGREES_PER_HOUR = 15;

/** Recently renamed or added zones, each with an older zone that has the same current rules. */
const SUBSTITUTE_BY_TIME_ZONE = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Qostanay', 'Asia/Aqtobe'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

/** A wall-clock time. `month` is 1 to 12, and `weekday` is 0 (Sunday) to 6. */
interface LocalDateParts {
  year: number;
  month: number;
  day: number;
  weekday: number;
  hour: number;
  minute: number;
}

// Constructing a formatter is far slower than using one.
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const knownZone = resolveTimeZone(timeZone);
  const formatter = formatterByTimeZone.get(knownZone) ?? createFormatter(knownZone);
  formatterByTimeZone.set(knownZone, formatter);
  return formatter;
}

export function isTimeZone(timeZone: string): boolean {
  if (formatterByTimeZone.has(timeZone)) return true;
  try {
    // The result is not cached, because `timeZone` may be untrusted input.
    createFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns `timeZone` if it is supported, else its substitute, else `fallbackZone`, else UTC.
 * A stored zone may come from a phone or a server with a newer time zone database.
 */
export function resolveTimeZone(timeZone: string, fallbackZone = 'UTC'): string {
  const substitute = SUBSTITUTE_BY_TIME_ZONE.get(timeZone) ?? fallbackZone;
  return [timeZone, substitute, fallbackZone].find(isTimeZone) ?? 'UTC';
}

/**
 * Returns the IANA time zone at a position, offline. The table is read on call, not on import. A
 * runtime that lacks the zone and its substitute gets the nautical zone of the longitude.
 */
export function getTimeZone({ lat, lon }: LatLon): string {
  const hoursWest = -Math.round(lon / DEGREES_PER_HOUR);
  const nauticalZone = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
  return resolveTimeZone(lookUpTimeZone(lat, lon), nauticalZone);
}

/** Returns the offset of `timeZone` at `timeMs`, positive east of UTC. */
export function getUtcOffsetMin(timeMs: number, timeZone: string): number {
  // The fields are read from format(), because formatToParts is unreliable in Hermes on iOS.
  const fields = getFormatter(timeZone).format(timeMs).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  // With hour12 set to false, midnight is formatted as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs / MINUTE_MS - Math.floor(timeMs / MINUTE_MS);
}

function getWallClockDate(timeMs: number, timeZone: string): Date {
  return new Date(timeMs + getUtcOffsetMin(timeMs, timeZone) * MINUTE_MS);
}

export function getLocalDateParts(timeMs: number, timeZone: string): LocalDateParts {
  const date = getWallClockDate(timeMs, timeZone);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    weekday: date.getUTCDay(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
  };
}

/** Returns the calendar date in `timeZone` as YYYY-MM-DD. */
export function getLocalDate(timeMs: number, timeZone: string): string {
  return getWallClockDate(timeMs, timeZone).toISOString().slice(0, 10);
}

/** Returns the instant at which clocks in `timeZone` show `hour` (0 to 24) on `date` (YYYY-MM-DD). */
export function toTimeMs(date: string, hour: number, timeZone: string): number {
  const wallClockMs = Date.parse(date) + hour * HOUR_MS;
  // The second lookup corrects the offset when a daylight saving change falls between the two.
  const estimateMs = wallClockMs - getUtcOffsetMin(wallClockMs, timeZone) * MINUTE_MS;
  return wallClockMs - getUtcOffsetMin(estimateMs, timeZone) * MINUTE_MS;
}

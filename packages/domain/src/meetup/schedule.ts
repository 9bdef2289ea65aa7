import { DAY_MS, HOUR_MS } from '../time';
import { getLocalDate, getLocalDateParts, toTimeMs } from '../time-zone';
import { resolveLocalDateTime, toLocalDateTime, type LocalDateTime } from './local-date-time';

export const MAX_MEETUP_LEAD_TIME_MS = 366 * DAY_MS;

// These extend a meetup's day across midnight, for a night hike.
const MIN_TIME_BEFORE_START_MS = 6 * HOUR_MS;
const MIN_TIME_AFTER_START_MS = 12 * HOUR_MS;

const SATURDAY = 6;
const DEFAULT_START_TIME = '09:00';

export const MEETUP_PHASES = ['upcoming', 'today', 'past', 'canceled'] as const;
export type MeetupPhase = (typeof MEETUP_PHASES)[number];

type StartProblem = 'skipped' | 'past' | 'tooDistant';

interface MeetupSchedule {
  /** The start. */
  date: number;
  timeZone: string;
}

/** Returns the instant at which a meetup becomes past. */
export function computeMeetupEndMs({ date, timeZone }: MeetupSchedule): number {
  const dayEndMs = toTimeMs(getLocalDate(date, timeZone), 24, timeZone);
  return Math.max(dayEndMs, date + MIN_TIME_AFTER_START_MS);
}

export function getMeetupPhase(
  meetup: MeetupSchedule & { isCanceled: boolean },
  nowMs: number,
): MeetupPhase {
  const { date, timeZone, isCanceled } = meetup;
  if (isCanceled) return 'canceled';
  if (nowMs >= computeMeetupEndMs(meetup)) return 'past';
  const dayStartMs = toTimeMs(getLocalDate(date, timeZone), 0, timeZone);
  return nowMs >= Math.min(dayStartMs, date - MIN_TIME_BEFORE_START_MS) ? 'today' : 'upcoming';
}

/** Returns true while a meetup and its requests can change. */
export function isActivePhase(phase: MeetupPhase): boolean {
  return phase === 'upcoming' || phase === 'today';
}

/** `skipped` means that a daylight saving change omits `localStart`. */
export function findStartProblem(
  localStart: LocalDateTime,
  timeZone: string,
  nowMs: number,
): StartProblem | null {
  const startMs = resolveLocalDateTime(localStart, timeZone);
  if (toLocalDateTime(startMs, timeZone) !== localStart) return 'skipped';
  if (startMs <= nowMs) return 'past';
  return startMs > nowMs + MAX_MEETUP_LEAD_TIME_MS ? 'tooDistant' : null;
}

/** Returns the morning of the first Saturday after the current day. */
export function getDefaultStart(nowMs: number, timeZone: string): LocalDateTime {
  const { year, month, day, weekday } = getLocalDateParts(nowMs, timeZone);
  const dayCount = weekday === SATURDAY ? 7 : SATURDAY - weekday;
  return `${getLocalDate(Date.UTC(year, month - 1, day + dayCount), 'UTC')}T${DEFAULT_START_TIME}`;
}

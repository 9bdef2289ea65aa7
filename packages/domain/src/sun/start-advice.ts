import type { LatLon } from '../geo';
import { DAY_MS, MINUTE_MS } from '../time';
import { computeSunTimes, type SunTimes } from './sun-times';

/** The daylight that a "start by" time leaves for rests and delays. */
const SUNSET_MARGIN_MIN = 60;
const START_BY_STEP_MS = 5 * MINUTE_MS;

/**
 * Returns the latest start, rounded down to 5 minutes, at which a hike of `durationMin` ends
 * SUNSET_MARGIN_MIN before `sunset`.
 */
function computeStartByTime(sunset: number, durationMin: number): number {
  const startByMs = sunset - (durationMin + SUNSET_MARGIN_MIN) * MINUTE_MS;
  return Math.floor(startByMs / START_BY_STEP_MS) * START_BY_STEP_MS;
}

type StartAdvice =
  | { kind: 'startToday' | 'startTomorrow'; startBy: number }
  | { kind: 'exceedsDaylight' | 'polarNight' | 'noSunset' };

function getAdviceForDay(sunTimes: SunTimes, durationMin: number): StartAdvice {
  const { sunrise, sunset, isPolarNight } = sunTimes;
  if (sunset === null) return { kind: isPolarNight ? 'polarNight' : 'noSunset' };
  const startBy = computeStartByTime(sunset, durationMin);
  if (sunrise !== null && startBy < sunrise) return { kind: 'exceedsDaylight' };
  return { kind: 'startToday', startBy };
}

/** Returns when to start a hike of `durationMin` at `position` so that it ends in daylight. */
export function getStartAdvice(position: LatLon, durationMin: number, nowMs: number): StartAdvice {
  const today = getAdviceForDay(computeSunTimes(position, nowMs), durationMin);
  if (today.kind !== 'startToday' || nowMs <= today.startBy) return today;

  const tomorrow = getAdviceForDay(computeSunTimes(position, today.startBy + DAY_MS), durationMin);
  return tomorrow.kind === 'startToday' ? { ...tomorrow, kind: 'startTomorrow' } : tomorrow;
}

import { getTimes } from 'suncalc';
import type { LatLon } from '../geo';
import { MINUTE_MS } from '../time';
import { getTimeZone, getUtcOffsetMin } from '../time-zone';

/** The daylight that a "start by" time leaves for rests and delays. */
export const SUNSET_MARGIN_MIN = 60;
const START_BY_STEP_MS = 5 * MINUTE_MS;

/** Sea-level times in Unix milliseconds. A time is null on a day without that event. */
export interface SunTimes {
  sunrise: number | null;
  sunset: number | null;
  isPolarDay: boolean;
  isPolarNight: boolean;
}

/** Returns the sun times of the calendar day at `position` that contains `timeMs`. */
export function computeSunTimes(position: LatLon, timeMs: number): SunTimes {
  const { lat, lon } = position;
  const utcOffsetMin = getUtcOffsetMin(timeMs, getTimeZone(position));
  const { solarNoon } = getTimes(new Date(timeMs), lat, lon, 0, utcOffsetMin);
  // The solar day is used so that a sunset after local midnight still follows its own sunrise.
  const times = getTimes(solarNoon, lat, lon);
  return {
    sunrise: times.sunrise?.getTime() ?? null,
    sunset: times.sunset?.getTime() ?? null,
    isPolarDay: times.alwaysUp === true,
    isPolarNight: times.alwaysDown === true,
  };
}

/**
 * Returns the latest start, rounded down to 5 minutes, at which a hike of `durationMin` ends
 * SUNSET_MARGIN_MIN before `sunset`.
 */
export function computeStartByTime(sunset: number, durationMin: number): number {
  const startByMs = sunset - (durationMin + SUNSET_MARGIN_MIN) * MINUTE_MS;
  return Math.floor(startByMs / START_BY_STEP_MS) * START_BY_STEP_MS;
}

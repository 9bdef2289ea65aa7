import { getPosition, getTimes } from 'suncalc';
import type { LatLon } from '../geo';
import { DAY_MS } from '../time';
import { getTimeZone, getUtcOffsetMin } from '../time-zone';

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

export function isDaylight({ lat, lon }: LatLon, timeMs: number): boolean {
  return getPosition(new Date(timeMs), lat, lon).altitude > 0;
}

/** Returns the next sunrise or sunset up to the end of tomorrow, or null when there is none. */
export function findNextSunEvent(position: LatLon, nowMs: number) {
  for (const timeMs of [nowMs, nowMs + DAY_MS]) {
    const sunTimes = computeSunTimes(position, timeMs);
    for (const name of ['sunrise', 'sunset'] as const) {
      const eventTimeMs = sunTimes[name];
      if (eventTimeMs !== null && eventTimeMs > nowMs) return { name, timeMs: eventTimeMs };
    }
  }
  return null;
}

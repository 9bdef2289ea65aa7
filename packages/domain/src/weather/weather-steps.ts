import { DAY_MS } from '../time';
import { getLocalDate, toTimeMs } from '../time-zone';
import type { ForecastPeriod } from './forecast';

/** One period of a provider's time series. Humidity and wind are those at `startsAt`. */
export interface WeatherStep extends ForecastPeriod {
  humidityPercent: number;
  windMps: number;
  minTemperatureC: number;
  maxTemperatureC: number;
}

export interface TimeRange {
  startsAt: number;
  endsAt: number;
}

export interface LocalDay extends TimeRange {
  date: string;
  noonAt: number;
}

export function getOverlapMs(first: TimeRange, second: TimeRange): number {
  const overlapMs =
    Math.min(first.endsAt, second.endsAt) - Math.max(first.startsAt, second.startsAt);
  return Math.max(0, overlapMs);
}

/** A step that is partly in `range` contributes in proportion to the overlap. */
export function sumRainMm(steps: readonly WeatherStep[], range: TimeRange): number {
  return steps.reduce(
    (totalMm, step) =>
      totalMm + (step.rainMm * getOverlapMs(step, range)) / (step.endsAt - step.startsAt),
    0,
  );
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the days that `steps` cover up to their end. The first one may lack its start. */
export function listLocalDays(steps: readonly WeatherStep[], timeZone: string): LocalDay[] {
  const lastEndsAt = steps[steps.length - 1]?.endsAt ?? 0;
  const dates = new Set(steps.map(({ startsAt }) => getLocalDate(startsAt, timeZone)));
  return [...dates]
    .map((date) => ({
      date,
      startsAt: toTimeMs(date, 0, timeZone),
      noonAt: toTimeMs(date, 12, timeZone),
      endsAt: toTimeMs(date, 24, timeZone),
    }))
    .filter(({ endsAt }) => endsAt <= lastEndsAt);
}

/**
 * Returns `newSteps` preceded by the earlier of `previousSteps`. A provider returns only the future,
 * so these are the only record of this morning's rain and of the days before.
 */
export function mergeSteps(
  previousSteps: readonly WeatherStep[],
  newSteps: readonly WeatherStep[],
): WeatherStep[] {
  const newStartsAt = newSteps[0]?.startsAt ?? Infinity;
  const earlierSteps = previousSteps
    .filter(({ startsAt }) => startsAt < newStartsAt)
    .map((step) => {
      const range = { startsAt: step.startsAt, endsAt: Math.min(step.endsAt, newStartsAt) };
      return { ...step, ...range, rainMm: sumRainMm([step], range) };
    });
  return [...earlierSteps, ...newSteps];
}

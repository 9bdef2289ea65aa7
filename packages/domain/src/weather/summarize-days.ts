import { HOUR_MS } from '../time';
import { computeFireDays, type FireDay, type WeatherSeries } from './fire-outlook';
import { WEATHER_CONDITIONS, type DayForecast, type WeatherCondition } from './forecast';
import { getOverlapMs, sumRainMm, type TimeRange, type WeatherStep } from './weather-steps';

const DRY_CONDITIONS: WeatherCondition[] = ['clear', 'partlyCloudy', 'cloudy', 'fog'];
const DAYTIME_HALF_LENGTH_MS = 6 * HOUR_MS;

/** Returns the most significant precipitation in `range`, else the longest-lasting condition. */
function selectCondition(steps: WeatherStep[], range: TimeRange): WeatherCondition | undefined {
  const getDurationMs = (condition: WeatherCondition) =>
    steps
      .filter((step) => step.condition === condition)
      .reduce((totalMs, step) => totalMs + getOverlapMs(step, range), 0);

  const conditions = WEATHER_CONDITIONS.filter((condition) => getDurationMs(condition) > 0);
  const mostSignificant = conditions[conditions.length - 1];
  if (mostSignificant === undefined || !DRY_CONDITIONS.includes(mostSignificant)) {
    return mostSignificant;
  }
  return conditions.reduce((longest, condition) =>
    getDurationMs(condition) >= getDurationMs(longest) ? condition : longest,
  );
}

function summarizeDay(steps: WeatherStep[], day: FireDay): DayForecast[] {
  // A 6-hour step that spans midnight belongs to the day that holds at least half of it.
  const daySteps = steps.filter(
    (step) => 2 * getOverlapMs(step, day) >= step.endsAt - step.startsAt,
  );
  const daytime = {
    startsAt: day.noonAt - DAYTIME_HALF_LENGTH_MS,
    endsAt: day.noonAt + DAYTIME_HALF_LENGTH_MS,
  };
  const condition = selectCondition(daySteps, daytime) ?? selectCondition(daySteps, day);
  if (condition === undefined) return [];

  return [
    {
      date: day.date,
      endsAt: day.endsAt,
      condition,
      minTemperatureC: Math.min(...daySteps.map((step) => step.minTemperatureC)),
      maxTemperatureC: Math.max(...daySteps.map((step) => step.maxTemperatureC)),
      rainMm: Math.round(sumRainMm(steps, day) * 10) / 10,
      maxWindMps: Math.max(...daySteps.map((step) => step.windMps)),
      fireRisk: day.fireRisk,
    },
  ];
}

/** Summarizes each local day. Its condition is that of the hiking hours, 06:00 to 18:00. */
export function summarizeDays(series: WeatherSeries): DayForecast[] {
  return computeFireDays(series).flatMap((day) => summarizeDay(series.steps, day));
}

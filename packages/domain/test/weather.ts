import { HOUR_MS } from '../src/time';
import { summarizeDays } from '../src/weather';

/** Builds consecutive steps of mild, dry weather. `getOverrides` receives the step's index. */
export function buildWeatherSteps(startsAt, stepCount, getOverrides = () => ({}), stepHours = 1) {
  return Array.from({ length: stepCount }, (_, index) => {
    const { temperatureC = 10, ...overrides } = getOverrides(index) ?? {};
    return {
      startsAt: startsAt + index * stepHours * HOUR_MS,
      endsAt: startsAt + (index + 1) * stepHours * HOUR_MS,
      condition: 'clear',
      temperatureC,
      minTemperatureC: temperatureC,
      maxTemperatureC: temperatureC,
      rainMm: 0,
      humidityPercent: 70,
      windMps: 2,
      ...overrides,
    };
  });
}

export function buildSeoulSeries(steps, fuelState = null) {
  return { lat: 37.66, timeZone: 'Asia/Seoul', steps, fuelState };
}

export function buildForecast(issuedAt, getStepOverrides = undefined) {
  const series = buildSeoulSeries(buildWeatherSteps(issuedAt, 36, getStepOverrides, 6));
  return {
    issuedAt,
    sourceName: 'Test provider',
    isSample: false,
    periods: series.steps,
    days: summarizeDays(series),
  };
}

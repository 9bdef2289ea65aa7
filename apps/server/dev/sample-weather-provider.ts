import { DAY_MS, HOUR_MS, type Clock } from '@hiking/domain/time';
import { getLocalDate, getLocalDateParts, getTimeZone } from '@hiking/domain/time-zone';
import type { WeatherCondition, WeatherStep } from '@hiking/domain/weather';
import type { ForecastLocation, WeatherProvider } from '../src/features/weather/weather-provider';

const FORECAST_HOURS = 9 * 24;
const LAPSE_RATE_C_PER_M = 0.0065;
const DAILY_AMPLITUDE_C = 4;
const WARMEST_HOUR = 14;

interface SampleDay {
  condition: WeatherCondition;
  seaLevelTemperatureC: number;
  humidityPercent: number;
  windMps: number;
  rainMm: number;
}

/** A cycle of days. `rainMm` is per hour. */
const SAMPLE_DAYS: SampleDay[] = [
  {
    condition: 'partlyCloudy',
    seaLevelTemperatureC: 12,
    humidityPercent: 60,
    windMps: 2,
    rainMm: 0,
  },
  { condition: 'clear', seaLevelTemperatureC: 13, humidityPercent: 45, windMps: 2, rainMm: 0 },
  { condition: 'clear', seaLevelTemperatureC: 14, humidityPercent: 35, windMps: 4, rainMm: 0 },
  { condition: 'cloudy', seaLevelTemperatureC: 12, humidityPercent: 70, windMps: 3, rainMm: 0 },
  { condition: 'rain', seaLevelTemperatureC: 10, humidityPercent: 95, windMps: 7, rainMm: 0.4 },
  {
    condition: 'partlyCloudy',
    seaLevelTemperatureC: 9,
    humidityPercent: 65,
    windMps: 5,
    rainMm: 0,
  },
];

function buildStep(location: ForecastLocation, startsAt: number): WeatherStep {
  const timeZone = getTimeZone(location);
  const dayNumber = Date.parse(getLocalDate(startsAt, timeZone)) / DAY_MS;
  const { seaLevelTemperatureC, ...day } = SAMPLE_DAYS[dayNumber % SAMPLE_DAYS.length]!;
  const { hour } = getLocalDateParts(startsAt, timeZone);
  const temperatureC = Math.round(
    seaLevelTemperatureC -
      LAPSE_RATE_C_PER_M * (location.altitudeM ?? 0) +
      DAILY_AMPLITUDE_C * Math.cos((2 * Math.PI * (hour - WARMEST_HOUR)) / 24),
  );
  return {
    ...day,
    condition: day.condition === 'rain' && temperatureC < 0 ? 'snow' : day.condition,
    startsAt,
    endsAt: startsAt + HOUR_MS,
    temperatureC,
    minTemperatureC: temperatureC,
    maxTemperatureC: temperatureC,
  };
}

/** Generates weather without a network. The app labels it as a sample. */
export function createSampleWeatherProvider(clock: Clock): WeatherProvider {
  return {
    sourceName: 'Sample',
    isSample: true,

    async fetchForecast(location) {
      const issuedAt = Math.floor(clock.getTimeMs() / HOUR_MS) * HOUR_MS;
      const steps = Array.from({ length: FORECAST_HOURS }, (_, hourIndex) =>
        buildStep(location, issuedAt + hourIndex * HOUR_MS),
      );
      return {
        status: 'updated',
        issuedAt,
        expiresAt: issuedAt + HOUR_MS,
        lastModified: null,
        steps,
      };
    },
  };
}

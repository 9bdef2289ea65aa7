import { wrapDegrees, type LatLon } from '../geo';
import type { FireRisk } from '../wildfire';

/** In ascending order of significance to a hiker. */
export const WEATHER_CONDITIONS = [
  'clear',
  'partlyCloudy',
  'cloudy',
  'fog',
  'lightRain',
  'rain',
  'heavyRain',
  'sleet',
  'snow',
  'thunderstorm',
] as const;

export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];

const AREA_CELLS_PER_DEGREE = 10;

export interface DayForecast {
  /** YYYY-MM-DD in the location's time zone. */
  date: string;
  endsAt: number;
  condition: WeatherCondition;
  minTemperatureC: number;
  maxTemperatureC: number;
  /** All precipitation, as water. */
  rainMm: number;
  maxWindMps: number;
  fireRisk: FireRisk;
}

export interface ForecastPeriod {
  startsAt: number;
  endsAt: number;
  condition: WeatherCondition;
  /** At `startsAt`. */
  temperatureC: number;
  /** The total over the period. */
  rainMm: number;
}

export interface Forecast {
  /** When the provider computed the forecast. */
  issuedAt: number;
  /** The provider to credit. */
  sourceName: string;
  /** True when the figures are generated and describe no real weather. */
  isSample: boolean;
  periods: ForecastPeriod[];
  days: DayForecast[];
}

/** Returns the center of the cell, about 10 km wide, whose positions share one area forecast. */
export function getAreaCenter({ lat, lon }: LatLon): LatLon {
  const roundToCell = (degrees: number) =>
    Math.round(degrees * AREA_CELLS_PER_DEGREE) / AREA_CELLS_PER_DEGREE;
  return { lat: roundToCell(lat), lon: roundToCell(wrapDegrees(lon)) };
}

/** Returns up to 7 days, today first. An old forecast has fewer, or none. */
export function listWeekDays({ days }: Forecast, nowMs: number): DayForecast[] {
  return days.filter(({ endsAt }) => endsAt > nowMs).slice(0, 7);
}

/** Returns the periods that have not ended, the current one first. */
export function listRemainingPeriods({ periods }: Forecast, nowMs: number): ForecastPeriod[] {
  return periods.filter(({ endsAt }) => endsAt > nowMs);
}

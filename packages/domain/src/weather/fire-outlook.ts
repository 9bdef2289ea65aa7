import { DAY_MS } from '../time';
import {
  advanceMoistureCodes,
  classifyFireRisk,
  computeFireIndexes,
  START_MOISTURE_CODES,
  type FireRisk,
  type FireWeather,
  type MoistureCodes,
} from '../wildfire';
import {
  addDays,
  listLocalDays,
  sumRainMm,
  type LocalDay,
  type WeatherStep,
} from './weather-steps';

const KM_PER_HOUR_PER_MPS = 3.6;

/** The moisture codes at noon on `date`. */
export interface FuelState {
  date: string;
  codes: MoistureCodes;
}

/** All that is known about one location's weather. `fuelState` summarizes the discarded steps. */
export interface WeatherSeries {
  lat: number;
  timeZone: string;
  steps: WeatherStep[];
  fuelState: FuelState | null;
}

export interface FireDay extends LocalDay, FuelState {
  fireRisk: FireRisk;
}

function getFireWeather({ steps, lat }: WeatherSeries, { date, noonAt }: LocalDay): FireWeather {
  const noonStep = steps.reduce((nearest, step) =>
    Math.abs(step.startsAt - noonAt) <= Math.abs(nearest.startsAt - noonAt) ? step : nearest,
  );
  return {
    temperatureC: noonStep.temperatureC,
    humidityPercent: noonStep.humidityPercent,
    windKmPerHour: noonStep.windMps * KM_PER_HOUR_PER_MPS,
    rainMm: sumRainMm(steps, { startsAt: noonAt - DAY_MS, endsAt: noonAt }),
    lat,
    month: Number(date.slice(5, 7)),
  };
}

/** Carries the codes through each day after `fuelState`. They restart after a day with no data. */
export function computeFireDays(series: WeatherSeries): FireDay[] {
  const fireDays: FireDay[] = [];
  let previous = series.fuelState;

  for (const day of listLocalDays(series.steps, series.timeZone)) {
    if (previous !== null && day.date <= previous.date) continue;
    const weather = getFireWeather(series, day);
    const previousCodes =
      previous?.date === addDays(day.date, -1) ? previous.codes : START_MOISTURE_CODES;
    const codes = advanceMoistureCodes(previousCodes, weather);
    const fireRisk = classifyFireRisk(computeFireIndexes(codes, weather.windKmPerHour));
    fireDays.push({ ...day, codes, fireRisk });
    previous = { date: day.date, codes };
  }
  return fireDays;
}

/** Folds the days that have ended into `fuelState`, and drops the steps that no later day reads. */
export function compactSeries(series: WeatherSeries, nowMs: number): WeatherSeries {
  const lastEndedDay = computeFireDays(series)
    .filter(({ endsAt }) => endsAt <= nowMs)
    .pop();
  if (lastEndedDay === undefined) return series;

  const { date, codes, startsAt } = lastEndedDay;
  const steps = series.steps.filter(({ endsAt }) => endsAt > startsAt);
  return { ...series, steps, fuelState: { date, codes } };
}

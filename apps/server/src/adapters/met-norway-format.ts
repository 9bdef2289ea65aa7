import { HOUR_MS } from '@hiking/domain/time';
import type { WeatherCondition, WeatherStep } from '@hiking/domain/weather';
import * as v from 'valibot';

// The first match wins. Symbol codes are compounds, such as `lightrainshowersandthunder_day`.
const CONDITION_PATTERNS: [RegExp, WeatherCondition][] = [
  [/thunder/, 'thunderstorm'],
  [/snow/, 'snow'],
  [/sleet/, 'sleet'],
  [/^heavyrain/, 'heavyRain'],
  [/^lightrain/, 'lightRain'],
  [/^rain/, 'rain'],
  [/^fog/, 'fog'],
  [/^partlycloudy/, 'partlyCloudy'],
  [/^(clearsky|fair)/, 'clear'],
];

const timeSchema = v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse));

const periodSchema = v.object({
  summary: v.object({ symbol_code: v.string() }),
  details: v.object({
    precipitation_amount: v.number(),
    air_temperature_min: v.optional(v.number()),
    air_temperature_max: v.optional(v.number()),
  }),
});

const timeStepSchema = v.object({
  time: timeSchema,
  data: v.object({
    instant: v.object({
      details: v.object({
        air_temperature: v.number(),
        relative_humidity: v.pipe(v.number(), v.toMinValue(0), v.toMaxValue(100)),
        wind_speed: v.number(),
      }),
    }),
    next_1_hours: v.optional(periodSchema),
    next_6_hours: v.optional(periodSchema),
  }),
});

const locationforecastSchema = v.object({
  properties: v.object({
    meta: v.object({ updated_at: timeSchema }),
    // MET Norway declares every variable optional, so an incomplete step is skipped.
    timeseries: v.array(v.fallback(v.nullable(timeStepSchema), null)),
  }),
});

type TimeStep = v.InferOutput<typeof timeStepSchema>;

function toCondition(symbolCode: string): WeatherCondition {
  return CONDITION_PATTERNS.find(([pattern]) => pattern.test(symbolCode))?.[1] ?? 'cloudy';
}

/** Steps are hourly for about 2 days, then 6-hourly. The last one has no period and returns null. */
function toWeatherStep({ time, data }: TimeStep): WeatherStep | null {
  const period = data.next_1_hours ?? data.next_6_hours;
  if (period === undefined) return null;

  const instant = data.instant.details;
  const temperatureC = instant.air_temperature;
  return {
    startsAt: time,
    endsAt: time + (data.next_1_hours ? 1 : 6) * HOUR_MS,
    condition: toCondition(period.summary.symbol_code),
    temperatureC,
    minTemperatureC: Math.min(temperatureC, period.details.air_temperature_min ?? temperatureC),
    maxTemperatureC: Math.max(temperatureC, period.details.air_temperature_max ?? temperatureC),
    rainMm: period.details.precipitation_amount,
    humidityPercent: instant.relative_humidity,
    windMps: instant.wind_speed,
  };
}

/** Parses the body of a Locationforecast 2.0 response. */
export function parseLocationforecast(json: unknown): { issuedAt: number; steps: WeatherStep[] } {
  const { meta, timeseries } = v.parse(locationforecastSchema, json).properties;
  const steps = timeseries.flatMap((timeStep) => (timeStep && toWeatherStep(timeStep)) ?? []);
  if (steps.length === 0) throw new Error('properties.timeseries has no complete step');
  return { issuedAt: meta.updated_at, steps };
}

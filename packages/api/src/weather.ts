import { WEATHER_CONDITIONS, type Forecast } from '@hiking/domain/weather';
import { FIRE_RISKS } from '@hiking/domain/wildfire';
import * as v from 'valibot';
import { catalogIdSchema } from './catalog';
import { latSchema, lonSchema, timeMsSchema, urlNumberSchema } from './common';
import { defineEndpoint } from './endpoint';

const conditionSchema = v.picklist(WEATHER_CONDITIONS);

const periodSchema = v.object({
  startsAt: timeMsSchema,
  endsAt: timeMsSchema,
  condition: conditionSchema,
  temperatureC: v.number(),
  rainMm: v.number(),
});

const dayForecastSchema = v.object({
  date: v.pipe(v.string(), v.isoDate()),
  endsAt: timeMsSchema,
  condition: conditionSchema,
  minTemperatureC: v.number(),
  maxTemperatureC: v.number(),
  rainMm: v.number(),
  maxWindMps: v.number(),
  fireRisk: v.picklist(FIRE_RISKS),
});

export const forecastSchema = v.object({
  issuedAt: timeMsSchema,
  sourceName: v.string(),
  isSample: v.boolean(),
  periods: v.array(periodSchema),
  days: v.array(dayForecastSchema),
}) satisfies v.GenericSchema<Forecast>;

/** `forecast` is null where the provider has no coverage. An outage is the error `unavailable`. */
const forecastResponseSchema = v.object({ forecast: v.nullable(forecastSchema) });

export const getMountainForecastEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/mountains/:mountainId/forecast',
  summary: "Get the forecast and estimated fire risk at a mountain's summit altitude",
  isPublic: true,
  params: v.object({ mountainId: catalogIdSchema }),
  response: forecastResponseSchema,
});

export const getAreaForecastEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/forecast',
  summary: 'Get the forecast for the area around a position',
  isPublic: true,
  query: v.object({
    lat: v.pipe(urlNumberSchema, latSchema),
    lon: v.pipe(urlNumberSchema, lonSchema),
  }),
  response: forecastResponseSchema,
});

import { getAreaForecastEndpoint, getMountainForecastEndpoint } from '@hiking/api/weather';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import type { WeatherService } from './service';

export function registerWeatherRoutes(app: FastifyInstance, weather: WeatherService): void {
  registerEndpoint(app, getMountainForecastEndpoint, async ({ params, clientAddress }) => ({
    forecast: await weather.getMountainForecast(params.mountainId, clientAddress),
  }));

  registerEndpoint(app, getAreaForecastEndpoint, async ({ query, clientAddress }) => ({
    forecast: await weather.getAreaForecast(query, clientAddress),
  }));
}

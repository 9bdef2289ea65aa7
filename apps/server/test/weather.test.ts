import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getAreaForecastEndpoint, getMountainForecastEndpoint } from '@hiking/api/weather';
import { buildMountain } from '@hiking/domain/test/catalog';
import { DAY_MS, HOUR_MS } from '@hiking/domain/time';
import { describe, expect } from 'vitest';
import { createMetNorwayWeatherProvider } from '../src/adapters/met-norway-weather-provider';
import { createWeatherService } from '../src/features/weather/service';
import { test as serverTest } from './support/fixtures';
import { insertCatalog } from './support/insert-catalog';
import { startLocalHttpServer } from './support/local-http-server';

const { FIXTURE_DIRECTORY } = process.env;
const SEOUL = { lat: 37.5665, lon: 126.978 };
const CLIENT_ADDRESS = '127.0.0.1';
const LAST_MODIFIED = 'Fri, 16 Oct 2026 23:30:00 GMT';
const CACHE_DURATION_MS = 2 * HOUR_MS;

/** Builds two days of hot, dry weather in the Locationforecast 2.0 format. */
function buildLocationforecast(startsAt, symbolCode = 'clearsky_day') {
  const timeseries = Array.from({ length: 48 }, (_, hour) => ({
    time: new Date(startsAt + hour * HOUR_MS),
    data: {
      instant: { details: { air_temperature: 28, relative_humidity: 25, wind_speed: 2 } },
      next_1_hours: { summary: { symbol_code: symbolCode }, details: { precipitation_amount: 0 } },
    },
  }));
  return { properties: { meta: { updated_at: new Date(startsAt) }, timeseries } };
}

/** `metNorway` is the weather service with an empty cache, the real adapter and a local server. */
const test = serverTest.extend({
  async metNorway({ sharedServer: server }, use) {
    const { clock, config, database, services } = server;
    await database.deleteFrom('forecastCache').execute();
    await database.deleteFrom('attemptCounters').execute();

    const reply = { status: 200, body: undefined };
    const { url, requests } = await startLocalHttpServer((_request, response) => {
      const expires = new Date(clock.getTimeMs() + CACHE_DURATION_MS).toUTCString();
      response.writeHead(reply.status, { expires, 'last-modified': LAST_MODIFIED });
      response.end(JSON.stringify(reply.body ?? buildLocationforecast(clock.getTimeMs())));
    });
    const weatherProvider = createMetNorwayWeatherProvider({ ...config, metNorwayUrl: url }, clock);
    const service = createWeatherService({
      ...server,
      ...services,
      logger: server.app.log,
      weatherProvider,
    });
    const getForecast = (position = SEOUL) => service.getAreaForecast(position, CLIENT_ADDRESS);
    await use({ clock, reply, requests, service, getForecast });
  },
});

describe('endpoints', () => {
  test('labels the forecast of the sample provider', async ({ sharedServer: { api } }) => {
    const { forecast } = await api.request(getAreaForecastEndpoint, { query: SEOUL });

    expect(forecast.isSample).toBe(true);
    expect(forecast.days.length).toBeGreaterThanOrEqual(7);
  });

  test('returns notFound for an unknown mountain', async ({ sharedServer: { api } }) => {
    const request = api.request(getMountainForecastEndpoint, { params: { mountainId: 'unknown' } });

    await expect(request).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('MET Norway requests', () => {
  test('sends the summit altitude and 4 decimals', async ({ metNorway, sharedServer }) => {
    const mountain = buildMountain({ lat: 37.658712, lon: 126.978012, summitElevM: 836 });
    await insertCatalog(sharedServer.database, { mountains: [mountain] });

    await metNorway.service.getMountainForecast(mountain.id, CLIENT_ADDRESS);

    expect(metNorway.requests[0].url.search).toBe('?lat=37.6587&lon=126.9780&altitude=836');
  });

  test('identifies the operator in User-Agent', async ({ metNorway }) => {
    await metNorway.getForecast();

    expect(metNorway.requests[0].headers['user-agent']).toBe(
      'HikingMapGPS/1 (https://hiking.example.com)',
    );
  });

  test('sends one request for concurrent nearby positions', async ({ metNorway }) => {
    await Promise.all([SEOUL, { lat: 37.61, lon: 127.02 }].map(metNorway.getForecast));

    expect(metNorway.requests.map(({ url }) => url.search)).toEqual(['?lat=37.6000&lon=127.0000']);
  });

  test('sends no request before Expires', async ({ metNorway }) => {
    await metNorway.getForecast();
    metNorway.clock.advanceTime(CACHE_DURATION_MS - 1);

    await metNorway.getForecast();

    expect(metNorway.requests).toHaveLength(1);
  });

  test('revalidates with If-Modified-Since after Expires', async ({ metNorway }) => {
    const expectedForecast = await metNorway.getForecast();
    metNorway.clock.advanceTime(CACHE_DURATION_MS);
    metNorway.reply.status = 304;

    expect(await metNorway.getForecast()).toEqual(expectedForecast);
    expect(metNorway.requests[1].headers['if-modified-since']).toBe(LAST_MODIFIED);
  });

  test('sends at most 10 requests in one second', async ({ metNorway }) => {
    await Promise.allSettled(
      Array.from({ length: 15 }, (_, lat) => metNorway.getForecast({ lat, lon: 0 })),
    );

    expect(metNorway.requests).toHaveLength(10);
  });

  test('pauses all requests after status 429', async ({ metNorway }) => {
    metNorway.reply.status = 429;

    await expect(metNorway.getForecast()).rejects.toMatchObject({ code: 'unavailable' });
    await expect(metNorway.getForecast({ lat: 0, lon: 0 })).rejects.toMatchObject({
      code: 'unavailable',
    });

    expect(metNorway.requests).toHaveLength(1);
  });
});

describe('MET Norway responses', () => {
  test('serves the expired forecast during an outage', async ({ metNorway }) => {
    const expectedForecast = await metNorway.getForecast();
    metNorway.clock.advanceTime(DAY_MS);
    metNorway.reply.status = 503;

    expect(await metNorway.getForecast()).toEqual(expectedForecast);
  });

  test('returns null for a position outside the coverage', async ({ metNorway }) => {
    metNorway.reply.status = 422;

    expect(await metNorway.getForecast()).toBeNull();
  });

  test('treats a response with no complete step as an outage', async ({ metNorway }) => {
    metNorway.reply.body = buildLocationforecast(metNorway.clock.getTimeMs());
    metNorway.reply.body.properties.timeseries = [{ time: '2026-10-17T00:00:00Z', data: {} }];

    await expect(metNorway.getForecast()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test.for([
    ['fair_polartwilight', 'clear'],
    ['lightrainshowers_day', 'lightRain'],
    ['heavysnow', 'snow'],
    ['lightssleetshowersandthunder_night', 'thunderstorm'],
  ])('maps %s to %s', async ([symbolCode, expectedCondition], { metNorway }) => {
    metNorway.reply.body = buildLocationforecast(metNorway.clock.getTimeMs(), symbolCode);

    expect((await metNorway.getForecast()).periods[0].condition).toBe(expectedCondition);
  });

  test('raises the fire risk as dry days accumulate across forecasts', async ({ metNorway }) => {
    const risks = [];
    for (let dayIndex = 0; dayIndex < 14; dayIndex++) {
      risks.push((await metNorway.getForecast()).days[0].fireRisk);
      metNorway.clock.advanceTime(DAY_MS);
    }

    expect([risks[0], risks[13]]).toEqual(['moderate', 'high']);
  });

  test.skipIf(!FIXTURE_DIRECTORY).for([
    [
      'met-norway-complete-london.json',
      { lat: 51.5, lon: -0.1 },
      { minTemperatureC: 10.9, maxTemperatureC: 20.2, rainMm: 0 },
    ],
    [
      'met-norway-compact-beijing.json',
      { lat: 39.9, lon: 116.4 },
      { minTemperatureC: 23.8, maxTemperatureC: 33.8, rainMm: 0 },
    ],
  ])(
    'summarizes the recorded response %s',
    async ([fileName, position, expectedDay], { metNorway }) => {
      const recording = JSON.parse(
        await readFile(join(FIXTURE_DIRECTORY, 'weather', fileName), 'utf8'),
      );
      metNorway.reply.body = recording.data;
      metNorway.clock.setTime(Date.parse(recording.headers.Date));

      const { periods, days } = await metNorway.getForecast(position);

      expect(periods).toHaveLength(81);
      expect(days[1]).toMatchObject({ date: '2020-07-21', ...expectedDay });
    },
  );
});

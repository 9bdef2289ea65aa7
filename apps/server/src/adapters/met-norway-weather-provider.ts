import { MINUTE_MS, type Clock } from '@hiking/domain/time';
import type { Config } from '../config';
import type { ForecastLocation, WeatherProvider } from '../features/weather/weather-provider';
import { buildUserAgent } from '../user-agent';
import { parseLocationforecast } from './met-norway-format';

const REQUEST_TIMEOUT_MS = 8000;
const MIN_CACHE_DURATION_MS = 30 * MINUTE_MS;
const THROTTLED_PAUSE_MS = 5 * MINUTE_MS;

function buildQuery({ lat, lon, altitudeM }: ForecastLocation): URLSearchParams {
  // The terms of service allow at most 4 decimals, and altitude must be an integer.
  const query = new URLSearchParams({ lat: lat.toFixed(4), lon: lon.toFixed(4) });
  if (altitudeM !== null) query.set('altitude', String(Math.round(altitudeM)));
  return query;
}

export function createMetNorwayWeatherProvider(
  config: Pick<Config, 'metNorwayUrl' | 'publicUrl'>,
  clock: Clock,
): WeatherProvider {
  let pausedUntil = 0;

  async function sendRequest(location: ForecastLocation, lastModified: string | null) {
    if (clock.getTimeMs() < pausedUntil) throw new Error('Requests are paused after status 429');

    const headers = new Headers({ 'user-agent': buildUserAgent(config.publicUrl) });
    if (lastModified !== null) headers.set('if-modified-since', lastModified);
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(`${config.metNorwayUrl}?${buildQuery(location)}`, {
      headers,
      signal,
    });

    if (response.status === 429) pausedUntil = clock.getTimeMs() + THROTTLED_PAUSE_MS;
    if (response.status === 203) process.emitWarning('MET_NORWAY_URL is a deprecated API version');
    return response;
  }

  return {
    sourceName: 'MET Norway',
    isSample: false,

    async fetchForecast(location, lastModified) {
      const response = await sendRequest(location, lastModified);
      const body = await response.text();
      const expiresAt = Math.max(
        Date.parse(response.headers.get('expires') ?? '') || 0,
        clock.getTimeMs() + MIN_CACHE_DURATION_MS,
      );

      if (response.status === 304) return { status: 'unchanged', expiresAt };
      if (response.status === 422) return { status: 'notCovered', expiresAt };
      if (!response.ok) throw new Error(`MET Norway returned status ${response.status}`);
      return {
        status: 'updated',
        expiresAt,
        lastModified: response.headers.get('last-modified'),
        ...parseLocationforecast(JSON.parse(body)),
      };
    },
  };
}

import { getTimeZone } from '@hiking/domain/time-zone';
import { compactSeries, mergeSteps, summarizeDays } from '@hiking/domain/weather';
import type { CacheEntry } from './repository';
import type { ForecastLocation, ProviderResponse, WeatherProvider } from './weather-provider';

/** Increment it when Forecast or WeatherSeries changes, so that stored entries are not reused. */
const ENTRY_FORMAT_VERSION = 1;

interface EntryUpdate {
  provider: WeatherProvider;
  location: ForecastLocation;
  response: ProviderResponse;
  nowMs: number;
}

/** The key names the provider, so that one provider's data is never served as another's. */
export function buildCacheKey(provider: WeatherProvider, location: ForecastLocation): string {
  const { lat, lon, altitudeM } = location;
  return [ENTRY_FORMAT_VERSION, provider.sourceName, lat, lon, altitudeM].join(':');
}

export function updateEntry(previous: CacheEntry | undefined, update: EntryUpdate): CacheEntry {
  const { provider, location, response, nowMs } = update;
  const { expiresAt } = response;
  if (response.status === 'unchanged' && previous !== undefined) return { ...previous, expiresAt };
  if (response.status !== 'updated') {
    return { forecast: null, series: null, lastModified: null, expiresAt };
  }

  const timeZone = getTimeZone(location);
  const steps = mergeSteps(previous?.series?.steps ?? [], response.steps);
  const fuelState = previous?.series?.fuelState ?? null;
  const series = compactSeries({ lat: location.lat, timeZone, steps, fuelState }, nowMs);
  const forecast = {
    issuedAt: response.issuedAt,
    sourceName: provider.sourceName,
    isSample: provider.isSample,
    periods: response.steps,
    days: summarizeDays(series),
  };
  return { forecast, series, lastModified: response.lastModified, expiresAt };
}

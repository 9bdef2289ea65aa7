import { ApiError } from '@hiking/api/errors';
import type { LatLon } from '@hiking/domain/geo';
import { DAY_MS, MINUTE_MS, SECOND_MS, type Clock } from '@hiking/domain/time';
import { getAreaCenter, type Forecast } from '@hiking/domain/weather';
import type { Database } from '../../database/database';
import type { Logger } from '../../http/logging';
import type { AttemptLimit, AttemptLimiter } from '../attempts/attempt-limiter';
import { getMountain } from '../catalog/service';
import { buildCacheKey, updateEntry } from './cache-entry';
import { deleteEntries, findEntry, upsertEntry, type CacheEntry } from './repository';
import type { ForecastLocation, WeatherProvider } from './weather-provider';

// MET Norway allows 20 requests in any second, which can span two of these windows.
const PROVIDER_LIMIT: AttemptLimit = {
  name: 'weatherFetches',
  maxAttempts: 10,
  windowMs: SECOND_MS,
};
const ADDRESS_LIMIT: AttemptLimit = {
  name: 'weatherFetchesPerAddress',
  maxAttempts: 60,
  windowMs: MINUTE_MS,
};
const OUTAGE_RETRY_DELAY_MS = MINUTE_MS;
// By then every step of the entry is in the past.
const ENTRY_RETENTION_MS = 10 * DAY_MS;

interface WeatherDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  attemptLimiter: AttemptLimiter;
  weatherProvider: WeatherProvider;
}

export type WeatherService = ReturnType<typeof createWeatherService>;

export function createWeatherService(dependencies: WeatherDependencies) {
  const { database, clock, logger, attemptLimiter, weatherProvider: provider } = dependencies;
  const pendingForecastByKey = new Map<string, Promise<Forecast | null>>();

  async function fetchEntry(location: ForecastLocation, previous: CacheEntry | undefined) {
    try {
      const response = await provider.fetchForecast(location, previous?.lastModified ?? null);
      return updateEntry(previous, { provider, location, response, nowMs: clock.getTimeMs() });
    } catch (error) {
      logger.warn({ err: error }, 'weather provider failed');
      if (!previous) throw new ApiError('unavailable', 'The weather provider is unavailable');
      return { ...previous, expiresAt: clock.getTimeMs() + OUTAGE_RETRY_DELAY_MS };
    }
  }

  /** Serves an expired entry when it cannot be refreshed; the app shows its age. */
  async function loadForecast(key: string, location: ForecastLocation, clientAddress: string) {
    const previous = await findEntry(database, key);
    if (previous && previous.expiresAt > clock.getTimeMs()) return previous.forecast;

    try {
      await attemptLimiter.consumeAttempt(ADDRESS_LIMIT, clientAddress);
      await attemptLimiter.consumeAttempt(PROVIDER_LIMIT, provider.sourceName);
    } catch (error) {
      if (!previous) throw error;
      return previous.forecast;
    }
    const entry = await fetchEntry(location, previous);
    await upsertEntry(database, key, entry);
    return entry.forecast;
  }

  /** Concurrent requests for one location share one load. */
  function getForecast(location: ForecastLocation, clientAddress: string) {
    const key = buildCacheKey(provider, location);
    const pendingForecast =
      pendingForecastByKey.get(key) ??
      loadForecast(key, location, clientAddress).finally(() => pendingForecastByKey.delete(key));
    pendingForecastByKey.set(key, pendingForecast);
    return pendingForecast;
  }

  return {
    async getMountainForecast(mountainId: string, clientAddress: string) {
      const { lat, lon, summitElevM } = await getMountain(database, mountainId);
      return getForecast({ lat, lon, altitudeM: summitElevM }, clientAddress);
    },

    getAreaForecast(position: LatLon, clientAddress: string) {
      return getForecast({ ...getAreaCenter(position), altitudeM: null }, clientAddress);
    },

    deleteExpiredForecasts: () => deleteEntries(database, clock.getTimeMs() - ENTRY_RETENTION_MS),
  };
}

import { MINUTE_MS } from '@hiking/domain/time';
import { listWeekDays, type Forecast } from '@hiking/domain/weather';
import { useQuery } from '@tanstack/react-query';
import { useAppRuntime } from '../../runtime/runtime-context';
import { useCurrentTimeMs, useIsOnline } from '../../ui';
import {
  fetchForecast,
  getTargetKey,
  readStoredForecast,
  storeForecast,
  type ForecastTarget,
} from './forecast-storage';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

export type MissingForecastCause = 'notCovered' | 'offline' | 'failed';

export interface ForecastState {
  /** The server's forecast, else the phone's copy while it still has a day left. */
  forecast: Forecast | null;
  /** Why the server gave no forecast. Null while loading and on success. */
  missingCause: MissingForecastCause | null;
  nowMs: number;
  retry: () => void;
}

export function useForecast(target: ForecastTarget): ForecastState {
  const { api, services } = useAppRuntime();
  const isOnline = useIsOnline();
  const nowMs = useCurrentTimeMs(MINUTE_MS);

  // The copy is a separate query so that it shows at once while a weak signal delays the request.
  const storedQuery = useQuery({
    queryKey: ['forecast', getTargetKey(target), 'stored'],
    queryFn: () => readStoredForecast(services.fileSystem, target),
  });
  const serverQuery = useQuery({
    queryKey: ['forecast', getTargetKey(target), 'server'],
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
    async queryFn() {
      const forecast = await fetchForecast(api, target);
      // A full disk must not hide the forecast.
      if (forecast) await storeForecast(services.fileSystem, target, forecast).catch(() => {});
      return forecast;
    },
  });

  function getMissingCause(): MissingForecastCause | null {
    if (serverQuery.data === null) return 'notCovered';
    if (serverQuery.isError) return isOnline ? 'failed' : 'offline';
    return null;
  }

  const forecast = serverQuery.data ?? storedQuery.data;
  return {
    forecast: forecast && listWeekDays(forecast, nowMs).length > 0 ? forecast : null,
    missingCause: getMissingCause(),
    nowMs,
    retry: () => void serverQuery.refetch(),
  };
}

import type { LatLon } from '@hiking/domain/geo';
import type { WeatherStep } from '@hiking/domain/weather';

export interface ForecastLocation extends LatLon {
  /** Null selects the ground height of the provider's own terrain model. */
  altitudeM: number | null;
}

export interface ForecastUpdate {
  status: 'updated';
  issuedAt: number;
  lastModified: string | null;
  /** In time order and not overlapping. */
  steps: WeatherStep[];
}

/** The location must not be requested again before `expiresAt`. */
export type ProviderResponse = { expiresAt: number } & (
  ForecastUpdate | { status: 'unchanged' | 'notCovered' }
);

export interface WeatherProvider {
  sourceName: string;
  isSample: boolean;
  /** `lastModified` is that of the previous response for `location`. Rejects on an outage. */
  fetchForecast(location: ForecastLocation, lastModified: string | null): Promise<ProviderResponse>;
}

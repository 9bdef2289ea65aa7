import type { Forecast, WeatherSeries } from '@hiking/domain/weather';
import type { JsonColumn } from '../../database/columns';

export interface WeatherTables {
  forecastCache: {
    key: string;
    /** Null where the provider has no coverage. */
    forecast: JsonColumn<Forecast | null>;
    series: JsonColumn<WeatherSeries | null>;
    lastModified: string | null;
    expiresAt: number;
  };
}

import type { Clock } from '@hiking/domain/time';
import type { Config } from './config';
import type { Database } from './database/database';
import type { EmailSender } from './features/auth/email-sender';
import type { PlantIdentifier } from './features/plants/plant-identifier';
import type { StoreGateways } from './features/purchases/store-gateway';
import type { PushSender } from './features/push/push-sender';
import type { WeatherProvider } from './features/weather/weather-provider';
import type { LogStream } from './http/logging';

/** The interfaces to the outside world. An entry point or a test chooses the implementations. */
export interface Adapters {
  clock: Clock;
  emailSender: EmailSender;
  plantIdentifier: PlantIdentifier;
  pushSender: PushSender;
  storeGateways: StoreGateways;
  weatherProvider: WeatherProvider;
  /** Defaults to standard output. */
  logStream?: LogStream;
}

export interface Dependencies extends Adapters {
  config: Config;
  database: Database;
}

import type { Config } from '../config';
import type { Adapters } from '../dependencies';
import { createAppStoreGateway } from './app-store-gateway';
import { createGooglePlayGateway } from './google-play-gateway';
import { createMetNorwayWeatherProvider } from './met-norway-weather-provider';
import { createLiteRtPlantIdentifier } from './plant-classifier/litert-plant-identifier';
import { createPlatformPushSender } from './platform-push-sender';
import { createSmtpEmailSender } from './smtp-email-sender';

/** No adapter opens a connection before its first use. */
export function createProductionAdapters(config: Config): Adapters {
  const clock = { getTimeMs: () => Date.now() };
  return {
    clock,
    emailSender: createSmtpEmailSender(config),
    plantIdentifier: createLiteRtPlantIdentifier(config),
    pushSender: createPlatformPushSender(config, clock),
    storeGateways: {
      apple: createAppStoreGateway(config),
      google: createGooglePlayGateway(config),
    },
    weatherProvider: createMetNorwayWeatherProvider(config, clock),
  };
}

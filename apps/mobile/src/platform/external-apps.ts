import type { LatLon } from '@hiking/domain/geo';

/** Each method rejects when no installed app can handle the request. */
export interface ExternalApps {
  openWebPage(url: string): Promise<void>;
  openDirections(destination: LatLon, label: string): Promise<void>;
}

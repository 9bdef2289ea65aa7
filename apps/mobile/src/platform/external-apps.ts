import type { LatLon } from '@hiking/domain/geo';

/** Each method rejects when no installed app can handle the request. */
export interface ExternalApps {
  openWebPage(url: string): Promise<void>;
  openDirections(destination: LatLon, label: string): Promise<void>;
  /** Shows the number; the user starts the call. Only Android can open an empty dialer. */
  openDialer(phoneNumber: string): Promise<void>;
  /** Shows a draft in the messaging app; without `phoneNumber`, the user picks the recipient. */
  openSms(message: { phoneNumber?: string; body: string }): Promise<void>;
}

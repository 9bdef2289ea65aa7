import type { LatLon } from '@hiking/domain/geo';
import type { Unsubscribe } from './subscription';

export interface LocationFix extends LatLon {
  /** Unix milliseconds. The first fix of a watch may be a cached one. */
  t: number;
  /** Altitude above mean sea level on both platforms, or null when the fix has none. */
  altM: number | null;
  /** Horizontal accuracy radius. */
  accM: number;
}

export type LocationErrorCode = 'permissionDenied' | 'providerDisabled' | 'positionUnavailable';

export interface LocationWatchOptions {
  /** The requested time between fixes. */
  intervalMs: number;
  onFix: (fix: LocationFix) => void;
  onError: (code: LocationErrorCode) => void;
}

export interface LocationProvider {
  /** Several watches can be active; the receiver runs at the shortest `intervalMs` among them. */
  watchPosition(options: LocationWatchOptions): Unsubscribe;
}

import { Platform } from 'react-native';
import {
  PositionError,
  type GeoCoordinates,
  type GeoError,
  type GeoPosition,
} from 'react-native-geolocation-service';
import type { LocationErrorCode, LocationFix } from '../../platform/location-provider';
import { getGeoidHeightM, type GeoidGrid } from './geoid';

/** iOS reports disabled location services with the same code as a lost signal. */
const IOS_SERVICE_DISABLED_MESSAGE = 'Location service is turned off';

/** Returns null for an invalid position: its accuracy is negative on iOS and 0 on Android. */
export function toLocationFix(
  { coords, timestamp }: GeoPosition,
  loadGeoidGrid: () => GeoidGrid,
): LocationFix | null {
  if (coords.accuracy <= 0) return null;
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    altM: getSeaLevelAltitudeM(coords, loadGeoidGrid),
    accM: coords.accuracy,
  };
}

function getSeaLevelAltitudeM(
  coords: GeoCoordinates,
  loadGeoidGrid: () => GeoidGrid,
): number | null {
  const { altitude, altitudeAccuracy, latitude: lat, longitude: lon } = coords;
  if (Platform.OS === 'ios') return (altitudeAccuracy ?? 0) > 0 ? altitude : null;
  // Android reports WGS84 ellipsoid height, and exactly 0 when the fix has no altitude.
  return altitude ? altitude - getGeoidHeightM(loadGeoidGrid(), { lat, lon }) : null;
}

export function toLocationErrorCode({ code, message }: GeoError): LocationErrorCode {
  if (code === PositionError.PERMISSION_DENIED) return 'permissionDenied';
  const isProviderDisabled =
    Platform.OS === 'ios'
      ? message === IOS_SERVICE_DISABLED_MESSAGE
      : code === PositionError.POSITION_UNAVAILABLE ||
        code === PositionError.SETTINGS_NOT_SATISFIED;
  return isProviderDisabled ? 'providerDisabled' : 'positionUnavailable';
}

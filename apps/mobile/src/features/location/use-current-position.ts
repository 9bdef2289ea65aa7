import { SECOND_MS } from '@hiking/domain/time';
import { useEffect, useState } from 'react';
import type { LocationErrorCode, LocationFix } from '../../platform/location-provider';
import { useServices } from '../../platform/services-context';
import { usePermission } from '../permissions';
import { useIsForeground } from './foreground';

const FIX_INTERVAL_MS = 2 * SECOND_MS;

export interface LocationStatus {
  fix: LocationFix | null;
  errorCode: LocationErrorCode | null;
}

/** Watches the position while `isEnabled`, location is granted and the app is in the foreground. */
export function useLocationStatus(isEnabled: boolean): LocationStatus {
  const { locationProvider } = useServices();
  const { isGranted } = usePermission('location');
  const isWatching = useIsForeground() && isGranted && isEnabled;
  const [status, setStatus] = useState<LocationStatus>({ fix: null, errorCode: null });

  useEffect(() => {
    if (!isWatching) return;
    return locationProvider.watchPosition({
      intervalMs: FIX_INTERVAL_MS,
      onFix: (fix) => setStatus({ fix, errorCode: null }),
      onError: (errorCode) => setStatus(({ fix }) => ({ fix, errorCode })),
    });
  }, [isWatching, locationProvider]);

  return isGranted ? status : { fix: null, errorCode: 'permissionDenied' };
}

export function useCurrentPosition(isEnabled: boolean): LocationFix | null {
  return useLocationStatus(isEnabled).fix;
}

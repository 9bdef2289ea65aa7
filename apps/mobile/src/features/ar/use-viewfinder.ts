import { computeDeclinationDeg, type CameraOrientation, type ViewSize } from '@hiking/domain/ar';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useCatalogState } from '../catalog/hooks';
import { useIsForeground } from '../location/foreground';
import type { CompassStatus } from './OrientationTracker';
import { useAlignment } from './use-alignment';
import { useSightedPeaks, useViewpoint } from './use-sighted-peaks';

export type Viewfinder = ReturnType<typeof useViewfinder>;

/** The position, orientation and peaks of a camera view of `size`. */
export function useViewfinder(size: ViewSize) {
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  const { viewpoint, errorCode } = useViewpoint(isActive);
  const { updateError: catalogError } = useCatalogState();
  const peaks = useSightedPeaks(viewpoint, size);
  const orientation = useSharedValue<CameraOrientation | null>(null);
  const [compassStatus, setCompassStatus] = useState<CompassStatus>('starting');
  const declinationDeg = useMemo(
    () => (viewpoint ? computeDeclinationDeg(viewpoint, viewpoint.t) : 0),
    [viewpoint],
  );

  function getStatus() {
    if (compassStatus === 'unavailable') return 'noCompass';
    if (viewpoint === null) return errorCode === 'providerDisabled' ? 'locationOff' : 'noFix';
    if (peaks === null) return catalogError ? 'noCatalog' : 'starting';
    if (peaks.length === 0) return 'noPeaks';
    return compassStatus;
  }

  return {
    ...useAlignment(orientation, size),
    status: getStatus(),
    /** False while the camera and the sensors must be off. */
    isActive,
    peaks: peaks ?? [],
    orientation,
    declinationDeg,
    setCompassStatus,
    size,
  } as const;
}

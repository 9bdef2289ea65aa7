import { computeDistanceM, type LatLon } from '@hiking/domain/geo';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useCurrentPosition } from '../location/use-current-position';

/** Smaller movements are ignored, so that GPS drift does not sort and search again. */
const MIN_MOVEMENT_M = 10;

/** Watches the position while the screen is focused. Returns null without the permission. */
export function useUserPosition(): LatLon | null {
  const fix = useCurrentPosition(useIsFocused());
  const [position, setPosition] = useState<LatLon | null>(null);

  if (fix === null) return null;
  if (position === null || computeDistanceM(position, fix) >= MIN_MOVEMENT_M) setPosition(fix);
  return position;
}

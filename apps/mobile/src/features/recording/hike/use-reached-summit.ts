import { computeDistanceM } from '@hiking/domain/geo';
import { SUMMIT_RADIUS_M } from '@hiking/domain/summit';
import { useState } from 'react';
import { useAppRuntime } from '../../../runtime/runtime-context';
import { useRecorderState } from '../use-recorder';

const BANNER_RADIUS_M = 1.5 * SUMMIT_RADIUS_M;

/** Returns the latest summit of the hike, until the hiker dismisses it or walks on. */
export function useReachedSummit() {
  const { catalog } = useAppRuntime();
  const { recordId, track } = useRecorderState();
  const [dismissedKey, setDismissedKey] = useState<string | null>(null);

  const summitId = track.summitIds.at(-1);
  const key = `${recordId}/${summitId}`;
  const summit = summitId === undefined ? undefined : catalog.getMountain(summitId);
  const position = track.lastAcceptedPoint;
  const isNear = summit && position && computeDistanceM(position, summit) <= BANNER_RADIUS_M;
  return {
    summit: isNear && key !== dismissedKey ? summit : null,
    dismissSummit: () => setDismissedKey(key),
  };
}

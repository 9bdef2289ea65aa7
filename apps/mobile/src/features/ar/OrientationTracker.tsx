import { smoothOrientation, type CameraOrientation } from '@hiking/domain/ar';
import { SECOND_MS } from '@hiking/domain/time';
import { useEffect, useState } from 'react';
import {
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../platform/services-context';
import type { Alignment } from './use-alignment';

/** iOS accepts the request for a compass that it lacks, so only a timeout detects that. */
const COMPASS_TIMEOUT_MS = 4 * SECOND_MS;
/** Substitutes for the duration of a callback's first frame, which is unknown. */
export const DEFAULT_FRAME_DURATION_MS = 16;

export type CompassStatus = 'starting' | 'ready' | 'unavailable';

interface OrientationTrackerProps {
  /** Receives the smoothed orientation on each frame, with a true heading and `alignment`. */
  orientation: SharedValue<CameraOrientation | null>;
  alignment: SharedValue<Alignment>;
  declinationDeg: number;
  /** Must be stable. */
  onStatusChange: (status: CompassStatus) => void;
}

/** Runs the sensors and a frame callback while it is mounted. */
export function OrientationTracker(props: OrientationTrackerProps) {
  const { orientation, alignment, declinationDeg, onStatusChange } = props;
  const { OrientationSensor } = useServices();
  const reading = useSharedValue<CameraOrientation | null>(null);
  const smoothedReading = useSharedValue<CameraOrientation | null>(null);
  const [hasReading, setHasReading] = useState(false);

  useFrameCallback(({ timeSincePreviousFrame }) => {
    if (reading.value === null) return;
    const elapsedMs = timeSincePreviousFrame ?? DEFAULT_FRAME_DURATION_MS;
    const smoothed = smoothOrientation(
      smoothedReading.value ?? reading.value,
      reading.value,
      elapsedMs,
    );
    smoothedReading.set(smoothed);
    orientation.set({
      headingDeg: smoothed.headingDeg + declinationDeg + alignment.value.headingDeg,
      pitchDeg: smoothed.pitchDeg + alignment.value.pitchDeg,
      rollDeg: smoothed.rollDeg,
    });
  });

  useAnimatedReaction(
    () => reading.value !== null,
    (isPresent, wasPresent) => {
      if (isPresent && !wasPresent) scheduleOnRN(setHasReading, true);
    },
  );

  useEffect(() => {
    if (hasReading) return onStatusChange('ready');
    const timer = setTimeout(() => onStatusChange('unavailable'), COMPASS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasReading, onStatusChange]);

  return <OrientationSensor reading={reading} />;
}

import { computeFocalLength, type CameraOrientation, type ViewSize } from '@hiking/domain/ar';
import { RADIANS_PER_DEGREE } from '@hiking/domain/geo';
import { useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The hiker's correction, which is added to the sensor's orientation. */
export type Alignment = Pick<CameraOrientation, 'headingDeg' | 'pitchDeg'>;

const NO_ALIGNMENT: Alignment = { headingDeg: 0, pitchDeg: 0 };
/** Gravity gives an accurate pitch, so only a wrong altitude needs correcting. */
const MAX_PITCH_CORRECTION_DEG = 10;
const MIN_DRAG_DISTANCE = 8;

/** Returns the alignment that moves the labels by a drag of `change`, in points. */
export function applyDrag(
  alignment: Alignment,
  change: { changeX: number; changeY: number },
  rollDeg: number,
  size: ViewSize,
): Alignment {
  'worklet';
  const rollRad = rollDeg * RADIANS_PER_DEGREE;
  const right = change.changeX * Math.cos(rollRad) - change.changeY * Math.sin(rollRad);
  const down = change.changeX * Math.sin(rollRad) + change.changeY * Math.cos(rollRad);
  const degreesPerPoint = 1 / computeFocalLength(size) / RADIANS_PER_DEGREE;
  const pitchDeg = alignment.pitchDeg + down * degreesPerPoint;
  return {
    headingDeg: alignment.headingDeg - right * degreesPerPoint,
    pitchDeg: clamp(pitchDeg, -MAX_PITCH_CORRECTION_DEG, MAX_PITCH_CORRECTION_DEG),
  };
}

export function useAlignment(orientation: SharedValue<CameraOrientation | null>, size: ViewSize) {
  const alignment = useSharedValue(NO_ALIGNMENT);
  const [isAligned, setIsAligned] = useState(false);
  const dragGesture = usePanGesture({
    minDistance: MIN_DRAG_DISTANCE,
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsAligned, true);
    },
    onUpdate: (change) => {
      'worklet';
      alignment.set(applyDrag(alignment.value, change, orientation.value?.rollDeg ?? 0, size));
    },
  });

  function resetAlignment(): void {
    alignment.set(NO_ALIGNMENT);
    setIsAligned(false);
  }

  return { alignment, dragGesture, isAligned, resetAlignment };
}

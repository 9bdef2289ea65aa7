import type { CameraOrientation } from '@hiking/domain/ar';
import { useEffect } from 'react';
import type { OrientationSensorProps } from '../../src/platform/orientation-sensor';

/** Returns a sensor that reports `orientation` once. Null is a phone without a compass. */
export function createFakeOrientationSensor(
  orientation: CameraOrientation | null = { headingDeg: 0, pitchDeg: 0, rollDeg: 0 },
) {
  return function FakeOrientationSensor({ reading }: OrientationSensorProps) {
    useEffect(() => reading.set(orientation), [reading]);
    return null;
  };
}

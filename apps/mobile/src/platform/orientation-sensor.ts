import type { CameraOrientation } from '@hiking/domain/ar';
import type { ComponentType } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export interface OrientationSensorProps {
  /** Receives each reading, with a magnetic heading. A phone without a compass never writes it. */
  reading: SharedValue<CameraOrientation | null>;
}

/** Runs the motion sensors while it is mounted, and draws nothing. */
export type OrientationSensor = ComponentType<OrientationSensorProps>;

import type { CameraOrientation } from '@hiking/domain/ar';
import { RADIANS_PER_DEGREE } from '@hiking/domain/geo';
import type { ValueRotation } from 'react-native-reanimated';

/**
 * Converts Reanimated's unadjusted quaternion, which rotates device axes (x right, y to the top
 * edge, z out of the screen) into world axes: east, north, up on Android and north, west, up on iOS.
 * Its yaw, pitch and roll are not used, because they are singular for an upright phone.
 * Returns null for the zero quaternion, which means that the sensor has delivered nothing.
 */
export function toCameraOrientation(
  { qw: w, qx: x, qy, qz }: ValueRotation,
  isAndroid: boolean,
): CameraOrientation | null {
  'worklet';
  if (w === 0 && x === 0 && qy === 0 && qz === 0) return null;
  // ReanimatedSensorListener.kt sends Android's (x, y, z) as (x, z, -y).
  const y = isAndroid ? -qz : qy;
  const z = isAndroid ? qy : qz;

  // The back camera looks along the device's negative z axis.
  const forwardX = -2 * (x * z + w * y);
  const forwardY = -2 * (y * z - w * x);
  const forwardUp = 2 * (x * x + y * y) - 1;
  const rightEdgeUp = 2 * (x * z - w * y);
  const topEdgeUp = 2 * (y * z + w * x);
  const east = isAndroid ? forwardX : -forwardY;
  const north = isAndroid ? forwardY : forwardX;

  return {
    headingDeg: Math.atan2(east, north) / RADIANS_PER_DEGREE,
    pitchDeg: Math.atan2(forwardUp, Math.hypot(east, north)) / RADIANS_PER_DEGREE,
    rollDeg: Math.atan2(-rightEdgeUp, topEdgeUp) / RADIANS_PER_DEGREE,
  };
}

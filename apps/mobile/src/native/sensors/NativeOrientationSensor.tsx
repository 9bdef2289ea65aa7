import { Platform } from 'react-native';
import {
  IOSReferenceFrame,
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
} from 'react-native-reanimated';
import type { OrientationSensorProps } from '../../platform/orientation-sensor';
import { toCameraOrientation } from './rotation';

const SENSOR_CONFIG = {
  // The app is locked to portrait, and the adjustment rebuilds the quaternion from Euler angles.
  adjustToInterfaceOrientation: false,
  // The default frame has an arbitrary heading. Android's rotation vector is magnetic too.
  iosReferenceFrame: IOSReferenceFrame.XMagneticNorthZVertical,
};

export function NativeOrientationSensor({ reading }: OrientationSensorProps) {
  const { sensor } = useAnimatedSensor(SensorType.ROTATION, SENSOR_CONFIG);
  const isAndroid = Platform.OS === 'android';

  useAnimatedReaction(
    () => sensor.value,
    (rotation) => reading.set(toCameraOrientation(rotation, isAndroid)),
  );
  return null;
}

import { Platform, Vibration } from 'react-native';
import ReactNativeHaptics from 'react-native-haptic-feedback';
import type { Haptics } from '../platform/haptics';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

// Three pulses. Android alternates pauses and durations; iOS takes only pauses.
const ANDROID_ALERT_PATTERN_MS = [0, 500, 250, 500, 250, 500];
const IOS_ALERT_PATTERN_MS = [0, 700, 700];

export const nativeHaptics: Haptics = {
  playFeedback: (feedback) => ReactNativeHaptics.trigger(HAPTIC_TYPES[feedback]),
  playAlertVibration: () =>
    Vibration.vibrate(Platform.OS === 'ios' ? IOS_ALERT_PATTERN_MS : ANDROID_ALERT_PATTERN_MS),
};

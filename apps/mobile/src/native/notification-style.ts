/** The name of a drawable in android/app/src/main/res. */
export const NOTIFICATION_ICON_NAME = 'ic_notification';

export const NOTIFICATION_COLOR = '#1F4D36';

/** The options that every notification of react-native-notify-kit shares. A tap opens the app. */
export const ANDROID_NOTIFICATION_OPTIONS = {
  smallIcon: NOTIFICATION_ICON_NAME,
  color: NOTIFICATION_COLOR,
  pressAction: { id: 'default' },
};

/** The name of a drawable in android/app/src/main/res. */
export const NOTIFICATION_ICON_NAME = 'ic_notification';

export const NOTIFICATION_COLOR = '#1F4D36';

import { Platform } from 'react-native';
import notifee, { AuthorizationStatus } from 'react-native-notify-kit';
import type { LocalNotifier } from '../platform/local-notifier';
import { NOTIFICATION_COLOR, NOTIFICATION_ICON_NAME } from './notification-style';

/** Created, with its translated name, in NotificationChannels.kt. */
const HIKE_ALERTS_CHANNEL_ID = 'hike_alerts';

export const nativeLocalNotifier: LocalNotifier = {
  async showNotification({ id, title, body }) {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return;
    await notifee.displayNotification({
      id,
      title: toNotificationText(title),
      body: toNotificationText(body),
      android: {
        channelId: HIKE_ALERTS_CHANNEL_ID,
        smallIcon: NOTIFICATION_ICON_NAME,
        color: NOTIFICATION_COLOR,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
    });
  },
  cancelNotification: (id) => notifee.cancelNotification(id),
};

/** On Android, the library parses the title and the body as HTML. */
function toNotificationText(text: string): string {
  if (Platform.OS === 'ios') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

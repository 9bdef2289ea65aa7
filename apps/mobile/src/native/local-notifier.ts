import { Platform } from 'react-native';
import notifee, { AuthorizationStatus, type Notification } from 'react-native-notify-kit';
import type { LocalNotifier } from '../platform/local-notifier';
import { ANDROID_NOTIFICATION_OPTIONS } from './notification-style';

/** Created, with its translated name, in NotificationChannels.kt. */
const HIKE_ALERTS_CHANNEL_ID = 'hike_alerts';

interface NotificationContent extends Pick<Notification, 'id' | 'data'> {
  title: string;
  body: string;
}

export const nativeLocalNotifier: LocalNotifier = {
  showNotification: (notification) => displayNotification(notification, HIKE_ALERTS_CHANNEL_ID),
  cancelNotification: (id) => notifee.cancelNotification(id),
};

export async function displayNotification(
  content: NotificationContent,
  channelId: string,
): Promise<void> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return;
  await notifee.displayNotification({
    ...content,
    title: toNotificationText(content.title),
    body: toNotificationText(content.body),
    android: { ...ANDROID_NOTIFICATION_OPTIONS, channelId },
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  });
}

/** On Android, the library parses the title and the body as HTML. */
function toNotificationText(text: string): string {
  if (Platform.OS === 'ios') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

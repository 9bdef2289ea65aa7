import { pushDataSchema } from '@hiking/api/push';
import { getApps } from '@react-native-firebase/app';
import {
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  setBackgroundMessageHandler,
} from '@react-native-firebase/messaging';
import notifee from 'react-native-notify-kit';
import * as v from 'valibot';
import type { PushService } from '../../platform/push-service';
import { displayNotification } from '../local-notifier';
import { OpenedPushes } from './opened-pushes';

async function displayPush(data: unknown): Promise<void> {
  if (!v.is(pushDataSchema, data)) return;
  const { title, body, tag, category } = data;
  await displayNotification({ title, body, data, ...(tag && { id: tag }) }, category);
}

/** Must run when the bundle loads, because a push starts the process without a screen. */
export function createFcmPushService(): PushService {
  const openedPushes = new OpenedPushes();
  // A build without google-services.json has no Firebase app.
  const messaging = getApps().length > 0 ? getMessaging() : null;

  if (messaging !== null) {
    onMessage(messaging, ({ data }) => displayPush(data));
    // In the background, the Firebase SDK displays a message that has a `notification`.
    setBackgroundMessageHandler(messaging, async ({ data, notification }) => {
      if (!notification) await displayPush(data);
    });
    onNotificationOpenedApp(messaging, ({ data }) => openedPushes.reportTap(data));
  }

  /** Both libraries read the intent of the current Activity. */
  async function reportLaunchTap(): Promise<void> {
    if (messaging === null) return;
    const notification =
      (await getInitialNotification(messaging)) ??
      (await notifee.getInitialNotification())?.notification;
    openedPushes.reportTap(notification?.data);
  }

  return {
    getToken: async () => messaging && { provider: 'fcm', token: await getToken(messaging) },
    async deleteToken() {
      if (messaging !== null) await deleteToken(messaging);
    },
    subscribeToTokenChanges: (listener) =>
      messaging === null ? () => {} : onTokenRefresh(messaging, () => listener()),
    subscribeToOpenedPushes(listener) {
      // After a failure, the app stays on its first screen.
      reportLaunchTap().catch(() => undefined);
      return openedPushes.subscribe((push) => {
        // notify-kit keeps each tap until it is read, and would report it to the next Activity.
        notifee.getInitialNotification().catch(() => undefined);
        listener(push);
      });
    },
  };
}

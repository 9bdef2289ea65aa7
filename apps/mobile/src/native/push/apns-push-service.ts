import PushNotificationIOS from '@react-native-community/push-notification-ios';
import type { PushService } from '../../platform/push-service';
import { ListenerSet } from '../../platform/subscription';
import { OpenedPushes } from './opened-pushes';

/** The delegate of react-native-notify-kit presents pushes in the foreground and reports taps. */
export function createApnsPushService(): PushService {
  const openedPushes = new OpenedPushes();
  const tokenListeners = new ListenerSet();
  let deviceToken: string | null = null;

  PushNotificationIOS.addEventListener('register', (token) => {
    deviceToken = token;
    tokenListeners.emit();
  });

  return {
    async getToken() {
      // Once the permission is granted, this call shows no prompt and only registers with APNs.
      if (deviceToken === null) await PushNotificationIOS.requestPermissions();
      return deviceToken === null ? null : { provider: 'apns', token: deviceToken };
    },
    async deleteToken() {
      deviceToken = null;
      // Despite its name, this call only unregisters from APNs.
      PushNotificationIOS.abandonPermissions();
    },
    subscribeToTokenChanges: (listener) => tokenListeners.add(listener),
    subscribeToOpenedPushes: (listener) => openedPushes.subscribe(listener),
  };
}

import notifee, { EventType, type Event } from 'react-native-notify-kit';
import { ListenerSet, type Unsubscribe } from '../platform/subscription';

const backgroundListeners = new ListenerSet<Event>();

/**
 * Reports notification events in every app state. The library keeps only one background handler,
 * so every adapter must subscribe through this function.
 */
export function subscribeToNotificationEvents(listener: (event: Event) => void): Unsubscribe {
  const removeBackgroundListener = backgroundListeners.add(listener);
  notifee.onBackgroundEvent(async (event) => backgroundListeners.emit(event));
  const removeForegroundListener = notifee.onForegroundEvent(listener);
  return () => {
    removeBackgroundListener();
    removeForegroundListener();
  };
}

export function subscribeToNotificationActions(
  notificationId: string,
  listener: (actionId: string) => void,
): Unsubscribe {
  return subscribeToNotificationEvents(({ type, detail: { notification, pressAction } }) => {
    if (type === EventType.ACTION_PRESS && notification?.id === notificationId && pressAction) {
      listener(pressAction.id);
    }
  });
}

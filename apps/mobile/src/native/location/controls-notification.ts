import { Platform } from 'react-native';
import notifee, { AndroidVisibility } from 'react-native-notify-kit';
import type { NotificationControls } from '../../platform/background-task';
import type { Unsubscribe } from '../../platform/subscription';
import { createSerialQueue } from '../../sync/serial-queue';
import { subscribeToNotificationActions } from '../notification-events';
import { ANDROID_NOTIFICATION_OPTIONS } from '../notification-style';

const NOTIFICATION_ID = 'controls';

/** Created, with its translated name, in NotificationChannels.kt. */
const CHANNEL_ID = 'controls';

/** Android only. The notification of react-native-background-actions cannot have buttons. */
export class ControlsNotification {
  private readonly enqueueChange = createSerialQueue();
  private shownControlsJson: string | null = null;

  constructor() {
    // Unlike the service's notification, this one outlives a killed process.
    void this.setControls(undefined);
  }

  /** Never rejects, since the task works without its controls. */
  async setControls(controls: NotificationControls | undefined): Promise<void> {
    const controlsJson = JSON.stringify(controls ?? null);
    if (Platform.OS !== 'android' || controlsJson === this.shownControlsJson) return;
    this.shownControlsJson = controlsJson;
    await this.enqueueChange(() =>
      controls ? displayControls(controls) : notifee.cancelNotification(NOTIFICATION_ID),
    ).catch((error) => console.warn('The controls notification failed to update', error));
  }

  subscribeToActions(listener: (actionId: string) => void): Unsubscribe {
    return subscribeToNotificationActions(NOTIFICATION_ID, listener);
  }
}

async function displayControls({ title, actions }: NotificationControls): Promise<void> {
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    android: {
      ...ANDROID_NOTIFICATION_OPTIONS,
      channelId: CHANNEL_ID,
      ongoing: true,
      autoCancel: false,
      // A touch on a locked phone in a pocket must not reach the buttons.
      visibility: AndroidVisibility.SECRET,
      actions: actions.map(({ id, label }) => ({ title: label, pressAction: { id } })),
    },
  });
}

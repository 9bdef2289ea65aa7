import { Platform } from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
} from 'react-native-notify-kit';
import type { SpeechNotification, SpeechSession } from '../../platform/speech-session';
import { createSerialQueue } from '../../sync/serial-queue';
import { subscribeToNotificationEvents } from '../notification-events';
import { NOTIFICATION_COLOR, NOTIFICATION_ICON_NAME } from '../notification-style';
import NativeAudioFocus from '../specs/NativeAudioFocus';

const NOTIFICATION_ID = 'playback';
const PAUSE_ACTION_ID = 'pause_playback';

/** Android runs notify-kit's foreground service, which is separate from the location service. */
export class NativeSpeechSession implements SpeechSession {
  private readonly enqueueChange = createSerialQueue();
  private onInterrupted: (() => void) | null = null;
  /** The foreground service's headless task, which keeps timers running, lasts until it resolves. */
  private serviceTask = Promise.resolve();
  private finishServiceTask: (() => void) | null = null;

  constructor() {
    NativeAudioFocus.onFocusLost(() => this.onInterrupted?.());
    if (Platform.OS !== 'android') return;
    notifee.registerForegroundService(() => this.serviceTask);
    subscribeToNotificationEvents(({ type, detail }) => {
      const isPause = type === EventType.ACTION_PRESS && detail.pressAction?.id === PAUSE_ACTION_ID;
      if (isPause) this.onInterrupted?.();
    });
  }

  isActive(): boolean {
    return this.onInterrupted !== null;
  }

  startSession(notification: SpeechNotification, onInterrupted: () => void): Promise<boolean> {
    this.onInterrupted = onInterrupted;
    return this.enqueueChange(async () => {
      // Android can refuse a service that starts in the background; the speech is still attempted.
      if (Platform.OS === 'android') await this.startService(notification).catch(logServiceError);
      return NativeAudioFocus.requestFocus();
    });
  }

  stopSession(): void {
    if (!this.isActive()) return;
    this.onInterrupted = null;
    this.enqueueChange(async () => {
      NativeAudioFocus.abandonFocus();
      if (Platform.OS !== 'android') return;
      this.finishServiceTask?.();
      await notifee.stopForegroundService();
    }).catch(logServiceError);
  }

  private async startService({ title, featureName, pauseLabel }: SpeechNotification) {
    this.serviceTask = new Promise((resolve) => (this.finishServiceTask = resolve));
    const channelId = await notifee.createChannel({
      id: NOTIFICATION_ID,
      name: featureName,
      importance: AndroidImportance.LOW,
      vibration: false,
    });
    await notifee.displayNotification({
      id: NOTIFICATION_ID,
      title,
      body: featureName,
      android: {
        channelId,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
        ],
        smallIcon: NOTIFICATION_ICON_NAME,
        color: NOTIFICATION_COLOR,
        visibility: AndroidVisibility.PUBLIC,
        pressAction: { id: 'default' },
        actions: [{ title: pauseLabel, pressAction: { id: PAUSE_ACTION_ID } }],
      },
    });
  }
}

function logServiceError(error: unknown): void {
  console.warn('The mediaPlayback foreground service failed', error);
}

import { Platform } from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from 'react-native-notify-kit';
import type { SpeechNotification, SpeechSession } from '../../platform/speech-session';
import { createSerialQueue } from '../../sync/serial-queue';
import { subscribeToNotificationActions } from '../notification-events';
import { ANDROID_NOTIFICATION_OPTIONS } from '../notification-style';
import NativeAudioFocus from '../specs/NativeAudioFocus';

const NOTIFICATION_ID = 'playback';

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
    subscribeToNotificationActions(NOTIFICATION_ID, () => this.onInterrupted?.());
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
        ...ANDROID_NOTIFICATION_OPTIONS,
        channelId,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
        ],
        visibility: AndroidVisibility.PUBLIC,
        actions: [{ title: pauseLabel, pressAction: { id: 'pause' } }],
      },
    });
  }
}

function logServiceError(error: unknown): void {
  console.warn('The mediaPlayback foreground service failed', error);
}

import type { HapticFeedback, Haptics } from '../../src/platform/haptics';
import type { LocalNotification, LocalNotifier } from '../../src/platform/local-notifier';

export class FakeHaptics implements Haptics {
  readonly playedFeedback: HapticFeedback[] = [];
  alertVibrationCount = 0;

  playFeedback(feedback: HapticFeedback) {
    this.playedFeedback.push(feedback);
  }

  playAlertVibration() {
    this.alertVibrationCount += 1;
  }
}

export class FakeLocalNotifier implements LocalNotifier {
  readonly shownNotifications: LocalNotification[] = [];
  readonly canceledIds: string[] = [];

  async showNotification(notification: LocalNotification) {
    this.shownNotifications.push(notification);
  }

  async cancelNotification(id: string) {
    this.canceledIds.push(id);
  }
}

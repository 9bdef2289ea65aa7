import type { i18n as I18n } from 'i18next';
import type { Formatter } from '../../../i18n';
import type { LocalNotification } from '../../../platform/local-notifier';
import type { Services } from '../../../platform/services';

/** Text for notifications, in the current language and units. */
export interface Localization {
  i18n: I18n;
  getFormatter: () => Formatter;
}

/** Shows an alert as a notification with a vibration, so that it needs no visible screen. */
export class Alerter {
  private readonly activeIds = new Set<string>();

  constructor(private readonly services: Pick<Services, 'haptics' | 'localNotifier'>) {}

  /** A refused or failed notification is ignored, since the phone still vibrates. */
  showAlert(notification: LocalNotification): void {
    this.services.haptics.playAlertVibration();
    this.services.localNotifier.showNotification(notification).catch(() => undefined);
  }

  /** Alerts once when `isActive` becomes true, and withdraws the alert when it becomes false. */
  setCondition(
    id: string,
    isActive: boolean,
    buildText: () => Omit<LocalNotification, 'id'>,
  ): void {
    if (isActive === this.activeIds.has(id)) return;
    if (isActive) {
      this.activeIds.add(id);
      this.showAlert({ id, ...buildText() });
    } else {
      this.activeIds.delete(id);
      this.services.localNotifier.cancelNotification(id).catch(() => undefined);
    }
  }
}

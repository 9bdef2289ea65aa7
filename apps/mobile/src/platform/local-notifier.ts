export interface LocalNotification {
  /** A notification replaces the visible one that has the same id. */
  id: string;
  title: string;
  body: string;
}

/** Shows notifications that sound and vibrate while the screen is off. */
export interface LocalNotifier {
  /** Resolves without effect when notifications are not permitted. */
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
}

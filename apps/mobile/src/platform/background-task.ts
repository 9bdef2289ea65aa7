import type { Unsubscribe } from './subscription';

/** Android shows these in a second notification, which a secure lock screen hides. */
export interface NotificationControls {
  title: string;
  /** At most three. */
  actions: readonly { id: string; label: string }[];
}

export interface BackgroundNotification {
  title: string;
  body: string;
  controls?: NotificationControls | undefined;
}

/**
 * Keeps the process and its location watches running while the screen is off. The platform allows
 * one task, so recording and crew sharing use the same one.
 */
export interface BackgroundTask {
  /** Must be called in the foreground with location granted; rejects otherwise. */
  start(notification: BackgroundNotification): Promise<void>;
  updateNotification(notification: BackgroundNotification): Promise<void>;
  stop(): Promise<void>;
  /** Reports each pressed action of `controls`, also with no screen mounted. */
  subscribeToActions(listener: (actionId: string) => void): Unsubscribe;
}

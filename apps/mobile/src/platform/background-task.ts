export interface BackgroundNotification {
  title: string;
  body: string;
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
}

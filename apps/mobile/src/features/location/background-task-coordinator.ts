import type { BackgroundNotification, BackgroundTask } from '../../platform/background-task';
import { coalesceRuns } from '../../sync/coalesce-runs';

/**
 * Shares the platform's single background task. It runs while anyone holds it, and its
 * notification has the first title, the first controls and every holder's body.
 */
export class BackgroundTaskCoordinator {
  private readonly notificationsByHolder = new Map<object, BackgroundNotification>();
  /** Null while the task is stopped. */
  private shownNotification: BackgroundNotification | null = null;
  private readonly synchronizeTask = coalesceRuns(() => this.applyHolders());

  constructor(private readonly backgroundTask: BackgroundTask) {}

  /**
   * Holds the task, or updates the holder's notification. Rejects when the task cannot start, which
   * it can only in the foreground; the holder must then acquire it again.
   */
  acquireTask(holder: object, notification: BackgroundNotification): Promise<void> {
    this.notificationsByHolder.set(holder, notification);
    return this.synchronizeTask();
  }

  releaseTask(holder: object): Promise<void> {
    this.notificationsByHolder.delete(holder);
    return this.synchronizeTask();
  }

  private async applyHolders(): Promise<void> {
    const { shownNotification } = this;
    const notifications = [...this.notificationsByHolder.values()];
    if (notifications[0] === undefined) {
      this.shownNotification = null;
      if (shownNotification !== null) await this.backgroundTask.stop();
      return;
    }

    const notification = {
      title: notifications[0].title,
      body: notifications.map(({ body }) => body).join(' · '),
      controls: notifications.find(({ controls }) => controls)?.controls,
    };
    if (shownNotification === null) {
      await this.startTask(notification);
    } else if (JSON.stringify(notification) !== JSON.stringify(shownNotification)) {
      await this.backgroundTask.updateNotification(notification);
    }
    this.shownNotification = notification;
  }

  private async startTask(notification: BackgroundNotification): Promise<void> {
    const holders = [...this.notificationsByHolder.keys()];
    try {
      await this.backgroundTask.start(notification);
    } catch (error) {
      for (const holder of holders) this.notificationsByHolder.delete(holder);
      throw error;
    }
  }
}

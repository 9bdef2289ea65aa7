import type { BackgroundNotification, BackgroundTask } from '../../src/platform/background-task';
import type {
  LocationErrorCode,
  LocationFix,
  LocationProvider,
  LocationWatchOptions,
} from '../../src/platform/location-provider';
import { ListenerSet } from '../../src/platform/subscription';

export class FakeLocationProvider implements LocationProvider {
  watches: LocationWatchOptions[] = [];

  watchPosition(options: LocationWatchOptions) {
    this.watches = [...this.watches, options];
    return () => {
      this.watches = this.watches.filter((watch) => watch !== options);
    };
  }

  emitFix(fix: LocationFix) {
    for (const watch of this.watches) watch.onFix(fix);
  }

  emitError(code: LocationErrorCode) {
    for (const watch of this.watches) watch.onError(code);
  }
}

export class FakeBackgroundTask implements BackgroundTask {
  /** Null while the task is stopped. */
  notification: BackgroundNotification | null = null;
  startCount = 0;
  /** When set, `start` rejects with it. */
  startError: Error | null = null;

  private readonly actionListeners = new ListenerSet<string>();

  get isRunning() {
    return this.notification !== null;
  }

  async start(notification: BackgroundNotification) {
    this.startCount += 1;
    if (this.startError) throw this.startError;
    this.notification = notification;
  }

  async updateNotification(notification: BackgroundNotification) {
    if (this.isRunning) this.notification = notification;
  }

  async stop() {
    this.notification = null;
  }

  subscribeToActions(listener: (actionId: string) => void) {
    return this.actionListeners.add(listener);
  }

  pressAction(actionId: string) {
    this.actionListeners.emit(actionId);
  }
}

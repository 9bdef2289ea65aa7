import { createStore } from 'zustand/vanilla';
import type { BackgroundNotification, BackgroundTask } from '../../src/platform/background-task';
import { ListenerSet, type Unsubscribe } from '../../src/platform/subscription';

/** Holds the persistent notification for the panel to show. */
export class SimulatedBackgroundTask implements BackgroundTask {
  readonly store = createStore<{ notification: BackgroundNotification | null }>(() => ({
    notification: null,
  }));

  private readonly actionListeners = new ListenerSet<string>();

  async start(notification: BackgroundNotification): Promise<void> {
    this.store.setState({ notification });
  }

  async updateNotification(notification: BackgroundNotification): Promise<void> {
    if (this.store.getState().notification !== null) this.store.setState({ notification });
  }

  async stop(): Promise<void> {
    this.store.setState({ notification: null });
  }

  subscribeToActions(listener: (actionId: string) => void): Unsubscribe {
    return this.actionListeners.add(listener);
  }

  pressAction(actionId: string): void {
    this.actionListeners.emit(actionId);
  }
}

import type { HostInstance } from 'react-native';
import { ListenerSet } from '../../../platform/subscription';

function waitForFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/** A view to capture, and the count of its parts that are still loading. */
export class CaptureTarget {
  private view: HostInstance | null = null;
  private pendingLoadCount = 0;
  private readonly idleListeners = new ListenerSet();

  setView(view: HostInstance | null): void {
    this.view = view;
  }

  /** Delays `waitUntilDrawn` until the returned function is called. */
  beginLoad(): () => void {
    this.pendingLoadCount += 1;
    return () => {
      this.pendingLoadCount -= 1;
      if (this.pendingLoadCount === 0) this.idleListeners.emit();
    };
  }

  /** Resolves with the complete view, or with null if it was unmounted meanwhile. */
  async waitUntilDrawn(): Promise<HostInstance | null> {
    do {
      if (this.pendingLoadCount > 0) await this.waitUntilIdle();
      await waitForFrame();
    } while (this.pendingLoadCount > 0);
    return this.view;
  }

  private waitUntilIdle(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.idleListeners.add(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}

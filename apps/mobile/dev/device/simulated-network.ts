import type { FetchFunction } from '@hiking/api/client';
import type { NetworkMonitor } from '../../src/platform/network-monitor';
import { createPersistentStore } from './persistent-store';

export class SimulatedNetwork implements NetworkMonitor {
  readonly store = createPersistentStore('network', { isOnline: true });

  readonly fetch: FetchFunction = async (url, init) => {
    if (!this.isOnline()) throw new TypeError('Network request failed');
    return fetch(url, init);
  };

  constructor() {
    window.addEventListener('online', () => this.setOnline(true));
    window.addEventListener('offline', () => this.setOnline(false));
  }

  isOnline(): boolean {
    return this.store.getState().isOnline;
  }

  setOnline(isOnline: boolean): void {
    this.store.setState({ isOnline });
  }

  subscribe(listener: (isOnline: boolean) => void) {
    return this.store.subscribe(({ isOnline }) => listener(isOnline));
  }
}

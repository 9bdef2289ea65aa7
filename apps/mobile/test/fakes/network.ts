import type { FetchFunction } from '@hiking/api/client';
import type { NetworkMonitor } from '../../src/platform/network-monitor';
import { ListenerSet } from '../../src/platform/subscription';

/** Rejects as React Native's `fetch` does without a connection. */
export const fetchOffline: FetchFunction = () =>
  Promise.reject(new TypeError('Network request failed'));

export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new ListenerSet<boolean>();

  isOnline = () => this.isConnected;

  subscribe = (listener: (isOnline: boolean) => void) => this.listeners.add(listener);

  setOnline(isOnline: boolean) {
    if (isOnline === this.isConnected) return;
    this.isConnected = isOnline;
    this.listeners.emit(isOnline);
  }
}

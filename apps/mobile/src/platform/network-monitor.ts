import type { Unsubscribe } from './subscription';

/** The connectivity that the OS reports. The server can be unreachable while it is online. */
export interface NetworkMonitor {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

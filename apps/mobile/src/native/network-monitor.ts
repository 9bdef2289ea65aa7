import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../platform/network-monitor';
import { ListenerSet } from '../platform/subscription';

export function createNativeNetworkMonitor(): NetworkMonitor {
  const listeners = new ListenerSet<boolean>();
  let isOnline = true;

  // The default configuration polls a Google address, every 5 s while there is no signal.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === isOnline) return;
    isOnline = isConnected;
    listeners.emit(isOnline);
  });
  // iOS delivers no connectivity events to a suspended app.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });

  return { isOnline: () => isOnline, subscribe: (listener) => listeners.add(listener) };
}

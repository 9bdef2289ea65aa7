import { AppState } from 'react-native';
import type { SessionStore } from '../features/session/session-store';
import type { NetworkMonitor } from '../platform/network-monitor';
import type { Unsubscribe } from '../platform/subscription';

export function subscribeToForegrounding(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
  return () => subscription.remove();
}

export function subscribeToReconnection(
  networkMonitor: NetworkMonitor,
  listener: () => void,
): Unsubscribe {
  return networkMonitor.subscribe((isOnline) => {
    if (isOnline) listener();
  });
}

/** Calls `listener` when the signed-in account gets a new token. */
export function subscribeToTokenChange(
  sessionStore: SessionStore,
  listener: () => void,
): Unsubscribe {
  return sessionStore.store.subscribe(({ session }, { session: previousSession }) => {
    const isSameUser = session?.user.id === previousSession?.user.id;
    if (isSameUser && session?.token !== previousSession?.token) listener();
  });
}

import { AppState } from 'react-native';
import type { SessionStore } from '../features/session/session-store';
import type { Unsubscribe } from '../platform/subscription';

/** Calls `listener` when the app enters the foreground and when the account gets a new token. */
export function subscribeToSyncTriggers(
  sessionStore: SessionStore,
  listener: () => void,
): Unsubscribe {
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
  const unsubscribeFromSession = sessionStore.store.subscribe(
    ({ session }, { session: previousSession }) => {
      const isSameUser = session?.user.id === previousSession?.user.id;
      if (isSameUser && session?.token !== previousSession?.token) listener();
    },
  );

  return () => {
    appStateSubscription.remove();
    unsubscribeFromSession();
  };
}

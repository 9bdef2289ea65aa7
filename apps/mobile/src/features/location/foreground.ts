import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../platform/subscription';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}

/** Reads a store that changes with each fix, without rendering while the screen is off. */
export function useForegroundStore<State>(store: StoreApi<State>): State {
  const isForeground = useIsForeground();
  const subscribe = useCallback(
    (listener: () => void) => (isForeground ? store.subscribe(listener) : () => {}),
    [isForeground, store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}

import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../platform/services-context';

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => networkMonitor.subscribe(listener),
    [networkMonitor],
  );
  return useSyncExternalStore(subscribe, () => networkMonitor.isOnline());
}

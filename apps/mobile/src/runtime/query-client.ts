import { MINUTE_MS } from '@hiking/domain/time';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../platform/network-monitor';

export function createQueryClient(networkMonitor: NetworkMonitor): QueryClient {
  onlineManager.setOnline(networkMonitor.isOnline());
  onlineManager.setEventListener((setOnline) => networkMonitor.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) =>
      setFocused(status === 'active'),
    );
    return () => subscription.remove();
  });

  // Requests also run offline and are not retried, so a screen shows its cached data or its error
  // state at once. Stale and failed queries refetch on reconnection and on foregrounding.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: MINUTE_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

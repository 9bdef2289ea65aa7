import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { useServices } from '../platform/services-context';
import { getAppRuntime, type AppRuntime } from './app-runtime';
import { AccountRuntimeContext, AppRuntimeContext, useAppRuntime } from './runtime-context';

/** Renders nothing for the few frames in which the runtime reads the keychain. */
export function RuntimeProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    getAppRuntime(services).then(setRuntime, showBoundary);
  }, [services, showBoundary]);

  if (runtime === null) return null;
  return (
    <AppRuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <AccountProvider>{children}</AccountProvider>
      </QueryClientProvider>
    </AppRuntimeContext>
  );
}

/** Remounts `children` for each account, so that no component state passes between accounts. */
function AccountProvider({ children }: { children: ReactNode }) {
  const { account } = useStore(useAppRuntime().accountStore);
  return (
    <AccountRuntimeContext key={account?.userId} value={account}>
      {children}
    </AccountRuntimeContext>
  );
}

import { createContext, useContext } from 'react';
import type { AccountRuntime } from './account-runtime';
import type { AppRuntime } from './app-runtime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);
export const AccountRuntimeContext = createContext<AccountRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const appRuntime = useContext(AppRuntimeContext);
  if (appRuntime === null) throw new Error('useAppRuntime requires an AppRuntimeContext provider');
  return appRuntime;
}

export function useAccountRuntime(): AccountRuntime {
  const accountRuntime = useContext(AccountRuntimeContext);
  if (accountRuntime === null) throw new Error('useAccountRuntime requires a signed-in account');
  return accountRuntime;
}

import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type * as v from 'valibot';
import { getAccountDirectory } from '../database/account-directory';
import { useServices } from '../platform/services-context';
import { useAccountRuntime } from '../runtime/runtime-context';
import { loadPersistentStore } from './persistent-store';

export interface AccountStateDefinition<State> {
  fileName: string;
  schema: v.GenericSchema<unknown, State>;
  defaultState: State;
}

const skipSubscription = () => () => {};

/**
 * Keeps a convenience state, such as the last map camera, in the account's directory. `state` is
 * undefined while it loads. A failed write is dropped, so this must not hold user content.
 */
export function useAccountState<State>({ fileName, ...options }: AccountStateDefinition<State>) {
  const { fileSystem } = useServices();
  const path = `${getAccountDirectory(fileSystem, useAccountRuntime().userId)}/${fileName}`;
  const { data: persistentStore } = useQuery({
    queryKey: ['accountState', path],
    queryFn: () =>
      loadPersistentStore<State>({
        ...options,
        readText: () => fileSystem.readText(path),
        writeText: (text) => fileSystem.writeText(path, text),
      }),
    staleTime: Infinity,
  });
  const store = persistentStore?.store;
  const state = useSyncExternalStore(store?.subscribe ?? skipSubscription, () => store?.getState());

  function updateState(update: (state: State) => State): void {
    persistentStore?.updateState(update).catch(() => undefined);
  }

  return { state, updateState };
}

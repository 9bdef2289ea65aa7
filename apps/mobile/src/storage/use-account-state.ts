import { useQuery, useQueryClient } from '@tanstack/react-query';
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

/**
 * Keeps a convenience state, such as the last map camera, in the account's directory. `state` is
 * undefined while it loads. A failed write is dropped, so this must not hold user content.
 */
export function useAccountState<State>({ fileName, ...options }: AccountStateDefinition<State>) {
  const { fileSystem } = useServices();
  const queryClient = useQueryClient();
  const path = `${getAccountDirectory(fileSystem, useAccountRuntime().userId)}/${fileName}`;
  const queryKey = ['accountState', path];
  const { data: persistentStore } = useQuery({
    queryKey,
    queryFn: () =>
      loadPersistentStore<State>({
        ...options,
        readText: () => fileSystem.readText(path),
        writeText: (text) => fileSystem.writeText(path, text),
      }),
    staleTime: Infinity,
    structuralSharing: false,
  });

  function updateState(update: (state: State) => State): void {
    persistentStore?.updateState(update).then(
      // A new object makes the query's observers render the new state.
      () => queryClient.setQueryData(queryKey, { ...persistentStore }),
      () => undefined,
    );
  }

  return { state: persistentStore?.store.getState(), updateState };
}

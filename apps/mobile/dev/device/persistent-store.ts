import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Device state outlives a page reload, which stands for a kill and relaunch of the app. */
export function createPersistentStore<State extends object>(
  name: string,
  initialState: State,
): StoreApi<State> {
  return createStore<State>()(persist(() => initialState, { name: `simulator.${name}` }));
}

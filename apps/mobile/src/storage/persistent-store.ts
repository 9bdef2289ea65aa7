import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface PersistentStoreOptions<State> {
  schema: v.GenericSchema<unknown, State>;
  /** Used when the stored text is missing, unreadable or rejected by `schema`. */
  defaultState: NoInfer<State>;
  readText: () => Promise<string | null>;
  writeText: (text: string) => Promise<void>;
}

interface PersistentStore<State> {
  store: StoreApi<State>;
  /**
   * Writes the result of `update` and then publishes it. Updates run one at a time. A failed write
   * rejects and leaves the state unchanged.
   */
  updateState: (update: (state: State) => State) => Promise<void>;
}

/** Loads a small JSON state into a store. */
export async function loadPersistentStore<State>({
  schema,
  defaultState,
  readText,
  writeText,
}: PersistentStoreOptions<State>): Promise<PersistentStore<State>> {
  const storedText = await readText().catch(() => null);
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), storedText);
  const store = createStore<State>(() => (result.success ? result.output : defaultState));
  let previousUpdate: Promise<unknown> = Promise.resolve();

  async function applyUpdate(update: (state: State) => State): Promise<void> {
    const nextState = update(store.getState());
    const nextText = JSON.stringify(nextState);
    if (nextText === JSON.stringify(store.getState())) return;
    await writeText(nextText);
    store.setState(nextState, true);
  }

  return {
    store,
    updateState(update) {
      const currentUpdate = previousUpdate.then(() => applyUpdate(update));
      previousUpdate = Promise.allSettled([currentUpdate]);
      return currentUpdate;
    },
  };
}

/** Resolves once the state of a zustand `store` satisfies `predicate`. */
export function waitForState(store, predicate): Promise<void> {
  return new Promise((resolve) => {
    const checkState = (state) => predicate(state) && resolve();
    store.subscribe(checkState);
    checkState(store.getState());
  });
}

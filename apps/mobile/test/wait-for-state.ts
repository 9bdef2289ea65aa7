/** Resolves with the first state of a zustand `store` that satisfies `predicate`. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const checkState = (state) => {
      if (predicate(state)) resolve(state);
    };
    store.subscribe(checkState);
    checkState(store.getState());
  });
}

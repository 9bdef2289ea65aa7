const cleanupFunctions: (() => unknown)[] = [];

/** Runs `cleanup` after the current test. */
export function addCleanup(cleanup: () => unknown) {
  cleanupFunctions.push(cleanup);
}

export async function runCleanups() {
  for (const cleanup of cleanupFunctions.splice(0).reverse()) await cleanup();
}

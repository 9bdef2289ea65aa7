/**
 * Returns a function that runs `task` with no overlap. Calls made during a run share one further
 * run, so each caller's promise settles with a run that started after its call.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}

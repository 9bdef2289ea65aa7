/** A long computation that yields between its steps, so that a phone can run it in slices. */
export type Steps<Result = void> = Generator<void, Result, void>;

/** Runs all of `steps` synchronously. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

import type { Steps } from '@hiking/terrain/steps';

const SLICE_DURATION_MS = 20;

/** Runs all of `steps`, and lets touches, renders and location fixes run between slices of them. */
export async function runInSlices<Result>(steps: Steps<Result>): Promise<Result> {
  let sliceStartMs = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}

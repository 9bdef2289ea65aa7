/** Lets pending touches, renders and location fixes run between two slices of long work. */
export function yieldToEventLoop(completedFraction: number): Promise<void> | undefined {
  // Work that fits in one slice needs no timer, which does not fire in the background.
  if (completedFraction >= 1) return undefined;
  return new Promise((resolve) => setTimeout(resolve, 0));
}

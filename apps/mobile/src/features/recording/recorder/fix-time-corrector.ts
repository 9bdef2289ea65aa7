import { SECOND_MS } from '@hiking/domain/time';

/** A smaller difference between a fix's time and the phone's clock is delivery latency. */
const MAX_LATENCY_MS = 10 * SECOND_MS;

/**
 * Converts fix times to the phone's clock. Android can stamp fixes with satellite time, so on a
 * phone whose clock is ahead, every fix would look cached and be dropped.
 */
export class FixTimeCorrector {
  private offsetMs = 0;
  private previous: { t: number; ageMs: number } | null = null;

  correctTime(t: number, nowMs: number): number {
    const { previous } = this;
    const ageMs = nowMs - t;
    this.previous = { t, ageMs };
    // A clock offset gives consecutive fixes the same age, which a cache or a backlog does not.
    const hasSteadyAge =
      previous !== null &&
      Math.abs(ageMs - previous.ageMs) < Math.min(MAX_LATENCY_MS, (t - previous.t) / 2);
    if (hasSteadyAge && Math.abs(ageMs - this.offsetMs) > MAX_LATENCY_MS) this.offsetMs = ageMs;
    return t + this.offsetMs;
  }
}

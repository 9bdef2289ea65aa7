import type { Clock } from '@hiking/domain/time';

/** A timeout that `checkDeadline` can also trigger, because timers stop in the background. */
export class DeadlineTimer {
  private readonly clock: Clock;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private deadline: { timeMs: number; runCallback: () => void } | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Replaces the scheduled callback. */
  schedule(delayMs: number, callback: () => void): void {
    const runCallback = () => {
      this.cancel();
      callback();
    };
    this.cancel();
    this.timer = setTimeout(runCallback, delayMs);
    this.deadline = { timeMs: this.clock.getTimeMs() + delayMs, runCallback };
  }

  checkDeadline(): void {
    if (this.deadline && this.clock.getTimeMs() >= this.deadline.timeMs)
      this.deadline.runCallback();
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.deadline = null;
  }
}

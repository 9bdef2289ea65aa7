import type { Clock } from '@hiking/domain/time';

export class FakeClock implements Clock {
  /** The default is 09:00 KST on 10 October 2026. */
  constructor(public timeMs = Date.UTC(2026, 9, 10)) {}

  getTimeMs() {
    return this.timeMs;
  }

  advanceTime(durationMs: number) {
    this.timeMs += durationMs;
  }
}

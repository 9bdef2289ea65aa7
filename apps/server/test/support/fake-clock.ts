export class FakeClock {
  constructor(private timeMs = Date.parse('2026-10-17T00:00:00Z')) {}

  getTimeMs() {
    return this.timeMs;
  }

  setTime(timeMs) {
    this.timeMs = timeMs;
  }

  advanceTime(durationMs) {
    this.timeMs += durationMs;
  }
}

import type { Clock } from '@hiking/domain/time';
import { createPersistentStore } from './persistent-store';

/** Real time plus an offset, which grows while a walk runs faster than real time. */
export class SimulatedClock implements Clock {
  readonly store = createPersistentStore('clock', { offsetMs: 0 });

  getTimeMs(): number {
    return Date.now() + this.store.getState().offsetMs;
  }

  advanceTime(durationMs: number): void {
    this.store.setState(({ offsetMs }) => ({ offsetMs: offsetMs + Math.round(durationMs) }));
  }
}

import { MINUTE_MS, SECOND_MS } from '@hiking/domain/time';
import type { OutboxEntry, QueueName } from './outbox-entry';

const INITIAL_BACKOFF_MS = 2 * SECOND_MS;

export const MAX_BACKOFF_MS: Record<QueueName, number> = {
  sos: 10 * SECOND_MS,
  position: 30 * SECOND_MS,
  data: MINUTE_MS,
  media: 5 * MINUTE_MS,
};

/** Decides when one queue may send and which entry. It is not persisted: a launch sends at once. */
export class QueueSchedule {
  readonly queue: QueueName;
  private readonly failureCountsByEntryId = new Map<string, number>();
  private backoff: { startedAtMs: number; durationMs: number; failureCount: number } | null = null;

  constructor(queue: QueueName) {
    this.queue = queue;
  }

  /**
   * Chooses among the oldest pending entry of each subject. The one with the fewest failures goes
   * first, so an entry that always times out does not hold back other subjects.
   */
  selectEntry(sortedEntries: readonly OutboxEntry[]): OutboxEntry | null {
    const visitedSubjectIds = new Set<string>();
    let selectedEntry: OutboxEntry | null = null;
    for (const entry of sortedEntries) {
      if (entry.queue !== this.queue || entry.state !== 'pending') continue;
      if (visitedSubjectIds.has(entry.subjectId)) continue;
      visitedSubjectIds.add(entry.subjectId);
      if (
        selectedEntry === null ||
        this.getFailureCount(entry) < this.getFailureCount(selectedEntry)
      ) {
        selectedEntry = entry;
      }
    }
    return selectedEntry;
  }

  getRemainingBackoffMs(nowMs: number): number {
    // nowMs precedes the failure when the device clock was set back.
    if (this.backoff === null || nowMs < this.backoff.startedAtMs) return 0;
    return Math.max(0, this.backoff.startedAtMs + this.backoff.durationMs - nowMs);
  }

  recordFailure(entry: OutboxEntry, nowMs: number, retryAfterMs = 0): void {
    this.failureCountsByEntryId.set(entry.id, this.getFailureCount(entry) + 1);
    const failureCount = (this.backoff?.failureCount ?? 0) + 1;
    const maxBackoffMs = MAX_BACKOFF_MS[this.queue];
    const maxDelayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), maxBackoffMs);
    // The jitter spreads the retries of many phones after a server outage.
    const jitteredMs = maxDelayMs * (0.5 + Math.random() / 2);
    const durationMs = Math.min(Math.max(jitteredMs, retryAfterMs), maxBackoffMs);
    this.backoff = { startedAtMs: nowMs, durationMs, failureCount };
  }

  recordCompletion(entry: OutboxEntry): void {
    this.failureCountsByEntryId.delete(entry.id);
    this.resetBackoff();
  }

  resetBackoff(): void {
    this.backoff = null;
  }

  private getFailureCount(entry: OutboxEntry): number {
    return this.failureCountsByEntryId.get(entry.id) ?? 0;
  }
}

import { ApiError, hasErrorCode, isRetryableError } from '@hiking/api/errors';
import { SECOND_MS } from '@hiking/domain/time';
import { createStore } from 'zustand/vanilla';
import type { AccountDatabase } from '../database/account-database';
import type { Transaction } from '../database/transaction';
import type { Services } from '../platform/services';
import type { Unsubscribe } from '../platform/subscription';
import {
  outboxTable,
  QUEUE_NAMES,
  type OutboxEntry,
  type OutboxOperation,
  type QueueName,
} from './outbox-entry';
import { QueueSchedule } from './queue-schedule';

export interface OutboxState {
  /** Every entry that the server has not accepted, oldest first. */
  entries: readonly OutboxEntry[];
  /** The ids of the entries whose request is in flight. */
  sendingEntryIds: readonly string[];
  /** True from a request that was refused as unauthorized until `resume`. */
  isPaused: boolean;
}

/** Sends one entry. It runs again when a response is lost, so it must be idempotent. */
type OutboxHandler<Payload> = (payload: Payload) => Promise<unknown>;

interface OutboxDependencies extends Pick<Services, 'clock' | 'createUuid' | 'networkMonitor'> {
  database: AccountDatabase;
}

/**
 * The durable queues of writes to the server. Each queue has at most one request in flight, and
 * starts none while a queue of higher priority is sending.
 */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({
    entries: [],
    sendingEntryIds: [],
    isPaused: false,
  }));

  private readonly dependencies: OutboxDependencies;
  private readonly handlers = new Map<string, OutboxHandler<unknown>>();
  private readonly schedules = QUEUE_NAMES.map((queue) => new QueueSchedule(queue));
  private readonly attempts = new Map<QueueName, Promise<void>>();
  private subscriptions: Unsubscribe[] = [];
  private initialLoad = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private lastSequenceNumber = 0;
  private resumeCount = 0;
  private isStarted = false;

  constructor(dependencies: OutboxDependencies) {
    this.dependencies = dependencies;
  }

  /** Every handler must be registered before `start`. */
  registerHandler<Payload>(
    operation: OutboxOperation<Payload>,
    handler: OutboxHandler<Payload>,
  ): void {
    this.handlers.set(operation.name, handler as OutboxHandler<unknown>);
  }

  /** Loads the stored entries and begins to send. Must precede `enqueue`. */
  start(): void {
    const { database, networkMonitor } = this.dependencies;
    this.isStarted = true;
    this.initialLoad = new Promise((resolve, reject) => {
      const handleEntries = (entries: OutboxEntry[]) => {
        this.setEntries(entries);
        resolve();
      };
      this.subscriptions = [
        database.observeRows(outboxTable)({ next: handleEntries, error: reject }),
        networkMonitor.subscribe((isOnline) => {
          if (isOnline) void this.resume();
        }),
      ];
    });
  }

  /** Starts no further request. The entries stay stored for the account's next sign-in. */
  stop(): void {
    this.isStarted = false;
    clearTimeout(this.retryTimer);
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  /** Adds an entry that is sent once `transaction` commits. */
  async enqueue<Payload>(
    transaction: Transaction,
    operation: OutboxOperation<Payload>,
    subjectId: string,
    payload: NoInfer<Payload>,
  ): Promise<void> {
    await this.initialLoad;
    if (operation.isReplacing) await this.cancelEntries(transaction, subjectId, operation);
    this.lastSequenceNumber += 1;
    transaction.insertRow(outboxTable, {
      id: this.dependencies.createUuid(),
      operationName: operation.name,
      queue: operation.queue,
      subjectId,
      payload,
      sequenceNumber: this.lastSequenceNumber,
      state: 'pending',
      errorCode: null,
    });
  }

  /** Deletes the entries of `subjectId`, or those of one operation. It aborts no request. */
  async cancelEntries(
    transaction: Transaction,
    subjectId: string,
    operation?: OutboxOperation<unknown>,
  ): Promise<void> {
    for (const entry of await this.getEntries(subjectId)) {
      if (operation === undefined || entry.operationName === operation.name) {
        transaction.deleteRow(outboxTable, entry.id);
      }
    }
  }

  async getEntries(subjectId: string): Promise<OutboxEntry[]> {
    await this.initialLoad;
    return this.store.getState().entries.filter((entry) => entry.subjectId === subjectId);
  }

  /** Makes rejected entries pending again and sends them. */
  async retryEntries(entryIds: readonly string[]): Promise<void> {
    await this.dependencies.database.write((transaction) => {
      for (const id of entryIds)
        transaction.updateRow(outboxTable, id, { state: 'pending', errorCode: null });
    });
    await this.resume();
  }

  /** Retries the rejected entries that satisfy `isIncluded`, since the cause may have passed. */
  async retryRejectedEntries(isIncluded: (entry: OutboxEntry) => boolean): Promise<void> {
    await this.initialLoad;
    const entries = this.store
      .getState()
      .entries.filter((entry) => entry.state === 'rejected' && isIncluded(entry));
    if (entries.length > 0) await this.retryEntries(entries.map((entry) => entry.id));
  }

  discardEntry(entryId: string): Promise<void> {
    return this.dependencies.database.write((transaction) =>
      transaction.deleteRow(outboxTable, entryId),
    );
  }

  /**
   * Sends every entry that is due and resolves when no request is in flight. Call it from each
   * location fix, because the retry timer stops in the background.
   */
  async flush(): Promise<void> {
    await this.initialLoad;
    this.startDueAttempt();
    while (this.attempts.size > 0) await Promise.all(this.attempts.values());
  }

  /** Ends the pause and every backoff, then flushes: for a new session, connection or refresh. */
  resume(): Promise<void> {
    this.resumeCount += 1;
    this.store.setState({ isPaused: false });
    for (const schedule of this.schedules) schedule.resetBackoff();
    return this.flush();
  }

  private setEntries(entries: OutboxEntry[]): void {
    entries.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    this.lastSequenceNumber = Math.max(
      this.lastSequenceNumber,
      entries.at(-1)?.sequenceNumber ?? 0,
    );
    this.store.setState({ entries });
    this.startDueAttempt();
  }

  private startDueAttempt(): void {
    clearTimeout(this.retryTimer);
    const { entries, isPaused } = this.store.getState();
    if (!this.isStarted || isPaused) return;

    let retryDelayMs = Infinity;
    for (const schedule of this.schedules) {
      if (this.attempts.has(schedule.queue)) break;
      const entry = schedule.selectEntry(entries);
      if (entry === null) continue;
      const backoffMs = schedule.getRemainingBackoffMs(this.dependencies.clock.getTimeMs());
      if (backoffMs === 0) {
        this.startAttempt(entry, schedule);
        break;
      }
      retryDelayMs = Math.min(retryDelayMs, backoffMs);
    }
    if (retryDelayMs !== Infinity)
      this.retryTimer = setTimeout(() => this.startDueAttempt(), retryDelayMs);
  }

  private startAttempt(entry: OutboxEntry, schedule: QueueSchedule): void {
    const { resumeCount } = this;
    const attempt = this.sendEntry(entry)
      .then(() => schedule.recordCompletion(entry))
      .catch((error: unknown) => {
        // A request from before `resume` used the old session or connection, so it is repeated now.
        if (resumeCount === this.resumeCount) this.postponeEntry(entry, schedule, error);
      })
      .finally(() => {
        this.attempts.delete(entry.queue);
        this.store.setState(({ sendingEntryIds }) => ({
          sendingEntryIds: sendingEntryIds.filter((id) => id !== entry.id),
        }));
        this.startDueAttempt();
      });
    this.attempts.set(entry.queue, attempt);
    this.store.setState(({ sendingEntryIds }) => ({
      sendingEntryIds: [...sendingEntryIds, entry.id],
    }));
  }

  /** Resolves when the entry has been accepted or rejected, and throws when it stays pending. */
  private async sendEntry(entry: OutboxEntry): Promise<void> {
    try {
      const handler = this.handlers.get(entry.operationName);
      if (handler === undefined)
        throw new Error(`operationName ${entry.operationName} has no handler`);
      await handler(entry.payload);
    } catch (error) {
      if (isRetryableError(error) || hasErrorCode(error, 'unauthorized')) throw error;
      const errorCode = error instanceof ApiError ? error.code : null;
      return this.storeOutcome((transaction) =>
        transaction.updateRow(outboxTable, entry.id, { state: 'rejected', errorCode }),
      );
    }
    return this.storeOutcome((transaction) => transaction.deleteRow(outboxTable, entry.id));
  }

  /**
   * After `stop`, the entry is left to the account's next outbox. That one has its own database
   * connection, so it would not observe a deletion and would send the entry indefinitely.
   */
  private async storeOutcome(changeEntry: (transaction: Transaction) => void): Promise<void> {
    if (this.isStarted) await this.dependencies.database.write(changeEntry);
  }

  private postponeEntry(entry: OutboxEntry, schedule: QueueSchedule, error: unknown): void {
    if (hasErrorCode(error, 'unauthorized')) {
      this.store.setState({ isPaused: true });
      return;
    }
    const retryAfterSec = error instanceof ApiError ? error.retryAfterSec : undefined;
    schedule.recordFailure(
      entry,
      this.dependencies.clock.getTimeMs(),
      (retryAfterSec ?? 0) * SECOND_MS,
    );
  }
}

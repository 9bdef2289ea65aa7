import type { Database } from '../../database/database';

/** `Payload` must be JSON of less than 7 KB. */
export interface Topic<Payload> {
  name: string;
  /** Never set; it lets TypeScript infer `Payload`. */
  payloadType?: Payload;
}

/** Delivers each event to every listening instance, including the publisher, in commit order. */
export interface EventBus {
  /**
   * With `transaction`, the event is delivered if and only if it commits. Such commits share one
   * lock in PostgreSQL, so publish frequent events after the commit instead.
   */
  publish<Payload>(
    topic: Topic<Payload>,
    payload: NoInfer<Payload>,
    transaction?: Database,
  ): Promise<void>;
  subscribe<Payload>(topic: Topic<Payload>, listener: (payload: Payload) => unknown): void;
  /** Resolves once this instance receives events. It reconnects after an interruption. */
  startListening(): Promise<void>;
  /** Calls `listener` when events may have been missed. */
  subscribeToInterruptions(listener: () => void): void;
  close(): Promise<void>;
}

import type { ErrorCode } from '@hiking/api/errors';
import { defineTable } from '../database/table';

/** In order of priority. */
export const QUEUE_NAMES = ['sos', 'position', 'data', 'media'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

/** A kind of write that a feature sends to the server. `Payload` must be JSON. */
export interface OutboxOperation<Payload> {
  /** Stored with each entry, so it must not change after a release. */
  name: string;
  queue: QueueName;
  /** True when a new entry replaces this operation's unsent entries with the same `subjectId`. */
  isReplacing?: boolean;
  /** Never set; it lets TypeScript infer `Payload`. */
  payloadType?: Payload;
}

/** A write that the server has not accepted yet. An accepted entry is deleted. */
export interface OutboxEntry<Payload = unknown> {
  id: string;
  operationName: string;
  queue: QueueName;
  /** The record, crew or thread that the write concerns. A queue sends its entries in order. */
  subjectId: string;
  payload: Payload;
  sequenceNumber: number;
  /** A `rejected` entry is sent again only after `Outbox.retryEntries`. */
  state: 'pending' | 'rejected';
  /** The server's reason for a rejection; null when the handler failed for another reason. */
  errorCode: ErrorCode | null;
}

export const outboxTable = defineTable<OutboxEntry>('outbox_entries', {
  operationName: { type: 'string' },
  queue: { type: 'string' },
  subjectId: { type: 'string', isIndexed: true },
  payload: { type: 'json' },
  sequenceNumber: { type: 'number' },
  state: { type: 'string' },
  errorCode: { type: 'string', isOptional: true },
});

export function isEntryOf<Payload>(
  entry: OutboxEntry,
  operation: OutboxOperation<Payload>,
): entry is OutboxEntry<Payload> {
  return entry.operationName === operation.name;
}

import type { Message } from '@hiking/api/messages';
import { defineTable } from '../../../database/table';

export interface ThreadRow {
  id: string;
  /** Every change up to this revision is stored. */
  revision: number;
  /** Every message from this one to `lastSequenceNumber` is stored. */
  oldestSequenceNumber: number;
  lastSequenceNumber: number;
  readSequenceNumber: number;
}

export const threadsTable = defineTable<ThreadRow>('threads', {
  revision: { type: 'number' },
  oldestSequenceNumber: { type: 'number' },
  lastSequenceNumber: { type: 'number' },
  readSequenceNumber: { type: 'number' },
});

/** The messages that the server has accepted. An unsent one exists only as its outbox entry. */
export const messagesTable = defineTable<Message>('messages', {
  threadId: { type: 'string', isIndexed: true },
  userId: { type: 'string', isOptional: true },
  displayName: { type: 'string' },
  text: { type: 'string' },
  photo: { type: 'json' },
  systemEvent: { type: 'string', isOptional: true },
  isDeleted: { type: 'boolean' },
  sequenceNumber: { type: 'number' },
  revision: { type: 'number' },
  t: { type: 'number' },
});

export const MESSAGE_TABLES = [threadsTable, messagesTable];

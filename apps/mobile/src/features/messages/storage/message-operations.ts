import type { OutboxEntry, OutboxOperation } from '../../../sync/outbox-entry';
import type { LocalPhoto } from '../../photos/photo-store';

export interface MessageKey {
  threadId: string;
  messageId: string;
}

export interface UnsentMessage extends MessageKey {
  text: string;
  photo: LocalPhoto | null;
  /** The time of the phone when the user sent it. */
  t: number;
}

export const sendTextOperation: OutboxOperation<UnsentMessage> = {
  name: 'messages.sendText',
  queue: 'data',
};

/** Photos have their own queue, so that text never waits for an upload. */
export const sendPhotoOperation: OutboxOperation<UnsentMessage> = {
  name: 'messages.sendPhoto',
  queue: 'media',
};

export const deleteMessageOperation: OutboxOperation<MessageKey> = {
  name: 'messages.delete',
  queue: 'data',
};

/** The id of a thread is also that of its crew or meetup, whose entries must stay separate. */
export function getSubjectId(threadId: string): string {
  return `thread:${threadId}`;
}

export function isSendEntry(entry: OutboxEntry): entry is OutboxEntry<UnsentMessage> {
  return [sendTextOperation.name, sendPhotoOperation.name].includes(entry.operationName);
}

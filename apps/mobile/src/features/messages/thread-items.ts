import type { ErrorCode } from '@hiking/api/errors';
import { SYSTEM_EVENTS, type Message, type SystemEvent } from '@hiking/api/messages';
import { MINUTE_MS } from '@hiking/domain/time';
import { isEntryOf, type OutboxEntry } from '../../sync/outbox-entry';
import type { LocalPhoto } from '../photos/photo-store';
import { deleteMessageOperation, isSendEntry } from './storage/message-operations';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

/** A message as the list shows it: accepted by the server, or still in the outbox. */
export interface ThreadItem extends Omit<Message, 'photo' | 'revision' | 'sequenceNumber'> {
  photo: Message['photo'] | LocalPhoto;
  /** Undefined for an unsent message. */
  sequenceNumber?: number;
  /** Undefined for an accepted message. */
  sendState?: OutboxEntry['state'];
  errorCode?: ErrorCode | null;
}

export interface Viewer {
  userId: string;
  blockedUserIds: ReadonlySet<string | null>;
}

export function isKnownSystemEvent(systemEvent: string | null): systemEvent is SystemEvent {
  return SYSTEM_EVENTS.some((knownEvent) => knownEvent === systemEvent);
}

function isVisible({ userId, systemEvent, isDeleted }: Message, viewer: Viewer): boolean {
  if (systemEvent !== null) return !isDeleted && isKnownSystemEvent(systemEvent);
  return userId !== null && !viewer.blockedUserIds.has(userId);
}

/** Returns the visible `messages`, then the unsent ones. `entries` are those of the thread. */
export function listThreadItems(
  messages: readonly Message[],
  entries: readonly OutboxEntry[],
  viewer: Viewer,
): ThreadItem[] {
  const unsentEntries = new Map(
    entries.filter(isSendEntry).map((entry) => [entry.payload.messageId, entry]),
  );
  const deletedIds = new Set(
    entries.flatMap((entry) =>
      isEntryOf(entry, deleteMessageOperation) ? entry.payload.messageId : [],
    ),
  );

  const items: ThreadItem[] = [];
  for (const message of messages) {
    unsentEntries.delete(message.id);
    if (deletedIds.has(message.id))
      items.push({ ...message, text: '', photo: null, isDeleted: true });
    else if (isVisible(message, viewer)) items.push(message);
  }
  for (const [id, { payload, state, errorCode }] of unsentEntries) {
    const author = { userId: viewer.userId, displayName: '' };
    items.push({
      ...payload,
      ...author,
      id,
      systemEvent: null,
      isDeleted: false,
      sendState: state,
      errorCode,
    });
  }
  return items;
}

/** Returns what other hikers wrote after `readSequenceNumber`. */
export function listUnreadMessages(
  messages: readonly Message[],
  readSequenceNumber: number,
  viewer: Viewer,
): Message[] {
  const lastReadIndex = messages.findLastIndex(
    ({ sequenceNumber }) => sequenceNumber <= readSequenceNumber,
  );
  return messages
    .slice(lastReadIndex + 1)
    .filter((message) => message.systemEvent === null && !message.isDeleted)
    .filter((message) => message.userId !== viewer.userId && isVisible(message, viewer));
}

/** Uses the time zone of the device. */
export function isOnSameDay(first: { t: number }, second: { t: number }): boolean {
  return new Date(first.t).toDateString() === new Date(second.t).toDateString();
}

/** Consecutive messages of one group share one name, avatar and time. */
export function isInSameGroup(
  earlier: ThreadItem | undefined,
  later: ThreadItem | undefined,
): boolean {
  if (earlier === undefined || later === undefined) return false;
  return (
    [earlier, later].every(
      (item) => item.systemEvent === null && !item.isDeleted && item.sendState !== 'rejected',
    ) &&
    earlier.userId === later.userId &&
    earlier.sendState === later.sendState &&
    later.t - earlier.t < MAX_GROUP_GAP_MS &&
    isOnSameDay(earlier, later)
  );
}

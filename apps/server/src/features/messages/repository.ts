import type { SystemEvent } from '@hiking/api/messages';
import { sql, type Selectable } from 'kysely';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';
import type { MessageTables } from './tables';
import { incrementCounters } from './thread-repository';

export type MessageRow = Selectable<MessageTables['messages']> & { displayName: string | null };

interface NewMessageRow {
  id?: string;
  threadId: string;
  userId: string;
  text: string;
  photoId?: string | null;
  systemEvent?: SystemEvent;
  t: number;
}

/** Selects the undeleted messages whose columns have these values. */
export type MessageFilter = Partial<Record<'id' | 'threadId' | 'userId' | 'photoId', string>>;

function selectMessages(database: Database) {
  return database
    .selectFrom('messages')
    .leftJoin('users', 'users.id', 'messages.userId')
    .selectAll('messages')
    .select('users.displayName');
}

export function findMessage(database: Database, id: string): Promise<MessageRow | undefined> {
  return selectMessages(database).where('messages.id', '=', id).executeTakeFirst();
}

export function listChangedMessages(
  database: Database,
  threadId: string,
  afterRevision: number,
  limit: number,
): Promise<MessageRow[]> {
  return selectMessages(database)
    .where('threadId', '=', threadId)
    .where('revision', '>', afterRevision)
    .orderBy('revision')
    .limit(limit)
    .execute();
}

/** Returns the last `limit` messages before `beforeSequenceNumber`, oldest first. */
export function listMessagesBefore(
  database: Database,
  threadId: string,
  beforeSequenceNumber: number,
  limit: number,
): Promise<MessageRow[]> {
  return selectMessages(database)
    .where('threadId', '=', threadId)
    .where('sequenceNumber', '>=', beforeSequenceNumber - limit)
    .where('sequenceNumber', '<', beforeSequenceNumber)
    .orderBy('sequenceNumber')
    .execute();
}

export function listMessageKeys(database: Database, filter: MessageFilter) {
  return database
    .selectFrom('messages')
    .select(['id', 'threadId', 'photoId'])
    .where((builder) => builder.and({ ...filter, isDeleted: false }))
    .execute();
}

/** Returns the id of the message. */
export async function appendMessage(
  transaction: Database,
  message: NewMessageRow,
): Promise<string> {
  const { lastSequenceNumber, revision } = await incrementCounters(transaction, message.threadId, {
    lastSequenceNumber: 1,
    revision: 1,
  });
  const { id } = await transaction
    .insertInto('messages')
    .values({ ...message, sequenceNumber: lastSequenceNumber, revision, t: toTimestamp(message.t) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Erases the content of `messageIds`, and gives them new revisions in that order. */
export async function eraseMessages(transaction: Database, threadId: string, messageIds: string[]) {
  const { revision } = await incrementCounters(transaction, threadId, {
    lastSequenceNumber: 0,
    revision: messageIds.length,
  });
  await sql`
    update messages
    set text = '', photo_id = null, is_deleted = true,
      revision = ${revision - messageIds.length} + erased.position
    from unnest(${messageIds}::uuid[]) with ordinality as erased (id, position)
    where messages.id = erased.id
  `.execute(transaction);
}

import type { Message, ThreadChanges } from '@hiking/api/messages';
import { Q } from '@nozbe/watermelondb';
import type { AccountDatabase } from '../../../database/account-database';
import type { Transaction } from '../../../database/transaction';
import type { PhotoStore } from '../../photos/photo-store';
import { messagesTable, threadsTable, type ThreadRow } from './tables';

export interface ThreadRepositoryDependencies {
  database: AccountDatabase;
  photos: PhotoStore;
}

/** The stored copy of one thread. */
export class ThreadRepository {
  private readonly threadId: string;
  private readonly database: AccountDatabase;
  private readonly photos: PhotoStore;

  constructor(threadId: string, { database, photos }: ThreadRepositoryDependencies) {
    this.threadId = threadId;
    this.database = database;
    this.photos = photos;
  }

  findThread(): Promise<ThreadRow | null> {
    return this.database.findRow(threadsTable, this.threadId);
  }

  /** Both bounds are inclusive, and the result is unordered. */
  listMessages(firstSequenceNumber: number, lastSequenceNumber: number): Promise<Message[]> {
    return this.fetchMessages(
      messagesTable.where('sequenceNumber', Q.between(firstSequenceNumber, lastSequenceNumber)),
    );
  }

  storeChanges(changes: Omit<ThreadChanges, 'hasMore'>): Promise<ThreadRow> {
    const { messages, isReset } = changes;
    const sequenceNumbers = messages.map(({ sequenceNumber }) => sequenceNumber);
    return this.database.write(async (transaction) => {
      const storedThread = await this.findThread();
      const baseThread = isReset ? null : storedThread;
      const thread = {
        id: this.threadId,
        revision: Math.max(baseThread?.revision ?? 0, changes.revision),
        oldestSequenceNumber: baseThread?.oldestSequenceNumber ?? sequenceNumbers[0] ?? 1,
        lastSequenceNumber: Math.max(baseThread?.lastSequenceNumber ?? 0, ...sequenceNumbers),
        readSequenceNumber: Math.max(
          storedThread?.readSequenceNumber ?? 0,
          changes.readSequenceNumber,
        ),
      };
      if (isReset) {
        await this.deleteMessages(transaction);
        for (const message of messages) transaction.upsertRow(messagesTable, message);
      } else {
        await this.upsertMessages(transaction, messages);
      }
      transaction.upsertRow(threadsTable, thread);
      return thread;
    });
  }

  /** Ignores a page that does not adjoin the stored messages, as after a concurrent reset. */
  storeOlderPage(messages: Message[], beforeSequenceNumber: number): Promise<void> {
    return this.database.write(async (transaction) => {
      if ((await this.findThread())?.oldestSequenceNumber !== beforeSequenceNumber) return;
      await this.upsertMessages(transaction, messages);
      const oldestSequenceNumber = messages[0]?.sequenceNumber ?? 1;
      transaction.updateRow(threadsTable, this.threadId, { oldestSequenceNumber });
    });
  }

  storeReadMarker(readSequenceNumber: number): Promise<void> {
    return this.database.write((transaction) =>
      transaction.updateRow(threadsTable, this.threadId, { readSequenceNumber }),
    );
  }

  deleteThread(): Promise<void> {
    return this.database.write((transaction) => {
      transaction.deleteRow(threadsTable, this.threadId);
      return this.deleteMessages(transaction);
    });
  }

  private async upsertMessages(transaction: Transaction, messages: Message[]): Promise<void> {
    const ids = messages.map(({ id }) => id);
    const storedMessages = await this.database.fetchRows(
      messagesTable,
      Q.where('id', Q.oneOf(ids)),
    );
    const storedById = new Map(storedMessages.map((message) => [message.id, message]));
    for (const message of messages) {
      const stored = storedById.get(message.id);
      if (stored && stored.revision >= message.revision) continue;
      if (stored?.photo && message.isDeleted) await this.photos.removePhoto(stored.photo.id);
      transaction.upsertRow(messagesTable, message);
    }
  }

  private async deleteMessages(transaction: Transaction): Promise<void> {
    for (const { id, photo } of await this.fetchMessages()) {
      if (photo) await this.photos.removePhoto(photo.id);
      transaction.deleteRow(messagesTable, id);
    }
  }

  private fetchMessages(...clauses: Q.Clause[]): Promise<Message[]> {
    return this.database.fetchRows(
      messagesTable,
      messagesTable.where('threadId', this.threadId),
      ...clauses,
    );
  }
}

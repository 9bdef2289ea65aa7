import { ApiError } from '@hiking/api/errors';
import { MAX_SHARED_RECORDS_PER_USER } from '@hiking/api/shared-records';
import type { Database } from '../../database/database';
import type { MessageService } from '../messages/service';
import { createThreadNotFoundError } from '../messages/thread-directory';
import { findRecord } from '../records/repository';
import * as repository from './repository';

interface SharedRecordKey {
  userId: string;
  threadId: string;
  recordId: string;
}

export type SharedRecordService = ReturnType<typeof createSharedRecordService>;

/** Shares records with the users of a thread, whatever its kind. */
export function createSharedRecordService({
  database,
  messages,
}: {
  database: Database;
  messages: MessageService;
}) {
  async function listRecords(userId: string, threadId: string) {
    if (!(await messages.hasAccess(userId, threadId))) throw createThreadNotFoundError(threadId);
    return repository.listSharedRecords(database, threadId);
  }

  async function shareRecord({ userId, threadId, recordId }: SharedRecordKey): Promise<void> {
    const records = await listRecords(userId, threadId);
    const ownRecords = records.filter(
      (record) => record.userId === userId && record.id !== recordId,
    );
    if (ownRecords.length >= MAX_SHARED_RECORDS_PER_USER) {
      throw new ApiError(
        'conflict',
        `The thread has MAX_SHARED_RECORDS_PER_USER (${MAX_SHARED_RECORDS_PER_USER}) of the user's records`,
      );
    }
    if ((await findRecord(database, userId, recordId)) === undefined) {
      throw new ApiError('notFound', `Record ${recordId} does not exist`);
    }
    await repository.insertSharedRecord(database, threadId, recordId);
  }

  return {
    listRecords,
    shareRecord,
    /** The owner can do this even after losing access to the thread. */
    unshareRecord: (key: SharedRecordKey) => repository.deleteSharedRecords(database, key),
  };
}

import type { SharedRecord } from '@hiking/api/shared-records';
import type { Database } from '../../database/database';

export function listSharedRecords(database: Database, threadId: string): Promise<SharedRecord[]> {
  return database
    .selectFrom('sharedRecords')
    .innerJoin('records', 'records.id', 'recordId')
    .innerJoin('users', 'users.id', 'records.userId')
    .select(['records.id', 'userId', 'displayName', 'title', 'startedAt', 'records.timeZone'])
    .select(['distanceM', 'movingSec', 'elevGainM', 'summitIds', 'outline'])
    .where('threadId', '=', threadId)
    .orderBy('sequenceNumber', 'desc')
    .execute();
}

export async function insertSharedRecord(database: Database, threadId: string, recordId: string) {
  await database
    .insertInto('sharedRecords')
    .values({ threadId, recordId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Stops sharing the user's record `recordId`, or else all of their records. */
export async function deleteSharedRecords(
  database: Database,
  { threadId, userId, recordId }: { threadId: string; userId: string; recordId?: string },
): Promise<void> {
  const ownRecordIds = database.selectFrom('records').select('id').where('userId', '=', userId);
  const query = database
    .deleteFrom('sharedRecords')
    .where('threadId', '=', threadId)
    .where('recordId', 'in', ownRecordIds);
  await (recordId === undefined ? query : query.where('recordId', '=', recordId)).execute();
}

import type { RecordChanges } from '@hiking/api/records';
import type { Database } from '../../database/database';

export const MAX_CHANGES_PER_PAGE = 200;

/**
 * Runs `work` in a transaction that holds the lock on the user's cursor. A user's changes therefore
 * commit in the order of their numbers, and no cursor can pass a change that commits late.
 */
export function writeChange<Result>(
  database: Database,
  userId: string,
  work: (transaction: Database, changeNumber: number) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const { changeNumber } = await transaction
      .insertInto('recordCursors')
      .values({ userId, changeNumber: 1 })
      .onConflict((conflict) =>
        conflict.column('userId').doUpdateSet((builder) => ({
          changeNumber: builder('recordCursors.changeNumber', '+', 1),
        })),
      )
      .returning('changeNumber')
      .executeTakeFirstOrThrow();
    return work(transaction, changeNumber);
  });
}

function selectTombstones(database: Database, userId: string) {
  return database.selectFrom('recordTombstones').selectAll().where('userId', '=', userId);
}

export async function hasTombstone(
  database: Database,
  userId: string,
  recordId: string,
): Promise<boolean> {
  const tombstone = await selectTombstones(database, userId)
    .where('recordId', '=', recordId)
    .executeTakeFirst();
  return tombstone !== undefined;
}

async function readChanges(
  snapshot: Database,
  userId: string,
  cursor: number,
): Promise<RecordChanges> {
  const records = await snapshot
    .selectFrom('records')
    .selectAll()
    .where('userId', '=', userId)
    .where('changeNumber', '>', cursor)
    .orderBy('changeNumber')
    .limit(MAX_CHANGES_PER_PAGE)
    .execute();
  const tombstones = await selectTombstones(snapshot, userId)
    .where('changeNumber', '>', cursor)
    .orderBy('changeNumber')
    .limit(MAX_CHANGES_PER_PAGE)
    .execute();

  const changes = [...records, ...tombstones]
    .sort((first, second) => first.changeNumber - second.changeNumber)
    .slice(0, MAX_CHANGES_PER_PAGE);
  return {
    records: changes.filter((change) => 'id' in change),
    deletedRecordIds: changes
      .filter((change) => 'recordId' in change)
      .map(({ recordId }) => recordId),
    cursor: changes.at(-1)?.changeNumber ?? cursor,
    hasMore: changes.length === MAX_CHANGES_PER_PAGE,
  };
}

export function listChanges(
  database: Database,
  userId: string,
  cursor: number,
): Promise<RecordChanges> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => readChanges(snapshot, userId, cursor));
}

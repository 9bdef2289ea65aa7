import type { RecordChanges } from '@hiking/api/records';
import { sql } from 'kysely';
import { readSnapshot, type Database } from '../../database/database';

export const MAX_CHANGES_PER_PAGE = 200;

/**
 * The lower bound of a change number. After a restore from a backup, a plain counter would repeat
 * numbers that the phones' cursors have already passed.
 */
const DATABASE_TIME_MS = sql<number>`(extract(epoch from now()) * 1000)::bigint`;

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
      .values({ userId, changeNumber: DATABASE_TIME_MS })
      .onConflict((conflict) =>
        conflict.column('userId').doUpdateSet((builder) => ({
          changeNumber: builder.fn<number>('greatest', [
            builder('recordCursors.changeNumber', '+', 1),
            DATABASE_TIME_MS,
          ]),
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
  return readSnapshot(database, (snapshot) => readChanges(snapshot, userId, cursor));
}

import { sql } from 'kysely';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';
import type { StoredRecord } from './tables';

export function findRecord(
  database: Database,
  userId: string,
  recordId: string,
): Promise<StoredRecord | undefined> {
  return database
    .selectFrom('records')
    .selectAll()
    .where('id', '=', recordId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export async function listRecordIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('records')
    .select('id')
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ id }) => id);
}

export async function hasTrackHash(
  database: Database,
  userId: string,
  trackHash: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('records')
    .select('id')
    .where('userId', '=', userId)
    .where('trackHash', '=', trackHash)
    .executeTakeFirst();
  return row !== undefined;
}

export function listOutdatedRecords(
  database: Database,
  { ruleVersion, afterId, maxCount }: { ruleVersion: number; afterId?: string; maxCount: number },
): Promise<StoredRecord[]> {
  const query = database
    .selectFrom('records')
    .selectAll()
    .where('ruleVersion', '<', ruleVersion)
    .orderBy('id')
    .limit(maxCount);
  return (afterId === undefined ? query : query.where('id', '>', afterId)).execute();
}

export async function upsertRecord(database: Database, record: StoredRecord): Promise<void> {
  const values = {
    ...record,
    onFootRanges: JSON.stringify(record.onFootRanges),
    startedAt: toTimestamp(record.startedAt),
    endedAt: toTimestamp(record.endedAt),
    createdAt: toTimestamp(record.createdAt),
  };
  await database
    .insertInto('records')
    .values(values)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(values).where('records.userId', '=', record.userId),
    )
    .execute();
}

/** Replaces the record with a tombstone, and returns the record if it existed. */
export async function deleteRecord(
  database: Database,
  tombstone: { userId: string; recordId: string; changeNumber: number },
): Promise<StoredRecord | undefined> {
  await database
    .insertInto('recordTombstones')
    .values(tombstone)
    .onConflict((conflict) => conflict.columns(['userId', 'recordId']).doUpdateSet(tombstone))
    .execute();
  return database
    .deleteFrom('records')
    .where('id', '=', tombstone.recordId)
    .where('userId', '=', tombstone.userId)
    .returningAll()
    .executeTakeFirst();
}

/** Locks the trail until `transaction` ends, so that concurrent uploads count each other. */
export async function countTrailHikes(
  transaction: Database,
  trailId: string,
  minDistanceM: number,
): Promise<number> {
  await sql`select pg_advisory_xact_lock(hashtext(${`trailHikes:${trailId}`}))`.execute(
    transaction,
  );
  const { hikeCount } = await transaction
    .selectFrom('records')
    .select(({ fn }) => fn.countAll<number>().as('hikeCount'))
    .where('trailId', '=', trailId)
    .where('source', '=', 'recorded')
    .where('rankedDistanceM', '>=', minDistanceM)
    .executeTakeFirstOrThrow();
  return hikeCount;
}

import { sql } from 'kysely';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';

export type OutdatedRecord = Awaited<ReturnType<typeof listOutdatedRecords>>[number];

export interface MeasuredRecord extends OutdatedRecord {
  receivedAt: number;
  hikeJson: string | null;
}

/** Removing a mark is the only edit that lowers a hike's figures. */
const hasRemovedOnFootMark = sql<boolean>`(records.on_foot_ranges @> hikes.on_foot_ranges) is false`;

/** Returns the records that have no hike of `version`, or that changed after it was measured. */
export function listOutdatedRecords(database: Database, userId: string, version: string) {
  return database
    .selectFrom('records')
    .leftJoin('missionHikes as hikes', (join) =>
      join.onRef('hikes.userId', '=', 'records.userId').onRef('hikes.recordId', '=', 'records.id'),
    )
    .select(['id', 'records.changeNumber', 'records.onFootRanges', 'source', 'receivedAt'])
    .select(['startedAt', 'endedAt', 'timeZone', 'summitIds', 'rankedSummitIds', 'rankedElevGainM'])
    .select(hasRemovedOnFootMark.as('isEdited'))
    .where('records.userId', '=', userId)
    .where((builder) =>
      builder.or([
        builder('hikes.version', 'is distinct from', version),
        builder('hikes.changeNumber', '<>', builder.ref('records.changeNumber')),
      ]),
    )
    .orderBy('startedAt')
    .execute();
}

export function listStoredHikes(database: Database, userId: string) {
  return database
    .selectFrom('missionHikes as hikes')
    .leftJoin('records', (join) =>
      join.onRef('records.id', '=', 'hikes.recordId').on('records.userId', '=', userId),
    )
    .select(['recordId', 'hikeJson', sql<boolean>`records.id is null`.as('isDeleted')])
    .where('hikes.userId', '=', userId)
    .execute();
}

export async function upsertHike(
  database: Database,
  userId: string,
  version: string,
  record: MeasuredRecord,
): Promise<void> {
  const values = {
    version,
    changeNumber: record.changeNumber,
    onFootRanges: JSON.stringify(record.onFootRanges),
    receivedAt: toTimestamp(record.receivedAt),
    hikeJson: record.hikeJson,
  };
  await database
    .insertInto('missionHikes')
    .values({ userId, recordId: record.id, ...values })
    .onConflict((conflict) => conflict.columns(['userId', 'recordId']).doUpdateSet(values))
    .execute();
}

export async function deleteHikes(
  database: Database,
  userId: string,
  recordIds: string[],
): Promise<void> {
  await database
    .deleteFrom('missionHikes')
    .where('userId', '=', userId)
    .where(sql<boolean>`record_id = any(${recordIds}::uuid[])`)
    .execute();
}

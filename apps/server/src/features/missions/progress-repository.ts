import type { MissionDetails, MissionProgress } from '@hiking/domain/mission';
import { sql } from 'kysely';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';

/** Returns false when another transaction is updating the user's progress. */
export async function tryLockProgress(transaction: Database, userId: string): Promise<boolean> {
  const { rows } = await sql<{ isAcquired: boolean }>`
    select pg_try_advisory_xact_lock(hashtextextended(${`missions:${userId}`}, 0)) as is_acquired
  `.execute(transaction);
  return rows[0]!.isAcquired;
}

/** Returns undefined for a user who has never stored a record. */
export async function findRecordCursor(
  database: Database,
  userId: string,
): Promise<number | undefined> {
  const cursor = await database
    .selectFrom('recordCursors')
    .select('changeNumber')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return cursor?.changeNumber;
}

export function listProgress(database: Database, userId: string): Promise<MissionProgress[]> {
  return database
    .selectFrom('missionProgress')
    .select(['missionId', 'value', 'badgeAt', 'recordId', 'isBadgePermanent'])
    .where('userId', '=', userId)
    .execute();
}

export async function upsertProgress(
  database: Database,
  userId: string,
  progress: MissionProgress[],
): Promise<void> {
  await database
    .insertInto('missionProgress')
    .values(progress.map((row) => ({ ...row, userId, badgeAt: toTimestamp(row.badgeAt) })))
    .onConflict((conflict) =>
      conflict.columns(['userId', 'missionId']).doUpdateSet(({ ref }) => ({
        value: ref('excluded.value'),
        badgeAt: ref('excluded.badgeAt'),
        recordId: ref('excluded.recordId'),
        isBadgePermanent: ref('excluded.isBadgePermanent'),
      })),
    )
    .execute();
}

export function findSummary(database: Database, userId: string) {
  return database
    .selectFrom('missionSummaries')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export async function upsertSummary(
  database: Database,
  summary: {
    userId: string;
    changeNumber: number | null;
    version: string;
    details: MissionDetails;
  },
): Promise<void> {
  const values = { ...summary, details: JSON.stringify(summary.details) };
  await database
    .insertInto('missionSummaries')
    .values(values)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(values))
    .execute();
}

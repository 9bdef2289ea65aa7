import type { PeriodicFeature, QuotaPeriod } from '@hiking/domain/quota';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';
import type { QuotaUse } from './tables';

export function listCounters(database: Database, userId: string) {
  return database.selectFrom('usageCounters').selectAll().where('userId', '=', userId).execute();
}

export async function upsertCounter(
  database: Database,
  counter: QuotaPeriod & { userId: string; feature: PeriodicFeature; count: number },
): Promise<void> {
  const values = { ...counter, resetsAt: toTimestamp(counter.resetsAt) };
  await database
    .insertInto('usageCounters')
    .values(values)
    .onConflict((conflict) => conflict.columns(['userId', 'feature']).doUpdateSet(values))
    .execute();
}

export async function setArTriesUsed(
  database: Database,
  userId: string,
  arTriesUsed: number,
): Promise<void> {
  await database.updateTable('users').set({ arTriesUsed }).where('id', '=', userId).execute();
}

export async function hasUse(
  database: Database,
  { userId, feature, useId }: QuotaUse,
): Promise<boolean> {
  const row = await database
    .selectFrom('quotaUses')
    .select('useId')
    .where((expression) => expression.and({ userId, feature, useId }))
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns false when the use was already stored. */
export async function insertUse(
  database: Database,
  { userId, feature, useId }: QuotaUse,
  nowMs: number,
): Promise<boolean> {
  const row = await database
    .insertInto('quotaUses')
    .values({ userId, feature, useId, createdAt: toTimestamp(nowMs) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('useId')
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteUsesBefore(database: Database, timeMs: number): Promise<void> {
  await database.deleteFrom('quotaUses').where('createdAt', '<', toTimestamp(timeMs)).execute();
}

/** Returns the number of uses, other than `useId`, that are in progress and not yet counted. */
export async function countOtherReservations(
  database: Database,
  { userId, feature, useId }: QuotaUse,
  nowMs: number,
): Promise<number> {
  const countedUseIds = database
    .selectFrom('quotaUses')
    .select('useId')
    .where((expression) => expression.and({ userId, feature }));
  const rows = await database
    .selectFrom('quotaReservations')
    .select('useId')
    .distinct()
    .where((expression) => expression.and({ userId, feature }))
    .where('useId', '!=', useId)
    .where('useId', 'not in', countedUseIds)
    .where('expiresAt', '>', toTimestamp(nowMs))
    .execute();
  return rows.length;
}

/** Returns the reservation id. */
export async function insertReservation(
  database: Database,
  { userId, feature, useId }: QuotaUse,
  expiresAt: number,
): Promise<string> {
  const { id } = await database
    .insertInto('quotaReservations')
    .values({ userId, feature, useId, expiresAt: toTimestamp(expiresAt) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function deleteReservation(database: Database, reservationId: string): Promise<void> {
  await database.deleteFrom('quotaReservations').where('id', '=', reservationId).execute();
}

export async function deleteExpiredReservations(database: Database, nowMs: number): Promise<void> {
  await database
    .deleteFrom('quotaReservations')
    .where('expiresAt', '<=', toTimestamp(nowMs))
    .execute();
}

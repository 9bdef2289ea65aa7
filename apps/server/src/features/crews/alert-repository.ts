import type { CrewAlert } from '@hiking/domain/crew';
import { sql } from 'kysely';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';

export type NewAlert = Omit<CrewAlert, 'sequenceNumber' | 'seenByUserIds'>;

const seenByUserIdsColumn = sql<string[]>`
  array(select user_id::text from alert_receipts where alert_id = alerts.id)
`.as('seenByUserIds');

function selectAlerts(database: Database) {
  return database.selectFrom('alerts').selectAll().select(seenByUserIdsColumn);
}

export function findAlert(database: Database, alertId: string): Promise<CrewAlert | undefined> {
  return selectAlerts(database).where('id', '=', alertId).executeTakeFirst();
}

export function listLatestAlerts(database: Database, crewId: string): Promise<CrewAlert[]> {
  return selectAlerts(database)
    .distinctOn(['fromUserId', 'type'])
    .where('crewId', '=', crewId)
    .orderBy('fromUserId')
    .orderBy('type')
    .orderBy('sequenceNumber', 'desc')
    .execute();
}

/** Returns undefined when `alert.id` exists. */
export function insertAlert(database: Database, alert: NewAlert): Promise<CrewAlert | undefined> {
  return database
    .insertInto('alerts')
    .values({
      ...alert,
      fixedAt: toTimestamp(alert.fixedAt),
      t: toTimestamp(alert.t),
      withdrawnAt: toTimestamp(alert.withdrawnAt),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .returning(seenByUserIdsColumn)
    .executeTakeFirst();
}

/** Returns false when the alert was already withdrawn. */
export async function withdrawAlert(database: Database, alertId: string, nowMs: number) {
  const { numUpdatedRows } = await database
    .updateTable('alerts')
    .set({ withdrawnAt: toTimestamp(nowMs) })
    .where('id', '=', alertId)
    .where('withdrawnAt', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function insertReceipt(database: Database, alertId: string, userId: string) {
  await database
    .insertInto('alertReceipts')
    .values({ alertId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

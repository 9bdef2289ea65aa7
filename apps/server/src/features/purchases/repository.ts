import { isPremiumAt } from '@hiking/domain/quota';
import { DAY_MS } from '@hiking/domain/time';
import { sql } from 'kysely';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';
import { lockUser } from '../users/repository';
import type { Purchase, PurchaseKey } from './tables';

/** Both stores retry a failed payment for up to 60 days. */
const BILLING_RETRY_PERIOD_MS = 60 * DAY_MS;

/** Blocks other callers for the same key until `transaction` ends, and returns the stored purchase. */
export async function lockPurchase(
  transaction: Database,
  { store, purchaseId }: PurchaseKey,
): Promise<Purchase | undefined> {
  const lockName = `purchase:${store}:${purchaseId}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
  return transaction
    .selectFrom('purchases')
    .selectAll()
    .where((expression) => expression.and({ store, purchaseId }))
    .executeTakeFirst();
}

export async function upsertPurchase(database: Database, purchase: Purchase): Promise<void> {
  const values = {
    ...purchase,
    expiresAt: toTimestamp(purchase.expiresAt),
    checkedAt: toTimestamp(purchase.checkedAt),
  };
  await database
    .insertInto('purchases')
    .values(values)
    .onConflict((conflict) => conflict.columns(['store', 'purchaseId']).doUpdateSet(values))
    .execute();
}

export function findLatestPurchase(
  database: Database,
  userId: string,
): Promise<Purchase | undefined> {
  return database
    .selectFrom('purchases')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Returns the purchases that expired after their last check, or were last checked a day ago. */
export function listDuePurchases(database: Database, nowMs: number): Promise<PurchaseKey[]> {
  return database
    .selectFrom('purchases')
    .select(['store', 'purchaseId'])
    .where('expiresAt', '>', toTimestamp(nowMs - BILLING_RETRY_PERIOD_MS))
    .where((expression) =>
      expression.or([
        expression('checkedAt', '<=', toTimestamp(nowMs - DAY_MS)),
        expression.and([
          expression('expiresAt', '<=', toTimestamp(nowMs)),
          expression('expiresAt', '>', expression.ref('checkedAt')),
        ]),
      ]),
    )
    .execute();
}

/** Returns the time of the first test purchase of `userId`, which is `nowMs` if it had none. */
export async function recordTestPurchase(
  database: Database,
  userId: string,
  nowMs: number,
): Promise<number> {
  const { firstTestPurchaseAt } = await database
    .updateTable('users')
    .set(({ fn }) => ({
      firstTestPurchaseAt: fn.coalesce('firstTestPurchaseAt', toTimestamp(nowMs)),
    }))
    .where('id', '=', userId)
    .returning('firstTestPurchaseAt')
    .$narrowType<{ firstTestPurchaseAt: number }>()
    .executeTakeFirstOrThrow();
  return firstTestPurchaseAt;
}

/** Derives `isPremium` and `premiumUntil` of `userId` from that user's purchases. */
export async function updateEntitlement(
  transaction: Database,
  userId: string,
  nowMs: number,
): Promise<void> {
  await lockUser(transaction, userId);
  const premiumUntil = (await findLatestPurchase(transaction, userId))?.expiresAt ?? null;
  await transaction
    .updateTable('users')
    .set({ isPremium: isPremiumAt(premiumUntil, nowMs), premiumUntil: toTimestamp(premiumUntil) })
    .where('id', '=', userId)
    .execute();
}

export async function clearExpiredEntitlements(database: Database, nowMs: number): Promise<void> {
  await database
    .updateTable('users')
    .set({ isPremium: false })
    .where('isPremium', '=', true)
    .where('premiumUntil', '<=', toTimestamp(nowMs))
    .execute();
}

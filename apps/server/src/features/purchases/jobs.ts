import { createHash } from 'node:crypto';
import { storeNameSchema } from '@hiking/api/purchases';
import * as v from 'valibot';
import type { Database } from '../../database/database';
import { defineJob, enqueueJob } from '../../jobs/job';
import type { PurchaseKey } from './tables';

export const refreshPurchaseJob = defineJob({
  name: 'refreshPurchase',
  runner: 'standard',
  maxAttempts: 12,
  payloadSchema: v.object({ store: storeNameSchema, purchaseId: v.string() }),
});

/** Covers the store notifications that never arrived. */
export const reconcilePurchasesJob = defineJob({
  name: 'reconcilePurchases',
  runner: 'standard',
  maxAttempts: 1,
  payloadSchema: v.object({}),
  cronSchedule: '41 * * * *',
});

export function enqueuePurchaseRefresh(database: Database, key: PurchaseKey): Promise<void> {
  // A Play purchase token can exceed the length limit of a job key.
  const jobKey = createHash('sha256').update(`${key.store}:${key.purchaseId}`).digest('base64url');
  return enqueueJob(database, refreshPurchaseJob, key, { jobKey });
}

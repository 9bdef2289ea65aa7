import { PHONE_FEATURES } from '@hiking/domain/quota';
import * as v from 'valibot';
import { timeMsSchema, uuidSchema } from './common';
import { defineEndpoint } from './endpoint';
import { entitlementSchema } from './users';

const dateSchema = v.pipe(v.string(), v.isoDate());

const balanceSchema = v.object({
  count: v.number(),
  period: v.nullable(v.object({ periodStart: dateSchema, resetsAt: timeMsSchema })),
});

export const quotaBalancesSchema = v.object({
  plant: balanceSchema,
  preview3d: balanceSchema,
  ar: balanceSchema,
});

const quotaStatusSchema = v.object({
  entitlement: entitlementSchema,
  balances: quotaBalancesSchema,
  serverTime: timeMsSchema,
});

const phoneUseSchema = v.object({ useId: uuidSchema, feature: v.picklist(PHONE_FEATURES) });

const offlineUseSchema = v.object({
  ...phoneUseSchema.entries,
  /** The period that the phone counted the use in. */
  periodStart: v.nullable(dateSchema),
});

export type QuotaStatus = v.InferOutput<typeof quotaStatusSchema>;
export type OfflineUse = v.InferOutput<typeof offlineUseSchema>;

export const getQuotaStatusEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/quotas',
  summary: 'Get the entitlement and the free uses counted in the current periods',
  response: quotaStatusSchema,
});

/** Idempotent by `useId`. Errors: quotaExceeded. */
export const consumeUseEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/quotas/uses',
  summary: 'Count one 3D preview or AR try, or refuse it at the limit',
  body: phoneUseSchema,
  response: quotaStatusSchema,
});

/** Idempotent by `useId`. The use has already happened, so the limit does not refuse it. */
export const addOfflineUseEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/quotas/offline-uses',
  summary: 'Count a 3D preview or AR try that was made offline',
  body: offlineUseSchema,
  response: quotaStatusSchema,
});

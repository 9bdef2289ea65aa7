import * as v from 'valibot';
import { createTextSchema, timeMsSchema } from './common';
import { defineEndpoint } from './endpoint';
import { entitlementSchema } from './users';

/** The iOS bundle identifier and the Android package name. */
export const APP_ID = 'com.hikingmapgps.app';
/** The subscription's product id in both stores. */
export const PREMIUM_PRODUCT_ID = 'premium_monthly';

const MAX_RECEIPT_LENGTH = 32_768;

export const storeNameSchema = v.picklist(['apple', 'google']);

const membershipSchema = v.object({
  entitlement: entitlementSchema,
  /** The subscription that ends last, which may have ended already. */
  subscription: v.nullable(
    v.object({ store: storeNameSchema, expiresAt: timeMsSchema, isAutoRenewing: v.boolean() }),
  ),
});

export type StoreName = v.InferOutput<typeof storeNameSchema>;
export type Membership = v.InferOutput<typeof membershipSchema>;

export const getMembershipEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/membership',
  summary: 'Get the entitlement and the subscription of the signed-in user',
  response: membershipSchema,
});

/**
 * `receipt` is a StoreKit signed transaction or a Play purchase token. Idempotent. Errors:
 * purchaseInvalid, conflict (it belongs to another account), unavailable (the store is unreachable).
 */
export const submitPurchaseEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/purchases',
  summary: 'Verify a purchase with its store and apply it to the account',
  body: v.object({ store: storeNameSchema, receipt: createTextSchema(1, MAX_RECEIPT_LENGTH) }),
  response: membershipSchema,
});

/** Apple signs the body. Google Pub/Sub sends GOOGLE_PLAY_NOTIFICATION_SECRET as `query.secret`. */
export const receiveStoreNotificationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/store-notifications/:store',
  summary: 'Receive a renewal, expiry or refund from a store',
  isPublic: true,
  params: v.object({ store: storeNameSchema }),
  query: v.object({ secret: v.optional(v.string()) }),
  body: v.unknown(),
});

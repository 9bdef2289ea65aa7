import { randomUUID } from 'node:crypto';
import { submitPurchaseEndpoint } from '@hiking/api/purchases';

/** Submits a receipt of the fake store for the user of `api`. */
export function grantPremium(api, entitledUntil, fields = {}) {
  const subscription = {
    purchaseId: randomUUID(),
    accountId: null,
    entitledUntil,
    isAutoRenewing: true,
  };
  const { store = 'apple', ...overrides } = fields;
  const receipt = JSON.stringify({ ...subscription, ...overrides });
  return api.request(submitPurchaseEndpoint, { body: { store, receipt } });
}

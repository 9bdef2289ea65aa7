import { ApiError } from '@hiking/api/errors';
import * as v from 'valibot';
import type { StoreGateway, StoreSubscription } from '../src/features/purchases/store-gateway';

const fakeSubscriptionSchema = v.object({
  purchaseId: v.string(),
  accountId: v.nullable(v.string()),
  entitledUntil: v.nullable(v.number()),
  isAutoRenewing: v.boolean(),
});

/** The server side of the app's FakePurchaseService, whose receipts are unsigned JSON. */
export function createFakeStoreGateway(): StoreGateway {
  const subscriptions = new Map<string, StoreSubscription>();

  async function readReceipt(receipt: string): Promise<string> {
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), fakeSubscriptionSchema), receipt);
    if (!result.success) {
      throw new ApiError('purchaseInvalid', 'receipt is not from the fake store');
    }
    subscriptions.set(result.output.purchaseId, result.output);
    return result.output.purchaseId;
  }

  return {
    readReceipt,
    readNotification: ({ body }) => readReceipt(JSON.stringify(body)),
    fetchSubscription: async (purchaseId) => subscriptions.get(purchaseId) ?? null,
  };
}

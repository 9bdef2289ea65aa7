import type { StoreName } from '@hiking/api/purchases';

/** The state of a premium subscription, as its store reports it now. */
export interface StoreSubscription {
  /** The user id that the app gave the store when the subscription was bought. */
  accountId: string | null;
  /** Null when it gives no access: unpaid, on hold, paused, expired or refunded. */
  entitledUntil: number | null;
  isAutoRenewing: boolean;
  /** True when no money was charged: in Apple's sandbox, or for a Play license tester. */
  isTestPurchase?: boolean;
  /** Present until the purchase is acknowledged. Google Play refunds it after 3 days without. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface StoreNotification {
  body: unknown;
  secret: string | undefined;
}

/**
 * A receipt or a notification only identifies a purchase, whose state is then read from the store.
 * A replayed receipt or a late notification therefore cannot undo a refund.
 */
export interface StoreGateway {
  /** Returns the purchase id. Throws `purchaseInvalid`. */
  readReceipt(receipt: string): Promise<string>;
  /** Returns the purchase id, or null when no purchase is concerned. Throws unless authentic. */
  readNotification(notification: StoreNotification): Promise<string | null>;
  /** Returns null when the store has no premium subscription with `purchaseId`. */
  fetchSubscription(purchaseId: string): Promise<StoreSubscription | null>;
}

/** A store that is not configured has no gateway. */
export type StoreGateways = Partial<Record<StoreName, StoreGateway>>;

import type { StoreName } from '@hiking/api/purchases';

export interface PurchaseKey {
  store: StoreName;
  /** Constant across the renewals of a subscription. */
  purchaseId: string;
}

export interface Purchase extends PurchaseKey {
  userId: string;
  expiresAt: number;
  isAutoRenewing: boolean;
  /** The time at which the request that returned this state was sent to the store. */
  checkedAt: number;
}

export interface PurchaseTables {
  purchases: Purchase;
}

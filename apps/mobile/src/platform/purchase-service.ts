import type { StoreName } from '@hiking/api/purchases';
import type { Unsubscribe } from './subscription';

export interface SubscriptionOffer {
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
  periodUnit: 'day' | 'week' | 'month' | 'year';
  periodCount: number;
}

export interface StorePurchase {
  receipt: string;
  /** True while the store waits for a payment or a parent's approval. */
  isPending: boolean;
  /** Tells the store that the purchase was delivered. Call it after the server has accepted it. */
  finishPurchase(): Promise<void>;
}

export type PurchaseResult = StorePurchase | 'canceled' | 'pending' | 'alreadyOwned';

/** The store's billing for the premium subscription. Each method rejects when the store fails. */
export interface PurchaseService {
  storeName: StoreName;
  fetchOffer(): Promise<SubscriptionOffer>;
  /** Shows the payment sheet. The store keeps `accountId` with the purchase. */
  requestPurchase(accountId: string): Promise<PurchaseResult>;
  /** Returns the current purchases of the store account, with no prompt. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Like `listPurchases`, but may ask the user to sign in to the store. */
  restorePurchases(): Promise<StorePurchase[] | 'canceled'>;
  /** Reports each purchase, including renewals and pending purchases that complete. */
  subscribe(listener: (purchase: StorePurchase) => void): Unsubscribe;
  openManagement(): Promise<void>;
}

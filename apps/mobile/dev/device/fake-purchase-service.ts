import { createApiClient } from '@hiking/api/client';
import { receiveStoreNotificationEndpoint, type StoreName } from '@hiking/api/purchases';
import { DAY_MS } from '@hiking/domain/time';
import { createStore } from 'zustand/vanilla';
import type {
  PurchaseResult,
  PurchaseService,
  StorePurchase,
  SubscriptionOffer,
} from '../../src/platform/purchase-service';
import type { Services } from '../../src/platform/services';
import { ListenerSet } from '../../src/platform/subscription';

const STORAGE_KEY = 'fakeSubscription';
const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;

export const PURCHASE_OUTCOMES = ['purchased', 'pending', 'canceled', 'failed'] as const;

type Dependencies = Pick<
  Services,
  'clock' | 'createUuid' | 'fetch' | 'networkMonitor' | 'secureStorage' | 'serverUrl'
>;

/**
 * A store that charges nothing, for the preview, debug builds and tests. Its receipts are unsigned
 * JSON, which only the development server's fake store gateway accepts.
 */
export class FakePurchaseService implements PurchaseService {
  readonly storeName: StoreName;
  readonly store = createStore<{ nextOutcome: (typeof PURCHASE_OUTCOMES)[number] }>(() => ({
    nextOutcome: 'purchased',
  }));
  readonly finishedReceipts = new Set<string>();
  private readonly dependencies: Dependencies;
  private readonly listeners = new ListenerSet<StorePurchase>();

  constructor(dependencies: Dependencies, storeName: StoreName = 'apple') {
    this.dependencies = dependencies;
    this.storeName = storeName;
  }

  async fetchOffer(): Promise<SubscriptionOffer> {
    this.checkConnection();
    return { displayPrice: '$0.00', periodUnit: 'month', periodCount: 1 };
  }

  async requestPurchase(accountId: string): Promise<PurchaseResult> {
    this.checkConnection();
    if ((await this.listPurchases()).length > 0) return 'alreadyOwned';
    const { nextOutcome } = this.store.getState();
    if (nextOutcome === 'failed') throw new Error('FakePurchaseService nextOutcome is failed');
    return nextOutcome === 'purchased' ? this.grantSubscription(accountId) : nextOutcome;
  }

  async listPurchases(): Promise<StorePurchase[]> {
    const receipt = await this.dependencies.secureStorage.getItem(STORAGE_KEY);
    return receipt === null ? [] : [this.toPurchase(receipt)];
  }

  async restorePurchases(): Promise<StorePurchase[]> {
    this.checkConnection();
    return this.listPurchases();
  }

  subscribe(listener: (purchase: StorePurchase) => void) {
    return this.listeners.add(listener);
  }

  /** Stands for a user who cancels the renewal on the store's page. */
  openManagement(): Promise<void> {
    return this.changeSubscription({ isAutoRenewing: false });
  }

  /** Gives the store account a subscription without telling the app, as on another phone. */
  async addSubscription(accountId: string | null = null): Promise<StorePurchase> {
    const { clock, createUuid, secureStorage } = this.dependencies;
    const receipt = JSON.stringify({
      purchaseId: createUuid(),
      accountId,
      entitledUntil: clock.getTimeMs() + SUBSCRIPTION_PERIOD_MS,
      isAutoRenewing: true,
    });
    await secureStorage.setItem(STORAGE_KEY, receipt);
    return this.toPurchase(receipt);
  }

  /** Reports a paid subscription to the app, as when a pending purchase is approved. */
  async grantSubscription(accountId: string | null = null): Promise<StorePurchase> {
    const [currentPurchase] = await this.listPurchases();
    const purchase = currentPurchase ?? (await this.addSubscription(accountId));
    this.listeners.emit(purchase);
    return purchase;
  }

  /** Ends the subscription as a refund does. */
  revokeSubscription(): Promise<void> {
    return this.endSubscription(null);
  }

  /** Ends the subscription as if its last period had run out yesterday. */
  expireSubscription(): Promise<void> {
    return this.endSubscription(this.dependencies.clock.getTimeMs() - DAY_MS);
  }

  private async endSubscription(entitledUntil: number | null): Promise<void> {
    await this.changeSubscription({ entitledUntil, isAutoRenewing: false });
    await this.dependencies.secureStorage.removeItem(STORAGE_KEY);
  }

  /** Sends the server the notification that a store would. */
  private async changeSubscription(changes: object): Promise<void> {
    const { fetch, secureStorage, serverUrl } = this.dependencies;
    const receipt = await secureStorage.getItem(STORAGE_KEY);
    if (receipt === null) return;
    const body = { ...JSON.parse(receipt), ...changes };
    const api = createApiClient({ baseUrl: serverUrl, fetch, getSessionToken: () => null });
    const params = { store: this.storeName };
    await api.request(receiveStoreNotificationEndpoint, { params, query: {}, body });
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify(body));
  }

  private toPurchase(receipt: string): StorePurchase {
    return {
      receipt,
      isPending: false,
      finishPurchase: async () => void this.finishedReceipts.add(receipt),
    };
  }

  private checkConnection(): void {
    if (!this.dependencies.networkMonitor.isOnline()) throw new Error('The store is unreachable');
  }
}

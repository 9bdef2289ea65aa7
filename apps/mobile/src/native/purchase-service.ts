import { APP_ID, PREMIUM_PRODUCT_ID } from '@hiking/api/purchases';
import { Platform } from 'react-native';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  isUserCancelledError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type EventSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type Purchase,
} from 'react-native-iap';
import type {
  PurchaseResult,
  PurchaseService,
  StorePurchase,
  SubscriptionOffer,
} from '../platform/purchase-service';
import { ListenerSet, type Unsubscribe } from '../platform/subscription';

const RESULT_BY_ERROR_CODE: Record<string, PurchaseResult> = {
  [ErrorCode.UserCancelled]: 'canceled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.AlreadyOwned]: 'alreadyOwned',
  [ErrorCode.DuplicatePurchase]: 'alreadyOwned',
};

const PERIOD_UNIT_BY_DESIGNATOR: Record<string, SubscriptionOffer['periodUnit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

type StoreOffer = SubscriptionOffer & { offerToken?: string | null };

function toAppleOffer(product: ProductSubscriptionIOS): StoreOffer | null {
  const { displayPrice, subscriptionPeriodUnitIOS: periodUnit } = product;
  if (!periodUnit || periodUnit === 'empty') return null;
  return {
    displayPrice,
    periodUnit,
    periodCount: Number(product.subscriptionPeriodNumberIOS ?? 1),
  };
}

/** Selects the base plan, the only offer without an introductory pricing phase. */
function toGoogleOffer(product: ProductSubscriptionAndroid): StoreOffer | null {
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  // billingPeriod is an ISO 8601 duration, such as P1M.
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(phase?.billingPeriod ?? '') ?? [];
  const periodUnit = PERIOD_UNIT_BY_DESIGNATOR[designator];
  if (!phase || !periodUnit) return null;
  return {
    displayPrice: phase.formattedPrice,
    periodUnit,
    periodCount: Number(count),
    offerToken: basePlan.offerTokenAndroid,
  };
}

/** Returns [] for another product. On iOS, `purchaseToken` is the signed transaction. */
function toStorePurchases(purchase: Purchase): StorePurchase[] {
  if (purchase.productId !== PREMIUM_PRODUCT_ID) return [];
  return [
    {
      receipt: purchase.purchaseToken ?? '',
      isPending: purchase.purchaseState === 'pending',
      finishPurchase: () => finishTransaction({ purchase, isConsumable: false }),
    },
  ];
}

function showPaymentSheet(accountId: string, { offerToken }: StoreOffer): Promise<unknown> {
  const sku = PREMIUM_PRODUCT_ID;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : undefined;
  return requestPurchase({
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: accountId },
      google: { skus: [sku], obfuscatedAccountId: accountId, subscriptionOffers },
    },
  });
}

export class NativePurchaseService implements PurchaseService {
  readonly storeName = Platform.OS === 'ios' ? 'apple' : 'google';
  private readonly listeners = new ListenerSet<StorePurchase>();
  private storeSubscription: EventSubscription | null = null;
  private connection: Promise<boolean> | null = null;

  async fetchOffer(): Promise<StoreOffer> {
    const products = await this.runWithConnection(() =>
      fetchProducts({ skus: [PREMIUM_PRODUCT_ID], type: 'subs' }),
    );
    const product = products?.[0];
    if (product?.type !== 'subs') throw new Error(`The store lacks product ${PREMIUM_PRODUCT_ID}`);
    const offer = product.platform === 'ios' ? toAppleOffer(product) : toGoogleOffer(product);
    if (offer === null) throw new Error(`Product ${PREMIUM_PRODUCT_ID} has no billing period`);
    return offer;
  }

  async requestPurchase(accountId: string): Promise<PurchaseResult> {
    const offer = await this.fetchOffer();
    const subscriptions: Unsubscribe[] = [];
    // The library reports the outcome through its listeners, not through the request's promise.
    return new Promise<PurchaseResult>((resolve, reject) => {
      function handleError(cause: { code?: string }): void {
        const result = RESULT_BY_ERROR_CODE[cause.code ?? ErrorCode.Unknown];
        if (result) resolve(result);
        else reject(new Error(`Purchase failed with code ${cause.code}`, { cause }));
      }
      subscriptions.push(this.subscribe(resolve), purchaseErrorListener(handleError).remove);
      showPaymentSheet(accountId, offer).catch(handleError);
    }).finally(() => subscriptions.forEach((unsubscribe) => unsubscribe()));
  }

  async listPurchases(): Promise<StorePurchase[]> {
    return (await this.runWithConnection(() => getAvailablePurchases())).flatMap(toStorePurchases);
  }

  async restorePurchases(): Promise<StorePurchase[] | 'canceled'> {
    try {
      await this.runWithConnection(restorePurchases);
    } catch (error) {
      if (isUserCancelledError(error)) return 'canceled';
      throw error;
    }
    return this.listPurchases();
  }

  subscribe(listener: (purchase: StorePurchase) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  openManagement(): Promise<void> {
    return this.runWithConnection(() =>
      deepLinkToSubscriptions({ skuAndroid: PREMIUM_PRODUCT_ID, packageNameAndroid: APP_ID }),
    );
  }

  private subscribeToStore(): EventSubscription {
    // Buying a subscription that is active returns its transaction again, which must not be dropped.
    const options = { dedupeTransactionIOS: false };
    return purchaseUpdatedListener((purchase) => {
      for (const storePurchase of toStorePurchases(purchase)) this.listeners.emit(storePurchase);
    }, options);
  }

  /** Connects again after any failure, because Play can drop the connection at any time. */
  private async runWithConnection<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      this.storeSubscription ??= this.subscribeToStore();
      this.connection ??= initConnection();
      if (!(await this.connection)) throw new Error('initConnection returned false');
      return await operation();
    } catch (error) {
      this.connection = null;
      throw error;
    }
  }
}

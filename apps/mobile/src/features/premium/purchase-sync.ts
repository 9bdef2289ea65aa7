import type { ApiClient } from '@hiking/api/client';
import { hasErrorCode } from '@hiking/api/errors';
import { submitPurchaseEndpoint } from '@hiking/api/purchases';
import type { QueryClient } from '@tanstack/react-query';
import type { StorePurchase } from '../../platform/purchase-service';
import type { Services } from '../../platform/services';
import type { Unsubscribe } from '../../platform/subscription';
import { subscribeToReconnection } from '../../runtime/sync-triggers';
import { coalesceRuns } from '../../sync/coalesce-runs';
import type { SessionStore } from '../session/session-store';

export const MEMBERSHIP_QUERY_KEY = ['membership'];

/** `unconfirmed` means that the store has the payment and the server could not be reached. */
type PurchaseOutcome =
  | 'activated'
  | 'canceled'
  | 'pending'
  | 'unconfirmed'
  | 'otherAccount'
  | 'refused'
  | 'notFound'
  | 'failed';

const FINAL_OUTCOMES: PurchaseOutcome[] = ['activated', 'otherAccount', 'refused'];

interface PurchaseSyncDependencies extends Pick<Services, 'networkMonitor' | 'purchaseService'> {
  userId: string;
  api: ApiClient;
  queryClient: QueryClient;
  session: SessionStore;
}

/**
 * Submits the store's purchases to the server. It needs no queue: the store keeps listing a purchase,
 * so one that was interrupted is sent at the next launch, foregrounding or reconnection.
 */
export class PurchaseSync {
  private readonly dependencies: PurchaseSyncDependencies;
  private readonly settledReceipts = new Set<string>();
  private readonly submissionsByReceipt = new Map<string, Promise<PurchaseOutcome>>();

  constructor(dependencies: PurchaseSyncDependencies) {
    this.dependencies = dependencies;
  }

  start(): Unsubscribe {
    const { networkMonitor, purchaseService } = this.dependencies;
    const subscriptions = [
      purchaseService.subscribe((purchase) => void this.submitPurchase(purchase)),
      subscribeToReconnection(networkMonitor, this.synchronize),
    ];
    void this.synchronize();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  readonly synchronize = coalesceRuns(async () => {
    // A phone without a usable store has no purchases to send.
    const purchases = await this.dependencies.purchaseService.listPurchases().catch(() => []);
    await this.submitPurchases(
      purchases.filter(({ receipt }) => !this.settledReceipts.has(receipt)),
    );
  });

  async buySubscription(): Promise<PurchaseOutcome> {
    const { purchaseService, userId } = this.dependencies;
    const result = await purchaseService.requestPurchase(userId).catch(() => 'failed' as const);
    if (result === 'alreadyOwned') return this.restorePurchases();
    return typeof result === 'string' ? result : this.submitPurchase(result);
  }

  async restorePurchases(): Promise<PurchaseOutcome> {
    const { purchaseService } = this.dependencies;
    const result = await purchaseService.restorePurchases().catch(() => 'failed' as const);
    return typeof result === 'string' ? result : this.submitPurchases(result);
  }

  private async submitPurchases(purchases: StorePurchase[]): Promise<PurchaseOutcome> {
    const outcomes = await Promise.all(purchases.map((purchase) => this.submitPurchase(purchase)));
    return outcomes.includes('activated') ? 'activated' : (outcomes[0] ?? 'notFound');
  }

  /** A new purchase arrives both as a result and as an event, which share one request. */
  private async submitPurchase(purchase: StorePurchase): Promise<PurchaseOutcome> {
    const { receipt, isPending } = purchase;
    if (isPending) return 'pending';
    const submission = this.submissionsByReceipt.get(receipt) ?? this.sendReceipt(purchase);
    this.submissionsByReceipt.set(receipt, submission);
    const outcome = await submission;
    this.submissionsByReceipt.delete(receipt);
    if (FINAL_OUTCOMES.includes(outcome)) this.settledReceipts.add(receipt);
    return outcome;
  }

  private async sendReceipt(purchase: StorePurchase): Promise<PurchaseOutcome> {
    const { api, purchaseService, queryClient, session, userId } = this.dependencies;
    try {
      const body = { store: purchaseService.storeName, receipt: purchase.receipt };
      const membership = await api.request(submitPurchaseEndpoint, { body });
      await queryClient.cancelQueries({ queryKey: MEMBERSHIP_QUERY_KEY });
      await session.applyEntitlement(userId, membership.entitlement);
      void queryClient.invalidateQueries({ queryKey: MEMBERSHIP_QUERY_KEY });
      // The store reports an unfinished purchase again, so this failure needs no handling.
      await purchase.finishPurchase().catch(() => undefined);
      return membership.entitlement.isPremium ? 'activated' : 'notFound';
    } catch (error) {
      if (hasErrorCode(error, 'conflict')) return 'otherAccount';
      return hasErrorCode(error, 'purchaseInvalid') ? 'refused' : 'unconfirmed';
    }
  }
}

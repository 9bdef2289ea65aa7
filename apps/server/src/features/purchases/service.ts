import { uuidSchema } from '@hiking/api/common';
import { ApiError } from '@hiking/api/errors';
import type { Membership, StoreName } from '@hiking/api/purchases';
import { isPremiumAt } from '@hiking/domain/quota';
import { DAY_MS, type Clock } from '@hiking/domain/time';
import * as v from 'valibot';
import type { Database } from '../../database/database';
import type { Logger } from '../../http/logging';
import { createJobHandler } from '../../jobs/job';
import { isActiveUser } from '../users/repository';
import { enqueuePurchaseRefresh, reconcilePurchasesJob, refreshPurchaseJob } from './jobs';
import * as repository from './repository';
import type {
  StoreGateway,
  StoreGateways,
  StoreNotification,
  StoreSubscription,
} from './store-gateway';
import type { PurchaseKey } from './tables';

/** App Review buys in the sandbox against the production server, as every TestFlight user can. */
export const TEST_PREMIUM_DURATION_MS = 7 * DAY_MS;

interface PurchaseDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  storeGateways: StoreGateways;
}

/** Returns the account that bought `subscription`, unless it has been deleted. */
async function findBuyerId(
  database: Database,
  subscription: StoreSubscription | null,
): Promise<string | undefined> {
  const accountId = subscription?.accountId?.toLowerCase();
  if (!v.is(uuidSchema, accountId)) return undefined;
  return (await isActiveUser(database, accountId)) ? accountId : undefined;
}

/** Limits all test purchases of `userId` to TEST_PREMIUM_DURATION_MS from the first one. */
async function limitEntitlement(
  transaction: Database,
  userId: string,
  { entitledUntil, isTestPurchase }: StoreSubscription,
  nowMs: number,
): Promise<number | null> {
  if (entitledUntil === null || !isTestPurchase) return entitledUntil;
  const firstTestPurchaseAt = await repository.recordTestPurchase(transaction, userId, nowMs);
  return Math.min(entitledUntil, firstTestPurchaseAt + TEST_PREMIUM_DURATION_MS);
}

export class MembershipService {
  readonly jobHandlers = [
    createJobHandler(reconcilePurchasesJob, () => this.reconcilePurchases()),
    createJobHandler(refreshPurchaseJob, async (key) => {
      const { subscription, ownerId } = await this.synchronizePurchase(key);
      // A purchase that no account has claimed stays unacknowledged, so that the store refunds it.
      if (ownerId !== undefined) await subscription?.acknowledgePurchase?.();
    }),
  ];

  constructor(private readonly dependencies: PurchaseDependencies) {}

  async getMembership(userId: string): Promise<Membership> {
    const { database, clock } = this.dependencies;
    const subscription = (await repository.findLatestPurchase(database, userId)) ?? null;
    const premiumUntil = subscription?.expiresAt ?? null;
    const isPremium = isPremiumAt(premiumUntil, clock.getTimeMs());
    return { entitlement: { isPremium, premiumUntil }, subscription };
  }

  async submitReceipt(userId: string, store: StoreName, receipt: string): Promise<Membership> {
    const key = { store, purchaseId: await this.getGateway(store).readReceipt(receipt) };
    const { subscription, ownerId } = await this.receivePurchase(key, userId);
    if (subscription === null) {
      throw new ApiError('purchaseInvalid', `store ${store} has no subscription for the receipt`);
    }
    if (ownerId !== userId) throw new ApiError('conflict', 'The purchase belongs to another user');
    return this.getMembership(userId);
  }

  async receiveNotification(store: StoreName, notification: StoreNotification): Promise<void> {
    const purchaseId = await this.getGateway(store).readNotification(notification);
    if (purchaseId !== null) await this.receivePurchase({ store, purchaseId });
  }

  async reconcilePurchases(): Promise<void> {
    const { database, clock } = this.dependencies;
    await repository.clearExpiredEntitlements(database, clock.getTimeMs());
    for (const key of await repository.listDuePurchases(database, clock.getTimeMs())) {
      await enqueuePurchaseRefresh(database, key);
    }
  }

  private getGateway(store: StoreName): StoreGateway {
    const gateway = this.dependencies.storeGateways[store];
    if (gateway === undefined) {
      throw new ApiError('unavailable', `store ${store} is not configured`);
    }
    return gateway;
  }

  private fetchSubscription({ store, purchaseId }: PurchaseKey): Promise<StoreSubscription | null> {
    return this.getGateway(store)
      .fetchSubscription(purchaseId)
      .catch((error: unknown) => {
        this.dependencies.logger.error({ err: error, store }, 'store request failed');
        throw new ApiError('unavailable', `store ${store} did not return the subscription`);
      });
  }

  private async receivePurchase(key: PurchaseKey, submitterId?: string) {
    const result = await this.synchronizePurchase(key, submitterId);
    if (result.subscription?.acknowledgePurchase) {
      await enqueuePurchaseRefresh(this.dependencies.database, key);
    }
    return result;
  }

  /**
   * Copies the state of a purchase from its store. Its one owner is the account that bought it or,
   * without one, the first account to submit it.
   */
  private async synchronizePurchase(key: PurchaseKey, submitterId?: string) {
    const { database, clock } = this.dependencies;
    const checkedAt = clock.getTimeMs();
    const subscription = await this.fetchSubscription(key);

    const ownerId = await database.transaction().execute(async (transaction) => {
      const storedPurchase = await repository.lockPurchase(transaction, key);
      if (storedPurchase && storedPurchase.checkedAt > checkedAt) return storedPurchase.userId;
      const userId =
        (await findBuyerId(transaction, subscription)) ?? storedPurchase?.userId ?? submitterId;
      if (userId === undefined) return undefined;
      const entitledUntil =
        subscription && (await limitEntitlement(transaction, userId, subscription, checkedAt));
      if (entitledUntil === null && !storedPurchase) return userId;

      const endedAt = Math.min(checkedAt, storedPurchase?.expiresAt ?? checkedAt);
      await repository.upsertPurchase(transaction, {
        ...key,
        userId,
        checkedAt,
        expiresAt: entitledUntil ?? endedAt,
        isAutoRenewing: subscription?.isAutoRenewing ?? false,
      });
      for (const affectedUserId of new Set([userId, storedPurchase?.userId ?? userId])) {
        await repository.updateEntitlement(transaction, affectedUserId, clock.getTimeMs());
      }
      return userId;
    });
    return { subscription, ownerId };
  }
}

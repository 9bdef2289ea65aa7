import { ApiError } from '@hiking/api/errors';
import type { OfflineUse, QuotaStatus } from '@hiking/api/quotas';
import {
  FREE_LIMIT_BY_FEATURE,
  getCurrentBalance,
  getRemainingCount,
  UNUSED_BALANCE,
  type PeriodicFeature,
  type QuotaBalance,
} from '@hiking/domain/quota';
import { DAY_MS, MINUTE_MS, type Clock } from '@hiking/domain/time';
import type { Database } from '../../database/database';
import { applyCurrentEntitlement } from '../users/entitlement';
import { getUser, lockUser } from '../users/repository';
import * as repository from './repository';
import type { QuotaUse } from './tables';

/** A reservation of a crashed server stops occupying a use after this time. */
export const RESERVATION_TTL_MS = 2 * MINUTE_MS;
const USE_ID_RETENTION_MS = 90 * DAY_MS;

export class QuotaService {
  private readonly database: Database;
  private readonly clock: Clock;

  constructor({ database, clock }: { database: Database; clock: Clock }) {
    this.database = database;
    this.clock = clock;
  }

  getStatus(userId: string): Promise<QuotaStatus> {
    return this.readStatus(this.database, userId);
  }

  /**
   * Reserves a use, runs `operation`, and counts the use only if `operation` resolves. Throws
   * `quotaExceeded` at the limit. A `useId` that was already counted runs again at no cost, so it
   * must identify the input of `operation`, as the id of an immutable upload does.
   */
  async runWithQuota<Result>(use: QuotaUse, operation: () => Promise<Result>): Promise<Result> {
    const reservationId = await this.reserveUse(use);
    if (reservationId === null) return operation();
    try {
      const result = await operation();
      await this.runWithLock(use.userId, (transaction, { balances }) =>
        this.countUse(transaction, use, balances[use.feature]),
      );
      return result;
    } finally {
      await repository.deleteReservation(this.database, reservationId);
    }
  }

  /** Counts a use even above the limit, unless its period has ended or the user is premium. */
  addOfflineUse(userId: string, { periodStart, ...use }: OfflineUse): Promise<void> {
    return this.runWithLock(userId, async (transaction, { entitlement, balances }) => {
      const balance = balances[use.feature];
      const hasPeriodEnded =
        periodStart !== null && balance.period !== null && periodStart < balance.period.periodStart;
      if (entitlement.isPremium || hasPeriodEnded) return;
      await this.countUse(transaction, { userId, ...use }, balance);
    });
  }

  async deleteExpiredUses(): Promise<void> {
    const nowMs = this.clock.getTimeMs();
    await repository.deleteExpiredReservations(this.database, nowMs);
    await repository.deleteUsesBefore(this.database, nowMs - USE_ID_RETENTION_MS);
  }

  private async readStatus(database: Database, userId: string): Promise<QuotaStatus> {
    const nowMs = this.clock.getTimeMs();
    const user = applyCurrentEntitlement(await getUser(database, userId), nowMs);
    const counters = await repository.listCounters(database, userId);

    function getBalance(feature: PeriodicFeature): QuotaBalance {
      const row = counters.find((counter) => counter.feature === feature);
      const lastBalance = row
        ? { count: row.count, period: { periodStart: row.periodStart, resetsAt: row.resetsAt } }
        : UNUSED_BALANCE;
      return getCurrentBalance(feature, lastBalance, nowMs, user.timeZone);
    }

    return {
      entitlement: { isPremium: user.isPremium, premiumUntil: user.premiumUntil },
      balances: {
        plant: getBalance('plant'),
        preview3d: getBalance('preview3d'),
        ar: { count: user.arTriesUsed, period: null },
      },
      serverTime: nowMs,
    };
  }

  /** The lock on the user's row serializes that user's quota changes across server instances. */
  private runWithLock<Result>(
    userId: string,
    change: (transaction: Database, status: QuotaStatus) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction().execute(async (transaction) => {
      await lockUser(transaction, userId);
      return change(transaction, await this.readStatus(transaction, userId));
    });
  }

  /** Returns the reservation id, or null when the use needs no counting. */
  private reserveUse(use: QuotaUse): Promise<string | null> {
    const { userId, feature } = use;
    return this.runWithLock(userId, async (transaction, { entitlement, balances, serverTime }) => {
      if (entitlement.isPremium || (await repository.hasUse(transaction, use))) return null;
      const reservedCount = await repository.countOtherReservations(transaction, use, serverTime);
      if (reservedCount >= getRemainingCount(feature, balances[feature])) {
        const limit = FREE_LIMIT_BY_FEATURE[feature];
        throw new ApiError('quotaExceeded', `feature ${feature} is at its free limit of ${limit}`);
      }
      return repository.insertReservation(transaction, use, serverTime + RESERVATION_TTL_MS);
    });
  }

  private async countUse(transaction: Database, use: QuotaUse, balance: QuotaBalance) {
    if (!(await repository.insertUse(transaction, use, this.clock.getTimeMs()))) return;
    const { userId, feature } = use;
    const count = balance.count + 1;
    if (feature === 'ar') await repository.setArTriesUsed(transaction, userId, count);
    else if (balance.period !== null) {
      await repository.upsertCounter(transaction, { userId, feature, count, ...balance.period });
    }
  }
}

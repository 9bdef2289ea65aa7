import type { ApiClient } from '@hiking/api/client';
import { hasErrorCode } from '@hiking/api/errors';
import {
  addOfflineUseEndpoint,
  consumeUseEndpoint,
  getQuotaStatusEndpoint,
  quotaBalancesSchema,
  type OfflineUse,
  type QuotaStatus,
} from '@hiking/api/quotas';
import {
  getCurrentBalance,
  getRemainingCount,
  isPremiumAt,
  UNUSED_BALANCE,
  type PhoneFeature,
  type QuotaBalance,
  type QuotaFeature,
} from '@hiking/domain/quota';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { AccountDatabase } from '../../database/account-database';
import { getAccountDirectory } from '../../database/account-directory';
import type { Services } from '../../platform/services';
import type { Unsubscribe } from '../../platform/subscription';
import { subscribeToReconnection } from '../../runtime/sync-triggers';
import { loadPersistentStore } from '../../storage/persistent-store';
import { coalesceRuns } from '../../sync/coalesce-runs';
import type { Outbox } from '../../sync/outbox';
import { isEntryOf, type OutboxOperation } from '../../sync/outbox-entry';
import type { SessionStore } from '../session/session-store';

/** On a weak connection the use is counted offline after this time. */
const CONSUME_TIMEOUT_MS = 4000;

export const addOfflineUseOperation: OutboxOperation<OfflineUse> = {
  name: 'addOfflineUse',
  queue: 'data',
};

const lastKnownStateSchema = v.object({
  balances: quotaBalancesSchema,
  /** The server's time minus the phone's time. */
  clockOffsetMs: v.number(),
});

type LastKnownState = v.InferOutput<typeof lastKnownStateSchema>;

const INITIAL_STATE: LastKnownState = {
  balances: { plant: UNUSED_BALANCE, preview3d: UNUSED_BALANCE, ar: UNUSED_BALANCE },
  clockOffsetMs: 0,
};

type ServiceName = 'clock' | 'createUuid' | 'fileSystem' | 'networkMonitor';

interface QuotaTrackerDependencies extends Pick<Services, ServiceName> {
  userId: string;
  api: ApiClient;
  database: AccountDatabase;
  outbox: Outbox;
  session: SessionStore;
}

/** The free uses of one account: the server's last known balances plus the unsent offline uses. */
export class QuotaTracker {
  private readonly dependencies: QuotaTrackerDependencies;
  private readonly store = createStore(() => INITIAL_STATE);
  private readonly storedState;

  /** Registers a handler with `outbox`, so it must precede `outbox.start`. */
  constructor(dependencies: QuotaTrackerDependencies) {
    const { api, fileSystem, outbox, userId } = dependencies;
    const path = `${getAccountDirectory(fileSystem, userId)}/quotas.json`;
    this.dependencies = dependencies;
    this.storedState = loadPersistentStore({
      schema: lastKnownStateSchema,
      defaultState: INITIAL_STATE,
      readText: () => fileSystem.readText(path),
      writeText: (text) => fileSystem.writeText(path, text),
    }).then((storedState) => {
      this.store.setState(storedState.store.getState());
      return storedState;
    });
    outbox.registerHandler(addOfflineUseOperation, async (body) =>
      this.applyStatus(await api.request(addOfflineUseEndpoint, { body })),
    );
  }

  start(): Unsubscribe {
    void this.refreshStatus();
    return subscribeToReconnection(this.dependencies.networkMonitor, this.refreshStatus);
  }

  /** Fetches the balances and the entitlement. A failure keeps the last known ones. */
  readonly refreshStatus = coalesceRuns(() =>
    this.dependencies.api.request(getQuotaStatusEndpoint, {}).then(
      (status) => this.applyStatus(status),
      () => undefined,
    ),
  );

  readonly subscribe = (listener: () => void): Unsubscribe => {
    const { outbox, session } = this.dependencies;
    const subscriptions = [this.store, outbox.store, session.store].map((store) =>
      store.subscribe(listener),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };

  /** Returns null when uses are unlimited. */
  getRemainingCount(feature: QuotaFeature): number | null {
    return this.getUser()?.isPremium ? null : getRemainingCount(feature, this.getBalance(feature));
  }

  /** Returns null for a limit that never resets. */
  getResetTime(feature: QuotaFeature): number | null {
    return this.getBalance(feature).period?.resetsAt ?? null;
  }

  /** Counts one use, on the server or else offline. Resolves with false at the limit. */
  async consumeUse(feature: PhoneFeature): Promise<boolean> {
    const { api, createUuid } = this.dependencies;
    await this.storedState;
    if (isPremiumAt(this.getUser()?.premiumUntil ?? null, this.getServerTimeMs())) return true;

    const body = { feature, useId: createUuid() };
    try {
      const options = { timeoutMs: CONSUME_TIMEOUT_MS };
      await this.applyStatus(await api.request(consumeUseEndpoint, { body }, options));
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'quotaExceeded')) return this.consumeOfflineUse(body);
      await this.refreshStatus();
      return false;
    }
  }

  private consumeOfflineUse({ feature, useId }: Omit<OfflineUse, 'periodStart'>): Promise<boolean> {
    const { database, outbox } = this.dependencies;
    return database.write(async (transaction) => {
      const remainingCount = this.getRemainingCount(feature);
      if (remainingCount === null) return true;
      if (remainingCount === 0) return false;
      const periodStart = this.getBalance(feature).period?.periodStart ?? null;
      const use = { feature, useId, periodStart };
      await outbox.enqueue(transaction, addOfflineUseOperation, useId, use);
      return true;
    });
  }

  private getUser() {
    const user = this.dependencies.session.store.getState().session?.user;
    return user?.id === this.dependencies.userId ? user : undefined;
  }

  private getServerTimeMs(): number {
    return this.dependencies.clock.getTimeMs() + this.store.getState().clockOffsetMs;
  }

  private getBalance(feature: QuotaFeature): QuotaBalance {
    const { count, period } = getCurrentBalance(
      feature,
      this.store.getState().balances[feature],
      this.getServerTimeMs(),
      this.getUser()?.timeZone ?? 'UTC',
    );
    const { entries } = this.dependencies.outbox.store.getState();
    const unsentUses = entries.filter(
      (entry) =>
        isEntryOf(entry, addOfflineUseOperation) &&
        entry.payload.feature === feature &&
        entry.payload.periodStart === (period?.periodStart ?? null),
    );
    return { count: count + unsentUses.length, period };
  }

  /** Never rejects: after a failed write, the next status from the server is stored instead. */
  private async applyStatus({ entitlement, balances, serverTime }: QuotaStatus): Promise<void> {
    const { clock, session, userId } = this.dependencies;
    const state = { balances, clockOffsetMs: serverTime - clock.getTimeMs() };
    const { updateState } = await this.storedState;
    if (this.getUser() === undefined) return;
    this.store.setState(state);
    await Promise.allSettled([
      updateState(() => state),
      session.applyEntitlement(userId, entitlement),
    ]);
  }
}

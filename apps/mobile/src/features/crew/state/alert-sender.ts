import {
  acknowledgeAlertEndpoint,
  computeAgeMs,
  sendAlertEndpoint,
  toFixReport,
  withdrawSosEndpoint,
} from '@hiking/api/crew-events';
import { isRetryableError } from '@hiking/api/errors';
import type { AlertType, CrewAlert } from '@hiking/domain/crew';
import { SECOND_MS } from '@hiking/domain/time';
import type { Unsubscribe } from '../../../platform/subscription';
import { coalesceRuns } from '../../../sync/coalesce-runs';
import type { OutboxOperation } from '../../../sync/outbox-entry';
import { MAX_BACKOFF_MS } from '../../../sync/queue-schedule';
import { getBestFix, type AlertKey, type QueuedAlert } from './crew-state';
import type { CrewSync } from './crew-sync';
import type { CrewDependencies } from './dependencies';
import {
  findOwnSos,
  listSosEntries,
  sendSosOperation,
  withdrawSosOperation,
  type OwnSos,
} from './own-sos';

const DELIVERY_TIMEOUT_MS = 5 * SECOND_MS;

// These use the position queue, so that a request of theirs in flight never delays an SOS.
const sendPositionAlertOperation: OutboxOperation<QueuedAlert> = {
  name: 'crew.sendPositionAlert',
  queue: 'position',
  isReplacing: true,
};
const acknowledgeOperation: OutboxOperation<AlertKey> = {
  name: 'crew.acknowledgeAlert',
  queue: 'position',
};

/** Sends the user's alerts, withdrawals and receipts through the outbox, or else directly. */
export class AlertSender {
  /** Never rejects. Call it for each location fix, because timers stop in the background. */
  readonly sendUnstoredSos = coalesceRuns(() => this.deliverUnstoredSos());
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: CrewDependencies & { sync: CrewSync }) {
    const { outbox, sync } = dependencies;
    outbox.registerHandler(sendSosOperation, (alert) => this.deliverSos(alert));
    outbox.registerHandler(withdrawSosOperation, (key) => this.deliverWithdrawal(key));
    outbox.registerHandler(sendPositionAlertOperation, (alert) =>
      sync.ignoreLostMembership(this.deliverAlert('position', alert)),
    );
    outbox.registerHandler(acknowledgeOperation, (key) => this.deliverReceipt(key));
  }

  start(): Unsubscribe {
    const { crewStore } = this.dependencies;
    const unsubscribe = crewStore.store.subscribe(({ snapshot }) => {
      if (snapshot !== null) this.discardSosOfOtherCrews(snapshot.crew.id);
    });
    return () => {
      unsubscribe();
      this.clearUnstoredSos();
    };
  }

  getOwnSos(): OwnSos | null {
    const { crewStore, outbox, userId } = this.dependencies;
    return findOwnSos(crewStore.store.getState(), outbox.store.getState(), userId);
  }

  /** An SOS that cannot be stored is retried from memory while the app runs. */
  async sendSos(): Promise<void> {
    const alert = this.createAlert();
    await this.enqueueWrite(sendSosOperation, alert).catch(() => {
      this.dependencies.crewStore.publishState({ unstoredSos: alert });
      return this.sendUnstoredSos();
    });
  }

  /** Also withdraws an SOS marked as unsent, because only its response may have been lost. */
  async withdrawSos(): Promise<void> {
    const { crewStore, database, outbox } = this.dependencies;
    const key = this.getOwnSos()?.key;
    const entries = listSosEntries(outbox.store.getState());
    try {
      await database.write(async (transaction) => {
        for (const { subjectId } of entries) {
          await outbox.cancelEntries(transaction, subjectId, sendSosOperation);
        }
        if (key) await outbox.enqueue(transaction, withdrawSosOperation, key.crewId, key);
      });
    } catch (error) {
      if (!key) throw error;
      await this.deliverWithdrawal(key);
    }
    this.clearUnstoredSos();
    await crewStore.updateState({ departure: null });
  }

  /** Resolves with `queued` when the server has not accepted the alert within DELIVERY_TIMEOUT_MS. */
  async sendPositionAlert(): Promise<'sent' | 'queued' | 'noFix'> {
    const alert = this.createAlert();
    if (alert.fix === null) return 'noFix';
    await this.enqueueWrite(sendPositionAlertOperation, alert);
    if (!this.dependencies.networkMonitor.isOnline()) return 'queued';
    return (await this.waitForDelivery(alert.alertId)) ? 'sent' : 'queued';
  }

  /** Hides another member's alert, and tells the sender of an SOS that it was seen. */
  async dismissAlert({ id, crewId, type }: CrewAlert): Promise<void> {
    const { crewStore } = this.dependencies;
    const { dismissedAlertIds } = crewStore.store.getState();
    void crewStore.updateState({ dismissedAlertIds: [...dismissedAlertIds, id] });
    if (type !== 'sos') return;
    const key = { crewId, alertId: id };
    await this.enqueueWrite(acknowledgeOperation, key).catch(() => this.deliverReceipt(key));
  }

  private discardSosOfOtherCrews(crewId: string): void {
    const { crewStore, outbox } = this.dependencies;
    if (crewStore.store.getState().unstoredSos?.crewId !== crewId) this.clearUnstoredSos();
    for (const { id, payload } of listSosEntries(outbox.store.getState())) {
      if (payload.crewId !== crewId) outbox.discardEntry(id).catch(() => undefined);
    }
  }

  private clearUnstoredSos(): void {
    const { crewStore } = this.dependencies;
    clearTimeout(this.retryTimer);
    if (crewStore.store.getState().unstoredSos) crewStore.publishState({ unstoredSos: null });
  }

  private createAlert(): QueuedAlert {
    const { clock, createUuid, crewStore } = this.dependencies;
    const { crewId } = crewStore;
    if (crewId === null) throw new Error('An alert requires an active crew');
    const fix = getBestFix(crewStore.store.getState());
    return { crewId, alertId: createUuid(), createdAt: clock.getTimeMs(), fix };
  }

  private waitForDelivery(alertId: string): Promise<boolean> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => finishWaiting(false), DELIVERY_TIMEOUT_MS);
      const unsubscribe = this.dependencies.crewStore.store.subscribe(({ snapshot }) => {
        if (snapshot?.alerts.some(({ id }) => id === alertId)) finishWaiting(true);
      });

      function finishWaiting(isDelivered: boolean): void {
        clearTimeout(timer);
        unsubscribe();
        resolve(isDelivered);
      }
    });
  }

  private enqueueWrite<Payload extends AlertKey>(
    operation: OutboxOperation<Payload>,
    payload: Payload,
  ): Promise<void> {
    const { database, outbox } = this.dependencies;
    return database.write((transaction) =>
      outbox.enqueue(transaction, operation, payload.crewId, payload),
    );
  }

  private async deliverUnstoredSos(): Promise<void> {
    const { crewStore } = this.dependencies;
    const { unstoredSos } = crewStore.store.getState();
    if (unstoredSos?.crewId !== crewStore.crewId) return;
    try {
      await this.deliverSos(unstoredSos);
      if (crewStore.store.getState().unstoredSos === unstoredSos) this.clearUnstoredSos();
    } catch {
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(this.sendUnstoredSos, MAX_BACKOFF_MS.sos);
    }
  }

  /** The sender may have moved, or have got a first fix, while the SOS waited for a signal. */
  private async deliverSos(alert: QueuedAlert): Promise<void> {
    const { crewStore, sync } = this.dependencies;
    await crewStore.loading;
    const currentFix = getBestFix(crewStore.store.getState());
    const isNewer = currentFix !== null && currentFix.t > (alert.fix?.t ?? -Infinity);
    try {
      await this.deliverAlert('sos', isNewer ? { ...alert, fix: currentFix } : alert);
    } catch (error) {
      if (!isRetryableError(error)) void sync.refreshCrew();
      throw error;
    }
  }

  private async deliverAlert(type: AlertType, { createdAt, fix, ...params }: QueuedAlert) {
    const { api, clock, sync } = this.dependencies;
    const nowMs = clock.getTimeMs();
    const body = {
      type,
      ageMs: computeAgeMs(createdAt, nowMs),
      fix: fix && toFixReport(fix, nowMs),
    };
    const alert = await api.request(sendAlertEndpoint, { params, body });
    sync.handleEvent(params.crewId, { type: 'alert', alert });
  }

  private deliverReceipt(params: AlertKey): Promise<void> {
    const { api, sync } = this.dependencies;
    return sync.ignoreLostMembership(api.request(acknowledgeAlertEndpoint, { params }));
  }

  private deliverWithdrawal(params: AlertKey): Promise<void> {
    const { api, sync } = this.dependencies;
    return sync.ignoreLostMembership(
      api
        .request(withdrawSosEndpoint, { params })
        .then((alert) => sync.handleEvent(params.crewId, { type: 'alert', alert })),
    );
  }
}

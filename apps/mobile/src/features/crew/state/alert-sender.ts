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
import type { OutboxOperation } from '../../../sync/outbox-entry';
import { getBestFix } from './crew-state';
import type { CrewSync } from './crew-sync';
import type { CrewDependencies } from './dependencies';
import {
  findOwnSos,
  listSosEntries,
  sendSosOperation,
  withdrawSosOperation,
  type AlertKey,
  type OwnSos,
  type QueuedAlert,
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

/** Sends the user's alerts, withdrawals and receipts through the outbox. */
export class AlertSender {
  constructor(private readonly dependencies: CrewDependencies & { sync: CrewSync }) {
    const { api, outbox, sync } = dependencies;
    outbox.registerHandler(sendSosOperation, (alert) => this.deliverSos(alert));
    outbox.registerHandler(withdrawSosOperation, (key) => this.deliverWithdrawal(key));
    outbox.registerHandler(sendPositionAlertOperation, (alert) =>
      sync.ignoreLostMembership(this.deliverAlert('position', alert)),
    );
    outbox.registerHandler(acknowledgeOperation, (params) =>
      sync.ignoreLostMembership(api.request(acknowledgeAlertEndpoint, { params })),
    );
  }

  /** Drops the undeliverable SOS of an earlier crew when the user enters another one. */
  start(): Unsubscribe {
    const { crewStore, outbox } = this.dependencies;
    return crewStore.store.subscribe(({ snapshot }) => {
      for (const { id, payload } of listSosEntries(outbox.store.getState())) {
        const isObsolete = snapshot !== null && payload.crewId !== snapshot.crew.id;
        if (isObsolete) outbox.discardEntry(id).catch(() => undefined);
      }
    });
  }

  getOwnSos(): OwnSos | null {
    const { crewStore, outbox, userId } = this.dependencies;
    return findOwnSos(crewStore.store.getState(), outbox.store.getState(), userId);
  }

  /** Resolves once the SOS is stored. On a full disk, it sends the SOS directly or rejects. */
  async sendSos(): Promise<void> {
    const alert = this.createAlert();
    await this.enqueueWrite(sendSosOperation, alert).catch(() => this.deliverSos(alert));
  }

  /** Also withdraws an SOS that seems unsent, because only its response may have been lost. */
  async withdrawSos(): Promise<void> {
    const { crewStore, database, outbox } = this.dependencies;
    const key = this.getOwnSos()?.key;
    const entries = listSosEntries(outbox.store.getState());
    await database.write(async (transaction) => {
      for (const { subjectId } of entries) {
        await outbox.cancelEntries(transaction, subjectId, sendSosOperation);
      }
      if (key) await outbox.enqueue(transaction, withdrawSosOperation, key.crewId, key);
    });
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
    await crewStore.updateState({ dismissedAlertIds: [...dismissedAlertIds, id] });
    if (type === 'sos') await this.enqueueWrite(acknowledgeOperation, { crewId, alertId: id });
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

  private deliverWithdrawal(params: AlertKey): Promise<void> {
    const { api, sync } = this.dependencies;
    return sync.ignoreLostMembership(
      api
        .request(withdrawSosEndpoint, { params })
        .then((alert) => sync.handleEvent(params.crewId, { type: 'alert', alert })),
    );
  }
}

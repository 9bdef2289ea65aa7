import type { CrewFix } from '@hiking/domain/crew';
import type { OutboxState } from '../../../sync/outbox';
import { isEntryOf, type OutboxOperation } from '../../../sync/outbox-entry';
import { listActiveSos } from './crew-state';
import type { CrewState } from './crew-store';

export interface AlertKey {
  crewId: string;
  alertId: string;
}

/** Its times are on the phone's clock. */
export interface QueuedAlert extends AlertKey {
  createdAt: number;
  fix: CrewFix | null;
}

export const sendSosOperation: OutboxOperation<QueuedAlert> = {
  name: 'crew.sendSos',
  queue: 'sos',
  isReplacing: true,
};

export const withdrawSosOperation: OutboxOperation<AlertKey> = {
  name: 'crew.withdrawSos',
  queue: 'sos',
};

export interface OwnSos {
  /** `undeliverable` is final: the crew has ended, or the user was removed from it. */
  status: 'notSent' | 'signInRequired' | 'undeliverable' | 'sent' | 'seen';
  /** Null when there is nothing to withdraw. */
  key: AlertKey | null;
  seenByUserIds: readonly string[];
}

const UNDELIVERABLE_SOS: OwnSos = { status: 'undeliverable', key: null, seenByUserIds: [] };

export function listSosEntries({ entries }: OutboxState) {
  return entries.filter((entry) => isEntryOf(entry, sendSosOperation));
}

export function listUnsentWithdrawals({ entries }: OutboxState): AlertKey[] {
  return entries
    .filter((entry) => isEntryOf(entry, withdrawSosOperation))
    .filter(({ state }) => state === 'pending')
    .map(({ payload }) => payload);
}

/** Derives the user's SOS from the outbox and the server's alerts, so that it cannot disagree. */
export function findOwnSos(state: CrewState, outbox: OutboxState, userId: string): OwnSos | null {
  if (!state.isLoaded) return null;
  const withdrawnIds = listUnsentWithdrawals(outbox).map(({ alertId }) => alertId);
  const alert = listActiveSos(state).find(
    ({ id, fromUserId }) => fromUserId === userId && !withdrawnIds.includes(id),
  );
  const entry = listSosEntries(outbox).at(-1);

  if (entry !== undefined && entry.payload.alertId !== alert?.id) {
    const { crewId, alertId } = entry.payload;
    if (entry.state === 'rejected' || crewId !== state.snapshot?.crew.id) return UNDELIVERABLE_SOS;
    const status = outbox.isPaused ? 'signInRequired' : 'notSent';
    return { status, key: { crewId, alertId }, seenByUserIds: [] };
  }
  if (alert === undefined) return state.departure?.hadSos ? UNDELIVERABLE_SOS : null;

  const { id: alertId, crewId, seenByUserIds } = alert;
  const status = seenByUserIds.length > 0 ? 'seen' : 'sent';
  return { status, key: { crewId, alertId }, seenByUserIds };
}

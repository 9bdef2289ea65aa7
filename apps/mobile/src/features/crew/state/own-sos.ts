import type { OutboxState } from '../../../sync/outbox';
import { isEntryOf, type OutboxOperation } from '../../../sync/outbox-entry';
import { listActiveSos, type AlertKey, type QueuedAlert } from './crew-state';
import type { CrewState } from './crew-store';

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
  status: 'notSent' | 'signInRequired' | 'undeliverable' | 'noRecipients' | 'sent' | 'seen';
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

/** Returns the latest SOS that the server has not accepted. */
function findUnsentSos({ snapshot, unstoredSos }: CrewState, outbox: OutboxState) {
  const entry = unstoredSos
    ? { payload: unstoredSos, state: 'pending' }
    : listSosEntries(outbox).at(-1);
  const isAccepted = snapshot?.alerts.some(({ id }) => id === entry?.payload.alertId);
  return isAccepted ? undefined : entry;
}

/** Derives the user's SOS from the outbox and the server's alerts. It has no state of its own. */
export function findOwnSos(state: CrewState, outbox: OutboxState, userId: string): OwnSos | null {
  if (!state.isLoaded) return null;
  const crew = state.snapshot?.crew;
  const entry = findUnsentSos(state, outbox);
  if (entry !== undefined) {
    const { crewId, alertId } = entry.payload;
    if (entry.state === 'rejected' || crewId !== crew?.id) return UNDELIVERABLE_SOS;
    const status = outbox.isPaused ? 'signInRequired' : 'notSent';
    return { status, key: { crewId, alertId }, seenByUserIds: [] };
  }

  const withdrawnIds = listUnsentWithdrawals(outbox).map(({ alertId }) => alertId);
  const alert = listActiveSos(state).find(
    ({ id, fromUserId }) => fromUserId === userId && !withdrawnIds.includes(id),
  );
  if (alert === undefined) return state.departure?.hadSos ? UNDELIVERABLE_SOS : null;

  const { id: alertId, crewId, seenByUserIds } = alert;
  const sos = { key: { crewId, alertId }, seenByUserIds };
  if (crew?.members.length === 1) return { ...sos, status: 'noRecipients' };
  return { ...sos, status: seenByUserIds.length > 0 ? 'seen' : 'sent' };
}

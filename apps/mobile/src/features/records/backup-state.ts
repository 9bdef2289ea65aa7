import type { OutboxState } from '../../sync/outbox';
import { isEntryOf } from '../../sync/outbox-entry';
import { isRecordEntry, uploadRecordOperation } from './storage/record-operations';

export type BackupState = 'backedUp' | 'sending' | 'waiting' | 'signInRequired' | 'failed';

export function listRecordEntries({ entries }: OutboxState, recordId: string) {
  return entries.filter((entry) => entry.subjectId === recordId && isRecordEntry(entry));
}

export function getBackupState(outboxState: OutboxState, recordId: string): BackupState {
  const entries = listRecordEntries(outboxState, recordId);
  if (entries.length === 0) return 'backedUp';
  if (entries.some((entry) => entry.state === 'rejected')) return 'failed';
  if (outboxState.isPaused) return 'signInRequired';
  return entries.some((entry) => outboxState.sendingEntryIds.includes(entry.id))
    ? 'sending'
    : 'waiting';
}

export function countPendingUploads({ entries }: OutboxState): number {
  return entries.filter(
    (entry) => entry.state === 'pending' && isEntryOf(entry, uploadRecordOperation),
  ).length;
}

export function countFailedBackups({ entries }: OutboxState): number {
  return entries.filter((entry) => entry.state === 'rejected' && isRecordEntry(entry)).length;
}

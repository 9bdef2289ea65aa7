import type { OutboxState } from '../../sync/outbox';
import { isRecordEntry } from './storage/record-operations';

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

import type { RecordEdits } from '@hiking/domain/record';
import type { OutboxEntry, OutboxOperation } from '../../../sync/outbox-entry';

/** The `subjectId` of each entry is also `recordId`. */
export interface RecordWrite {
  recordId: string;
  edits: Partial<RecordEdits>;
}

export const uploadRecordOperation: OutboxOperation<RecordWrite> = {
  name: 'records.upload',
  queue: 'media',
  isReplacing: true,
};
export const updateRecordOperation: OutboxOperation<RecordWrite> = {
  name: 'records.update',
  queue: 'data',
  isReplacing: true,
};
export const deleteRecordOperation: OutboxOperation<RecordWrite> = {
  name: 'records.delete',
  queue: 'data',
};

export function isRecordEntry(entry: OutboxEntry): entry is OutboxEntry<RecordWrite> {
  return entry.operationName.startsWith('records.');
}

/** Returns the edits that `entries` carry. A later entry overrides an earlier one. */
export function mergeUnsentEdits(entries: readonly OutboxEntry[]): Partial<RecordEdits> {
  return entries
    .filter(isRecordEntry)
    .reduce((edits, entry) => ({ ...edits, ...entry.payload.edits }), {});
}

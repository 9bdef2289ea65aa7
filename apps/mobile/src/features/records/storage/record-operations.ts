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
};
export const deleteRecordOperation: OutboxOperation<RecordWrite> = {
  name: 'records.delete',
  queue: 'data',
};

export function isRecordEntry(entry: OutboxEntry): entry is OutboxEntry<RecordWrite> {
  return entry.operationName.startsWith('records.');
}

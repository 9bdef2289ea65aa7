import type { OutboxEntry } from '../../sync/outbox-entry';
import { addOfflineUseOperation } from '../quota/quota-tracker';

function isUserContent({ queue, operationName }: OutboxEntry): boolean {
  return queue !== 'position' && operationName !== addOfflineUseOperation.name;
}

/** Counts the hikes, plants, threads and other subjects that have unsent content in `entries`. */
export function countUnsentItems(entries: readonly OutboxEntry[]): number {
  return new Set(entries.filter(isUserContent).map(({ subjectId }) => subjectId)).size;
}

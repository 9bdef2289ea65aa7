import type { Database } from '../../database/database';
import type { StoredRecord } from './tables';

export interface RecordEvent {
  /** `recalculated` follows a new rule version or new on-foot ranges. A rename has no event. */
  type: 'stored' | 'recalculated' | 'deleted';
  record: StoredRecord;
}

/**
 * Runs in the transaction that made the change, after the row was written, and never concurrently
 * for one user. Slow work belongs in a job that the listener enqueues.
 */
export type RecordListener = (transaction: Database, event: RecordEvent) => Promise<void>;

import type { GeneratedAlways } from 'kysely';

export interface SharedRecordTables {
  sharedRecords: { threadId: string; recordId: string; sequenceNumber: GeneratedAlways<number> };
}

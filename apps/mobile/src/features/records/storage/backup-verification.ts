import type { ApiClient } from '@hiking/api/client';
import { listRecordIdsEndpoint } from '@hiking/api/records';
import { computeIdChecksum } from '@hiking/domain/record';
import type { Outbox } from '../../../sync/outbox';
import { isEntryOf } from '../../../sync/outbox-entry';
import { isRecordEntry, uploadRecordOperation } from './record-operations';
import type { RecordRepository } from './record-repository';

interface VerificationDependencies {
  api: ApiClient;
  outbox: Outbox;
  recordRepository: RecordRepository;
}

interface BackupDifference {
  /** The records that count as backed up, but that the server lacks. */
  lostIds: string[];
  /** True when the server has a record that the phone lacks. */
  hasUnknownIds: boolean;
}

/**
 * Compares the phone's records with the server's, which differ after the server's database was
 * restored from a backup. Returns null when they agree, or while pending writes can change them.
 */
export async function findBackupDifference({
  api,
  outbox,
  recordRepository,
}: VerificationDependencies): Promise<BackupDifference | null> {
  const localIds = new Set((await recordRepository.listRecords()).map(({ id }) => id));
  const entries = outbox.store.getState().entries.filter(isRecordEntry);
  if (entries.some((entry) => entry.state === 'pending')) return null;

  const rejectedUploads = entries.filter((entry) => isEntryOf(entry, uploadRecordOperation));
  const rejectedIds = new Set(rejectedUploads.map((entry) => entry.subjectId));
  const backedUpIds = [...localIds].filter((id) => !rejectedIds.has(id));
  const query = { checksum: computeIdChecksum(backedUpIds) };
  const { recordIds } = await api.request(listRecordIdsEndpoint, { query });
  if (recordIds === null) return null;

  const serverIds = new Set(recordIds);
  return {
    lostIds: backedUpIds.filter((id) => !serverIds.has(id)),
    hasUnknownIds: recordIds.some((id) => !localIds.has(id)),
  };
}

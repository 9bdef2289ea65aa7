import type { ApiClient } from '@hiking/api/client';
import { ApiError, isRetryableError } from '@hiking/api/errors';
import {
  deleteRecordEndpoint,
  listRecordChangesEndpoint,
  saveRecordEndpoint,
  updateRecordEndpoint,
  type RecordChanges,
} from '@hiking/api/records';
import type { HikeRecord } from '@hiking/domain/record';
import { MINUTE_MS, SECOND_MS } from '@hiking/domain/time';
import { TRACK_RULE_VERSION } from '@hiking/domain/track';
import type { AccountDatabase } from '../../../database/account-database';
import type { Transaction } from '../../../database/transaction';
import type { NetworkMonitor } from '../../../platform/network-monitor';
import type { Unsubscribe } from '../../../platform/subscription';
import { subscribeToReconnection } from '../../../runtime/sync-triggers';
import { createChangePuller, type ChangePuller } from '../../../sync/change-puller';
import { coalesceRuns } from '../../../sync/coalesce-runs';
import type { Outbox } from '../../../sync/outbox';
import { isEntryOf } from '../../../sync/outbox-entry';
import { findBackupDifference } from './backup-verification';
import type { PointRepository } from './point-repository';
import {
  deleteRecordOperation,
  mergeUnsentEdits,
  updateRecordOperation,
  uploadRecordOperation,
  type RecordWrite,
} from './record-operations';
import type { RecordRepository } from './record-repository';
import { recordsTable } from './tables';
import type { TrackStore } from './track-store';

/** The server analyzes the whole track before it responds. */
const ANALYSIS_REQUEST_OPTIONS = { timeoutMs: MINUTE_MS };

function getSortTime(record: HikeRecord): number {
  return record.startedAt ?? record.createdAt;
}

interface RecordSyncDependencies {
  api: ApiClient;
  database: AccountDatabase;
  outbox: Outbox;
  networkMonitor: NetworkMonitor;
  pointRepository: PointRepository;
  recordRepository: RecordRepository;
  trackStore: TrackStore;
}

/** Sends the records' outbox entries, and pulls the server's changes and missing tracks. */
export class RecordSync {
  readonly store: ChangePuller['store'];

  private readonly dependencies: RecordSyncDependencies;
  private readonly puller: ChangePuller;
  private readonly requestMaintenance = coalesceRuns(() => this.maintainRecords());
  private readonly requestVerification = coalesceRuns(() => this.verifyBackups());
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStarted = false;

  constructor(dependencies: RecordSyncDependencies) {
    this.dependencies = dependencies;
    const { api, database, outbox } = dependencies;
    this.puller = createChangePuller({
      database,
      cursorKey: 'records.cursor',
      fetchPage: (cursor) => api.request(listRecordChangesEndpoint, { query: { cursor } }),
      applyPage: (changes) => this.applyChanges(changes),
    });
    this.store = this.puller.store;

    const { pullAfter } = this.puller;
    outbox.registerHandler(uploadRecordOperation, (write) => pullAfter(this.uploadRecord(write)));
    outbox.registerHandler(updateRecordOperation, ({ recordId, edits }) =>
      pullAfter(
        api.request(
          updateRecordEndpoint,
          { params: { recordId }, body: edits },
          ANALYSIS_REQUEST_OPTIONS,
        ),
      ),
    );
    outbox.registerHandler(deleteRecordOperation, ({ recordId }) =>
      pullAfter(api.request(deleteRecordEndpoint, { params: { recordId } })),
    );
  }

  start(): Unsubscribe {
    this.isStarted = true;
    void this.synchronize();
    const unsubscribe = subscribeToReconnection(
      this.dependencies.networkMonitor,
      () => void this.synchronize(),
    );
    return () => {
      this.isStarted = false;
      clearTimeout(this.retryTimer);
      this.puller.stop();
      unsubscribe();
    };
  }

  /** Never rejects; the outcome of the pull is in `store`. It does not wait for the tracks. */
  async synchronize(): Promise<void> {
    await this.puller.pullChanges();
    // After a failure, a screen still downloads its own track, and the next call tries again.
    this.requestMaintenance().catch(() => undefined);
    await this.requestVerification().catch(() => undefined);
  }

  private async verifyBackups(): Promise<void> {
    if (this.store.getState().pullStatus !== 'succeeded') return;
    const difference = await findBackupDifference(this.dependencies);
    if (difference === null) return;
    for (const recordId of difference.lostIds) {
      if (this.isStarted) await this.dependencies.recordRepository.repeatUpload(recordId);
    }
    if (difference.hasUnknownIds) await this.puller.pullAllChanges();
  }

  private async uploadRecord({ recordId }: RecordWrite): Promise<void> {
    const { api, pointRepository, recordRepository, trackStore } = this.dependencies;
    // The server keeps the first content that it receives, so a damaged file must not be sent.
    await pointRepository.recoverTracks();
    await trackStore.uploadTrack(recordId);
    await this.sendPendingDeletions();
    const record = await recordRepository.findRecord(recordId);
    // A deletion that overtook the upload found no track on the server, so it is repeated.
    if (record === null) return api.request(deleteRecordEndpoint, { params: { recordId } });
    const { title, onFootRanges, source, trailId, startedAt, endedAt, timeZone, createdAt } =
      record;
    const body = { title, onFootRanges, source, trailId, startedAt, endedAt, timeZone, createdAt };
    await api.request(saveRecordEndpoint, { params: { recordId }, body }, ANALYSIS_REQUEST_OPTIONS);
    await pointRepository.deletePoints(recordId);
  }

  /**
   * The server discards an import that duplicates another record. If an upload overtook the
   * deletion of that record, as it can while the data queue backs off, neither would remain.
   */
  private async sendPendingDeletions(): Promise<void> {
    const { api, outbox } = this.dependencies;
    for (const entry of outbox.store.getState().entries) {
      if (entry.state === 'pending' && isEntryOf(entry, deleteRecordOperation)) {
        await api.request(deleteRecordEndpoint, { params: { recordId: entry.payload.recordId } });
        await outbox.discardEntry(entry.id);
      }
    }
  }

  private async applyChanges({ records, deletedRecordIds }: RecordChanges): Promise<void> {
    const { database, outbox, trackStore } = this.dependencies;
    await database.write(async (transaction) => {
      for (const record of records) await this.mergeRecord(transaction, record);
      for (const recordId of deletedRecordIds) {
        transaction.deleteRow(recordsTable, recordId);
        await outbox.cancelEntries(transaction, recordId);
      }
    });
    for (const recordId of deletedRecordIds) await trackStore.removeTrack(recordId);
  }

  /** Unsent local writes take precedence. Sending one changes the record, so it is pulled again. */
  private async mergeRecord(transaction: Transaction, record: HikeRecord): Promise<void> {
    const entries = await this.dependencies.outbox.getEntries(record.id);
    if (entries.some((entry) => isEntryOf(entry, deleteRecordOperation))) return;

    const { title, onFootRanges } = { ...record, ...mergeUnsentEdits(entries) };
    const hasCurrentFigures = JSON.stringify(onFootRanges) === JSON.stringify(record.onFootRanges);
    if (hasCurrentFigures) transaction.upsertRow(recordsTable, { ...record, title });
  }

  /**
   * Downloads missing tracks and applies a new rule version, newest record first. The next pull
   * retries a failure.
   */
  private async maintainRecords(): Promise<void> {
    const { recordRepository, trackStore } = this.dependencies;
    const storedRecordIds = await trackStore.listStoredRecordIds();
    let isServerReachable = this.store.getState().pullStatus === 'succeeded';

    const records = await recordRepository.listRecords();
    records.sort((first, second) => getSortTime(second) - getSortTime(first));
    for (const record of records) {
      if (!this.isStarted) return;
      const hasTrack = storedRecordIds.has(record.id);
      if (!hasTrack && !isServerReachable) continue;
      try {
        if (!hasTrack) await this.downloadTrack(record.id);
        if (record.ruleVersion < TRACK_RULE_VERSION)
          await recordRepository.recalculateRecord(record);
      } catch (error) {
        if (isRetryableError(error)) isServerReachable = false;
        if (error instanceof ApiError) this.scheduleRetry(error);
      }
    }
  }

  /** A restore of many tracks reaches the server's rate limit, and continues when that resets. */
  private scheduleRetry({ retryAfterSec }: ApiError): void {
    if (retryAfterSec === undefined || !this.isStarted) return;
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => void this.synchronize(), retryAfterSec * SECOND_MS);
  }

  private async downloadTrack(recordId: string): Promise<void> {
    const { recordRepository, trackStore } = this.dependencies;
    await trackStore.downloadMissingTrack(recordId);
    // A restore takes minutes, in which the user may have deleted the record.
    if ((await recordRepository.findRecord(recordId)) === null)
      await trackStore.removeTrack(recordId);
  }
}

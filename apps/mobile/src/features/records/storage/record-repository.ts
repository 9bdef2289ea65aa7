import {
  normalizeTitle,
  type HikeRecord,
  type RecordEdits,
  type SliceListener,
  type TrackSummary,
} from '@hiking/domain/record';
import type { ExcludedPart, TrackPoint } from '@hiking/domain/track';
import type { AccountDatabase, LiveQuery } from '../../../database/account-database';
import type { Outbox } from '../../../sync/outbox';
import { isEntryOf } from '../../../sync/outbox-entry';
import type { Catalog } from '../../catalog/catalog';
import {
  deleteRecordOperation,
  mergeUnsentEdits,
  updateRecordOperation,
  uploadRecordOperation,
} from './record-operations';
import { recordsTable } from './tables';
import type { TrackStore } from './track-store';
import { computeTrackSummary } from './track-summarizer';

const IS_FINISHED = recordsTable.where('state', 'finished');

interface RecordRepositoryDependencies {
  database: AccountDatabase;
  outbox: Outbox;
  trackStore: TrackStore;
  catalog: Catalog;
}

/** The finished records of one account. Each change and its outbox entry commit together. */
export class RecordRepository {
  private readonly dependencies: RecordRepositoryDependencies;

  constructor(dependencies: RecordRepositoryDependencies) {
    this.dependencies = dependencies;
  }

  /** Hikes and routes, in no particular order. */
  observeRecords(): LiveQuery<HikeRecord[]> {
    return this.dependencies.database.observeRows(recordsTable, IS_FINISHED);
  }

  observeRecord(recordId: string): LiveQuery<HikeRecord | null> {
    const query = this.dependencies.database.observeRows(
      recordsTable,
      IS_FINISHED,
      recordsTable.where('id', recordId),
    );
    return ({ next, error }) => query({ next: ([record]) => next(record ?? null), error });
  }

  listRecords(): Promise<HikeRecord[]> {
    return this.dependencies.database.fetchRows(recordsTable, IS_FINISHED);
  }

  findRecord(recordId: string): Promise<HikeRecord | null> {
    return this.dependencies.database.findRow(recordsTable, recordId);
  }

  async findRecordByTrackHash(trackHash: string): Promise<HikeRecord | null> {
    const [record] = await this.dependencies.database.fetchRows(
      recordsTable,
      recordsTable.where('trackHash', trackHash),
    );
    return record ?? null;
  }

  /** The track file is written first, so a stored record always has its points. */
  async saveRecord(
    record: HikeRecord,
    points: readonly TrackPoint[],
    onSlice?: SliceListener,
  ): Promise<void> {
    const { database, outbox, trackStore } = this.dependencies;
    try {
      await trackStore.saveTrack(record.id, points, onSlice);
      await database.write(async (transaction) => {
        transaction.upsertRow(recordsTable, record);
        await outbox.enqueue(transaction, uploadRecordOperation, record.id, {
          recordId: record.id,
          edits: {},
        });
      });
    } catch (error) {
      await trackStore.removeTrack(record.id);
      throw error;
    }
  }

  renameRecord(recordId: string, title: string): Promise<void> {
    return this.editRecord(recordId, { title: normalizeTitle(title) });
  }

  /** Counts or excludes the part, according to its `isOnFoot`. */
  async markExcludedPart(
    record: HikeRecord,
    { startedAt, endedAt, isOnFoot }: ExcludedPart,
  ): Promise<void> {
    const otherRanges = record.onFootRanges.filter(
      (range) => range.endedAt < startedAt || range.startedAt > endedAt,
    );
    const onFootRanges = isOnFoot ? [...otherRanges, { startedAt, endedAt }] : otherRanges;
    const summary = await this.computeSummary({ ...record, onFootRanges });
    await this.editRecord(record.id, { onFootRanges }, summary);
  }

  /** Nothing is sent, because the server recalculates its own copy. */
  async recalculateRecord(record: HikeRecord): Promise<void> {
    const summary = await this.computeSummary(record);
    await this.dependencies.database.write(async (transaction) => {
      const isUnchanged = (await this.findRecord(record.id)) === record;
      if (isUnchanged) transaction.updateRow<HikeRecord>(recordsTable, record.id, summary);
    });
  }

  /** Queues the upload of a record that the server has lost. It replaces the unsent edits. */
  repeatUpload(recordId: string): Promise<void> {
    const { database, outbox } = this.dependencies;
    return database.write(async (transaction) => {
      if ((await this.findRecord(recordId)) === null) return;
      const edits = mergeUnsentEdits(await outbox.getEntries(recordId));
      await outbox.cancelEntries(transaction, recordId, updateRecordOperation);
      await outbox.enqueue(transaction, uploadRecordOperation, recordId, { recordId, edits });
    });
  }

  async deleteRecord(recordId: string): Promise<void> {
    const { database, outbox, trackStore } = this.dependencies;
    await database.write(async (transaction) => {
      transaction.deleteRow(recordsTable, recordId);
      await outbox.cancelEntries(transaction, recordId);
      // Sent even if the upload was still queued, because its request may be in flight.
      await outbox.enqueue(transaction, deleteRecordOperation, recordId, { recordId, edits: {} });
    });
    await trackStore.removeTrack(recordId);
  }

  private async computeSummary(record: HikeRecord): Promise<TrackSummary> {
    const { trackStore, catalog } = this.dependencies;
    return computeTrackSummary(await trackStore.loadTrack(record.id), record, catalog);
  }

  private editRecord(
    recordId: string,
    edits: Partial<RecordEdits>,
    summary?: TrackSummary,
  ): Promise<void> {
    const { database, outbox } = this.dependencies;
    return database.write(async (transaction) => {
      if ((await this.findRecord(recordId)) === null) return;
      transaction.updateRow<HikeRecord>(recordsTable, recordId, { ...summary, ...edits });

      // The data queue would overtake an unsent upload, so the upload carries the edits instead.
      const entries = await outbox.getEntries(recordId);
      const hasUnsentUpload = entries.some((entry) => isEntryOf(entry, uploadRecordOperation));
      const operation = hasUnsentUpload ? uploadRecordOperation : updateRecordOperation;
      await outbox.enqueue(transaction, operation, recordId, {
        recordId,
        edits: { ...mergeUnsentEdits(entries), ...edits },
      });
    });
  }
}

import { isDeepStrictEqual } from 'node:util';
import { ApiError, hasErrorCode } from '@hiking/api/errors';
import { hikeRecordSchema, type RecordInput } from '@hiking/api/records';
import { TRACK_FILE_CONTENT_TYPE, type RecordEdits } from '@hiking/domain/record';
import * as v from 'valibot';
import type { Database } from '../../database/database';
import type { MediaStore } from '../media/media-store';
import { findMedia } from '../media/repository';
import { hasTombstone, writeChange } from './change-repository';
import type { RecordEvent, RecordListener } from './record-events';
import * as repository from './repository';
import type { StoredRecord } from './tables';
import { createTrackMeasurer, type TrackMeasurer } from './track-measurer';

interface RecordServiceDependencies {
  database: Database;
  mediaStore: MediaStore;
  recordListeners: readonly RecordListener[];
}

/** Tracks are measured before the transaction that stores the result, which then checks again. */
export class RecordService {
  private readonly dependencies: RecordServiceDependencies;
  private readonly measurer: TrackMeasurer;

  constructor(dependencies: RecordServiceDependencies) {
    this.dependencies = dependencies;
    this.measurer = createTrackMeasurer(dependencies);
  }

  async saveRecord(userId: string, recordId: string, input: RecordInput): Promise<void> {
    try {
      const existingRecord = await this.findLiveRecord(
        this.dependencies.database,
        userId,
        recordId,
      );
      if (existingRecord === undefined) await this.insertRecord(userId, recordId, input);
      else
        await this.updateRecord(userId, recordId, {
          title: input.title,
          onFootRanges: input.onFootRanges,
        });
    } catch (error) {
      // The phone has just uploaded the track, and receives the deletion as a tombstone.
      if (hasErrorCode(error, 'gone')) await this.deleteRecord(userId, recordId);
      throw error;
    }
  }

  async updateRecord(userId: string, recordId: string, edits: Partial<RecordEdits>): Promise<void> {
    const { database } = this.dependencies;
    const record = await this.getRecord(database, userId, recordId);
    const { onFootRanges = record.onFootRanges } = edits;
    const figures = isDeepStrictEqual(onFootRanges, record.onFootRanges)
      ? null
      : {
          onFootRanges,
          ...(await this.measurer.measureTrack(
            userId,
            recordId,
            { ...record, onFootRanges },
            record.summitIds,
          )),
        };

    await writeChange(database, userId, async (transaction, changeNumber) => {
      const currentRecord = await this.getRecord(transaction, userId, recordId);
      const updatedRecord = {
        ...currentRecord,
        ...figures,
        title: edits.title ?? currentRecord.title,
        changeNumber,
      };
      await repository.upsertRecord(transaction, updatedRecord);
      if (figures !== null)
        await this.emitEvent(transaction, { type: 'recalculated', record: updatedRecord });
    });
  }

  /** Has no effect when `record` was changed or deleted after it was read. */
  async recalculateRecord(record: StoredRecord): Promise<void> {
    const { id, userId } = record;
    const measurement = await this.measurer.measureTrack(userId, id, record, record.summitIds);
    await writeChange(this.dependencies.database, userId, async (transaction, changeNumber) => {
      const currentRecord = await repository.findRecord(transaction, userId, id);
      if (currentRecord?.changeNumber !== record.changeNumber) return;
      const updatedRecord = { ...currentRecord, ...measurement, changeNumber };
      await repository.upsertRecord(transaction, updatedRecord);
      await this.emitEvent(transaction, { type: 'recalculated', record: updatedRecord });
    });
  }

  /** Stores a tombstone even for an unknown id, so that an upload still in flight is refused. */
  async deleteRecord(userId: string, recordId: string): Promise<void> {
    const { database, mediaStore } = this.dependencies;
    await writeChange(database, userId, async (transaction, changeNumber) => {
      const record = await repository.deleteRecord(transaction, { userId, recordId, changeNumber });
      if (record !== undefined) await this.emitEvent(transaction, { type: 'deleted', record });
    });
    // `recordId` may be the id of a photo, whose deletion would cascade to a message or a plant.
    const media = await findMedia(database, recordId);
    if (media?.contentType === TRACK_FILE_CONTENT_TYPE)
      await mediaStore.deleteMedia(userId, recordId);
  }

  close(): Promise<void> {
    return this.measurer.close();
  }

  private async insertRecord(userId: string, recordId: string, input: RecordInput): Promise<void> {
    const measurement = await this.measurer.measureTrack(userId, recordId, input);
    const newRecord = {
      ...input,
      ...measurement,
      id: recordId,
      userId,
      state: 'finished' as const,
    };
    const { issues } = v.safeParse(hikeRecordSchema, newRecord);
    if (issues)
      throw new ApiError('invalidRequest', `The track gives an invalid ${v.getDotPath(issues[0])}`);

    await writeChange(this.dependencies.database, userId, async (transaction, changeNumber) => {
      if (await this.findLiveRecord(transaction, userId, recordId)) return;
      if (
        input.source === 'imported' &&
        (await repository.hasTrackHash(transaction, userId, newRecord.trackHash))
      ) {
        throw new ApiError('gone', `Record ${recordId} has the track of another record`);
      }
      const record = { ...newRecord, changeNumber };
      await repository.upsertRecord(transaction, record);
      await this.emitEvent(transaction, { type: 'stored', record });
    });
  }

  /** Throws gone for a deleted record. */
  private async findLiveRecord(
    database: Database,
    userId: string,
    recordId: string,
  ): Promise<StoredRecord | undefined> {
    const record = await repository.findRecord(database, userId, recordId);
    if (record === undefined && (await hasTombstone(database, userId, recordId))) {
      throw new ApiError('gone', `Record ${recordId} was deleted`);
    }
    return record;
  }

  private async getRecord(
    database: Database,
    userId: string,
    recordId: string,
  ): Promise<StoredRecord> {
    const record = await this.findLiveRecord(database, userId, recordId);
    if (record === undefined) throw new ApiError('notFound', `Record ${recordId} does not exist`);
    return record;
  }

  private async emitEvent(transaction: Database, event: RecordEvent): Promise<void> {
    for (const listener of this.dependencies.recordListeners) await listener(transaction, event);
  }
}

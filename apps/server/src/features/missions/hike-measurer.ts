import { hasErrorCode } from '@hiking/api/errors';
import type { Clock } from '@hiking/domain/time';
import type { Database } from '../../database/database';
import { createWorkerPool } from '../../workers/worker-pool';
import type { MediaStore } from '../media/media-store';
import type { MeasuredRecord, OutdatedRecord } from './hike-repository';
import type { ForestSection } from './mission-catalog';
import type { HikeTask } from './mission-hike.worker';

/** Bounds the time for which one user occupies a job worker. */
export const MAX_BATCH_SIZE = 25;

export interface MeasurerDependencies {
  clock: Clock;
  mediaStore: MediaStore;
}

export function createHikeMeasurer({ clock, mediaStore }: MeasurerDependencies) {
  const pool = createWorkerPool<HikeTask, string>(
    new URL('./mission-hike.worker', import.meta.url),
    { maxThreadCount: 2 },
  );

  async function measureRecord(
    transaction: Database,
    userId: string,
    record: OutdatedRecord,
    sections: ForestSection[],
  ): Promise<MeasuredRecord> {
    const receivedAt = record.receivedAt ?? clock.getTimeMs();
    if (record.startedAt === null) return { ...record, receivedAt, hikeJson: null };
    const { filePath } = await mediaStore.getMedia(userId, record.id, transaction);
    const hikedAt = Math.min(record.startedAt, receivedAt);
    return {
      ...record,
      receivedAt,
      hikeJson: await pool.runTask({ filePath, record, hikedAt, sections }),
    };
  }

  return {
    /** Measures up to MAX_BATCH_SIZE of `records`. A failure does not skip the others. */
    async measureBatch(
      transaction: Database,
      userId: string,
      records: OutdatedRecord[],
      sections: ForestSection[],
    ) {
      const measuredRecords: MeasuredRecord[] = [];
      const errors: unknown[] = [];
      for (const record of records) {
        if (measuredRecords.length === MAX_BATCH_SIZE) {
          return { measuredRecords, errors, hasMore: true };
        }
        try {
          measuredRecords.push(await measureRecord(transaction, userId, record, sections));
        } catch (error) {
          // notFound means that the record was deleted after it was listed.
          if (!hasErrorCode(error, 'notFound')) errors.push(error);
        }
      }
      return { measuredRecords, errors, hasMore: false };
    },

    close: () => pool.close(),
  };
}

import type { Database } from '../../database/database';
import { createJobHandler } from '../../jobs/job';
import { createWorkerPool } from '../../workers/worker-pool';
import { replaceScores } from '../rankings/repository';
import { isActiveUser, lockUser } from '../users/repository';
import { createHikeMeasurer, type MeasurerDependencies } from './hike-measurer';
import { deleteHikes, listOutdatedRecords, listStoredHikes, upsertHike } from './hike-repository';
import { createCatalogLoader } from './mission-catalog';
import type { Totals, TotalsTask } from './mission-totals.worker';
import * as repository from './progress-repository';
import { enqueueMissionUpdate, updateMissionsJob } from './update-job';

const LOCK_RETRY_DELAY_MS = 1000;

export type MissionUpdater = ReturnType<typeof createMissionUpdater>;

/**
 * Derives a user's progress and ranking scores from the current state of their records, not from
 * events, so a repeated or reordered job gives the same result.
 */
export function createMissionUpdater(dependencies: MeasurerDependencies & { database: Database }) {
  const loadCatalog = createCatalogLoader();
  const measurer = createHikeMeasurer(dependencies);
  const totalsPool = createWorkerPool<TotalsTask, Totals>(
    new URL('./mission-totals.worker', import.meta.url),
    { maxThreadCount: 1 },
  );

  /** Returns the errors of the tracks that could not be measured. */
  async function applyNextBatch(transaction: Database, userId: string): Promise<unknown[]> {
    // The cursor is read first, so that a change made during this update leaves it outdated.
    const cursor = (await repository.findRecordCursor(transaction, userId)) ?? null;
    const { progressVersion, hikeVersion, sections, top100Ids } = await loadCatalog(transaction);
    const records = await listOutdatedRecords(transaction, userId, hikeVersion);
    const { measuredRecords, errors, hasMore } = await measurer.measureBatch(
      transaction,
      userId,
      records,
      sections,
    );
    const storedHikes = await listStoredHikes(transaction, userId);
    const previousProgress = await repository.listProgress(transaction, userId);
    const { progress, details, scores } = await totalsPool.runTask({
      storedHikes,
      measuredRecords,
      previousProgress,
      top100Ids,
    });

    await lockUser(transaction, userId);
    if (!(await isActiveUser(transaction, userId))) return [];
    for (const record of measuredRecords) {
      await upsertHike(transaction, userId, hikeVersion, record);
    }
    const deletedIds = storedHikes.filter((hike) => hike.isDeleted).map((hike) => hike.recordId);
    await deleteHikes(transaction, userId, deletedIds);
    await repository.upsertProgress(transaction, userId, progress);
    await repository.upsertSummary(transaction, {
      userId,
      details,
      version: progressVersion,
      changeNumber: hasMore ? null : cursor,
    });
    await replaceScores(transaction, userId, scores);
    if (hasMore) await enqueueMissionUpdate(transaction, userId);
    return errors;
  }

  async function updateMissions({ userId }: { userId: string }): Promise<void> {
    const errors = await dependencies.database.transaction().execute(async (transaction) => {
      if (await repository.tryLockProgress(transaction, userId)) {
        return applyNextBatch(transaction, userId);
      }
      await enqueueMissionUpdate(transaction, userId, LOCK_RETRY_DELAY_MS);
      return [];
    });
    // The other records are committed, and the retry measures only those that failed.
    if (errors.length > 0) throw errors[0];
  }

  return {
    jobHandler: createJobHandler(updateMissionsJob, updateMissions),
    async close(): Promise<void> {
      await Promise.all([measurer.close(), totalsPool.close()]);
    },
  };
}

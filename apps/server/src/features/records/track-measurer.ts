import { ApiError } from '@hiking/api/errors';
import { expandBounds } from '@hiking/domain/geo';
import type { TrackContext } from '@hiking/domain/record';
import { SUMMIT_RADIUS_M } from '@hiking/domain/summit';
import type { Database } from '../../database/database';
import { createWorkerPool } from '../../workers/worker-pool';
import { listSupportedSummits } from '../catalog/repository';
import type { MediaStore } from '../media/media-store';
import type { TrackMeasurement, TrackTask, TrackTaskResult } from './track-measurement.worker';

export type TrackMeasurer = ReturnType<typeof createTrackMeasurer>;

/** Derives a record's figures and summits from its uploaded track, on worker threads. */
export function createTrackMeasurer({
  database,
  mediaStore,
}: {
  database: Database;
  mediaStore: MediaStore;
}) {
  const pool = createWorkerPool<TrackTask, TrackTaskResult>(
    new URL('./track-measurement.worker', import.meta.url),
  );

  async function runTask(task: TrackTask): Promise<TrackTaskResult> {
    const result = await pool.runTask(task);
    if (result.contentError === undefined) return result;
    throw new ApiError('invalidRequest', `The uploaded track is invalid: ${result.contentError}`);
  }

  return {
    /** Throws notFound when the user has not uploaded the track. */
    async measureTrack(
      userId: string,
      recordId: string,
      context: TrackContext,
    ): Promise<TrackMeasurement> {
      const { filePath } = await mediaStore.getMedia(userId, recordId);
      const { bounds } = await runTask({ filePath });
      const mountains = bounds
        ? await listSupportedSummits(database, expandBounds(bounds, SUMMIT_RADIUS_M))
        : [];
      const summits = mountains.map(({ id, lat, lon }) => ({ id, lat, lon }));
      const { measurement } = await runTask({ filePath, measure: { context, summits } });
      return measurement!;
    },

    close: () => pool.close(),
  };
}

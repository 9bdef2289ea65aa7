import { ApiError } from '@hiking/api/errors';
import { expandBounds, type Bounds } from '@hiking/domain/geo';
import type { TrackContext } from '@hiking/domain/record';
import { SUMMIT_RADIUS_M } from '@hiking/domain/summit';
import type { Database } from '../../database/database';
import { createWorkerPool } from '../../workers/worker-pool';
import { listMountainsByIds, listSupportedSummits } from '../catalog/repository';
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

  async function listCandidateSummits(bounds: Bounds, reachedSummitIds: readonly string[]) {
    const supportedSummits = await listSupportedSummits(
      database,
      expandBounds(bounds, SUMMIT_RADIUS_M),
    );
    const summits = [
      ...(await listMountainsByIds(database, reachedSummitIds)),
      ...supportedSummits.filter(({ id }) => !reachedSummitIds.includes(id)),
    ];
    return summits.map(({ id, lat, lon }) => ({ id, lat, lon }));
  }

  return {
    /**
     * `reachedSummitIds` remain candidates after a catalog import has stopped supporting them.
     * Throws notFound when the user has not uploaded the track.
     */
    async measureTrack(
      userId: string,
      recordId: string,
      context: TrackContext,
      reachedSummitIds: readonly string[] = [],
    ): Promise<TrackMeasurement> {
      const { filePath } = await mediaStore.getMedia(userId, recordId);
      const { bounds } = await runTask({ filePath });
      const summits = bounds ? await listCandidateSummits(bounds, reachedSummitIds) : [];
      const { measurement } = await runTask({ filePath, measure: { context, summits } });
      return measurement!;
    },

    close: () => pool.close(),
  };
}

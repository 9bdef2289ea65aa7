import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';
import type { StoredVideo } from './tables';

type RenderOutcome =
  | ({ videoState: 'ready' } & Pick<StoredVideo, 'videoId' | 'posterId' | 'contentHash'>)
  | ({ videoState: 'failed' } & Pick<StoredVideo, 'failure'>)
  | ({ videoState: 'queued' } & Pick<StoredVideo, 'attemptCount'>);

export function findVideo(database: Database, recordId: string): Promise<StoredVideo | undefined> {
  return database
    .selectFrom('recordVideos')
    .selectAll()
    .where('recordId', '=', recordId)
    .executeTakeFirst();
}

/** Locks the record until `transaction` ends, against its deletion and against other requests. */
export async function lockRecord(
  transaction: Database,
  userId: string,
  recordId: string,
): Promise<void> {
  await transaction
    .selectFrom('records')
    .select('id')
    .where('id', '=', recordId)
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .execute();
}

export async function insertQueuedVideo(
  database: Database,
  { recordId, userId, requestedAt }: Pick<StoredVideo, 'recordId' | 'userId' | 'requestedAt'>,
): Promise<void> {
  await database
    .insertInto('recordVideos')
    .values({
      recordId,
      userId,
      videoState: 'queued',
      attemptCount: 0,
      requestedAt: toTimestamp(requestedAt),
    })
    .execute();
}

export function deleteVideo(
  database: Database,
  recordId: string,
): Promise<StoredVideo | undefined> {
  return database
    .deleteFrom('recordVideos')
    .where('recordId', '=', recordId)
    .returningAll()
    .executeTakeFirst();
}

/** Replaces the claim of an interrupted attempt. Returns undefined unless the video is queued. */
export function claimVideo(
  database: Database,
  recordId: string,
  claimId: string,
): Promise<StoredVideo | undefined> {
  return database
    .updateTable('recordVideos')
    .set((builder) => ({ claimId, attemptCount: builder('attemptCount', '+', 1) }))
    .where('recordId', '=', recordId)
    .where('videoState', '=', 'queued')
    .returningAll()
    .executeTakeFirst();
}

/** Returns false when the video was deleted, or claimed again, during the rendering. */
export async function releaseClaim(
  database: Database,
  claimId: string,
  outcome: RenderOutcome,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('recordVideos')
    .set({ ...outcome, claimId: null })
    .where('claimId', '=', claimId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

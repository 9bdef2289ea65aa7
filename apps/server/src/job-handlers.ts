import * as v from 'valibot';
import type { Database } from './database/database';
import { createJobHandler, type JobHandler } from './jobs/job';
import { deleteJobHistory } from './jobs/job-recovery';
import type { Services } from './services';

const HOURLY_SCHEDULE = '17 * * * *';
// 03:47 in Korea and Japan.
const DAILY_SCHEDULE = '47 18 * * *';

/** Each task is a job of its own, so a failure does not skip the others. */
function scheduleTasks(
  cronSchedule: string,
  tasksByName: Record<string, () => Promise<unknown>>,
): JobHandler[] {
  return Object.entries(tasksByName).map(([name, runTask]) =>
    createJobHandler(
      { name, cronSchedule, runner: 'standard', maxAttempts: 2, payloadSchema: v.object({}) },
      runTask,
    ),
  );
}

function createMaintenanceHandlers(services: Services, database: Database): JobHandler[] {
  return [
    ...scheduleTasks(HOURLY_SCHEDULE, {
      deleteExpiredChallenges: () => services.passkeys.deleteExpiredChallenges(),
      deleteExpiredCodes: () => services.emailSignIn.deleteExpiredCodes(),
      deleteExpiredCounters: () => services.attemptLimiter.deleteExpiredCounters(),
      deleteExpiredForecasts: () => services.weather.deleteExpiredForecasts(),
      deleteExpiredSessions: () => services.sessions.deleteExpiredSessions(),
      deleteExpiredUses: () => services.quotas.deleteExpiredUses(),
      deleteInterruptedUploads: () => services.mediaStore.deleteInterruptedUploads(),
      deleteOrphanedPhotos: () => services.albums.deleteOrphanedPhotos(),
      deleteUnattachedPhotos: () => services.photos.deleteUnattachedPhotos(),
      resumeAccountDeletions: () => services.accountDeletion.resumeDeletions(),
    }),
    ...scheduleTasks(DAILY_SCHEDULE, {
      deleteJobHistory: () => deleteJobHistory(database),
      deleteUnreferencedMedia: () => services.mediaStore.deleteUnreferencedMedia(),
    }),
  ];
}

export function createJobHandlers(services: Services, database: Database): JobHandler[] {
  return [
    services.accountDeletion.jobHandler,
    services.crews.idleCrewsHandler,
    services.memberships.jobHandlers,
    services.messages.pushJobHandler,
    services.missionUpdater.jobHandler,
    services.photos.createFileDeletionHandler(),
    services.pushJobHandlers,
    services.recordRecalculationHandler,
    services.videos.jobHandlers,
    createMaintenanceHandlers(services, database),
  ].flat();
}

import * as v from 'valibot';
import { createJobHandler, defineJob, type JobHandler } from './jobs/job';
import type { Services } from './services';

export const deleteExpiredDataJob = defineJob({
  name: 'deleteExpiredData',
  runner: 'standard',
  maxAttempts: 1,
  payloadSchema: v.object({}),
  cronSchedule: '17 * * * *',
});

export function createJobHandlers(services: Services): JobHandler[] {
  return [
    createJobHandler(deleteExpiredDataJob, async () => {
      await services.accountDeletion.resumeDeletions();
      await services.attemptLimiter.deleteExpiredCounters();
      await services.emailSignIn.deleteExpiredCodes();
      await services.sessions.deleteExpiredSessions();
      await services.passkeys.deleteExpiredChallenges();
      await services.quotas.deleteExpiredUses();
      await services.weather.deleteExpiredForecasts();
      await services.mediaStore.deleteInterruptedUploads();
      await services.mediaStore.deleteUnreferencedMedia();
      await services.photos.deleteUnattachedPhotos();
      await services.albums.deleteOrphanedPhotos();
    }),
    services.accountDeletion.jobHandler,
    ...services.memberships.jobHandlers,
    services.crews.idleCrewsHandler,
    services.recordRecalculationHandler,
    services.missionUpdater.jobHandler,
    services.messages.pushJobHandler,
    services.photos.createFileDeletionHandler(),
    ...services.pushJobHandlers,
    ...services.videos.jobHandlers,
  ];
}

import type { Dependencies } from './dependencies';
import { AccountDeletionService } from './features/account-deletion/service';
import { AlbumService } from './features/albums/service';
import { createAttemptLimiter } from './features/attempts/attempt-limiter';
import { createEmailSignInService } from './features/auth/email-sign-in-service';
import { createSessionService } from './features/auth/session-service';
import { createCrewServices } from './features/crews/crew-services';
import { createElevationReader } from './features/elevation/elevation-reader';
import { GalleryService } from './features/gallery/service';
import { createMediaSigner } from './features/media/media-signer';
import { createMediaStore } from './features/media/media-store';
import { createMeetupServices } from './features/meetups/meetup-services';
import { PasskeyService } from './features/passkeys/service';
import { MembershipService } from './features/purchases/service';
import { QuotaService } from './features/quotas/service';
import { MessageService } from './features/messages/service';
import { createMissionUpdater } from './features/missions/mission-updater';
import { requestMissionUpdate } from './features/missions/update-job';
import { ModerationService } from './features/moderation/service';
import { PhotoService } from './features/photos/service';
import { PlantCollectionService } from './features/plants/collection-service';
import { createPlantScanService } from './features/plants/scan-service';
import { createPushJobHandlers } from './features/push/push-jobs';
import { createRankingContentPolicy } from './features/rankings/content-policy';
import { PostgresEventBus } from './features/realtime/postgres-event-bus';
import { RealtimeHub } from './features/realtime/realtime-hub';
import { createReliefService } from './features/relief/service';
import { createSharedRecordService } from './features/shared-records/service';
import { createTileService } from './features/tiles/service';
import { createVideoServices } from './features/videos/video-services';
import { createWeatherService } from './features/weather/service';
import { createRecalculationHandler } from './features/records/recalculation-job';
import { RecordService } from './features/records/service';
import { updateTrailPopularity } from './features/records/trail-popularity';
import type { Logger } from './http/logging';

export type Services = ReturnType<typeof createServices>;

export function createServices(dependencies: Dependencies & { logger: Logger }) {
  const attemptLimiter = createAttemptLimiter(dependencies);
  const sessions = createSessionService(dependencies);
  const emailSignIn = createEmailSignInService({ ...dependencies, attemptLimiter, sessions });
  const quotas = new QuotaService(dependencies);
  const weather = createWeatherService({ ...dependencies, attemptLimiter });
  const mediaStore = createMediaStore(dependencies);
  const mediaSigner = createMediaSigner(dependencies);
  const photos = new PhotoService({ ...dependencies, mediaStore, mediaSigner });
  const eventBus = new PostgresEventBus(dependencies);
  const realtime = new RealtimeHub({ ...dependencies, eventBus, sessions });
  const moderation = new ModerationService({ ...dependencies, attemptLimiter });
  moderation.registerContentType('rankingEntry', createRankingContentPolicy(dependencies.database));
  const messages = new MessageService({
    ...dependencies,
    attemptLimiter,
    eventBus,
    moderation,
    photos,
    realtime,
  });
  const crews = createCrewServices({ ...dependencies, attemptLimiter, messages, realtime });
  const albums = new AlbumService({ ...dependencies, messages, moderation, photos, realtime });
  const meetups = createMeetupServices({
    ...dependencies,
    albums,
    attemptLimiter,
    crews,
    messages,
    moderation,
    realtime,
  });
  const elevationReader = createElevationReader(dependencies.database);
  const videos = createVideoServices({
    ...dependencies,
    attemptLimiter,
    elevationReader,
    mediaSigner,
    mediaStore,
  });
  const gallery = new GalleryService({ ...dependencies, photos });
  // A feature that reacts to a stored, recalculated or deleted record adds its listener here.
  const recordListeners = [
    updateTrailPopularity,
    videos.service.handleRecordEvent,
    gallery.deleteRecordPhotos,
    requestMissionUpdate,
  ];
  const records = new RecordService({ ...dependencies, mediaStore, recordListeners });
  const tiles = createTileService({ ...dependencies, elevationReader });
  const relief = createReliefService({ ...dependencies, elevationReader });
  const accountDeletion = new AccountDeletionService({
    ...dependencies,
    mediaStore,
    deletionHooks: [
      (userId) => meetups.removal.removeUser(userId),
      (userId) => albums.deleteUserPhotos(userId),
      (userId) => crews.membership.leaveAllCrews(userId),
      (userId) => messages.deleteUserMessages(userId),
    ],
  });

  return {
    accountDeletion,
    albums,
    attemptLimiter,
    crews,
    elevationReader,
    emailSignIn,
    gallery,
    mediaSigner,
    mediaStore,
    quotas,
    meetups,
    memberships: new MembershipService(dependencies),
    messages,
    missionUpdater: createMissionUpdater({ ...dependencies, mediaStore }),
    moderation,
    passkeys: new PasskeyService({ ...dependencies, sessions }),
    photos,
    plantCollection: new PlantCollectionService({ ...dependencies, photos }),
    plantScans: createPlantScanService({ ...dependencies, attemptLimiter, photos, quotas }),
    pushJobHandlers: createPushJobHandlers(dependencies),
    realtime,
    recordRecalculationHandler: createRecalculationHandler({ ...dependencies, records }),
    records,
    relief,
    sessions,
    sharedRecords: createSharedRecordService({ ...dependencies, messages }),
    tiles,
    videos,
    weather,
  };
}

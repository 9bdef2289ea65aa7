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
import { MessageService } from './features/messages/service';
import { createMissionUpdater } from './features/missions/mission-updater';
import { requestMissionUpdate } from './features/missions/update-job';
import { ModerationService } from './features/moderation/service';
import { PasskeyService } from './features/passkeys/service';
import { PhotoService } from './features/photos/service';
import { PlantCollectionService } from './features/plants/collection-service';
import { createPlantScanService } from './features/plants/scan-service';
import { MembershipService } from './features/purchases/service';
import { createPushJobHandlers } from './features/push/push-jobs';
import { QuotaService } from './features/quotas/service';
import { createRankingContentPolicy } from './features/rankings/content-policy';
import { PostgresEventBus } from './features/realtime/postgres-event-bus';
import { RealtimeHub } from './features/realtime/realtime-hub';
import { createRecalculationHandler } from './features/records/recalculation-job';
import { RecordService } from './features/records/service';
import { updateTrailPopularity } from './features/records/trail-popularity';
import { createReliefService } from './features/relief/service';
import { createSharedRecordService } from './features/shared-records/service';
import { createTileService } from './features/tiles/service';
import { createVideoServices } from './features/videos/video-services';
import { createWeatherService } from './features/weather/service';
import type { Logger } from './http/logging';

export type Services = ReturnType<typeof createServices>;

type ServiceDependencies = Dependencies & { logger: Logger };

/** Each service declares the part of the context that it uses. */
type Context = ServiceDependencies & ReturnType<typeof createSharedServices>;

/** The services that several features use. */
function createSharedServices(dependencies: ServiceDependencies) {
  const mediaSigner = createMediaSigner(dependencies);
  const mediaStore = createMediaStore(dependencies);
  return {
    attemptLimiter: createAttemptLimiter(dependencies),
    elevationReader: createElevationReader(dependencies.database),
    mediaSigner,
    mediaStore,
    photos: new PhotoService({ ...dependencies, mediaSigner, mediaStore }),
    quotas: new QuotaService(dependencies),
    sessions: createSessionService(dependencies),
  };
}

function createMapServices(context: Context) {
  return {
    relief: createReliefService(context),
    tiles: createTileService(context),
    weather: createWeatherService(context),
  };
}

function createHikeServices(context: Context) {
  const gallery = new GalleryService(context);
  const videos = createVideoServices(context);
  const records = new RecordService({
    ...context,
    recordListeners: [
      updateTrailPopularity,
      videos.service.handleRecordEvent,
      gallery.deleteRecordPhotos,
      requestMissionUpdate,
    ],
  });
  return {
    gallery,
    missionUpdater: createMissionUpdater(context),
    recordRecalculationHandler: createRecalculationHandler({ ...context, records }),
    records,
    videos,
  };
}

function createPlantServices(context: Context) {
  return {
    plantCollection: new PlantCollectionService(context),
    plantScans: createPlantScanService(context),
  };
}

function createMessagingServices(context: Context) {
  const eventBus = new PostgresEventBus(context);
  const realtime = new RealtimeHub({ ...context, eventBus });
  const moderation = new ModerationService(context);
  moderation.registerContentType('rankingEntry', createRankingContentPolicy(context.database));
  return {
    messages: new MessageService({ ...context, eventBus, moderation, realtime }),
    moderation,
    pushJobHandlers: createPushJobHandlers(context),
    realtime,
  };
}

function createGroupServices(baseContext: Context) {
  const messagingServices = createMessagingServices(baseContext);
  const context = { ...baseContext, ...messagingServices };
  const albums = new AlbumService(context);
  const crews = createCrewServices(context);
  return {
    ...messagingServices,
    albums,
    crews,
    meetups: createMeetupServices({ ...context, albums, crews }),
    sharedRecords: createSharedRecordService(context),
  };
}

function createAccountServices(
  context: Context,
  { albums, crews, meetups, messages }: ReturnType<typeof createGroupServices>,
) {
  return {
    accountDeletion: new AccountDeletionService({
      ...context,
      deletionHooks: [
        (userId) => meetups.removal.removeUser(userId),
        (userId) => albums.deleteUserPhotos(userId),
        (userId) => crews.membership.leaveAllCrews(userId),
        (userId) => messages.deleteUserMessages(userId),
      ],
    }),
    emailSignIn: createEmailSignInService(context),
    memberships: new MembershipService(context),
    passkeys: new PasskeyService(context),
  };
}

export function createServices(dependencies: ServiceDependencies) {
  const sharedServices = createSharedServices(dependencies);
  const context = { ...dependencies, ...sharedServices };
  const groupServices = createGroupServices(context);
  return {
    ...sharedServices,
    ...groupServices,
    ...createAccountServices(context, groupServices),
    ...createHikeServices(context),
    ...createMapServices(context),
    ...createPlantServices(context),
  };
}

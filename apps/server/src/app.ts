import type { FastifyInstance, RouteOptions } from 'fastify';
import type { Dependencies } from './dependencies';
import { registerAccountDeletionRoutes } from './features/account-deletion/routes';
import { registerAlbumRoutes } from './features/albums/routes';
import { registerAudiobookRoutes } from './features/audiobooks/routes';
import { registerAuthRoutes } from './features/auth/routes';
import { registerCatalogRoutes } from './features/catalog/routes';
import { registerCrewRoutes } from './features/crews/routes';
import { registerElevationRoutes } from './features/elevation/routes';
import { registerGalleryRoutes } from './features/gallery/routes';
import { registerHealthRoutes } from './features/health/routes';
import { registerMediaRoutes } from './features/media/routes';
import { registerMeetupRoutes } from './features/meetups/routes';
import { registerMessageRoutes } from './features/messages/routes';
import { registerMissionRoutes } from './features/missions/routes';
import { registerModerationRoutes } from './features/moderation/routes';
import { registerDeletionPage } from './features/pages/deletion-routes';
import { registerLegalPages } from './features/pages/legal-routes';
import { registerPasskeyRoutes } from './features/passkeys/routes';
import { registerPhotoRoutes } from './features/photos/routes';
import { registerPlantRoutes } from './features/plants/routes';
import { registerPurchaseRoutes } from './features/purchases/routes';
import { registerPushRoutes } from './features/push/routes';
import { registerQuotaRoutes } from './features/quotas/routes';
import { registerRankingRoutes } from './features/rankings/routes';
import { registerRealtimeRoutes } from './features/realtime/routes';
import { registerRecordRoutes } from './features/records/routes';
import { registerReliefRoutes } from './features/relief/routes';
import { registerSharedRecordRoutes } from './features/shared-records/routes';
import { registerTileRoutes } from './features/tiles/routes';
import { registerUserRoutes } from './features/users/routes';
import { registerVideoRoutes } from './features/videos/routes';
import { registerWeatherRoutes } from './features/weather/routes';
import { registerAuthentication } from './http/authentication';
import { createHttpServer } from './http/http-server';
import { createServices, type Services } from './services';

export interface Application {
  app: FastifyInstance;
  services: Services;
  /** Every registered route; complete once `app` is ready. */
  routes: RouteOptions[];
}

/** Builds the API without listening or starting a job runner. */
export async function buildApp(dependencies: Dependencies): Promise<Application> {
  const { config, database, logStream } = dependencies;
  const app = await createHttpServer(config, logStream);
  const services = createServices({ ...dependencies, logger: app.log });
  const routes: RouteOptions[] = [];
  app.addHook('onRoute', (route) => void routes.push(route));

  await registerRealtimeRoutes(app, services.realtime);
  registerAuthentication(app, services.sessions);
  registerHealthRoutes(app, database);

  // Accounts
  registerAuthRoutes(app, services.emailSignIn, services.sessions);
  registerPasskeyRoutes(app, services.passkeys, config);
  registerUserRoutes(app, database, dependencies.clock);
  registerAccountDeletionRoutes(app, services.accountDeletion, services.sessions);
  registerDeletionPage(app, services);
  registerLegalPages(app, config);
  registerPurchaseRoutes(app, services.memberships);
  registerQuotaRoutes(app, services.quotas);

  // Mountains and maps
  registerCatalogRoutes(app, database);
  registerElevationRoutes(app, services.elevationReader);
  registerTileRoutes(app, services.tiles);
  registerReliefRoutes(app, services.relief);
  registerWeatherRoutes(app, services.weather);
  registerAudiobookRoutes(app, config.storageDirectory);

  // Files
  registerMediaRoutes(app, services.mediaStore, services.mediaSigner);
  registerPhotoRoutes(app, services.photos);

  // Hikes and plants
  registerRecordRoutes(app, database, services.records);
  registerGalleryRoutes(app, services.gallery);
  registerVideoRoutes(app, services.videos);
  registerMissionRoutes(app, database, services.missionUpdater);
  registerRankingRoutes(app, dependencies);
  registerPlantRoutes(app, services.plantScans, services.plantCollection);

  // Crews and meetups
  registerCrewRoutes(app, services.crews);
  registerMeetupRoutes(app, services.meetups);
  registerMessageRoutes(app, services.messages);
  registerAlbumRoutes(app, services.albums);
  registerSharedRecordRoutes(app, services.sharedRecords);
  registerModerationRoutes(app, services.moderation);
  registerPushRoutes(app, database, dependencies.pushSender);

  return { app, services, routes };
}

import { openAccountDatabase } from '../database/open-account-database';
import { createDeletionMonitor } from '../features/account/deletion-monitor';
import { AlbumStore } from '../features/albums/album-store';
import { AudiobookPlayer } from '../features/audiobooks/playback/audiobook-player';
import { createCrewServices } from '../features/crew/crew-services';
import { Gallery } from '../features/gallery/gallery';
import { createMessagingServices } from '../features/messages/messaging-services';
import { createPlantServices } from '../features/plants/plant-services';
import { PurchaseSync } from '../features/premium/purchase-sync';
import { QuotaTracker } from '../features/quota/quota-tracker';
import { createHikeServices } from '../features/recording/hike-services';
import { createRecordServices } from '../features/records/record-services';
import { startProfileSync } from '../features/session/profile-sync';
import { createSessionApi } from '../features/session/session-api';
import { Outbox } from '../sync/outbox';
import type { DeviceRuntime } from './app-runtime';
import { subscribeToForegrounding, subscribeToTokenChange } from './sync-triggers';

export type AccountRuntime = ReturnType<typeof createAccountRuntime>;

/** Builds and starts the objects of one account. They run until that account signs out. */
export function createAccountRuntime(device: DeviceRuntime, userId: string) {
  const { services, session, preferences } = device;
  const api = createSessionApi(services, session, userId);
  const database = openAccountDatabase(userId, services.createDatabaseAdapter);
  const outbox = new Outbox({ ...services, database });
  const messaging = createMessagingServices({ ...device, userId, api, database, outbox });
  const records = createRecordServices({ ...device, userId, api, database, outbox });
  const { recordingRepository } = records;
  const hike = createHikeServices({ ...device, userId, outbox, recordingRepository });
  const crew = createCrewServices({ ...device, ...messaging, userId, api, database, outbox });
  const gallery = new Gallery({ ...services, ...messaging, api, database, outbox });
  const albums = new AlbumStore({ ...messaging, api, database, outbox });
  const quotas = new QuotaTracker({ ...services, userId, api, database, outbox, session });
  const plants = createPlantServices({ ...messaging, services, api, database, outbox, quotas });
  const purchases = new PurchaseSync({ ...device, ...services, userId, api });
  const audiobookPlayer = new AudiobookPlayer({ ...device, ...services, userId, api });
  const deletionMonitor = createDeletionMonitor({
    ...device,
    userId,
    api,
    database,
    recordingRepository,
  });
  const profileSync = startProfileSync({ ...services, api, session, preferences });

  function resumeSync(): void {
    void outbox.resume();
    messaging.realtime.resume();
    void messaging.moderation.refreshState();
    void crew.sync.refreshCrew();
    void records.sync.synchronize();
    void profileSync.syncProfile();
    void quotas.refreshStatus();
    void plants.synchronize();
    void purchases.synchronize();
    void deletionMonitor.checkAccount();
  }

  outbox.start();
  const stopFunctions = [
    subscribeToForegrounding(resumeSync),
    subscribeToTokenChange(session, resumeSync),
    messaging.realtime.start(),
    messaging.moderation.start(),
    records.start(),
    hike.start(),
    crew.start(),
    quotas.start(),
    plants.start(),
    purchases.start(),
    audiobookPlayer.start(),
    deletionMonitor.start(),
    profileSync.stop,
    () => outbox.stop(),
  ];

  return {
    userId,
    /** Sends only this account's token, even for a request that starts after its sign-out. */
    api,
    database,
    outbox,
    ...messaging,
    records,
    hike,
    crew,
    albums,
    gallery,
    quotas,
    plants,
    purchases,
    audiobookPlayer,
    deletionMonitor,
    stop() {
      for (const stop of stopFunctions) stop();
    },
  };
}

import { getAccountDirectory } from '../../database/account-directory';
import type { Services } from '../../platform/services';
import type { Unsubscribe } from '../../platform/subscription';
import type { Outbox } from '../../sync/outbox';
import type { Catalog } from '../catalog/catalog';
import { startFollowAlerts } from '../follow/follow-alerts';
import { FollowStorage } from '../follow/follow-storage';
import { RouteFollower } from '../follow/route-follower';
import { BackgroundLocationWatch } from '../location/background-location-watch';
import type { BackgroundTaskCoordinator } from '../location/background-task-coordinator';
import type { PermissionStore } from '../permissions/permission-store';
import type { RecordingRepository } from '../records/storage/recording-repository';
import { Alerter, type Localization } from './recorder/alerter';
import { BatterySaver } from './recorder/battery-saver';
import { Recorder } from './recorder/recorder';
import { startRecordingAlerts } from './recorder/recording-alerts';
import { buildStatusNotification, runNotificationAction } from './recorder/status-notification';

interface HikeServicesOptions extends Localization {
  userId: string;
  services: Services;
  catalog: Catalog;
  permissions: PermissionStore;
  backgroundTaskCoordinator: BackgroundTaskCoordinator;
  outbox: Outbox;
  recordingRepository: RecordingRepository;
}

interface HikeServices {
  recorder: Recorder;
  follower: RouteFollower;
  batterySaver: BatterySaver;
  locationWatch: BackgroundLocationWatch;
  /** Stopping leaves a hike in progress unfinished, to be reopened by the next start. */
  start(): Unsubscribe;
}

/** Builds and connects the objects that record and guide one account's hikes. */
export function createHikeServices({
  userId,
  services,
  ...options
}: HikeServicesOptions): HikeServices {
  const dependencies = { ...services, ...options, alerter: new Alerter(services) };
  const recorder = new Recorder(dependencies);
  const accountDirectory = getAccountDirectory(services.fileSystem, userId);
  const followStorage = new FollowStorage(services.fileSystem, accountDirectory);
  const follower = new RouteFollower({ ...dependencies, followStorage, recorder });
  const batterySaver = new BatterySaver(services, accountDirectory);
  const locationWatch = new BackgroundLocationWatch(dependencies, (fix) => {
    void recorder.addFix(fix);
    // Timers stop in the background, so fixes drive the periodic work.
    void batterySaver.checkBattery();
    void options.outbox.flush();
  });

  function updateLocationRequest(): void {
    const state = recorder.store.getState();
    // The task keeps the process alive until the record is saved.
    if (state.status === 'closing') return;
    if (state.status !== 'recording' && state.status !== 'paused') {
      return locationWatch.setRequest(null);
    }
    locationWatch.setRequest({
      intervalMs: batterySaver.getFixIntervalMs(),
      notification: buildStatusNotification(state, services.clock.getTimeMs(), options),
    });
  }

  function start(): Unsubscribe {
    const subscriptions = [
      recorder.store.subscribe((state, previous) => {
        if (state.recordId !== previous.recordId) void batterySaver.switchHike(state.recordId);
        updateLocationRequest();
      }),
      batterySaver.store.subscribe(updateLocationRequest),
      services.backgroundTask.subscribeToActions((actionId) =>
        runNotificationAction(actionId, { ...dependencies, recorder }),
      ),
      locationWatch.start(),
      follower.start(),
      startRecordingAlerts({ ...dependencies, batterySaver, locationWatch, recorder }),
      startFollowAlerts({ ...dependencies, follower, recorder }),
    ];
    void recorder.loadUnfinishedHike();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { recorder, follower, batterySaver, locationWatch, start };
}

import type { Services } from '../../platform/services';
import type { Unsubscribe } from '../../platform/subscription';
import { AlertSender } from './state/alert-sender';
import { startCrewNotifications } from './state/crew-notifications';
import { CrewStore } from './state/crew-store';
import { CrewSync } from './state/crew-sync';
import type { CrewDependencies } from './state/dependencies';
import { PositionSharer } from './state/position-sharer';

type CrewServicesOptions = Omit<CrewDependencies, keyof Services | 'crewStore'> & {
  services: Services;
};

interface CrewServices {
  crewStore: CrewStore;
  sync: CrewSync;
  alerts: AlertSender;
  sharer: PositionSharer;
  /** Must be called synchronously after creation, before the stored crew has loaded. */
  start(): Unsubscribe;
}

/** Builds the crew objects of one account, and registers their handlers with `outbox`. */
export function createCrewServices({ services, ...options }: CrewServicesOptions): CrewServices {
  const crewStore = new CrewStore(options.userId, services.fileSystem);
  const dependencies = { ...services, ...options, crewStore };
  const sync = new CrewSync(dependencies);
  const alerts = new AlertSender({ ...dependencies, sync });
  const sharer = new PositionSharer({ ...dependencies, alerts, sync });

  function start(): Unsubscribe {
    const subscriptions = [
      sync.start(),
      alerts.start(),
      sharer.start(),
      startCrewNotifications({ ...dependencies, alerts }),
      () => crewStore.stop(),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { crewStore, sync, alerts, sharer, start };
}

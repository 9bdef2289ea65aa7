import type { ApiClient } from '@hiking/api/client';
import type { Services } from '../../platform/services';
import type { Unsubscribe } from '../../platform/subscription';
import { subscribeToReconnection } from '../../runtime/sync-triggers';
import type { QuotaTracker } from '../quota/quota-tracker';
import { isPlantEntry } from './storage/plant-operations';
import { PlantRepository, type PlantStorageDependencies } from './storage/plant-repository';
import { PlantScanner } from './storage/plant-scanner';
import { PlantSync } from './storage/plant-sync';

interface PlantServicesOptions extends PlantStorageDependencies {
  api: ApiClient;
  quotas: QuotaTracker;
  services: Services;
}

/** Builds the plant objects of one account, and registers their handlers with `outbox`. */
export function createPlantServices({ services, ...account }: PlantServicesOptions) {
  const repository = new PlantRepository(account);
  const scanner = new PlantScanner({ ...account, clock: services.clock, repository });
  const { puller } = new PlantSync({ ...account, repository });

  async function synchronize(): Promise<void> {
    await Promise.all([puller.pullChanges(), scanner.retryTemporaryFailures()]);
  }

  function start(): Unsubscribe {
    const stopFunctions = [
      puller.stop,
      scanner.start(),
      subscribeToReconnection(services.networkMonitor, synchronize),
    ];
    void synchronize();
    // After a failure, the entries stay rejected and the collection offers Retry.
    account.outbox.retryRejectedEntries(isPlantEntry).catch(() => undefined);
    return () => stopFunctions.forEach((stop) => stop());
  }

  return { repository, scanner, pullStore: puller.store, synchronize, start };
}

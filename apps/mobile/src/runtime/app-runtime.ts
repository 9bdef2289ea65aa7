import type { ApiClient } from '@hiking/api/client';
import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { eraseDeletedAccounts } from '../features/account/account-deletion';
import { Catalog } from '../features/catalog/catalog';
import { BackgroundTaskCoordinator } from '../features/location/background-task-coordinator';
import { OfflineMaps } from '../features/offline-maps/offline-maps';
import {
  loadPermissionStore,
  type PermissionStore,
} from '../features/permissions/permission-store';
import {
  loadPreferenceStore,
  type PreferenceStore,
} from '../features/preferences/preference-store';
import { startPushRegistration } from '../features/push/push-registration';
import { createSessionApi } from '../features/session/session-api';
import { loadSessionStore, type SessionStore } from '../features/session/session-store';
import { startTokenMaintenance } from '../features/session/token-maintenance';
import { Speaker } from '../features/speech/speaker';
import type { Formatter } from '../i18n';
import type { Services } from '../platform/services';
import { createAccountRuntime, type AccountRuntime } from './account-runtime';
import { createLocalization } from './localization';
import { createQueryClient } from './query-client';

/** The long-lived objects that all accounts on the device share. */
export interface DeviceRuntime {
  services: Services;
  api: ApiClient;
  session: SessionStore;
  preferences: PreferenceStore;
  permissions: PermissionStore;
  i18n: I18n;
  getFormatter: () => Formatter;
  queryClient: QueryClient;
  catalog: Catalog;
  offlineMaps: OfflineMaps;
  speaker: Speaker;
  backgroundTaskCoordinator: BackgroundTaskCoordinator;
}

export interface AppRuntime extends DeviceRuntime {
  /** `account` is null while no user is signed in. */
  accountStore: StoreApi<{ account: AccountRuntime | null }>;
  stop: () => void;
}

/** Reads only local state, so it resolves without a network. */
export async function createAppRuntime(services: Services): Promise<AppRuntime> {
  const [session, preferences, permissions] = await Promise.all([
    loadSessionStore(services.secureStorage),
    loadPreferenceStore(services),
    loadPermissionStore(services.permissionService),
  ]);
  await eraseDeletedAccounts(services, session);
  const api = createSessionApi(services, session);
  const queryClient = createQueryClient(services.networkMonitor);
  const catalog = new Catalog({ ...services, api });
  const device: DeviceRuntime = {
    services,
    api,
    session,
    preferences,
    permissions,
    queryClient,
    catalog,
    offlineMaps: new OfflineMaps({ ...services, api, catalog, queryClient }),
    speaker: new Speaker(services.speechSynthesizer),
    backgroundTaskCoordinator: new BackgroundTaskCoordinator(services.backgroundTask),
    ...createLocalization(preferences),
  };
  const accountStore = createStore<{ account: AccountRuntime | null }>(() => ({ account: null }));

  function switchAccount(userId: string | undefined): void {
    const { account } = accountStore.getState();
    if (account?.userId === userId) return;
    account?.stop();
    queryClient.clear();
    accountStore.setState({
      account: userId === undefined ? null : createAccountRuntime(device, userId),
    });
  }

  const stopFunctions = [
    permissions.stop,
    catalog.start(),
    startPushRegistration({ ...services, api, permissions, session }),
    startTokenMaintenance(services, session),
    device.offlineMaps.start(),
    session.store.subscribe((state) => switchAccount(state.session?.user.id)),
  ];
  switchAccount(session.store.getState().session?.user.id);

  return {
    ...device,
    accountStore,
    stop() {
      for (const stop of stopFunctions) stop();
      accountStore.getState().account?.stop();
      queryClient.clear();
    },
  };
}

const runtimesByServices = new WeakMap<Services, Promise<AppRuntime>>();

/**
 * Returns the one runtime of `services`. Android destroys the React tree with its Activity while a
 * recording continues, so the runtime belongs to the process and not to a component.
 */
export function getAppRuntime(services: Services): Promise<AppRuntime> {
  let runtime = runtimesByServices.get(services);
  if (!runtime) {
    runtime = createAppRuntime(services);
    runtimesByServices.set(services, runtime);
    runtime.catch(() => runtimesByServices.delete(services));
  }
  return runtime;
}

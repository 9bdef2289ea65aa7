import { createStore } from 'zustand/vanilla';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../../platform/permission-service';

type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export type PermissionStore = Awaited<ReturnType<typeof loadPermissionStore>>;

/** Mirrors the system's permission statuses, so that screens read them synchronously. */
export async function loadPermissionStore(permissionService: PermissionService) {
  let latestRefreshId = 0;

  /** A failed check reads as `requestable`, so that the user can still ask for the permission. */
  function readStatus(name: PermissionName): Promise<PermissionStatus> {
    return permissionService.getStatus(name).catch(() => 'requestable');
  }

  async function readStatuses(): Promise<PermissionStatuses> {
    const [location, notifications, camera] = await Promise.all([
      readStatus('location'),
      readStatus('notifications'),
      readStatus('camera'),
    ]);
    return { location, notifications, camera };
  }

  const initialStatuses = await readStatuses();
  const store = createStore(() => initialStatuses);

  async function refreshStatuses(): Promise<void> {
    const refreshId = ++latestRefreshId;
    const statuses = await readStatuses();
    if (refreshId === latestRefreshId) store.setState(statuses);
  }

  return {
    store,
    stop: permissionService.subscribe(refreshStatuses),

    /**
     * Shows the system prompt, or opens the system settings when no prompt can grant `name`.
     * Resolves with true when the permission is granted.
     */
    async requestAccess(name: PermissionName): Promise<boolean> {
      const currentStatus = store.getState()[name];
      if (currentStatus === 'granted') return true;
      if (currentStatus !== 'requestable') {
        await permissionService.openSettings();
        return false;
      }
      const status = await permissionService.requestPermission(name);
      store.setState({ [name]: status });
      return status === 'granted';
    },
  };
}

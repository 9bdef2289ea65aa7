import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { PermissionName } from '../../platform/permission-service';
import { useAppRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';

export function usePermission(name: PermissionName) {
  const { permissions } = useAppRuntime();
  const { showError } = useOverlays();
  const status = useStore(permissions.store, (statuses) => statuses[name]);

  /** Shows the system prompt or opens the system settings. Resolves with true when granted. */
  const requestAccess = useCallback(async () => {
    try {
      return await permissions.requestAccess(name);
    } catch (error) {
      showError(error);
      return false;
    }
  }, [name, permissions, showError]);

  return { status, isGranted: status === 'granted', requestAccess };
}

import type { Unsubscribe } from './subscription';

export type PermissionName = 'location' | 'notifications' | 'camera';

/**
 * `requestable` can still show the system prompt; `blocked` changes only in the system settings.
 * `approximate` is a location grant without precise accuracy.
 */
export type PermissionStatus = 'granted' | 'approximate' | 'requestable' | 'blocked';

export interface PermissionService {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  /** Calls `listener` when a status may have changed: after a request and on each foregrounding. */
  subscribe(listener: () => void): Unsubscribe;
}

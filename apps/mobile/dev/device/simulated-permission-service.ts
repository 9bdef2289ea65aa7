import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../../src/platform/permission-service';
import type { EventLog } from './event-log';
import { createPersistentStore } from './persistent-store';

/** Grants each `requestable` permission on request. The panel sets any other status. */
export class SimulatedPermissionService implements PermissionService {
  readonly store = createPersistentStore<Record<PermissionName, PermissionStatus>>('permissions', {
    location: 'requestable',
    notifications: 'requestable',
    camera: 'requestable',
  });

  constructor(private readonly eventLog: EventLog) {}

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.store.getState()[name];
  }

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.store.setState({ [name]: status });
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if ((await this.getStatus(name)) === 'requestable') this.setStatus(name, 'granted');
    return this.getStatus(name);
  }

  async openSettings(): Promise<void> {
    this.eventLog.addEvent('settings', 'System settings opened. Change the permission above.');
  }

  subscribe(listener: () => void) {
    return this.store.subscribe(listener);
  }
}

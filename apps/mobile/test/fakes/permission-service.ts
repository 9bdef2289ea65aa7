import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../../src/platform/permission-service';
import { ListenerSet } from '../../src/platform/subscription';

/** Every permission starts as `granted`. */
export class FakePermissionService implements PermissionService {
  /** The status that a `requestable` permission gets when it is requested. */
  promptResult: PermissionStatus = 'granted';
  readonly requestedNames: PermissionName[] = [];
  openSettingsCount = 0;
  private readonly statusByName = new Map<PermissionName, PermissionStatus>();
  private readonly listeners = new ListenerSet();

  async getStatus(name: PermissionName) {
    return this.statusByName.get(name) ?? 'granted';
  }

  async requestPermission(name: PermissionName) {
    this.requestedNames.push(name);
    if (this.statusByName.get(name) === 'requestable') this.setStatus(name, this.promptResult);
    return this.getStatus(name);
  }

  async openSettings() {
    this.openSettingsCount += 1;
  }

  subscribe = (listener: () => void) => this.listeners.add(listener);

  setStatus(name: PermissionName, status: PermissionStatus) {
    this.statusByName.set(name, status);
    this.listeners.emit();
  }
}

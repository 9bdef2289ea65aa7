import type { PushData, PushToken } from '@hiking/api/push';
import type { PermissionService } from '../../src/platform/permission-service';
import type { PushService } from '../../src/platform/push-service';
import { ListenerSet } from '../../src/platform/subscription';
import { createPersistentStore } from './persistent-store';
import type { SimulatedNetwork } from './simulated-network';

const POLL_INTERVAL_MS = 1000;
const MAX_PUSH_COUNT = 20;

interface PushState {
  token: string | null;
  /** The notification tray, newest first. */
  pushes: PushData[];
}

/** Collects this phone's pushes from the development server. */
export class SimulatedPushService implements PushService {
  readonly store = createPersistentStore<PushState>('push', { token: null, pushes: [] });
  private readonly network: SimulatedNetwork;
  private readonly permissionService: PermissionService;
  private readonly tapListeners = new ListenerSet<PushData>();

  constructor(network: SimulatedNetwork, permissionService: PermissionService) {
    this.network = network;
    this.permissionService = permissionService;
    setInterval(() => void this.collectPushes(), POLL_INTERVAL_MS);
  }

  async getToken(): Promise<PushToken> {
    const token = this.store.getState().token ?? crypto.randomUUID();
    this.store.setState({ token });
    return { provider: 'fcm', token };
  }

  async deleteToken(): Promise<void> {
    this.store.setState({ token: null });
  }

  subscribeToTokenChanges() {
    return () => {};
  }

  subscribeToOpenedPushes(listener: (push: PushData) => void) {
    return this.tapListeners.add(listener);
  }

  tapPush(pushIndex: number): void {
    const { pushes } = this.store.getState();
    const push = pushes[pushIndex];
    this.store.setState({ pushes: pushes.filter((other) => other !== push) });
    if (push) this.tapListeners.emit(push);
  }

  private async collectPushes(): Promise<void> {
    const { token } = this.store.getState();
    if (token === null) return;
    const newPushes = await this.network
      .fetch(`/dev/pushes/${token}`, { method: 'DELETE' })
      .then((response) => (response.ok ? (response.json() as Promise<PushData[]>) : []))
      .catch(() => []);
    if ((await this.permissionService.getStatus('notifications')) !== 'granted') return;
    for (const push of newPushes) this.displayPush(push);
  }

  private displayPush(push: PushData): void {
    const otherPushes = this.store.getState().pushes.filter(({ tag }) => !tag || tag !== push.tag);
    this.store.setState({ pushes: [push, ...otherPushes].slice(0, MAX_PUSH_COUNT) });
  }
}

import type { PushData, PushToken } from '@hiking/api/push';
import type { PushService } from '../../src/platform/push-service';
import { ListenerSet } from '../../src/platform/subscription';

export class FakePushService implements PushService {
  pushToken: PushToken | null = null;
  private readonly tokenListeners = new ListenerSet();
  private readonly tapListeners = new ListenerSet<PushData>();

  getToken = async () => this.pushToken;

  deleteToken = async () => {
    this.pushToken = null;
  };

  subscribeToTokenChanges = (listener: () => void) => this.tokenListeners.add(listener);

  subscribeToOpenedPushes = (listener: (push: PushData) => void) => this.tapListeners.add(listener);

  setToken(token: string) {
    this.pushToken = { provider: 'fcm', token };
    this.tokenListeners.emit();
  }

  emitTap(linkType: PushData['linkType'], linkId: string) {
    this.tapListeners.emit({ title: '', body: '', category: 'updates', linkType, linkId });
  }
}

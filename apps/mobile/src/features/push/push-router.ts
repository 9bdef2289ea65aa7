import type { PushData, PushLink } from '@hiking/api/push';
import type { PushService } from '../../platform/push-service';
import type { Unsubscribe } from '../../platform/subscription';

type LinkHandler = (linkId: string) => void;

/** Passes each tapped push to the handler of its link type, and keeps it until there is one. */
export class PushRouter {
  private readonly pushService: PushService;
  private readonly handlers = new Map<PushLink['type'], LinkHandler>();
  private unhandledPush: PushData | null = null;
  private unsubscribe: Unsubscribe | null = null;

  constructor(pushService: PushService) {
    this.pushService = pushService;
  }

  setHandler(linkType: PushLink['type'], handler: LinkHandler): Unsubscribe {
    this.handlers.set(linkType, handler);
    this.unsubscribe ??= this.pushService.subscribeToOpenedPushes((push) => this.routePush(push));
    if (this.unhandledPush !== null) this.routePush(this.unhandledPush);

    return () => {
      this.handlers.delete(linkType);
      if (this.handlers.size > 0) return;
      this.unsubscribe?.();
      this.unsubscribe = null;
    };
  }

  private routePush(push: PushData): void {
    const handler = this.handlers.get(push.linkType);
    this.unhandledPush = handler ? null : push;
    handler?.(push.linkId);
  }
}

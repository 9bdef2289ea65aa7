import { pushDataSchema, type PushData } from '@hiking/api/push';
import { EventType } from 'react-native-notify-kit';
import * as v from 'valibot';
import type { Unsubscribe } from '../../platform/subscription';
import { subscribeToNotificationEvents } from '../notification-events';

/** Reports tapped pushes to one listener, and keeps a tap that precedes its subscription. */
export class OpenedPushes {
  private listener: ((push: PushData) => void) | null = null;
  private unreportedPush: PushData | null = null;

  constructor() {
    subscribeToNotificationEvents(({ type, detail }) => {
      if (type === EventType.PRESS) this.reportTap(detail.notification?.data);
    });
  }

  /** Ignores the `data` of a notification that is not a push. */
  reportTap(data: unknown): void {
    if (!v.is(pushDataSchema, data)) return;
    this.unreportedPush = this.listener === null ? data : null;
    this.listener?.(data);
  }

  subscribe(listener: (push: PushData) => void): Unsubscribe {
    this.listener = listener;
    this.reportTap(this.unreportedPush);
    return () => {
      if (this.listener === listener) this.listener = null;
    };
  }
}

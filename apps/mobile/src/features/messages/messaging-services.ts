import type { ApiClient } from '@hiking/api/client';
import type { QueryClient } from '@tanstack/react-query';
import type { AccountDatabase } from '../../database/account-database';
import type { Services } from '../../platform/services';
import type { Outbox } from '../../sync/outbox';
import { ModerationStore } from '../moderation/moderation-store';
import { PhotoStore } from '../photos/photo-store';
import { PushRouter } from '../push/push-router';
import { RealtimeClient } from '../realtime/realtime-client';
import type { SessionStore } from '../session/session-store';
import { MessageStore } from './storage/message-store';

interface MessagingOptions {
  userId: string;
  services: Services;
  api: ApiClient;
  database: AccountDatabase;
  outbox: Outbox;
  queryClient: QueryClient;
  session: SessionStore;
}

/** Builds the messaging objects of one account, and registers their handlers with `outbox`. */
export function createMessagingServices({ services, ...account }: MessagingOptions) {
  const dependencies = { ...services, ...account };
  const realtime = new RealtimeClient(dependencies);
  const photos = new PhotoStore(dependencies);
  const moderation = new ModerationStore(dependencies);
  const messages = new MessageStore({ ...dependencies, moderation, photos, realtime });
  return {
    messages,
    moderation,
    photos,
    realtime,
    pushRouter: new PushRouter(services.pushService),
  };
}

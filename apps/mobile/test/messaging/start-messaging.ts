import { QueryClient } from '@tanstack/react-query';
import { openAccountDatabase } from '../../src/database/open-account-database';
import { createMessagingServices } from '../../src/features/messages/messaging-services';
import { createSessionApi } from '../../src/features/session/session-api';
import { loadSessionStore } from '../../src/features/session/session-store';
import { Outbox } from '../../src/sync/outbox';
import { addCleanup } from '../cleanup';
import { buildUser, storeSession } from '../test-session';

/** Starts the messaging objects of a signed-in account, without the rest of the app. */
export async function startMessaging(services) {
  await storeSession(services);
  const userId = buildUser().id;
  const session = await loadSessionStore(services.secureStorage);
  const api = createSessionApi(services, session, userId);
  const database = openAccountDatabase(userId, services.createDatabaseAdapter);
  const outbox = new Outbox({ ...services, database });
  const account = { api, database, outbox, services, session, userId };
  const messaging = createMessagingServices({ ...account, queryClient: new QueryClient() });
  outbox.start();
  addCleanup(() => outbox.stop());
  await outbox.flush();
  return { ...account, ...messaging };
}

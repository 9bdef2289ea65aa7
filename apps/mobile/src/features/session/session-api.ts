import { createApiClient, type ApiClient } from '@hiking/api/client';
import type { Services } from '../../platform/services';
import type { SessionStore } from './session-store';

/**
 * Returns a client that sends the current token and expires the session when the server refuses it.
 * With `userId`, it never sends the token of another account.
 */
export function createSessionApi(
  services: Pick<Services, 'serverUrl' | 'fetch'>,
  sessionStore: SessionStore,
  userId?: string,
): ApiClient {
  return createApiClient({
    baseUrl: services.serverUrl,
    fetch: services.fetch,
    getSessionToken() {
      const { session } = sessionStore.store.getState();
      if (session === null) return null;
      return userId === undefined || userId === session.user.id ? session.token : null;
    },
    onUnauthorized(token) {
      // After a failed write, the next refused request tries again.
      sessionStore.expireToken(token).catch(() => undefined);
    },
  });
}

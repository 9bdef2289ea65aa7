import type { ApiClient } from '@hiking/api/client';
import { registerPushTokenEndpoint } from '@hiking/api/push';
import { MINUTE_MS } from '@hiking/domain/time';
import type { Services } from '../../platform/services';
import type { Unsubscribe } from '../../platform/subscription';
import { coalesceRuns } from '../../sync/coalesce-runs';
import type { PermissionStore } from '../permissions/permission-store';
import type { SessionStore } from '../session/session-store';

const RETRY_DELAY_MS = MINUTE_MS;

interface PushRegistrationDependencies extends Pick<Services, 'networkMonitor' | 'pushService'> {
  api: ApiClient;
  permissions: PermissionStore;
  session: SessionStore;
}

/**
 * Registers the phone's push token with the current session. Without a session it deletes the
 * token, because the server is not notified of a sign-out that happened offline.
 */
export function startPushRegistration(dependencies: PushRegistrationDependencies): Unsubscribe {
  const { api, networkMonitor, permissions, pushService, session: sessionStore } = dependencies;
  /** Null once the token is deleted, and undefined while the registration is unknown. */
  let registration: { sessionToken: string; token: string } | null | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function deleteToken(): Promise<void> {
    if (registration === null) return;
    await pushService.deleteToken();
    registration = null;
  }

  async function registerToken(sessionToken: string): Promise<void> {
    const pushToken = await pushService.getToken();
    if (pushToken === null) return;
    const { token } = pushToken;
    if (registration?.token === token && registration.sessionToken === sessionToken) return;
    // The server may store the token even when its response is lost.
    registration = undefined;
    await api.request(registerPushTokenEndpoint, { body: pushToken });
    registration = { sessionToken, token };
  }

  const updateRegistration = coalesceRuns(async () => {
    clearTimeout(retryTimer);
    const { session } = sessionStore.store.getState();
    const isPermitted = permissions.store.getState().notifications === 'granted';
    try {
      if (session === null) await deleteToken();
      else if (isPermitted && !session.isExpired) await registerToken(session.token);
    } catch {
      if (!isStopped) retryTimer = setTimeout(updateRegistration, RETRY_DELAY_MS);
    }
  });

  const subscriptions = [
    sessionStore.store.subscribe(updateRegistration),
    permissions.store.subscribe(updateRegistration),
    networkMonitor.subscribe(updateRegistration),
    pushService.subscribeToTokenChanges(updateRegistration),
  ];
  void updateRegistration();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

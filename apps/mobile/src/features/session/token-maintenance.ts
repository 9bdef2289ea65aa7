import { renewSessionEndpoint, signOutEndpoint } from '@hiking/api/auth';
import { createApiClient, type ApiClient } from '@hiking/api/client';
import { isRetryableError } from '@hiking/api/errors';
import { DAY_MS } from '@hiking/domain/time';
import type { Services } from '../../platform/services';
import type { Unsubscribe } from '../../platform/subscription';
import { subscribeToForegrounding, subscribeToReconnection } from '../../runtime/sync-triggers';
import { coalesceRuns } from '../../sync/coalesce-runs';
import type { SessionStore } from './session-store';

const RENEWAL_INTERVAL_MS = DAY_MS;

/**
 * Revokes the tokens of past sign-outs and renews the current token once a day. A failure changes
 * nothing on the phone, and is retried at the next launch, foregrounding or reconnection.
 */
export function startTokenMaintenance(
  { clock, fetch, networkMonitor, serverUrl }: Services,
  sessionStore: SessionStore,
): Unsubscribe {
  function createTokenApi(token: string): ApiClient {
    return createApiClient({ baseUrl: serverUrl, fetch, getSessionToken: () => token });
  }

  async function revokeTokens(): Promise<void> {
    for (const token of sessionStore.store.getState().tokensToRevoke) {
      try {
        await createTokenApi(token).request(signOutEndpoint, {});
      } catch (error) {
        if (isRetryableError(error)) return;
      }
      await sessionStore.confirmRevocation(token);
    }
  }

  async function renewToken(): Promise<void> {
    const { session } = sessionStore.store.getState();
    if (session === null || session.isExpired) return;
    // The phone's clock can also have been set back since the last renewal.
    if (Math.abs(clock.getTimeMs() - session.renewedAt) < RENEWAL_INTERVAL_MS) return;
    const { sessionToken } = await createTokenApi(session.token).request(renewSessionEndpoint, {});
    await sessionStore.renewToken(session.token, sessionToken, clock.getTimeMs());
  }

  const maintainTokens = coalesceRuns(async () => {
    await Promise.allSettled([revokeTokens(), renewToken()]);
  });

  const subscriptions = [
    subscribeToForegrounding(maintainTokens),
    subscribeToReconnection(networkMonitor, maintainTokens),
    sessionStore.store.subscribe(({ session }) => {
      if (session === null) void maintainTokens();
    }),
  ];
  void maintainTokens();

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

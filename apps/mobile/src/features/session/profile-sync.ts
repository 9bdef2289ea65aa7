import type { ApiClient } from '@hiking/api/client';
import { isRetryableError } from '@hiking/api/errors';
import {
  getProfileEndpoint,
  updateProfileEndpoint,
  type ProfileChanges,
  type UserSettings,
} from '@hiking/api/users';
import { MINUTE_MS } from '@hiking/domain/time';
import type { NetworkMonitor } from '../../platform/network-monitor';
import { subscribeToReconnection } from '../../runtime/sync-triggers';
import type { PreferenceStore } from '../preferences/preference-store';
import { getUnsentEdit, type CachedSession, type SessionStore } from './session-store';

const RETRY_DELAY_MS = MINUTE_MS;

interface ProfileSyncDependencies {
  api: ApiClient;
  session: SessionStore;
  preferences: PreferenceStore;
  networkMonitor: NetworkMonitor;
}

/** Returns the local values that the server does not have, or null when there are none. */
function getUnsentChanges(session: CachedSession, settings: UserSettings): ProfileChanges | null {
  const { user, unsentFields } = session;
  if (unsentFields.length > 0) return { ...settings, ...getUnsentEdit(session) };
  const isCurrent =
    user.lang === settings.lang &&
    user.units === settings.units &&
    user.timeZone === settings.timeZone;
  return isCurrent ? null : settings;
}

/**
 * Keeps the server's profile equal to the phone's profile edits, language, units and time zone, and
 * refreshes the cached profile. It needs no queue, because it derives changes from stored state.
 */
export function startProfileSync({
  api,
  session,
  preferences,
  networkMonitor,
}: ProfileSyncDependencies) {
  let isStopped = false;
  let isCacheStale = true;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastAttempt = Promise.resolve();

  async function exchangeProfile(): Promise<void> {
    clearTimeout(retryTimer);
    const currentSession = session.store.getState().session;
    if (isStopped || currentSession === null || currentSession.isExpired) return;

    const changes = getUnsentChanges(currentSession, preferences.getUserSettings());
    if (changes === null && !isCacheStale) return;
    const user = changes
      ? await api.request(updateProfileEndpoint, { body: changes })
      : await api.request(getProfileEndpoint, {});
    isCacheStale = false;
    await session.applyProfile(user);
  }

  function scheduleRetry(error: unknown): void {
    if (isStopped || !isRetryableError(error) || !networkMonitor.isOnline()) return;
    retryTimer = setTimeout(syncProfile, RETRY_DELAY_MS);
  }

  /** Resolves after the attempt, whether or not it succeeded. */
  function syncProfile(): Promise<void> {
    lastAttempt = lastAttempt.then(exchangeProfile).catch(scheduleRetry);
    return lastAttempt;
  }

  const subscriptions = [
    session.store.subscribe(syncProfile),
    preferences.store.subscribe(syncProfile),
    subscribeToReconnection(networkMonitor, syncProfile),
  ];
  void syncProfile();

  return {
    syncProfile,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}

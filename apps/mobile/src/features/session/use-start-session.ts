import type { Session } from '@hiking/api/auth';
import { useAppRuntime } from '../../runtime/runtime-context';

/** Returns a function that starts the session that the server issued for a sign-in. */
export function useStartSession(method: 'email' | 'passkey') {
  const { preferences, services, session } = useAppRuntime();

  return async function startSession({ sessionToken, user }: Session): Promise<void> {
    const isSignedIn = session.store.getState().session !== null;
    if (!isSignedIn) await preferences.adoptAccountPreferences(user);
    await session.startSession(sessionToken, user, {
      renewedAt: services.clock.getTimeMs(),
      hasPasskeyOffer: method === 'email' && services.passkeyAuthenticator.isSupported(),
    });
  };
}

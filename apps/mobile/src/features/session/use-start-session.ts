import type { Session } from '@hiking/api/auth';
import { useAppRuntime } from '../../runtime/runtime-context';

/** Returns a function that starts the session that the server issued for a sign-in. */
export function useStartSession(method: 'email' | 'passkey') {
  const { preferences, services, session } = useAppRuntime();

  return async function startSession({ sessionToken, user }: Session): Promise<void> {
    const currentUser = session.store.getState().session?.user;
    if (currentUser && currentUser.id !== user.id) {
      // The server no longer has the expired session's account. Switching would hide its hikes.
      await session.queueRevocation(sessionToken);
      return session.markAccountDeleted(currentUser.id);
    }
    if (!currentUser) await preferences.adoptAccountPreferences(user);
    await session.startSession(sessionToken, user, {
      renewedAt: services.clock.getTimeMs(),
      hasPasskeyOffer: method === 'email' && services.passkeyAuthenticator.isSupported(),
    });
  };
}

import { userSchema, type Entitlement, type User } from '@hiking/api/users';
import * as v from 'valibot';
import type { SecureStorage } from '../../platform/secure-storage';
import { loadPersistentStore } from '../../storage/persistent-store';

export const SESSION_STORAGE_KEY = 'session';

const cachedSessionSchema = v.object({
  token: v.string(),
  /** The last profile from the server, apart from an unsent `displayName`. */
  user: userSchema,
  /** True after the server refused `token`. The account stays open, and only sync stops. */
  isExpired: v.optional(v.boolean(), false),
  /** True from a sign-in until the permission prompts have been answered. */
  isOnboarding: v.optional(v.boolean(), false),
  hasUnsentDisplayName: v.optional(v.boolean(), false),
});

export type CachedSession = v.InferOutput<typeof cachedSessionSchema>;
export type SessionStore = Awaited<ReturnType<typeof loadSessionStore>>;

/** Takes `serverUser` as the profile, and keeps a display name that the server does not have yet. */
function mergeProfile(session: CachedSession, serverUser: User): CachedSession {
  const { displayName } = session.user;
  const hasUnsentDisplayName =
    session.hasUnsentDisplayName && displayName !== serverUser.displayName;
  return {
    ...session,
    hasUnsentDisplayName,
    user: hasUnsentDisplayName ? { ...serverUser, displayName } : serverUser,
  };
}

/** Loads the session from the keychain, with no request. Each change rejects when it is not stored. */
export async function loadSessionStore(secureStorage: SecureStorage) {
  const { store, updateState } = await loadPersistentStore({
    schema: v.object({ session: v.nullable(cachedSessionSchema) }),
    defaultState: { session: null },
    readText: () => secureStorage.getItem(SESSION_STORAGE_KEY),
    writeText: (text) => secureStorage.setItem(SESSION_STORAGE_KEY, text),
  });

  function updateSession(update: (session: CachedSession) => CachedSession): Promise<void> {
    return updateState(({ session }) => ({ session: session && update(session) }));
  }

  return {
    store,

    /** Signs in, or replaces the token when `user` is already signed in. */
    startSession: (token: string, user: User) =>
      updateState(({ session }) => ({
        session:
          session?.user.id === user.id
            ? { ...mergeProfile(session, user), token, isExpired: false }
            : { token, user, isExpired: false, isOnboarding: true, hasUnsentDisplayName: false },
      })),

    endSession: () => updateState(() => ({ session: null })),

    /** Has no effect when `refusedToken` has been replaced since its request was sent. */
    expireToken: (refusedToken: string) =>
      updateSession((session) =>
        session.token === refusedToken ? { ...session, isExpired: true } : session,
      ),

    completeOnboarding: () => updateSession((session) => ({ ...session, isOnboarding: false })),

    setDisplayName: (displayName: string) =>
      updateSession((session) => ({
        ...session,
        user: { ...session.user, displayName },
        hasUnsentDisplayName: true,
      })),

    /** Has no effect when `userId` is no longer signed in. */
    applyEntitlement: (userId: string, entitlement: Entitlement) =>
      updateSession((session) =>
        session.user.id === userId
          ? { ...session, user: { ...session.user, ...entitlement } }
          : session,
      ),

    /** Has no effect when `serverUser` is no longer signed in. */
    applyProfile: (serverUser: User) =>
      updateSession((session) =>
        session.user.id === serverUser.id ? mergeProfile(session, serverUser) : session,
      ),
  };
}

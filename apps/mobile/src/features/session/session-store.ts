import { userSchema, type Entitlement, type User } from '@hiking/api/users';
import * as v from 'valibot';
import type { SecureStorage } from '../../platform/secure-storage';
import { loadPersistentStore } from '../../storage/persistent-store';

export const SESSION_STORAGE_KEY = 'session';

const EDITABLE_FIELDS = ['displayName', 'isRankingVisible'] as const;

const cachedSessionSchema = v.object({
  token: v.string(),
  /** The phone's time when `token` was issued. */
  renewedAt: v.optional(v.number(), 0),
  /** The last profile from the server, apart from `unsentFields`. */
  user: userSchema,
  unsentFields: v.optional(v.array(v.picklist(EDITABLE_FIELDS)), []),
  /** True after the server refused `token`. The account stays open, and only sync stops. */
  isExpired: v.optional(v.boolean(), false),
  /** True once the server is known not to have the account. This alone erases nothing. */
  isDeleted: v.optional(v.boolean(), false),
  /** True from a sign-in until the permission prompts have been answered. */
  isOnboarding: v.optional(v.boolean(), false),
  /** True from an e-mail sign-in until the user adds or declines a passkey. */
  hasPasskeyOffer: v.optional(v.boolean(), false),
});

const sessionStateSchema = v.object({
  session: v.nullable(cachedSessionSchema),
  /** The tokens of the sign-outs that the server has not confirmed. */
  tokensToRevoke: v.optional(v.array(v.string()), []),
  /** The deleted accounts that may still have data on this phone. */
  userIdsToErase: v.optional(v.array(v.string()), []),
  hasDeletionNotice: v.optional(v.boolean(), false),
  /** Selects the text of the deletion notice. */
  wasDeletedElsewhere: v.optional(v.boolean(), false),
});

export type CachedSession = v.InferOutput<typeof cachedSessionSchema>;
export type SessionStore = Awaited<ReturnType<typeof loadSessionStore>>;
type SessionState = v.InferOutput<typeof sessionStateSchema>;
type ProfileEdit = Partial<Pick<User, (typeof EDITABLE_FIELDS)[number]>>;
type SignInDetails = Partial<Pick<CachedSession, 'renewedAt' | 'hasPasskeyOffer'>>;

export function getUnsentEdit({ user, unsentFields }: CachedSession): ProfileEdit {
  return Object.fromEntries(unsentFields.map((field) => [field, user[field]]));
}

/** Takes `serverUser` as the profile, and keeps the edits that the server does not have yet. */
function mergeProfile(session: CachedSession, serverUser: User): CachedSession {
  return {
    ...session,
    user: { ...serverUser, ...getUnsentEdit(session) },
    unsentFields: session.unsentFields.filter((field) => session.user[field] !== serverUser[field]),
  };
}

function applyEdit(session: CachedSession, edit: ProfileEdit): CachedSession {
  return {
    ...session,
    user: { ...session.user, ...edit },
    unsentFields: EDITABLE_FIELDS.filter(
      (field) => field in edit || session.unsentFields.includes(field),
    ),
  };
}

function applySignIn(
  state: SessionState,
  token: string,
  user: User,
  details: SignInDetails,
): SessionState {
  const session =
    state.session?.user.id === user.id
      ? { ...mergeProfile(state.session, user), token, isExpired: false, isDeleted: false }
      : v.parse(cachedSessionSchema, { token, user, isOnboarding: true });
  return { ...state, session: { ...session, ...details }, hasDeletionNotice: false };
}

function applySignOut(state: SessionState): SessionState {
  const { session, tokensToRevoke } = state;
  if (session === null) return state;
  return { ...state, session: null, tokensToRevoke: [...tokensToRevoke, session.token] };
}

function applyDeletion(state: SessionState, userId: string): SessionState {
  return {
    ...state,
    session: state.session?.user.id === userId ? null : state.session,
    userIdsToErase: [...state.userIdsToErase, userId],
    hasDeletionNotice: true,
    wasDeletedElsewhere: state.session?.isDeleted ?? false,
  };
}

/** Loads the session from the keychain, with no request. Each change rejects when it is not stored. */
export async function loadSessionStore(secureStorage: SecureStorage) {
  const { store, updateState } = await loadPersistentStore({
    schema: sessionStateSchema,
    defaultState: v.parse(sessionStateSchema, { session: null }),
    readText: () => secureStorage.getItem(SESSION_STORAGE_KEY),
    writeText: (text) => secureStorage.setItem(SESSION_STORAGE_KEY, text),
  });

  function updateSession(update: (session: CachedSession) => CachedSession): Promise<void> {
    return updateState((state) => ({ ...state, session: state.session && update(state.session) }));
  }

  /** Has no effect when `token` has been replaced since its request was sent. */
  function updateTokenSession(token: string, changes: Partial<CachedSession>): Promise<void> {
    return updateSession((session) =>
      session.token === token ? { ...session, ...changes } : session,
    );
  }

  /** Has no effect when `userId` is no longer signed in. */
  function updateUserSession(userId: string, update: (session: CachedSession) => CachedSession) {
    return updateSession((session) => (session.user.id === userId ? update(session) : session));
  }

  function removeItem(key: 'tokensToRevoke' | 'userIdsToErase', value: string): Promise<void> {
    return updateState((state) => ({
      ...state,
      [key]: state[key].filter((item) => item !== value),
    }));
  }

  return {
    store,
    /** Signs in, or replaces the token when `user` is already signed in. */
    startSession: (token: string, user: User, details: SignInDetails = {}) =>
      updateState((state) => applySignIn(state, token, user, details)),
    endSession: () => updateState(applySignOut),
    queueRevocation: (token: string) =>
      updateState((state) => ({ ...state, tokensToRevoke: [...state.tokensToRevoke, token] })),
    confirmRevocation: (token: string) => removeItem('tokensToRevoke', token),
    markAccountDeleted: (userId: string) =>
      updateUserSession(userId, (session) => ({ ...session, isExpired: true, isDeleted: true })),
    endDeletedAccount: (userId: string) => updateState((state) => applyDeletion(state, userId)),
    confirmErasure: (userId: string) => removeItem('userIdsToErase', userId),
    dismissDeletionNotice: () => updateState((state) => ({ ...state, hasDeletionNotice: false })),
    expireToken: (refusedToken: string) => updateTokenSession(refusedToken, { isExpired: true }),
    renewToken: (previousToken: string, token: string, renewedAt: number) =>
      updateTokenSession(previousToken, { token, renewedAt }),
    completeOnboarding: () => updateSession((session) => ({ ...session, isOnboarding: false })),
    endPasskeyOffer: () => updateSession((session) => ({ ...session, hasPasskeyOffer: false })),
    editProfile: (edit: ProfileEdit) => updateSession((session) => applyEdit(session, edit)),
    applyProfile: (serverUser: User) =>
      updateUserSession(serverUser.id, (session) => mergeProfile(session, serverUser)),
    applyEntitlement: (userId: string, entitlement: Entitlement) =>
      updateUserSession(userId, (session) => ({
        ...session,
        user: { ...session.user, ...entitlement },
      })),
  };
}

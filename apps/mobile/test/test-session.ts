import type { User } from '@hiking/api/users';
import { SESSION_STORAGE_KEY, type CachedSession } from '../src/features/session/session-store';
import type { Services } from '../src/platform/services';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '00000000-0000-4000-8000-00000000000a',
    email: 'hiker-a@example.com',
    displayName: 'Hiker A',
    lang: 'en',
    units: 'metric',
    timeZone: 'Asia/Seoul',
    isPremium: false,
    premiumUntil: null,
    isRankingVisible: false,
    arTriesUsed: 0,
    createdAt: Date.UTC(2026, 0, 1),
    ...overrides,
  };
}

/** Puts a session in the keychain, so that the next runtime of `services` starts signed in. */
export function storeSession(services: Services, overrides: Partial<CachedSession> = {}) {
  const session = { token: 'token-a', user: buildUser(), ...overrides };
  return services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ session }));
}

import type { User } from '@hiking/api/users';
import { isPremiumAt } from '@hiking/domain/quota';

/** The stored `isPremium` is cleared by an hourly job, so a request derives it from the expiry. */
export function applyCurrentEntitlement(user: User, nowMs: number): User {
  return { ...user, isPremium: isPremiumAt(user.premiumUntil, nowMs) };
}

import type { Entitlement } from '@hiking/api/users';
import { isPremiumAt } from '@hiking/domain/quota';

/** The stored `isPremium` is cleared by a periodic job, so requests derive it from the expiry. */
export function getEntitlement({ premiumUntil }: Entitlement, nowMs: number): Entitlement {
  return { isPremium: isPremiumAt(premiumUntil, nowMs), premiumUntil };
}

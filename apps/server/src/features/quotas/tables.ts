import type { PeriodicFeature, QuotaFeature } from '@hiking/domain/quota';
import type { Generated } from 'kysely';

export interface QuotaUse {
  userId: string;
  feature: QuotaFeature;
  /** A UUID from the client. A use is counted once, however often its request is repeated. */
  useId: string;
}

export interface QuotaTables {
  /** The latest period of each feature. AR tries never reset and are `users.arTriesUsed`. */
  usageCounters: {
    userId: string;
    feature: PeriodicFeature;
    periodStart: string;
    resetsAt: number;
    count: number;
  };
  quotaUses: QuotaUse & { createdAt: number };
  quotaReservations: QuotaUse & { id: Generated<string>; expiresAt: number };
}

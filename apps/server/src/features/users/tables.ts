import type { Language, UnitSystem } from '@hiking/domain/locale';
import type { Generated } from 'kysely';

export interface UserTables {
  users: {
    id: Generated<string>;
    email: string;
    displayName: Generated<string>;
    lang: Language;
    units: UnitSystem;
    timeZone: string;
    isPremium: Generated<boolean>;
    premiumUntil: number | null;
    firstTestPurchaseAt: number | null;
    isRankingVisible: Generated<boolean>;
    arTriesUsed: Generated<number>;
    createdAt: number;
    deletionRequestedAt: number | null;
  };
  /** The only data that remains after a deletion: the SHA-256 hash of each deleted user's id. */
  deletedAccounts: { userIdHash: Buffer };
}

import type { Generated } from 'kysely';

export interface NewPasskey {
  userId: string;
  credentialId: string;
  publicKey: Buffer;
  /** The signature counter. It stays 0 for a passkey that is synchronized between devices. */
  counter: number;
  deviceName: string;
  createdAt: number;
}

export interface PasskeyTables {
  passkeys: NewPasskey & { id: Generated<string>; lastUsedAt: number | null };
  /** `userId` is null for a sign-in challenge. */
  passkeyChallenges: {
    id: Generated<string>;
    userId: string | null;
    challenge: string;
    expiresAt: number;
  };
}

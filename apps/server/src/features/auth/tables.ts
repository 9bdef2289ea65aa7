import type { Generated } from 'kysely';

export interface AuthTables {
  sessions: {
    id: Generated<string>;
    userId: string;
    deviceName: Generated<string>;
    createdAt: number;
    expiresAt: number;
  };
  signInCodes: { email: string; codeHash: Buffer; attemptCount: number; expiresAt: number };
}

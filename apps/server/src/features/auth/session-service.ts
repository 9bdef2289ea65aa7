import { DAY_MS, type Clock } from '@hiking/domain/time';
import type { Config } from '../../config';
import type { Database } from '../../database/database';
import type { SessionIdentity } from '../../http/authentication';
import { createTokenSigner } from '../../signing';
import * as repository from './session-repository';

export const SESSION_TTL_MS = 180 * DAY_MS;

interface SessionClaims {
  /** The user id. */
  sub: string;
  /** The id of the `sessions` row, whose deletion revokes the token. */
  sid: string;
}

interface SessionDependencies {
  config: Config;
  database: Database;
  clock: Clock;
}

export type SessionService = ReturnType<typeof createSessionService>;

export function createSessionService({ config, database, clock }: SessionDependencies) {
  const signer = createTokenSigner<SessionClaims>(config.secretKey, 'session', clock);

  return {
    /** Returns the session token. */
    async createSession(userId: string): Promise<string> {
      const createdAt = clock.getTimeMs();
      const expiresAt = createdAt + SESSION_TTL_MS;
      const sessionId = await repository.insertSession(database, { userId, createdAt, expiresAt });
      return signer.signToken({ sub: userId, sid: sessionId }, expiresAt);
    },

    async verifySession(sessionToken: string): Promise<SessionIdentity | null> {
      const claims = signer.verifyToken(sessionToken);
      if (claims === null || !(await repository.hasSession(database, claims.sid))) return null;
      return { userId: claims.sub, sessionId: claims.sid };
    },

    revokeSession: (sessionId: string) => repository.deleteSession(database, sessionId),

    deleteExpiredSessions: () => repository.deleteExpiredSessions(database, clock.getTimeMs()),
  };
}

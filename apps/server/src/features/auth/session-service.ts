import type { ListedSession } from '@hiking/api/auth';
import { ApiError } from '@hiking/api/errors';
import { DAY_MS, type Clock } from '@hiking/domain/time';
import type { Config } from '../../config';
import type { Database } from '../../database/database';
import type { SessionIdentity } from '../../http/authentication';
import { createTokenSigner, type VerificationOptions } from '../../signing';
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
    async createSession(userId: string, deviceName = ''): Promise<string> {
      const createdAt = clock.getTimeMs();
      const expiresAt = createdAt + SESSION_TTL_MS;
      const session = { userId, deviceName, createdAt, expiresAt };
      const sessionId = await repository.insertSession(database, session);
      return signer.signToken({ sub: userId, sid: sessionId }, expiresAt);
    },

    async verifySession(sessionToken: string): Promise<SessionIdentity | null> {
      const claims = signer.verifyToken(sessionToken);
      if (claims === null || !(await repository.hasSession(database, claims.sid))) return null;
      return { userId: claims.sub, sessionId: claims.sid };
    },

    /** Also accepts a revoked token, so the result must not grant access. */
    readUserId: (sessionToken: string, options?: VerificationOptions) =>
      signer.verifyToken(sessionToken, options)?.sub ?? null,

    /** Returns a token of the same session that is valid for another SESSION_TTL_MS. */
    async renewSession({ userId, sessionId }: SessionIdentity): Promise<string> {
      const expiresAt = clock.getTimeMs() + SESSION_TTL_MS;
      await repository.setSessionExpiry(database, sessionId, expiresAt);
      return signer.signToken({ sub: userId, sid: sessionId }, expiresAt);
    },

    async listSessions(identity: SessionIdentity): Promise<ListedSession[]> {
      const rows = await repository.listSessions(database, identity, clock.getTimeMs());
      return rows.map(({ id, deviceName, expiresAt }) => ({
        id,
        deviceName,
        renewedAt: expiresAt - SESSION_TTL_MS,
        isCurrent: id === identity.sessionId,
      }));
    },

    async revokeSession(identity: SessionIdentity): Promise<void> {
      if (!(await repository.deleteSession(database, identity))) {
        throw new ApiError('notFound', `Session ${identity.sessionId} does not exist`);
      }
    },

    deleteExpiredSessions: () => repository.deleteExpiredSessions(database, clock.getTimeMs()),
  };
}

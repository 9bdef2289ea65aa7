import { ApiError } from '@hiking/api/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

export interface SessionIdentity {
  userId: string;
  sessionId: string;
}

export interface SessionVerifier {
  /** Returns null for a token that is forged, expired or revoked. */
  verifySession(sessionToken: string): Promise<SessionIdentity | null>;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** True for a route that needs no session. */
    isPublic?: boolean;
  }
  interface FastifyRequest {
    /** Null on a public route. */
    session: SessionIdentity | null;
  }
}

function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Makes every route require a session unless its `config.isPublic` is true. */
export function registerAuthentication(app: FastifyInstance, verifier: SessionVerifier): void {
  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;

    const sessionToken = getBearerToken(request);
    request.session = sessionToken ? await verifier.verifySession(sessionToken) : null;
    if (request.session === null) {
      throw new ApiError('unauthorized', 'The session token is missing, expired or revoked');
    }
  });
}

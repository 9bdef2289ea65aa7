import {
  listSessionsEndpoint,
  renewSessionEndpoint,
  requestSignInCodeEndpoint,
  revokeSessionEndpoint,
  signOutEndpoint,
  verifySignInCodeEndpoint,
} from '@hiking/api/auth';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import type { EmailSignInService } from './email-sign-in-service';
import type { SessionService } from './session-service';

export function registerAuthRoutes(
  app: FastifyInstance,
  emailSignIn: EmailSignInService,
  sessions: SessionService,
): void {
  registerEndpoint(app, requestSignInCodeEndpoint, ({ body, clientAddress }) =>
    emailSignIn.requestCode('signIn', body, clientAddress),
  );

  registerEndpoint(app, verifySignInCodeEndpoint, ({ body, clientAddress }) =>
    emailSignIn.signIn(body, clientAddress),
  );

  registerEndpoint(app, signOutEndpoint, (identity) => sessions.revokeSession(identity));

  registerEndpoint(app, renewSessionEndpoint, async (identity) => ({
    sessionToken: await sessions.renewSession(identity),
  }));

  registerEndpoint(app, listSessionsEndpoint, async (identity) => ({
    sessions: await sessions.listSessions(identity),
  }));

  registerEndpoint(app, revokeSessionEndpoint, ({ userId, params }) =>
    sessions.revokeSession({ userId, sessionId: params.sessionId }),
  );
}

import {
  requestSignInCodeEndpoint,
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
    emailSignIn.requestCode(body.email, body.lang, clientAddress),
  );

  registerEndpoint(app, verifySignInCodeEndpoint, ({ body, clientAddress }) =>
    emailSignIn.verifyCode(body, clientAddress),
  );

  registerEndpoint(app, signOutEndpoint, ({ sessionId }) => sessions.revokeSession(sessionId));
}

import {
  acceptContentTermsEndpoint,
  getModerationStateEndpoint,
  reportContentEndpoint,
  setUserBlockEndpoint,
} from '@hiking/api/moderation';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import type { ModerationService } from './service';

export function registerModerationRoutes(
  app: FastifyInstance,
  moderation: ModerationService,
): void {
  registerEndpoint(app, getModerationStateEndpoint, ({ userId }) => moderation.getState(userId));

  registerEndpoint(app, acceptContentTermsEndpoint, ({ userId }) => moderation.acceptTerms(userId));

  registerEndpoint(app, reportContentEndpoint, ({ userId, body }) =>
    moderation.reportContent(userId, body),
  );

  registerEndpoint(app, setUserBlockEndpoint, ({ userId, params, body }) =>
    moderation.setBlock(userId, params.userId, body.isBlocked),
  );
}

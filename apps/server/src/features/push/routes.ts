import { registerPushTokenEndpoint } from '@hiking/api/push';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../../database/database';
import { registerEndpoint } from '../../http/register-endpoint';
import type { PushSender } from './push-sender';
import { replaceToken } from './repository';

export function registerPushRoutes(
  app: FastifyInstance,
  database: Database,
  pushSender: PushSender,
): void {
  app.addHook('onClose', async () => pushSender.close?.());

  registerEndpoint(app, registerPushTokenEndpoint, ({ sessionId, body }) =>
    replaceToken(database, sessionId, body),
  );
}

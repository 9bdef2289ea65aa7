import { deleteAccountEndpoint, getAccountStatusEndpoint } from '@hiking/api/users';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import type { SessionService } from '../auth/session-service';
import type { AccountDeletionService } from './service';

export function registerAccountDeletionRoutes(
  app: FastifyInstance,
  accountDeletion: AccountDeletionService,
  sessions: SessionService,
): void {
  registerEndpoint(app, deleteAccountEndpoint, ({ userId }) =>
    accountDeletion.requestDeletion(userId),
  );

  registerEndpoint(app, getAccountStatusEndpoint, async ({ body }) => {
    const userId = sessions.readUserId(body.sessionToken);
    return { isDeleted: userId !== null && (await accountDeletion.isDeleted(userId)) };
  });
}

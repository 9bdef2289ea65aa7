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
    // A phone that was unused for longer than SESSION_TTL_MS must also learn of the deletion.
    const signedUserId = sessions.readUserId(body.sessionToken, { ignoreExpiration: true });
    return {
      isDeleted: userId !== null && (await accountDeletion.isDeleted(userId)),
      hasDeletionRecord:
        signedUserId !== null && (await accountDeletion.hasDeletionRecord(signedUserId)),
    };
  });
}

import { getProfileEndpoint, updateProfileEndpoint } from '@hiking/api/users';
import type { Clock } from '@hiking/domain/time';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../../database/database';
import { registerEndpoint } from '../../http/register-endpoint';
import { applyCurrentEntitlement } from './entitlement';
import { getUser, updateUser } from './repository';

export function registerUserRoutes(app: FastifyInstance, database: Database, clock: Clock): void {
  registerEndpoint(app, getProfileEndpoint, async ({ userId }) =>
    applyCurrentEntitlement(await getUser(database, userId), clock.getTimeMs()),
  );

  registerEndpoint(app, updateProfileEndpoint, async ({ userId, body }) =>
    applyCurrentEntitlement(await updateUser(database, userId, body), clock.getTimeMs()),
  );
}

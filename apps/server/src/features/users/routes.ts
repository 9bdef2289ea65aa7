import { getProfileEndpoint, updateProfileEndpoint } from '@hiking/api/users';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../../database/database';
import { registerEndpoint } from '../../http/register-endpoint';
import { getUser, updateUser } from './repository';

export function registerUserRoutes(app: FastifyInstance, database: Database): void {
  registerEndpoint(app, getProfileEndpoint, ({ userId }) => getUser(database, userId));

  registerEndpoint(app, updateProfileEndpoint, ({ userId, body }) =>
    updateUser(database, userId, body),
  );
}

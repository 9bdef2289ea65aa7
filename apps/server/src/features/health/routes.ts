import { ApiError } from '@hiking/api/errors';
import { getHealthEndpoint } from '@hiking/api/health';
import type { FastifyInstance } from 'fastify';
import { pingDatabase, type Database } from '../../database/database';
import { WITHOUT_RATE_LIMIT } from '../../http/rate-limit';
import { registerEndpoint } from '../../http/register-endpoint';

export function registerHealthRoutes(app: FastifyInstance, database: Database): void {
  async function getHealth() {
    try {
      await pingDatabase(database);
      return { status: 'ok' } as const;
    } catch {
      throw new ApiError('unavailable', 'PostgreSQL is unreachable');
    }
  }

  registerEndpoint(app, getHealthEndpoint, getHealth, WITHOUT_RATE_LIMIT);
}

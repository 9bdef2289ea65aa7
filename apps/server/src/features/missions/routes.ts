import { getMissionsEndpoint } from '@hiking/api/missions';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../../database/database';
import { registerEndpoint } from '../../http/register-endpoint';
import type { MissionUpdater } from './mission-updater';
import { getMissionOverview } from './overview';

export function registerMissionRoutes(
  app: FastifyInstance,
  database: Database,
  updater: MissionUpdater,
): void {
  app.addHook('onClose', () => updater.close());
  registerEndpoint(app, getMissionsEndpoint, ({ userId }) => getMissionOverview(database, userId));
}

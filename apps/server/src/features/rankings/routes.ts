import { getRankingEndpoint } from '@hiking/api/rankings';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import { getRanking, type RankingDependencies } from './service';

export function registerRankingRoutes(
  app: FastifyInstance,
  dependencies: RankingDependencies,
): void {
  registerEndpoint(app, getRankingEndpoint, ({ userId, query }) =>
    getRanking(dependencies, userId, query),
  );
}

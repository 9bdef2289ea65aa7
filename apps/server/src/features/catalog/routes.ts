import {
  getCatalogInfoEndpoint,
  getMountainContentEndpoint,
  getMountainEndpoint,
  getMountainIndexEndpoint,
  getTrailEndpoint,
  listForestTrailsEndpoint,
  searchTrailsEndpoint,
} from '@hiking/api/catalog';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../../database/database';
import { registerEndpoint, registerRawEndpoint } from '../../http/register-endpoint';
import { decompressIndex } from './index-compression';
import { getCatalogInfo } from './repository';
import {
  createIndexLoader,
  getMountainContent,
  getMountainDetail,
  getTrailDetail,
  listForestTrails,
  searchTrails,
} from './service';

export function registerCatalogRoutes(app: FastifyInstance, database: Database): void {
  const loadIndexGzip = createIndexLoader(database);

  registerEndpoint(app, getCatalogInfoEndpoint, () => getCatalogInfo(database));

  registerRawEndpoint(app, getMountainIndexEndpoint, async (_request, reply) => {
    const indexGzip = await loadIndexGzip();
    reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
    if (reply.request.headers['accept-encoding']?.includes('gzip')) {
      return reply.header('content-encoding', 'gzip').send(indexGzip);
    }
    return reply.send(await decompressIndex(indexGzip));
  });

  registerEndpoint(app, getMountainEndpoint, ({ params }) =>
    getMountainDetail(database, params.mountainId),
  );

  registerEndpoint(app, getMountainContentEndpoint, ({ params }) =>
    getMountainContent(database, params.mountainId),
  );

  registerEndpoint(app, getTrailEndpoint, ({ params }) => getTrailDetail(database, params.trailId));

  registerEndpoint(app, searchTrailsEndpoint, async ({ query }) => ({
    results: await searchTrails(database, query.text),
  }));

  registerEndpoint(app, listForestTrailsEndpoint, async () => ({
    forestTrails: await listForestTrails(database),
  }));
}

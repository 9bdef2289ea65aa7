import swagger from '@fastify/swagger';
import type { Endpoint } from '@hiking/api/endpoint';
import { errorResponseSchema } from '@hiking/api/errors';
import { toJsonSchema } from '@valibot/to-json-schema';
import Fastify, { type FastifySchema } from 'fastify';
import type * as v from 'valibot';
import { DEV_ENVIRONMENT } from '../dev/dev-environment';
import { createProductionAdapters } from '../src/adapters/production-adapters';
import { buildApp } from '../src/app';
import { loadConfig } from '../src/config';
import { createDatabase } from '../src/database/database';

/** Builds the app only to read its routes; nothing connects or listens. */
async function listEndpoints(): Promise<Set<Endpoint>> {
  const config = loadConfig(DEV_ENVIRONMENT);
  const database = createDatabase(config.databaseUrl);
  const { app, routes } = await buildApp({ config, database, ...createProductionAdapters(config) });
  await app.ready();
  await app.close();
  return new Set(routes.flatMap((route) => route.config?.endpoint ?? []));
}

function convertSchema(schema: v.GenericSchema) {
  // JSON Schema cannot express transformations such as trim.
  return toJsonSchema(schema, { errorMode: 'ignore', target: 'draft-2020-12' });
}

function toRouteSchema(endpoint: Endpoint): FastifySchema {
  const { summary, isPublic, params, query, body, response } = endpoint;
  const successResponses = response
    ? { 200: { description: 'Success', ...convertSchema(response) } }
    : { '2xx': { description: 'No content, or the file that the summary names', type: 'null' } };
  return {
    summary,
    security: isPublic ? [] : [{ session: [] }],
    ...(params && { params: convertSchema(params) }),
    ...(query && { querystring: convertSchema(query) }),
    ...(body && { body: convertSchema(body) }),
    response: {
      ...successResponses,
      default: { description: 'Error', ...convertSchema(errorResponseSchema) },
    },
  };
}

// This instance never serves a request, so it needs no compiled validators or serializers.
const documentationApp = Fastify();
documentationApp.setValidatorCompiler(() => () => true);
documentationApp.setSerializerCompiler(() => JSON.stringify);
await documentationApp.register(swagger, {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Hiking Map GPS API', version: '1' },
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
  },
});
for (const endpoint of await listEndpoints()) {
  const { method, path: url } = endpoint;
  documentationApp.route({ method, url, schema: toRouteSchema(endpoint), handler: () => null });
}
await documentationApp.ready();
console.log(JSON.stringify(documentationApp.swagger(), null, 2));

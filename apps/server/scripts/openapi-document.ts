import swagger from '@fastify/swagger';
import type { Endpoint } from '@hiking/api/endpoint';
import { errorResponseSchema } from '@hiking/api/errors';
import { REALTIME_PATH } from '@hiking/api/realtime';
import { toJsonSchema } from '@valibot/to-json-schema';
import Fastify, { type FastifySchema, type RouteOptions } from 'fastify';
import type * as v from 'valibot';

const ERROR_SCHEMA_ID = 'ErrorResponse';

const DOCUMENT_INFO = {
  title: 'Hiking Map GPS API',
  version: '1',
  description: `Datetimes are Unix milliseconds. docs/messaging.md describes the WebSocket at ${REALTIME_PATH}.`,
};

function convertSchema(schema: v.GenericSchema) {
  // JSON Schema cannot express transformations, such as trim, or custom checks.
  return toJsonSchema(schema, { errorMode: 'ignore', target: 'draft-2020-12' });
}

function describeFileContent(contentTypes: readonly string[]) {
  const schema = { type: 'string', format: 'binary' };
  return { content: Object.fromEntries(contentTypes.map((type) => [type, { schema }])) };
}

function describeSuccessResponses({ response, fileResponse }: Endpoint) {
  const emptyResponse = { 204: { description: 'No content', type: 'null' } };
  if (response) return { 200: { description: 'Success', ...convertSchema(response) } };
  if (fileResponse === undefined) return emptyResponse;
  return {
    200: { description: 'Success', ...describeFileContent(fileResponse.contentTypes) },
    ...(fileResponse.isOptional && emptyResponse),
  };
}

function describeEndpoint(endpoint: Endpoint): FastifySchema {
  const { path, summary, isPublic, params, query, body, fileBody } = endpoint;
  const [, , resourceName = ''] = path.split('/');
  return {
    summary,
    tags: [resourceName],
    security: isPublic ? [] : [{ session: [] }],
    ...(params && { params: convertSchema(params) }),
    ...(query && { querystring: convertSchema(query) }),
    ...(body && { body: convertSchema(body) }),
    ...(fileBody && { body: describeFileContent(fileBody.contentTypes) }),
    response: {
      ...describeSuccessResponses(endpoint),
      default: { description: 'Error', $ref: `${ERROR_SCHEMA_ID}#` },
    },
  };
}

/** Returns the OpenAPI 3.1 document of the `routes` that were registered from an endpoint. */
export async function buildOpenApiDocument(routes: RouteOptions[]) {
  // This instance never serves a request, so it needs no compiled validators or serializers.
  const app = Fastify();
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => JSON.stringify);
  app.addSchema({ $id: ERROR_SCHEMA_ID, ...convertSchema(errorResponseSchema) });
  await app.register(swagger, {
    refResolver: { buildLocalReference: ({ $id }) => String($id) },
    openapi: {
      openapi: '3.1.0',
      info: DOCUMENT_INFO,
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
  });

  for (const endpoint of new Set(routes.flatMap((route) => route.config?.endpoint ?? []))) {
    const { method, path: url } = endpoint;
    app.route({ method, url, schema: describeEndpoint(endpoint), handler: () => null });
  }
  await app.ready();
  return app.swagger();
}

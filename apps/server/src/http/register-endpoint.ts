import type { Endpoint, EndpointInput, EndpointResponse } from '@hiking/api/endpoint';
import { ApiError } from '@hiking/api/errors';
import type { FastifyInstance, FastifyReply, RouteShorthandOptions } from 'fastify';
import * as v from 'valibot';
import type { SessionIdentity } from './authentication';
import { getClientAddress } from './rate-limit';

const MAX_ISSUE_MESSAGE_LENGTH = 200;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The source of the route's OpenAPI operation. */
    endpoint?: Endpoint;
  }
}

/** The validated input, plus `userId` and `sessionId` unless the endpoint is public. */
type EndpointRequest<Definition extends Endpoint> = EndpointInput<Definition> & {
  clientAddress: string;
} & (Definition extends { isPublic: true } ? unknown : SessionIdentity);

type EndpointHandler<Definition extends Endpoint> = (
  request: EndpointRequest<Definition>,
) => EndpointResponse<Definition> | Promise<EndpointResponse<Definition>>;

type EndpointOptions = Pick<RouteShorthandOptions, 'bodyLimit' | 'config'>;

function parseInput<Schema extends v.GenericSchema>(
  source: 'params' | 'query' | 'body',
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;

  const [issue] = result.issues;
  const path = [source, v.getDotPath(issue)].filter(Boolean).join('.');
  const message = issue.message.slice(0, MAX_ISSUE_MESSAGE_LENGTH);
  throw new ApiError('invalidRequest', `${path}: ${message}`);
}

/** Returns `response` without the fields that `schema` does not declare. */
function parseResponse(schema: v.GenericSchema, response: unknown): unknown {
  const result = v.safeParse(schema, response, { abortEarly: true });
  if (result.success) return result.output;

  // The issue's own message quotes the value, which must stay out of the log.
  const [issue] = result.issues;
  throw new Error(`response.${v.getDotPath(issue)} failed the ${issue.type} check`);
}

/** Registers an endpoint whose handler writes its own response, such as an image or a file. */
export function registerRawEndpoint<Definition extends Endpoint>(
  app: FastifyInstance,
  endpoint: Definition,
  handler: (request: EndpointRequest<Definition>, reply: FastifyReply) => Promise<unknown>,
  options: EndpointOptions = {},
): void {
  app.route({
    ...options,
    method: endpoint.method,
    url: endpoint.path,
    config: { ...options.config, endpoint, isPublic: endpoint.isPublic },
    async handler(request, reply) {
      const input = {
        params: endpoint.params && parseInput('params', endpoint.params, request.params),
        query: endpoint.query && parseInput('query', endpoint.query, request.query),
        body: endpoint.body && parseInput('body', endpoint.body, request.body),
        clientAddress: getClientAddress(request),
        ...request.session,
      };
      return handler(input as EndpointRequest<Definition>, reply);
    },
  });
}

/** Registers an endpoint that responds with JSON, or with 204 when it declares no response. */
export function registerEndpoint<Definition extends Endpoint>(
  app: FastifyInstance,
  endpoint: Definition,
  handler: EndpointHandler<NoInfer<Definition>>,
  options?: EndpointOptions,
): void {
  async function handleRequest(request: EndpointRequest<Definition>, reply: FastifyReply) {
    const response = await handler(request);
    if (endpoint.response === undefined) return reply.code(204).send();
    return parseResponse(endpoint.response, response);
  }
  registerRawEndpoint(app, endpoint, handleRequest, options);
}

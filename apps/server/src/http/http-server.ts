import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import { ApiError } from '@hiking/api/errors';
import { MINUTE_MS } from '@hiking/domain/time';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Config } from '../config';
import { sendError } from './error-handler';
import { createLoggingOptions, type LogStream } from './logging';
import { registerRateLimit } from './rate-limit';

const IDLE_SOCKET_TIMEOUT_MS = 2 * MINUTE_MS;
// Allows the largest upload at 35 kB/s.
const REQUEST_TIMEOUT_MS = 15 * MINUTE_MS;

/** Creates a fastify instance with the behavior that every route shares, and no routes. */
export async function createHttpServer(
  config: Config,
  logStream: LogStream | undefined,
): Promise<FastifyInstance> {
  const app = Fastify({
    ...createLoggingOptions(config.logLevel, logStream),
    trustProxy: config.trustProxy ?? false,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async (request) => {
    throw new ApiError('notFound', `No ${request.method} route matches the path`);
  });

  await registerRateLimit(app, config.maxRequestsPerMinute);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  // Serves no directory; it only adds `reply.sendFile(name, directory)`.
  await app.register(fastifyStatic, { serve: false });
  return app;
}

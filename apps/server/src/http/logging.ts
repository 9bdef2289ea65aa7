import {
  LogController,
  type FastifyBaseLogger,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

export type Logger = Pick<FastifyBaseLogger, 'debug' | 'info' | 'warn' | 'error'>;

export interface LogStream {
  write(line: string): void;
}

/** Writes one line per request, where fastify's default is two. */
class SingleLineLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null, request: FastifyRequest, reply: FastifyReply) {
    const fields = { req: request, res: reply, durationMs: Math.round(reply.elapsedTime) };
    if (error) request.log.error({ ...fields, err: error }, 'response failed');
    else request.log.info(fields, 'request completed');
  }
}

/**
 * URLs hold signatures and positions, and PostgreSQL errors hold row values in `detail`. The log
 * therefore gets the route pattern and a fixed set of error fields.
 */
export function createLoggingOptions(
  level: string,
  stream: LogStream | undefined,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new SingleLineLogController(),
    logger: {
      level,
      stream,
      serializers: {
        req: (request) => ({ method: request.method, route: request.routeOptions.url }),
        err: ({ name, message, stack = '', code }) => ({ type: name, message, stack, code }),
      },
    },
  };
}

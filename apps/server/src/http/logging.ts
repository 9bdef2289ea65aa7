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

/**
 * Returns true for the error that a client causes by closing its connection. The code alone cannot
 * tell, because a connection to PostgreSQL or to an outside service also fails with ECONNRESET.
 */
function isClientDisconnect(error: NodeJS.ErrnoException, reply: FastifyReply): boolean {
  const isRequestAborted = error === reply.request.raw.errored;
  const isResponseAborted = error.code === 'ERR_STREAM_PREMATURE_CLOSE' && reply.raw.destroyed;
  return isRequestAborted || isResponseAborted;
}

/** A phone often loses its signal during a request, so a disconnect is not logged as an error. */
export function logRequestFailure(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (isClientDisconnect(error, reply)) request.log.info({ req: request }, 'client disconnected');
  else request.log.error({ req: request, err: error }, 'request failed');
}

/** Writes one line per request, where fastify's default is two. */
class SingleLineLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null, request: FastifyRequest, reply: FastifyReply) {
    if (error) return logRequestFailure(error, request, reply);
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info({ req: request, res: reply, durationMs }, 'request completed');
  }

  override streamError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
    logRequestFailure(error, request, reply);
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
        // `fetch` reports a network failure only in `cause`.
        err: ({ name, message, stack = '', code, cause }) => ({
          type: name,
          message,
          stack,
          code: code ?? (cause as NodeJS.ErrnoException | undefined)?.code,
        }),
      },
    },
  };
}
